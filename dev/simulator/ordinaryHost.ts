import { OPENSSH_VERSION, SSH_PORT, type PortBehavior, type SimulatedHost } from './host';
import { createHostKey } from './hostKey';

export type OrdinaryHostOptions =
  | { kind: 'sshServer' | 'silentPort' | 'endlessSender' | 'refusing'; ip: string }
  /** Sends the banner of `target` with another key. Without `ip` it follows the target's address. */
  | { kind: 'impostor'; target: SimulatedHost; ip?: string };

/** With this prefix a host can reply to any phone that reaches it. */
const ROUTE_ALL_PREFIX = 0;

function createImpostor(target: SimulatedHost, ip?: string): SimulatedHost {
  const id = `impostor@${ip ?? target.id}`;
  return {
    id,
    get address() {
      return ip === undefined ? target.address : { ip, prefix: ROUTE_ALL_PREFIX };
    },
    getPortBehavior(port) {
      const behavior = target.getPortBehavior(port);
      return behavior.kind === 'ssh' ? { ...behavior, hostKey: createHostKey(id) } : behavior;
    },
  };
}

/** An ordinary host accepts no login. */
export function createOrdinaryHost(options: OrdinaryHostOptions): SimulatedHost {
  if (options.kind === 'impostor') {
    return createImpostor(options.target, options.ip);
  }
  const { kind, ip } = options;
  const id = `${kind}@${ip}`;
  const sshPortBehavior: PortBehavior =
    kind === 'sshServer'
      ? { kind: 'ssh', versionLine: OPENSSH_VERSION, hostKey: createHostKey(id) }
      : { kind };
  return {
    id,
    address: { ip, prefix: ROUTE_ALL_PREFIX },
    getPortBehavior: (port) => (port === SSH_PORT ? sshPortBehavior : { kind: 'refusing' }),
  };
}
