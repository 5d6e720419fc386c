import type { ControllerConfig } from '@controller/config/types';
import type { ControllerIdentity } from '@controller/session/types';
import type { HostKey } from '@controller/transports';
import { TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createHostKey } from '@dev/simulator/hostKey';

import { createConfig } from '../fixtures/createConfig';

/** The replies of `FakeControllerLink` and `FakeDiscovery`. A test may change them at any time. */
export interface FakeController {
  identity: ControllerIdentity;
  config: ControllerConfig;
  hostKey: HostKey;
  password: string;
  clockOffsetMs: number;
}

type FakeControllerOverrides = Partial<Omit<FakeController, 'identity'> & ControllerIdentity>;

export function createFakeController({
  name = FRONT_ENTRANCE.name,
  mac = FRONT_ENTRANCE.mac,
  model = 'DC-400',
  firmware = '3.8.2',
  ...overrides
}: FakeControllerOverrides = {}): FakeController {
  return {
    identity: { name, mac, model, firmware },
    config: createConfig({ network: { hostname: name } }),
    hostKey: createHostKey(mac),
    password: TEST_LOGIN.password,
    clockOffsetMs: 0,
    ...overrides,
  };
}
