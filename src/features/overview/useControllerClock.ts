import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { measureClockOffset, synchronizeClock } from '@controller/session/clock';
import type { ClockSyncResult } from '@controller/session/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';
import { connectionAtom } from '@state/session';

export interface ControllerClock {
  status: 'idle' | 'readFailed' | 'setting' | 'setFailed';
  /** Controller time minus phone time, as last measured. Null until a read succeeds. */
  offsetMs: number | null;
  /** Resolves with whether the controller confirmed the time. */
  setToPhoneTime: () => Promise<boolean>;
}

/** Measures the clock on each new connection. */
export function useControllerClock(): ControllerClock {
  const { t } = useTranslation();
  const showToast = useToast();
  const { diagnostics } = useAtomValue(servicesAtom);
  const connection = useAtomValue(connectionAtom);
  const [status, setStatus] = useState<ControllerClock['status']>('idle');
  const [offsetMs, setOffsetMs] = useState<number | null>(null);

  function storeResult(result: ClockSyncResult, failureStatus: 'readFailed' | 'setFailed'): void {
    setStatus(result.status === 'ok' ? 'idle' : failureStatus);
    if ('offsetMs' in result) {
      setOffsetMs(result.offsetMs);
    }
  }

  useEffect(() => {
    if (connection) {
      void measureClockOffset(connection).then((result) => storeResult(result, 'readFailed'));
    }
  }, [connection]);

  async function setToPhoneTime(): Promise<boolean> {
    if (!connection) {
      return false;
    }
    setStatus('setting');
    const result = await synchronizeClock(connection);
    storeResult(result, 'setFailed');
    if (result.status === 'ok') {
      playHaptic('success');
      showToast({ message: t('overview.clock.wasSet') });
    } else {
      playHaptic('error');
      diagnostics.reportEvent('clockSetFailed', result.status);
    }
    return result.status === 'ok';
  }

  return { status, offsetMs, setToPhoneTime };
}
