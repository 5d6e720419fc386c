import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LoginFailure } from '@controller/session/types';
import type { Endpoint } from '@controller/transports';
import { describeLoginFailure } from '@features/login/describeLoginFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { SPACING } from '@shared/theme/tokens';
import { Banner } from '@shared/ui/Banner';
import type { InlineButtonProps } from '@shared/ui/InlineButton';
import { Text } from '@shared/ui/Text';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { loginTargetAtom } from '@state/login';
import { controllerNameAtom, sessionAtom } from '@state/session';
import { reconnectSessionAtom } from '@state/sessionActions';
import { wiredLinkAtom } from '@state/snapshots';

type ReconnectFailure = Exclude<LoginFailure, 'canceled'>;

/** Says that the session is lost or has expired, and offers to resume it. Otherwise it is empty. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const session = useAtomValue(sessionAtom);
  const name = useAtomValue(controllerNameAtom);
  const setLoginTarget = useSetAtom(loginTargetAtom);

  if (session?.status !== 'lost' && session?.status !== 'expired') {
    return null;
  }
  const loginAction = {
    label: t('common.logInAgain'),
    onPress() {
      setLoginTarget({ mac: session.identity.mac, name, endpoint: session.endpoint });
      router.replace('/login');
    },
  };
  return session.status === 'lost' ? (
    <ConnectionLostBanner endpoint={session.endpoint} loginAction={loginAction} />
  ) : (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={t('overview.expired.title')}
      message={t('overview.expired.message')}
      action={loginAction}
    >
      <RetentionNote />
    </Banner>
  );
}

interface ConnectionLostBannerProps {
  endpoint: Endpoint;
  loginAction: InlineButtonProps;
}

function ConnectionLostBanner({ endpoint, loginAction }: ConnectionLostBannerProps): ReactNode {
  const { t } = useTranslation();
  const link = useAtomValue(wiredLinkAtom);
  const reconnectSession = useSetAtom(reconnectSessionAtom);
  const [isReconnecting, setIsReconnecting] = useState(false);
  const [failure, setFailure] = useState<ReconnectFailure | null>(null);
  const description = failure && describeLoginFailure(failure, { t, endpoint, link });
  const failureMessage = description && `${description.title}. ${description.message}`;
  const requiresLogin = failure === 'hostKeyMismatch' || failure === 'authenticationFailed';
  useAnnouncement(failureMessage);

  useEffect(() => {
    if (!isReconnecting) {
      return undefined;
    }
    const abortController = new AbortController();
    void reconnectSession(abortController.signal).then((status) => {
      setIsReconnecting(false);
      if (status !== 'connected' && status !== 'canceled') {
        playHaptic('error');
        setFailure(status);
      }
    });
    return () => abortController.abort();
  }, [isReconnecting, reconnectSession]);

  const reconnectAction = {
    label: t(isReconnecting ? 'overview.lost.reconnecting' : 'overview.lost.reconnect'),
    isLoading: isReconnecting,
    onPress() {
      setFailure(null);
      setIsReconnecting(true);
    },
  };

  return (
    <Banner
      tone="danger"
      icon="unlink-outline"
      title={t('overview.lost.title')}
      message={failureMessage ?? t('overview.lost.message')}
      action={requiresLogin ? loginAction : reconnectAction}
    >
      <RetentionNote />
    </Banner>
  );
}

function RetentionNote(): ReactNode {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="supportingText" style={styles.note}>
      {t('overview.editsKept')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.xs },
});
