import { groupBy } from '@/utils/group';
import type { SiteDevice } from './site-device';

/** Fewer inverters than this have no typical one. */
const MIN_PEERS = 4;
const LOW_SHARE = 0.75;

export const isLowBeside = (value: number, typical: number): boolean => value < LOW_SHARE * typical;

/** An inverter with the figure to compare: its power, or its yield. */
export interface Peer extends Pick<SiteDevice, 'id' | 'identity'> {
  value: number;
}

/** How one inverter stands among those of its make and model. */
export interface Standing {
  value: number;
  median: number;
  /** How many it was compared with. */
  others: number;
  /** The peer in the middle, to show beside a low one. */
  typicalId: string;
  isLow: boolean;
}

function groupsOf(peers: readonly Peer[]): Peer[][] {
  const groups = groupBy(
    peers.filter(({ identity }) => identity.manufacturer && identity.modelName),
    ({ identity }) => JSON.stringify([identity.manufacturer, identity.modelName])
  );
  return [...groups.values()].filter((group) => group.length >= MIN_PEERS);
}

/** By device. One that has too few peers has no standing. */
export function standingsOf(peers: readonly Peer[]): Map<string, Standing> {
  const entries = groupsOf(peers).flatMap((group): [string, Standing][] => {
    group.sort((a, b) => a.value - b.value);
    const [below, above] = [group[(group.length - 1) >> 1], group[group.length >> 1]];
    if (!below || !above) return [];
    const median = (below.value + above.value) / 2;
    const shared = { median, others: group.length - 1, typicalId: above.id };
    return group.map(({ id, value }) => [
      id,
      { ...shared, value, isLow: isLowBeside(value, median) },
    ]);
  });
  return new Map(entries);
}
