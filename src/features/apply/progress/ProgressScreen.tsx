import { useKeepAwake } from 'expo-keep-awake';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import type { ApplySnapshot, ReplugHint } from '@controller/apply/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { Screen } from '@shared/ui/screen/Screen';
import { Text } from '@shared/ui/Text';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { stopReconnectAtom } from '@state/apply';
import { controllerNameAtom } from '@state/session';

import { StepList } from './StepList';
import { OtherDeviceNotice } from '../OtherDeviceNotice';

export function ProgressScreen({ snapshot }: { snapshot: ApplySnapshot }): ReactNode {
  const { t } = useTranslation();
  const name = useAtomValue(controllerNameAtom);
  const stopReconnect = useSetAtom(stopReconnectAtom);
  const { steps, reconnect } = snapshot;
  const stepNumber = Math.max(1, steps.filter(({ status }) => status !== 'pending').length);
  // The release rejects when the system never granted the lock, which needs no handling.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      title={t('apply.title')}
      titleVariant="large"
      subtitle={t('apply.position', { name, stepNumber, stepCount: steps.length })}
      footer={
        <>
          {reconnect && (
            <Button variant="secondary" label={t('apply.stopWaiting')} onPress={stopReconnect} />
          )}
          <Text variant="caption" color="captionText" align="center">
            {t(reconnect?.replugHint ? 'apply.keepAppOpen' : 'apply.keepConnected')}
          </Text>
        </>
      }
    >
      {/* The current step counts as half done. */}
      <ProgressBar label={t('apply.title')} progress={(stepNumber - 0.5) / steps.length} />
      {reconnect?.replugHint && <ReplugNotice {...reconnect.replugHint} />}
      {reconnect && reconnect.otherDeviceHosts.length > 0 && (
        <OtherDeviceNotice hosts={reconnect.otherDeviceHosts} />
      )}
      <StepList steps={steps} reconnect={reconnect} />
    </Screen>
  );
}

function ReplugNotice({ controllerSubnet, phoneSubnet }: ReplugHint): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('apply.replug.title'));

  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      title={t('apply.replug.title')}
      message={
        phoneSubnet === null
          ? t('apply.replug.noAddress', { controllerSubnet })
          : t('apply.replug.otherSubnet', { controllerSubnet, phoneSubnet })
      }
    />
  );
}
