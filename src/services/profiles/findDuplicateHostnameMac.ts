import type { DiscoveredController } from '@controller/discovery/types';

import { listCurrentRecords } from '../history/historyQueries';
import type { HistoryRecord } from '../history/historyRecord';

interface KnownControllers {
  controllers: readonly DiscoveredController[];
  records: readonly HistoryRecord[];
}

/** The MAC of another controller that has `hostname` or may have it, or null. */
export function findDuplicateHostnameMac(
  hostname: string,
  ownMac: string,
  { controllers, records }: KnownControllers,
): string | null {
  const recordedControllers = listCurrentRecords(records)
    .filter((record) => record.status !== 'failed')
    .map(({ mac, targetConfig }) => ({ mac, name: targetConfig.network.hostname }));
  const duplicate = [...controllers, ...recordedControllers].find(
    ({ mac, name }) => mac !== ownMac && name.toLowerCase() === hostname.toLowerCase(),
  );
  return duplicate?.mac ?? null;
}
