import type { ReactNode } from 'react';

import type { ControllerConfig } from '@controller/config/types';

import { ServerFields } from '../groups/ServerFields';
import { useEditorForm } from '../useEditorForm';

export function ServerForm({ activeConfig }: { activeConfig: ControllerConfig }): ReactNode {
  const form = useEditorForm(activeConfig, ['server.host', 'server.port']);

  return <ServerFields {...form} />;
}
