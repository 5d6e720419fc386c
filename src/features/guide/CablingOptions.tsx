import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Card } from '@shared/ui/Card';
import { Text } from '@shared/ui/Text';
import { servicesAtom } from '@state/services';

import { DirectCableIllustration, SiteNetworkIllustration } from './guideIllustrations';

export function CablingOptions(): ReactNode {
  const { t } = useTranslation();
  const { supportsTethering } = useAtomValue(servicesAtom).wiredNetwork;
  const options = [
    { name: 'siteNetwork', illustration: <SiteNetworkIllustration /> },
    { name: supportsTethering ? 'tethering' : 'direct', illustration: <DirectCableIllustration /> },
  ] as const;

  return options.map(({ name, illustration }) => (
    <Card key={name} accessible style={styles.card}>
      {illustration}
      <View>
        <Text variant="subheadline" align="center">
          {t(`guide.cable.${name}`)}
        </Text>
        <Text variant="caption" color="captionText" align="center">
          {t(`guide.cable.${name}Hint`)}
        </Text>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: SPACING.sm },
});
