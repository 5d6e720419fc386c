import { describeAccess } from './describeAccess';
import type { RunContext } from './runContext';
import type { FailedOutcome } from './types';
import { undoStoredChange } from './undoStoredChange';

type Failure = Pick<FailedOutcome, 'step' | 'code'> &
  Partial<Pick<FailedOutcome, 'reason' | 'differingFields'>>;

/** Every failed outcome is made here, so that none can skip the write-back. */
export async function failAttempt(context: RunContext, failure: Failure): Promise<FailedOutcome> {
  const controllerState = await undoStoredChange(context.state);
  context.progress.setStepStatus(failure.step, 'failed');
  return {
    status: 'failed',
    reason: null,
    differingFields: [],
    ...failure,
    controllerState,
    ...describeAccess(context),
  };
}
