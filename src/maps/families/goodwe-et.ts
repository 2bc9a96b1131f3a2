import {
  blocksIn,
  rowsIn,
  sumOf,
  textIn,
  when,
  type Family,
  type StateCode,
  type ValueOf,
} from '../family';
import { BATTERY_FAULTS, BATTERY_WARNINGS, INVERTER_FAULTS } from './goodwe-faults';

/** Characters 6 to 8 name the series. The model's text is empty on some, so it proves nothing. */
const SERIAL = /^[A-Z\d]{5}([A-Z]{3})[A-Z\d]{8}$/i;
const SERIES = `
  ETU ETL ETR BHN EHU BHU EHR BTU
  ESN EBN EMN SPN ERN ESC HLB HMB HBB EOA
  ETT HTA HUB AEB SPB CUB EUB HEB ERB BTT ETF ARB URB EBR NAH NAF
  AES HHI ABP EHB HSB HUA CUA
  ETC BTC BTN`
  .trim()
  .split(/\s+/);

const STATES: StateCode[] = [
  { codes: [0], label: 'Waiting', state: 'standby' },
  { codes: [1], label: 'Producing on grid', state: 'producing' },
  { codes: [2], label: 'Producing off grid', state: 'producing' },
  { codes: [3], label: 'Fault', state: 'fault' },
  { codes: [4], label: 'Firmware update', state: 'standby' },
  { codes: [5], label: 'Self-test', state: 'starting' },
];

const BATTERY_STATES: StateCode[] = [
  { codes: [0], label: 'No battery' },
  { codes: [1], label: 'Idle', state: 'holding' },
  { codes: [2], label: 'Discharging', state: 'discharging' },
  { codes: [3], label: 'Charging', state: 'charging' },
  { codes: [4], label: 'Waiting to charge', state: 'holding' },
  { codes: [5], label: 'Waiting to discharge', state: 'holding' },
];

const hasBattery = (valueOf: ValueOf): boolean => !!valueOf('Battery state');
const batteryAlarm = when(hasBattery, 'alarm');
const hasMeter = (valueOf: ValueOf): boolean => valueOf('Meter link') === 1;
// A single-phase GEH gives stray voltages for L2 and L3, and marks only their currents as absent.
const hasL2 = (valueOf: ValueOf): boolean => valueOf('Current L2') !== null;
const hasL3 = (valueOf: ValueOf): boolean => valueOf('Current L3') !== null;

const TRACKERS = [1, 2, 3, 4].map((n) => `Tracker ${n} power`);
const STRING_ADDRESSES = [35103, 35107, 35111, 35115, 35304, 35306];
// An ETT has two strings on each tracker, which show one voltage.
const hasThirdPair = (valueOf: ValueOf): boolean =>
  !!valueOf('Tracker 3 power') && valueOf('String 3 voltage') === valueOf('String 4 voltage');

const STRINGS = STRING_ADDRESSES.flatMap((address, index) => {
  const n = index + 1;
  // An input that the model lacks reads 0 V.
  const isThere = (valueOf: ValueOf): boolean =>
    n <= 2 || [n, n + 1].some((each) => valueOf(`String ${each} voltage`));
  const extras = n > 4 ? { isFitted: hasThirdPair } : {};
  return rowsIn('holding', 'high-first', [
    [address, `String ${n} voltage`, 'uint16', 0.1, 'V', when(isThere, `dc${n}-volts`), extras],
    [address + 1, `String ${n} current`, 'uint16', 0.1, 'A', when(isThere, `dc${n}-amps`), extras],
  ]);
});

function solarPowerOf(valueOf: ValueOf): number | null {
  const watts = sumOf(TRACKERS, valueOf);
  // An AC-coupled model has never yielded: the site's panels are on another inverter.
  return watts === 0 && valueOf('Energy total') === 0 ? null : watts;
}

export const goodweEt: Family = {
  id: 'goodwe-et',
  usualUnit: 247,
  title: 'GoodWe ET',
  kind: 'inverter',
  positiveGrid: 'export',
  positiveBattery: 'discharging',
  pairsInputs: ({ serial }) => serial?.slice(5, 8) === 'ETT',
  markers: { uint16: [0xffff], uint32: [0xffffffff], int32: [0x7fffffff] },
  blocks: blocksIn(
    'holding',
    [35000, 35032],
    [35100, 35224],
    [35304, 35307],
    [36000, 36044],
    [37000, 37023]
  ),

  async recognise(read) {
    const words = await read(35000, 16);
    const serial = textIn(words, 3, 8);
    const [, series = ''] = SERIAL.exec(serial ?? '') ?? [];
    const ratedWatts = words[1];
    if (!SERIES.includes(series.toUpperCase()) || !ratedWatts || ratedWatts === 0xffff) return null;
    // One GW10K-ET calls itself 0GW10K-ET.
    const named = textIn(words, 11, 5)?.replace(/^0(?=GW)/, '');
    const modelName = named ?? `${series} ${ratedWatts / 1000} kW`;
    return { manufacturer: 'GoodWe', modelName, serial, firmware: null };
  },

  derive: (valueOf) => ({ 'solar-power': solarPowerOf(valueOf) }),

  rows: [
    ...rowsIn('holding', 'high-first', [
      [35137, 'AC power', 'int32', 1, 'W', 'power'],
      [35187, 'State', 'uint16', 1, '', 'state', { states: STATES }],
      [35193, 'Energy today', 'uint32', 0.1, 'kWh'],
      [35191, 'Energy total', 'uint32', 0.1, 'kWh', 'energy'],
      [35105, 'Tracker 1 power', 'uint32', 1, 'W'],
      [35109, 'Tracker 2 power', 'uint32', 1, 'W'],
      [35113, 'Tracker 3 power', 'uint32', 1, 'W'],
      [35117, 'Tracker 4 power', 'uint32', 1, 'W'],
    ]),
    ...STRINGS,
    ...rowsIn('holding', 'high-first', [
      [36025, 'Grid power', 'int32', 1, 'W', when(hasMeter, 'grid-power')],
      [36004, 'Meter link', 'uint16'],
      [37007, 'Battery charge', 'uint16', 1, '%', when(hasBattery, 'charge')],
      [35182, 'Battery power', 'int32', 1, 'W', when(hasBattery, 'battery-power')],
      [35180, 'Battery voltage', 'uint16', 0.1, 'V', when(hasBattery, 'battery-volts')],
      [35184, 'Battery state', 'uint16', 1, '', 'battery-state', { states: BATTERY_STATES }],
      [35121, 'Voltage L1', 'uint16', 0.1, 'V', 'l1-volts'],
      [35126, 'Voltage L2', 'uint16', 0.1, 'V', when(hasL2, 'l2-volts')],
      [35131, 'Voltage L3', 'uint16', 0.1, 'V', when(hasL3, 'l3-volts')],
      [35122, 'Current L1', 'uint16', 0.1, 'A', 'l1-amps'],
      [35127, 'Current L2', 'uint16', 0.1, 'A', when(hasL2, 'l2-amps')],
      [35132, 'Current L3', 'uint16', 0.1, 'A', when(hasL3, 'l3-amps')],
      [35124, 'Power L1', 'int32', 1, 'W', 'l1-watts'],
      [35129, 'Power L2', 'int32', 1, 'W', when(hasL2, 'l2-watts')],
      [35134, 'Power L3', 'int32', 1, 'W', when(hasL3, 'l3-watts')],
      [35123, 'Frequency', 'uint16', 0.01, 'Hz', 'frequency'],
      [35176, 'Temperature', 'int16', 0.1, '°C', 'temperature', { markers: [0x7fff, -1] }],
      [35189, 'Fault word', 'uint32', 1, '', 'alarm', INVERTER_FAULTS],
      [37006, 'Battery faults', 'uint16', 1, '', batteryAlarm, BATTERY_FAULTS.low],
      [37012, 'Battery faults, high word', 'uint16', 1, '', batteryAlarm, BATTERY_FAULTS.high],
      [37010, 'Battery warnings', 'uint16', 1, '', batteryAlarm, BATTERY_WARNINGS.low],
      [37013, 'Battery warnings, high word', 'uint16', 1, '', batteryAlarm, BATTERY_WARNINGS.high],
    ]),
  ],
  nameplate: rowsIn('holding', 'high-first', [
    [35001, 'Rated power', 'uint16', 1, 'W'],
    [35011, 'Model', 'string:5'],
    [35003, 'Serial number', 'string:8'],
    [35027, 'Firmware', 'string:6'],
  ]),
};
