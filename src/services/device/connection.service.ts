import type { Target } from '@/modbus/target';
import { findDevice } from '@/stores/devices.store';
import { namedValuesOf } from '@/stores/maps.store';
import { titleOf } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { pool } from '../app/network.service';
import { deleteDevice, updateDevice } from './devices.service';
import { isSavedAt } from './matching';
import { requireDevice, sessionOf } from './session.service';
import { loadWriteLog } from '../write/write-log.service';

/** The device keeps its identity, so whatever answers at the new address is checked against it. */
export async function changeConnection(id: string, connection: Target): Promise<void> {
  const before = requireDevice(id).connection;
  await updateDevice(id, () => ({ connection }));
  sessionOf(id).forget();
  // A new pause takes effect only on a new connection.
  await pool.release(before);
}

/** Deletes a device that was only a step on the way to `reached`, unless the user has put work in it. */
export async function deleteIfEmpty(id: string, reached: Device): Promise<void> {
  const device = findDevice(id);
  if (!device || device.listing.kind !== 'modbus' || isSavedAt(device, reached.connection)) return;
  const isKnown = device.name !== null || titleOf(device.identity) !== '';
  if (isKnown || namedValuesOf(id).length > 0) return;
  if ((await loadWriteLog(id, 1, 0)).length === 0) await deleteDevice(id);
}
