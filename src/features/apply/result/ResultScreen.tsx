import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { useMotion } from '@shared/theme/useMotion';
import { Banner } from '@shared/ui/Banner';
import { EmptyState } from '@shared/ui/EmptyState';
import { ResultHeader } from '@shared/ui/ResultHeader';
import { Screen } from '@shared/ui/screen/Screen';
import { StatusIcon } from '@shared/ui/StatusIcon';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { hasRecordUpdateFailedAtom } from '@state/apply';

const TONE_FEEDBACK = {
  success: { icon: 'checkmark-sharp', haptic: 'success' },
  warning: { icon: 'alert', haptic: 'warning' },
  danger: { icon: 'close', haptic: 'error' },
} as const;

interface ResultScreenProps {
  tone: keyof typeof TONE_FEEDBACK;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function ResultScreen({
  tone,
  title,
  message,
  footer,
  children,
}: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const { layoutMs } = useMotion();
  const hasRecordUpdateFailed = useAtomValue(hasRecordUpdateFailedAtom);
  const { icon, haptic } = TONE_FEEDBACK[tone];
  useAnnouncement(`${title}. ${message}`);

  useEffect(() => playHaptic(haptic), [haptic]);

  return (
    <Screen footer={footer}>
      {tone === 'success' ? (
        <EmptyState
          graphic={
            <Animated.View entering={ZoomIn.duration(layoutMs)}>
              <StatusIcon icon={icon} tone={tone} />
            </Animated.View>
          }
          title={title}
          titleVariant="largeTitle"
          message={message}
        />
      ) : (
        <ResultHeader
          graphic={<StatusIcon icon={icon} tone={tone} size="compact" />}
          title={title}
          message={message}
        />
      )}
      {hasRecordUpdateFailed && (
        <Banner
          tone="warning"
          title={t('apply.recordUpdateFailed.title')}
          message={t('apply.recordUpdateFailed.message')}
        />
      )}
      {children}
    </Screen>
  );
}
