import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SIZE, SPACING } from '../theme/tokens';

export interface InlineButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

/** A left-aligned text button inside content, such as "Add DNS server". */
export function InlineButton({ label, onPress, icon, isLoading }: InlineButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      containerStyle={styles.container}
      style={styles.button}
    >
      {isLoading ? <Spinner /> : icon && <Icon name={icon} color="accent" />}
      <Text variant="subheadline" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  button: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});
