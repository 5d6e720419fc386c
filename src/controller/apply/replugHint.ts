import type { ReplugHint } from './types';
import { getNewHost, type ConfigChange } from '../config/configChange';
import { getStaticSubnet } from '../config/fields';
import { formatSubnet, isInSubnet } from '../network/subnet';
import type { WiredLink } from '../transports';

/** Null unless `change` gives the controller an address or prefix that `link` cannot reach directly. */
export function getReplugHint(change: ConfigChange, link: WiredLink): ReplugHint | null {
  const subnet = getStaticSubnet(change.targetConfig.network);
  if (!subnet || (!getNewHost(change) && subnet.prefix === change.previousConfig.network.prefix)) {
    return null;
  }
  const controllerSubnet = formatSubnet(subnet);
  if (!('ip' in link)) {
    return { controllerSubnet, phoneSubnet: null };
  }
  const isReachable = isInSubnet(link.ip, subnet) && isInSubnet(subnet.ip, link);
  return isReachable ? null : { controllerSubnet, phoneSubnet: formatSubnet(link) };
}
