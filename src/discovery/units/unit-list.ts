import { fail, ok, type Result } from '@/utils/result';
import { LIMITS } from '../input';
import { BROADCAST_UNIT, LAST_SERIAL_UNIT } from '../usual';

export const SWEEP_LIMITS = { min: BROADCAST_UNIT + 1, max: LIMITS.unitId.max };

export type UnitListProblem =
  { kind: 'empty' } | { kind: 'not-a-unit' | 'out-of-range' | 'reversed'; part: string };

const unitsFrom = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Every unit ID that a serial bus can hold. */
export const ALL_UNITS = unitsFrom(SWEEP_LIMITS.min, LAST_SERIAL_UNIT);

/** Reads a list such as `1-12,31` into ascending unit IDs, each once. */
export function parseUnitList(text: string): Result<number[], UnitListProblem> {
  const parts = text
    .normalize('NFKC')
    // A phone's keyboard turns a typed hyphen into a dash.
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .split('-')
    .map((piece) => piece.trim())
    .join('-')
    .split(/[\s,;]+/)
    .filter(Boolean);
  if (parts.length === 0) return fail({ kind: 'empty' });

  const units = new Set<number>();
  for (const part of parts) {
    const [, from, to = from] = /^(\d+)(?:-(\d+))?$/.exec(part) ?? [];
    if (from === undefined) return fail({ kind: 'not-a-unit', part });
    const [first, last] = [Number(from), Number(to)];
    if (Math.min(first, last) < SWEEP_LIMITS.min || Math.max(first, last) > SWEEP_LIMITS.max)
      return fail({ kind: 'out-of-range', part });
    if (first > last) return fail({ kind: 'reversed', part });
    unitsFrom(first, last).forEach((unitId) => units.add(unitId));
  }
  return ok([...units].sort((a, b) => a - b));
}

/** The shortest list that `parseUnitList` reads as these ascending unit IDs. */
export function formatUnitList(units: readonly number[]): string {
  const runs: [first: number, last: number][] = [];
  for (const unitId of units) {
    const run = runs.at(-1);
    if (run?.[1] === unitId - 1) run[1] = unitId;
    else runs.push([unitId, unitId]);
  }
  return runs.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join(',');
}
