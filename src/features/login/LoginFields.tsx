import { type ReactNode, useState } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { PasswordField } from '@shared/ui/field/PasswordField';
import { TextField } from '@shared/ui/field/TextField';
import { useFieldChain } from '@shared/ui/field/useFieldChain';

import { LockedPasswordField } from './LockedPasswordField';
import { StoredPasswordSwitches } from './StoredPasswordSwitches';
import type { LoginForm } from './useLoginForm';

interface LoginFieldsProps {
  form: LoginForm;
  /** True if the controller rejected the last submitted login. */
  isRejected: boolean;
}

export function LoginFields({ form, isRejected }: LoginFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values, storedPasswords, isSubmitted, changeValues } = form;
  const isPasswordTyped = values.passwordSource === null;
  const { getFieldProps } = useFieldChain(
    isPasswordTyped ? ['username', 'password'] : ['username'],
    form.submitForm,
  );
  // With a usable stored password, the keyboard would cover its switch.
  const [autoFocusedField] = useState(
    storedPasswords.some(({ isInvalidated }) => !isInvalidated) ? null : form.firstEmptyField,
  );
  const missingField = isSubmitted ? form.firstEmptyField : null;
  const rejection =
    isSubmitted && isRejected && missingField === null
      ? t(isPasswordTyped ? 'login.wrongPassword' : 'login.wrongStoredPassword')
      : undefined;

  return (
    <>
      <TextField
        {...getFieldProps('username')}
        isMono
        label={t('login.username')}
        value={values.username}
        error={missingField === 'username' ? t('login.usernameRequired') : undefined}
        autoFocus={autoFocusedField === 'username'}
        onChangeText={(username) => changeValues({ username })}
      />
      {isPasswordTyped ? (
        <PasswordField
          {...getFieldProps('password')}
          label={t('login.password')}
          value={values.password}
          error={missingField === 'password' ? t('login.passwordRequired') : rejection}
          hint={storedPasswords.length === 0 && !isSubmitted ? t('login.storeHint') : undefined}
          autoFocus={autoFocusedField === 'password'}
          onChangeText={(password) => changeValues({ password })}
        />
      ) : (
        <LockedPasswordField error={rejection} />
      )}
      <StoredPasswordSwitches
        storedPasswords={storedPasswords}
        selectedSource={values.passwordSource}
        onSelect={(passwordSource) => changeValues({ passwordSource })}
      />
    </>
  );
}
