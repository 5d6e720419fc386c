import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, type PressableProps, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { type ColorName, OPACITY, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const SEPARATOR_HEIGHT = 1;

export interface RowProps extends AccessibilityProps {
  title?: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Custom content under, or in place of, the title and subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: PressableProps['onLongPress'];
}

/** The base of every list row. It belongs in a `ListSection` or a `ListCell`. */
export function Row({
  title,
  titleColor,
  subtitle,
  children,
  leading,
  trailing,
  hasChevron,
  isDisabled,
  onPress,
  onLongPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const styles = useStyles();

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          {title !== undefined && <Text color={titleColor}>{title}</Text>}
          {subtitle !== undefined && (
            <Text variant="caption" color="captionText">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" color="captionText" size={16} />}
      </View>
    </>
  );

  if (!onPress && !onLongPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  pressed: { backgroundColor: colors.separator },
  disabled: { opacity: OPACITY.disabled },
  body: {
    flex: 1,
    minHeight: SIZE.touchTarget + SEPARATOR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md - SEPARATOR_HEIGHT,
    paddingRight: SPACING.lg,
    borderTopWidth: SEPARATOR_HEIGHT,
    borderTopColor: colors.separator,
  },
  text: { flex: 1 },
}));
