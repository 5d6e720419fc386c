import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { getFieldSection } from '@controller/config/fields';
import type { ConfigSection } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { createStyles } from '@shared/theme/createStyles';
import { RADIUS, SPACING } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';
import { IconTile } from '@shared/ui/IconTile';
import { Row } from '@shared/ui/list/Row';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';
import { parsedDraftAtom } from '@state/configDraft';

import type { SectionSummary } from './summarizeSections';

const TILE_PADDING = 14;

function useSectionBadge(section: ConfigSection): ComponentProps<typeof Badge> | null {
  const { t } = useTranslation();
  const { edits = [], errors = [] } = useAtomValue(parsedDraftAtom) ?? {};
  const errorCount = errors.filter(({ field }) => getFieldSection(field) === section).length;
  const editCount = edits.filter((edit) => edit.section === section).length;

  if (errorCount > 0) {
    return { label: t('overview.tiles.errorCount', { count: errorCount }), tone: 'danger' };
  }
  return editCount > 0 ? { label: t('overview.tiles.editCount', { count: editCount }) } : null;
}

export function SectionTile({
  section,
  icon,
  value,
  caption,
  isRow,
}: SectionSummary & { isRow: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeProps = useSectionBadge(section);
  const badge = badgeProps && <Badge {...badgeProps} />;
  const title = t(`editors.sections.${section}`);
  const pressableProps = {
    'aria-label': title,
    'aria-valuetext': [value, caption, badgeProps?.label].filter(Boolean).join(', '),
    onPress: () => router.navigate(`/controller/${section}`),
  };
  const description = (
    <View style={styles.description}>
      <View style={styles.titleLine}>
        <Text variant="headline">{title}</Text>
        {isRow && badge}
      </View>
      <Text variant="monoCaption" color="supportingText">
        {value}
      </Text>
      <Text variant="caption" color="captionText">
        {caption}
      </Text>
    </View>
  );

  return isRow ? (
    <Row {...pressableProps} leading={<RowIcon icon={icon} />} hasChevron>
      {description}
    </Row>
  ) : (
    <Touchable {...pressableProps} containerStyle={styles.cell} style={styles.tile}>
      <View style={styles.iconLine}>
        <IconTile icon={icon} />
        {badge}
      </View>
      {description}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: TILE_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  iconLine: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  description: { gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
