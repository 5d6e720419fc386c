import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/tokens';

const DOT_SIZE = 3;
const DOT_MARGIN = 5;
const SEPARATOR_WIDTH = DOT_SIZE + 2 * DOT_MARGIN;

/** Monospaced values with dots between them. It wraps between values, with no dot at a break. */
export function DetailLine({ details }: { details: readonly string[] }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        {details.map((detail, index) => (
          <View key={index} style={styles.detail}>
            <View style={styles.dot} />
            <Text variant="monoCaption" color="captionText" style={styles.text}>
              {detail}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  // The negative margin moves the first dot of each line outside the clipping view.
  line: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  detail: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginHorizontal: DOT_MARGIN,
    borderRadius: RADIUS.full,
    backgroundColor: colors.captionText,
  },
  text: { flexShrink: 1, minWidth: 0 },
}));
