import { useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';

import type { RequestFailure } from '@controller/session/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { SkeletonRows } from '@shared/ui/list/SkeletonRows';
import { StatusIcon } from '@shared/ui/StatusIcon';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { readActiveConfigAtom } from '@state/sessionActions';

/** Reads the active config, and replaces the overview's content until that succeeds. */
export function ConfigLoader(): ReactNode {
  const { t } = useTranslation();
  const readActiveConfig = useSetAtom(readActiveConfigAtom);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  useAnnouncement(failure && t('overview.readFailed.title'));

  useEffect(() => {
    if (failure === null) {
      void readActiveConfig().then((status) => setFailure(status === 'ok' ? null : status));
    }
  }, [failure, readActiveConfig]);

  if (failure === null) {
    return <SkeletonRows rowCount={4} />;
  }
  return (
    <>
      <EmptyState
        graphic={<StatusIcon icon="alert" tone="danger" />}
        title={t('overview.readFailed.title')}
        message={`${t(`apply.failures.${failure}`)} ${t('overview.readFailed.message')}`}
      />
      <Button label={t('common.retry')} onPress={() => setFailure(null)} />
    </>
  );
}
