import { findConfigMismatches } from '@controller/config/diffConfigs';
import type { ConfigField, ControllerConfig } from '@controller/config/types';

import type { HistoryRecord } from './historyRecord';
import type { PasswordState } from '../credentials/passwordAssignments';

export type RecordCheck =
  | { status: 'verified' }
  /** The config matches, but only a login with the run's new password verifies that password. */
  | { status: 'passwordUnconfirmed' }
  | { status: 'mismatch'; differingFields: ConfigField[] };

export function getTargetConfig({ targetConfig }: HistoryRecord): ControllerConfig {
  return { ...targetConfig, security: { ...targetConfig.security, newPassword: null } };
}

/** `loginPassword` says which password opened the connection that read `activeConfig`. */
export function checkRecord(
  record: HistoryRecord,
  activeConfig: ControllerConfig,
  loginPassword: PasswordState,
): RecordCheck {
  const differingFields = findConfigMismatches(activeConfig, getTargetConfig(record));
  if (record.hasNewPassword && loginPassword === 'old') {
    differingFields.push('security.newPassword');
  }
  if (differingFields.length > 0) {
    return { status: 'mismatch', differingFields };
  }
  return record.hasNewPassword && loginPassword === 'either'
    ? { status: 'passwordUnconfirmed' }
    : { status: 'verified' };
}
