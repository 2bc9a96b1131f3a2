import type { Target } from '@/modbus/target';
import type { Device } from '@/types/device.types';
import { pool } from '../app/network.service';
import { updateDevice } from './devices.service';
import { moveToHost } from './saving.service';
import { requireDevice, sessionOf } from './session.service';

/** The device keeps its identity, so whatever answers at the new address is checked against it. */
export async function changeConnection(
  id: string,
  connection: Target,
  neighbours: Device[] = []
): Promise<void> {
  const before = requireDevice(id).connection;
  await updateDevice(id, () => ({ connection }));
  await moveToHost(neighbours, connection);
  sessionOf(id).forget();
  // A new pause takes effect only on a new connection.
  await pool.release(before);
}
