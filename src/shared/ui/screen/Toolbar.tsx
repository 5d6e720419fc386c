import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTranslation } from '../../i18n/useTranslation';
import { SIZE, SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { useMotion } from '../../theme/useMotion';
import { Text } from '../Text';
import { ToolbarButton } from '../ToolbarButton';

const COLLAPSED_TITLE_SCALE = 0.72;

export interface ToolbarProps {
  title?: string;
  /**
   * `inline` is small and centered. `large` heads the content and moves into the toolbar on scroll.
   * `largeInToolbar` is beside the actions and shrinks on scroll.
   */
  titleVariant?: 'inline' | 'large' | 'largeInToolbar';
  /** Shows the back button. */
  onBack?: () => void;
  /** With a `large` title: shown in the toolbar until the title collapses into it. */
  status?: ReactNode;
  /** `ToolbarButton`s at the right. */
  actions?: ReactNode;
}

type CollapsibleToolbarProps = ToolbarProps & { isCollapsed: boolean };

export function Toolbar(props: CollapsibleToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { title, onBack, status, actions } = props;

  if (!title && !onBack && !status && !actions) {
    return null;
  }
  return (
    <View style={styles.toolbar}>
      {onBack && <ToolbarButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.title}>
        <ToolbarTitle {...props} />
      </View>
      <View style={[styles.actions, onBack && styles.backButtonWidth]}>{actions}</View>
    </View>
  );
}

function ToolbarTitle({
  title,
  titleVariant = 'inline',
  status,
  onBack,
  isCollapsed,
}: CollapsibleToolbarProps): ReactNode {
  const { fadeMs } = useMotion();
  const textProps = { children: title, maxFontSizeMultiplier: MAX_FONT_SCALE.toolbar };

  if (title === undefined || (titleVariant === 'large' && !isCollapsed)) {
    return status;
  }
  switch (titleVariant) {
    case 'inline':
      return (
        <Text role="heading" variant="headline" align="center" numberOfLines={2} {...textProps} />
      );
    case 'large':
      return (
        <Animated.View aria-hidden entering={FadeIn.duration(fadeMs)}>
          <Text variant="headline" align={onBack && 'center'} numberOfLines={1} {...textProps} />
        </Animated.View>
      );
    case 'largeInToolbar':
      return (
        <Animated.View
          style={{
            transformOrigin: 'left center',
            transform: [{ scale: isCollapsed ? COLLAPSED_TITLE_SCALE : 1 }],
            transitionProperty: 'transform',
            transitionDuration: fadeMs,
          }}
        >
          <Text
            role="heading"
            variant="largeTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            {...textProps}
          />
        </Animated.View>
      );
  }
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Keeps the title centered when there are no actions.
  backButtonWidth: { minWidth: SIZE.touchTarget },
});
