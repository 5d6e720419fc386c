import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from '../theme/tokens';

interface ResultHeaderProps {
  /** A compact `StatusIcon`. */
  graphic: ReactNode;
  title: string;
  message: string;
}

/** Replaces `EmptyState` on a result whose details must be visible without scrolling. */
export function ResultHeader({ graphic, title, message }: ResultHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        {graphic}
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="supportingText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
