import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '../../theme/tokens';
import { Text } from '../Text';

export interface LabeledValueProps {
  title: string;
  value?: string;
  valueColor?: ColorName;
  isMono?: boolean;
}

/** The value is right of the title, and moves under it when both do not fit. */
export function LabeledValue({
  title,
  value,
  valueColor = 'captionText',
  isMono,
}: LabeledValueProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text style={styles.text}>{title}</Text>
      {value !== undefined && (
        <Text variant={isMono ? 'monoSmall' : 'body'} color={valueColor} style={styles.text}>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { maxWidth: '100%' },
});
