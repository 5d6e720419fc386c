import { Redirect, router, useNavigation } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { formatControllerAddress, formatFieldLabels } from '@features/editors/fieldText';
import { ServerRow } from '@features/editors/ServerRow';
import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { EmptyState } from '@shared/ui/EmptyState';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { ResultHeader } from '@shared/ui/ResultHeader';
import { Screen } from '@shared/ui/screen/Screen';
import { Spinner } from '@shared/ui/Spinner';
import { StatusIcon } from '@shared/ui/StatusIcon';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { loginTargetAtom } from '@state/login';
import { sessionAtom } from '@state/session';
import { endSessionAtom } from '@state/sessionActions';
import { historyAtom } from '@state/snapshots';

import { CheckActions } from './CheckActions';
import { Differences } from './Differences';
import { type CheckState, useRecordCheck } from './useRecordCheck';

const GRAPHICS: Record<CheckState['status'], ReactNode> = {
  reading: <Spinner size="large" />,
  verified: <StatusIcon icon="checkmark-sharp" tone="success" />,
  mismatch: <StatusIcon icon="alert" tone="warning" size="compact" />,
  passwordUnconfirmed: <StatusIcon icon="key" tone="accent" />,
  readFailed: <StatusIcon icon="close" tone="danger" />,
  saveFailed: <StatusIcon icon="close" tone="danger" />,
};

const recordToCheckAtom = atom((get) => {
  const recordId = get(loginTargetAtom)?.recordIdToCheck;
  const mac = get(sessionAtom)?.identity.mac;
  return get(historyAtom).find((record) => record.id === recordId && record.mac === mac);
});

/** The second half of "Check now", which Login opens. */
export function RecordCheckScreen(): ReactNode {
  // In state, because the session ends while the screen is still sliding away.
  const [record] = useState(useAtomValue(recordToCheckAtom));

  return record ? <CheckResult record={record} /> : <Redirect href="/" />;
}

/** Ends the session when the screen closes, unless the returned function has opened the overview. */
function useSessionHandover(): () => void {
  const navigation = useNavigation();
  const endSession = useSetAtom(endSessionAtom);
  const isHandedOverRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isHandedOverRef.current) {
          endSession();
        }
      }),
    [navigation, endSession],
  );

  return () => {
    if (!isHandedOverRef.current) {
      isHandedOverRef.current = true;
      router.replace('/controller');
    }
  };
}

function CheckResult({ record }: { record: HistoryRecord }): ReactNode {
  const { t } = useTranslation();
  const controls = useRecordCheck(record);
  const openOverview = useSessionHandover();
  const { state } = controls;
  const name = record.targetConfig.network.hostname;
  const title = t(`history.check.${state.status}.title`);
  const fields = formatFieldLabels(t, state.status === 'mismatch' ? state.differingFields : []);
  const message = t(`history.check.${state.status}.message`, { name, fields });
  const headerProps = { graphic: GRAPHICS[state.status], title, message };
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen footer={<CheckActions {...controls} onOpenOverview={openOverview} />}>
      {state.status === 'mismatch' ? (
        <>
          <ResultHeader {...headerProps} />
          <Differences
            record={record}
            activeConfig={state.activeConfig}
            fields={state.differingFields}
          />
        </>
      ) : (
        <EmptyState {...headerProps} titleVariant="largeTitle" />
      )}
      {state.status === 'verified' && (
        <ListSection>
          <ValueRow
            isMono
            isCopyable
            title={t('history.check.address')}
            value={formatControllerAddress(t, state.activeConfig.network)}
          />
          <ServerRow server={state.activeConfig.server} />
        </ListSection>
      )}
    </Screen>
  );
}
