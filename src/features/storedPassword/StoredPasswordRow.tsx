import type { ReactNode } from 'react';

import type { ReadPasswordResult } from '@services/credentials/passwordVault';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Icon } from '@shared/ui/Icon';
import { LabeledValue } from '@shared/ui/list/LabeledValue';
import { Row } from '@shared/ui/list/Row';
import { useToast } from '@shared/ui/Toast';

import { usePasswordReveal } from './usePasswordReveal';

/** Of a fixed length, so that it says nothing about the password. */
const PASSWORD_MASK = '••••••••';

interface StoredPasswordRowProps {
  readPassword: () => Promise<ReadPasswordResult>;
}

/** A masked password that a press reveals, after device authentication. */
export function StoredPasswordRow({ readPassword }: StoredPasswordRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { password, revealPassword, hidePassword } = usePasswordReveal(readPassword);
  const isRevealed = password !== null;

  function requestPassword(): void {
    revealPassword().catch(() =>
      showToast({ message: t('settings.defaultPassword.revealFailed'), isError: true }),
    );
  }

  return (
    <Row
      aria-label={t(isRevealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
      aria-valuetext={password ?? undefined}
      trailing={<Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="accent" />}
      onPress={isRevealed ? hidePassword : requestPassword}
    >
      <LabeledValue
        isMono
        title={t('settings.defaultPassword.password')}
        value={password ?? PASSWORD_MASK}
        valueColor={isRevealed ? 'text' : undefined}
      />
    </Row>
  );
}
