import { POLL_TIMEOUT_MS, type BannerStatus } from './reconnectLogin';
import { addAbortListener, waitUntilTime } from '../cancellation';

/** For a connect that fails at once. OpenSSH penalizes a client that probes more often. */
const MIN_POLL_INTERVAL_MS = 1_000;

/**
 * Linux gives up on an ARP request just after a poll has timed out. A connect that starts in between
 * fails with that request, and no new one is sent until the next poll, a second later.
 */
const ARP_EXPIRY_MARGIN_MS = 150;

export interface HostPoller {
  /** Replaces the pending connect, whose next SYN may be seconds away, with a new one. */
  pollNow: () => void;
  /** Resolves after `signal` has aborted and the last poll has ended. */
  completion: Promise<void>;
}

function getPollIntervalMs(bannerStatus: BannerStatus, durationMs: number): number {
  if (bannerStatus !== 'noAnswer') {
    return POLL_TIMEOUT_MS;
  }
  const hasTimedOut = durationMs > POLL_TIMEOUT_MS - ARP_EXPIRY_MARGIN_MS;
  return hasTimedOut ? POLL_TIMEOUT_MS + ARP_EXPIRY_MARGIN_MS : MIN_POLL_INTERVAL_MS;
}

/** Calls `pollHost` repeatedly, one call at a time, until `signal` aborts. */
export function startHostPoller(
  pollHost: (probeSignal: AbortSignal) => Promise<BannerStatus>,
  signal: AbortSignal,
): HostPoller {
  let currentPoll = new AbortController();
  const abortCurrentPoll = (): void => currentPoll.abort();
  addAbortListener(signal, abortCurrentPoll);

  async function pollUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      currentPoll = new AbortController();
      const startedAtMs = Date.now();
      const bannerStatus = await pollHost(currentPoll.signal);
      const intervalMs = getPollIntervalMs(bannerStatus, Date.now() - startedAtMs);
      await waitUntilTime(startedAtMs + intervalMs, currentPoll.signal);
    }
  }

  return { pollNow: abortCurrentPoll, completion: pollUntilAborted() };
}
