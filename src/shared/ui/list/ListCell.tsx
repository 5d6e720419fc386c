import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { SEPARATOR_HEIGHT } from './Row';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/tokens';
import { IsInSheetContext } from '../sheet/sheetContext';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** The card surface behind one row of a virtualized group. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  const isInSheet = use(IsInSheetContext);

  return (
    <View
      style={[
        styles.cell,
        isInSheet && styles.inset,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <View style={isFirst && styles.clippedSeparator}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  inset: { backgroundColor: colors.surfaceInset },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  // Every row draws a separator above itself. This moves the first one outside the cell.
  clippedSeparator: { marginTop: -SEPARATOR_HEIGHT },
}));
