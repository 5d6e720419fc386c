import type { FailedOutcome, NotVerifiedOutcome, VerifiedOutcome } from '@controller/apply/types';
import type { RunOutcome } from '@services/history/historyStore';

/** What the history keeps of an attempt. */
export function toRunOutcome(
  outcome: VerifiedOutcome | FailedOutcome | NotVerifiedOutcome,
): RunOutcome {
  if (outcome.status === 'verified') {
    return { status: 'verified', newAddress: outcome.activeConfig.network.ip };
  }
  // A config that a restart may still activate needs a later check at both addresses.
  const isSettled = outcome.status === 'failed' && outcome.controllerState !== 'mayApplyAtRestart';
  return { status: isSettled ? 'failed' : 'notVerified', passwordState: outcome.passwordState };
}
