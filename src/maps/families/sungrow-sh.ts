import {
  blocksIn,
  HIGHEST_IS_MARKER,
  rowsIn,
  when,
  type Family,
  type RoleRule,
  type StateCode,
  type ValueOf,
} from '../family';
import {
  FINER_FREQUENCY,
  furtherStrings,
  hasMeter,
  hasThreePhases,
  isAllZeros,
  modelCodes,
  recogniseSungrow,
  SUNGROW_NAMEPLATE,
  SUNGROW_STATES,
  SUNGROW_STRINGS,
  SUNGROW_VOLTAGES,
} from './sungrow';
import { SH_FAULT_WORDS, sungrowFault } from './sungrow-faults';

const MODELS = modelCodes(
  [0x0d03, 'SH5K-V13'],
  [0x0d06, 'SH3K6 SH4K6'],
  [0x0d09, 'SH5K-20 SH3K6-30 SH4K6-30 SH5K-30 SH3.6RS SH4.6RS SH5.0RS SH6.0RS'],
  [0x0d17, 'SH3.0RS SH4.0RS'],
  [0x0d1a, 'SH8.0RS SH10RS'],
  [0x0d27, 'MG5RL MG6RL MG8RL MG10RL'],
  [0x0e00, 'SH5.0RT SH6.0RT SH8.0RT SH10RT'],
  [0x0e08, 'SH5.0RT-V122 SH6.0RT-V122 SH8.0RT-V122 SH10RT-V122'],
  [0x0e0c, 'SH5.0RT-V112 SH6.0RT-V112 SH8.0RT-V112 SH10RT-V112'],
  [0x0e10, 'SH5.0RT-20 SH6.0RT-20 SH8.0RT-20 SH10RT-20'],
  [0x0e20, 'SH5T SH6T SH8T SH10T SH12T SH15T SH20T'],
  [0x0e28, 'SH25T']
);

const STATES: StateCode[] = [
  ...SUNGROW_STATES,
  { codes: [0x0001], label: 'Stopped', state: 'off' },
  { codes: [0x0002], label: 'Stopped', state: 'off' },
  { codes: [0x0004], label: 'Emergency stop', state: 'off' },
  { codes: [0x0008], label: 'Waiting', state: 'standby' },
  { codes: [0x0010], label: 'Waiting', state: 'standby' },
  { codes: [0x0014], label: 'Running in a microgrid', state: 'producing' },
  { codes: [0x0020], label: 'Starting', state: 'starting' },
  { codes: [0x0040], label: 'Running', state: 'producing' },
  { codes: [0x0041], label: 'Charging off grid', state: 'charging' },
  { codes: [0x0080], label: 'Limited', state: 'limited' },
  { codes: [0x0100], label: 'Fault', state: 'fault' },
  { codes: [0x0200], label: 'Update failed', state: 'fault' },
  { codes: [0x0400], label: 'In maintenance', state: 'standby' },
  { codes: [0x0800], label: 'Battery under forced control', state: 'producing' },
  { codes: [0x1000], label: 'Running off grid', state: 'producing' },
  { codes: [0x1111], label: 'Not set up', state: 'standby' },
  { codes: [0x1700], label: 'Stopped for an arc test', state: 'off' },
  { codes: [0x1800], label: 'Setting up the site', state: 'standby' },
  { codes: [0x1900], label: 'In safe mode' },
  { codes: [0x2000], label: 'Running in open loop' },
  { codes: [0x2501], label: 'Restarting', state: 'starting' },
  { codes: [0x4000], label: 'Under an energy manager', state: 'producing' },
  { codes: [0x4001], label: 'Emergency charge', state: 'charging' },
];

// A WiNet-S dongle gives 0 for whatever it does not serve.
const hasBattery = (valueOf: ValueOf): boolean =>
  ['Battery charge', 'Battery power', 'Battery voltage'].some((name) => valueOf(name));
const frequencyIn = (name: string): RoleRule => when((valueOf) => !!valueOf(name), 'frequency');
const OLDER_FREQUENCY = 'Frequency on older firmware';
const OLDER_BATTERY_POWER = 'Battery power on older firmware';
const [CHARGING_BIT, DISCHARGING_BIT] = [0b010, 0b100];

/** Above 0 when discharging. The older register had no sign before firmware 95.03. */
function batteryPowerOf(valueOf: ValueOf): number | null {
  const [watts, older] = [valueOf('Battery power'), valueOf(OLDER_BATTERY_POWER)];
  if (watts) return watts;
  if (!older) return older === 0 ? 0 : watts;
  const flowBits = valueOf('Flow bits') ?? 0;
  if (older < 0 || flowBits & DISCHARGING_BIT) return older;
  return flowBits & CHARGING_BIT ? -older : null;
}

export const sungrowSh: Family = {
  id: 'sungrow-sh',
  title: 'Sungrow SH',
  besideSunSpec: /^Sungrow/i,
  kind: 'inverter',
  positiveGrid: 'export',
  positiveBattery: 'discharging',
  markers: HIGHEST_IS_MARKER,
  restMs: 30,
  blocks: blocksIn(
    'input',
    [4953, 4967],
    [4989, 5035],
    [5114, 5115],
    [5213, 5241],
    [5452, 5452],
    [12999, 13078]
  ),
  isBlank: isAllZeros,
  derive: (valueOf) => ({ 'battery-power': hasBattery(valueOf) ? batteryPowerOf(valueOf) : null }),
  recognise: (read) => recogniseSungrow(read, MODELS),

  rows: [
    ...rowsIn('input', 'low-first', [
      [13033, 'AC power', 'int32', 1, 'W', 'power'],
      [12999, 'State', 'uint16', 1, '', 'state', { states: STATES }],
      [13001, 'Energy today', 'uint16', 0.1, 'kWh'],
      [13002, 'Energy total', 'uint32', 0.1, 'kWh', 'energy'],
      [13009, 'Grid power', 'int32', 1, 'W', when(hasMeter, 'grid-power')],
      [13036, 'Energy imported', 'uint32', 0.1, 'kWh', when(hasMeter)],
      [13045, 'Energy exported', 'uint32', 0.1, 'kWh', when(hasMeter)],
      [13007, 'Load power', 'int32', 1, 'W', when(hasMeter)],
      [13022, 'Battery charge', 'uint16', 0.1, '%', when(hasBattery, 'charge')],
      [5213, 'Battery power', 'int32', 1, 'W', when(hasBattery)],
      [13021, OLDER_BATTERY_POWER, 'int16', 1, 'W', when(hasBattery), { markers: [0x7fff, -1] }],
      [13000, 'Flow bits', 'uint16'],
      [13019, 'Battery voltage', 'uint16', 0.1, 'V', when(hasBattery, 'battery-volts')],
    ]),
    ...SUNGROW_STRINGS,
    ...furtherStrings(5114),
    ...SUNGROW_VOLTAGES,
    ...rowsIn('input', 'low-first', [
      [13030, 'Current L1', 'int16', 0.1, 'A', 'l1-amps'],
      [13031, 'Current L2', 'int16', 0.1, 'A', when(hasThreePhases, 'l2-amps')],
      [13032, 'Current L3', 'int16', 0.1, 'A', when(hasThreePhases, 'l3-amps')],
      [5241, 'Frequency', 'uint16', 0.01, 'Hz', frequencyIn('Frequency')],
      [5035, OLDER_FREQUENCY, 'uint16', 0.1, 'Hz', frequencyIn(OLDER_FREQUENCY), FINER_FREQUENCY],
      [5007, 'Temperature', 'int16', 0.1, '°C', 'temperature'],
      [5452, 'Fault code', 'uint16', 1, '', 'alarm', { alarmOfCode: sungrowFault, isSpare: true }],
    ]),
    ...SH_FAULT_WORDS,
  ],
  nameplate: [
    ...SUNGROW_NAMEPLATE,
    ...rowsIn('input', 'low-first', [[4953, 'Firmware', 'string:15']]),
  ],
};
