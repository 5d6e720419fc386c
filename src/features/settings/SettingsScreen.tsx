import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { DefaultCredential } from '@services/credentials/defaultCredential';
import type { Preferences } from '@services/preferences';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { NavigationRow } from '@shared/ui/list/NavigationRow';
import { SwitchRow } from '@shared/ui/list/SwitchRow';
import { Screen } from '@shared/ui/screen/Screen';
import { SegmentedControl } from '@shared/ui/SegmentedControl';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';
import {
  defaultCredentialAtom,
  historyAtom,
  preferencesAtom,
  profilesAtom,
  trustedHostsAtom,
} from '@state/snapshots';

function getCredentialStatus(
  credential: DefaultCredential | null,
): 'none' | 'stored' | 'invalidated' {
  if (!credential) {
    return 'none';
  }
  return credential.passwordReference.isInvalidated ? 'invalidated' : 'stored';
}

export function SettingsScreen(): ReactNode {
  const { t, formatNumber } = useTranslation();
  const showToast = useToast();
  const { preferences, buildInfo } = useAtomValue(servicesAtom);
  const { language, theme, isDiagnosticsEnabled } = useAtomValue(preferencesAtom);
  const credentialStatus = getCredentialStatus(useAtomValue(defaultCredentialAtom));
  const trustedHostCount = useAtomValue(trustedHostsAtom).length;
  const profileCount = useAtomValue(profilesAtom).length;
  const recordCount = useAtomValue(historyAtom).length;

  function savePreferences(changes: Partial<Preferences>): void {
    preferences
      .updatePreferences(changes)
      .catch(() => showToast({ message: t('settings.saveFailed'), isError: true }));
  }

  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <ListSection title={t('settings.language.title')} isPadded>
        <SegmentedControl
          label={t('settings.language.title')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'en', label: t('settings.language.en') },
            { value: 'nl', label: t('settings.language.nl') },
          ]}
          value={language}
          onChange={(value) => savePreferences({ language: value })}
        />
      </ListSection>
      <ListSection title={t('settings.appearance.title')} isPadded>
        <SegmentedControl
          label={t('settings.appearance.title')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'light', label: t('settings.appearance.light') },
            { value: 'dark', label: t('settings.appearance.dark') },
          ]}
          value={theme}
          onChange={(value) => savePreferences({ theme: value })}
        />
      </ListSection>
      <ListSection title={t('settings.security')}>
        <NavigationRow
          title={t('settings.defaultPassword.title')}
          value={t(`settings.defaultPassword.status.${credentialStatus}`)}
          valueColor={credentialStatus === 'invalidated' ? 'warning' : undefined}
          onPress={() => router.navigate('/settings/default-password')}
        />
        <NavigationRow
          title={t('settings.trusted.title')}
          value={formatNumber(trustedHostCount)}
          onPress={() => router.navigate('/settings/trusted-controllers')}
        />
      </ListSection>
      <ListSection title={t('settings.commissioning')}>
        <NavigationRow
          title={t('profiles.title')}
          value={formatNumber(profileCount)}
          onPress={() => router.navigate('/profiles')}
        />
        <NavigationRow
          title={t('history.title')}
          value={formatNumber(recordCount)}
          onPress={() => router.navigate('/history')}
        />
      </ListSection>
      <ListSection title={t('settings.privacy')} footer={t('settings.diagnostics.footer')}>
        <SwitchRow
          title={t('settings.diagnostics.title')}
          isChecked={isDiagnosticsEnabled}
          onChange={(isChecked) => savePreferences({ isDiagnosticsEnabled: isChecked })}
        />
      </ListSection>
      <ListSection>
        <NavigationRow title={t('guide.title')} onPress={() => router.navigate('/guide')} />
        <NavigationRow
          title={t('settings.about.title')}
          value={buildInfo.appVersion}
          onPress={() => router.navigate('/settings/about')}
        />
      </ListSection>
    </Screen>
  );
}
