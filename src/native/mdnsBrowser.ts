import Zeroconf, { type ZeroconfError } from 'react-native-zeroconf';

import type { MdnsBrowser } from '@controller/transports';

const DNSSD_POLICY_DENIED = -65570;
const NSD_PERMISSION_DENIED = 7;

function isPermissionError({ domain, code }: ZeroconfError): boolean {
  return (
    (domain === 'DNSSD' && code === DNSSD_POLICY_DENIED) ||
    (domain === 'NsdManager' && code === NSD_PERMISSION_DENIED)
  );
}

export const mdnsBrowser: MdnsBrowser = {
  browseServices(serviceName, listener) {
    // Each instance has its own scan ID, so a late event of a stopped browse reaches no listener.
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', ({ addresses, port, txt }) => {
      listener.onServiceResolved({ addresses, port, txt });
    });
    zeroconf.on('error', (error) => {
      if (isPermissionError(error)) {
        listener.onPermissionDenied();
      }
    });
    // No `networkInterface`: Android rejects the name of a tethered interface.
    zeroconf.scan({ type: serviceName, protocol: 'tcp' });

    return {
      remove() {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      },
    };
  },
};
