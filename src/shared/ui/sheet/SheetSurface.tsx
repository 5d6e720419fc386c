import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_PINNED_FOOTER_HEIGHT, PinnedFooter, PinnedFooterContext } from './PinnedFooter';
import { IsInSheetContext, type SheetRequest } from './sheetContext';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useMotion } from '../../theme/useMotion';
import { GlassPanel } from '../GlassPanel';
import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from '../useBackButton';

// Nearly opaque, so that text keeps its contrast over any screen.
const GLASS_TINT_ALPHA_HEX = 'E0';

interface SheetSurfaceProps extends SheetRequest {
  isOpen: boolean;
  isTopmost: boolean;
  onExited: () => void;
}

export function SheetSurface({
  title,
  content,
  pinnedFooter,
  isOpen,
  isTopmost,
  onDismiss,
  onExited,
}: SheetSurfaceProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { layoutMs } = useMotion();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: layoutMs });
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(MIN_PINNED_FOOTER_HEIGHT);
  const hasPinnedFooter = pinnedFooter !== undefined;
  // The library moves this from -1, closed, to 0, open.
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const handleExited = useEffectEvent(onExited);
  useBackButton(isTopmost, onDismiss);
  useAnnouncement(title);

  useEffect(() => {
    if (isOpen) {
      return undefined;
    }
    sheetRef.current?.forceClose();
    // The library ignores forceClose before its first layout, so its onClose may never come.
    const timer = setTimeout(() => handleExited(), layoutMs);
    return () => clearTimeout(timer);
  }, [isOpen, layoutMs]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onDismiss}
      style={styles.container}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={styles.container} />
      </Animated.View>
      <PinnedFooterContext
        value={{
          children: pinnedFooter,
          onLayout: (event) => setFooterHeight(event.nativeEvent.layout.height),
        }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={animationConfigs}
          topInset={insets.top + SPACING.xxl}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          backgroundComponent={hasPinnedFooter ? SolidBackground : GlassBackground}
          footerComponent={hasPinnedFooter ? PinnedFooter : undefined}
          handleComponent={SheetHandle}
          onClose={onDismiss}
        >
          <SheetScrollView footerHeight={hasPinnedFooter ? footerHeight : 0}>
            {content}
          </SheetScrollView>
        </BottomSheet>
      </PinnedFooterContext>
      {/* Blocks a second tap on a button while the sheet closes. */}
      {!isOpen && <View collapsable={false} style={styles.container} />}
    </View>
  );
}

interface SheetScrollViewProps {
  footerHeight: number;
  children: ReactNode;
}

function SheetScrollView({ footerHeight, children }: SheetScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The system scrolls a focused field into the viewport, so the viewport must end above the footer.
  const marginBottom = isKeyboardVisible ? footerHeight : 0;

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={{ marginBottom }}>
      <View style={[styles.content, { paddingBottom: footerHeight + insets.bottom + SPACING.lg }]}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheetScrollView>
  );
}

/** Matches the pinned footer, which is opaque because content scrolls under it. */
function SolidBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();

  return <View style={[style, styles.background, styles.solidBackground]} />;
}

function GlassBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <GlassPanel
      tintColor={colors.sheet + GLASS_TINT_ALPHA_HEX}
      style={[style, styles.background]}
      fallbackStyle={styles.solidBackground}
    />
  );
}

function SheetHandle(): ReactNode {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  solidBackground: { backgroundColor: colors.sheet, boxShadow: `0 -1px 0 ${colors.separator}` },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  content: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
}));
