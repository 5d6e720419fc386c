import type { ReactNode } from 'react';

import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { ListSection } from '@shared/ui/list/ListSection';
import { Sheet } from '@shared/ui/sheet/Sheet';
import { SpinnerOverlay } from '@shared/ui/SpinnerOverlay';

import { AddressRows } from './AddressRows';
import type { ControllerLocator } from './useControllerLocator';

interface LocatorFeedbackProps {
  record: HistoryRecord;
  locator: ControllerLocator;
  /** Extra rows under the addresses. */
  children?: ReactNode;
}

/** The spinner of a running search, and the sheet of one that found nothing. */
export function LocatorFeedback({ record, locator, children }: LocatorFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const { status, startSearch, cancelSearch } = locator;
  const { network, security } = record.targetConfig;

  return (
    <>
      <SpinnerOverlay
        isVisible={status === 'searching'}
        label={t('history.locate.searching')}
        onCancel={cancelSearch}
      />
      <Sheet
        isOpen={status === 'notFound' || status === 'noLink'}
        icon="search"
        tone="warning"
        title={t('history.locate.title')}
        message={
          status === 'noLink'
            ? t('history.locate.noLink')
            : t('history.locate.notFound', { name: network.hostname })
        }
        onDismiss={cancelSearch}
        footer={
          <>
            <Button label={t('common.retry')} onPress={startSearch} />
            <Button variant="text" label={t('common.close')} onPress={cancelSearch} />
          </>
        }
      >
        <ListSection footer={security.sshEnabled ? undefined : t('history.locate.sshOff')}>
          <AddressRows record={record} />
          {children}
        </ListSection>
      </Sheet>
    </>
  );
}
