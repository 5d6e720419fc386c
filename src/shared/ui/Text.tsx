import type { ReactNode } from 'react';
import {
  PixelRatio,
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';

// Without hyphenation Android breaks a word that is wider than its line at any letter. It slows
// text layout, so only enlarged text has it.
const HYPHENATION_FREQUENCY = PixelRatio.getFontScale() > 1 ? 'normal' : 'none';

function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'largeTitle' || variant === 'title') {
    return MAX_FONT_SCALE.title;
  }
  return variant.startsWith('mono') ? MAX_FONT_SCALE.mono : MAX_FONT_SCALE.body;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, so that a clock or counter does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      android_hyphenationFrequency={HYPHENATION_FREQUENCY}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
