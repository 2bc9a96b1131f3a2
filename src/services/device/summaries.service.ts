import * as z from 'zod';
import { isState, READ_FAILURES, type ReadFailure, type Summary } from '@/overview/health';
import { PART_ROLES } from '@/overview/part';
import type { State } from '@/points/roles';
import type { Device } from '@/types/device.types';
import { instant, jsonCell, textThat } from '../app/cells';
import { readRows } from '../app/rows.service';
import { batched } from '../app/storage.service';

/** What is remembered of a device's overview over a restart. */
export interface DeviceSummary {
  summary: Summary | null;
  /** `at` is when it began. */
  failure: { kind: ReadFailure; at: number } | null;
  isPaused: boolean;
}

export const NO_SUMMARY: DeviceSummary = { summary: null, failure: null, isPaused: false };

/** A failure no longer counts once the device has been seen, as by Connect or a scan. */
export function failureOf(device: Device, { summary, failure }: DeviceSummary): ReadFailure | null {
  // A device that refuses its figures is seen all the while.
  const isRefusing = failure?.kind === 'unreadable' && summary !== null;
  return failure && (isRefusing || failure.at >= device.lastSeen) ? failure.kind : null;
}

/** While only the figure moves, a poll is stored no more often than this. */
const STORE_STEP_MS = 60000;

const summaryCell: z.ZodType<Summary> = z.object({
  role: z.enum(PART_ROLES),
  figure: z.number().nullable(),
  state: textThat<State>(isState).nullable(),
  alarms: z.array(z.string()),
  hasOldAlarms: z.boolean().optional(),
  charge: z.number().optional(),
  note: z
    .union([
      z.object({ id: z.literal('phase-opposed'), phase: z.int() }),
      z.object({ id: z.literal('input-idle'), inputs: z.array(z.int()) }),
    ])
    .optional(),
  readAt: instant,
});
const failureCell = z.object({
  kind: z.enum(READ_FAILURES),
  at: instant,
});
const summaryRow = z.object({
  id: z.string(),
  summary: jsonCell(summaryCell.nullable()),
  failure: jsonCell(failureCell.nullable()),
  isPaused: z.int().transform(Boolean),
});

export function readSummaries(siteId: string): Promise<(DeviceSummary & { id: string })[]> {
  const clause = 'WHERE id IN (SELECT id FROM devices WHERE siteId = ?)';
  return readRows('summaries', summaryRow, { clause, params: [siteId] });
}

/** Leaves out what moves with every poll. */
const newsOf = ({ summary, failure }: DeviceSummary): string =>
  JSON.stringify([
    summary && { ...summary, figure: summary.figure === null, charge: 0, readAt: 0 },
    failure,
  ]);

const putSummary = batched(
  `INSERT OR REPLACE INTO summaries (id, summary, failure, isPaused)
   SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
   WHERE value ->> 0 IN (SELECT id FROM devices)`
);

/** Stores one device's summary: news at once, and a figure that only moves now and then. */
export class SummaryKeeper {
  private stored?: { news: string; at: number };
  private unstored?: DeviceSummary;

  constructor(private readonly id: string) {}

  keep(latest: DeviceSummary): void {
    this.unstored = latest;
    const isMinor =
      this.stored?.news === newsOf(latest) && Math.abs(Date.now() - this.stored.at) < STORE_STEP_MS;
    if (!isMinor) void this.flush();
  }

  /** A full disk must not spoil a reading. */
  async flush(): Promise<void> {
    if (this.unstored) await this.store(this.unstored).catch(() => {});
  }

  store(latest: DeviceSummary): Promise<void> {
    this.unstored = undefined;
    this.stored = { news: newsOf(latest), at: Date.now() };
    const { summary, failure, isPaused } = latest;
    return putSummary([
      this.id,
      JSON.stringify(summary),
      JSON.stringify(failure),
      Number(isPaused),
    ]);
  }
}
