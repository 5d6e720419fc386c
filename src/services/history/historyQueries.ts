import type { HistoryRecord } from './historyRecord';

// Every `records` parameter is in the order of the history snapshot: newest first.

/** The records that no later verified run of the same controller supersedes. */
export function listCurrentRecords(records: readonly HistoryRecord[]): HistoryRecord[] {
  const verifiedMacs = new Set<string>();
  const currentRecords: HistoryRecord[] = [];
  for (const record of records) {
    if (!verifiedMacs.has(record.mac)) {
      currentRecords.push(record);
    }
    if (record.status === 'verified') {
      verifiedMacs.add(record.mac);
    }
  }
  return currentRecords;
}

/** The runs that still need a check. */
export function listUnresolvedRecords(records: readonly HistoryRecord[]): HistoryRecord[] {
  return listCurrentRecords(records).filter((record) => record.status === 'notVerified');
}

/** Skips failed runs, which neither configure a controller nor settle an earlier run. */
export function indexLatestRecordsByMac(
  records: readonly HistoryRecord[],
): ReadonlyMap<string, HistoryRecord> {
  const recordsByMac = new Map<string, HistoryRecord>();
  for (const record of records) {
    if (record.status !== 'failed' && !recordsByMac.has(record.mac)) {
      recordsByMac.set(record.mac, record);
    }
  }
  return recordsByMac;
}

/** True if the controller, now at `ipv4`, was reset or reconfigured after its verified run. */
export function hasLeftVerifiedAddress(record: HistoryRecord, ipv4: string | null): boolean {
  const isStatic = record.targetConfig.network.mode === 'static';
  return record.status === 'verified' && isStatic && ipv4 !== null && ipv4 !== record.newAddress;
}

interface ProfileRecordCount {
  profile: NonNullable<HistoryRecord['profile']>;
  recordCount: number;
}

/** Includes deleted profiles. Each has the name that its newest record gives it. */
export function countRecordsByProfile(records: readonly HistoryRecord[]): ProfileRecordCount[] {
  const countsByProfileId = new Map<string, ProfileRecordCount>();
  for (const { profile } of records) {
    if (profile) {
      const count = countsByProfileId.get(profile.id) ?? { profile, recordCount: 0 };
      count.recordCount += 1;
      countsByProfileId.set(profile.id, count);
    }
  }
  return [...countsByProfileId.values()];
}
