import type { Subscription } from './transports';

export interface SnapshotSource<Snapshot> {
  /** Immutable, and the same object until the next change. */
  getSnapshot: () => Snapshot;
  addSnapshotListener: (listener: () => void) => Subscription;
}

interface SnapshotPublisher<Snapshot> {
  source: SnapshotSource<Snapshot>;
  publishSnapshot: (snapshot: Snapshot) => void;
}

export function createSnapshotPublisher<Snapshot>(
  initialSnapshot: Snapshot,
): SnapshotPublisher<Snapshot> {
  const listeners = new Set<() => void>();
  let currentSnapshot = initialSnapshot;

  return {
    source: {
      getSnapshot: () => currentSnapshot,
      addSnapshotListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
    publishSnapshot(snapshot) {
      currentSnapshot = snapshot;
      [...listeners].forEach((listener) => listener());
    },
  };
}
