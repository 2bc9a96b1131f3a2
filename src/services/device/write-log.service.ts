import type { Fault } from '@/modbus/errors';
import { noteWriteLogChange } from '@/stores/writeLog.store';
import type { WriteLogEntry } from '@/types/write.types';
import { putRow, storage } from '../app/storage.service';

type WriteLogRow = Omit<WriteLogEntry, 'fault'> & { fault: string | null };

function fromRow({ fault, ...row }: WriteLogRow): WriteLogEntry {
  return { ...row, fault: fault === null ? null : (JSON.parse(fault) as Fault) };
}

export async function logWrite({ fault, ...entry }: WriteLogEntry): Promise<void> {
  await putRow<WriteLogRow>('writeLog', { ...entry, fault: fault && JSON.stringify(fault) });
  noteWriteLogChange();
}

/** The newest first. */
export async function loadWriteLog(
  deviceId: string,
  limit: number,
  offset: number
): Promise<WriteLogEntry[]> {
  const rows = await storage().getAllAsync<WriteLogRow>(
    'SELECT * FROM writeLog WHERE deviceId = ? ORDER BY rowid DESC LIMIT ? OFFSET ?',
    [deviceId, limit, offset]
  );
  return rows.map(fromRow);
}
