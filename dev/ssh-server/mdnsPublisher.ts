import { Bonjour, type ServiceConfig } from 'bonjour-service';

import { MDNS_SERVICE_NAME } from '@dev/simulator/firmware/doorctl';
import type { SimulatedController } from '@dev/simulator/simulatedController';

interface MdnsPublisher {
  /** Withdraws the last record, and announces the current one unless `controller` is offline. */
  publishController(controller: SimulatedController): void;
  stop(): void;
}

export function createMdnsPublisher(host: string): MdnsPublisher {
  // Bonjour passes these to multicast-dns. A socket bound to `host` would receive no multicast.
  const socketOptions = { interface: host, bind: '0.0.0.0' } as Partial<ServiceConfig>;
  const bonjour = new Bonjour(socketOptions);
  return {
    publishController(controller) {
      bonjour.unpublishAll();
      const announcement = controller.getMdnsService();
      if (!announcement) {
        return;
      }
      const { name, port } = controller;
      const { txt } = announcement;
      const type = MDNS_SERVICE_NAME;
      bonjour.publish({ name, type, port, txt, host: `${name}.local`, disableIPv6: true });
    },
    stop: () => bonjour.unpublishAll(() => bonjour.destroy()),
  };
}
