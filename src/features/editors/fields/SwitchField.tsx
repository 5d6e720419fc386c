import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { SwitchRow } from '@shared/ui/list/SwitchRow';

import { ChoiceField } from './ChoiceField';
import type { FieldGroupProps, FieldWithInput } from '../fieldGroup';
import { getFieldLabel } from '../fieldText';

interface SwitchFieldProps {
  form: FieldGroupProps;
  field: FieldWithInput<boolean>;
  hint: string;
}

export function SwitchField({ form, field, hint }: SwitchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChoiceField form={form} field={field}>
      <ListSection>
        <SwitchRow
          title={getFieldLabel(t, field)}
          subtitle={hint}
          isChecked={form.values[field] === true}
          onChange={(isChecked) => form.onChange({ [field]: isChecked })}
        />
      </ListSection>
    </ChoiceField>
  );
}
