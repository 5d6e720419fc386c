import { atom } from 'jotai';

import { createControllerLogin } from '@controller/session/controllerLogin';
import type { Endpoint } from '@controller/transports';

import { servicesAtom } from './services';

/** One instance per store, so the pause after three wrong passwords outlives the Login screen. */
export const controllerLoginAtom = atom((get) => createControllerLogin(get(servicesAtom)));

export interface LoginTarget {
  mac: string;
  name: string;
  endpoint: Endpoint;
  /** The history record to verify after the login. */
  recordIdToCheck?: string;
}

/** An atom and not a route parameter, so that no deep link can choose who is offered a password. */
export const loginTargetAtom = atom<LoginTarget | null>(null);
