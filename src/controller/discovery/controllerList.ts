import { listEndpoints, type ControllerAddress } from './getControllerEndpoint';
import { mergeChanges } from './mergeChanges';
import { MAX_CONTROLLER_COUNT, type AnnouncedIdentity, type DiscoveredController } from './types';
import { formatEndpoint } from '../network/endpoint';
import { isInSubnet, isIpv4Address } from '../network/subnet';
import type { AddressedLink, Endpoint } from '../transports';

const STALE_AFTER_MS = 30_000;
const REMOVE_AFTER_MS = 120_000;

/** One lost packet after a long pause in scanning must not remove a controller. */
const MISSED_PROBE_COUNT_FOR_REMOVAL = 2;

interface Entry {
  controller: DiscoveredController;
  /** The latest mDNS address, unless the controller has since answered at another one. */
  announcedAddress: ControllerAddress | null;
  hasAnswered: boolean;
  missedProbeCount: number;
}

function isAnnouncedOutsideSubnet({ announcedAddress }: Entry, link: AddressedLink): boolean {
  const ipv4 = announcedAddress?.ipv4 ?? null;
  return ipv4 !== null && !isInSubnet(ipv4, link);
}

/** The controllers of one link, by MAC, in order of first appearance. */
export class ControllerList {
  /** True once a controller was ignored, until the list has capacity again. */
  isFull = false;

  private readonly entries = new Map<string, Entry>();
  private readonly onChange: () => void;
  private cachedControllers: readonly DiscoveredController[] | null = null;

  constructor(onChange: () => void) {
    this.onChange = onChange;
  }

  /** Builds the array on demand, so that a burst of updates costs one pass. */
  getControllers(): readonly DiscoveredController[] {
    this.cachedControllers ??= Array.from(this.entries.values(), ({ controller }) => controller);
    return this.cachedControllers;
  }

  /** mDNS can replay a cached record, so it refreshes no `lastSeenMs` and overrides no answer. */
  recordAnnouncement(identity: AnnouncedIdentity, address: ControllerAddress): void {
    const entry = this.entries.get(identity.mac);
    if (!entry) {
      this.setEntry({
        controller: {
          ...identity,
          ...address,
          source: 'mdns',
          lastSeenMs: Date.now(),
          isStale: false,
        },
        announcedAddress: address,
        hasAnswered: false,
        missedProbeCount: 0,
      });
      return;
    }
    entry.announcedAddress = address;
    this.updateController(
      entry,
      entry.hasAnswered
        ? { ipv6: entry.controller.ipv6 ?? address.ipv6 }
        : { ...identity, ...address },
    );
  }

  recordAnswer(
    identity: AnnouncedIdentity,
    { host, port }: Endpoint,
    source: DiscoveredController['source'],
  ): void {
    const { controller, announcedAddress = null } = this.entries.get(identity.mac) ?? {};
    const previous = controller ?? { ipv4: null, ipv6: null, source };
    const address = isIpv4Address(host)
      ? { ipv4: host, isIpv6Preferred: false }
      : { ipv4: announcedAddress?.ipv4 ?? previous.ipv4, ipv6: host, isIpv6Preferred: true };
    this.setEntry({
      controller: {
        ...previous,
        ...identity,
        ...address,
        port,
        lastSeenMs: Date.now(),
        isStale: false,
      },
      announcedAddress: announcedAddress?.ipv4 === address.ipv4 ? announcedAddress : null,
      hasAnswered: true,
      missedProbeCount: 0,
    });
  }

  /** Ignored if the controller has answered another probe since `probeStartMs`. */
  recordMissedProbe(mac: string, probeStartMs: number): void {
    const entry = this.entries.get(mac);
    if (entry && entry.controller.lastSeenMs <= probeStartMs) {
      entry.missedProbeCount += 1;
    }
  }

  /** Compares `address` with the one at which `mac` last answered. */
  getAddressStatus(
    mac: string,
    { ipv4, ipv6, port }: ControllerAddress,
  ): 'confirmed' | 'unconfirmed' | 'changed' {
    const entry = this.entries.get(mac);
    if (!entry?.hasAnswered) {
      return 'unconfirmed';
    }
    const { controller, missedProbeCount } = entry;
    const isSameHost =
      ipv4 === null ? controller.ipv6?.split('%')[0] === ipv6 : controller.ipv4 === ipv4;
    if (!isSameHost || controller.port !== port) {
      return 'changed';
    }
    return missedProbeCount === 0 ? 'confirmed' : 'unconfirmed';
  }

  /** Where `mac` may answer, without duplicates and with the announced address first. */
  listCandidateEndpoints(mac: string, link: AddressedLink): Endpoint[] {
    const entry = this.entries.get(mac);
    const endpoints = [entry?.announcedAddress, entry?.controller].flatMap((address) =>
      address ? listEndpoints(address, link) : [],
    );
    const uniqueEndpoints = new Map(
      endpoints.map((endpoint) => [formatEndpoint(endpoint), endpoint]),
    );
    // An IPv6 answer confirms no IPv4 address, so IPv6 comes last.
    return [...uniqueEndpoints.values()].sort(
      (first, second) => Number(isIpv4Address(second.host)) - Number(isIpv4Address(first.host)),
    );
  }

  /** Age alone expires nothing: while scanning is paused, no controller can be seen. */
  expireControllers(link: AddressedLink): void {
    for (const [mac, entry] of this.entries) {
      const unseenMs = Date.now() - entry.controller.lastSeenMs;
      if (entry.missedProbeCount === 0 || unseenMs < STALE_AFTER_MS) {
        continue;
      }
      if (isAnnouncedOutsideSubnet(entry, link)) {
        this.updateController(entry, { ...entry.announcedAddress, isStale: true });
      } else if (
        unseenMs < REMOVE_AFTER_MS ||
        entry.missedProbeCount < MISSED_PROBE_COUNT_FOR_REMOVAL
      ) {
        this.updateController(entry, { isStale: true });
      } else {
        this.entries.delete(mac);
        this.isFull = false;
        this.invalidateControllers();
      }
    }
  }

  private setEntry(entry: Entry): void {
    const { mac } = entry.controller;
    if (this.entries.size < MAX_CONTROLLER_COUNT || this.entries.has(mac)) {
      this.entries.set(mac, entry);
      this.invalidateControllers();
    } else if (!this.isFull) {
      this.isFull = true;
      this.onChange();
    }
  }

  private updateController(entry: Entry, changes: Partial<DiscoveredController>): void {
    const controller = mergeChanges(entry.controller, changes);
    if (controller !== entry.controller) {
      entry.controller = controller;
      this.invalidateControllers();
    }
  }

  private invalidateControllers(): void {
    this.cachedControllers = null;
    this.onChange();
  }
}
