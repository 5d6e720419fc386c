import type { ReactNode } from 'react';

import type { FieldGroupProps } from '../fieldGroup';
import { HostListField } from '../fields/HostListField';
import { TimeZoneField } from '../fields/TimeZoneField';

export function TimeFields(form: FieldGroupProps<'time.timezone' | 'time.ntpServers'>): ReactNode {
  return (
    <>
      <TimeZoneField form={form} />
      <HostListField form={form} field="time.ntpServers" />
    </>
  );
}
