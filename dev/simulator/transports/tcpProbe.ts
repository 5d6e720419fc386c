import { createTcpProbe, type ProbeSocket } from '@controller/network/tcpProbe';
import type { Endpoint, TcpProbe } from '@controller/transports';

import type { PortBehavior } from '../host';
import type { TransportContext } from './transportContext';

const ENDLESS_SENDER_CHUNK = 'x'.repeat(400);

const SOCKET_ERRORS = {
  unreachable: 'connect failed: ENETUNREACH (Network is unreachable)',
  blockedByVpn: 'Binding socket to network failed: EPERM (Operation not permitted)',
  refused: 'connect failed: ECONNREFUSED (Connection refused)',
};

function connectSocket(context: TransportContext, endpoint: Endpoint): ProbeSocket {
  const { network, traffic, openCounts } = context;
  const listeners = new Map<string, (payload: never) => void>();
  let isDestroyed = false;

  function emitEvent(event: string, payload?: Uint8Array | Error): void {
    listeners.get(event)?.(payload as never);
  }

  function sendEndlessly(): void {
    emitEvent('data', new TextEncoder().encode(ENDLESS_SENDER_CHUNK));
    if (!isDestroyed) {
      network.scheduleCallback(0.5, sendEndlessly);
    }
  }

  function answerConnect(behavior: PortBehavior): void {
    if (behavior.kind === 'refusing') {
      emitEvent('error', new Error(SOCKET_ERRORS.refused));
      return;
    }
    emitEvent('connect');
    if (behavior.kind === 'ssh') {
      emitEvent('data', new TextEncoder().encode(`${behavior.versionLine}\r\n`));
    } else if (behavior.kind === 'endlessSender') {
      sendEndlessly();
    }
  }

  openCounts.probeSocketCount += 1;
  traffic.recordDestination(endpoint);
  traffic.probeCount += 1;
  traffic.peakConcurrentProbeCount = Math.max(
    traffic.peakConcurrentProbeCount,
    openCounts.probeSocketCount,
  );
  const pendingConnect = network.connectToHost(endpoint.host, (route) => {
    if (route.status === 'reachable') {
      answerConnect(route.host.getPortBehavior(endpoint.port));
    } else {
      emitEvent('error', new Error(SOCKET_ERRORS[route.status]));
    }
  });

  return {
    on: (event: string, listener: (payload: never) => void) => listeners.set(event, listener),
    destroy() {
      if (!isDestroyed) {
        isDestroyed = true;
        listeners.clear();
        pendingConnect.remove();
        openCounts.probeSocketCount -= 1;
      }
    },
  };
}

export function createSimulatedTcpProbe(context: TransportContext): TcpProbe {
  return createTcpProbe((endpoint) => connectSocket(context, endpoint));
}
