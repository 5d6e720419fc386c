import { addAbortListener, waitUntilTime } from '@controller/cancellation';
import { listEndpoints } from '@controller/discovery/getControllerEndpoint';
import type { Discovery } from '@controller/discovery/types';
import { formatEndpoint } from '@controller/network/endpoint';
import { CONNECT_TIMEOUT_MS } from '@controller/protocol/timeouts';
import type { Endpoint } from '@controller/transports';

import type { HistoryRecord } from './historyRecord';

/** Longer than one scan of a /24, the only way to find a DHCP controller that has no mDNS. */
export const LOCATE_TIMEOUT_MS = 8_000;

type LocateResult =
  | { status: 'found'; name: string; endpoint: Endpoint }
  | { status: 'notFound' | 'noLink' | 'canceled' };

/**
 * Probes the record's two addresses and each one that discovery lists for its MAC, concurrently.
 * Resolves with the first endpoint whose banner has that MAC.
 */
export async function locateController(
  discovery: Discovery,
  { mac, newAddress, oldAddress, port }: HistoryRecord,
  signal: AbortSignal,
): Promise<LocateResult> {
  if (!('ip' in discovery.getSnapshot().link)) {
    return { status: 'noLink' };
  }
  const search = new AbortController();
  const probedEndpoints = new Set<string>();
  let result: LocateResult = { status: 'notFound' };

  async function probeOnce(endpoint: Endpoint): Promise<void> {
    if (search.signal.aborted || probedEndpoints.has(formatEndpoint(endpoint))) {
      return;
    }
    probedEndpoints.add(formatEndpoint(endpoint));
    const probe = await discovery.probeEndpoint(endpoint, CONNECT_TIMEOUT_MS, search.signal);
    if (probe.status === 'controller' && probe.identity.mac === mac) {
      result = { status: 'found', name: probe.identity.name, endpoint };
      search.abort();
    }
  }

  function probeListedEndpoints(): void {
    const { controllers, link } = discovery.getSnapshot();
    const controller = controllers.find((candidate) => candidate.mac === mac);
    if (controller) {
      listEndpoints(controller, link).forEach((endpoint) => void probeOnce(endpoint));
    }
  }

  const subscriptions = [
    addAbortListener(signal, () => search.abort()),
    discovery.addSnapshotListener(probeListedEndpoints),
    discovery.startScanning(),
  ];
  probeListedEndpoints();
  [newAddress, oldAddress]
    .filter((host) => host !== null)
    .forEach((host) => void probeOnce({ host, port }));

  await waitUntilTime(Date.now() + LOCATE_TIMEOUT_MS, search.signal);
  search.abort();
  subscriptions.forEach((subscription) => subscription.remove());
  return signal.aborted ? { status: 'canceled' } : result;
}
