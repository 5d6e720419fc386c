import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { servicesAtom } from '@state/services';

/**
 * True until a check says otherwise: storing and reading a password make their own check. It checks
 * again when the user returns from the system settings.
 */
export function useHasScreenLock(): boolean {
  const services = useAtomValue(servicesAtom);
  const [hasScreenLock, setHasScreenLock] = useState(true);

  useEffect(() => {
    function checkScreenLock(): void {
      services.hasScreenLock().then(setHasScreenLock, () => undefined);
    }
    checkScreenLock();
    const subscription = AppState.addEventListener('change', checkScreenLock);
    return () => subscription.remove();
  }, [services]);

  return hasScreenLock;
}
