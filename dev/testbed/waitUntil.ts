import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

type Falsy = false | null | undefined;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 120_000,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`no truthy result within timeoutMs ${timeoutMs} from ${getValue.toString()}`);
}
