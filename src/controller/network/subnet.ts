import { IPv4 } from 'ipaddr.js';

/** Any IPv4 address of a subnet, with the prefix length. An `AddressedLink` is one. */
export interface Subnet {
  ip: string;
  prefix: number;
}

/** RFC 3021: a /31 and a /32 have no network or broadcast address. */
const MAX_PREFIX_WITH_BROADCAST = 30;

export function isIpv4Address(text: string): boolean {
  return IPv4.isValidFourPartDecimal(text);
}

export function convertIpv4ToInteger(address: string): number {
  return IPv4.parse(address).octets.reduce((integer, octet) => integer * 256 + octet, 0);
}

export function convertIntegerToIpv4(integer: number): string {
  return IPv4.parse(String(integer)).toString();
}

/** False for a `host` that is not an IPv4 address. */
export function isInSubnet(host: string, { ip, prefix }: Subnet): boolean {
  return isIpv4Address(host) && IPv4.parse(host).match(IPv4.parse(ip), prefix);
}

/** Also false for a `host` that is not an IPv4 address: IPv6 does not depend on `subnet`. */
export function isOutsideSubnet(host: string, subnet: Subnet): boolean {
  return isIpv4Address(host) && !isInSubnet(host, subnet);
}

function getNetworkAddress({ ip, prefix }: Subnet): string {
  return IPv4.networkAddressFromCIDR(`${ip}/${prefix}`).toString();
}

export function getSubnetMask(prefix: number): string {
  return IPv4.subnetMaskFromPrefixLength(prefix).toString();
}

/** For example `10.20.4.0/24`. */
export function formatSubnet(subnet: Subnet): string {
  return `${getNetworkAddress(subnet)}/${subnet.prefix}`;
}

/** The first and the last address that a host can have, as integers. */
export function getHostRange(subnet: Subnet): { first: number; last: number } {
  const first = convertIpv4ToInteger(getNetworkAddress(subnet));
  const last = first + 2 ** (32 - subnet.prefix) - 1;
  return subnet.prefix > MAX_PREFIX_WITH_BROADCAST
    ? { first, last }
    : { first: first + 1, last: last - 1 };
}

/** Allocates one string per host: the caller bounds `subnet.prefix`. */
export function listHostAddresses(subnet: Subnet): string[] {
  const { first, last } = getHostRange(subnet);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    convertIntegerToIpv4(first + index),
  );
}
