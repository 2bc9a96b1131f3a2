import { readAs, type ReadWords } from '@/modbus/tables';
import {
  alarmWithCode,
  blocksIn,
  HIGHEST_IS_MARKER,
  rowsIn,
  textIn,
  unlessRefused,
  when,
  type Family,
  type RoleRule,
  type StateCode,
  type ValueOf,
} from '../family';
import { HUAWEI_ALARMS } from './huawei-alarms';

/** The same inverters are sold under other names. */
const MODEL_NAME = /^(SUN2000|EDF ESS|Powershifter|SWI300)/;
const MAX_STRINGS = 24;
const USUAL_STRINGS = 2;

const REST_MS = 50;

const STATES: StateCode[] = [
  { codes: [0x0000, 0x0003], label: 'Waiting', state: 'standby' },
  { codes: [0x0100], label: 'Starting', state: 'starting' },
  { codes: [0x0200], label: 'Producing', state: 'producing' },
  { codes: [0x0201], label: 'Limited from outside', state: 'limited' },
  { codes: [0x0202], label: 'Limiting itself', state: 'limited' },
  { codes: [0x0203], label: 'Producing off grid', state: 'producing' },
  { codes: [0x0300], label: 'Shut down by a fault', state: 'fault' },
  { codes: [0x0301], label: 'Shut down by a command', state: 'off' },
  { codes: [0x0302, 0x030c], label: 'Shut down', state: 'off' },
  { codes: [0x0401, 0x0405], label: 'On a grid support curve', state: 'producing' },
  { codes: [0x0500, 0x0501], label: 'Spot check', state: 'starting' },
  { codes: [0x0600, 0x0800], label: 'Self-test', state: 'starting' },
  { codes: [0x0900], label: 'Checking its DC inputs', state: 'starting' },
  { codes: [0x0a00], label: 'Charging off grid', state: 'charging' },
  { codes: [0xa000], label: 'Asleep without sun', state: 'asleep' },
];

const BATTERY_STATES: StateCode[] = [
  { codes: [0], label: 'Offline' },
  { codes: [1], label: 'Waiting', state: 'standby' },
  { codes: [2], label: 'Running' },
  { codes: [3], label: 'Fault', state: 'fault' },
  { codes: [4], label: 'Asleep', state: 'asleep' },
];

// A single-phase model fills Voltage L1 and L2 with numbers that are not the grid's.
const hasThreePhases = (valueOf: ValueOf): boolean =>
  ['Voltage L2 to L3', 'Voltage L3 to L1', 'Voltage L3'].some((name) => valueOf(name));
// With three phases it is the voltage from L1 to L2.
const gridVolts: RoleRule = (valueOf) => (hasThreePhases(valueOf) ? null : 'l1-volts');
// At night frequency and temperature read 0.
const hasFrequency = (valueOf: ValueOf): boolean => valueOf('Frequency') !== 0;
const isAwake = (valueOf: ValueOf): boolean => !!(valueOf('Temperature') || valueOf('Frequency'));
const hasMeter = (valueOf: ValueOf): boolean => valueOf('Meter link') === 1;
const hasBattery = (valueOf: ValueOf): boolean => !!valueOf('Battery state');
const countsSolarApart = (valueOf: ValueOf): boolean =>
  hasBattery(valueOf) && !!valueOf('Solar energy');

const STRINGS = Array.from({ length: MAX_STRINGS }, (_, index) => index + 1).flatMap((n) => {
  const isFitted = (valueOf: ValueOf): boolean => n <= (valueOf('Strings') || USUAL_STRINGS);
  return rowsIn('holding', 'high-first', [
    [32014 + 2 * n, `String ${n} voltage`, 'int16', 0.1, 'V', `dc${n}-volts`, { isFitted }],
    [32015 + 2 * n, `String ${n} current`, 'int16', 0.01, 'A', `dc${n}-amps`, { isFitted }],
  ]);
});

const ALARM_WORDS = HUAWEI_ALARMS.flatMap((alarms, index) => {
  const alarmOfBit = (bit: number): string => {
    const [code = 0, words = ''] = alarms[bit] ?? [];
    return alarmWithCode(words, code);
  };
  return rowsIn('holding', 'high-first', [
    [32008 + index, `Alarm word ${index + 1}`, 'uint16', 1, '', 'alarm', { alarmOfBit }],
  ]);
});

const readModel = async (read: ReadWords): Promise<string | null> =>
  textIn(await read(30000, 15), 0, 15);
const readSerial = async (read: ReadWords): Promise<string | null> =>
  textIn(await read(30015, 10), 0, 10);

export const huaweiSun2000: Family = {
  id: 'huawei-sun2000',
  title: 'Huawei SUN2000',
  besideSunSpec: /^Huawei/i,
  kind: 'inverter',
  positiveGrid: 'export',
  positiveBattery: 'charging',
  pairsInputs: (_, valueOf) => (valueOf('Strings') ?? 0) > (valueOf('Trackers') || Infinity),
  markers: HIGHEST_IS_MARKER,
  maxCount: 64,
  restMs: REST_MS,
  blocks: blocksIn(
    'holding',
    [30000, 30024],
    [30050, 30064],
    [30071, 30072],
    [32008, 32010],
    [32016, 32063],
    [32064, 32115],
    [37100, 37114],
    [37760, 37766]
  ),

  async recognise(read) {
    const modelName = await readModel(read);
    if (!MODEL_NAME.test(modelName ?? '')) return null;
    const serial = await unlessRefused(readSerial(readAs(read, { restMs: REST_MS })));
    return { manufacturer: 'Huawei', modelName, serial, firmware: null };
  },

  async recheck(read, saved) {
    if (saved.serial === null) return (await readModel(read)) === saved.modelName ? saved : null;
    const serial = await readSerial(read);
    return serial === null ? null : { ...saved, serial };
  },

  rows: [
    ...rowsIn('holding', 'high-first', [
      [32080, 'AC power', 'int32', 1, 'W', 'power'],
      [32089, 'State', 'uint16', 1, '', 'state', { states: STATES }],
      [32114, 'Energy today', 'uint32', 0.01, 'kWh'],
      [32106, 'Energy total', 'uint32', 0.01, 'kWh', 'energy'],
      // The total above counts what the battery gave back too.
      [32108, 'Solar energy', 'uint32', 0.01, 'kWh', when(countsSolarApart, 'solar-energy')],
      [32064, 'Solar power', 'int32', 1, 'W', 'solar-power'],
      [30071, 'Strings', 'uint16', 1, '', null, { isFixed: true }],
      [30072, 'Trackers', 'uint16', 1, '', null, { isFixed: true }],
    ]),
    ...STRINGS,
    ...rowsIn('holding', 'high-first', [
      [37113, 'Grid power', 'int32', 1, 'W', when(hasMeter, 'grid-power')],
      [37100, 'Meter link', 'uint16'],
      [37760, 'Battery charge', 'uint16', 0.1, '%', when(hasBattery, 'charge')],
      [37765, 'Battery power', 'int32', 1, 'W', when(hasBattery, 'battery-power')],
      [37762, 'Battery state', 'uint16', 1, '', 'battery-state', { states: BATTERY_STATES }],
      [32066, 'Grid voltage', 'uint16', 0.1, 'V', gridVolts],
      [32067, 'Voltage L2 to L3', 'uint16', 0.1, 'V', when(hasThreePhases)],
      [32068, 'Voltage L3 to L1', 'uint16', 0.1, 'V', when(hasThreePhases)],
      [32069, 'Voltage L1', 'uint16', 0.1, 'V', when(hasThreePhases, 'l1-volts')],
      [32070, 'Voltage L2', 'uint16', 0.1, 'V', when(hasThreePhases, 'l2-volts')],
      [32071, 'Voltage L3', 'uint16', 0.1, 'V', when(hasThreePhases, 'l3-volts')],
      [32072, 'Current L1', 'int32', 0.001, 'A', 'l1-amps'],
      [32074, 'Current L2', 'int32', 0.001, 'A', when(hasThreePhases, 'l2-amps')],
      [32076, 'Current L3', 'int32', 0.001, 'A', when(hasThreePhases, 'l3-amps')],
      [32085, 'Frequency', 'uint16', 0.01, 'Hz', when(hasFrequency, 'frequency')],
      [32087, 'Temperature', 'int16', 0.1, '°C', when(isAwake, 'temperature')],
    ]),
    ...ALARM_WORDS,
  ],
  powerLimit: {
    rows: rowsIn('holding', 'high-first', [[40125, 'Power limit', 'int16', 0.1, '%']]),
    // Not the rated power at 30073, which is about a tenth lower.
    fullPower: rowsIn('holding', 'high-first', [[30075, 'Maximum power', 'uint32', 1, 'W']]),
  },
  nameplate: rowsIn('holding', 'high-first', [
    [30000, 'Model', 'string:15'],
    [30015, 'Serial number', 'string:10'],
    [30050, 'Firmware', 'string:15'],
  ]),
};
