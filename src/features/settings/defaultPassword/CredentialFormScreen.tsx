import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';

import { normalizeText } from '@controller/text';
import type { StorePasswordResult } from '@services/credentials/passwordVault';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { PasswordField } from '@shared/ui/field/PasswordField';
import { TextField } from '@shared/ui/field/TextField';
import { useFieldChain } from '@shared/ui/field/useFieldChain';
import { Screen } from '@shared/ui/screen/Screen';
import { UnsavedChangesGuard } from '@shared/ui/screen/UnsavedChangesGuard';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';
import { defaultCredentialAtom } from '@state/snapshots';

type FieldName = 'username' | 'password';
type SaveResult = StorePasswordResult['status'] | 'failed';

export function PasswordFormScreen(): ReactNode {
  return <CredentialForm fieldNames={['username', 'password']} />;
}

export function UsernameFormScreen(): ReactNode {
  const hasCredential = useAtomValue(defaultCredentialAtom) !== null;

  return hasCredential ? <CredentialForm fieldNames={['username']} /> : <PasswordFormScreen />;
}

function CredentialForm({ fieldNames }: { fieldNames: readonly FieldName[] }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { defaultCredential } = useAtomValue(servicesAtom);
  const storedUsername = useAtomValue(defaultCredentialAtom)?.username ?? '';
  const [usernameInput, setUsernameInput] = useState(storedUsername);
  const [password, setPassword] = useState('');
  const [status, setStatus] = useState<'editing' | 'incomplete' | 'saving' | SaveResult>('editing');
  const { getFieldProps, focusField } = useFieldChain(fieldNames, () => void submitForm());
  const hasPasswordField = fieldNames.includes('password');
  const values = { username: normalizeText(usernameInput), password };

  // In an effect, so that the guard has rendered without changes before the screen closes.
  useEffect(() => {
    if (status === 'stored') {
      goBack();
    }
  }, [status]);

  function getError(name: FieldName): string | undefined {
    return status === 'incomplete' && values[name] === ''
      ? t(`settings.defaultPassword.${name}Required`)
      : undefined;
  }

  async function saveValues(): Promise<SaveResult> {
    if (!hasPasswordField) {
      await defaultCredential.changeUsername(values.username);
      return 'stored';
    }
    const promptMessage = t('settings.defaultPassword.savePrompt');
    return (await defaultCredential.saveCredential(values, promptMessage)).status;
  }

  async function submitForm(): Promise<void> {
    if (status === 'saving' || status === 'stored') {
      return;
    }
    const emptyFieldName = fieldNames.find((name) => values[name] === '');
    if (emptyFieldName) {
      setStatus('incomplete');
      focusField(emptyFieldName);
      return;
    }
    setStatus('saving');
    const result = await saveValues().catch((): SaveResult => 'failed');
    playHaptic(result === 'stored' ? 'success' : 'error');
    setStatus(result);
    if (result === 'stored') {
      showToast({ message: t('settings.defaultPassword.saved') });
    }
  }

  return (
    <Screen
      title={t(`settings.defaultPassword.${hasPasswordField ? 'title' : 'changeUsername'}`)}
      onBack={goBack}
      footer={
        <Button
          label={t('common.save')}
          isLoading={status === 'saving'}
          onPress={() => void submitForm()}
        />
      }
    >
      {(status === 'canceled' || status === 'noScreenLock' || status === 'failed') && (
        <Banner
          tone="danger"
          title={t('settings.defaultPassword.notSaved')}
          message={t(`settings.defaultPassword.saveErrors.${status}`)}
        />
      )}
      <TextField
        {...getFieldProps('username')}
        isMono
        autoFocus={!hasPasswordField || storedUsername === ''}
        label={t('settings.defaultPassword.username')}
        value={usernameInput}
        error={getError('username')}
        onChangeText={setUsernameInput}
      />
      {hasPasswordField && (
        <PasswordField
          {...getFieldProps('password')}
          autoFocus={storedUsername !== ''}
          label={t('settings.defaultPassword.password')}
          value={password}
          error={getError('password')}
          onChangeText={setPassword}
        />
      )}
      <FieldMessage message={t('settings.defaultPassword.formFooter')} />
      <UnsavedChangesGuard
        hasChanges={status !== 'stored' && (values.username !== storedUsername || password !== '')}
      />
    </Screen>
  );
}
