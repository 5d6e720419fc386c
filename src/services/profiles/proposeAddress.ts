import type { NetworkConfig } from '@controller/config/types';
import type { Discovery, DiscoverySnapshot } from '@controller/discovery/types';
import { DEFAULT_SSH_PORT } from '@controller/network/endpoint';
import { parseIpv4WithPrefix } from '@controller/network/ipv4Input';
import {
  convertIntegerToIpv4,
  convertIpv4ToInteger,
  getHostRange,
  isInSubnet,
  isIpv4Address,
} from '@controller/network/subnet';

import type { ProfileSettings, StaticProfileNetwork } from './siteProfile';
import { listCurrentRecords } from '../history/historyQueries';
import type { HistoryRecord } from '../history/historyRecord';

const PROBE_TIMEOUT_MS = 800;
const PROBE_BATCH_SIZE = 8;

type AddressDiscovery = Pick<Discovery, 'getSnapshot' | 'probeEndpoint'>;

export interface AddressRequest {
  profile: ProfileSettings & { id: string };
  /** The controller that gets the address. */
  mac: string;
  activeNetwork: NetworkConfig;
  activeServerHost: string;
  records: readonly HistoryRecord[];
}

export type AddressProposal =
  /** `isProbed` is false if no probe could reach the address, so that a device may have it. */
  | { status: 'proposed'; address: string; isProbed: boolean }
  /** `address` is the static address that the controller has now. */
  | { status: 'kept'; address: string }
  /** `dhcp`: the profile has no range. */
  | { status: 'rangeFull' | 'dhcp' | 'canceled' };

interface IntegerRange {
  first: number;
  last: number;
}

/** The profile's range without the network and the broadcast address. */
function getUsableRange({ firstAddress, lastAddress, prefix }: StaticProfileNetwork): IntegerRange {
  const hostRange = getHostRange({ ip: firstAddress, prefix });
  return {
    first: Math.max(hostRange.first, convertIpv4ToInteger(firstAddress)),
    last: Math.min(hostRange.last, convertIpv4ToInteger(lastAddress)),
  };
}

function isInRange(ip: string, { first, last }: IntegerRange): boolean {
  const integer = convertIpv4ToInteger(ip);
  return integer >= first && integer <= last;
}

function getStaticAddressInRange({ mode, ip }: NetworkConfig, range: IntegerRange): string | null {
  return mode === 'static' && ip !== null && isIpv4Address(ip) && isInRange(ip, range) ? ip : null;
}

/** After a run that is not verified, the controller may be at either address. */
function listRecordAddresses({ status, oldAddress, newAddress }: HistoryRecord): (string | null)[] {
  return status === 'verified' ? [newAddress] : [newAddress, oldAddress];
}

/** Sites reuse private ranges. Two profiles with one server can be two parts of one site. */
function isOtherSite(record: HistoryRecord, profile: AddressRequest['profile']): boolean {
  return (
    record.profile !== null &&
    record.profile.id !== profile.id &&
    record.targetConfig.server.host !== profile.server.host
  );
}

/** The addresses that several controllers had before a run. The next new one will have it too. */
function listFactoryAddresses(records: readonly HistoryRecord[]): string[] {
  const macsByOldAddress = new Map(records.map(({ oldAddress, mac }) => [oldAddress, mac]));
  return records
    .filter(({ oldAddress, mac }) => macsByOldAddress.get(oldAddress) !== mac)
    .map(({ oldAddress }) => oldAddress);
}

function collectReservedAddresses(
  { link, controllers }: DiscoverySnapshot,
  { profile, mac, records }: AddressRequest,
  { gateway, dns }: StaticProfileNetwork,
): Set<string | null> {
  const isOtherController = (controller: { mac: string }) => controller.mac !== mac;
  const isSameSite = (record: HistoryRecord) => !isOtherSite(record, profile);
  return new Set([
    'ip' in link ? link.ip : null,
    gateway,
    ...dns,
    profile.server.host,
    ...profile.time.ntpServers,
    ...controllers.filter(isOtherController).map((controller) => controller.ipv4),
    ...listCurrentRecords(records)
      .filter(isSameSite)
      .filter(isOtherController)
      .flatMap(listRecordAddresses),
    ...listFactoryAddresses(records.filter(isSameSite)),
  ]);
}

/** Lazy, because a range can hold millions of addresses. */
function* generateCandidateBatches(
  preferredAddresses: string[],
  range: IntegerRange,
  reservedAddresses: ReadonlySet<string | null>,
): Generator<string[]> {
  let batch = preferredAddresses.filter((address) => !reservedAddresses.has(address));
  for (let integer = range.first; integer <= range.last; integer += 1) {
    const address = convertIntegerToIpv4(integer);
    if (!reservedAddresses.has(address) && !preferredAddresses.includes(address)) {
      batch.push(address);
    }
    if (batch.length >= PROBE_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Resolves with null if a device answers or refuses at `address`. */
async function probeCandidate(
  discovery: AddressDiscovery,
  address: string,
  signal: AbortSignal,
): Promise<AddressProposal | null> {
  const { link } = discovery.getSnapshot();
  // Beyond the phone's subnet a router or firewall can refuse on behalf of every address.
  if (!('ip' in link) || !isInSubnet(address, link)) {
    return { status: 'proposed', address, isProbed: false };
  }
  const endpoint = { host: address, port: DEFAULT_SSH_PORT };
  const { status } = await discovery.probeEndpoint(endpoint, PROBE_TIMEOUT_MS, signal);
  return status === 'noAnswer' || status === 'blockedByVpn'
    ? { status: 'proposed', address, isProbed: status === 'noAnswer' }
    : null;
}

/** Prefers the controller's own address, then one that it had before, then the lowest free one. */
export async function proposeAddress(
  discovery: AddressDiscovery,
  request: AddressRequest,
  signal: AbortSignal,
): Promise<AddressProposal> {
  const { network } = request.profile;
  if (network.mode === 'dhcp') {
    return { status: 'dhcp' };
  }
  const range = getUsableRange(network);
  const reservedAddresses = collectReservedAddresses(discovery.getSnapshot(), request, network);
  const recordedAddresses = listCurrentRecords(request.records)
    .filter((record) => record.mac === request.mac)
    .flatMap((record) => getStaticAddressInRange(record.targetConfig.network, range) ?? []);
  const activeAddress = getStaticAddressInRange(request.activeNetwork, range);
  // The server identifies a door that another phone configured, or whose record was deleted.
  const isUnrecordedDoor =
    request.activeServerHost === request.profile.server.host &&
    !reservedAddresses.has(activeAddress);
  if (activeAddress !== null && (recordedAddresses.includes(activeAddress) || isUnrecordedDoor)) {
    return { status: 'kept', address: activeAddress };
  }
  // It may be the factory address of the controllers that are still to come.
  reservedAddresses.add(activeAddress);

  const preferredAddresses = recordedAddresses.slice(0, 1);
  for (const batch of generateCandidateBatches(preferredAddresses, range, reservedAddresses)) {
    const proposals = await Promise.all(
      batch.map((address) => probeCandidate(discovery, address, signal)),
    );
    // An aborted probe reports `noAnswer`, the same status as a free address.
    if (signal.aborted) {
      return { status: 'canceled' };
    }
    const proposal = proposals.find((candidate) => candidate !== null);
    if (proposal) {
      return proposal;
    }
  }
  return { status: 'rangeFull' };
}

/** Why `proposeAddress` would not give the address in `input`. Null for input that is no address. */
export function findTypedAddressWarning(
  snapshot: DiscoverySnapshot,
  request: AddressRequest,
  input: string,
): 'reserved' | 'outsideRange' | null {
  const { network } = request.profile;
  const address = parseIpv4WithPrefix(input).value?.ip;
  if (network.mode === 'dhcp' || address === undefined) {
    return null;
  }
  if (collectReservedAddresses(snapshot, request, network).has(address)) {
    return 'reserved';
  }
  return isInRange(address, getUsableRange(network)) ? null : 'outsideRange';
}
