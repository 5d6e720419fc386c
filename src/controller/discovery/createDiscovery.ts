import { runExpiryLoop } from './expiry';
import { KnownAddresses } from './knownAddresses';
import { runLivenessLoop } from './liveness';
import { runMdnsBrowse } from './mdnsBrowse';
import { ProbeScheduler } from './probeScheduler';
import { recordProbeResult, type ScanContext } from './scanContext';
import { IDLE_SUBNET_SCAN, SnapshotStore } from './snapshotStore';
import { runSubnetScanLoop, scanKnownAddresses } from './subnetScan';
import type { Discovery } from './types';
import type { LocalNetworkPermission, Subscription, Transports } from '../transports';

/** The instance follows the wired link for the lifetime of the app. */
export function createDiscovery({
  mdnsBrowser,
  tcpProbe,
  wiredNetwork,
}: Omit<Transports, 'sshClient'>): Discovery {
  const store = new SnapshotStore(wiredNetwork.getLink());
  const scheduler = new ProbeScheduler(tcpProbe);
  const knownAddresses = new KnownAddresses();
  const scanSubscriptions = new Set<Subscription>();
  let isInForeground = true;
  let activeScan: { context: ScanContext; abortController: AbortController } | null = null;
  let permissionRequest: Promise<LocalNetworkPermission> | null = null;

  // The system prompt takes the app out of the foreground. Sharing the pending request keeps the
  // return from prompting again, without end.
  function requestPermission(): Promise<LocalNetworkPermission> {
    permissionRequest ??= wiredNetwork
      .requestLocalNetworkPermission()
      // A failed request is no denial: the scan may work.
      .catch((): LocalNetworkPermission => 'granted')
      .finally(() => {
        permissionRequest = null;
      });
    return permissionRequest;
  }

  function stopScan(): void {
    activeScan?.abortController.abort();
    activeScan = null;
    scheduler.cancelScanProbes();
    // `subnetTooLarge` holds for as long as the link does.
    if (store.getSnapshot().subnetScan.status === 'running') {
      store.updateStatus({ subnetScan: IDLE_SUBNET_SCAN });
    }
  }

  function handlePermissionDenied(): void {
    stopScan();
    store.updateStatus({ blockedBy: 'permission' });
    store.flushNotification();
  }

  async function runScan(context: ScanContext): Promise<void> {
    const permission = await requestPermission();
    if (context.signal.aborted) {
      return;
    }
    if (permission === 'denied') {
      handlePermissionDenied();
      return;
    }
    store.updateStatus({ blockedBy: null });
    await Promise.all([
      runMdnsBrowse(context, mdnsBrowser, handlePermissionDenied),
      runLivenessLoop(context),
      runSubnetScanLoop(context),
      runExpiryLoop(context),
    ]);
  }

  /** Stops the active scan, and starts a new one if the subscriptions, app state and link allow it. */
  function resetScan(): void {
    stopScan();
    const { link } = store.getSnapshot();
    if (scanSubscriptions.size > 0 && isInForeground && 'ip' in link) {
      const abortController = new AbortController();
      const context = { link, signal: abortController.signal, store, scheduler, knownAddresses };
      activeScan = { context, abortController };
      void runScan(context);
    }
    store.flushNotification();
  }

  wiredNetwork.addLinkListener((link) => {
    store.setLink(link);
    resetScan();
  });

  return {
    getSnapshot: () => store.getSnapshot(),
    addSnapshotListener: (listener) => store.addListener(listener),

    startScanning() {
      const subscription = {
        remove(): void {
          if (scanSubscriptions.delete(subscription) && scanSubscriptions.size === 0) {
            resetScan();
          }
        },
      };
      scanSubscriptions.add(subscription);
      if (scanSubscriptions.size === 1) {
        resetScan();
      }
      return subscription;
    },

    restartScan() {
      store.updateStatus({ hasSearchTimedOut: false });
      resetScan();
    },

    setForeground(isNowInForeground) {
      if (isNowInForeground !== isInForeground) {
        isInForeground = isNowInForeground;
        resetScan();
      }
    },

    addKnownAddresses(ipv4Addresses) {
      knownAddresses.addStoredAddresses(ipv4Addresses);
      // A running scan has fixed its order already.
      if (activeScan && store.getSnapshot().subnetScan.status !== 'idle') {
        void scanKnownAddresses(activeScan.context);
      }
    },

    async probeEndpoint(endpoint, timeoutMs, signal) {
      const { link } = store.getSnapshot();
      const result = await scheduler.runPriorityProbe(endpoint, timeoutMs, signal);
      if (store.getSnapshot().link === link) {
        recordProbeResult({ store, knownAddresses }, endpoint, result, 'manual');
        store.flushNotification();
      }
      return result;
    },
  };
}
