import type { Addressing } from './firmware/deviceConfig';
import { isInSubnet, offsetAddress } from './subnet';

export interface DhcpServer {
  /** Returns null when the pool is exhausted. A `mac` keeps its first lease. */
  requestLease(mac: string, usedIps: ReadonlySet<string>, requestedIp?: string): Addressing | null;
}

/** The pool runs from `firstLease.ip` to the last host address of its subnet. */
export function createDhcpServer(firstLease: Addressing): DhcpServer {
  const ipByMac = new Map<string, string>();
  let nextIp = firstLease.ip;

  function allocateIp(usedIps: ReadonlySet<string>): string | undefined {
    const leasedIps = new Set(ipByMac.values());
    while (usedIps.has(nextIp) || leasedIps.has(nextIp)) {
      nextIp = offsetAddress(nextIp, 1);
    }
    return isInSubnet(offsetAddress(nextIp, 1), firstLease) ? nextIp : undefined;
  }

  return {
    requestLease(mac, usedIps, requestedIp) {
      const isRequestGranted = requestedIp !== undefined && isInSubnet(requestedIp, firstLease);
      const ip = ipByMac.get(mac) ?? (isRequestGranted ? requestedIp : allocateIp(usedIps));
      if (ip === undefined) {
        return null;
      }
      ipByMac.set(mac, ip);
      return { ...firstLease, ip };
    },
  };
}
