import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import Overlay from 'react-native-loading-spinner-overlay';

import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTranslation } from '../i18n/useTranslation';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';

interface OverlayProps {
  label: string;
  /** Called by the Cancel button and by Android's back button. */
  onCancel: () => void;
}

export function SpinnerOverlay({
  isVisible,
  ...overlayProps
}: OverlayProps & { isVisible: boolean }): ReactNode {
  return isVisible ? <VisibleOverlay {...overlayProps} /> : null;
}

function VisibleOverlay({ label, onCancel }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isMountedRef = useRef(false);
  useAnnouncement(label);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The library has no callback for the back button: it only unmounts its children.
  function handleContentUnmount(): void {
    if (isMountedRef.current) {
      onCancel();
    }
  }

  // Without a spinnerKey, the library remounts its children on each render.
  return (
    <Overlay visible cancelable spinnerKey="content" overlayColor={colors.scrim}>
      <UnmountListener onUnmount={handleContentUnmount} />
      <View style={styles.container}>
        <View style={styles.card}>
          <Spinner size="large" />
          <Text variant="headline" align="center">
            {label}
          </Text>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

function UnmountListener({ onUnmount }: { onUnmount: () => void }): null {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
  return null;
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  card: {
    width: '100%',
    maxWidth: 300,
    gap: SPACING.xl,
    padding: SPACING.xl,
    paddingTop: SPACING.xxl + SPACING.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
}));
