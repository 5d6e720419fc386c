import { atomWithRefresh } from 'jotai/utils';

import { servicesAtom } from './services';

export const preferencesAtom = atomWithRefresh((get) =>
  get(servicesAtom).preferences.getSnapshot(),
);
