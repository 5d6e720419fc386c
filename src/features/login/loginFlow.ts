import { decideTrust } from '@controller/session/hostKeyTrust';
import type {
  ControllerConnection,
  ControllerLogin,
  InspectedController,
  LoginFailure,
} from '@controller/session/types';
import { createSnapshotPublisher, type SnapshotSource } from '@controller/snapshotSource';
import { normalizeText } from '@controller/text';
import type { Services } from '@services/createServices';
import type { LoginTarget } from '@state/login';
import type { SessionCredentials } from '@state/session';

import type {
  HostKeyPrompt,
  LoginError,
  LoginInputs,
  LoginState,
  ReadPassword,
} from './loginState';

const UNLOCK_ERRORS = {
  canceled: 'unlockCanceled',
  noScreenLock: 'noScreenLock',
  invalidated: 'passwordInvalidated',
} satisfies Record<string, LoginError>;

interface LoginFlowDependencies extends Pick<Services, 'trustedHosts' | 'diagnostics'> {
  controllerLogin: ControllerLogin;
  /** Takes ownership of `connection`. */
  startSession: (connection: ControllerConnection, credentials: SessionCredentials) => void;
}

/** A method that does not apply to the current state does nothing, so a double tap is harmless. */
export interface LoginFlow extends SnapshotSource<LoginState> {
  submitLogin: (inputs: LoginInputs) => Promise<void>;
  /** Moves from `keyChanged` to the second confirmation. */
  requestKeyReplacement: () => void;
  /** Answers `firstContact` or `confirmingReplacement`. */
  acceptHostKey: () => Promise<void>;
  cancelLogin: () => void;
}

interface Attempt {
  username: string;
  password: string;
  signal: AbortSignal;
}

export function createLoginFlow(
  { mac, endpoint }: LoginTarget,
  { controllerLogin, trustedHosts, diagnostics, startSession }: LoginFlowDependencies,
): LoginFlow {
  const { source, publishSnapshot: setState } = createSnapshotPublisher(createIdleState(null));
  let abortController = new AbortController();
  /** Waits for the answer to a `HostKeyPrompt`. It holds the password, so it is never published. */
  let suspendedAttempt: Attempt | null = null;

  function createIdleState(error: LoginError | null): LoginState {
    return { status: 'idle', error, pauseEndMs: controllerLogin.getPauseEndMs(mac) };
  }

  function reportFailure(failure: LoginFailure): void {
    diagnostics.reportEvent('loginFailed', failure);
    setState(createIdleState(failure));
  }

  /** Runs before `connecting`, so that the system prompt never opens beside the spinner's modal. */
  async function unlockPassword(
    readPassword: ReadPassword,
    signal: AbortSignal,
  ): Promise<string | null> {
    setState({ status: 'unlocking' });
    const result = await readPassword().catch(() => null);
    if (signal.aborted) {
      return null;
    }
    if (result?.status !== 'unlocked') {
      setState(createIdleState(result ? UNLOCK_ERRORS[result.status] : 'passwordUnreadable'));
      return null;
    }
    return result.password;
  }

  async function checkHostKey(attempt: Attempt): Promise<void> {
    setState({ status: 'connecting' });
    const controller = await controllerLogin.inspectEndpoint(endpoint, mac, attempt.signal);
    if (attempt.signal.aborted) {
      return;
    }
    if (controller.status !== 'ok') {
      reportFailure(controller.status);
      return;
    }
    const trustedHost = trustedHosts.findTrustedHost(mac);
    if (decideTrust(controller.fingerprint, trustedHost) === 'trusted') {
      await sendPassword(attempt, controller);
      return;
    }
    suspendedAttempt = attempt;
    if (trustedHost) {
      diagnostics.reportEvent('hostKeyChanged');
      setState({ status: 'keyChanged', controller, trustedHost });
    } else {
      setState({ status: 'firstContact', controller });
    }
  }

  /** Resolves with false when the trust record could not be stored. */
  async function saveHostKey({ status, controller }: HostKeyPrompt): Promise<boolean> {
    const { fingerprint, identity } = controller;
    const presentedKey = { ...fingerprint, mac, name: identity.name, ip: endpoint.host };
    try {
      await (status === 'firstContact'
        ? trustedHosts.trustHost(presentedKey)
        : trustedHosts.replaceHostKey(presentedKey));
      return true;
    } catch {
      return false;
    }
  }

  /** Requires that the trust store holds `hostKey`. */
  async function sendPassword(
    { username, password, signal }: Attempt,
    { hostKey }: InspectedController,
  ): Promise<void> {
    const credentials = { hostKey, username, password };
    const login = await controllerLogin.authenticateUser({ ...credentials, endpoint, mac }, signal);
    if (login.status !== 'connected') {
      if (!signal.aborted) {
        reportFailure(login.status);
      }
      return;
    }
    const { connection } = login;
    if (signal.aborted) {
      connection.close();
      return;
    }
    // The record only prefills the next login, so the session does not depend on it.
    trustedHosts
      .recordLogin({ mac, name: connection.identity.name, ip: endpoint.host, username })
      .catch(() => undefined);
    startSession(connection, credentials);
    setState({ status: 'connected' });
  }

  return {
    ...source,

    async submitLogin(inputs) {
      if (source.getSnapshot().status !== 'idle' || controllerLogin.getPauseEndMs(mac) !== null) {
        return;
      }
      abortController = new AbortController();
      const { signal } = abortController;
      const password =
        typeof inputs.password === 'string'
          ? inputs.password
          : await unlockPassword(inputs.password, signal);
      if (password !== null) {
        await checkHostKey({ username: normalizeText(inputs.username), password, signal });
      }
    },

    requestKeyReplacement() {
      const state = source.getSnapshot();
      if (state.status === 'keyChanged') {
        setState({ ...state, status: 'confirmingReplacement' });
      }
    },

    async acceptHostKey() {
      const state = source.getSnapshot();
      const attempt = suspendedAttempt;
      if (
        !attempt ||
        (state.status !== 'firstContact' && state.status !== 'confirmingReplacement')
      ) {
        return;
      }
      suspendedAttempt = null;
      setState({ status: 'connecting' });
      const isSaved = await saveHostKey(state);
      if (attempt.signal.aborted) {
        return;
      }
      if (isSaved) {
        await sendPassword(attempt, state.controller);
      } else {
        setState(createIdleState('trustNotSaved'));
      }
    },

    cancelLogin() {
      if (source.getSnapshot().status !== 'connected') {
        abortController.abort();
        suspendedAttempt = null;
        setState(createIdleState(null));
      }
    },
  };
}
