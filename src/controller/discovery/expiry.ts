import type { ScanContext } from './scanContext';
import { waitUntilTime } from '../cancellation';

const EXPIRY_INTERVAL_MS = 1000;

const SEARCH_TIMEOUT_MS = 10_000;

/** Applies the timeouts: stale and removed controllers, and a search that has found none. */
export async function runExpiryLoop({ link, signal, store }: ScanContext): Promise<void> {
  const searchDeadlineMs = Date.now() + SEARCH_TIMEOUT_MS;
  while (!signal.aborted) {
    store.controllerList.expireControllers(link);
    if (Date.now() >= searchDeadlineMs && store.controllerList.getControllers().length === 0) {
      store.updateStatus({ hasSearchTimedOut: true });
    }
    await waitUntilTime(Date.now() + EXPIRY_INTERVAL_MS, signal);
  }
}
