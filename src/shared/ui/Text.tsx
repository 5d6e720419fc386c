import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';

// Both platforms scale their own titles less than body text.
const MAX_TITLE_FONT_SCALE = 1.5;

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
  const isTitle = variant === 'largeTitle' || variant === 'title';

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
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
