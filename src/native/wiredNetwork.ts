import { Linking, Platform } from 'react-native';

import type { WiredLink, WiredNetwork } from '@controller/transports';

import { requestLocalNetworkPermission } from './localNetworkPermission';
import { wiredNetworkModule } from '../../modules/wired-network/WiredNetworkModule';

/** Sorts the keys, because those of a Swift dictionary arrive in any order. */
function serializeLink(link: WiredLink): string {
  return JSON.stringify(link, Object.keys(link).sort());
}

export const wiredNetwork: WiredNetwork = {
  supportsTethering: Platform.OS === 'android',
  requestLocalNetworkPermission,
  getLink: () => wiredNetworkModule.getLink(),

  addLinkListener(listener) {
    let lastSerializedLink: string | null = null;
    return wiredNetworkModule.addListener('onLinkChange', (link) => {
      const serializedLink = serializeLink(link);
      if (serializedLink !== lastSerializedLink) {
        lastSerializedLink = serializedLink;
        listener(link);
      }
    });
  },

  async openTetheringSettings() {
    try {
      await Linking.sendIntent('android.settings.TETHER_SETTINGS');
    } catch {
      // That action is not in the public SDK, and some manufacturers do not handle it.
      await Linking.sendIntent('android.settings.WIRELESS_SETTINGS');
    }
  },
};
