import { SshError } from '@controller/sshError';
import type {
  Endpoint,
  HostKey,
  SshClient,
  SshConnectionOptions,
  Subscription,
} from '@controller/transports';

import type { SimulatedHost } from '../host';
import { createOrdinaryHost } from '../ordinaryHost';
import { SimulatedController } from '../simulatedController';
import { awaitReply, beginCall, deliverCall } from './sshCall';
import { createSimulatedConnection } from './sshConnection';
import type { TransportContext } from './transportContext';

const ROUND_TRIP_COUNTS = { readHostKey: 2, openConnection: 5 };

/** The host at the other end of a key exchange, and the key that it presented. */
interface Peer {
  host: SimulatedHost;
  hostKey: HostKey;
}

function exchangeKeys(
  { impersonatedHosts }: TransportContext,
  addressedHost: SimulatedHost,
  port: number,
): Peer | SshError {
  const host = impersonatedHosts.has(addressedHost)
    ? createOrdinaryHost({ kind: 'impostor', target: addressedHost })
    : addressedHost;
  const behavior = host.getPortBehavior(port);
  return behavior.kind === 'ssh'
    ? { host, hostKey: behavior.hostKey }
    : new SshError('protocolError', `port ${port} sent no SSH version line`);
}

function authenticateUser(
  { traffic }: TransportContext,
  { host, hostKey }: Peer,
  { endpoint, expectedHostKey, username, password }: SshConnectionOptions,
): SimulatedController | SshError {
  if (hostKey.type !== expectedHostKey.type || hostKey.base64 !== expectedHostKey.base64) {
    return new SshError('hostKeyMismatch', 'the host key differs from expectedHostKey');
  }
  const isAccepted = host instanceof SimulatedController && host.acceptsLogin(username, password);
  traffic.logins.push({ hostId: host.id, endpoint, hostKey, username, password, isAccepted });
  return isAccepted ? host : new SshError('authenticationFailed', 'the login was rejected');
}

function runHandshake<Result>(
  context: TransportContext,
  kind: keyof typeof ROUND_TRIP_COUNTS,
  { endpoint, timeoutMs }: { endpoint: Endpoint; timeoutMs: number },
  finishHandshake: (peer: Peer) => Result | SshError,
): Promise<Result> {
  const { network, openCounts } = context;
  const fault = beginCall(context, kind, endpoint);
  let pendingConnect: Subscription;

  const pendingReply = new Promise<Result>((resolve, reject) => {
    function negotiateSession(host: SimulatedHost): void {
      const outcome = deliverCall<Result>(context, host, fault, () => {
        const peer = exchangeKeys(context, host, endpoint.port);
        return peer instanceof SshError ? peer : finishHandshake(peer);
      });
      if (outcome.status === 'dropped') {
        reject(new SshError('connectionClosed', `the connection closed during ${kind}`));
      } else if (outcome.status === 'replied') {
        const { reply } = outcome;
        resolve(reply instanceof SshError ? Promise.reject(reply) : reply);
      }
    }

    pendingConnect = network.connectToHost(endpoint.host, (route) => {
      if (route.status !== 'reachable') {
        reject(new SshError(route.status, `${kind} could not connect`));
        return;
      }
      const portKind = route.host.getPortBehavior(endpoint.port).kind;
      if (portKind === 'refusing') {
        reject(new SshError('refused', `port ${endpoint.port} refused the connection`));
      } else if (fault?.kind === 'error') {
        reject(new SshError('protocolError', `injected fault in ${kind}`));
      } else if (portKind !== 'silentPort') {
        network.scheduleCallback(ROUND_TRIP_COUNTS[kind], () => {
          if (network.findHost(endpoint.host) === route.host) {
            negotiateSession(route.host);
          }
        });
      }
    });
  });

  openCounts.sshConnectionCount += 1;
  return awaitReply(pendingReply, timeoutMs).finally(() => {
    pendingConnect.remove();
    openCounts.sshConnectionCount -= 1;
  });
}

export function createSimulatedSshClient(context: TransportContext): SshClient {
  return {
    readHostKey: (endpoint, timeoutMs) =>
      runHandshake(context, 'readHostKey', { endpoint, timeoutMs }, ({ hostKey }) => hostKey),
    async openConnection(options) {
      const controller = await runHandshake<SimulatedController>(
        context,
        'openConnection',
        options,
        (peer) => authenticateUser(context, peer, options),
      );
      return createSimulatedConnection(context, controller, options.endpoint);
    },
  };
}
