import { markerAt } from '@/discovery/units/landmarks';
import { isOwnException } from '@/modbus/errors';
import type { Device } from '@/types/device.types';
import { onLocalNetwork, pool } from '../app/network.service';
import { landmarkOf } from './landmark';
import { isOnPort } from './matching';
import { allMonitors } from './monitors.service';

/**
 * Rejects if nothing answers at a device's address. That costs one timeout, where asking who it is
 * costs three. A generic device has no register that is sure to answer, so it passes.
 */
export async function knock(device: Device, signal: AbortSignal): Promise<void> {
  const { connection, listing } = device;
  const landmark =
    listing.base === null ? listing.map && landmarkOf(device) : markerAt(listing.base);
  if (!landmark) return;
  // On a new connection, each of a gateway's living units would have to name itself again.
  const keepsConnection = allMonitors().some(
    (other) => other.device.id !== device.id && isOnPort(other.device, connection) && !other.failure
  );
  const ask = (): Promise<unknown> =>
    pool.run(connection, { signal, isBackground: true, purpose: 'identify' }, (client) =>
      client.read(connection.unitId, landmark, { keepsConnection })
    );
  await onLocalNetwork(ask, signal).catch((error: unknown) => {
    if (!isOwnException(error)) throw error;
  });
}
