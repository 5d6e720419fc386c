import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { GlassPanel } from './GlassPanel';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from '../theme/createStyles';
import { SIZE, SPACING } from '../theme/tokens';
import { MAX_FONT_SCALE } from '../theme/typography';

interface ToolbarButtonProps {
  label: string;
  /** With an icon the button is round and `label` is its accessible name. Without, a capsule. */
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ToolbarButton({ label, icon, onPress, isDisabled }: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  // UIKit does not render glass under reduced opacity, so only the content shows the state.
  const color = isDisabled ? 'outline' : 'text';

  return (
    <Pressable role="button" aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      {({ pressed }) => (
        <GlassPanel
          isInteractive
          style={[styles.button, !icon && styles.capsule]}
          fallbackStyle={[styles.solid, pressed && styles.pressed]}
        >
          {icon ? (
            <Icon name={icon} color={color} size={22} />
          ) : (
            <Text
              variant="subheadline"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
            >
              {label}
            </Text>
          )}
        </GlassPanel>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minWidth: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  capsule: { paddingHorizontal: SPACING.lg },
  solid: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.separator },
  pressed: { backgroundColor: colors.outline },
}));
