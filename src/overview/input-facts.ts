import { sumOfFigures, type Figure } from '@/points/roles';
import type { DcInput, ModelFacts } from './feed';
import type { BatteryInput, Make } from './makes/make';

type Use = BatteryInput | null;

function batteryFacts(inputs: DcInput[], uses: Use[]): ModelFacts {
  const wattsOf = (use: BatteryInput): (Figure | undefined)[] =>
    inputs.filter((_, index) => uses[index] === use).map(({ watts }) => watts);
  const own = inputs.filter((_, index) => uses[index]);
  const signed = sumOfFigures(wattsOf('discharging'), wattsOf('charging'));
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
  inputs: DcInput[],
  make: Make,
  listsBattery: boolean
): Pick<ModelFacts, 'inputs' | 'inputsWithoutBattery'> & { battery: ModelFacts | null } {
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
