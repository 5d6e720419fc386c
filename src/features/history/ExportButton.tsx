import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { countRecordsByProfile } from '@services/history/historyQueries';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { Icon } from '@shared/ui/Icon';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { Sheet } from '@shared/ui/sheet/Sheet';
import { historyAtom } from '@state/snapshots';

import { useHistoryExport } from './useHistoryExport';

/** Asks which records to export only if some belong to a profile. */
export function ExportButton(): ReactNode {
  const { t, formatNumber } = useTranslation();
  const records = useAtomValue(historyAtom);
  const { exportHistory, isExporting } = useHistoryExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopes = [
    { profile: null, recordCount: records.length },
    ...countRecordsByProfile(records),
  ];
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Button
        icon="share-outline"
        label={t('history.export.action')}
        isLoading={isExporting}
        onPress={() => (scopes.length > 1 ? setIsSheetOpen(true) : exportHistory(null))}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('history.export.title')}
        message={t('history.export.message')}
        onDismiss={closeSheet}
        footer={<Button variant="text" label={t('common.cancel')} onPress={closeSheet} />}
      >
        <ListSection>
          {scopes.map(({ profile, recordCount }) => (
            <Row
              key={profile?.id ?? 'all'}
              title={profile?.name ?? t('history.export.all')}
              subtitle={t('history.count', {
                count: recordCount,
                formattedCount: formatNumber(recordCount),
              })}
              trailing={<Icon name="share-outline" color="accent" />}
              onPress={() => {
                closeSheet();
                exportHistory(profile);
              }}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
