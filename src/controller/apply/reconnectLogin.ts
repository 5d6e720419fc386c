import type { RunContext } from './runContext';
import { addAbortListener, raceWithAbort } from '../cancellation';
import type { ConnectResult, ControllerConnection } from '../session/types';
import type { Endpoint } from '../transports';

export const POLL_TIMEOUT_MS = 3_000;
const MAX_REJECTION_COUNT = 3;

export type BannerStatus = 'controller' | 'otherDevice' | 'busy' | 'noAnswer';

/** The probes and logins of one reconnect. All its addresses share one limit on rejections. */
export interface ReconnectLogin {
  /** `controller` means that the banner at `endpoint` has the session's MAC. */
  checkBanner: (endpoint: Endpoint, probeSignal: AbortSignal) => Promise<BannerStatus>;
  /** Resolves with `canceled`, and sends nothing, if a rejection could exceed the limit. */
  tryPassword: (endpoint: Endpoint, password: string) => Promise<ConnectResult>;
  hasSucceeded: () => boolean;
  getRemainingRejectionCount: () => number;
}

/** When `signal` aborts, every connection opened here is closed, unless the session has taken it. */
export function createReconnectLogin(
  { controllerLink, discovery, state }: RunContext,
  signal: AbortSignal,
): ReconnectLogin {
  const { mac, hostKey, username } = state.session;
  let rejectionCount = 0;
  let pendingLoginCount = 0;
  let hasSucceeded = false;

  function closeOnAbort(connection: ControllerConnection): void {
    const abortSubscription = addAbortListener(signal, () => {
      if (state.session.connection !== connection) {
        connection.close();
      }
    });
    connection.addCloseListener(() => abortSubscription.remove());
  }

  return {
    hasSucceeded: () => hasSucceeded,
    getRemainingRejectionCount: () => MAX_REJECTION_COUNT - rejectionCount,

    async checkBanner(endpoint, probeSignal) {
      const pendingProbe = discovery.probeEndpoint(endpoint, POLL_TIMEOUT_MS, probeSignal);
      const probe = await raceWithAbort(pendingProbe, signal);
      switch (probe?.status) {
        case 'controller':
          return probe.identity.mac === mac ? 'controller' : 'otherDevice';
        case 'otherDevice':
        case 'busy':
          return probe.status;
        default:
          return 'noAnswer';
      }
    },

    async tryPassword(endpoint, password) {
      if (rejectionCount + pendingLoginCount >= MAX_REJECTION_COUNT) {
        return { status: 'canceled' };
      }
      pendingLoginCount += 1;
      const parameters = { endpoint, mac, hostKey, username, password };
      const login = await controllerLink.openConnection(parameters, signal);
      pendingLoginCount -= 1;

      if (login.status === 'authenticationFailed') {
        rejectionCount += 1;
      } else if (login.status === 'connected') {
        hasSucceeded = true;
        if (!signal.aborted) {
          state.session = { ...state.session, endpoint, password };
        }
        closeOnAbort(login.connection);
      }
      return login;
    },
  };
}
