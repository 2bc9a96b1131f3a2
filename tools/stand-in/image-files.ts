import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RegisterMap } from './registers';

/** A captured or generated register image with the values that it should decode to. */
export interface ImageFile {
  name: string;
  unitId: number;
  blocks: { start: number; words: string }[];
  pysunspec2Requests: number;
  expected: {
    base: number;
    models: {
      id: number;
      address: number;
      length: number;
      points: Record<string, string | null> | null;
    }[];
  };
}

/** Reference data is not part of the project; whatever needs it is skipped without it. */
export const REFERENCE_DATA = process.env.REFERENCE_DATA ?? join(__dirname, '../../../shared');

export function loadImageFiles(): ImageFile[] {
  const folder = join(REFERENCE_DATA, 'devices');
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.json'))
    .sort()
    .map((path) => JSON.parse(readFileSync(join(folder, path), 'utf8')) as ImageFile);
}

export const wordsOf = (hex: string): number[] =>
  hex.split(/\s+/).map((word) => parseInt(word, 16));

export function registersOf({ blocks }: ImageFile): RegisterMap {
  const registers = new RegisterMap();
  for (const { start, words } of blocks) {
    registers.set('holding', start, wordsOf(words));
  }
  return registers;
}
