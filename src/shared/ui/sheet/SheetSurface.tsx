import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
            <IsInSheetContext value>{content}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Blocks a second tap on a button while the sheet closes. */}
      {!isOpen && <View collapsable={false} style={styles.container} />}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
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
