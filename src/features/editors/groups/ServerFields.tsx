import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';

import type { FieldGroupProps } from '../fieldGroup';
import { ConfigTextField } from '../fields/ConfigTextField';
import { SwitchField } from '../fields/SwitchField';
import { KEYBOARD_TYPES } from '../keyboardTypes';

export function ServerFields(
  form: FieldGroupProps<'server.host' | 'server.port' | 'server.useTls'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ConfigTextField
        form={form}
        field="server.host"
        keyboardType={KEYBOARD_TYPES.host}
        hint={t('editors.hints.serverHost')}
      />
      <ConfigTextField form={form} field="server.port" keyboardType={KEYBOARD_TYPES.port} />
      <SwitchField form={form} field="server.useTls" hint={t('editors.hints.useTls')} />
    </>
  );
}
