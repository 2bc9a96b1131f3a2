import { POINT_TYPES } from '@/points/point-types';
import type { Role } from '@/points/roles';
import { NO_IDENTITY, titleOf } from '@/sunspec/identity';
import {
  blocksIn,
  rowsIn,
  when,
  type Family,
  type FamilyRow,
  type RoleRule,
  type StateCode,
  type ValueOf,
} from '../family';

// A SolarEdge inverter keeps its batteries outside SunSpec, and in the opposite word order.

const STARTS = [57600, 57856, 58368];
const LARGEST_FLOAT = 3.4028235e38;
/** An empty battery has been seen to send wild numbers that are no marker. */
const MAX_WATTS = 50000;
const MAX_VOLTS = 1500;
const MAX_PERCENT = 110;

const STATES: StateCode[] = [
  { codes: [0], label: 'Off', state: 'off' },
  { codes: [1], label: 'Waiting', state: 'standby' },
  { codes: [2], label: 'Starting', state: 'starting' },
  { codes: [3], label: 'Charging', state: 'charging' },
  { codes: [4], label: 'Discharging', state: 'discharging' },
  { codes: [5], label: 'Fault', state: 'fault' },
  { codes: [6], label: 'Holding its charge', state: 'holding' },
  { codes: [7], label: 'Idle', state: 'holding' },
  { codes: [10], label: 'Saving power', state: 'asleep' },
];

/** "Battery 2 charge" for the second one's "Battery charge". */
const nameOf = (name: string, battery: number): string =>
  battery === 0 ? name : `Battery ${battery + 1} ${name.replace('Battery ', '').toLowerCase()}`;

function rowsOf(start: number, battery: number): FamilyRow[] {
  const isFitted = (valueOf: ValueOf): boolean => {
    const ratedWh = valueOf(nameOf('Rated energy', battery)) ?? 0;
    // One was there when the map was recognised, so an unread first battery is not a missing one.
    return ratedWh > 0 || (battery === 0 && Number.isNaN(ratedWh));
  };
  const upTo = (most: number, name: string, role: Role): RoleRule =>
    when((valueOf) => Math.abs(valueOf(nameOf(name, battery)) || 0) <= most, role);
  const fixed = { isFixed: true };
  return rowsIn('holding', 'low-first', [
    [
      start + 132,
      'Battery charge',
      'float32',
      1,
      '%',
      upTo(MAX_PERCENT, 'Battery charge', 'charge'),
    ],
    [
      start + 116,
      'Battery power',
      'float32',
      1,
      'W',
      upTo(MAX_WATTS, 'Battery power', 'battery-power'),
    ],
    [start + 134, 'Battery state', 'uint32', 1, '', 'battery-state', { states: STATES }],
    [
      start + 112,
      'Battery voltage',
      'float32',
      1,
      'V',
      upTo(MAX_VOLTS, 'Battery voltage', 'battery-volts'),
    ],
    [start + 114, 'Battery current', 'float32', 1, 'A'],
    [
      start + 130,
      'Battery health',
      'float32',
      1,
      '%',
      upTo(MAX_PERCENT, 'Battery health', 'battery-health'),
    ],
    [start + 108, 'Temperature', 'float32', 1, '°C', 'temperature'],
    [start + 110, 'Highest temperature', 'float32', 1, '°C'],
    [start + 118, 'Energy discharged', 'uint64', 1, 'Wh'],
    [start + 122, 'Energy charged', 'uint64', 1, 'Wh'],
    [start + 126, 'Full capacity', 'float32', 1, 'Wh'],
    [start + 128, 'Usable capacity', 'float32', 1, 'Wh'],
    [start + 66, 'Rated energy', 'float32', 1, 'Wh', when(isFitted, 'battery-capacity'), fixed],
    [start, 'Maker', 'string:16', 1, '', null, fixed],
    [start + 16, 'Model', 'string:16', 1, '', null, fixed],
    [start + 32, 'Firmware', 'string:16', 1, '', null, fixed],
    [start + 48, 'Serial number', 'string:16', 1, '', null, fixed],
  ]).map((row) => ({
    ...row,
    name: nameOf(row.name, battery),
    group: battery,
    ...(row.name !== 'Rated energy' && { isFitted }),
  }));
}

export const solaredgeBattery: Family = {
  id: 'solaredge-battery',
  title: 'SolarEdge battery',
  besideSunSpec: /^SolarEdge/i,
  kind: 'battery',
  positiveBattery: 'charging',
  markers: {
    float32: [LARGEST_FLOAT, -LARGEST_FLOAT],
    uint32: [0xffffffff],
    uint64: ['18446744073709551615'],
  },
  blocks: STARTS.flatMap((start) =>
    blocksIn('holding', [start, start + 67], [start + 108, start + 135])
  ),

  // The block names the battery, which can be replaced while the inverter stays.
  async recognise(read) {
    for (const start of STARTS) {
      const [low = 0, high = 0] = await read(start + 66, 2);
      const ratedWh = Number(POINT_TYPES.float32.decode([high, low]));
      if (ratedWh > 0 && ratedWh < LARGEST_FLOAT) return NO_IDENTITY;
    }
    return null;
  },

  titleOfGroup(textOf, battery) {
    const serial = textOf(nameOf('Serial number', battery));
    // Either may end in control characters or in the serial number.
    const cleaned = (name: string): string =>
      textOf(nameOf(name, battery))
        .replace(serial, '')
        .replace(/[^ -~].*/, '')
        .trim();
    return titleOf({ ...NO_IDENTITY, manufacturer: cleaned('Maker'), modelName: cleaned('Model') });
  },

  rows: STARTS.flatMap(rowsOf),
  nameplate: [],
};
