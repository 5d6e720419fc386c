import pLimit from 'p-limit';

import { MAX_CONCURRENT_PROBE_COUNT } from './probeScheduler';
import { scanEndpoint, type ScanContext } from './scanContext';
import { listHostsInScanOrder } from './scanOrder';
import { IDLE_SUBNET_SCAN } from './snapshotStore';
import { waitUntilTime } from '../cancellation';
import { DEFAULT_SSH_PORT } from '../network/endpoint';

const MIN_SCANNED_PREFIX = 24;
const RESCAN_INTERVAL_MS = 60_000;
const EMPTY_LIST_CHECK_INTERVAL_MS = 1000;

/** Queues one round of probes at a time, so that no other loop waits for all of `hosts`. */
async function scanHosts(
  context: ScanContext,
  hosts: string[],
  onHostProbed?: () => void,
): Promise<void> {
  await pLimit(MAX_CONCURRENT_PROBE_COUNT).map(hosts, async (host) => {
    await scanEndpoint(context, { host, port: DEFAULT_SSH_PORT });
    onHostProbed?.();
  });
}

export function scanKnownAddresses(context: ScanContext): Promise<void> {
  const { link, knownAddresses } = context;
  return scanHosts(
    context,
    knownAddresses.listAddressesInSubnet(link).filter((host) => host !== link.ip),
  );
}

function scanSubnet(context: ScanContext): Promise<void> {
  const { link, signal, store, knownAddresses } = context;
  if (link.prefix < MIN_SCANNED_PREFIX) {
    store.updateStatus({ subnetScan: { status: 'subnetTooLarge' } });
    return scanKnownAddresses(context);
  }
  const hosts = listHostsInScanOrder(link, knownAddresses.listAddressesInSubnet(link)).filter(
    (host) => host !== link.ip,
  );
  const totalCount = hosts.length;
  let probedCount = 0;

  function reportProgress(): void {
    if (probedCount === totalCount) {
      store.updateStatus({ subnetScan: IDLE_SUBNET_SCAN });
    } else if (probedCount % MAX_CONCURRENT_PROBE_COUNT === 0) {
      store.updateStatus({ subnetScan: { status: 'running', probedCount, totalCount } });
    }
  }

  reportProgress();
  return scanHosts(context, hosts, () => {
    probedCount += 1;
    if (!signal.aborted) {
      reportProgress();
    }
  });
}

async function waitForNextScan(
  { signal, store }: ScanContext,
  rescanTimeMs: number,
): Promise<void> {
  while (!signal.aborted && Date.now() < rescanTimeMs) {
    await waitUntilTime(Math.min(rescanTimeMs, Date.now() + EMPTY_LIST_CHECK_INTERVAL_MS), signal);
    if (store.controllerList.getControllers().length === 0) {
      return;
    }
  }
}

export async function runSubnetScanLoop(context: ScanContext): Promise<void> {
  while (!context.signal.aborted) {
    const startTimeMs = Date.now();
    await scanSubnet(context);
    await waitForNextScan(context, startTimeMs + RESCAN_INTERVAL_MS);
  }
}
