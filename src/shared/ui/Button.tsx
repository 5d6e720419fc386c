import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStyles } from '../theme/createStyles';
import { type ColorName, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { MAX_FONT_SCALE } from '../theme/typography';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  text: 'accent',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  count?: number;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  count,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={count?.toString()}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) {
          onPress();
        }
      }}
      style={[styles.button, styles[variant]]}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant="headline"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text
            variant="label"
            color="accent"
            align="center"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surfaceInset,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: SIZE.touchTarget },
  dangerText: { minHeight: SIZE.touchTarget },
  label: { flexShrink: 1 },
  count: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onAccent,
  },
}));
