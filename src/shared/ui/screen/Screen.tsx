import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';
import { SPACING } from '../../theme/tokens';

/** A scrolling screen. It spaces its children and keeps the focused field above the keyboard. */
export function Screen({
  children,
  ...screenProps
}: ScreenProps & { children: ReactNode }): ReactNode {
  return (
    <ScreenFrame
      {...screenProps}
      renderBody={(scrollProps, largeTitle) => (
        <KeyboardAwareScrollView {...scrollProps}>
          <View style={styles.content}>
            {largeTitle}
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
});
