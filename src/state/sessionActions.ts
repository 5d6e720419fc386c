import { atom } from 'jotai';

import { monitorConnection } from '@controller/session/connectionMonitor';
import type {
  ConnectResult,
  ControllerConnection,
  ControllerLink,
  LoginFailure,
  RequestFailure,
} from '@controller/session/types';
import type { Subscription } from '@controller/transports';
import { locateController } from '@services/history/locateController';

import {
  configDraftAtom,
  restoreDraftAtom,
  revertFieldsAtom,
  startDraftExpiryAtom,
} from './configDraft';
import { controllerLoginAtom } from './login';
import { servicesAtom } from './services';
import {
  connectionAtom,
  sessionAtom,
  toSessionBase,
  unresolvedRecordAtom,
  type ConnectedSession,
  type LostSession,
  type SessionCredentials,
} from './session';

const monitorAtom = atom<Subscription | null>(null);

export const stopMonitorAtom = atom(null, (get, set) => {
  get(monitorAtom)?.remove();
  set(monitorAtom, null);
});

export const startMonitorAtom = atom(null, (get, set) => {
  set(stopMonitorAtom);
  const connection = get(connectionAtom);
  if (connection) {
    const { discovery } = get(servicesAtom);
    set(
      monitorAtom,
      monitorConnection(connection, discovery, () => set(handleConnectionLossAtom)),
    );
  }
});

export const setConnectedSessionAtom = atom(
  null,
  (get, set, session: Omit<ConnectedSession, 'status'>) => {
    set(sessionAtom, { ...session, status: 'connected' });
    set(restoreDraftAtom);
    if (get(configDraftAtom)['security.newPassword'] === session.credentials.password) {
      set(revertFieldsAtom, ['security.newPassword', 'security.passwordConfirmation']);
    }
    set(startMonitorAtom);
    // A write that lost its connection leaves this file behind, with any new password in it.
    void session.connection.removeTemporaryFile();
  },
);

const closeConnectionAtom = atom(null, (get, set) => {
  set(stopMonitorAtom);
  get(connectionAtom)?.close();
  set(startDraftExpiryAtom);
});

export const setLostSessionAtom = atom(null, (_get, set, session: Omit<LostSession, 'status'>) => {
  set(closeConnectionAtom);
  set(sessionAtom, { ...session, status: 'lost' });
});

export const handleConnectionLossAtom = atom(null, (get, set) => {
  const session = get(sessionAtom);
  if (session?.status === 'connected') {
    set(setLostSessionAtom, { ...toSessionBase(session), credentials: session.credentials });
    get(servicesAtom).diagnostics.reportEvent('connectionLost');
  }
});

/** Closes the connection and discards the password. The pending edits are kept. */
export const expireSessionAtom = atom(null, (get, set) => {
  const session = get(sessionAtom);
  if (session) {
    set(closeConnectionAtom);
    set(sessionAtom, { ...toSessionBase(session), status: 'expired' });
  }
});

/** Keeps the pending edits for a later login to the same controller. */
export const endSessionAtom = atom(null, (_get, set) => {
  set(closeConnectionAtom);
  set(sessionAtom, null);
});

/** Takes ownership of `connection`. */
export const startSessionAtom = atom(
  null,
  (_get, set, connection: ControllerConnection, credentials: SessionCredentials) => {
    const { identity, endpoint } = connection;
    set(endSessionAtom);
    set(setConnectedSessionAtom, {
      identity,
      endpoint,
      activeConfig: null,
      credentials,
      connection,
    });
  },
);

export const readActiveConfigAtom = atom(null, async (get, set): Promise<'ok' | RequestFailure> => {
  const connection = get(connectionAtom);
  const result = await connection?.readConfig();
  // By now the session can belong to another controller.
  const session = get(sessionAtom);
  if (!result || session?.status !== 'connected' || session.connection !== connection) {
    return 'connectionClosed';
  }
  if (result.status === 'ok') {
    set(sessionAtom, { ...session, activeConfig: result.value });
  }
  return result.status;
});

/** Updates the endpoint of a lost session whose controller an unverified run may have moved. */
const locateSessionAtom = atom(null, async (get, set, signal: AbortSignal) => {
  const session = get(sessionAtom);
  const record = get(unresolvedRecordAtom);
  if (session?.status !== 'lost' || !record) {
    return;
  }
  const location = await locateController(get(servicesAtom).discovery, record, signal);
  if (location.status === 'found' && get(sessionAtom) === session) {
    set(sessionAtom, { ...session, endpoint: location.endpoint });
  }
});

type PasswordLogin = ConnectResult & { password: string };

/** Not `authenticateUser`: only a password that was rejected at Login counts toward its pause. */
async function reopenConnection(
  controllerLink: ControllerLink,
  { identity, endpoint, credentials, unverifiedPassword }: LostSession,
  signal: AbortSignal,
): Promise<PasswordLogin> {
  async function tryPassword(password: string): Promise<PasswordLogin> {
    const parameters = { ...credentials, password, endpoint, mac: identity.mac };
    return { ...(await controllerLink.openConnection(parameters, signal)), password };
  }

  const login = await tryPassword(unverifiedPassword ?? credentials.password);
  return login.status === 'authenticationFailed' && unverifiedPassword !== undefined
    ? tryPassword(credentials.password)
    : login;
}

/** Reopens a lost session with its pinned host key, and reads the active config again. */
export const reconnectSessionAtom = atom(
  null,
  async (get, set, signal: AbortSignal): Promise<'connected' | LoginFailure> => {
    await set(locateSessionAtom, signal);
    const session = get(sessionAtom);
    if (session?.status !== 'lost') {
      return 'canceled';
    }
    const { endpoint, credentials } = session;
    const { mac } = session.identity;
    const inspection = await get(controllerLoginAtom).inspectEndpoint(endpoint, mac, signal);
    if (get(sessionAtom) !== session) {
      return 'canceled';
    }
    if (inspection.status !== 'ok') {
      return inspection.status;
    }
    const login = await reopenConnection(get(servicesAtom).controllerLink, session, signal);
    if (login.status !== 'connected') {
      return login.status;
    }
    const { connection, password } = login;
    if (get(sessionAtom) !== session) {
      connection.close();
      return 'canceled';
    }
    set(setConnectedSessionAtom, {
      ...toSessionBase(session),
      identity: connection.identity,
      credentials: { ...credentials, password },
      connection,
    });
    await set(readActiveConfigAtom);
    return 'connected';
  },
);
