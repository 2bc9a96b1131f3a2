import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REFERENCE_DATA, wordsOf, type ImageFile } from './image-files';
import { registersOfCapture, type Capture } from './map-image';
import type { RegisterMap } from './registers';

type Tables = Pick<Capture, 'holding' | 'input'>;

/** A situation rebuilt from an owner's report: SunSpec blocks, a make's own registers, or both. */
export interface Case extends Partial<Tables & Pick<ImageFile, 'blocks'>> {
  name: string;
  unitId: number;
  otherUnits?: Record<number, Tables>;
}

export const REFERENCE_CASES = join(REFERENCE_DATA, 'cases');

export function loadCases(): Case[] {
  if (!existsSync(REFERENCE_CASES)) return [];
  return readdirSync(REFERENCE_CASES).map(
    (name) => JSON.parse(readFileSync(join(REFERENCE_CASES, name), 'utf8')) as Case
  );
}

/** An address that the case lacks is refused. */
export function unitsOfCase(situation: Case): Record<number, RegisterMap> {
  const { unitId, blocks = [], holding = {}, input = {}, otherUnits = {} } = situation;
  const own = registersOfCapture({ holding, input });
  for (const { start, words } of blocks) own.set('holding', start, wordsOf(words));
  const others = Object.entries(otherUnits).map(([id, tables]) => [id, registersOfCapture(tables)]);
  return Object.fromEntries([[unitId, own], ...others]);
}
