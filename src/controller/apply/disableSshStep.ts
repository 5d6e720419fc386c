import { applyChange } from './applyChange';
import { refreshSession } from './refreshSession';
import { createNestedContext, type RunContext } from './runContext';
import type { FailedOutcome, VerifiedOutcome } from './types';
import type { ChangeOutcome } from './verifyStep';
import { overrideSecurity } from '../config/configChange';

/** Resolves with null, having written nothing, when the active config cannot be read. */
async function disableSsh(context: RunContext): Promise<ChangeOutcome | null> {
  if ((await refreshSession(context)) !== 'ok') {
    return null;
  }
  const previousConfig = context.state.session.activeConfig;
  const targetConfig = overrideSecurity(previousConfig, { sshEnabled: false });
  return applyChange(context, { previousConfig, targetConfig });
}

/** The second run. Unless it changes other settings, its failure leaves `verifiedOutcome` true. */
export async function runDisableSshStep(
  context: RunContext,
  verifiedOutcome: VerifiedOutcome,
): Promise<VerifiedOutcome | FailedOutcome> {
  const { progress, state } = context;
  progress.setStepStatus('disableSsh', 'running');
  const outcome = await disableSsh(createNestedContext(context));

  if (outcome?.status === 'verified') {
    progress.setStepStatus('disableSsh', 'ok');
    return outcome;
  }
  if (outcome?.status === 'failed' && outcome.controllerState === 'partlyApplied') {
    progress.setStepStatus('disableSsh', 'failed');
    return { ...outcome, step: 'disableSsh' };
  }
  const isStillOn = state.storedChange === null;
  progress.setStepStatus('disableSsh', isStillOn ? 'failed' : 'unconfirmed');
  return { ...verifiedOutcome, sshState: isStillOn ? 'stillOn' : 'unconfirmed' };
}
