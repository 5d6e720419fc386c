import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from '../theme/tokens';

const MAX_TEXT_WIDTH = 340;

interface EmptyStateProps {
  /** An illustration or a `StatusIcon`. */
  graphic: ReactNode;
  title: string;
  message?: string;
  /** `largeTitle` is for a result that is the screen's only heading. */
  titleVariant?: 'title' | 'largeTitle';
  /** Full-width content under the text. */
  children?: ReactNode;
}

/** A graphic with a title and a message, centered in the free space of the screen. */
export function EmptyState({
  graphic,
  title,
  message,
  titleVariant = 'title',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {graphic !== null && <View style={styles.centered}>{graphic}</View>}
      <View style={styles.centered}>
        <Text role="heading" variant={titleVariant} align="center" style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="supportingText" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  centered: { alignItems: 'center', gap: SPACING.sm },
  title: { width: '100%' },
  message: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
});
