import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getControllerEndpoint } from '@controller/discovery/getControllerEndpoint';
import type { DiscoveredController } from '@controller/discovery/types';
import { formatSshEndpoint } from '@controller/network/endpoint';
import { formatMac } from '@controller/network/mac';
import { isOutsideSubnet } from '@controller/network/subnet';
import { useOpenLogin } from '@features/login/useOpenLogin';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { DetailLine } from '@shared/ui/DetailLine';
import { IconTile } from '@shared/ui/IconTile';
import { Row } from '@shared/ui/list/Row';
import { Text } from '@shared/ui/Text';
import { useCopyOnHold } from '@shared/ui/useCopyOnHold';
import { wiredLinkAtom } from '@state/snapshots';

import { HistoryBadge } from './HistoryBadge';
import { LastSeenLabel } from './LastSeenLabel';

interface ControllerRowProps {
  controller: DiscoveredController;
}

// FlatList calls renderItem for every mounted row on each update, which the compiler cannot skip.
export const ControllerRow = memo(function ControllerRow({
  controller,
}: ControllerRowProps): ReactNode {
  const { t } = useTranslation();
  const openLogin = useOpenLogin();
  const link = useAtomValue(wiredLinkAtom);
  const { mac, name, model, isSupported, isStale, lastSeenMs } = controller;
  const endpoint = getControllerEndpoint(controller, link);
  const address = endpoint ? formatSshEndpoint(endpoint) : '';
  const copyProps = useCopyOnHold(address);
  const isOpenable = isSupported && endpoint !== null;

  return (
    <Row
      {...copyProps}
      leading={
        <IconTile
          icon="hardware-chip-outline"
          tone={isSupported && !isStale ? 'accent' : 'neutral'}
        />
      }
      hasChevron={isOpenable}
      onPress={isOpenable ? () => openLogin({ mac, name, endpoint }) : undefined}
    >
      <View style={styles.line}>
        <Text variant="headline" color={isSupported ? 'text' : 'captionText'} style={styles.value}>
          {name}
        </Text>
        <LastSeenLabel lastSeenMs={lastSeenMs} isStale={isStale} />
      </View>
      <View style={styles.line}>
        <Text
          variant="monoSmall"
          color={isSupported ? 'supportingText' : 'captionText'}
          style={styles.value}
        >
          {address}
        </Text>
        <HistoryBadge mac={mac} />
      </View>
      <DetailLine details={[model, formatMac(mac)]} />
      {!isSupported && (
        <Text variant="caption" color="captionText" style={styles.note}>
          {t('discovery.row.unsupported')}
        </Text>
      )}
      {isOpenable && 'ip' in link && isOutsideSubnet(endpoint.host, link) && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t('discovery.row.outsideSubnet')}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginBottom: 1,
  },
  value: { maxWidth: '100%' },
  note: { marginTop: SPACING.xs },
});
