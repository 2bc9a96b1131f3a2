import * as z from 'zod';
import { LIMIT_ROLES } from '@/limit/controls';
import { PROOFS } from '@/limit/proof';
import { LIMIT_ENDS, LIMIT_STAGES, type PowerLimit, type PowerLimits } from '@/limit/record';
import { limitsOf, useLimits } from '@/stores/limits.store';
import { instant, jsonCell } from '../app/cells';
import { readRows } from '../app/rows.service';
import { putRow } from '../app/storage.service';

/** For each device. Older limits stay in its write log. */
const MAX_LIMITS = 50;

const values = z.partialRecord(z.enum(LIMIT_ROLES), z.number());
const limit: z.ZodType<PowerLimit> = z.object({
  control: z.string(),
  percent: z.number(),
  seconds: z.number(),
  fullWatts: z.number().nullable(),
  wattsBefore: z.number().nullable(),
  setAt: instant,
  stage: z.enum(LIMIT_STAGES),
  found: values,
  wanted: values,
  before: values,
  seen: values,
  proof: z.object({ kind: z.enum(PROOFS), at: instant }),
  end: z.object({ kind: z.enum(LIMIT_ENDS), at: instant }).nullable(),
});
const limitsRow = z.object({ id: z.string(), limits: jsonCell(z.array(limit)) });

export async function loadLimits(): Promise<void> {
  const rows = await readRows('powerLimits', limitsRow);
  useLimits.setState(Object.fromEntries(rows.map(({ id, limits }) => [id, limits])), true);
}

/** They show at once, and stay shown if storing them fails. */
export async function saveLimits(id: string, limits: PowerLimits): Promise<void> {
  if (limits === limitsOf(id)) return;
  const kept = limits.slice(-MAX_LIMITS);
  useLimits.setState({ [id]: kept });
  await putRow('powerLimits', { id, limits: JSON.stringify(kept) });
}

/** For news of a limit. A full disk must not spoil a reading, or hide what became of a write. */
export function noteLimits(
  id: string,
  change: (limits: PowerLimits) => PowerLimits
): Promise<void> {
  return saveLimits(id, change(limitsOf(id))).catch(() => {});
}
