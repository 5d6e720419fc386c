import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { formatMac } from '@controller/network/mac';
import { formatHostKeyType } from '@controller/session/formatHostKeyType';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { FingerprintBlock } from '@shared/ui/FingerprintBlock';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { Screen } from '@shared/ui/screen/Screen';
import { trustedHostsAtom } from '@state/snapshots';

import { ForgetHostSheet } from './ForgetHostSheet';

export function TrustedHostScreen(): ReactNode {
  const { t, formatDate } = useTranslation();
  const { mac } = useLocalSearchParams<{ mac: string }>();
  const hosts = useAtomValue(trustedHostsAtom);
  // In state, so that a forgotten host stays on the screen while that slides away.
  const [host] = useState(() => hosts.find((candidate) => candidate.mac === mac));
  const [isForgetSheetOpen, setIsForgetSheetOpen] = useState(false);

  function closeForgetSheet(isForgotten: boolean): void {
    setIsForgetSheetOpen(false);
    if (isForgotten) {
      goBack();
    }
  }

  if (!host) {
    return <Redirect href="/settings/trusted-controllers" />;
  }
  return (
    <Screen
      titleVariant="large"
      title={host.name}
      subtitle={t('settings.trusted.detailTitle')}
      onBack={goBack}
      footer={
        <Button
          variant="dangerText"
          label={t('settings.trusted.forgetController')}
          onPress={() => setIsForgetSheetOpen(true)}
        />
      }
    >
      <ListSection isPadded>
        <FingerprintBlock
          label={t('login.fingerprint', { keyType: formatHostKeyType(host.hostKeyType) })}
          fingerprint={host.fingerprintSha256}
        />
      </ListSection>
      <ListSection>
        <ValueRow isMono isCopyable title={t('common.macAddress')} value={formatMac(host.mac)} />
        <ValueRow isMono isCopyable title={t('settings.trusted.lastAddress')} value={host.lastIp} />
        {host.lastUsername !== null && (
          <ValueRow isMono title={t('settings.trusted.lastUsername')} value={host.lastUsername} />
        )}
        <ValueRow
          title={t('settings.trusted.firstTrusted')}
          value={formatDate(host.firstTrustedMs)}
        />
        <ValueRow title={t('settings.trusted.lastUsed')} value={formatDate(host.lastUsedMs)} />
      </ListSection>
      {isForgetSheetOpen && <ForgetHostSheet host={host} onClose={closeForgetSheet} />}
    </Screen>
  );
}
