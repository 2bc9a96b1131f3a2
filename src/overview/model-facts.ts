import type { ModelFacts } from './feed';
import { divideInputs } from './input-facts';
import type { Make } from './makes/make';
import {
  ALARM_POINTS,
  BATTERY_ID,
  SIGNS_OF_BATTERY,
  SINGLE_PHASE_IDS,
  SINGLE_PHASE_TOTALS,
  type ModelKind,
} from './model-kinds';
import type { ModelValues } from './model-values';
import { numberOf, type PartRole } from './part';

type Measured = Required<Pick<ModelFacts, 'values' | 'alarms' | 'unread'>>;

function acFacts(points: ModelValues, measured: Measured, make: Make): ModelFacts {
  const { values } = measured;
  const isSinglePhase =
    (SINGLE_PHASE_IDS.includes(points.model.id) && !make.listsOnePhase) ||
    points.symbols('ACType').includes('SINGLE_PHASE');
  const isOnOtherPhase = values['l2-volts'] ?? values['l3-volts'];
  const totals = isSinglePhase && !isOnOtherPhase ? points.figures(SINGLE_PHASE_TOTALS) : {};
  return {
    ...measured,
    provesPart: true,
    state: points.state(),
    values: { ...totals, ...values },
    isSinglePhase,
  };
}

function batteryFacts(points: ModelValues, measured: Measured, make: Make): ModelFacts {
  const { charge } = measured.values;
  const isFiller =
    make.listsAbsentBattery &&
    charge?.exact === '0' &&
    !SIGNS_OF_BATTERY.some((path) => points.text(path));
  const provesPart = points.model.id === BATTERY_ID || (!!charge && !isFiller);
  return {
    ...measured,
    provesPart,
    isAbsent: !provesPart && !measured.unread.includes('charge'),
    state: points.state(),
    positiveBattery: make.positiveBattery,
    ...(isFiller && !provesPart && { values: {} }),
  };
}

function combinerFacts(points: ModelValues, measured: Measured): ModelFacts {
  // A Veris lists 32 inputs, has 8, and reports a lost link to each of the others.
  const inputs = points.inputs().slice(0, Number(points.text('N')) || Infinity);
  const provesPart = [measured, ...inputs].some(({ alarms = [] }) => alarms.length > 0);
  return { ...measured, provesPart, inputs };
}

/** What one reading of a model says about its part. The inputs of some makes hold the battery too. */
export function modelFacts(
  { role, use, roles }: ModelKind,
  points: ModelValues,
  make: Make,
  listsBattery: boolean
): (ModelFacts & { role: PartRole })[] {
  const measured = {
    values: points.figures(roles),
    alarms: ALARM_POINTS.flatMap((path) => points.symbols(path)),
    unread: points.unread(roles),
  };
  const dcTotal = points.input('');
  if (use !== 'main') {
    const { battery, ...inputs } = divideInputs(points.inputs(), make, listsBattery);
    return [
      { role, ...measured, provesPart: false, ...inputs, dcTotal },
      ...(battery ? [{ role: 'battery' as const, ...battery }] : []),
    ];
  }
  if (role === 'battery') return [{ role, ...batteryFacts(points, measured, make) }];
  if (role === 'combiner') return [{ role, ...combinerFacts(points, measured) }];
  const { gridMeter, hasBatteryOnDcSide } = make;
  const facts = { role, ...acFacts(points, measured, make) };
  if (role === 'inverter') return [{ ...facts, dcTotal, hasBatteryOnDcSide }];
  // Before the house's loads or behind an inverter, a meter only ever counts one way.
  const countsBothWays = [measured.values.energy, measured.values['energy-exported']].every(
    numberOf
  );
  const isAtGrid = gridMeter && !gridMeter.option && countsBothWays;
  return [{ ...facts, ...(isAtGrid && { isAtGrid, positiveGrid: gridMeter.positive }) }];
}
