import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { EmptySearchResult } from '@shared/ui/EmptySearchResult';

export function NoSearchMatch({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptySearchResult
      title={t('discovery.noMatch.title')}
      message={t('discovery.noMatch.message')}
      showAllLabel={t('discovery.noMatch.showAll')}
      onShowAll={onShowAll}
    />
  );
}
