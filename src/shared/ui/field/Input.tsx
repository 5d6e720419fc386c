import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE } from '../../theme/tokens';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { IsInSheetContext } from '../sheet/sheetContext';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isMono?: boolean;
}

// The library types its ref as Gesture Handler's wrapper, but forwards React Native's TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** The unframed text input inside every field. It never corrects or capitalizes. */
export function Input({ isMono, style, ...inputProps }: InputProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const NativeInput = use(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <NativeInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardAppearance={scheme}
      cursorColor={colors.accent}
      placeholderTextColor={colors.captionText}
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      style={[styles.input, isMono && styles.mono, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A lineHeight would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    alignSelf: 'stretch',
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  mono: { fontFamily: FONT_FAMILY.mono },
}));
