import { t } from '@/i18n';
import type { ListProblem } from '@/maps/lists/list';
import { checkMapFileSize, mapNameOf, parseMapFile } from '@/maps/map-file';
import { MAX_MAP_ROWS, mergeRows, type MapRow } from '@/maps/map-row';
import { mapSource } from '@/maps/map-source';
import { faultOf } from '@/modbus/errors';
import type { RegisterRange } from '@/modbus/tables';
import { pickFile } from '@/platform/files';
import type { PointReading } from '@/points/decode';
import { rangeSource } from '@/points/range-source';
import { refusalOf } from '@/points/refusal';
import { namedValuesOf, useMaps, type CustomMap, type PickedList } from '@/stores/maps.store';
import { useEntitlement } from '@/stores/settings.store';
import { JobQueue } from '@/utils/queue';
import { ok, type Result } from '@/utils/result';
import { readRows } from '../app/rows.service';
import { deleteRow, putRow } from '../app/storage.service';
import { readPoints } from '../device/session.service';
import { customMapRow, namedValuesRow } from './stored-map';

// One change at a time, so that two quick saves do not each start from the same list.
const changes = new JobQueue();

export async function loadMaps(): Promise<void> {
  const named = await readRows('namedValues', namedValuesRow);
  const byDevice = Object.fromEntries(named.map(({ id, rows }) => [id, rows]));
  useMaps.getState().setAll(byDevice, await readRows('customMaps', customMapRow));
}

function changeValues(id: string, change: (rows: readonly MapRow[]) => MapRow[]): Promise<void> {
  return changes.run(async () => {
    const rows = change(namedValuesOf(id));
    if (rows.length > MAX_MAP_ROWS) throw new Error(t.maps.tooMany(MAX_MAP_ROWS));
    await putRow('namedValues', { id, rows: JSON.stringify(rows) });
    useMaps.getState().setNamedValues(id, rows);
  });
}

/** Each row replaces the device's value of the same name. */
export function addValues(deviceId: string, added: readonly MapRow[]): Promise<void> {
  return changeValues(deviceId, (rows) => mergeRows(rows, added));
}

export function replaceValue(deviceId: string, name: string, row: MapRow): Promise<void> {
  return changeValues(deviceId, (rows) => rows.map((each) => (each.name === name ? row : each)));
}

export function removeValue(deviceId: string, name: string): Promise<void> {
  return changeValues(deviceId, (rows) => rows.filter((each) => each.name !== name));
}

export function removeAllValues(deviceId: string): Promise<void> {
  return changeValues(deviceId, () => []);
}

/** Reads all of a device's named values afresh. It sends nothing where there are none. */
export async function readNamedValues(id: string, signal: AbortSignal): Promise<PointReading[]> {
  const rows = namedValuesOf(id);
  return rows.length === 0 ? [] : readPoints(id, mapSource({ rows }), signal);
}

/** One request. Null where the device says that it has no such registers. */
export async function readWords(
  id: string,
  range: RegisterRange,
  signal: AbortSignal
): Promise<number[] | null> {
  try {
    const readings = await readPoints(id, rangeSource(range, 'hex'), signal);
    return readings.flatMap(({ words }) => words ?? []);
  } catch (error) {
    if (refusalOf(faultOf(error)) === 'stated') return null;
    throw error;
  }
}

/** Lets the user choose a file, and checks it. Null when they back out. */
export async function pickList(): Promise<Result<PickedList, ListProblem> | null> {
  const file = useEntitlement.getState().plus ? await pickFile() : null;
  if (!file) return null;
  const size = checkMapFileSize(file.size);
  const list = size.ok ? parseMapFile(await file.bytes(), file.name) : size;
  return list.ok ? ok({ name: mapNameOf(file.name), list: list.value }) : list;
}

export async function saveCustomMap(map: CustomMap): Promise<void> {
  await putRow('customMaps', { ...map, rows: JSON.stringify(map.rows) });
  useMaps.getState().putCustomMap(map);
}

export async function deleteCustomMap(id: string): Promise<void> {
  await deleteRow('customMaps', id);
  useMaps.getState().removeCustomMap(id);
}
