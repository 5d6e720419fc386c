import type { ReactNode } from 'react';

import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ValueRow } from '@shared/ui/list/ValueRow';

export function AddressRows({ record }: { record: HistoryRecord }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ValueRow
        isMono
        isCopyable
        title={t('history.columns.oldAddress')}
        value={record.oldAddress}
      />
      <ValueRow
        isMono
        isCopyable={record.newAddress !== null}
        title={t('history.columns.newAddress')}
        value={record.newAddress ?? t('editors.modes.dhcp')}
      />
    </>
  );
}
