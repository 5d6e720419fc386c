import { runActivateStep } from './activateStep';
import { failAttempt } from './failAttempt';
import { readSettledConfig } from './readSettledConfig';
import { runReconnectStep } from './reconnectStep';
import type { RunContext } from './runContext';
import type { FailedOutcome } from './types';
import { runVerifyStep, type ChangeOutcome } from './verifyStep';
import { runWriteStep } from './writeStep';
import {
  hasAddressingChange,
  isReconnectRequired,
  type ConfigChange,
} from '../config/configChange';

function failActivation(context: RunContext, reason: string): Promise<FailedOutcome> {
  // The controller may quote the file in any encoding, so redacting the password is not enough.
  const isReasonShown = reason !== '' && !context.request.draft['security.newPassword'];
  return failAttempt(context, {
    step: 'activate',
    code: 'rejected',
    reason: isReasonShown ? reason : null,
  });
}

/** Write, activate, reconnect if needed, and verify. */
export async function applyChange(
  context: RunContext,
  change: ConfigChange,
): Promise<ChangeOutcome> {
  const { progress, signal, state } = context;
  const { connection } = state.session;
  if (!connection) {
    return failAttempt(context, { step: 'write', code: 'connectionClosed' });
  }

  const write = await runWriteStep(context, connection, change);
  if (write.status === 'failed') {
    return write;
  }
  if (write.status === 'loadedByRestart') {
    return runVerifyStep(context, change);
  }

  const activation = await runActivateStep(context, connection, change);
  const reply = activation.getResult();
  if (reply.status === 'rejected') {
    return failActivation(context, reply.reason);
  }
  if (reply.status === 'accepted' && !isReconnectRequired(change)) {
    progress.setStepStatus('verify', 'running');
    const activeConfig = await readSettledConfig(state, connection, signal);
    if (activeConfig) {
      state.session = { ...state.session, activeConfig };
      return runVerifyStep(context, change);
    }
  }

  const reconnect = await runReconnectStep(context);
  const lateReply = activation.getResult();
  if (lateReply.status === 'rejected') {
    return failActivation(context, lateReply.reason);
  }
  if (reconnect.status === 'connected') {
    return runVerifyStep(context, change);
  }
  // When no password works, the original connection is the only way left to set another one.
  if (reconnect.reason !== 'passwordRejected' || hasAddressingChange(change)) {
    connection.close();
  }
  return reconnect;
}
