import { sumOfFigures, type Figure, type State } from '@/points/roles';
import { chargeOf, mainFigureOf, numberOf, type Part, type PartRole } from './part';

/** Where a device's power comes from and goes, in W. A figure that cannot be known is left out. */
export interface Flow {
  solar?: Figure;
  house?: Figure;
  /** Above 0 when discharging. */
  battery?: Figure;
  /** Above 0 when importing. */
  grid?: Figure;
}

export interface FlowSetting {
  /** What another inverter gives the house passes neither this one nor the meter. */
  hasOtherInverter?: boolean;
  /** Some of the device could not be read, and that may be its battery. */
  isPartial?: boolean;
}

type Term = Figure | undefined;

/** Two figures that are read a moment apart leave this much where there is no sun. */
const DARK_WATTS = 20;

const ofRole = (parts: readonly Part[], ...roles: PartRole[]): Part[] =>
  parts.filter(({ role }) => roles.includes(role));

const negated = (figure: Term): Term => sumOfFigures([], [figure]);

/** Above 0 when discharging. Where the maker's sign is unknown, the battery's state gives the direction. */
export function dischargeOf({ values, positiveBattery, state, isOld }: Part): Term {
  const power = values['battery-power'];
  if (!power || power.exact === '0' || positiveBattery === 'discharging') return power;
  if (positiveBattery) return negated(power);
  if (state !== 'charging' && state !== 'discharging') return undefined;
  const dated = isOld ? { ...power, isOld } : power;
  return Number(power.exact) > 0 === (state === 'discharging') ? dated : negated(dated);
}

function importOf(parts: readonly Part[]): Term {
  const meter = parts.find(({ isAtGrid, positiveGrid }) => isAtGrid && positiveGrid);
  if (!meter) return undefined;
  return meter.positiveGrid === 'import' ? mainFigureOf(meter) : negated(mainFigureOf(meter));
}

function solarOf(sources: Part[], discharges: Term[], { isPartial }: FlowSetting): Term {
  const measured = sumOfFigures(sources.map(({ values }) => values['solar-power']));
  const canSubtract =
    discharges.length === 0 ? !isPartial : sources.every((part) => part.hasBatteryOnDcSide);
  const dcSide = sources.map(({ values }) => values['dc-power']);
  const solar = measured ?? (canSubtract ? sumOfFigures(dcSide, discharges) : undefined);
  return solar && Number(solar.exact) < 0 ? { ...solar, exact: '0' } : solar;
}

function houseOf(sources: Part[], grid: Term, { hasOtherInverter }: FlowSetting): Term {
  const measured = sumOfFigures(sources.map(({ values }) => values['house-power']));
  if (measured || hasOtherInverter) return measured;
  const house = sumOfFigures([...sources.map(({ values }) => values.power), grid]);
  return house && Number(house.exact) >= 0 ? house : undefined;
}

export function flowOf(parts: readonly Part[], setting: FlowSetting = {}): Flow {
  const sources = ofRole(parts, 'inverter', 'system');
  const discharges = ofRole(parts, 'battery').map(dischargeOf);
  const grid = importOf(parts);
  const flow: Flow = {
    ...(sources.length > 0 && {
      solar: solarOf(sources, discharges, setting),
      house: houseOf(sources, grid, setting),
    }),
    battery: sumOfFigures(discharges),
    grid,
  };
  return Object.fromEntries(Object.entries(flow).filter(([, figure]) => figure));
}

/** Whether the device leads with its flow, and not with its AC power. */
export function isHybrid(parts: readonly Part[]): boolean {
  const role = parts[0]?.role;
  return role === 'system' || (role === 'inverter' && !!(chargeOf(parts) ?? flowOf(parts).battery));
}

/** What an inverter that calls itself running is doing, which at night is not producing. */
export function runningStateOf(inverter: Part, parts: readonly Part[]): State | null {
  const batteries = ofRole(parts, 'battery');
  const hasBattery = batteries.length > 0;
  if (!hasBattery && !inverter.runsAllNight) return 'producing';
  const flow = flowOf(parts);
  const [power, discharge] = [numberOf(inverter.values.power) ?? 0, numberOf(flow.battery)];
  // With neither figure, all of its power may come from the battery.
  if (!flow.solar && !flow.battery) {
    if (batteries.some(({ state }) => state === 'discharging')) return 'discharging';
    if (batteries.some(({ isOld }) => isOld)) return null;
  }
  const solar = numberOf(flow.solar) ?? power - (discharge ?? 0);
  if (solar > DARK_WATTS) return 'producing';
  const fromBattery = discharge ?? (hasBattery && flow.solar ? power : 0);
  if (fromBattery > 0) return 'discharging';
  if (power > 0) return 'producing';
  return fromBattery < 0 ? 'charging' : 'standby';
}
