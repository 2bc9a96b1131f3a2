import { parseRange } from '@/discovery/input';
import { OtherDevice } from '@/session/errors';
import { USUAL_RANGES } from '@/snapshot/raw-ranges';
import { partsOf, readDevice, type DeviceReading, type PartProblem } from '@/snapshot/read-device';
import { snapshotOf } from '@/snapshot/snapshot';
import { useEnvironment } from '@/stores/environment.store';
import { namedValuesOf } from '@/stores/maps.store';
import { trafficWith } from '@/stores/traffic.store';
import { onLocalNetwork } from '../app/network.service';
import { definitionOf } from '../library/models.service';
import { refreshDevice } from './refresh.service';
import { lastRequestOf } from './registers.service';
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
  /** How many words an anonymous one withholds because their meaning is unknown. */
  unknownWords: number;
}

const hasMet = (kind: PartProblem['kind'], reading: DeviceReading): boolean =>
  partsOf(reading).some(({ problem }) => problem?.kind === kind);

/**
 * Reads a saved device afresh. One that is silent still gives a snapshot, for its traffic. Rejects
 * when another device answers.
 */
export async function takeSnapshot(
  id: string,
  { isAnonymous, signal = new AbortController().signal, onProgress }: SnapshotOptions
): Promise<TakenSnapshot> {
  const takenAt = Date.now();
  const read = (): Promise<DeviceReading> => {
    const device = requireDevice(id);
    const browsed = parseRange(lastRequestOf(device));
    const plan = {
      listing: device.listing,
      definitionOf,
      namedRows: namedValuesOf(id),
      rawRanges: device.lastRequest && browsed.ok ? [browsed.value, ...USUAL_RANGES] : USUAL_RANGES,
      signal,
      onProgress,
    };
    return onLocalNetwork(() => readDevice(sessionOf(id), plan), signal);
  };
  const relist = async (): Promise<boolean> =>
    useEnvironment.getState().online && (await refreshDevice(id, signal)).kind === 'refreshed';

  if (requireDevice(id).listing.partial) await relist();
  let reading = await read();
  if (hasMet('moved', reading) && (await relist())) reading = await read();
  if (hasMet('other-device', reading)) throw new OtherDevice();

  const device = requireDevice(id);
  const traffic = trafficWith(device.connection.host);
  const parts = partsOf(reading);
  const snapshot = snapshotOf(reading, { device, traffic, takenAt, isAnonymous });
  return {
    json: JSON.stringify(snapshot, null, 1),
    unknownWords: snapshot.unknownWordsWithheld ?? 0,
    unreadCount: parts.filter(({ problem }) => problem).length,
    partCount: parts.length,
  };
}
