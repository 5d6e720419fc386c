import assert from 'node:assert';

import { TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createHostKey } from '@dev/simulator/hostKey';
import { servicesAtom } from '@state/services';
import { startSessionAtom } from '@state/sessionActions';
import type { StateStore } from '@state/store';

/** Logs in to a simulated or fake controller without the Login screen. Reads no config. */
export async function startTestSession(
  store: StateStore,
  { mac, ip }: { mac: string; ip: string } = FRONT_ENTRANCE,
): Promise<void> {
  const credentials = { ...TEST_LOGIN, hostKey: createHostKey(mac) };
  const parameters = { ...credentials, mac, endpoint: { host: ip, port: 22 } };
  const { controllerLink } = store.get(servicesAtom);
  const login = await controllerLink.openConnection(parameters, new AbortController().signal);
  assert(login.status === 'connected', `login to ${ip} ended with status ${login.status}`);
  store.set(startSessionAtom, login.connection, credentials);
}
