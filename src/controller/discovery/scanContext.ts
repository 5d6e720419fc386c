import type { KnownAddresses } from './knownAddresses';
import type { ProbeScheduler } from './probeScheduler';
import type { SnapshotStore } from './snapshotStore';
import type { DiscoveredController, EndpointProbeResult } from './types';
import { isIpv4Address } from '../network/subnet';
import type { AddressedLink, Endpoint } from '../transports';

/** What the scan loops share. `signal` aborts when scanning stops or the link changes. */
export interface ScanContext {
  link: AddressedLink;
  signal: AbortSignal;
  store: SnapshotStore;
  scheduler: ProbeScheduler;
  knownAddresses: KnownAddresses;
}

export function recordProbeResult(
  { store, knownAddresses }: Pick<ScanContext, 'store' | 'knownAddresses'>,
  endpoint: Endpoint,
  result: EndpointProbeResult,
  source: DiscoveredController['source'],
): void {
  if (result.status !== 'controller') {
    return;
  }
  store.controllerList.recordAnswer(result.identity, endpoint, source);
  if (isIpv4Address(endpoint.host)) {
    knownAddresses.addSeenAddress(endpoint.host);
  }
}

/** Probes `endpoint` and lists a controller that answers. Resolves with null once scanning stops. */
export async function scanEndpoint(
  context: ScanContext,
  endpoint: Endpoint,
  { isUrgent } = { isUrgent: false },
): Promise<EndpointProbeResult | null> {
  const { signal, scheduler, store } = context;
  if (signal.aborted) {
    return null;
  }
  const result = isUrgent
    ? await scheduler.runUrgentScanProbe(endpoint, signal)
    : await scheduler.runScanProbe(endpoint);
  if (result === null || signal.aborted) {
    return null;
  }
  store.updateStatus({ blockedBy: result.status === 'blockedByVpn' ? 'vpn' : null });
  recordProbeResult(context, endpoint, result, 'probe');
  return result;
}
