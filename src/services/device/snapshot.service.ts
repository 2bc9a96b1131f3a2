import { partsOf, readDevice, type DeviceReading } from '@/snapshot/read-device';
import { snapshotOf } from '@/snapshot/snapshot';
import { namedValuesOf } from '@/stores/maps.store';
import { trafficWith } from '@/stores/traffic.store';
import { onLocalNetwork } from '../app/network.service';
import { definitionOf } from '../library/models.service';
import { refreshDevice } from './refresh.service';
import { requireDevice, sessionOf } from './session.service';

export interface SnapshotOptions {
  /** Leaves out the device's name, its serial numbers and its addresses. */
  isAnonymous: boolean;
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

export interface TakenSnapshot {
  json: string;
  /** How many of the device's models and maps could not be read. The file marks them. */
  unreadCount: number;
  partCount: number;
}

/** Reads a saved device afresh. One that is silent still gives a snapshot, for its traffic. */
export async function takeSnapshot(
  id: string,
  { isAnonymous, signal = new AbortController().signal, onProgress }: SnapshotOptions
): Promise<TakenSnapshot> {
  const takenAt = Date.now();
  const read = (): Promise<DeviceReading> => {
    const { listing } = requireDevice(id);
    const plan = { listing, definitionOf, namedRows: namedValuesOf(id), signal, onProgress };
    return onLocalNetwork(() => readDevice(sessionOf(id), plan), signal);
  };
  let reading = await read();
  const hasMoved = reading.models.some(({ problem }) => problem?.kind === 'moved');
  if (hasMoved && (await refreshDevice(id, signal)).kind === 'refreshed') reading = await read();

  const device = requireDevice(id);
  const traffic = trafficWith(device.connection.host);
  const parts = partsOf(reading);
  return {
    json: JSON.stringify(snapshotOf(reading, { device, traffic, takenAt, isAnonymous }), null, 1),
    unreadCount: parts.filter(({ problem }) => problem).length,
    partCount: parts.length,
  };
}
