/** The phone's own place on a Wi-Fi network, as dotted quads. */
export interface Subnet {
  address: string;
  netmask: string;
}

export function addressToNumber(address: string): number {
  return address.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

export function numberToAddress(value: number): string {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff).join('.');
}

/** The network and broadcast addresses. */
export function subnetBounds({ address, netmask }: Subnet): [first: number, last: number] {
  const mask = addressToNumber(netmask);
  const first = (addressToNumber(address) & mask) >>> 0;
  return [first, (first | ~mask) >>> 0];
}

export interface HostRange {
  start: string;
  end: string;
}

export function hostsOf(subnet: Subnet): HostRange {
  const [network, broadcast] = subnetBounds(subnet);
  // A /31 or /32 has no network or broadcast address to leave out.
  const margin = broadcast - network > 1 ? 1 : 0;
  return { start: numberToAddress(network + margin), end: numberToAddress(broadcast - margin) };
}

export function isOnSubnet(host: string, subnet: Subnet): boolean {
  const [first, last] = subnetBounds(subnet);
  const value = addressToNumber(host);
  return value >= first && value <= last;
}
