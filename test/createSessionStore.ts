import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite } from '@dev/simulator/simulatedSite';
import { readActiveConfigAtom } from '@state/sessionActions';
import { createStateStore } from '@state/store';

import { launchServices } from './launchServices';
import { startTestSession } from './startTestSession';

/** A store that is logged in to the simulated front entrance and has read its config. */
export async function createSessionStore() {
  const site = createSimulatedSite({ latencyMs: 0 });
  const phone = createSimulatedPhone();
  const services = await launchServices({ site, phone });
  const store = createStateStore(services);
  await startTestSession(store);
  await store.set(readActiveConfigAtom);
  return { site, phone, services, store };
}
