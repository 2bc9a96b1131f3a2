import type { Role } from '@/points/roles';
import type { ReadFailure } from '../health';
import { freshPartsOf, type Part } from '../part';
import { invertersOf, inverterSum } from '../site/site-device';

/** What one read of a device's overview gave. */
export interface Reading {
  at: number;
  parts: readonly Part[];
  failure: ReadFailure | null;
}

/** Decimals with the device's resolution, each in its role's unit. */
export type PlainFigures = Partial<Record<Role, string>>;

/** These say by their name whose they are, unlike a second part's `power`. */
const OF_OTHER_PARTS: string[] = ['grid-power', 'charge', 'battery-power'] satisfies Role[];

/** A device's fresh figures on one line: its first part's, its grid power and its battery. */
export function figuresOf({ parts, failure }: Omit<Reading, 'at'>): PlainFigures {
  if (failure) return {};
  const fresh = freshPartsOf(parts);
  const figures: PlainFigures = {};
  for (const { key, values } of fresh) {
    for (const [role, figure] of Object.entries(values)) {
      if (figure && (key === parts[0]?.key || OF_OTHER_PARTS.includes(role)))
        figures[role as Role] ??= figure.shown ?? figure.exact;
    }
  }
  const inverters = invertersOf(parts).length;
  if (inverters > 1) {
    for (const role of ['power', 'energy'] as const) {
      const sum = invertersOf(fresh).length === inverters ? inverterSum(fresh, role) : null;
      if (sum === null) delete figures[role];
      else figures[role] = sum;
    }
  }
  delete figures.rating;
  return figures;
}
