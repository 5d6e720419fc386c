import { IPv4 } from 'ipaddr.js';

export interface InterfaceAddress {
  ip: string;
  prefix: number;
}

/** Separate from the app's subnet arithmetic, so that the simulator cannot share a defect in it. */
export function isInSubnet(host: string, { ip, prefix }: InterfaceAddress): boolean {
  return IPv4.isValidFourPartDecimal(host) && IPv4.parse(host).match(IPv4.parse(ip), prefix);
}

export function offsetAddress(ip: string, offset: number): string {
  const bytes = Uint8Array.from(IPv4.parse(ip).octets);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, view.getUint32(0) + offset);
  return bytes.join('.');
}
