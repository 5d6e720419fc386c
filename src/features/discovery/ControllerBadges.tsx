import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DiscoveredController } from '@controller/discovery/types';
import { hasLeftVerifiedAddress } from '@services/history/historyQueries';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';

import { latestRecordsByMacAtom } from './discoveryAtoms';

interface ControllerBadgesProps {
  controller: DiscoveredController;
  isInOtherSubnet: boolean;
}

export function ControllerBadges({
  controller: { mac, ipv4 },
  isInOtherSubnet,
}: ControllerBadgesProps): ReactNode {
  const { t } = useTranslation();
  const record = useAtomValue(latestRecordsByMacAtom).get(mac);
  const runStatus = record && !hasLeftVerifiedAddress(record, ipv4) ? record.status : undefined;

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
