import { describeAccess } from './describeAccess';
import { reconnectSession } from './reconnectSession';
import type { RunContext } from './runContext';
import type { NotVerifiedOutcome } from './types';

export async function runReconnectStep(
  context: RunContext,
): Promise<{ status: 'connected' } | NotVerifiedOutcome> {
  const { progress } = context;
  progress.setStepStatus('reconnect', 'running');
  const { status, awaitedHosts, otherDeviceHosts } = await reconnectSession(context);
  if (status === 'connected') {
    progress.setStepStatus('reconnect', 'ok');
    return { status };
  }
  progress.setStepStatus('reconnect', 'unconfirmed');
  return {
    status: 'notVerified',
    reason: status,
    ...describeAccess(context),
    possibleHosts: awaitedHosts,
    otherDeviceHosts,
  };
}
