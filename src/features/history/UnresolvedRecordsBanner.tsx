import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { NavigationRow } from '@shared/ui/list/NavigationRow';
import { unresolvedRecordsAtom } from '@state/snapshots';

import { AddressChange } from './AddressChange';
import { LocatorFeedback } from './LocatorFeedback';
import { openRecord } from './openRecord';
import { useControllerLocator } from './useControllerLocator';

const MAX_NAME_COUNT = 2;

/** Renders nothing unless a run still needs a check. */
export function UnresolvedRecordsBanner(): ReactNode {
  const records = useAtomValue(unresolvedRecordsAtom);
  const [firstRecord] = records;

  if (records.length > 1) {
    return <SummaryBanner records={records} />;
  }
  return firstRecord ? <RecordBanner key={firstRecord.id} record={firstRecord} /> : null;
}

function RecordBanner({ record }: { record: HistoryRecord }): ReactNode {
  const { t } = useTranslation();
  const locator = useControllerLocator(record);

  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t('history.unresolved.title', { name: record.targetConfig.network.hostname })}
      message={t(
        `history.record.explanations.${record.isInterrupted ? 'interrupted' : 'notVerified'}`,
      )}
      action={{ label: t('history.unresolved.checkNow'), onPress: locator.startSearch }}
    >
      <AddressChange record={record} />
      <LocatorFeedback record={record} locator={locator}>
        <NavigationRow
          title={t('history.locate.showRecord')}
          onPress={() => openRecord(record.id)}
        />
      </LocatorFeedback>
    </Banner>
  );
}

function SummaryBanner({ records }: { records: readonly HistoryRecord[] }): ReactNode {
  const { t } = useTranslation();
  const hostnames = [...new Set(records.map((record) => record.targetConfig.network.hostname))];
  const names = hostnames.slice(0, MAX_NAME_COUNT).join(', ');
  const omittedCount = hostnames.length - MAX_NAME_COUNT;

  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t('history.unresolved.count', { count: records.length })}
      message={
        omittedCount > 0 ? t('history.unresolved.names', { names, count: omittedCount }) : names
      }
      action={{
        label: t('history.unresolved.show'),
        onPress: () => router.navigate({ pathname: '/history', params: { filter: 'unresolved' } }),
      }}
    />
  );
}
