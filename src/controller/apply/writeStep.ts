import { failAttempt } from './failAttempt';
import { reconnectSession } from './reconnectSession';
import { createNestedContext, type RunContext } from './runContext';
import type { FailedOutcome } from './types';
import { isPreviousConfigActive } from './undoStoredChange';
import type { ConfigChange } from '../config/configChange';
import type { ControllerConnection } from '../session/types';

/** `loadedByRestart`: the controller restarted just after the move, and so activated the file. */
type WriteStepResult = { status: 'stored' | 'loadedByRestart' } | FailedOutcome;

export async function runWriteStep(
  context: RunContext,
  connection: ControllerConnection,
  change: ConfigChange,
): Promise<WriteStepResult> {
  const { progress, state } = context;
  progress.setStepStatus('write', 'running');
  const write = await connection.writeConfig(change.targetConfig);
  if (write.status === 'ok' || write.mayBeStored) {
    state.storedChange = change;
    state.settleDeadlineMs = 0;
  }
  if (write.status === 'ok') {
    state.isWriteBackSent = false;
    state.hasUnverifiedRun = false;
    progress.setStepStatus('write', 'ok');
    return { status: 'stored' };
  }

  if (!connection.isOpen()) {
    // The temporary file can hold the new password, and a write-back needs a connection too.
    await reconnectSession(createNestedContext(context));
    await state.session.connection?.removeTemporaryFile();
  }
  if (write.mayBeStored && !isPreviousConfigActive(state.session, change)) {
    progress.setStepStatus('write', 'ok');
    return { status: 'loadedByRestart' };
  }
  return failAttempt(context, { step: 'write', code: write.status });
}
