import { addressToNumber } from '@/discovery/subnet';
import type { Device } from '@/types/device.types';

/** By address and then unit, so that a row stays where it is and a gateway's units stand together. */
export function inSiteOrder(devices: readonly Device[]): Device[] {
  return [...devices].sort(
    (a, b) =>
      addressToNumber(a.connection.host) - addressToNumber(b.connection.host) ||
      a.connection.port - b.connection.port ||
      a.connection.unitId - b.connection.unitId ||
      a.createdAt - b.createdAt
  );
}
