import type { ReactNode } from 'react';

import type { ControllerConfig } from '@controller/config/types';

import { TimeFields } from '../groups/TimeFields';
import { useEditorForm } from '../useEditorForm';

export function TimeForm({ activeConfig }: { activeConfig: ControllerConfig }): ReactNode {
  const form = useEditorForm(activeConfig, ['time.ntpServers']);

  return <TimeFields {...form} />;
}
