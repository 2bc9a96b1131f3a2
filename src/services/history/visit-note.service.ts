import * as z from 'zod';
import { currentSite } from '@/stores/sites.store';
import { sortableDate } from '@/utils/time';
import { readRows } from '../app/rows.service';
import { putRow } from '../app/storage.service';

export const MAX_NOTE_LENGTH = 2000;

const noteRow = z.object({ day: z.iso.date(), note: z.string() });

/** Today's, so that the last visit's note does not go out with this one's report. */
export async function loadVisitNote(): Promise<string> {
  const query = { clause: 'WHERE id = ?', params: [currentSite().id] };
  const [row] = await readRows('visitNotes', noteRow, query);
  return row?.day === sortableDate(Date.now()) ? row.note : '';
}

export function saveVisitNote(note: string): Promise<void> {
  return putRow('visitNotes', { id: currentSite().id, day: sortableDate(Date.now()), note });
}
