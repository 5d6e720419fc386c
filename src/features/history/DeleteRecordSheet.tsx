import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { DeleteSheet } from '@shared/ui/sheet/DeleteSheet';
import { servicesAtom } from '@state/services';
import { unresolvedRecordsAtom } from '@state/snapshots';

interface DeleteRecordSheetProps {
  record: HistoryRecord;
  onClose: (isDeleted: boolean) => void;
}

export function DeleteRecordSheet({ record, onClose }: DeleteRecordSheetProps): ReactNode {
  const { t } = useTranslation();
  const { history } = useAtomValue(servicesAtom);
  const isUnresolved = useAtomValue(unresolvedRecordsAtom).includes(record);

  return (
    <DeleteSheet
      title={t('history.record.deleteTitle')}
      message={t('history.record.deleteMessage', { name: record.targetConfig.network.hostname })}
      failureMessage={t('history.record.deleteFailed')}
      onDelete={() => history.deleteRecord(record.id)}
      onClose={onClose}
    >
      {isUnresolved && (
        <Banner
          tone="warning"
          title={t('history.statuses.notVerified')}
          message={t('history.unresolvedLoss')}
        />
      )}
    </DeleteSheet>
  );
}
