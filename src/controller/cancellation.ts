import type { Subscription } from './transports';

/** Unlike `addEventListener`, runs `listener` at once when `signal` has already aborted. */
export function addAbortListener(signal: AbortSignal, listener: () => void): Subscription {
  if (signal.aborted) {
    listener();
  } else {
    signal.addEventListener('abort', listener);
  }
  return { remove: () => signal.removeEventListener('abort', listener) };
}

/** Resolves like `promise`, or with null as soon as `signal` aborts. */
export function raceWithAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const subscription = addAbortListener(signal, () => resolve(null));
    promise.finally(() => subscription.remove()).then(resolve, reject);
  });
}

/** Resolves at the epoch time `timeMs`, or as soon as `signal` aborts. */
export function waitUntilTime(timeMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, Math.max(0, timeMs - Date.now()));
    addAbortListener(signal, endWait);

    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
