import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { DiscoveredController } from '@controller/discovery/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Badge } from '@shared/ui/Badge';
import { Text } from '@shared/ui/Text';

import { nowMsAtom } from './discoveryAtoms';

/** Longer than the interval between liveness probes, so a controller that answers stays at "Now". */
const RECENT_AGE_MS = 12_000;

type LastSeenLabelProps = Pick<DiscoveredController, 'lastSeenMs' | 'isStale'>;

export function LastSeenLabel({ lastSeenMs, isStale }: LastSeenLabelProps): ReactNode {
  const { t, formatShortDuration } = useTranslation();
  const ageMs = Math.max(0, useAtomValue(nowMsAtom) - lastSeenMs);

  if (isStale) {
    const label = t('discovery.row.notSeenFor', { duration: formatShortDuration(ageMs) });
    return <Badge tone="warning" label={label} />;
  }
  return (
    <Text variant="caption" color="captionText" isTabular>
      {ageMs < RECENT_AGE_MS
        ? t('discovery.row.seenNow')
        : t('discovery.row.seenAgo', { duration: formatShortDuration(ageMs) })}
    </Text>
  );
}
