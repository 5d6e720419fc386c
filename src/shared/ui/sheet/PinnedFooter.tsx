import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { SIZE, SPACING } from '../../theme/tokens';

export const MIN_PINNED_FOOTER_HEIGHT = SPACING.sm + SIZE.control + SPACING.lg;

/** The library renders `footerComponent` with its own props only. */
export const PinnedFooterContext = createContext<Pick<ViewProps, 'children' | 'onLayout'>>({});

/** Overlays the bottom of a sheet, above the keyboard or else above the home bar. */
export function PinnedFooter(footerProps: BottomSheetFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentProps = use(PinnedFooterContext);

  return (
    <BottomSheetFooter {...footerProps} bottomInset={insets.bottom}>
      <View style={[styles.background, { bottom: -insets.bottom }]} />
      <View {...contentProps} style={styles.content} />
    </BottomSheetFooter>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.sheet },
  content: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
}));
