/** Longer than the longest wait in the app, the ten minutes for a re-plug. */
const MAX_SIMULATED_TIME_MS = 15 * 60_000;

/** Runs Jest's fake timers one at a time until `isDone`. Throws if that never happens. */
export async function advanceTimersUntil(isDone: () => boolean) {
  const deadlineMs = Date.now() + MAX_SIMULATED_TIME_MS;
  await jest.advanceTimersByTimeAsync(0);
  while (!isDone()) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) {
      throw new Error(`isDone did not become true within ${MAX_SIMULATED_TIME_MS} simulated ms`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
}

/** Runs Jest's fake timers until `promise` settles, and no further. */
export async function resolveWithTimers<Value>(promise: Promise<Value>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await advanceTimersUntil(() => isSettled);
  return promise;
}
