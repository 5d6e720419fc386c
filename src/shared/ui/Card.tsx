import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
