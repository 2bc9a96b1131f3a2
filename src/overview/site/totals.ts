import { numberOf, type Part } from '../part';
import { exactSum, invertersOf, isFresh, type SiteDevice } from './site-device';

/** One inverter's place in the total. */
export interface InverterBar {
  deviceId: string;
  /** Exact, in W. Null where it has no fresh reading. */
  power: string | null;
  /** From 0 to 1: of its own rating, or of the site's strongest inverter where one has no rating. */
  share: number;
}

export interface SiteTotals {
  /** The exact sum of the fresh AC powers, in W. Null where there is none. */
  power: string | null;
  /** How many of the bars are in it. */
  counted: number;
  bars: InverterBar[];
  /** Whether the shares are of the ratings. */
  isRated: boolean;
}

type Inverter = Omit<InverterBar, 'share'> & { rating: number };

function invertersIn(device: SiteDevice): Inverter[] {
  const inverterOf = (part?: Part): Inverter => {
    const power = part?.values.power;
    const counts = isFresh(device) && power && !power.isOld && !part.isOld;
    const rating = numberOf(part?.values.rating) ?? 0;
    return { deviceId: device.id, power: counts ? power.exact : null, rating };
  };
  const parts = invertersOf(device.parts);
  return parts.length === 0 && device.isInverter ? [inverterOf()] : parts.map(inverterOf);
}

/** The inverters' AC power. Meters measure the same power again, so they are not in it. */
export function totalsOf(devices: readonly SiteDevice[]): SiteTotals {
  const inverters = devices.flatMap(invertersIn);
  const powers = inverters.flatMap(({ power }) => power ?? []);
  const isRated = inverters.every(({ power, rating }) => power === null || rating > 0);
  const strongest = Math.max(0, ...powers.map(Number));
  const bars = inverters.map(({ deviceId, power, rating }) => {
    const full = isRated ? rating : strongest;
    const share = full > 0 ? Math.min(1, Math.max(0, Number(power) / full)) : 0;
    return { deviceId, power, share };
  });
  return { power: exactSum(powers), counted: powers.length, bars, isRated };
}
