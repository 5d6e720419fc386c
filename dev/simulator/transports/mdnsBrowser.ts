import type { MdnsBrowser } from '@controller/transports';

import { MDNS_SERVICE_NAME } from '../firmware/doorctl';
import type { SimulatedController } from '../simulatedController';
import { addListener, type TransportContext } from './transportContext';

export function createSimulatedMdnsBrowser({ network }: TransportContext): MdnsBrowser {
  return {
    browseServices(serviceName, listener) {
      const browsedLink = network.addressedLink;
      const isSubscribed = (): boolean => network.announcementListeners.has(announceController);

      function announceController(controller: SimulatedController): void {
        network.scheduleCallback(1, () => {
          // As on a phone, a browse stops without notice when the link changes.
          const isBrowsing = isSubscribed() && network.link === browsedLink;
          const service = serviceName === MDNS_SERVICE_NAME ? controller.getMdnsService() : null;
          if (service && isBrowsing && !network.conditions.isPermissionDenied) {
            listener.onServiceResolved(service);
          }
        });
      }

      if (network.conditions.isPermissionDenied) {
        network.scheduleCallback(0, () => isSubscribed() && listener.onPermissionDenied());
      } else {
        network.attachedControllers.forEach(announceController);
      }
      return addListener(network.announcementListeners, announceController);
    },
  };
}
