import { readSettledConfig } from './readSettledConfig';
import type { ReconnectLogin } from './reconnectLogin';
import type { RunState } from './runContext';
import type { ApplySession } from './types';
import { waitUntilTime } from '../cancellation';
import type { ConnectFailure, ConnectResult } from '../session/types';
import type { Endpoint } from '../transports';

const PASSWORD_RETRY_DELAY_MS = 3_000;

type ReopenResult = { status: 'reopened'; session: ApplySession } | { status: ConnectFailure };

/** Logs in at `endpoint` with the new password, else the old one, and reads the settled config. */
export async function reopenSession(
  state: RunState,
  { checkBanner, tryPassword, getRemainingRejectionCount }: ReconnectLogin,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<ReopenResult> {
  const oldPassword = state.session.password;
  const newPassword = state.storedChange?.targetConfig.security.newPassword ?? oldPassword;
  let newPasswordTriedAtMs = Date.now();

  async function readSession(login: ConnectResult, password: string): Promise<ReopenResult> {
    if (login.status !== 'connected') {
      return login;
    }
    const { connection } = login;
    const activeConfig = await readSettledConfig(state, connection, signal);
    if (!activeConfig) {
      return { status: 'noAnswer' };
    }
    const session = { ...state.session, endpoint, password, connection, activeConfig };
    return { status: 'reopened', session };
  }

  /**
   * Only a rejection after the settle deadline proves that the password did not change, so the last
   * allowed one is reserved for then. An earlier retry covers a short activation delay.
   */
  async function retryNewPassword(): Promise<ConnectResult> {
    const earlyRetryTimesMs =
      getRemainingRejectionCount() > 1 ? [Date.now() + PASSWORD_RETRY_DELAY_MS] : [];
    for (const retryAtMs of [...earlyRetryTimesMs, state.settleDeadlineMs]) {
      if (newPasswordTriedAtMs >= state.settleDeadlineMs) {
        break;
      }
      await waitUntilTime(Math.min(retryAtMs, state.settleDeadlineMs), signal);
      if ((await checkBanner(endpoint, signal)) !== 'controller') {
        return { status: 'noAnswer' };
      }
      newPasswordTriedAtMs = Date.now();
      const login = await tryPassword(endpoint, newPassword);
      if (login.status !== 'authenticationFailed') {
        return login;
      }
    }
    return { status: 'authenticationFailed' };
  }

  const newPasswordLogin = await tryPassword(endpoint, newPassword);
  if (newPasswordLogin.status !== 'authenticationFailed' || newPassword === oldPassword) {
    return readSession(newPasswordLogin, newPassword);
  }

  const oldPasswordLogin = await tryPassword(endpoint, oldPassword);
  if (oldPasswordLogin.status !== 'connected') {
    return oldPasswordLogin;
  }
  // Waiting for the config on this connection costs no rejection.
  if (!(await readSettledConfig(state, oldPasswordLogin.connection, signal))) {
    return { status: 'noAnswer' };
  }
  const retriedLogin = await retryNewPassword();
  if (retriedLogin.status === 'authenticationFailed') {
    return readSession(oldPasswordLogin, oldPassword);
  }
  oldPasswordLogin.connection.close();
  return readSession(retriedLogin, newPassword);
}
