import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';

import { FONT_ASSETS } from '@shared/theme/typography';
import { SheetProvider } from '@shared/ui/sheet/SheetProvider';
import { ToastProvider } from '@shared/ui/Toast';
import { loadStoredDataAtom, storedDataAtom } from '@state/storedData';

import { RootStack } from './RootStack';
import { UnreadableDataScreen } from './UnreadableDataScreen';

export function RootLayout(): ReactNode {
  const [hasLoadedFonts, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const storedData = useAtomValue(storedDataAtom);
  const loadStoredData = useSetAtom(loadStoredDataAtom);
  // The app stays usable in the system font.
  const isReady = (hasLoadedFonts || fontError !== null) && storedData.status !== 'loading';

  useEffect(() => {
    void loadStoredData();
  }, [loadStoredData]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ToastProvider>
      <SheetProvider>
        {storedData.status === 'unreadable' ? (
          <UnreadableDataScreen storeNames={storedData.storeNames} />
        ) : (
          <RootStack />
        )}
      </SheetProvider>
    </ToastProvider>
  );
}
