import type { ReactNode } from 'react';

import { parsePrefix } from '@controller/network/ipv4Input';
import { getSubnetMask } from '@controller/network/subnet';
import { useTranslation } from '@shared/i18n/useTranslation';

import type { FieldGroupProps } from '../fieldGroup';
import { ConfigTextField } from '../fields/ConfigTextField';
import { HostListField } from '../fields/HostListField';
import { KEYBOARD_TYPES } from '../keyboardTypes';

/** The mask of a typed prefix, or the prefix of a typed mask. */
function formatOtherNotation(input: string): string | undefined {
  const prefix = parsePrefix(input).value;
  if (prefix === undefined) {
    return undefined;
  }
  return /[.,]/.test(input) ? `/${prefix}` : getSubnetMask(prefix);
}

export function SubnetFields(
  form: FieldGroupProps<'network.prefix' | 'network.gateway' | 'network.dns'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ConfigTextField
        form={form}
        field="network.prefix"
        keyboardType={KEYBOARD_TYPES.ipv4}
        trailingText={formatOtherNotation(form.values['network.prefix'])}
      />
      <ConfigTextField
        form={form}
        field="network.gateway"
        keyboardType={KEYBOARD_TYPES.ipv4}
        placeholder={t('editors.optional')}
      />
      <HostListField form={form} field="network.dns" />
    </>
  );
}
