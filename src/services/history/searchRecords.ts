import { normalizeIpv4 } from '@controller/network/ipv4Input';
import { stripMacSeparators } from '@controller/network/mac';
import { toSearchText } from '@controller/text';

import type { HistoryRecord } from './historyRecord';

/** Records are immutable, so each is normalized once and not on every keystroke. */
const searchTextByRecord = new WeakMap<HistoryRecord, string>();

function getSearchText(record: HistoryRecord): string {
  let searchText = searchTextByRecord.get(record);
  if (searchText === undefined) {
    const { targetConfig, profile, oldAddress, newAddress } = record;
    const values = [targetConfig.network.hostname, profile?.name, oldAddress, newAddress];
    searchText = toSearchText(values.join('|'));
    searchTextByRecord.set(record, searchText);
  }
  return searchText;
}

/** Matches part of the hostname, the profile name, the old or new address, or the MAC. */
export function searchRecords(records: readonly HistoryRecord[], query: string): HistoryRecord[] {
  const textQuery = toSearchText(query);
  const addressQuery = normalizeIpv4(query).replaceAll(',', '.');
  const macQuery = stripMacSeparators(query);
  return records.filter((record) => {
    const searchText = getSearchText(record);
    return (
      searchText.includes(textQuery) ||
      searchText.includes(addressQuery) ||
      record.mac.includes(macQuery)
    );
  });
}
