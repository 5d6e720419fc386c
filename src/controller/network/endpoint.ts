import type { Endpoint } from '../transports';

export const DEFAULT_SSH_PORT = 22;

/** For example `10.20.0.10:8080` or `[2001:db8::5]:22`. */
export function formatEndpoint({ host, port }: Endpoint): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Omits the port when it is `DEFAULT_SSH_PORT`. */
export function formatSshEndpoint(endpoint: Endpoint): string {
  return endpoint.port === DEFAULT_SSH_PORT ? endpoint.host : formatEndpoint(endpoint);
}
