import { IPv6 } from 'ipaddr.js';

import type { WiredLink } from '../transports';

/** Also bounds the backtracking of the regular expressions in `ipaddr.js`. */
const MAX_IPV6_LENGTH = 45;

interface Ipv6Literal {
  /** In the canonical form of RFC 5952. */
  address: string;
  zone: string | null;
  range: ReturnType<IPv6['range']>;
}

/** Accepts brackets and a zone. `ipaddr.js` would reject an interface name such as `eth0.10`. */
export function parseIpv6Literal(text: string): Ipv6Literal | null {
  const literal = text.replace(/^\[(.*)\]$/, '$1');
  const [, addressText = '', zone = null] = /^([^%]+)(?:%([\w.-]+))?$/.exec(literal) ?? [];
  if (addressText.length > MAX_IPV6_LENGTH || !IPv6.isValid(addressText)) {
    return null;
  }
  const address = IPv6.parse(addressText);
  return { address: address.toRFC5952String(), zone, range: address.range() };
}

/**
 * The `Endpoint.host` for `literal`. A link-local address without a zone gets the wired interface,
 * and is null when there is none.
 */
export function toIpv6Host({ address, zone, range }: Ipv6Literal, link: WiredLink): string | null {
  if (range !== 'linkLocal') {
    return address;
  }
  if (zone !== null) {
    return `${address}%${zone}`;
  }
  return link.status === 'disconnected' ? null : `${address}%${link.interfaceName}`;
}

/** True if more characters can make `text` an IPv6 literal. */
export function isIpv6Unfinished(text: string): boolean {
  const literal = text.replace(/^\[/, '');
  return ['', '1', ':1', '::'].some((suffix) => parseIpv6Literal(literal + suffix) !== null);
}
