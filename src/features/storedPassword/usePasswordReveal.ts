import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';

import type { ReadPasswordResult } from '@services/credentials/passwordVault';

/** How long after a read the app may take to become active again as the system prompt closes. */
const PROMPT_DISMISSAL_TIMEOUT_MS = 3_000;

interface PasswordReveal {
  /** Null while the password is hidden. */
  password: string | null;
  /** Rejects if `readPassword` does. */
  revealPassword: () => Promise<void>;
  hidePassword: () => void;
}

/** Holds a stored password only while its screen is focused and the app is active. */
export function usePasswordReveal(readPassword: () => Promise<ReadPasswordResult>): PasswordReveal {
  const navigation = useNavigation();
  const [unlocked, setUnlocked] = useState<{ password: string; timeMs: number } | null>(null);
  const [isAppActive, setIsAppActive] = useState(true);
  const isReadingRef = useRef(false);

  useEffect(() => navigation.addListener('blur', () => setUnlocked(null)), [navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      const minTimeMs = Date.now() - PROMPT_DISMISSAL_TIMEOUT_MS;
      setIsAppActive(isActive);
      // The prompt deactivates the app, and its result can arrive before the app is active again.
      setUnlocked((current) =>
        isActive && current && current.timeMs > minTimeMs ? current : null,
      );
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    // Android's app switcher can show an app that is still active and has only lost focus.
    const subscription = AppState.addEventListener('blur', () => setUnlocked(null));
    return () => subscription.remove();
  }, []);

  async function revealPassword(): Promise<void> {
    if (isReadingRef.current) {
      return;
    }
    isReadingRef.current = true;
    const result = await readPassword().finally(() => {
      isReadingRef.current = false;
    });
    if (result.status === 'unlocked' && navigation.isFocused()) {
      setUnlocked({ password: result.password, timeMs: Date.now() });
    }
  }

  return {
    password: unlocked && isAppActive ? unlocked.password : null,
    revealPassword,
    hidePassword: () => setUnlocked(null),
  };
}
