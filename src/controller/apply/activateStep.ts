import type { RunContext } from './runContext';
import { waitUntilTime } from '../cancellation';
import { hasAddressingChange, type ConfigChange } from '../config/configChange';
import { APPLY_TIMEOUT_MS } from '../protocol/timeouts';
import type { ActivationResult, ControllerConnection } from '../session/types';

/** How long a controller may keep its old config after `doorctl apply` has ended. */
const SETTLE_TIMEOUT_MS = 20_000;

/** How long Reconnect is delayed for a reply that an address change may have dropped. */
const REPLY_WAIT_MS = 1_000;

interface Activation {
  /** `unknown` until a reply arrives. A late rejection stops the reconnect that is then running. */
  getResult: () => ActivationResult;
}

export async function runActivateStep(
  { progress, state }: RunContext,
  connection: ControllerConnection,
  change: ConfigChange,
): Promise<Activation> {
  let result: ActivationResult = { status: 'unknown' };
  const replyWait = new AbortController();

  async function receiveReply(): Promise<void> {
    result = await connection.activateConfig();
    if (result.status === 'accepted') {
      state.settleDeadlineMs = Date.now() + SETTLE_TIMEOUT_MS;
      progress.setStepStatus('activate', 'ok');
    } else if (result.status === 'rejected') {
      state.settleDeadlineMs = 0;
      state.stopReconnect?.();
    }
    replyWait.abort();
  }

  progress.setStepStatus('activate', 'running');
  // Without a reply, the command may run on the controller for all of its timeout.
  state.settleDeadlineMs = Date.now() + APPLY_TIMEOUT_MS + SETTLE_TIMEOUT_MS;
  const reply = receiveReply();
  await (hasAddressingChange(change)
    ? Promise.race([reply, waitUntilTime(Date.now() + REPLY_WAIT_MS, replyWait.signal)])
    : reply);

  const activation: Activation = { getResult: () => result };
  if (activation.getResult().status === 'unknown') {
    progress.setStepStatus('activate', 'unconfirmed');
  }
  return activation;
}
