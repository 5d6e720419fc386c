import TcpSocket from 'react-native-tcp-socket';

import { createTcpProbe, type ProbeSocket } from '@controller/network/tcpProbe';
import type { Endpoint, TcpProbe } from '@controller/transports';

import { getSocketBinding } from './socketBinding';

function connectSocket({ host, port }: Endpoint, timeoutMs: number): ProbeSocket {
  // The native timeout also runs while JavaScript timers are suspended in the background.
  const options = { host, port, connectTimeout: timeoutMs, ...getSocketBinding() };
  return new TcpSocket.Socket().connect(options);
}

const socketProbe = createTcpProbe(connectSocket);

export const tcpProbe: TcpProbe = {
  async probeTcpPort(endpoint, timeoutMs, signal) {
    if (!getSocketBinding()) {
      return { status: 'noAnswer' };
    }
    return socketProbe.probeTcpPort(endpoint, timeoutMs, signal);
  },
};
