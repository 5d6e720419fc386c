import { wiredNetworkModule } from '../../modules/wired-network/WiredNetworkModule';

/**
 * Returns the socket options that make traffic leave by the cable, or null without a cable. An
 * unbound socket would use Wi-Fi or mobile data whenever the cable offers no internet.
 */
export function getSocketBinding(): { interfaceName?: string } | null {
  const link = wiredNetworkModule.getLink();
  if (link.status === 'disconnected') {
    return null;
  }
  // A tethered interface has no Android `Network` to bind to. Its subnet is routed for every socket.
  return link.status === 'tethering' ? {} : { interfaceName: link.interfaceName };
}
