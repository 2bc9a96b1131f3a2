import type { ReadFailure } from '../health';
import { freshPartsOf } from '../part';
import { standingsOf, type Peer, type Standing } from './peers';
import { hasBattery, inverterSum, isFresh, type SiteDevice } from './site-device';

/** At dusk inverters differ by any factor, so under these nothing is compared. */
const DUSK_SHARE_OF_RATING = 0.1;
const DUSK_WATTS = 500;
/** A cloud crosses a field unevenly, so a watch needs this many rounds to change its mind. */
const STEADY_ROUNDS = 3;

type Trouble =
  | { id: 'no-answer'; failure: ReadFailure }
  /** With no alarms, its state is `fault`. */
  | { id: 'alarm'; alarms: string[] }
  | { id: 'limited' }
  /** In W. */
  | ({ id: 'below-peers' } & Standing);

/** Why a device needs attention. `isOld` marks an alarm or a limit that is only the last one known. */
export type SiteFinding = Trouble & { deviceId: string; isOld: boolean };

const MOST_URGENT_FIRST: SiteFinding['id'][] = ['alarm', 'below-peers', 'limited', 'no-answer'];

export const byUrgency = (a: SiteFinding, b: SiteFinding): number =>
  MOST_URGENT_FIRST.indexOf(a.id) - MOST_URGENT_FIRST.indexOf(b.id);

function ownTrouble(device: SiteDevice): Trouble | null {
  if (device.failure) return { id: 'no-answer', failure: device.failure };
  const parts = device.isOld ? device.parts : freshPartsOf(device.parts);
  const alarms = [...new Set(parts.flatMap((part) => part.alarms.map(({ id }) => id)))];
  const states = parts.map(({ state }) => state);
  if (alarms.length > 0 || states.includes('fault')) return { id: 'alarm', alarms };
  return device.isLimited || states.includes('limited') ? { id: 'limited' } : null;
}

/** A hybrid's AC power follows its battery and the house, not the sun. */
function asPeer(device: SiteDevice): Peer[] {
  if (!isFresh(device) || hasBattery(device.parts)) return [];
  const power = inverterSum(freshPartsOf(device.parts), 'power');
  return power === null ? [] : [{ id: device.id, identity: device.identity, value: Number(power) }];
}

function lowTrouble(
  device: SiteDevice,
  standing: Standing | undefined,
  all: readonly SiteDevice[]
): Trouble | null {
  if (!standing?.isLow) return null;
  // One whose nameplate could not be read has that of its model.
  const typical = all.find(({ id }) => id === standing.typicalId) ?? device;
  const rating = inverterSum(device.parts, 'rating') ?? inverterSum(typical.parts, 'rating');
  const dusk = DUSK_SHARE_OF_RATING * Number(rating) || DUSK_WATTS;
  return standing.median < dusk ? null : { id: 'below-peers', ...standing };
}

/** At most one for each device, the most urgent first. */
export function findingsOf(devices: readonly SiteDevice[]): SiteFinding[] {
  const own = devices.map(ownTrouble);
  const standings = standingsOf(devices.filter((_, index) => !own[index]).flatMap(asPeer));
  return devices
    .flatMap((device, index) => {
      const trouble = own[index] ?? lowTrouble(device, standings.get(device.id), devices);
      const isOld = !device.failure && !!device.isOld;
      return trouble ? { ...trouble, deviceId: device.id, isOld } : [];
    })
    .sort(byUrgency);
}

export interface SteadyFindings {
  findings: SiteFinding[];
  /** By device: the rounds in a row that disagreed with `findings` on whether it is low. */
  doubts?: Record<string, number>;
}

/** Takes in one round of a watch. Only `below-peers` is slow to come and to go. */
export function afterRound(before: SteadyFindings, round: readonly SiteFinding[]): SteadyFindings {
  const lowIn = (findings: readonly SiteFinding[]): Map<string, SiteFinding> =>
    new Map(findings.flatMap((each) => (each.id === 'below-peers' ? [[each.deviceId, each]] : [])));
  const [shown, seen] = [lowIn(before.findings), lowIn(round)];
  const findings: SiteFinding[] = round.filter(({ id }) => id !== 'below-peers');
  const troubled = new Set(findings.map(({ deviceId }) => deviceId));
  const doubts: Record<string, number> = {};

  for (const [id, latest] of new Map([...shown, ...seen])) {
    if (troubled.has(id)) continue;
    const doubt = shown.has(id) === seen.has(id) ? 0 : (before.doubts?.[id] ?? 0) + 1;
    const isSettled = doubt === 0 || doubt === STEADY_ROUNDS;
    if (!isSettled) doubts[id] = doubt;
    if ((isSettled ? seen : shown).has(id)) findings.push(latest);
  }
  return { findings: findings.sort(byUrgency), doubts };
}
