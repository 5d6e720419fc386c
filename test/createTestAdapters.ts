import { createHash, randomUUID } from 'node:crypto';

import { createSimulatedPhone, type SimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite, type SimulatedSite } from '@dev/simulator/simulatedSite';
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
    computeSha256: async (bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()),
    createUuid: () => randomUUID(),
  };
}
