import type { PartRole } from '@/overview/part';
import type { Role, State } from '@/points/roles';

const states: Record<State, string> = {
  producing: 'Producing',
  limited: 'Limited',
  starting: 'Starting',
  stopping: 'Stopping',
  standby: 'Standby',
  asleep: 'Asleep',
  off: 'Off',
  fault: 'Fault',
  charging: 'Charging',
  discharging: 'Discharging',
  full: 'Full',
  empty: 'Empty',
  holding: 'Holding',
};

const parts: Record<PartRole, string> = {
  inverter: 'Inverter',
  meter: 'Meter',
  battery: 'Battery',
  system: 'System',
  combiner: 'String combiner',
};

const facts: Partial<Record<Role, string>> = {
  energy: 'Lifetime',
  'solar-energy': 'Lifetime solar',
  'battery-capacity': 'Capacity',
  'energy-exported': 'Exported',
  frequency: 'Frequency',
  temperature: 'Temperature',
  'battery-power': 'Power',
  'battery-volts': 'Voltage',
  'battery-health': 'Health',
};

/** By SunSpec point. */
const temperatures: Record<string, string> = {
  TmpCab: 'Cabinet',
  TmpSnk: 'Heat sink',
  TmpTrns: 'Transformer',
  TmpSw: 'Switches',
  TmpAmb: 'Ambient',
};

/** A string combiner's alarms that name only a quantity. */
const outOfRange: Record<string, string> = {
  CURRENT: 'Current out of range',
  VOLTAGE: 'Voltage out of range',
  POWER: 'Power out of range',
  PR: 'Performance out of range',
  TEMP: 'Temperature out of range',
};

const list = (names: string[]): string =>
  names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;

export const overview = {
  states,
  parts,
  facts,
  temperatures,
  gridMeter: 'Grid meter',
  lifetimeOutput: 'Lifetime with battery',
  imported: 'Imported',
  mains: {
    inverter: 'AC power',
    meter: 'Power',
    battery: 'Charge',
    system: 'Solar',
    combiner: 'DC current',
  },
  missing: {
    inverter: 'No power reading',
    meter: 'No power reading',
    battery: 'No charge reading',
    system: 'No solar reading',
    combiner: 'No current reading',
  },
  missingAtNight: 'Many inverters give none at night.',
  missingUnread: 'It could not be read.',
  alarmsUnread: 'Some alarms could not be read.',
  alarmsUnknown: 'Alarm unknown',
  batteryAt: (charge: string): string => `Battery ${charge}`,
  ofRating: (percent: number, rating: string): string => `${percent}% of ${rating}`,
  flows: {
    import: 'Importing',
    export: 'Exporting',
    charging: 'Charging',
    discharging: 'Discharging',
  },
  flowNames: { solar: 'Solar', house: 'House', battery: 'Battery', grid: 'Grid' },
  flowAt: (direction: string, power: string): string => `${direction} at ${power}`,
  ac: 'AC',
  dc: 'DC',
  phase: (phase: number): string => `L${phase}`,
  input: (input: number): string => `Input ${input}`,
  inputs: (inputs: number[]): string[] =>
    inputs.map((input, index) => `${index === 0 ? 'Inputs ' : ''}${input}`),
  allInputs: 'Input',
  solarAndBattery: 'Solar and battery',
  quantities: { volts: 'voltage', 'line-volts': 'line voltage', amps: 'current', watts: 'power' },
  lineVolts: 'V L–L',
  outOfRange,
  unnamedAlarm: (bit: string): string => `Alarm flag ${bit}`,
  reportedBy: (names: string[], symbol: string): string =>
    `${list(names)} ${names.length === 1 ? 'reports' : 'report'} ${symbol}.`,
  this: 'this',
  reporters: {
    inverter: 'The inverter',
    meter: 'The meter',
    battery: 'The battery',
    system: 'The system',
    combiner: 'The combiner',
  },
  opposed: (phase: string, others: string[]): string =>
    `${phase} flows the other way from ${list(others)}.`,
  idle: (inputs: string[]): string =>
    `${list(inputs)} ${inputs.length === 1 ? 'has' : 'have'} voltage but no current.`,
  causes: {
    'phase-opposed':
      'A single-phase load or inverter can do that, and so can a reversed current sensor.',
    'input-idle': 'Another input works, so look for shade, a blown fuse or an open switch.',
  },
  whenLastRead: (text: string): string => `Last reading: ${text}`,
  spoken: (label: string, value: string, isOld = false): string =>
    `${label}: ${value}${isOld ? ', old value' : ''}`,
  spokenAlarms: (titles: string[]): string => `Alarm: ${list(titles)}`,
  showsExact: 'Shows the exact value in its model',
  status: {
    live: 'Live',
    old: 'Old values',
    failing: 'No answer',
    stopped: 'Paused',
    error: 'Stopped',
  },
  pause: 'Pause live values',
  resume: 'Resume live values',
  feedFailed: (modelId: number | null, reason: string): string =>
    `${modelId === null ? 'Some values' : `Model ${modelId}`} could not be read: ${reason}`,
  noReading: 'No reading',
  firstAlarm: (title: string, more: number): string => (more > 0 ? `${title} +${more}` : title),
  failures: {
    'no-answer': 'No answer',
    unreadable: 'Not readable',
    'other-device': 'Another device',
  },
};
