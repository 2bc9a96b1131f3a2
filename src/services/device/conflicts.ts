import type { FoundDevice } from '@/discovery/checks/checks';
import type { Device } from '@/types/device.types';
import { isSavedAt, likenessOf, matchAll, neighboursOf, type Match } from './matching';

/** What answered cannot be saved without a word from the user. */
export interface Conflict extends FoundDevice {
  kind: Exclude<Match['kind'], 'new' | 'same'>;
  saved: Device;
  /** The other units of a moved device's host, which can move with it. */
  neighbours: Device[];
}

/**
 * `same` gives the saved device the finding and its address, and `move-all` takes its neighbours
 * along. `keep-saved` stores nothing.
 */
export type ConflictAnswer = 'keep-both' | 'keep-saved' | 'replace' | 'same' | 'move-all';

export function conflictsAmong(
  devices: readonly Device[],
  found: readonly FoundDevice[]
): Conflict[] {
  const matches = matchAll(devices, found);
  const accountedFor = new Set(matches.map(({ saved }) => saved));
  return found.flatMap(({ target, finding }, index) => {
    const match = matches[index];
    if (!match || match.kind === 'new' || match.kind === 'same') return [];
    const mayFollow = (neighbour: Device): boolean => {
      const connection = { ...target, unitId: neighbour.connection.unitId };
      const there = found.find((each) => isSavedAt({ connection }, each.target));
      return (
        !accountedFor.has(neighbour) && (!there || likenessOf(neighbour, there.finding) !== 'other')
      );
    };
    const neighbours = neighboursOf(devices, match.saved.connection, target).filter(mayFollow);
    return { ...match, target, finding, neighbours };
  });
}
