import { isInSubnet, type Subnet } from '../network/subnet';

const MAX_KNOWN_ADDRESS_COUNT = 1024;

/** The IPv4 addresses at which controllers were seen, on any link. */
export class KnownAddresses {
  /** The most recently seen address is last. */
  private addresses = new Set<string>();

  addSeenAddress(address: string): void {
    this.addresses.delete(address);
    this.addresses.add(address);
    const [oldestAddress = address] = this.addresses;
    if (this.addresses.size > MAX_KNOWN_ADDRESS_COUNT) {
      this.addresses.delete(oldestAddress);
    }
  }

  /** `addresses` keep their order, after those that are known already. */
  addStoredAddresses(addresses: readonly string[]): void {
    const newAddresses = addresses.filter((address) => !this.addresses.has(address)).reverse();
    this.addresses = new Set([...newAddresses, ...this.addresses].slice(-MAX_KNOWN_ADDRESS_COUNT));
  }

  /** The most recently seen address first. */
  listAddressesInSubnet(subnet: Subnet): string[] {
    return [...this.addresses].filter((address) => isInSubnet(address, subnet)).reverse();
  }
}
