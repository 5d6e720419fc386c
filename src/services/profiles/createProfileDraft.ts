import { toPasswordInputs } from '@controller/config/configInputs';
import type { ConfigDraft } from '@controller/config/types';

import type { ProfileSettings } from './siteProfile';

interface DoorValues {
  /** The value of `createDoorHostname`. */
  hostname: string;
  /** Raw input. A DHCP profile ignores it. */
  address: string;
  /** Null keeps the controller's password. */
  password: string | null;
}

/** The result is an ordinary draft, which `parseConfigDraft` validates like a typed one. */
export function createProfileDraft(
  { network, server, time }: ProfileSettings,
  { hostname, address, password }: DoorValues,
): ConfigDraft {
  return {
    'network.mode': network.mode,
    ...(network.mode === 'static' && {
      'network.ip': address,
      'network.prefix': String(network.prefix),
      'network.gateway': network.gateway ?? '',
      'network.dns': network.dns,
    }),
    'network.hostname': hostname,
    'server.host': server.host,
    'server.port': String(server.port),
    'server.useTls': server.useTls,
    'time.ntpServers': time.ntpServers,
    'time.timezone': time.timezone,
    ...(password !== null && toPasswordInputs(password)),
  };
}
