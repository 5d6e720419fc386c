import type { ControllerAddress } from './getControllerEndpoint';
import { probeController } from './liveness';
import type { ScanContext } from './scanContext';
import { addAbortListener, waitUntilTime } from '../cancellation';
import { parseHost, parsePort } from '../network/hostInput';
import { parseIpv4 } from '../network/ipv4Input';
import { parseIpv6Literal } from '../network/ipv6';
import { isInSubnet, type Subnet } from '../network/subnet';
import { MDNS_SERVICE_NAME, parseTxtRecord } from '../protocol/announcement';
import type { MdnsBrowser, MdnsListener, MdnsService } from '../transports';

/** RFC 6762 §6: a responder ignores a query within 1 s of its last multicast of the record. */
const SECOND_QUERY_DELAY_MS = 1000;

/** A record can also hold addresses learned over Wi-Fi, so those that the cable reaches come first. */
function selectAddress({ addresses, port }: MdnsService, subnet: Subnet): ControllerAddress | null {
  const ipv4Addresses = addresses.flatMap((address) => parseIpv4(address).value ?? []);
  const ipv6Literals = addresses
    .flatMap((address) => parseIpv6Literal(address) ?? [])
    .filter(({ address }) => parseHost(address).isValid);
  const ipv4 = ipv4Addresses.find((address) => isInSubnet(address, subnet)) ?? ipv4Addresses[0];
  const ipv6 = ipv6Literals.find(({ range }) => range === 'linkLocal') ?? ipv6Literals[0];
  if ((ipv4 === undefined && ipv6 === undefined) || !parsePort(String(port)).isValid) {
    return null;
  }
  return { ipv4: ipv4 ?? null, ipv6: ipv6?.address ?? null, port };
}

function recordService(context: ScanContext, service: MdnsService): void {
  const { controllerList } = context.store;
  const identity = parseTxtRecord(service.txt);
  const address = selectAddress(service, context.link);
  if (identity === null || address === null) {
    return;
  }
  controllerList.recordAnnouncement(identity, address);
  const addressStatus = controllerList.getAddressStatus(identity.mac, address);
  if (addressStatus !== 'confirmed') {
    // An apply run may be waiting for this controller at its changed address.
    void probeController(context, identity.mac, { isUrgent: addressStatus === 'changed' });
  }
}

/** Browses until `context.signal` aborts. */
export async function runMdnsBrowse(
  context: ScanContext,
  mdnsBrowser: MdnsBrowser,
  onPermissionDenied: () => void,
): Promise<void> {
  const { signal } = context;
  let hasResolvedService = false;
  const listener: MdnsListener = {
    onServiceResolved(service) {
      hasResolvedService = true;
      if (!signal.aborted) {
        recordService(context, service);
      }
    },
    onPermissionDenied() {
      if (!signal.aborted) {
        onPermissionDenied();
      }
    },
  };

  let browse = mdnsBrowser.browseServices(MDNS_SERVICE_NAME, listener);
  addAbortListener(signal, () => browse.remove());
  await waitUntilTime(Date.now() + SECOND_QUERY_DELAY_MS, signal);
  if (!signal.aborted && !hasResolvedService) {
    browse.remove();
    browse = mdnsBrowser.browseServices(MDNS_SERVICE_NAME, listener);
  }
}
