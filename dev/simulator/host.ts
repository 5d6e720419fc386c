import type { HostKey } from '@controller/transports';

import type { InterfaceAddress } from './subnet';

export const SSH_PORT = 22;
export const OPENSSH_VERSION = 'SSH-2.0-OpenSSH_9.2p1 Debian-2';

export type PortBehavior =
  | { kind: 'ssh'; versionLine: string; hostKey: HostKey }
  | { kind: 'refusing' | 'silentPort' | 'endlessSender' };

/** A device on the simulated cable. */
export interface SimulatedHost {
  /** A controller's MAC, or `<kind>@<ip>` for an ordinary host. */
  readonly id: string;
  /** Null while the host is offline or has no lease. */
  readonly address: InterfaceAddress | null;
  getPortBehavior(port: number): PortBehavior;
}
