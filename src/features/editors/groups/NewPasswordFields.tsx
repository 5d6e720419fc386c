import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getPasswordChecklist,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@controller/config/password';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';

import type { FieldGroupProps } from '../fieldGroup';
import { ConfigTextField } from '../fields/ConfigTextField';
import { PasswordRule } from '../fields/PasswordRule';

const LENGTH_LIMITS = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };

interface NewPasswordFieldsProps extends FieldGroupProps<
  'security.newPassword' | 'security.passwordConfirmation'
> {
  /** Says what an empty password means in this form. */
  hint: string;
}

/** Each rule is directly under its input, where the keyboard does not cover it. */
export function NewPasswordFields({ hint, ...form }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);
  const focusProps = { onFocus: () => setHasFocus(true), onBlur: () => setHasFocus(false) };
  const confirmation = form.values['security.passwordConfirmation'];
  const { hasValidLength, hasLetter, hasDigit, isConfirmed } = getPasswordChecklist(
    form.values['security.newPassword'],
    confirmation,
  );
  // Until the focus leaves both inputs, a confirmation that is still empty is not a mismatch.
  const isConfirmationPending = hasFocus && confirmation === '';

  return (
    <>
      <View style={styles.group}>
        <ConfigTextField form={form} field="security.newPassword" hint={hint} {...focusProps} />
        <PasswordRule
          rule={t('editors.passwordChecklist.hasValidLength', LENGTH_LIMITS)}
          isMet={hasValidLength}
        />
        <PasswordRule rule={t('editors.passwordChecklist.hasLetter')} isMet={hasLetter} />
        <PasswordRule rule={t('editors.passwordChecklist.hasDigit')} isMet={hasDigit} />
      </View>
      <View style={styles.group}>
        <ConfigTextField
          form={isConfirmationPending ? { ...form, errors: [] } : form}
          field="security.passwordConfirmation"
          {...focusProps}
        />
        <PasswordRule rule={t('editors.passwordChecklist.isConfirmed')} isMet={isConfirmed} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
