import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Badge } from '@shared/ui/Badge';

import { latestRecordsByMacAtom } from './discoveryAtoms';

export function HistoryBadge({ mac }: { mac: string }): ReactNode {
  const { t } = useTranslation();
  const record = useAtomValue(latestRecordsByMacAtom).get(mac);

  if (!record) {
    return null;
  }
  return record.status === 'verified' ? (
    <Badge tone="success" icon="checkmark-circle" label={t('discovery.row.configured')} />
  ) : (
    <Badge tone="warning" icon="help-circle" label={t('discovery.row.notVerified')} />
  );
}
