import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { returnToDiscovery } from '@shared/returnToDiscovery';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { Screen } from '@shared/ui/screen/Screen';
import { StatusIcon } from '@shared/ui/StatusIcon';

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button label={t('shell.unknownRoute.action')} onPress={returnToDiscovery} />}>
      <EmptyState
        graphic={<StatusIcon icon="help" tone="accent" />}
        title={t('shell.unknownRoute.title')}
        message={t('shell.unknownRoute.message')}
      />
    </Screen>
  );
}
