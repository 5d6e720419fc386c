import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SegmentedControl } from '@shared/ui/SegmentedControl';

import type { FieldGroupProps } from '../fieldGroup';
import { ChoiceField } from '../fields/ChoiceField';

export function ModeField(form: FieldGroupProps<'network.mode'>): ReactNode {
  const { t } = useTranslation();

  return (
    <ChoiceField form={form} field="network.mode">
      <SegmentedControl
        label={t('editors.fields.network.mode')}
        options={[
          { value: 'dhcp', label: t('editors.modes.dhcp') },
          { value: 'static', label: t('editors.modes.static') },
        ]}
        value={form.values['network.mode']}
        onChange={(mode) => form.onChange({ 'network.mode': mode })}
      />
    </ChoiceField>
  );
}
