import type { ReactNode } from 'react';

import type { ControllerConfig } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';

import { SwitchField } from '../fields/SwitchField';
import { NewPasswordFields } from '../groups/NewPasswordFields';
import { useEditorForm } from '../useEditorForm';

export function SecurityForm({ activeConfig }: { activeConfig: ControllerConfig }): ReactNode {
  const { t } = useTranslation();
  const form = useEditorForm(activeConfig, [
    'security.newPassword',
    'security.passwordConfirmation',
  ]);

  return (
    <>
      <NewPasswordFields {...form} hint={t('editors.hints.newPassword')} />
      <SwitchField form={form} field="security.sshEnabled" hint={t('editors.hints.sshEnabled')} />
    </>
  );
}
