import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { Locale } from '@shared/i18n/translate';
import { LocaleContext } from '@shared/i18n/useTranslation';
import { ThemeProvider } from '@shared/theme/ThemeProvider';
import { THEMES } from '@shared/theme/tokens';
import { preferencesAtom } from '@state/snapshots';

function useSystemLocale(): Locale {
  const languageCodes = useLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'nl') ?? 'en';
}

/** Applies the language and appearance preferences to the app and to the system UI around it. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { language, theme } = useAtomValue(preferencesAtom);
  const systemLocale = useSystemLocale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(THEMES[scheme].colors.background);
  }, [scheme]);

  return (
    <LocaleContext value={language === 'system' ? systemLocale : language}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </LocaleContext>
  );
}
