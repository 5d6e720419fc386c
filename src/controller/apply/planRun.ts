import type { RunState } from './runContext';
import type { ApplyStepName } from './types';
import {
  isDisablingSsh,
  isReconnectRequired,
  overrideSecurity,
  type ConfigChange,
} from '../config/configChange';
import { diffConfigs } from '../config/diffConfigs';
import type { ControllerConfig } from '../config/types';

export interface RunPlan {
  /** Leaves SSH on: turning it off would prevent verification, so it is a second run. */
  change: ConfigChange;
  stepNames: ApplyStepName[];
}

/** Plans what is still needed to get from the session's active config to `requestedConfig`. */
export function planRun(
  { session, isWriteBackSent, hasUnverifiedRun }: RunState,
  requestedConfig: ControllerConfig,
): RunPlan {
  const previousConfig = session.activeConfig;
  const { newPassword, sshEnabled } = requestedConfig.security;
  const hasSecondRun = isDisablingSsh({ previousConfig, targetConfig: requestedConfig });
  const targetConfig = overrideSecurity(requestedConfig, {
    sshEnabled: sshEnabled || hasSecondRun,
    newPassword: newPassword === session.password ? null : newPassword,
  });
  const change = { previousConfig, targetConfig };

  const stepNames: ApplyStepName[] = ['validate'];
  // The target can be active and yet not stored, and a restart would then undo it.
  const isFileUncertain = isWriteBackSent || hasUnverifiedRun;
  if (diffConfigs(previousConfig, targetConfig).length > 0 || isFileUncertain) {
    stepNames.push('write', 'activate');
  }
  if (isReconnectRequired(change)) {
    stepNames.push('reconnect');
  }
  stepNames.push('verify');
  if (hasSecondRun) {
    stepNames.push('disableSsh');
  }
  return { change, stepNames };
}
