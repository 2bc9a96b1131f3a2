import * as z from 'zod';
import { noteWriteLogChange } from '@/stores/writeLog.store';
import { WRITE_OUTCOMES, WRITE_STOPS, type WriteLogEntry } from '@/types/write.types';
import { fault as storedFault, instant, jsonCell, optionalText, withinLimits } from '../app/cells';
import { OF_DEVICES, readRows } from '../app/rows.service';
import { putRow } from '../app/storage.service';

const writeLogRow: z.ZodType<WriteLogEntry> = z.object({
  id: z.string(),
  deviceId: z.string(),
  planId: optionalText,
  table: z.enum(['coil', 'holding']),
  address: withinLimits('address'),
  point: optionalText,
  oldValue: z.string(),
  newValue: z.string(),
  oldWords: optionalText,
  words: optionalText,
  functionCode: z.int().nullable(),
  isAcknowledged: z.int().nullable(),
  fault: jsonCell(storedFault).nullable(),
  stop: z.enum(WRITE_STOPS).nullable(),
  result: z.enum(['ok', 'mismatch', 'error']),
  outcome: z.enum(WRITE_OUTCOMES),
  readBack: optionalText,
  at: instant,
});

const SPARES = { fault: null, stop: null };

export async function logWrite({ fault, ...entry }: WriteLogEntry): Promise<void> {
  await putRow('writeLog', { ...entry, fault: fault && JSON.stringify(fault) });
  noteWriteLogChange();
}

/** The newest first. */
export function loadWriteLog(
  deviceId: string,
  limit: number,
  offset: number
): Promise<WriteLogEntry[]> {
  return readRows('writeLog', writeLogRow, {
    clause: 'WHERE deviceId = ? ORDER BY rowid DESC LIMIT ? OFFSET ?',
    params: [deviceId, limit, offset],
    spares: SPARES,
  });
}

/** The newest first. */
export function loadAllWrites(deviceIds: string[]): Promise<WriteLogEntry[]> {
  return readRows('writeLog', writeLogRow, {
    clause: `WHERE ${OF_DEVICES} ORDER BY rowid DESC`,
    params: [JSON.stringify(deviceIds)],
    spares: SPARES,
  });
}
