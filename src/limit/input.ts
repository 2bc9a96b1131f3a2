import Big from 'big.js';
import { parseNumber } from '@/points/encode';
import { stepOf } from '@/points/values';
import { fail, ok, type Result } from '@/utils/result';
import { NO_LIMIT, type LimitState } from './state';

export type LimitUnit = '%' | 'kW';
export type LimitProblem = 'not-a-number' | 'out-of-range' | 'no-rating';

/**
 * The percentage that was typed in a field of `unit`, or with a unit of its own. It is rounded down
 * to what the device can hold, since a limit must not be exceeded.
 */
export function parseLimit(
  typed: string,
  unit: LimitUnit,
  { readings: { percent: reading } }: LimitState,
  fullWatts: number | null
): Result<number, LimitProblem> {
  const text = typed.trim().toLowerCase();
  const suffix = ['%', 'kw', 'w'].find((each) => text.endsWith(each));
  const number = parseNumber(suffix ? text.slice(0, -suffix.length).trimEnd() : text);
  if (!number) return fail('not-a-number');

  let percent = number;
  if ((suffix ?? unit) !== '%') {
    if (fullWatts === null) return fail('no-rating');
    percent = number
      .times(suffix === 'w' ? 1 : 1000)
      .times(NO_LIMIT)
      .div(fullWatts);
  }
  if (percent.lt(0) || percent.gt(NO_LIMIT)) return fail('out-of-range');
  const step = reading ? stepOf(reading.slot, reading.sf ?? 0) : new Big(1);
  return ok(percent.minus(percent.mod(step)).abs().toNumber());
}

/** A percentage as the number for a field of `unit`. */
export function limitAs(unit: LimitUnit, percent: number, fullWatts: number): string {
  const inKilowatts = new Big(percent).times(fullWatts).div(NO_LIMIT).div(1000);
  return unit === '%' ? String(percent) : inKilowatts.round(2).toFixed();
}
