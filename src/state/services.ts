import { atom } from 'jotai';

import type { Services } from '@services/createServices';

export const injectedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(injectedServicesAtom);
  if (!services) {
    throw new Error('servicesAtom was read in a store that createStateStore did not create');
  }
  return services;
});
