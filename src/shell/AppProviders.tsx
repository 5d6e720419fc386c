import { Provider as StoreProvider } from 'jotai';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '@services/createServices';
import { createStateStore } from '@state/store';

import { PreferencesProvider } from './PreferencesProvider';
import { useAppLifecycle } from './useAppLifecycle';

/** Outside the error boundary, so that the background timeout also runs on the crash screen. */
function AppLifecycle(): null {
  useAppLifecycle();
  return null;
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createStateStore(services));

  return (
    <StoreProvider store={store}>
      <AppLifecycle />
      <GestureHandlerRootView>
        <KeyboardProvider>
          <PreferencesProvider>{children}</PreferencesProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  );
}
