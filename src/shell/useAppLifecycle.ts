import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { enterBackgroundAtom, enterForegroundAtom } from '@state/appLifecycle';
import { servicesAtom } from '@state/services';

export function useAppLifecycle(): void {
  const store = useStore();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        store.set(enterBackgroundAtom);
      } else if (appState === 'active') {
        store.set(enterForegroundAtom);
      }
      // iOS is `inactive` behind its local-network prompt, during which every probe fails.
      store.get(servicesAtom).discovery.setForeground(appState === 'active');
    });
    return () => subscription.remove();
  }, [store]);
}
