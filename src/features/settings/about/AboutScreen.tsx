import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUPPORTED_MODELS } from '@controller/protocol/supportedModels';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { AppLogo } from '@shared/ui/AppLogo';
import { ListSection } from '@shared/ui/list/ListSection';
import { NavigationRow } from '@shared/ui/list/NavigationRow';
import { Row } from '@shared/ui/list/Row';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { Screen } from '@shared/ui/screen/Screen';
import { Text } from '@shared/ui/Text';
import { servicesAtom } from '@state/services';

const DESTINATIONS = [
  { name: 'controller', icon: 'hardware-chip-outline' },
  { name: 'diagnostics', icon: 'pulse-outline' },
  { name: 'export', icon: 'share-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { buildInfo } = useAtomValue(servicesAtom);

  return (
    <Screen title={t('settings.about.title')} onBack={goBack}>
      <View style={styles.brand}>
        <AppLogo size={80} />
        <Text variant="largeTitle">{t('common.appName')}</Text>
        <Text color="supportingText" align="center">
          {t('settings.about.tagline')}
        </Text>
      </View>
      <ListSection>
        <ValueRow isCopyable title={t('settings.about.version')} value={buildInfo.appVersion} />
        <ValueRow title={t('settings.about.supportedModel')} value={SUPPORTED_MODELS.join(', ')} />
        <NavigationRow
          title={t('settings.licenses.title')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </ListSection>
      <ListSection
        title={t('settings.about.egress.title')}
        footer={t('settings.about.egress.footer')}
      >
        {DESTINATIONS.map(({ name, icon }) => (
          <Row
            key={name}
            accessible
            leading={<RowIcon icon={icon} />}
            title={t(`settings.about.egress.${name}.title`)}
            subtitle={t(`settings.about.egress.${name}.message`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
  },
});
