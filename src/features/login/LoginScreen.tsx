import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { formatEndpoint, formatSshEndpoint } from '@controller/network/endpoint';
import { formatMac } from '@controller/network/mac';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { DeviceCard } from '@shared/ui/DeviceCard';
import { Screen } from '@shared/ui/screen/Screen';
import { SpinnerOverlay } from '@shared/ui/SpinnerOverlay';
import { type LoginTarget, loginTargetAtom } from '@state/login';

import { HostKeySheets } from './HostKeySheets';
import { LoginFailureBanner } from './LoginFailureBanner';
import { LoginFields } from './LoginFields';
import { PauseBanner } from './PauseBanner';
import { useLoginFlow } from './useLoginFlow';
import { useLoginForm } from './useLoginForm';
import { useRemainingSeconds } from './useRemainingSeconds';

export function LoginScreen(): ReactNode {
  const target = useAtomValue(loginTargetAtom);

  if (!target) {
    return <Redirect href="/" />;
  }
  // The key discards a password that was typed for another controller.
  return <TargetLogin key={`${target.mac}@${formatEndpoint(target.endpoint)}`} target={target} />;
}

function TargetLogin({ target }: { target: LoginTarget }): ReactNode {
  const { t } = useTranslation();
  const { name, mac, endpoint, recordIdToCheck } = target;
  const [state, flow] = useLoginFlow(target);
  const form = useLoginForm(target, flow.submitLogin);
  const error = state.status === 'idle' ? state.error : null;
  const pauseSeconds = useRemainingSeconds(state.status === 'idle' ? state.pauseEndMs : null);
  const isPaused = pauseSeconds > 0;
  const isRejected = error === 'authenticationFailed';

  return (
    <Screen
      title={t('login.title')}
      onBack={goBack}
      footer={
        <Button
          label={isPaused ? t('login.retryIn', { count: pauseSeconds }) : t('login.submit')}
          isDisabled={isPaused}
          isLoading={state.status === 'unlocking'}
          onPress={form.submitForm}
        />
      }
    >
      <DeviceCard name={name} details={[formatSshEndpoint(endpoint), formatMac(mac)]} />
      {isPaused && <PauseBanner remainingSeconds={pauseSeconds} />}
      {!isRejected && <LoginFailureBanner failure={error} endpoint={endpoint} />}
      <LoginFields form={form} isRejected={isRejected} />
      {'controller' in state && <HostKeySheets prompt={state} flow={flow} />}
      <SpinnerOverlay
        isVisible={state.status === 'connecting'}
        label={t('login.connecting')}
        onCancel={flow.cancelLogin}
      />
      {state.status === 'connected' && (
        <Redirect href={recordIdToCheck === undefined ? '/controller' : '/history/check'} />
      )}
    </Screen>
  );
}
