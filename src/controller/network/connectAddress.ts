import { hasUrlSyntax, parsePort, splitHostAndPort, type PortError } from './hostInput';
import { isIpv4Unfinished, normalizeIpv4, parseIpv4 } from './ipv4Input';
import { isIpv6Unfinished, parseIpv6Literal, toIpv6Host } from './ipv6';
import { acceptInput, rejectInput, type ParseResult } from '../parseResult';
import { normalizeText } from '../text';
import type { Endpoint, WiredLink } from '../transports';

export interface ConnectAddressInputs {
  host: string;
  port: string;
}

interface ConnectHostError {
  /** `noWiredLink`: a link-local IPv6 address has no zone, and no interface can supply one. */
  code: 'required' | 'invalidAddress' | 'hostOnly' | 'noWiredLink';
}

interface ParsedConnectAddress {
  /** Null if either input has an error. */
  endpoint: Endpoint | null;
  hostError: ConnectHostError | null;
  portError: PortError | null;
}

/** A port typed after the host, as in `10.20.4.50:2222`, replaces the port input. */
export function normalizeConnectAddress(inputs: ConnectAddressInputs): ConnectAddressInputs {
  const { host, port } = splitHostAndPort(normalizeText(inputs.host)) ?? inputs;
  return { host: normalizeIpv4(host), port: String(parsePort(port).value ?? normalizeText(port)) };
}

function parseConnectHost(text: string, link: WiredLink): ParseResult<string, ConnectHostError> {
  if (text === '') {
    return rejectInput({ code: 'required' });
  }
  if (hasUrlSyntax(text)) {
    return rejectInput({ code: 'hostOnly' });
  }
  const ipv4 = parseIpv4(text);
  // Loopback reaches a controller through a forwarded port.
  if (ipv4.isValid || ipv4.error.code === 'loopbackAddress') {
    return acceptInput(text);
  }
  const literal = parseIpv6Literal(text);
  if (literal === null || literal.range === 'unspecified' || literal.range === 'multicast') {
    return rejectInput({ code: 'invalidAddress' });
  }
  const host = toIpv6Host(literal, link);
  return host === null ? rejectInput({ code: 'noWiredLink' }) : acceptInput(host);
}

export function parseConnectAddress(
  inputs: ConnectAddressInputs,
  link: WiredLink,
): ParsedConnectAddress {
  const normalizedInputs = normalizeConnectAddress(inputs);
  const host = parseConnectHost(normalizedInputs.host, link);
  const port = parsePort(normalizedInputs.port);
  return {
    endpoint: host.isValid && port.isValid ? { host: host.value, port: port.value } : null,
    hostError: host.error ?? null,
    portError: port.error ?? null,
  };
}

/** True if more characters can resolve the `hostError` of `hostInput`. */
export function isConnectHostUnfinished(hostInput: string): boolean {
  const text = normalizeText(hostInput);
  const hostBeforePort = text.replace(/:$/, '');
  return (
    isIpv4Unfinished(text) ||
    isIpv6Unfinished(text) ||
    parseIpv4(hostBeforePort).isValid ||
    parseIpv6Literal(hostBeforePort) !== null
  );
}
