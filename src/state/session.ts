import { atom } from 'jotai';

import type { ControllerConfig } from '@controller/config/types';
import type {
  ConnectionParameters,
  ControllerConnection,
  ControllerIdentity,
} from '@controller/session/types';
import type { Endpoint } from '@controller/transports';

import { unresolvedRecordsAtom } from './snapshots';

interface SessionBase {
  identity: ControllerIdentity;
  endpoint: Endpoint;
  /** The config last read from the controller. Null until the first read succeeds. */
  activeConfig: ControllerConfig | null;
}

/** Kept in memory only, for reconnecting. */
export type SessionCredentials = Pick<ConnectionParameters, 'hostKey' | 'username' | 'password'>;

export interface ConnectedSession extends SessionBase {
  status: 'connected';
  credentials: SessionCredentials;
  connection: ControllerConnection;
}

/** The apply run holds the connection and the credentials. */
interface ApplyingSession extends SessionBase {
  status: 'applying';
}

export interface LostSession extends SessionBase {
  status: 'lost';
  credentials: SessionCredentials;
  /** The new password of a run that is not verified. The controller may have either one. */
  unverifiedPassword?: string;
}

/** The password has been discarded, so the user must log in again. */
interface ExpiredSession extends SessionBase {
  status: 'expired';
}

export type Session = ConnectedSession | ApplyingSession | LostSession | ExpiredSession;

/** Written only by the actions in this directory. */
export const sessionAtom = atom<Session | null>(null);

export const connectionAtom = atom((get) => {
  const session = get(sessionAtom);
  return session?.status === 'connected' ? session.connection : null;
});

export const isSessionInterruptedAtom = atom((get) => {
  const status = get(sessionAtom)?.status;
  return status === 'lost' || status === 'expired';
});

export const activeConfigAtom = atom((get) => get(sessionAtom)?.activeConfig ?? null);

/** Follows a hostname change, which `identity` does not. Empty without a session. */
export const controllerNameAtom = atom(
  (get) => get(activeConfigAtom)?.network.hostname || (get(sessionAtom)?.identity.name ?? ''),
);

/** The latest run on the session's controller that still needs a check. */
export const unresolvedRecordAtom = atom((get) => {
  const mac = get(sessionAtom)?.identity.mac;
  return get(unresolvedRecordsAtom).find((record) => record.mac === mac) ?? null;
});

/** Leaves out the connection and the credentials. */
export function toSessionBase({ identity, endpoint, activeConfig }: Session): SessionBase {
  return { identity, endpoint, activeConfig };
}
