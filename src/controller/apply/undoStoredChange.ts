import type { RunState } from './runContext';
import type { ApplySession, ControllerState } from './types';
import type { ConfigChange } from '../config/configChange';
import { diffConfigs } from '../config/diffConfigs';

/** True when, as last read, no part of `change` has taken effect. */
export function isPreviousConfigActive(session: ApplySession, change: ConfigChange): boolean {
  return (
    diffConfigs(session.activeConfig, change.previousConfig).length === 0 &&
    session.password !== change.targetConfig.security.newPassword
  );
}

/** Writes the previous config back if it is still the active one, so that a restart keeps it. */
export async function undoStoredChange(state: RunState): Promise<ControllerState> {
  const { session, storedChange } = state;
  if (storedChange && !isPreviousConfigActive(session, storedChange)) {
    state.isPartlyApplied = true;
  } else if (storedChange && session.connection?.isOpen()) {
    const writeBack = await session.connection.writeConfig(storedChange.previousConfig);
    state.isWriteBackSent ||= writeBack.status === 'ok' || writeBack.mayBeStored;
    state.storedChange = writeBack.status === 'ok' ? null : storedChange;
  }

  if (state.isPartlyApplied) {
    return 'partlyApplied';
  }
  if (state.storedChange) {
    return 'mayApplyAtRestart';
  }
  return state.hasUnverifiedRun ? 'earlierRunUnverified' : 'unchanged';
}
