import pLimit from 'p-limit';

import { MAX_CONCURRENT_PROBE_COUNT } from './probeScheduler';
import { scanEndpoint, type ScanContext } from './scanContext';
import { waitUntilTime } from '../cancellation';

const LIVENESS_INTERVAL_MS = 10_000;

/** Probes the addresses of a listed controller in turn, until it answers at one. */
export async function probeController(
  context: ScanContext,
  mac: string,
  options = { isUrgent: false },
): Promise<void> {
  const { controllerList } = context.store;
  const startTimeMs = Date.now();
  for (const endpoint of controllerList.listCandidateEndpoints(mac, context.link)) {
    const result = await scanEndpoint(context, endpoint, options);
    // A busy server hides its MAC, which is neither an answer nor a miss.
    if (result === null || result.status === 'busy') {
      return;
    }
    if (result.status === 'controller' && result.identity.mac === mac) {
      return;
    }
  }
  controllerList.recordMissedProbe(mac, startTimeMs);
}

export async function runLivenessLoop(context: ScanContext): Promise<void> {
  const { signal, store } = context;
  const limit = pLimit(MAX_CONCURRENT_PROBE_COUNT);
  while (!signal.aborted) {
    const nextRound = waitUntilTime(Date.now() + LIVENESS_INTERVAL_MS, signal);
    await limit.map(store.controllerList.getControllers(), ({ mac }) =>
      probeController(context, mac),
    );
    await nextRound;
  }
}
