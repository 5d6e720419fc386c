import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ControllerConfig } from '@controller/config/types';
import { checkRecord, type RecordCheck } from '@services/history/checkRecord';
import type { HistoryRecord } from '@services/history/historyRecord';
import type { RunOutcome } from '@services/history/historyStore';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { servicesAtom } from '@state/services';

import { type CheckInputs, readCheckInputsAtom } from './readCheckInputs';

export type CheckState =
  | { status: 'reading' }
  | { status: 'readFailed' }
  | { status: 'saveFailed' }
  | (RecordCheck & { activeConfig: ControllerConfig });

export interface RecordCheckControls {
  state: CheckState;
  /** Compares again, with the user's answer about the password. */
  compareRecord: (inputs: CheckInputs) => Promise<void>;
  retryCheck: () => void;
}

/** Compares the session's controller with `record` and stores the result. */
export function useRecordCheck(record: HistoryRecord): RecordCheckControls {
  const { t } = useTranslation();
  const { history } = useAtomValue(servicesAtom);
  const readCheckInputs = useSetAtom(readCheckInputsAtom);
  const [state, setState] = useState<CheckState>({ status: 'reading' });
  const isReading = state.status === 'reading';

  async function compareRecord({ activeConfig, loginPassword }: CheckInputs): Promise<void> {
    const check = checkRecord(record, activeConfig, loginPassword);
    // A mismatch is no failure yet: a restart may still activate the stored config.
    const outcome: RunOutcome =
      check.status === 'verified'
        ? { status: 'verified', newAddress: activeConfig.network.ip }
        : { status: 'notVerified' };
    const nextState = await history.recordRunOutcome(record.id, outcome).then(
      (): CheckState => ({ ...check, activeConfig }),
      (): CheckState => ({ status: 'saveFailed' }),
    );
    playHaptic(nextState.status === 'verified' ? 'success' : 'warning');
    setState(nextState);
  }

  const runCheck = useEffectEvent((signal: AbortSignal) => {
    const promptMessage = t('history.check.passwordPrompt');
    void readCheckInputs({ record, promptMessage, signal }).then(async (inputs) => {
      if (signal.aborted) {
        return;
      }
      if (inputs) {
        await compareRecord(inputs);
      } else {
        playHaptic('error');
        setState({ status: 'readFailed' });
      }
    });
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (isReading) {
      runCheck(abortController.signal);
    }
    return () => abortController.abort();
  }, [isReading]);

  return { state, compareRecord, retryCheck: () => setState({ status: 'reading' }) };
}
