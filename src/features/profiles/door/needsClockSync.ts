import { hasExcessiveDrift } from '@controller/session/clock';
import type { ControllerClock } from '@features/overview/useControllerClock';

/** True unless the clock is known to be right. */
export function needsClockSync({ status, offsetMs }: ControllerClock): boolean {
  return status !== 'idle' || offsetMs === null || hasExcessiveDrift(offsetMs);
}
