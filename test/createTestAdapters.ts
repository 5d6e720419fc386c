import { randomUUID } from 'node:crypto';

import { createSimulatedPhone, type SimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite, type SimulatedSite } from '@dev/simulator/simulatedSite';
import { computeSha256 } from '@dev/testbed/computeSha256';
import type { Adapters } from '@services/adapters';

interface TestAdapterOptions {
  site?: SimulatedSite;
  /** Pass the same phone again to simulate a relaunch. */
  phone?: SimulatedPhone;
  diagnosticsEndpoint?: string | null;
}

export function createTestAdapters({
  site = createSimulatedSite({ latencyMs: 0 }),
  phone = createSimulatedPhone(),
  diagnosticsEndpoint = null,
}: TestAdapterOptions = {}): Adapters {
  return {
    ...site.transports,
    ...phone.adapters,
    buildInfo: { appVersion: '1.0.0', diagnosticsEndpoint },
    computeSha256,
    createUuid: () => randomUUID(),
  };
}
