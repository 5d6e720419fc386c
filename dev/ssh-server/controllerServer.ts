import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import type { ControllerOptions } from '@dev/simulator/controllerOptions';
import { SimulatedController } from '@dev/simulator/simulatedController';
import type { InterfaceAddress } from '@dev/simulator/subnet';

import { createMdnsPublisher } from './mdnsPublisher';
import { serveSsh, type SshSessionOptions } from './sshSession';

interface ControllerServerOptions extends Omit<SshSessionOptions, 'controller'> {
  /** An address of this computer. The controller reports it as its DHCP lease. */
  address: InterfaceAddress;
  /** With a `port` of 0, the system chooses one. */
  controllerOptions: ControllerOptions & { port: number; hasMdns: boolean };
}

interface ControllerServer {
  controller: SimulatedController;
  stop: () => void;
}

/**
 * The server cannot change the computer's address. After an address change it goes silent like a
 * real controller and reports the new config, but it returns at `address`.
 */
export async function startControllerServer({
  address,
  controllerOptions,
  privateHostKey,
  logEvent,
}: ControllerServerOptions): Promise<ControllerServer> {
  const server = createServer({ noDelay: true }).listen(controllerOptions.port, address.ip);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const sockets = new Set<Socket>();
  const mdnsPublisher = controllerOptions.hasMdns ? createMdnsPublisher(address.ip) : null;
  let wasOnline = true;

  function handleControllerChange(): void {
    const isOnline = controller.status === 'online';
    if (!isOnline) {
      logEvent('Offline');
      sockets.forEach((socket) => socket.pause());
    } else if (!wasOnline) {
      logEvent(`Online with address ${controller.address?.ip}, served at ${address.ip}:${port}`);
      sockets.forEach((socket) => socket.destroy());
    }
    wasOnline = isOnline;
    mdnsPublisher?.publishController(controller);
  }

  const controller = new SimulatedController(
    { ...controllerOptions, mode: 'dhcp', port },
    {
      requestLease: () => ({ ...address, gateway: null, dns: [] }),
      onControllerChanged: handleControllerChange,
    },
  );
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    const isRefusing = controller.getPortBehavior(port).kind === 'refusing';
    if (isRefusing) {
      socket.resetAndDestroy();
    } else if (controller.status === 'online') {
      serveSsh(socket, { controller, privateHostKey, logEvent });
    }
  });
  mdnsPublisher?.publishController(controller);

  return {
    controller,
    stop() {
      controller.powerOff();
      mdnsPublisher?.stop();
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
