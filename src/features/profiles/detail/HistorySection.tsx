import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useHistoryExport } from '@features/history/useHistoryExport';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Icon } from '@shared/ui/Icon';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { Spinner } from '@shared/ui/Spinner';
import { historyAtom } from '@state/snapshots';

export function HistorySection({ profile }: { profile: SiteProfile }): ReactNode {
  const { t } = useTranslation();
  const { exportHistory, isExporting } = useHistoryExport();
  const records = useAtomValue(historyAtom).filter((record) => record.profile?.id === profile.id);

  return (
    <ListSection title={t('history.title')}>
      {records.length === 0 ? (
        <Row title={t('profiles.detail.noRecords')} titleColor="captionText" />
      ) : (
        <Row
          title={t('profiles.detail.export')}
          titleColor="accent"
          subtitle={t('profiles.detail.recordCount', { count: records.length })}
          aria-busy={isExporting}
          trailing={isExporting ? <Spinner /> : <Icon name="share-outline" color="accent" />}
          onPress={() => exportHistory(profile)}
        />
      )}
    </ListSection>
  );
}
