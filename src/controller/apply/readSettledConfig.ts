import type { RunState } from './runContext';
import { waitUntilTime } from '../cancellation';
import { hasAddressingChange } from '../config/configChange';
import { findConfigMismatches } from '../config/diffConfigs';
import type { ControllerConfig } from '../config/types';
import type { ControllerConnection } from '../session/types';

const READ_INTERVAL_MS = 500;

/** Extends the deadline, so that no controller changes its address after an `unchanged` outcome. */
const ADDRESSING_EXTENSION_MS = 60_000;

function getDeadlineMs(
  config: ControllerConfig,
  { storedChange, settleDeadlineMs }: RunState,
): number {
  const isAddressingPending =
    storedChange !== null && hasAddressingChange({ ...storedChange, previousConfig: config });
  return settleDeadlineMs + (isAddressingPending ? ADDRESSING_EXTENSION_MS : 0);
}

function isTargetConfig(config: ControllerConfig, { storedChange }: RunState): boolean {
  return !storedChange || findConfigMismatches(config, storedChange.targetConfig).length === 0;
}

/**
 * Reads the active config until it equals the target or the settle deadline has passed: a controller
 * can report its old config for a moment after `doorctl apply`. If no such read succeeds, it closes
 * `connection` and resolves with null.
 */
export async function readSettledConfig(
  state: RunState,
  connection: ControllerConnection,
  signal: AbortSignal,
): Promise<ControllerConfig | null> {
  while (!signal.aborted) {
    const sentAtMs = Date.now();
    const read = await connection.readConfig();
    const deadlineMs =
      read.status === 'ok' ? getDeadlineMs(read.value, state) : state.settleDeadlineMs;
    const isLastRead = sentAtMs >= deadlineMs;
    if (read.status === 'ok' && (isLastRead || isTargetConfig(read.value, state))) {
      return read.value;
    }
    if (isLastRead || !connection.isOpen()) {
      break;
    }
    await waitUntilTime(Date.now() + READ_INTERVAL_MS, signal);
  }
  connection.close();
  return null;
}
