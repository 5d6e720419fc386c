import { atom } from 'jotai';

import type { StoreName } from '@services/storage/storedData';

import { servicesAtom } from './services';

type StoredDataState =
  { status: 'loading' | 'ready' } | { status: 'unreadable'; storeNames: readonly StoreName[] };

export const storedDataAtom = atom<StoredDataState>({ status: 'loading' });

/** Also retries after `unreadable`. Never rejects. */
export const loadStoredDataAtom = atom(null, async (get, set) => {
  const { storedData, discovery, trustedHosts } = get(servicesAtom);
  const storeNames = await storedData.loadStoredData();
  if (storeNames.length > 0) {
    set(storedDataAtom, { status: 'unreadable', storeNames });
    return;
  }
  discovery.addKnownAddresses(trustedHosts.getSnapshot().map((host) => host.lastIp));
  set(storedDataAtom, { status: 'ready' });
});

/** Rejects when the storage refuses the removal. */
export const resetUnreadableDataAtom = atom(null, async (get, set) => {
  await get(servicesAtom).storedData.resetUnreadableData();
  await set(loadStoredDataAtom);
});
