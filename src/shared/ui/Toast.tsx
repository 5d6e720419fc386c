import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { useMotion } from '../theme/useMotion';

const CONFIRMATION_DURATION_MS = 2000;
const ERROR_DURATION_MS = 5000;

interface Toast {
  message: string;
  isError?: boolean;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fadeMs } = useMotion();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(fadeMs)}
          exiting={FadeOut.duration(fadeMs)}
          style={[styles.container, { top: insets.top + SPACING.md }]}
        >
          <View accessible role="status" style={styles.toast}>
            <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="surface" />
            <Text variant="subheadline" color="surface" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // At the top, where neither the keyboard nor the main action is.
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: SIZE.maxContentWidth,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
