import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControllerConfig } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { useHasLargeText } from '@shared/theme/useHasLargeText';
import { ListSection } from '@shared/ui/list/ListSection';

import { SectionTile } from './SectionTile';
import { summarizeSections } from './summarizeSections';

/** Below this width, half of it cannot hold an address with its prefix. */
const MIN_GRID_WIDTH = 328;

/** A grid of two columns, or a list on a narrow phone and with large text. */
export function SectionTiles({ activeConfig }: { activeConfig: ControllerConfig }): ReactNode {
  const { t } = useTranslation();
  const [isNarrow, setIsNarrow] = useState(false);
  const isList = useHasLargeText() || isNarrow;
  const tiles = summarizeSections(t, activeConfig).map((summary) => (
    <SectionTile key={summary.section} {...summary} isRow={isList} />
  ));

  return (
    <View onLayout={(event) => setIsNarrow(event.nativeEvent.layout.width < MIN_GRID_WIDTH)}>
      {isList ? <ListSection>{tiles}</ListSection> : <View style={styles.grid}>{tiles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
