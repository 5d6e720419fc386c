import { findConfigMismatches } from '@controller/config/diffConfigs';
import type { ConfigField, ControllerConfig } from '@controller/config/types';

import type { HistoryRecord } from './historyRecord';

export type RecordCheck =
  | { status: 'verified' }
  /** The config matches, but only a login with the run's new password verifies that password. */
  | { status: 'passwordUnconfirmed' }
  | { status: 'mismatch'; differingFields: ConfigField[] };

export function checkRecord(
  { targetConfig, hasNewPassword }: HistoryRecord,
  activeConfig: ControllerConfig,
  isLoggedInWithNewPassword: boolean,
): RecordCheck {
  const differingFields = findConfigMismatches(activeConfig, {
    ...targetConfig,
    security: { ...targetConfig.security, newPassword: null },
  });
  if (differingFields.length > 0) {
    return { status: 'mismatch', differingFields };
  }
  return hasNewPassword && !isLoggedInWithNewPassword
    ? { status: 'passwordUnconfirmed' }
    : { status: 'verified' };
}
