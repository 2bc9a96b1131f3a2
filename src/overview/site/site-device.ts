import Big from 'big.js';
import type { Role } from '@/points/roles';
import type { Identity } from '@/sunspec/identity';
import type { ReadFailure } from '../health';
import type { Part } from '../part';

/** A device, saved or only found, as the site's total and findings see it. */
export interface SiteDevice {
  id: string;
  identity: Pick<Identity, 'manufacturer' | 'modelName'>;
  /** As last read. */
  parts: readonly Part[];
  /** Why its latest read gave nothing. */
  failure?: ReadFailure | null;
  /** Its last read was before the current round. */
  isOld?: boolean;
  /** Known to be an inverter without a reading, so that the total can say that it is missing. */
  isInverter?: boolean;
  /** A power limit that was set from this phone is in force, whatever its state says. */
  isLimited?: boolean;
}

export const invertersOf = (parts: readonly Part[]): Part[] =>
  parts.filter(({ role }) => role === 'inverter');

export const hasBattery = (parts: readonly Part[]): boolean =>
  parts.some(({ role }) => role === 'battery');

/** Null for no terms, since unknown is not zero. */
export function exactSum(terms: readonly string[]): string | null {
  if (terms.length === 0) return null;
  return terms.reduce((sum, term) => sum.plus(term), new Big(0)).toFixed();
}

/** One figure, summed over the inverters in a device. Null unless each of them gives it. */
export function inverterSum(parts: readonly Part[], role: Role): string | null {
  const inverters = invertersOf(parts);
  const terms = inverters.flatMap(({ values }) => values[role]?.exact ?? []);
  return terms.length === inverters.length ? exactSum(terms) : null;
}

export const isFresh = ({ failure, isOld }: SiteDevice): boolean => !failure && !isOld;
