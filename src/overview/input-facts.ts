import { sumOfFigures, type Figure } from '@/points/roles';
import type { DcInput, ModelFacts } from './feed';
import type { BatteryInput, Make } from './makes/make';

type Use = BatteryInput | null;

function batteryFacts(inputs: DcInput[], uses: Use[]): ModelFacts {
  const wattsOf = (use: BatteryInput): (Figure | undefined)[] =>
    inputs.filter((_, index) => uses[index] === use).map(({ watts }) => watts);
  const own = inputs.filter((_, index) => uses[index]);
  // One direction's 0 W says nothing of the other.
  const hasBoth = uses.includes('discharging') && uses.includes('charging');
  const signed = hasBoth ? sumOfFigures(wattsOf('discharging'), wattsOf('charging')) : undefined;
  const power = signed ?? sumOfFigures(wattsOf('either'));
  // The direction that is idle may give 0 V.
  const volts = own.find((input) => Number(input.volts?.exact) > 0)?.volts;
  return {
    provesPart: !!signed && signed.exact !== '0',
    values: { ...(power && { 'battery-power': power }), ...(volts && { 'battery-volts': volts }) },
    alarms: own.flatMap(({ alarms = [] }) => alarms),
    ...(signed && { positiveBattery: 'discharging' }),
  };
}

/** Divides a model's DC inputs between the inverter and its battery. The inverter's keep their numbers. */
export function divideInputs(
  listed: DcInput[],
  make: Make,
  listsBattery: boolean
): Pick<ModelFacts, 'inputs' | 'inputsWithoutBattery'> & { battery: ModelFacts | null } {
  // An input whose name could not be read may be the battery.
  const inputs = listed.map((input): DcInput =>
    input.isNameUnread && make.batteryInputOf && listsBattery ? { isUnread: true } : input
  );
  const uses = inputs.map((input, index): Use => {
    const use =
      input.use === 'battery' ? 'either' : (make.batteryInputOf?.(input, index + 1) ?? null);
    return listsBattery || isNamed(use) ? use : null;
  });
  return {
    inputs: inputs.map((input, index) => (uses[index] ? {} : input)),
    inputsWithoutBattery: inputs.map((input, index) => (isNamed(uses[index]) ? {} : input)),
    battery: uses.some(Boolean) ? batteryFacts(inputs, uses) : null,
  };
}

const isNamed = (use?: Use): boolean => use === 'charging' || use === 'discharging';
