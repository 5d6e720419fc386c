import { IPv4 } from 'ipaddr.js';

import { acceptInput, rejectInput, type InputError, type ParseResult } from '../parseResult';
import {
  convertIpv4ToInteger,
  getHostRange,
  isInSubnet,
  isIpv4Address,
  type Subnet,
} from './subnet';
import { isDecimal, normalizeText } from '../text';

const OCTET_COUNT = 4;
const MAX_OCTET = 255;
const MAX_PREFIX = 32;

/** The first match applies. */
const UNUSABLE_SUBNETS = [
  { ip: '0.0.0.0', prefix: 8, code: 'reservedAddress' },
  { ip: '127.0.0.0', prefix: 8, code: 'loopbackAddress' },
  { ip: '224.0.0.0', prefix: 4, code: 'multicastAddress' },
  { ip: '255.255.255.255', prefix: 32, code: 'broadcastAddress' },
  { ip: '240.0.0.0', prefix: 4, code: 'reservedAddress' },
] as const;

/** A Dutch decimal keypad has only a comma, and a text keyboard adds a space after a dot. */
function splitOctets(input: string): string[] {
  const octets = normalizeText(input)
    .split(/[.,]/)
    .map((octet) => octet.trim());
  return octets.at(-1) === '' ? octets.slice(0, -1) : octets;
}

function isOctet(text: string): boolean {
  return isDecimal(text) && Number(text) <= MAX_OCTET;
}

/** Drops leading zeros, which `ipaddr.js` reads as octal. Other text is only trimmed. */
export function normalizeIpv4(input: string): string {
  const octets = splitOctets(input);
  return octets.length === OCTET_COUNT && octets.every(isOctet)
    ? octets.map(Number).join('.')
    : normalizeText(input);
}

/** True if `input` lacks only its last octets. */
export function isIpv4Unfinished(input: string): boolean {
  const octets = splitOctets(input);
  return octets.length < OCTET_COUNT && octets.every(isOctet);
}

/** Accepts a unicast address that a device on a network can have. */
export function parseIpv4(input: string): ParseResult<string> {
  const address = normalizeIpv4(input);
  if (!isIpv4Address(address)) {
    return rejectInput({ code: address === '' ? 'required' : 'invalidAddress' });
  }
  const unusableSubnet = UNUSABLE_SUBNETS.find((subnet) => isInSubnet(address, subnet));
  return unusableSubnet ? rejectInput({ code: unusableSubnet.code }) : acceptInput(address);
}

/** Reports a `host` that is the network or the broadcast address of `subnet`. */
export function findSubnetBoundaryError(host: string, subnet: Subnet): InputError | null {
  if (!isInSubnet(host, subnet)) {
    return null;
  }
  const { first, last } = getHostRange(subnet);
  const integer = convertIpv4ToInteger(host);
  if (integer < first) {
    return { code: 'networkAddress' };
  }
  return integer > last ? { code: 'broadcastAddress' } : null;
}

/** Accepts `24`, `/24` and `255.255.255.0`. */
export function parsePrefix(input: string): ParseResult<number> {
  const text = normalizeIpv4(normalizeText(input).replace(/^\//, ''));
  if (isDecimal(text) && Number(text) <= MAX_PREFIX) {
    return acceptInput(Number(text));
  }
  if (!isIpv4Address(text)) {
    return rejectInput({ code: text === '' ? 'required' : 'invalidPrefix' });
  }
  const prefix = IPv4.parse(text).prefixLengthFromSubnetMask();
  return prefix === null ? rejectInput({ code: 'nonContiguousMask' }) : acceptInput(prefix);
}

/** Accepts `10.20.4.60`, for which `prefix` is null, and `10.20.4.60/24`. */
export function parseIpv4WithPrefix(
  input: string,
): ParseResult<{ ip: string; prefix: number | null }> {
  const [addressInput = '', ...suffixes] = normalizeText(input).split('/');
  const address = parseIpv4(addressInput);
  if (!address.isValid) {
    return address;
  }
  const prefix = parsePrefix(suffixes.join('/'));
  if (!prefix.isValid && prefix.error.code !== 'required') {
    return prefix;
  }
  return acceptInput({ ip: address.value, prefix: prefix.value ?? null });
}
