import type { ReactNode } from 'react';

import type { ControllerConfig } from '@controller/config/types';
import { formatMac } from '@controller/network/mac';
import type { ControllerIdentity } from '@controller/session/types';
import { NetworkRows } from '@features/editors/NetworkRows';
import { ServerRow } from '@features/editors/ServerRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';

import { useClockText } from './useClockText';

interface ControllerDetailsProps {
  identity: ControllerIdentity;
  activeConfig: ControllerConfig;
  clockOffsetMs: number | null;
}

export function ControllerDetails({
  identity,
  activeConfig: { network, server },
  clockOffsetMs,
}: ControllerDetailsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListSection title={t('overview.details.title')} footer={t('overview.details.copyHint')}>
      <ValueRow
        title={t('editors.fields.network.hostname')}
        value={network.hostname}
        isMono
        isCopyable
      />
      <NetworkRows network={network} />
      <ServerRow server={server} />
      {clockOffsetMs !== null && <ClockRows offsetMs={clockOffsetMs} />}
      <ValueRow title={t('common.macAddress')} value={formatMac(identity.mac)} isMono isCopyable />
    </ListSection>
  );
}

function ClockRows({ offsetMs }: { offsetMs: number }): ReactNode {
  const { t } = useTranslation();
  const { controllerTime, phoneTime, drift } = useClockText(offsetMs);

  return (
    <>
      <ValueRow title={t('overview.details.controllerTime')} value={controllerTime} isMono />
      <ValueRow title={t('overview.details.phoneTime')} value={phoneTime} isMono />
      <ValueRow title={t('overview.details.drift')} value={drift} />
    </>
  );
}
