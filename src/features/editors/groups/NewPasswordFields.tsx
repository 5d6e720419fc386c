import type { ReactNode } from 'react';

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
  return (
    <>
      <ConfigTextField form={form} field="security.newPassword" hint={hint} />
      <ConfigTextField form={form} field="security.passwordConfirmation" />
      <PasswordChecklist
        password={form.values['security.newPassword']}
        confirmation={form.values['security.passwordConfirmation']}
      />
    </>
  );
}
