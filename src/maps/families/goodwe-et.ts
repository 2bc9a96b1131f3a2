import {
  blocksIn,
  rowsIn,
  textIn,
  when,
  type Family,
  type StateCode,
  type ValueOf,
} from '../family';

/** Characters 6 to 8 name the series. The model's text is empty on some, so it proves nothing. */
const SERIAL = /^[A-Z\d]{5}(ETU|ETT|ETF|EUB|EHU|HSB|ESN|BTU)[A-Z\d]{8}$/i;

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
];

const hasBattery = (valueOf: ValueOf): boolean => !!valueOf('Battery state');
const hasMoreStrings = (valueOf: ValueOf): boolean => !!valueOf('String 3 voltage');
// A single-phase model marks the voltages of L2 and L3 as not available, and not their power.
const hasL2 = (valueOf: ValueOf): boolean => valueOf('Voltage L2') !== null;
const hasL3 = (valueOf: ValueOf): boolean => valueOf('Voltage L3') !== null;

export const goodweEt: Family = {
  id: 'goodwe-et',
  title: 'GoodWe ET',
  kind: 'inverter',
  positiveGrid: 'export',
  positiveBattery: 'discharging',
  pairsInputs: ({ serial }) => serial?.slice(5, 8) === 'ETT',
  markers: { uint16: [0xffff], uint32: [0xffffffff] },
  blocks: blocksIn('holding', [35000, 35032], [35100, 35224], [36000, 36044], [37000, 37023]),

  async recognise(read) {
    const words = await read(35000, 16);
    const serial = textIn(words, 3, 8);
    const [, series] = SERIAL.exec(serial ?? '') ?? [];
    const ratedWatts = words[1];
    if (!series || !ratedWatts || ratedWatts === 0xffff) return null;
    // One GW10K-ET calls itself 0GW10K-ET.
    const named = textIn(words, 11, 5)?.replace(/^0(?=GW)/, '');
    const modelName = named ?? `${series} ${ratedWatts / 1000} kW`;
    return { manufacturer: 'GoodWe', modelName, serial, firmware: null };
  },

  rows: rowsIn('holding', 'high-first', [
    [35137, 'AC power', 'int32', 1, 'W', 'power'],
    [35187, 'State', 'uint16', 1, '', 'state', { states: STATES }],
    [35193, 'Energy today', 'uint32', 0.1, 'kWh'],
    [35191, 'Energy total', 'uint32', 0.1, 'kWh', 'energy'],
    [35103, 'String 1 voltage', 'uint16', 0.1, 'V', 'dc1-volts'],
    [35104, 'String 1 current', 'uint16', 0.1, 'A', 'dc1-amps'],
    [35107, 'String 2 voltage', 'uint16', 0.1, 'V', 'dc2-volts'],
    [35108, 'String 2 current', 'uint16', 0.1, 'A', 'dc2-amps'],
    [35111, 'String 3 voltage', 'uint16', 0.1, 'V', when(hasMoreStrings, 'dc3-volts')],
    [35112, 'String 3 current', 'uint16', 0.1, 'A', when(hasMoreStrings, 'dc3-amps')],
    [35115, 'String 4 voltage', 'uint16', 0.1, 'V', when(hasMoreStrings, 'dc4-volts')],
    [35116, 'String 4 current', 'uint16', 0.1, 'A', when(hasMoreStrings, 'dc4-amps')],
    [36025, 'Grid power', 'int32', 1, 'W', 'grid-power'],
    [37007, 'Battery charge', 'uint16', 1, '%', when(hasBattery, 'charge')],
    [35182, 'Battery power', 'int32', 1, 'W', when(hasBattery, 'battery-power')],
    [35180, 'Battery voltage', 'uint16', 0.1, 'V', when(hasBattery, 'battery-volts')],
    [35184, 'Battery state', 'uint16', 1, '', 'battery-state', { states: BATTERY_STATES }],
    [35121, 'Voltage L1', 'uint16', 0.1, 'V', 'l1-volts'],
    [35126, 'Voltage L2', 'uint16', 0.1, 'V', 'l2-volts'],
    [35131, 'Voltage L3', 'uint16', 0.1, 'V', 'l3-volts'],
    [35122, 'Current L1', 'uint16', 0.1, 'A', 'l1-amps'],
    [35127, 'Current L2', 'uint16', 0.1, 'A', when(hasL2, 'l2-amps')],
    [35132, 'Current L3', 'uint16', 0.1, 'A', when(hasL3, 'l3-amps')],
    [35124, 'Power L1', 'int32', 1, 'W', 'l1-watts'],
    [35129, 'Power L2', 'int32', 1, 'W', when(hasL2, 'l2-watts')],
    [35134, 'Power L3', 'int32', 1, 'W', when(hasL3, 'l3-watts')],
    [35123, 'Frequency', 'uint16', 0.01, 'Hz', 'frequency'],
    [35176, 'Temperature', 'int16', 0.1, '°C', 'temperature', { markers: [0x7fff, -1] }],
    [35189, 'Fault word', 'uint32', 1, '', 'alarm'],
  ]),
  nameplate: rowsIn('holding', 'high-first', [
    [35001, 'Rated power', 'uint16', 1, 'W'],
    [35011, 'Model', 'string:5'],
    [35003, 'Serial number', 'string:8'],
    [35027, 'Firmware', 'string:6'],
  ]),
};
