import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import type { TextFieldProps } from '@shared/ui/field/TextField';

import { ConfigInput } from './ConfigInput';
import type { FieldGroupProps, FieldWithInput } from '../fieldGroup';
import { getFieldLabel } from '../fieldText';

interface ConfigTextFieldProps extends Partial<TextFieldProps> {
  form: FieldGroupProps;
  field: FieldWithInput<string>;
}

export function ConfigTextField(props: ConfigTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { form, field, hint } = props;
  const change = form.changes?.[field];

  return (
    <ConfigInput
      label={getFieldLabel(t, field)}
      {...props}
      value={form.values[field]}
      change={change}
      hint={change?.previousValue === undefined ? hint : undefined}
      onChangeText={(text) => form.onChange({ [field]: text })}
    />
  );
}
