import type { WiredNetwork } from '@controller/transports';

import { addListener, type TransportContext } from './transportContext';

export function createSimulatedWiredNetwork(context: TransportContext): WiredNetwork {
  const { network } = context;
  return {
    get supportsTethering() {
      return network.conditions.supportsTethering;
    },
    getLink: () => network.link,
    addLinkListener: (listener) => addListener(network.linkListeners, listener),
    requestLocalNetworkPermission: () =>
      Promise.resolve(network.conditions.isPermissionDenied ? 'denied' : 'granted'),
    openTetheringSettings() {
      context.tetheringSettingsOpenCount += 1;
      return Promise.resolve();
    },
  };
}
