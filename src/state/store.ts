import { createStore } from 'jotai';

import type { Services } from '@services/createServices';

import { injectedServicesAtom } from './services';
import {
  defaultCredentialAtom,
  discoveryAtom,
  historyAtom,
  preferencesAtom,
  profilesAtom,
  trustedHostsAtom,
} from './snapshots';

export type StateStore = ReturnType<typeof createStore>;

/** The store lives as long as `services`, so its listeners are never removed. */
export function createStateStore(services: Services): StateStore {
  const store = createStore();
  store.set(injectedServicesAtom, services);
  services.preferences.addSnapshotListener(() => store.set(preferencesAtom));
  services.discovery.addSnapshotListener(() => store.set(discoveryAtom));
  services.trustedHosts.addSnapshotListener(() => store.set(trustedHostsAtom));
  services.defaultCredential.addSnapshotListener(() => store.set(defaultCredentialAtom));
  services.profiles.addSnapshotListener(() => store.set(profilesAtom));
  services.history.addSnapshotListener(() => store.set(historyAtom));
  return store;
}
