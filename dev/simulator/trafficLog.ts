import type { Endpoint, HostKey } from '@controller/transports';

import type { FaultKind, SshCallKind } from './faults';

interface LoginRecord {
  /** The `id` of the host that received the password. */
  hostId: string;
  endpoint: Endpoint;
  /** The key that the host presented on this connection. */
  hostKey: HostKey;
  username: string;
  password: string;
  isAccepted: boolean;
}

interface SshCallRecord {
  kind: SshCallKind;
  endpoint: Endpoint;
  injectedFault: FaultKind | undefined;
}

/** What the phone has sent. Probes add no entry per call, so scanning does not grow the log. */
export class TrafficLog {
  logins: LoginRecord[] = [];
  sshCalls: SshCallRecord[] = [];
  commands: string[] = [];
  uploads: { remotePath: string; content: string }[] = [];
  /** Every `host:port` that a probe or an SSH call addressed. */
  readonly destinations = new Set<string>();
  probeCount = 0;
  peakConcurrentProbeCount = 0;

  recordDestination({ host, port }: Endpoint): void {
    this.destinations.add(`${host}:${port}`);
  }

  clear(): void {
    this.logins = [];
    this.sshCalls = [];
    this.commands = [];
    this.uploads = [];
    this.destinations.clear();
    this.probeCount = 0;
    this.peakConcurrentProbeCount = 0;
  }
}
