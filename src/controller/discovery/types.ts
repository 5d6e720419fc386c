import type { Endpoint, Subscription, TcpProbeFailure, WiredLink } from '../transports';

export const MAX_CONTROLLER_COUNT = 1024;

/** What a device claims in its banner or TXT record. Nothing in it is authenticated. */
export interface AnnouncedIdentity {
  /** Twelve uppercase hexadecimal digits without separators. */
  mac: string;
  name: string;
  model: string;
  isSupported: boolean;
}

export interface DiscoveredController extends AnnouncedIdentity {
  ipv4: string | null;
  ipv6: string | null;
  /** True if the last answer came from `ipv6`, as when `ipv4` is in another subnet. */
  isIpv6Preferred?: boolean;
  port: number;
  source: 'mdns' | 'probe' | 'manual';
  lastSeenMs: number;
  /** Unseen for 30 s, and a probe has failed since. */
  isStale: boolean;
}

export type SubnetScan =
  | { status: 'idle' }
  | { status: 'running'; probedCount: number; totalCount: number }
  | { status: 'subnetTooLarge' };

/** Immutable. A property, and an element of `controllers`, keeps its identity until it changes. */
export interface DiscoverySnapshot {
  link: WiredLink;
  /** In order of first appearance. */
  controllers: readonly DiscoveredController[];
  subnetScan: SubnetScan;
  /** True once scanning on this link has found no controller for 10 s. */
  hasSearchTimedOut: boolean;
  isListFull: boolean;
  /** Why no probe can leave the phone, or null. */
  blockedBy: 'permission' | 'vpn' | null;
}

export type EndpointProbeResult =
  | { status: 'controller'; identity: AnnouncedIdentity }
  /** OpenSSH is penalizing the phone and withholds its banner. The device may be a controller. */
  | { status: 'busy' }
  /** The port accepted and sent no complete line before the timeout. */
  | { status: 'silent' }
  | { status: 'otherDevice' }
  | { status: TcpProbeFailure };

export interface Discovery {
  /** `link` is current also while nothing scans. */
  getSnapshot(): DiscoverySnapshot;
  addSnapshotListener(listener: () => void): Subscription;
  /** Scans until every subscription that this method returned is removed. */
  startScanning(): Subscription;
  /** Checks the permission again, and restarts the mDNS browse and the subnet scan. */
  restartScan(): void;
  /** Scanning is suspended while `isInForeground` is false, and restarts on return. */
  setForeground(isInForeground: boolean): void;
  /** The subnet scan probes `ipv4Addresses` first: where controllers were on an earlier launch. */
  addKnownAddresses(ipv4Addresses: readonly string[]): void;
  /**
   * Reads the banner at `endpoint`, within the shared concurrency limit and ahead of the subnet
   * scan. A controller that answers is listed. Never rejects.
   */
  probeEndpoint(
    endpoint: Endpoint,
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<EndpointProbeResult>;
}
