import * as z from 'zod';
import { isState, type ReadFailure, type Summary } from '@/overview/health';
import { PART_ROLES } from '@/overview/part';
import type { State } from '@/points/roles';
import {
  changeSummary,
  findSummary,
  setSummaries,
  type DeviceSummary,
} from '@/stores/summaries.store';
import { instant, jsonCell, textThat } from '../app/cells';
import { readRows } from '../app/rows.service';
import { putRow } from '../app/storage.service';

/** While only the figure moves, a poll is stored no more often than this. */
const STORE_STEP_MS = 60000;

const summaryCell: z.ZodType<Summary> = z.object({
  role: z.enum(PART_ROLES),
  figure: z.number().nullable(),
  state: textThat<State>(isState).nullable(),
  alarms: z.array(z.string()),
  hasOldAlarms: z.boolean().optional(),
  charge: z.number().optional(),
  readAt: instant,
});
const summaryRow = z.object({
  id: z.string(),
  summary: jsonCell(summaryCell.nullable()),
  isPaused: z.int(),
});

const stored = new Map<string, Summary | null>();

export async function loadSummaries(): Promise<void> {
  const rows = await readRows('summaries', summaryRow);
  const entries = rows.map(({ id, summary, isPaused }): [string, DeviceSummary] => [
    id,
    { summary, isPaused: isPaused === 1, failure: null },
  ]);
  stored.clear();
  setSummaries(Object.fromEntries(entries));
}

async function store(id: string): Promise<void> {
  const { summary, isPaused } = findSummary(id);
  stored.set(id, summary);
  await putRow('summaries', { id, summary: JSON.stringify(summary), isPaused: Number(isPaused) });
}

/** Stores the latest summary, unless it is stored already. A full disk must not spoil a reading. */
export async function flushSummary(id: string): Promise<void> {
  if (stored.has(id) && stored.get(id) !== findSummary(id).summary) await store(id).catch(() => {});
}

const newsOf = ({ state, alarms, hasOldAlarms, figure }: Summary): string =>
  JSON.stringify([state, alarms, hasOldAlarms, figure === null]);

export async function noteSummary(id: string, summary: Summary | null): Promise<void> {
  changeSummary(id, { summary, failure: null });
  const before = stored.get(id);
  const isMinor =
    summary && before
      ? newsOf(summary) === newsOf(before) &&
        Math.abs(summary.readAt - before.readAt) < STORE_STEP_MS
      : summary === before;
  if (!isMinor) await store(id).catch(() => {});
}

export async function forgetSummary(id: string): Promise<void> {
  if (findSummary(id).summary) await noteSummary(id, null);
}

export function noteFailure(id: string, kind: ReadFailure): void {
  changeSummary(id, { failure: { kind, at: Date.now() } });
}

export function setPaused(id: string, isPaused: boolean): Promise<void> {
  changeSummary(id, { isPaused });
  return store(id);
}
