import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { InlineButton, type InlineButtonProps } from './InlineButton';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '../theme/tokens';
import { useHasExtraLargeText } from '../theme/useHasLargeText';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

const BORDER_ALPHA_HEX = '47';

interface BannerProps {
  title: string;
  message?: string;
  /** A `danger` banner is an alert: screen readers announce its title. */
  tone?: Tone;
  icon?: IconName;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
  action?: InlineButtonProps;
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon,
  isBusy = false,
  action,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isStacked = useHasExtraLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? title : null);

  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stackedBanner,
        { backgroundColor: colors[background], borderColor: colors[foreground] + BORDER_ALPHA_HEX },
      ]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      )}
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
          <Text variant="subheadline" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color="supportingText">
              {message}
            </Text>
          )}
        </View>
        {children}
        {action && (
          <View style={styles.action}>
            <InlineButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  stackedBanner: { flexDirection: 'column', gap: SPACING.xs },
  content: { flex: 1, gap: 2 },
  stackedContent: { alignSelf: 'stretch', gap: 2 },
  text: { gap: 2 },
  // The touch target extends into the banner's padding.
  action: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
