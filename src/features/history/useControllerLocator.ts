import { useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';

import { useOpenLogin } from '@features/login/useOpenLogin';
import type { HistoryRecord } from '@services/history/historyRecord';
import { locateController } from '@services/history/locateController';
import { playHaptic } from '@shared/theme/haptics';
import { useAbortableTask } from '@shared/useAbortableTask';
import { servicesAtom } from '@state/services';

export interface ControllerLocator {
  status: 'idle' | 'searching' | 'notFound' | 'noLink';
  startSearch: () => void;
  cancelSearch: () => void;
}

/** The first half of "Check now": finds the record's controller and opens Login for it. */
export function useControllerLocator(record: HistoryRecord): ControllerLocator {
  const { discovery } = useAtomValue(servicesAtom);
  const openLogin = useOpenLogin();
  const [status, setStatus] = useState<ControllerLocator['status']>('idle');
  const { startTask, abortTask } = useAbortableTask();

  const cancelSearch = useCallback(() => {
    abortTask();
    setStatus('idle');
  }, [abortTask]);
  useFocusEffect(useCallback(() => cancelSearch, [cancelSearch]));

  async function runSearch(): Promise<void> {
    const signal = startTask();
    setStatus('searching');
    const result = await locateController(discovery, record, signal);
    if (result.status === 'found') {
      const { name, endpoint } = result;
      setStatus('idle');
      openLogin({ mac: record.mac, name, endpoint, recordIdToCheck: record.id });
    } else if (result.status !== 'canceled') {
      playHaptic('warning');
      setStatus(result.status);
    }
  }

  return { status, startSearch: () => void runSearch(), cancelSearch };
}
