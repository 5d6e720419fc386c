import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import type { HistoryRecord } from '@services/history/historyRecord';
import { searchRecords } from '@services/history/searchRecords';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { EmptySearchResult } from '@shared/ui/EmptySearchResult';
import { EmptyState } from '@shared/ui/EmptyState';
import { SearchField } from '@shared/ui/field/SearchField';
import { EmptyHistoryIllustration } from '@shared/ui/illustrations/emptyListIllustrations';
import { ListCell } from '@shared/ui/list/ListCell';
import { SectionFooter, SectionHeader } from '@shared/ui/list/ListSection';
import { ListScreen } from '@shared/ui/screen/ListScreen';
import { Screen } from '@shared/ui/screen/Screen';
import { SegmentedControl } from '@shared/ui/SegmentedControl';
import { historyAtom, unresolvedRecordsAtom } from '@state/snapshots';

import { ClearHistoryButton } from './ClearHistoryButton';
import { DeleteRecordSheet } from './DeleteRecordSheet';
import { ExportButton } from './ExportButton';
import { RecordRow } from './RecordRow';

function isSameDay(record: HistoryRecord, neighbor: HistoryRecord | undefined): boolean {
  return neighbor !== undefined && dayjs(record.startedAtMs).isSame(neighbor.startedAtMs, 'day');
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const records = useAtomValue(historyAtom);

  if (records.length > 0) {
    return <RecordList records={records} />;
  }
  return (
    <Screen title={t('history.title')} onBack={goBack}>
      <EmptyState
        graphic={<EmptyHistoryIllustration />}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    </Screen>
  );
}

function RecordList({ records }: { records: readonly HistoryRecord[] }): ReactNode {
  const { t, formatDate, formatNumber } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const unresolvedRecords = useAtomValue(unresolvedRecordsAtom);
  const [query, setQuery] = useState('');
  const [recordToDelete, setRecordToDelete] = useState<HistoryRecord | null>(null);
  const hasUnresolvedRecords = unresolvedRecords.length > 0;
  const isFiltered = hasUnresolvedRecords && params.filter === 'unresolved';
  const matches = searchRecords(isFiltered ? unresolvedRecords : records, query);
  const count = matches.length;

  function showAllRecords(): void {
    setQuery('');
    router.setParams({ filter: 'all' });
  }

  function renderRecord({ item: record, index }: ListRenderItemInfo<HistoryRecord>): ReactElement {
    const isFirstOfDay = !isSameDay(record, matches[index - 1]);

    return (
      <>
        {isFirstOfDay && (
          <SectionHeader title={formatDate(record.startedAtMs)} hasTopMargin={index > 0} />
        )}
        <ListCell isFirst={isFirstOfDay} isLast={!isSameDay(record, matches[index + 1])}>
          <RecordRow record={record} onDelete={setRecordToDelete} />
        </ListCell>
      </>
    );
  }

  return (
    <>
      <ListScreen
        title={t('history.title')}
        onBack={goBack}
        actions={<ClearHistoryButton />}
        header={
          <>
            <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
            {hasUnresolvedRecords && (
              <SegmentedControl
                label={t('history.filter.label')}
                options={[
                  { value: 'all', label: t('history.filter.all') },
                  { value: 'unresolved', label: t('history.filter.unresolved') },
                ]}
                value={isFiltered ? 'unresolved' : 'all'}
                onChange={(filter) => router.setParams({ filter })}
              />
            )}
          </>
        }
        data={matches}
        renderItem={renderRecord}
        emptyState={
          <EmptySearchResult
            title={t('history.noMatch.title')}
            message={t('history.noMatch.message')}
            showAllLabel={t('history.noMatch.showAll')}
            onShowAll={showAllRecords}
          />
        }
        listFooter={
          count > 0 ? (
            <SectionFooter
              text={t('history.count', { count, formattedCount: formatNumber(count) })}
            />
          ) : null
        }
        // Hidden under a partial list, because an export ignores the search and the filter.
        footer={query === '' && !isFiltered && <ExportButton />}
      />
      {recordToDelete && (
        <DeleteRecordSheet record={recordToDelete} onClose={() => setRecordToDelete(null)} />
      )}
    </>
  );
}
