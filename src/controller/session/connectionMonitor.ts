import type { Discovery } from '../discovery/types';
import type { Subscription } from '../transports';
import type { ControllerConnection } from './types';

/** With the 10 s command timeout, a silent drop is noticed within 14 s. */
const HEARTBEAT_INTERVAL_MS = 4_000;

/**
 * Closes `connection` and calls `onLost` once when the controller closes it or goes silent, or the
 * wired link changes. `onLost` never runs synchronously, or after the subscription is removed.
 */
export function monitorConnection(
  connection: ControllerConnection,
  discovery: Discovery,
  onLost: () => void,
): Subscription {
  const initialLink = discovery.getSnapshot().link;
  let isMonitoring = true;
  let timer = connection.isOpen() ? scheduleHeartbeat() : setTimeout(reportLoss, 0);
  const subscriptions = [
    connection.addCloseListener(reportLoss),
    discovery.addSnapshotListener(() => {
      if (discovery.getSnapshot().link !== initialLink) {
        reportLoss();
      }
    }),
  ];

  function scheduleHeartbeat(): ReturnType<typeof setTimeout> {
    return setTimeout(() => void sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  async function sendHeartbeat(): Promise<void> {
    // A request that times out closes the connection, which the close listener reports.
    await connection.readClock();
    if (isMonitoring) {
      timer = scheduleHeartbeat();
    }
  }

  function stopMonitoring(): void {
    isMonitoring = false;
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function reportLoss(): void {
    if (isMonitoring) {
      stopMonitoring();
      connection.close();
      onLost();
    }
  }

  return { remove: stopMonitoring };
}
