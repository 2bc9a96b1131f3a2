import type { ReadWords } from '@/modbus/tables';
import { POINT_TYPES } from '@/points/point-types';
import { blocksIn, rowsIn, unlessRefused, when, type Family, type ValueOf } from '../family';

/** The SDM120 and the first SDM72. */
const CODES_OF_OTHER_MAPS = [0x0020, 0x0084];
const MODELS = new Map([
  [0x0070, 'SDM630'],
  [0x0079, 'SDM630-MCT'],
  [0x0089, 'SDM72D-M V2'],
]);
const WIRINGS = [1, 2, 3];

const floatOf = (words: number[]): number => Number(POINT_TYPES.float32.decode(words));

async function readSerial(read: ReadWords): Promise<string | null> {
  const serial = POINT_TYPES.uint32.decode(await read(64512, 2));
  return ['0', String(0xffffffff)].includes(serial) ? null : serial;
}

async function measuresMains(read: ReadWords): Promise<boolean> {
  const hertz = floatOf(await read(70, 2, 'input'));
  return hertz >= 45 && hertz <= 65;
}

// Wired without a neutral, it gives 0 for all three.
const hasNeutral = (valueOf: ValueOf): boolean =>
  ['Voltage L1', 'Voltage L2', 'Voltage L3'].some((name) => valueOf(name));

export const eastronSdm630: Family = {
  id: 'eastron-sdm630',
  title: 'Eastron SDM630',
  kind: 'meter',
  positiveGrid: 'import',
  // Only the SDM630 itself allows long reads, and the model code is given only when asked alone.
  blocks: [
    ...blocksIn('input', [0, 17], [52, 75]),
    ...blocksIn('holding', [64512, 64513], [64514, 64514]),
  ],

  async recognise(read) {
    if (!(await measuresMains(read))) return null;
    const [code = 0] = (await unlessRefused(read(64514, 1))) ?? [];
    if (CODES_OF_OTHER_MAPS.includes(code) || !WIRINGS.includes(floatOf(await read(10, 2))))
      return null;
    // Other makers copy this map, and neither they nor old SDM630s give a code.
    const modelName = MODELS.get(code);
    return {
      manufacturer: modelName ? 'Eastron' : null,
      modelName: modelName ?? 'SDM-type meter',
      serial: await unlessRefused(readSerial(read)),
      firmware: null,
    };
  },

  async recheck(read, saved) {
    if (saved.serial !== null) return { ...saved, serial: await readSerial(read) };
    return (await measuresMains(read)) ? saved : null;
  },

  rows: rowsIn('input', 'high-first', [
    [52, 'Power', 'float32', 1, 'W', 'power'],
    [72, 'Energy imported', 'float32', 1, 'kWh', 'energy'],
    [74, 'Energy exported', 'float32', 1, 'kWh', 'energy-exported'],
    [12, 'Power L1', 'float32', 1, 'W', 'l1-watts'],
    [14, 'Power L2', 'float32', 1, 'W', 'l2-watts'],
    [16, 'Power L3', 'float32', 1, 'W', 'l3-watts'],
    [0, 'Voltage L1', 'float32', 1, 'V', when(hasNeutral, 'l1-volts')],
    [2, 'Voltage L2', 'float32', 1, 'V', when(hasNeutral, 'l2-volts')],
    [4, 'Voltage L3', 'float32', 1, 'V', when(hasNeutral, 'l3-volts')],
    [6, 'Current L1', 'float32', 1, 'A', 'l1-amps'],
    [8, 'Current L2', 'float32', 1, 'A', 'l2-amps'],
    [10, 'Current L3', 'float32', 1, 'A', 'l3-amps'],
    [70, 'Frequency', 'float32', 1, 'Hz', 'frequency'],
    [56, 'Apparent power', 'float32', 1, 'VA'],
    [60, 'Reactive power', 'float32', 1, 'var'],
    [62, 'Power factor', 'float32'],
  ]),
  nameplate: rowsIn('holding', 'high-first', [
    [64514, 'Model code', 'uint16'],
    [64512, 'Serial number', 'uint32'],
  ]),
};
