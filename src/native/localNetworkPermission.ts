import Zeroconf from 'react-native-zeroconf';

import type { LocalNetworkPermission } from '@controller/transports';

/**
 * iOS has no API for this permission, so the library publishes a service and browses for it. A
 * type of its own, declared in `NSBonjourServices`, keeps other phones from seeing a controller.
 */
const PERMISSION_CHECK_SERVICE_NAME = 'latchwire';

export async function requestLocalNetworkPermission(): Promise<LocalNetworkPermission> {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  const status = await zeroconf.checkLocalNetworkAccess({ type: PERMISSION_CHECK_SERVICE_NAME });
  // After `unknown` a scan may work, and the mDNS browse reports a denial.
  return status === 'denied' ? 'denied' : 'granted';
}
