import type { DiscoveredController } from './types';
import { parseIpv6Literal, toIpv6Host } from '../network/ipv6';
import type { Endpoint, WiredLink } from '../transports';

export type ControllerAddress = Pick<DiscoveredController, 'ipv4' | 'ipv6' | 'port'>;

/** IPv4 first. A link-local IPv6 address gets the zone that mDNS results lack. */
export function listEndpoints(
  { ipv4, ipv6, port }: ControllerAddress,
  link: WiredLink,
): Endpoint[] {
  const ipv6Literal = ipv6 === null ? null : parseIpv6Literal(ipv6);
  return [ipv4, ipv6Literal && toIpv6Host(ipv6Literal, link)]
    .filter((host) => host !== null)
    .map((host) => ({ host, port }));
}

/** Null if the only address is link-local and the cable is unplugged. */
export function getControllerEndpoint(
  controller: DiscoveredController,
  link: WiredLink,
): Endpoint | null {
  return listEndpoints(controller, link).at(controller.isIpv6Preferred ? -1 : 0) ?? null;
}
