import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { formatMac } from '@controller/network/mac';
import { ServerRow } from '@features/editors/ServerRow';
import type { HistoryRecord } from '@services/history/historyRecord';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { Screen } from '@shared/ui/screen/Screen';
import { historyAtom, unresolvedRecordsAtom } from '@state/snapshots';

import { AddressRows } from './AddressRows';
import { DeleteRecordSheet } from './DeleteRecordSheet';
import { LocatorFeedback } from './LocatorFeedback';
import { STATUS_APPEARANCE } from './statusAppearance';
import { useControllerLocator } from './useControllerLocator';

interface RecordDetailsProps {
  record: HistoryRecord;
  isUnresolved: boolean;
}

export function RecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useAtomValue(historyAtom).find((candidate) => candidate.id === id);
  const unresolvedRecords = useAtomValue(unresolvedRecordsAtom);
  const currentProps = record && { record, isUnresolved: unresolvedRecords.includes(record) };
  // Keeps a deleted record on the screen while that slides away.
  const [initialProps] = useState(currentProps);
  const props = currentProps ?? initialProps;

  return props ? <RecordDetails {...props} /> : <Redirect href="/history" />;
}

function RecordDetails({ record, isUnresolved }: RecordDetailsProps): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const locator = useControllerLocator(record);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { network, server } = record.targetConfig;

  return (
    <Screen
      titleVariant="large"
      title={network.hostname}
      subtitle={formatDateTime(record.startedAtMs)}
      onBack={goBack}
      footer={
        <>
          {isUnresolved && (
            <Button label={t('history.unresolved.checkNow')} onPress={locator.startSearch} />
          )}
          <Button
            variant="dangerText"
            label={t('history.record.delete')}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </>
      }
    >
      <RecordStatusBanner record={record} isUnresolved={isUnresolved} />
      <ListSection title={t('history.record.change')}>
        <AddressRows record={record} />
        <ServerRow server={server} />
        {record.hasNewPassword && (
          <ValueRow title={t('history.record.password')} value={t('history.record.newPassword')} />
        )}
        <ValueRow
          title={t('history.columns.profile')}
          value={record.profile?.name ?? t('common.none')}
        />
      </ListSection>
      <ListSection title={t('history.record.controller')}>
        <ValueRow
          isMono
          isCopyable
          title={t('history.columns.mac')}
          value={formatMac(record.mac)}
        />
        <ValueRow isMono title={t('history.columns.model')} value={record.model} />
        <ValueRow isMono title={t('history.columns.firmware')} value={record.firmware} />
      </ListSection>
      <LocatorFeedback record={record} locator={locator} />
      {isDeleteSheetOpen && (
        <DeleteRecordSheet
          record={record}
          onClose={(isDeleted) => {
            setIsDeleteSheetOpen(false);
            if (isDeleted) {
              goBack();
            }
          }}
        />
      )}
    </Screen>
  );
}

function RecordStatusBanner({ record, isUnresolved }: RecordDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { status, isInterrupted } = record;
  const title = t(`history.statuses.${status}`);

  if (status === 'notVerified' && !isUnresolved) {
    return (
      <Banner tone="neutral" title={title} message={t('history.record.explanations.superseded')} />
    );
  }
  return (
    <Banner
      {...STATUS_APPEARANCE[status]}
      title={title}
      message={t(`history.record.explanations.${isInterrupted ? 'interrupted' : status}`)}
    />
  );
}
