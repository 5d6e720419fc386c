import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';
import { SwipeRow } from '@shared/ui/list/SwipeRow';
import { Text } from '@shared/ui/Text';

import { AddressChange } from './AddressChange';
import { openRecord } from './openRecord';
import { STATUS_APPEARANCE } from './statusAppearance';

interface RecordRowProps {
  record: HistoryRecord;
  onDelete: (record: HistoryRecord) => void;
}

// Each search keystroke gives the list a new renderItem, also when a row keeps its record.
export const RecordRow = memo(function RecordRow({ record, onDelete }: RecordRowProps): ReactNode {
  const { t, formatTime } = useTranslation();
  const { hostname } = record.targetConfig.network;
  const status = t(`history.statuses.${record.status}`);
  const time = formatTime(record.startedAtMs);
  const caption = record.profile ? `${time} · ${record.profile.name}` : time;

  return (
    <SwipeRow
      aria-label={hostname}
      aria-valuetext={[status, record.newAddress ?? t('editors.modes.dhcp'), caption].join(', ')}
      hasChevron
      deleteLabel={t('common.delete')}
      onDelete={() => onDelete(record)}
      onPress={() => openRecord(record.id)}
    >
      <View style={styles.titleLine}>
        <Text variant="headline" style={styles.hostname}>
          {hostname}
        </Text>
        <Badge label={status} {...STATUS_APPEARANCE[record.status]} />
      </View>
      <AddressChange record={record} />
      <Text variant="caption" color="captionText">
        {caption}
      </Text>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingBottom: 2,
  },
  hostname: { maxWidth: '100%' },
});
