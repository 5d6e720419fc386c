import { describeAccess } from './describeAccess';
import { failAttempt } from './failAttempt';
import type { RunContext } from './runContext';
import type { ApplySession, FailedOutcome, NotVerifiedOutcome, VerifiedOutcome } from './types';
import type { ConfigChange } from '../config/configChange';
import { findConfigMismatches } from '../config/diffConfigs';
import type { ConfigField, ControllerConfig } from '../config/types';

export type ChangeOutcome = VerifiedOutcome | FailedOutcome | NotVerifiedOutcome;

function findDifferingFields(session: ApplySession, targetConfig: ControllerConfig): ConfigField[] {
  const fields = findConfigMismatches(session.activeConfig, targetConfig);
  const { newPassword } = targetConfig.security;
  // A controller never reports its password: only a login with the new one verifies it.
  const isPasswordVerified = newPassword === null || newPassword === session.password;
  return isPasswordVerified ? fields : [...fields, 'security.newPassword'];
}

/** Compares `state.session`, whose config must have been read just now, with the target. */
export async function runVerifyStep(
  context: RunContext,
  { targetConfig }: ConfigChange,
): Promise<ChangeOutcome> {
  const { progress, state } = context;
  const { activeConfig, endpoint } = state.session;
  const differingFields = findDifferingFields(state.session, targetConfig);
  if (differingFields.length === 0) {
    state.storedChange = null;
    state.isPartlyApplied = false;
    progress.setStepStatus('verify', 'ok');
    const sshState = activeConfig.security.sshEnabled ? 'on' : 'off';
    return { status: 'verified', activeConfig, endpoint, verifiedAtMs: Date.now(), sshState };
  }

  const isOnlyLeaseMissing =
    targetConfig.network.mode === 'dhcp' &&
    differingFields.every((field) => field === 'network.ip');
  if (isOnlyLeaseMissing) {
    progress.setStepStatus('verify', 'unconfirmed');
    return {
      status: 'notVerified',
      reason: 'noLease',
      otherDeviceHosts: [],
      ...describeAccess(context),
    };
  }
  return failAttempt(context, { step: 'verify', code: 'mismatch', differingFields });
}
