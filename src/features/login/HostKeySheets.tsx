import type { ReactNode } from 'react';

import { formatHostKeyType } from '@controller/session/formatHostKeyType';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { FingerprintBlock } from '@shared/ui/FingerprintBlock';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';
import { Sheet } from '@shared/ui/sheet/Sheet';

import type { LoginFlow } from './loginFlow';
import type { HostKeyPrompt } from './loginState';

interface HostKeySheetsProps {
  prompt: HostKeyPrompt;
  flow: LoginFlow;
}

export function HostKeySheets({ prompt, flow }: HostKeySheetsProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { name } = prompt.controller.identity;
  const { hostKeyType, fingerprintSha256 } = prompt.controller.fingerprint;
  const confirmationProps = {
    isOpen: true,
    onConfirm: () => void flow.acceptHostKey(),
    onCancel: flow.cancelLogin,
    children: (
      <FingerprintBlock
        label={t('login.fingerprint', { keyType: formatHostKeyType(hostKeyType) })}
        fingerprint={fingerprintSha256}
      />
    ),
  };

  switch (prompt.status) {
    case 'firstContact':
      return (
        <ConfirmSheet
          {...confirmationProps}
          icon="finger-print"
          title={t('login.firstContact.title')}
          message={t('login.firstContact.message', { name })}
          confirmLabel={t('login.firstContact.trust')}
        />
      );
    case 'keyChanged':
      return (
        <Sheet
          isOpen
          tone="danger"
          icon="warning"
          title={t('login.keyChanged.title')}
          message={t('login.keyChanged.message', { name })}
          onDismiss={flow.cancelLogin}
          footer={
            <>
              <Button label={t('login.keyChanged.disconnect')} onPress={flow.cancelLogin} />
              <Button
                variant="dangerText"
                label={t('login.keyChanged.replace')}
                onPress={flow.requestKeyReplacement}
              />
            </>
          }
        >
          <FingerprintBlock
            label={t('login.keyChanged.trustedKey', {
              date: formatDate(prompt.trustedHost.firstTrustedMs),
            })}
            fingerprint={prompt.trustedHost.fingerprintSha256}
          />
          <FingerprintBlock
            isDanger
            label={t('login.keyChanged.presentedKey')}
            fingerprint={fingerprintSha256}
          />
        </Sheet>
      );
    case 'confirmingReplacement':
      // Disconnect takes the position of "Replace and continue", so a double tap replaces no key.
      return (
        <ConfirmSheet
          {...confirmationProps}
          tone="danger"
          icon="key"
          title={t('login.replaceKey.title')}
          message={t('login.replaceKey.message', { name })}
          confirmLabel={t('login.replaceKey.confirm')}
          cancelLabel={t('login.keyChanged.disconnect')}
        />
      );
  }
}
