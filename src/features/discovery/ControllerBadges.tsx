import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';

import { latestRecordsByMacAtom } from './discoveryAtoms';

interface ControllerBadgesProps {
  mac: string;
  isInOtherSubnet: boolean;
}

export function ControllerBadges({ mac, isInOtherSubnet }: ControllerBadgesProps): ReactNode {
  const { t } = useTranslation();
  const runStatus = useAtomValue(latestRecordsByMacAtom).get(mac)?.status;

  if (runStatus === undefined && !isInOtherSubnet) {
    return null;
  }
  return (
    <View style={styles.line}>
      {runStatus === 'verified' && (
        <Badge tone="success" icon="checkmark-circle" label={t('discovery.row.configured')} />
      )}
      {runStatus === 'notVerified' && (
        <Badge tone="warning" icon="help-circle" label={t('discovery.row.notVerified')} />
      )}
      {isInOtherSubnet && (
        <Badge tone="warning" icon="git-network" label={t('discovery.row.outsideSubnet')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
