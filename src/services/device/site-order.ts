import { addressToNumber } from '@/discovery/subnet';
import type { Target } from '@/modbus/target';
import type { Device } from '@/types/device.types';

export const byAddress = (a: Target, b: Target): number =>
  addressToNumber(a.host) - addressToNumber(b.host) || a.port - b.port || a.unitId - b.unitId;

/** By address and then unit, so that a row stays where it is and a gateway's units stand together. */
export function inSiteOrder(devices: readonly Device[]): Device[] {
  return [...devices].sort(
    (a, b) => byAddress(a.connection, b.connection) || a.createdAt - b.createdAt
  );
}
