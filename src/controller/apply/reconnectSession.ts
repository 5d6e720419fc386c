import { startControllerSearch, type ControllerSearch } from './controllerSearch';
import { getReplugHint } from './replugHint';
import type { RunContext } from './runContext';
import type { ReconnectProgress } from './types';
import { addAbortListener, waitUntilTime } from '../cancellation';
import { isSwitchToDhcp } from '../config/configChange';
import { COMMAND_TIMEOUT_MS } from '../protocol/timeouts';

const PROGRESS_INTERVAL_MS = 500;

/** How long the search continues after the phone has joined the controller's subnet. */
const REPLUG_GRACE_PERIOD_MS = 30_000;

type ReconnectStatus = 'connected' | 'timeout' | 'stopped' | 'passwordRejected';

interface ReconnectResult extends ReconnectProgress {
  status: ReconnectStatus;
}

function describeSearch(
  { discovery, state: { storedChange } }: RunContext,
  search: ControllerSearch,
): ReconnectProgress {
  return {
    awaitedHosts: search.listHosts(),
    isAddressUnknown: storedChange !== null && isSwitchToDhcp(storedChange),
    replugHint: storedChange && getReplugHint(storedChange, discovery.getSnapshot().link),
    otherDeviceHosts: search.listOtherDeviceHosts(),
  };
}

/** Publishes the progress of `search` until the timeout or until `signal` aborts. */
async function waitForTimeout(
  context: RunContext,
  search: ControllerSearch,
  signal: AbortSignal,
): Promise<void> {
  const { progress, reconnectLimits, state } = context;
  const replugDeadlineMs = Date.now() + reconnectLimits.replugTimeoutMs;
  let deadlineMs = Date.now() + reconnectLimits.timeoutMs;
  let wasOutsideSubnet = false;

  while (!signal.aborted) {
    // This uses the previous reading, because timers stop while the user is in the system settings
    // to change the phone's address. On return the phone is inside, and the search needs time.
    if (wasOutsideSubnet) {
      const graceEndMs = Math.min(Date.now() + REPLUG_GRACE_PERIOD_MS, replugDeadlineMs);
      deadlineMs = Math.max(deadlineMs, graceEndMs);
    }
    // A controller that answers gets the time for a last read at the settle deadline.
    if (search.hasLoggedIn()) {
      deadlineMs = Math.max(deadlineMs, state.settleDeadlineMs + COMMAND_TIMEOUT_MS);
    }
    if (Date.now() >= deadlineMs) {
      return;
    }
    const description = describeSearch(context, search);
    wasOutsideSubnet = description.replugHint !== null;
    progress.setReconnect(description);
    await waitUntilTime(Date.now() + PROGRESS_INTERVAL_MS, signal);
  }
}

/** With `connected`, `state.session` has a new connection and a freshly read, settled config. */
export async function reconnectSession(context: RunContext): Promise<ReconnectResult> {
  const { progress, state } = context;
  const abortController = new AbortController();
  const { signal } = abortController;
  let status: ReconnectStatus = 'timeout';

  function endSearch(endStatus: ReconnectStatus): void {
    if (!signal.aborted) {
      status = endStatus;
      abortController.abort();
    }
  }

  state.stopReconnect = () => endSearch('stopped');
  const disposeSubscription = addAbortListener(context.signal, state.stopReconnect);
  const search = startControllerSearch(context, signal, endSearch);
  try {
    await waitForTimeout(context, search, signal);
  } finally {
    endSearch('timeout');
    disposeSubscription.remove();
    state.stopReconnect = null;
    progress.setReconnect(null);
  }
  await search.waitForPolls();
  return { status, ...describeSearch(context, search) };
}
