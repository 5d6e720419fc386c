import { applyChange } from './applyChange';
import { runDisableSshStep } from './disableSshStep';
import { failAttempt } from './failAttempt';
import { runReconnectStep } from './reconnectStep';
import type { RunContext } from './runContext';
import type { ApplyOutcome } from './types';
import { runValidateStep } from './validateStep';
import { runVerifyStep } from './verifyStep';
import type { ConfigChange } from '../config/configChange';

async function applyDraft(context: RunContext): Promise<ApplyOutcome> {
  const validation = await runValidateStep(context);
  if (validation.status !== 'valid') {
    return validation;
  }
  const { change, stepNames } = validation.plan;
  return stepNames.includes('write')
    ? applyChange(context, change)
    : runVerifyStep(context, change);
}

async function checkStoredChange(context: RunContext, change: ConfigChange): Promise<ApplyOutcome> {
  const reconnect = await runReconnectStep(context);
  return reconnect.status === 'connected' ? runVerifyStep(context, change) : reconnect;
}

/** Runs everything but the second run, resuming where `previousOutcome` left off. */
async function resumeFirstRun(
  context: RunContext,
  previousOutcome: ApplyOutcome | null,
): Promise<ApplyOutcome> {
  const { storedChange } = context.state;
  if (previousOutcome?.status === 'notVerified' && storedChange) {
    return checkStoredChange(context, storedChange);
  }
  return previousOutcome?.status === 'verified' ? previousOutcome : applyDraft(context);
}

export function isRetryable(outcome: ApplyOutcome): boolean {
  if (outcome.status === 'verified') {
    return outcome.sshState === 'stillOn' || outcome.sshState === 'unconfirmed';
  }
  return outcome.status !== 'returnedToReview';
}

/** `previousOutcome` is null for the first attempt. */
export async function runAttempt(
  context: RunContext,
  previousOutcome: ApplyOutcome | null,
): Promise<ApplyOutcome> {
  const { progress, state } = context;
  try {
    const outcome = await resumeFirstRun(context, previousOutcome);
    const hasSecondRun = progress.getSnapshot().steps.some(({ name }) => name === 'disableSsh');
    return outcome.status === 'verified' && hasSecondRun
      ? await runDisableSshStep(context, outcome)
      : outcome;
  } catch {
    // The user cannot leave a running attempt, so even a defect must end it. The run's knowledge
    // of the controller is then unreliable, and closing the connection prevents a write-back.
    state.session.connection?.close();
    const runningStep = progress.getSnapshot().steps.find(({ status }) => status === 'running');
    return failAttempt(context, { step: runningStep?.name ?? 'validate', code: 'internalError' });
  }
}
