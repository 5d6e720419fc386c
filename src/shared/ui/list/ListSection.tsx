import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from './ListCell';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

interface ListSectionProps {
  title?: string;
  footer?: string;
  /** Adds padding, for content that is not a row, such as a segmented control. */
  isPadded?: boolean;
  children: ReactNode;
}

export function ListSection({ title, footer, isPadded, children }: ListSectionProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <ListCell isFirst isLast>
        <View style={isPadded && styles.padded}>{children}</View>
      </ListCell>
      {footer !== undefined && <SectionFooter text={footer} />}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  /** Adds the space between two groups of a virtualized list. */
  hasTopMargin?: boolean;
}

export function SectionHeader({ title, hasTopMargin }: SectionHeaderProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="label"
      color="captionText"
      style={[styles.header, hasTopMargin && styles.topMargin]}
    >
      {title}
    </Text>
  );
}

export function SectionFooter({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="captionText" style={styles.footer}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  padded: { padding: SPACING.xs },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  topMargin: { marginTop: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
