import type { Target } from '@/modbus/target';
import { findDevice } from '@/stores/devices.store';
import { titleOf } from '@/sunspec/identity';
import { pool } from '../app/network.service';
import { deleteDevice, updateDevice } from './devices.service';
import { requireDevice, sessionOf } from './session.service';
import { loadWriteLog } from './write-log.service';

/** The device keeps its identity, so whatever answers at the new address is checked against it. */
export async function changeConnection(id: string, connection: Target): Promise<void> {
  const before = requireDevice(id).connection;
  await updateDevice(id, () => ({ connection }));
  sessionOf(id).forget();
  // A new pause takes effect only on a new connection.
  await pool.release(before);
}

/** Deletes a device that was only a step on the way to another unit: no name, identity or writes. */
export async function deleteIfEmpty(id: string): Promise<void> {
  const device = findDevice(id);
  if (!device || device.name !== null || device.listing.kind !== 'modbus') return;
  const isEmpty = titleOf(device.identity) === '' && (await loadWriteLog(id, 1, 0)).length === 0;
  if (isEmpty) await deleteDevice(id);
}
