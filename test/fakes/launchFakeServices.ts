import type { Services } from '@services/createServices';

import { createFakeController, type FakeController } from './fakeController';
import { FakeControllerLink } from './fakeControllerLink';
import { FakeDiscovery } from './fakeDiscovery';
import { launchServices } from '../fixtures/launchServices';

export interface FakeServices extends Services {
  controllerLink: FakeControllerLink;
  discovery: FakeDiscovery;
}

type FakeServiceOptions = Parameters<typeof launchServices>[0] & { controllers?: FakeController[] };

/** The real stores, with `controllerLink` and `discovery` replaced by the scripted fakes. */
export async function launchFakeServices({
  controllers = [createFakeController()],
  ...adapterOptions
}: FakeServiceOptions = {}): Promise<FakeServices> {
  return {
    ...(await launchServices(adapterOptions)),
    controllerLink: new FakeControllerLink(controllers),
    discovery: new FakeDiscovery(controllers),
  };
}
