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
import { Row } from '@shared/ui/list/Row';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { Text } from '@shared/ui/Text';
import { useCopyOnHold } from '@shared/ui/useCopyOnHold';
import { wiredLinkAtom } from '@state/snapshots';

import { ControllerBadges } from './ControllerBadges';
import { LastSeenLabel } from './LastSeenLabel';

interface ControllerRowProps {
  controller: DiscoveredController;
}

// A new match count gives the list a new renderItem, also when a row keeps its controller.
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
  const textColor = isSupported ? 'text' : 'captionText';

  return (
    <Row
      {...copyProps}
      leading={
        <RowIcon
          icon="hardware-chip-outline"
          tone={isSupported && !isStale ? 'accent' : 'neutral'}
        />
      }
      hasChevron={isOpenable}
      trailing={!isOpenable && <View style={styles.chevronSpace} />}
      onPress={isOpenable ? () => openLogin({ mac, name, endpoint }) : undefined}
    >
      <View style={styles.nameLine}>
        <Text variant="headline" color={textColor} style={styles.name}>
          {name}
        </Text>
        <LastSeenLabel lastSeenMs={lastSeenMs} isStale={isStale} />
      </View>
      <Text variant="monoSmall" color={textColor}>
        {address}
      </Text>
      <DetailLine details={[model, formatMac(mac)]} />
      {isOpenable && (
        <ControllerBadges
          controller={controller}
          isInOtherSubnet={'ip' in link && isOutsideSubnet(endpoint.host, link)}
        />
      )}
      {!isSupported && (
        <Text variant="caption" color="captionText" style={styles.note}>
          {t('discovery.row.unsupported')}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginBottom: 2,
  },
  // The last-seen label moves under the name when it would leave the name less than flexBasis.
  name: { flexGrow: 1, flexBasis: 100 },
  note: { marginTop: SPACING.xs },
  chevronSpace: { width: SPACING.lg },
});
