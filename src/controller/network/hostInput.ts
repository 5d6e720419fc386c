import { parseIpv4 } from './ipv4Input';
import { parseIpv6Literal } from './ipv6';
import { acceptInput, rejectInput, type InputError, type ParseResult } from '../parseResult';
import { isDecimal, normalizeText } from '../text';

export const MAX_HOSTNAME_LENGTH = 63;
const MAX_LABEL_LENGTH = 63;
const MAX_DOMAIN_NAME_LENGTH = 253;
const MAX_PORT = 65535;

/** `inet_aton` reads a name whose last label is a decimal or hexadecimal number as an address. */
const NUMERIC_LAST_LABEL = /(^|\.)(\d+|0x[\da-f]+)$/;

export type PortError = Extract<InputError, { code: 'required' | 'invalidPort' }>;

function normalizeName(input: string): string {
  return normalizeText(input)
    .toLowerCase()
    .replace(/([^.])\.$/, '$1');
}

/** Applies RFC 1123 §2.1. */
function parseName(input: string, maxLength: number): ParseResult<string> {
  const name = normalizeName(input);
  const labels = name.split('.');
  const [character] = /[^a-z\d.-]/u.exec(name) ?? [];
  if (name === '') {
    return rejectInput({ code: 'required' });
  }
  if (/\s/.test(name)) {
    return rejectInput({ code: 'containsSpace' });
  }
  if (character !== undefined) {
    return rejectInput({ code: 'invalidCharacter', params: { character } });
  }
  if (name.length > maxLength) {
    return rejectInput({ code: 'hostnameTooLong', params: { maxLength } });
  }
  if (labels.some((label) => label.length > MAX_LABEL_LENGTH)) {
    return rejectInput({ code: 'hostnameTooLong', params: { maxLength: MAX_LABEL_LENGTH } });
  }
  if (labels.includes('')) {
    return rejectInput({ code: 'misplacedDot' });
  }
  if (labels.some((label) => label.startsWith('-') || label.endsWith('-'))) {
    return rejectInput({ code: 'misplacedHyphen' });
  }
  return NUMERIC_LAST_LABEL.test(name)
    ? rejectInput({ code: 'numericHostname' })
    : acceptInput(name);
}

/** Parses the controller's own hostname. The value is lowercase. */
export function parseHostname(input: string): ParseResult<string> {
  return parseName(input, MAX_HOSTNAME_LENGTH);
}

/** True for a URL, `user@host` and `host/path`. */
export function hasUrlSyntax(text: string): boolean {
  return /[/@]/.test(text);
}

function parseIpv6Host(text: string): ParseResult<string> {
  const literal = parseIpv6Literal(text);
  // A zone names an interface of the phone, which means nothing to the controller.
  if (literal === null || literal.zone !== null) {
    return rejectInput({ code: 'invalidAddress' });
  }
  switch (literal.range) {
    case 'unspecified':
      return rejectInput({ code: 'reservedAddress' });
    case 'loopback':
      return rejectInput({ code: 'loopbackAddress' });
    case 'multicast':
      return rejectInput({ code: 'multicastAddress' });
    default:
      return acceptInput(literal.address);
  }
}

/** Splits `host:port` and `[IPv6]:port`. Null for other text, a bare IPv6 address included. */
export function splitHostAndPort(text: string): { host: string; port: string } | null {
  const [, host, port] = /^(\[.*\]|[^:]+): ?(\d+)$/.exec(text) ?? [];
  return host === undefined || port === undefined ? null : { host, port };
}

/** Parses a server or NTP host: a domain name, an IPv4 address or an IPv6 address. */
export function parseHost(input: string): ParseResult<string> {
  const text = normalizeText(input);
  if (hasUrlSyntax(text) || splitHostAndPort(text) !== null) {
    return rejectInput({ code: 'hostOnly' });
  }
  if (/[:[]/.test(text)) {
    return parseIpv6Host(text);
  }
  if (/^[\d\s.,]+$/.test(text) || NUMERIC_LAST_LABEL.test(normalizeName(text))) {
    return parseIpv4(text);
  }
  return parseName(text, MAX_DOMAIN_NAME_LENGTH);
}

export function parsePort(input: string): ParseResult<number, PortError> {
  const text = normalizeText(input).replace(/^:/, '');
  const port = Number(text);
  if (isDecimal(text) && port >= 1 && port <= MAX_PORT) {
    return acceptInput(port);
  }
  return rejectInput({ code: text === '' ? 'required' : 'invalidPort' });
}
