/** Read-only views of the services. `createStateStore` refreshes each one when its source changes. */

import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { listUnresolvedRecords } from '@services/history/historyQueries';

import { servicesAtom } from './services';

export const preferencesAtom = atomWithRefresh((get) =>
  get(servicesAtom).preferences.getSnapshot(),
);

export const discoveryAtom = atomWithRefresh((get) => get(servicesAtom).discovery.getSnapshot());

export const wiredLinkAtom = atom((get) => get(discoveryAtom).link);

export const trustedHostsAtom = atomWithRefresh((get) =>
  get(servicesAtom).trustedHosts.getSnapshot(),
);

export const defaultCredentialAtom = atomWithRefresh((get) =>
  get(servicesAtom).defaultCredential.getSnapshot(),
);

export const profilesAtom = atomWithRefresh((get) => get(servicesAtom).profiles.getSnapshot());

export const historyAtom = atomWithRefresh((get) => get(servicesAtom).history.getSnapshot());

export const unresolvedRecordsAtom = atom((get) => listUnresolvedRecords(get(historyAtom)));
