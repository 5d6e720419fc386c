import { reconnectSession } from './reconnectSession';
import type { RunContext } from './runContext';
import type { ApplyFailureCode } from './types';

/** Reads the active config into `state.session`, reconnecting if it must. */
export async function refreshSession(context: RunContext): Promise<'ok' | ApplyFailureCode> {
  const { state } = context;
  const { connection } = state.session;
  if (connection) {
    const read = await connection.readConfig();
    if (read.status === 'ok') {
      state.session = { ...state.session, activeConfig: read.value };
      return 'ok';
    }
    if (connection.isOpen()) {
      return read.status;
    }
  }
  const { status } = await reconnectSession(context);
  if (status === 'connected') {
    return 'ok';
  }
  return status === 'passwordRejected' ? status : 'unreachable';
}
