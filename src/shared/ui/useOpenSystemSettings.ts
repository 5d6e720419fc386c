import { openSettings } from 'expo-linking';

import { useToast } from './Toast';
import { useTranslation } from '../i18n/useTranslation';

/** Returns a handler that calls `openPage`, by default the app's own page, and reports a failure. */
export function useOpenSystemSettings(openPage: () => Promise<void> = openSettings): () => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return () => {
    openPage().catch(() => showToast({ message: t('common.openSettingsFailed'), isError: true }));
  };
}
