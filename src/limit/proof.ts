/** How far an inverter may stray from its limit, as a share of its full power. */
const TOLERANCE = 0.02;
/** Power that comes down to the limit later than this may have done so with the sun. */
const SETTLE_MS = 120000;

export const PROOFS = [
  /** Not every write is known to have been stored. */
  'unconfirmed',
  /** In the registers, and no more is known. */
  'stored',
  'device-says',
  'power-fell',
  'power-above',
  /** The power was under the limit before it was set. */
  'was-lower',
  'power-below',
] as const;

/** What is known of a limit's effect, and since when. */
export interface Proof {
  kind: (typeof PROOFS)[number];
  at: number;
}

export const isInForce = ({ kind }: Proof): boolean =>
  kind === 'device-says' || kind === 'power-fell';

/** One look at a limited inverter. */
export interface Sighting {
  at: number;
  watts: number | null;
  /** Its state is "limited", which names no cause. */
  isThrottled: boolean;
  /** It says that a power limit is in force. */
  namesLimit: boolean;
}

interface Claim {
  percent: number;
  /** The watts that 100% stands for. */
  fullWatts: number | null;
  wattsBefore: number | null;
  setAt: number;
  seconds: number;
  proof: Proof;
}

export const wattsOf = ({
  percent,
  fullWatts,
}: Pick<Claim, 'percent' | 'fullWatts'>): number | null =>
  fullWatts === null ? null : (percent * fullWatts) / 100;

/** Whether the device's timer may have run out. */
export const isDue = ({ seconds, setAt }: Claim, at: number): boolean =>
  seconds > 0 && at >= setAt + seconds * 1000;

function evidenceOf(claim: Claim, sighting: Sighting, delay: number): Proof['kind'] {
  const { watts, isThrottled, namesLimit, at } = sighting;
  const { fullWatts, wattsBefore, setAt } = claim;
  const limit = wattsOf(claim);
  if (watts === null || limit === null) return namesLimit ? 'device-says' : 'stored';
  const margin = TOLERANCE * (fullWatts ?? 0);
  if (watts > limit + margin) return 'power-above';

  const isAtLimit = watts >= limit - margin;
  const wasAbove = wattsBefore !== null && wattsBefore > limit + margin;
  if (isAtLimit && wasAbove && at - setAt <= SETTLE_MS + delay * 1000) return 'power-fell';
  if (namesLimit || (isAtLimit && isThrottled)) return 'device-says';
  if (wattsBefore !== null && wattsBefore <= limit) return 'was-lower';
  return isAtLimit ? 'stored' : 'power-below';
}

/** A proof stands through clouds and night. It falls to power above the limit, and with the timer. */
export function proofAfter(claim: Claim, sighting: Sighting, delay: number): Proof {
  const kind = evidenceOf(claim, sighting, delay);
  const stands = isInForce(claim.proof) && !isDue(claim, sighting.at) && kind !== 'power-above';
  return stands || kind === claim.proof.kind ? claim.proof : { kind, at: sighting.at };
}
