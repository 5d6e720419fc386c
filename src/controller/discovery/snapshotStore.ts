import { ControllerList } from './controllerList';
import { mergeChanges } from './mergeChanges';
import type { DiscoverySnapshot } from './types';
import { formatSubnet } from '../network/subnet';
import type { Subscription, WiredLink } from '../transports';

/** One frame: a burst of probe results or mDNS records causes one render. */
const NOTIFICATION_DELAY_MS = 16;

type ScanStatus = Pick<DiscoverySnapshot, 'subnetScan' | 'hasSearchTimedOut' | 'blockedBy'>;

export const IDLE_SUBNET_SCAN = { status: 'idle' } as const;

function createEmptySnapshot(link: WiredLink): DiscoverySnapshot {
  return {
    link,
    controllers: [],
    subnetScan: IDLE_SUBNET_SCAN,
    hasSearchTimedOut: false,
    isListFull: false,
    blockedBy: null,
  };
}

function isSameNetwork(first: WiredLink, second: WiredLink): boolean {
  return (
    'ip' in first &&
    'ip' in second &&
    first.linkId === second.linkId &&
    formatSubnet(first) === formatSubnet(second)
  );
}

/** `getSnapshot` is always current. Only the notification of listeners is batched. */
export class SnapshotStore {
  controllerList = this.createControllerList();

  private snapshot: DiscoverySnapshot;
  private readonly listeners = new Set<() => void>();
  private notificationTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(link: WiredLink) {
    this.snapshot = createEmptySnapshot(link);
  }

  getSnapshot(): DiscoverySnapshot {
    this.snapshot = mergeChanges(this.snapshot, {
      controllers: this.controllerList.getControllers(),
      isListFull: this.controllerList.isFull,
    });
    if (this.snapshot.controllers.length > 0) {
      this.snapshot = mergeChanges(this.snapshot, { hasSearchTimedOut: false });
    }
    return this.snapshot;
  }

  addListener(listener: () => void): Subscription {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  setLink(link: WiredLink): void {
    if (isSameNetwork(this.snapshot.link, link)) {
      this.snapshot = { ...this.snapshot, link };
    } else {
      this.snapshot = createEmptySnapshot(link);
      this.controllerList = this.createControllerList();
    }
    this.scheduleNotification();
  }

  updateStatus(changes: Partial<ScanStatus>): void {
    const snapshot = mergeChanges(this.snapshot, changes);
    if (snapshot !== this.snapshot) {
      this.snapshot = snapshot;
      this.scheduleNotification();
    }
  }

  /** Sends a scheduled notification now. */
  flushNotification(): void {
    if (this.notificationTimer !== null) {
      clearTimeout(this.notificationTimer);
      this.notificationTimer = null;
      [...this.listeners].forEach((listener) => listener());
    }
  }

  private scheduleNotification(): void {
    this.notificationTimer ??= setTimeout(() => this.flushNotification(), NOTIFICATION_DELAY_MS);
  }

  private createControllerList(): ControllerList {
    return new ControllerList(() => this.scheduleNotification());
  }
}
