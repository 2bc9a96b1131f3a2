import type { Family } from '@/maps/family';
import { sizeOfType, type MapRow } from '@/maps/map-row';
import type { RegisterRange } from '@/modbus/tables';
import { BASES, SUNS, USUAL_BASE } from '../identify/probe';

/** Registers to ask a unit for. Some devices are silent outside their own map. */
export interface Landmark extends RegisterRange {
  /** The rest that the devices which serve it need after each reply. */
  restMs?: number;
}

/** Where a SunSpec device with this base has its "SunS". */
export const markerAt = (base: number): Landmark => ({
  table: 'holding',
  address: base,
  count: SUNS.length,
});

export const USUAL_MARKER = markerAt(USUAL_BASE);
export const MARKERS = BASES.map(markerAt);

type Row = Pick<MapRow, 'table' | 'address' | 'type'>;

export function landmarkOfRows([row]: readonly Row[]): Landmark | undefined {
  return row && { table: row.table, address: row.address, count: sizeOfType(row.type) };
}

export function landmarkOfFamily({ nameplate, restMs }: Family): Landmark | undefined {
  const landmark = landmarkOfRows(nameplate);
  return landmark && { ...landmark, restMs };
}

export const isSameLandmark = (a: Landmark, b: Landmark): boolean =>
  a.table === b.table && a.address === b.address && a.count === b.count;

export const isAmong = (landmark: Landmark, others: readonly Landmark[]): boolean =>
  others.some((other) => isSameLandmark(landmark, other));

/** In the same order, each once. */
export function distinct(landmarks: readonly (Landmark | undefined)[]): Landmark[] {
  return landmarks
    .filter((landmark) => landmark !== undefined)
    .filter((landmark, index, all) => !isAmong(landmark, all.slice(0, index)));
}
