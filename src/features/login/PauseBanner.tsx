import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOGIN_PAUSE_MS } from '@controller/session/loginThrottle';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Banner } from '@shared/ui/Banner';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { useAnnouncement } from '@shared/ui/useAnnouncement';

export function PauseBanner({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const message = t('login.failure.paused.message');
  useAnnouncement(message);

  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={t('login.pausedFor', { count: remainingSeconds })}
      message={message}
    >
      <View style={styles.progress}>
        <ProgressBar
          tone="warning"
          label={t('login.failure.paused.title')}
          progress={(remainingSeconds * 1000) / LOGIN_PAUSE_MS}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
