/** Each atom selects one part of the snapshot, so that a change renders only what shows it. */

import { atom } from 'jotai';

import { indexLatestRecordsByMac } from '@services/history/historyQueries';
import { discoveryAtom, historyAtom } from '@state/snapshots';

export type EmptyReason =
  | 'disconnected'
  | 'waitingForAddress'
  | 'permissionDenied'
  | 'blockedByVpn'
  | 'searching'
  | 'notFound';

/** Why there is no list, or null when there is one. */
export const emptyReasonAtom = atom((get): EmptyReason | null => {
  const { link, blockedBy, controllers, hasSearchTimedOut } = get(discoveryAtom);
  if (!('ip' in link)) {
    return link.status;
  }
  if (blockedBy === 'permission') {
    return 'permissionDenied';
  }
  if (controllers.length > 0) {
    return null;
  }
  if (blockedBy === 'vpn') {
    return 'blockedByVpn';
  }
  return hasSearchTimedOut ? 'notFound' : 'searching';
});

export const controllersAtom = atom((get) => get(discoveryAtom).controllers);

export const subnetScanAtom = atom((get) => get(discoveryAtom).subnetScan);

export const blockedByAtom = atom((get) => get(discoveryAtom).blockedBy);

export const isListFullAtom = atom((get) => get(discoveryAtom).isListFull);

export const latestRecordsByMacAtom = atom((get) => indexLatestRecordsByMac(get(historyAtom)));

/** The time for every "last seen" label. It advances only while the screen is focused. */
export const nowMsAtom = atom(0);
