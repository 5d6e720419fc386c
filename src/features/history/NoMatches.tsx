import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { EmptyState } from '@shared/ui/EmptyState';
import { StatusIcon } from '@shared/ui/StatusIcon';

export function NoMatches(): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      graphic={<StatusIcon icon="search" tone="neutral" />}
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}
    />
  );
}
