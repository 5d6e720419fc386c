import { type ReactNode, useState } from 'react';

import type { FieldGroupProps } from '../fieldGroup';
import { ConfigTextField } from '../fields/ConfigTextField';
import { PasswordChecklist } from '../fields/PasswordChecklist';

interface NewPasswordFieldsProps extends FieldGroupProps<
  'security.newPassword' | 'security.passwordConfirmation'
> {
  /** Says what an empty password means in this form. */
  hint: string;
}

export function NewPasswordFields({ hint, ...form }: NewPasswordFieldsProps): ReactNode {
  const [hasFocus, setHasFocus] = useState(false);
  // Until the focus leaves both inputs, a confirmation that is still empty is not a mismatch.
  const isConfirmationPending = hasFocus && form.values['security.passwordConfirmation'] === '';
  const focusProps = { onFocus: () => setHasFocus(true), onBlur: () => setHasFocus(false) };

  return (
    <>
      <ConfigTextField form={form} field="security.newPassword" hint={hint} {...focusProps} />
      <ConfigTextField
        form={isConfirmationPending ? { ...form, errors: [] } : form}
        field="security.passwordConfirmation"
        {...focusProps}
      />
      <PasswordChecklist
        password={form.values['security.newPassword']}
        confirmation={form.values['security.passwordConfirmation']}
      />
    </>
  );
}
