import type { ClockOffsetResult, ClockSyncResult, ControllerConnection } from './types';

const MAX_DRIFT_MS = 300_000;
const SYNCHRONIZED_DRIFT_LIMIT_MS = 2_000;

export function hasExcessiveDrift(offsetMs: number): boolean {
  return Math.abs(offsetMs) > MAX_DRIFT_MS;
}

export function isSynchronized(offsetMs: number): boolean {
  return Math.abs(offsetMs) < SYNCHRONIZED_DRIFT_LIMIT_MS;
}

export async function measureClockOffset(
  connection: ControllerConnection,
): Promise<ClockOffsetResult> {
  const sentAtMs = Date.now();
  const clock = await connection.readClock();
  if (clock.status !== 'ok') {
    return clock;
  }
  const midpointMs = Math.round((sentAtMs + Date.now()) / 2);
  return { status: 'ok', offsetMs: clock.value - midpointMs };
}

/** Sets the controller's clock to the phone's time and reads it back. */
export async function synchronizeClock(connection: ControllerConnection): Promise<ClockSyncResult> {
  const write = await connection.setClock(Date.now());
  if (write.status !== 'ok') {
    return write;
  }
  const readBack = await measureClockOffset(connection);
  if (readBack.status === 'ok' && !isSynchronized(readBack.offsetMs)) {
    return { status: 'stillDrifting', offsetMs: readBack.offsetMs };
  }
  return readBack;
}
