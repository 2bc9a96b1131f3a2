import type { ReadWords } from '@/modbus/tables';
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

// A GX device sums up a whole system. It gives 0 for a value that it lacks.

const SOURCES: StateCode[] = [
  { codes: [0], label: 'Unknown' },
  { codes: [1], label: 'Grid' },
  { codes: [2], label: 'Generator' },
  { codes: [3], label: 'Shore' },
  { codes: [240], label: 'None connected' },
];

const BATTERY_STATES: StateCode[] = [
  { codes: [0], label: 'Idle', state: 'holding' },
  { codes: [1], label: 'Charging', state: 'charging' },
  { codes: [2], label: 'Discharging', state: 'discharging' },
];

const phasesOf = (name: string): string[] => [1, 2, 3].map((phase) => `${name} L${phase}`);
const GRID = phasesOf('Grid power');
const SOLAR = [
  ...phasesOf('AC solar on output'),
  ...phasesOf('AC solar on input'),
  'DC solar power',
];

const hasBattery = (valueOf: ValueOf): boolean => !!valueOf('Battery voltage');
const hasGrid = (valueOf: ValueOf): boolean =>
  [1, 3].includes(valueOf('AC source') ?? 0) || GRID.some(valueOf);
const hasMorePhases = (valueOf: ValueOf): boolean => GRID.slice(1).some(valueOf);

/** The serial number, which is also the portal ID. Two relay states follow it. */
async function readSerial(read: ReadWords): Promise<string | null> {
  const words = await read(800, 8);
  const serial = textIn(words, 0, 6) ?? '';
  return /^[\da-f]{12}$/i.test(serial) && words.slice(6).every((relay) => relay <= 1)
    ? serial
    : null;
}

export const victronGx: Family = {
  id: 'victron-gx',
  usualUnit: 100,
  title: 'Victron GX',
  kind: 'system',
  positiveGrid: 'import',
  positiveBattery: 'charging',
  // Older firmware refuses a read that crosses a gap.
  blocks: blocksIn('holding', [800, 826], [834, 835], [840, 844], [850, 851]),

  async recognise(read) {
    const serial = await readSerial(read);
    if (!serial) return null;
    const [source] = await read(826, 1);
    if (!SOURCES.some(({ codes }) => codes[0] === source)) return null;
    return { manufacturer: 'Victron', modelName: 'GX', serial, firmware: null };
  },

  async recheck(read, saved) {
    const serial = await readSerial(read);
    return serial === null ? null : { ...saved, serial };
  },

  // 0x0350 is v3.50. The second word counts its test builds.
  firmwareIn([version = 0, build = 0]) {
    if (version === 0) return null;
    const release = `v${version.toString(16).replace(/..$/, '.$&')}`;
    return build === 0 ? release : `${release}~${build.toString(16)}`;
  },

  derive: (valueOf) => ({
    'solar-power': sumOf(SOLAR, valueOf),
    'house-power': sumOf(phasesOf('Load'), valueOf),
    'grid-power': hasGrid(valueOf) ? sumOf(GRID, valueOf) : null,
  }),

  rows: rowsIn('holding', 'high-first', [
    [843, 'Battery charge', 'uint16', 1, '%', when(hasBattery, 'charge')],
    [842, 'Battery power', 'int16', 1, 'W', when(hasBattery, 'battery-power')],
    [
      844,
      'Battery state',
      'uint16',
      1,
      '',
      when(hasBattery, 'battery-state'),
      { states: BATTERY_STATES },
    ],
    [840, 'Battery voltage', 'uint16', 0.1, 'V', when(hasBattery, 'battery-volts')],
    [841, 'Battery current', 'int16', 0.1, 'A', when(hasBattery)],
    [850, 'DC solar power', 'uint16', 1, 'W'],
    [851, 'DC solar current', 'int16', 0.1, 'A'],
    [808, 'AC solar on output L1', 'uint16', 1, 'W'],
    [809, 'AC solar on output L2', 'uint16', 1, 'W'],
    [810, 'AC solar on output L3', 'uint16', 1, 'W'],
    [811, 'AC solar on input L1', 'uint16', 1, 'W'],
    [812, 'AC solar on input L2', 'uint16', 1, 'W'],
    [813, 'AC solar on input L3', 'uint16', 1, 'W'],
    [817, 'Load L1', 'uint16', 1, 'W'],
    [818, 'Load L2', 'uint16', 1, 'W'],
    [819, 'Load L3', 'uint16', 1, 'W'],
    [820, 'Grid power L1', 'int16', 1, 'W', when(hasGrid, 'l1-watts')],
    [821, 'Grid power L2', 'int16', 1, 'W', when(hasMorePhases, 'l2-watts')],
    [822, 'Grid power L3', 'int16', 1, 'W', when(hasMorePhases, 'l3-watts')],
    [826, 'AC source', 'uint16', 1, '', null, { states: SOURCES }],
  ]),
  nameplate: rowsIn('holding', 'high-first', [
    [800, 'Serial number', 'string:6'],
    [834, 'Firmware', 'uint32'],
  ]),
};
