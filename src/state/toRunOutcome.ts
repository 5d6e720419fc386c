import type { FailedOutcome, NotVerifiedOutcome, VerifiedOutcome } from '@controller/apply/types';
import type { RunOutcome } from '@services/history/historyStore';

/** What the history keeps of an attempt. */
export function toRunOutcome(
  outcome: VerifiedOutcome | FailedOutcome | NotVerifiedOutcome,
): RunOutcome {
  if (outcome.status === 'verified') {
    // `unconfirmed` counts as verified: if SSH did go off, no later check could settle the record.
    const status = outcome.sshState === 'stillOn' ? 'notVerified' : 'verified';
    return { status, newAddress: outcome.activeConfig.network.ip, passwordState: 'new' };
  }
  // A config that a restart may still activate needs a later check at both addresses.
  const isSettled =
    outcome.status === 'failed' &&
    (outcome.controllerState === 'unchanged' || outcome.controllerState === 'earlierRunUnverified');
  return { status: isSettled ? 'failed' : 'notVerified', passwordState: outcome.passwordState };
}
