import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function countRemainingSeconds(endMs: number | null): number {
  return endMs === null ? 0 : Math.max(0, Math.ceil((endMs - Date.now()) / 1000));
}

/** Counts down to the epoch time `endMs`. Returns 0 from then on, and for null. */
export function useRemainingSeconds(endMs: number | null): number {
  function subscribeToClock(onTick: () => void): () => void {
    const timer = setInterval(() => {
      if (countRemainingSeconds(endMs) === 0) {
        clearInterval(timer);
      }
      onTick();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return useSyncExternalStore(subscribeToClock, () => countRemainingSeconds(endMs));
}
