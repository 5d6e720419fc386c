import { useIsFocused } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { servicesAtom } from '@state/services';

import { nowMsAtom } from './discoveryAtoms';

const CLOCK_INTERVAL_MS = 1000;

/** Scans, and advances `nowMsAtom`, until another screen covers this one. */
export function useScanWhileFocused(): void {
  const { discovery } = useAtomValue(servicesAtom);
  const setNowMs = useSetAtom(nowMsAtom);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const scanSubscription = discovery.startScanning();
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    setNowMs(Date.now());
    return () => {
      scanSubscription.remove();
      clearInterval(timer);
    };
  }, [discovery, isFocused, setNowMs]);
}
