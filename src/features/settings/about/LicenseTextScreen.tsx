import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Badge } from '@shared/ui/Badge';
import { Card } from '@shared/ui/Card';
import { Screen } from '@shared/ui/screen/Screen';
import { Text } from '@shared/ui/Text';

import { findLicense } from './licenseCatalog';

export function LicenseTextScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<{ name: string }>();
  const library = findLicense(name);

  if (!library) {
    return <Redirect href="/settings/licenses" />;
  }
  return (
    <Screen title={t('settings.licenses.detailTitle')} onBack={goBack}>
      <Card>
        <Text role="heading" variant="headline">
          {name}
        </Text>
        <Badge label={library.license} />
        {library.paragraphs.map((paragraph, index) => (
          <Text key={index} variant="caption" color="supportingText" accessibilityLanguage="en">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
