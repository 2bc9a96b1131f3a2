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

export function isOnSubnet(host: string, subnet: Subnet): boolean {
  const [first, last] = subnetBounds(subnet);
  const value = addressToNumber(host);
  return value >= first && value <= last;
}
