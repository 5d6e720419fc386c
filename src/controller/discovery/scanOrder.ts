import { convertIpv4ToInteger, listHostAddresses, type Subnet } from '../network/subnet';

/**
 * Every host of `subnet`: `knownAddresses` in their order, then the others by distance to the
 * nearest of them, because installers number the doors of a site consecutively.
 */
export function listHostsInScanOrder(subnet: Subnet, knownAddresses: readonly string[]): string[] {
  const knownIntegers = knownAddresses.map(convertIpv4ToInteger);
  return listHostAddresses(subnet)
    .map((host) => {
      const integer = convertIpv4ToInteger(host);
      const distances = knownIntegers.map((knownInteger) => Math.abs(knownInteger - integer));
      return {
        host,
        distance: Math.min(Number.MAX_SAFE_INTEGER, ...distances),
        knownIndex: knownIntegers.indexOf(integer),
      };
    })
    .sort(
      (first, second) => first.distance - second.distance || first.knownIndex - second.knownIndex,
    )
    .map(({ host }) => host);
}
