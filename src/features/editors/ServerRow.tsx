import type { ReactNode } from 'react';

import type { ServerConfig } from '@controller/config/types';
import { formatEndpoint } from '@controller/network/endpoint';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ValueRow } from '@shared/ui/list/ValueRow';

/** Renders nothing for a controller that has no server host yet. */
export function ServerRow({ server }: { server: ServerConfig }): ReactNode {
  const { t } = useTranslation();

  return (
    server.host !== '' && (
      <ValueRow
        title={t('editors.sections.server')}
        value={formatEndpoint(server)}
        isMono
        isCopyable
      />
    )
  );
}
