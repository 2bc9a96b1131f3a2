import type { ReadWords } from '@/modbus/tables';
import type { Identity } from '@/sunspec/identity';
import {
  rowsIn,
  textIn,
  when,
  type FamilyRow,
  type RoleRule,
  type StateCode,
  type ValueOf,
} from '../family';

// What Sungrow's string inverters and hybrids share. Their manuals count addresses from 1.

export const SUNGROW_STATES: StateCode[] = [
  { codes: [0x0000], label: 'Running', state: 'producing' },
  { codes: [0x1200], label: 'Waiting', state: 'standby' },
  { codes: [0x1300], label: 'Stopped', state: 'off' },
  { codes: [0x1400], label: 'Waiting', state: 'standby' },
  { codes: [0x1500], label: 'Emergency stop', state: 'off' },
  { codes: [0x1600], label: 'Starting', state: 'starting' },
  { codes: [0x2500], label: 'Internal link down', state: 'fault' },
  { codes: [0x5500], label: 'Fault', state: 'fault' },
  { codes: [0x8000], label: 'Stopped', state: 'off' },
  { codes: [0x8100], label: 'Limited', state: 'limited' },
  { codes: [0x8200], label: 'Remotely controlled', state: 'producing' },
  { codes: [0x9100], label: 'Producing with a warning', state: 'producing' },
];

const WIRINGS: StateCode[] = [
  { codes: [0], label: 'Single-phase' },
  { codes: [1], label: 'Three-phase with neutral' },
  { codes: [2], label: 'Three-phase without neutral' },
];

export const hasThreePhases = (valueOf: ValueOf): boolean => valueOf('Wiring') !== 0;

/** Without a neutral, the same registers hold the voltages between the lines. */
const volts =
  (phase: number): RoleRule =>
  (valueOf) => {
    if (valueOf('Wiring') === 2) return `l${phase}-line-volts`;
    return phase === 1 || hasThreePhases(valueOf) ? `l${phase}-volts` : 'meaningless';
  };

/** Tenths of a hertz, which some firmware sends as hundredths. */
export const FINER_FREQUENCY = { finer: { above: 4000, multiplier: '0.01' } };

export const SUNGROW_STRINGS = rowsIn('input', 'low-first', [
  [5016, 'Solar power', 'uint32', 1, 'W', 'solar-power'],
  [5010, 'String 1 voltage', 'uint16', 0.1, 'V', 'dc1-volts'],
  [5011, 'String 1 current', 'uint16', 0.1, 'A', 'dc1-amps'],
  [5012, 'String 2 voltage', 'uint16', 0.1, 'V', 'dc2-volts'],
  [5013, 'String 2 current', 'uint16', 0.1, 'A', 'dc2-amps'],
  [5014, 'String 3 voltage', 'uint16', 0.1, 'V', 'dc3-volts'],
  [5015, 'String 3 current', 'uint16', 0.1, 'A', 'dc3-amps'],
]);

/** The trackers from the fourth on, which lie far from the first three. */
export function furtherStrings(...addresses: number[]): FamilyRow[] {
  const voltages = addresses.map((_, index) => `String ${index + 4} voltage`);
  return addresses.flatMap((address, index) => {
    const n = index + 4;
    // A WiNet-S gives zeros where it serves nothing. A later voltage or marker shows a true 0.
    const isServed = (valueOf: ValueOf): boolean =>
      voltages.slice(index).some((name) => valueOf(name) ?? true);
    // Most models mark the third as absent, which saves this block's request.
    const isFitted = (valueOf: ValueOf): boolean =>
      Number.isFinite(valueOf(`String ${Math.min(n - 1, 4)} voltage`));
    return rowsIn('input', 'low-first', [
      [
        address,
        `String ${n} voltage`,
        'uint16',
        0.1,
        'V',
        when(isServed, `dc${n}-volts`),
        { isFitted },
      ],
      [
        address + 1,
        `String ${n} current`,
        'uint16',
        0.1,
        'A',
        when(isServed, `dc${n}-amps`),
        { isFitted },
      ],
    ]);
  });
}

/** Without a meter, grid power reads 0 like a true reading, but nothing has ever been counted. */
export const hasMeter = (valueOf: ValueOf): boolean =>
  ['Grid power', 'Energy imported', 'Energy exported'].some(valueOf);

/** A dongle that has lost its inverter gives zeros, and state 0 means "running". */
export const isAllZeros = (valueOf: ValueOf): boolean =>
  ['State', 'AC power', 'Energy total', 'Voltage L1'].every((name) => valueOf(name) === 0);

export const SUNGROW_VOLTAGES = rowsIn('input', 'low-first', [
  [5001, 'Wiring', 'uint16', 1, '', null, { states: WIRINGS }],
  [5018, 'Voltage L1', 'uint16', 0.1, 'V', volts(1)],
  [5019, 'Voltage L2', 'uint16', 0.1, 'V', volts(2)],
  [5020, 'Voltage L3', 'uint16', 0.1, 'V', volts(3)],
]);

export const SUNGROW_NAMEPLATE = rowsIn('input', 'low-first', [
  [4999, 'Model code', 'uint16'],
  [4989, 'Serial number', 'string:10'],
]);

/** Each entry gives names to consecutive model codes, from the first. */
export function modelCodes(...runs: [firstCode: number, names: string][]): Map<number, string> {
  return new Map(
    runs.flatMap(([first, names]) => names.split(' ').map((name, index) => [first + index, name]))
  );
}

export async function recogniseSungrow(
  read: ReadWords,
  models: ReadonlyMap<number, string>
): Promise<Identity | null> {
  const words = await read(4989, 13, 'input');
  const [code = 0, , wiring = 0] = words.slice(10);
  const serial = textIn(words, 0, 10);
  const modelName = models.get(code);
  if (!modelName || !/^[A-Z\d]{8,}$/i.test(serial ?? '') || wiring >= WIRINGS.length) return null;
  return { manufacturer: 'Sungrow', modelName, serial, firmware: null };
}
