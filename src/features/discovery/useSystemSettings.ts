import { openSettings } from 'expo-linking';
import { useAtomValue } from 'jotai';

import { useTranslation } from '@shared/i18n/useTranslation';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';

interface SystemSettings {
  openAppSettings: () => void;
  openTetheringSettings: () => void;
}

export function useSystemSettings(): SystemSettings {
  const { t } = useTranslation();
  const showToast = useToast();
  const { wiredNetwork } = useAtomValue(servicesAtom);

  function showFailure(): void {
    showToast({ message: t('discovery.openSettingsFailed'), isError: true });
  }

  return {
    openAppSettings: () => void openSettings().catch(showFailure),
    openTetheringSettings: () => void wiredNetwork.openTetheringSettings().catch(showFailure),
  };
}
