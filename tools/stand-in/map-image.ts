import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { familyOf } from '@/maps/families';
import type { Family } from '@/maps/family';
import { slotOf } from '@/maps/map-source';
import { readingOf } from '@/points/decode';
import { encodeReading } from '@/points/encode';
import { REFERENCE_DATA } from './image-files';
import { RegisterMap } from './registers';

type Values = Record<string, string | number>;

/** The registers of a device of a built-in family: zeros in each block, and the values given. */
export class MapImage extends RegisterMap {
  private readonly family: Family;

  constructor(familyId: string, values: Values) {
    super();
    const family = familyOf(familyId);
    if (!family) throw new Error(`No family ${familyId}`);
    this.family = family;
    for (const { table, address, count } of family.blocks ?? []) {
      this.set(table, address, new Array<number>(count).fill(0));
    }
    this.put(values);
  }

  /** Values by row name, in the row's unit. */
  put(values: Values): this {
    const { family } = this;
    for (const [name, value] of Object.entries(values)) {
      const row = [...family.rows, ...family.nameplate].find((each) => each.name === name);
      if (!row) throw new Error(`No row ${name} in ${family.id}`);
      const slot = slotOf({ ...row, states: undefined, markers: [] });
      const encoded = encodeReading(String(value), readingOf({ ...slot, isWritable: true }, null));
      if (!encoded.ok) throw new Error(`${name} cannot be ${value}: ${encoded.problem.kind}`);
      this.set(row.table, row.address, encoded.value.words);
    }
    return this;
  }
}

/** Real readings of a device that is not SunSpec, with the values that they should give. */
export interface Capture {
  name: string;
  family: string;
  unitId: number;
  /** Hex words by first address. */
  holding: Record<string, string>;
  input: Record<string, string>;
  expected: Record<string, string>;
}

export const REFERENCE_MAPS = join(REFERENCE_DATA, 'maps');

export function loadCaptures(): Capture[] {
  const folder = join(REFERENCE_MAPS, 'captures');
  if (!existsSync(folder)) return [];
  return readdirSync(folder).map((name) => ({
    ...(JSON.parse(readFileSync(join(folder, name), 'utf8')) as Capture),
    name,
  }));
}

/** An address that the capture lacks is refused. */
export function registersOfCapture(capture: Pick<Capture, 'holding' | 'input'>): RegisterMap {
  const registers = new RegisterMap();
  for (const table of ['holding', 'input'] as const) {
    for (const [address, hex] of Object.entries(capture[table])) {
      const words = (hex.match(/.{4}/g) ?? []).map((word) => parseInt(word, 16));
      registers.set(table, Number(address), words);
    }
  }
  return registers;
}
