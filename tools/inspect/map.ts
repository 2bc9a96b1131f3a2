import { basename } from 'node:path';
import { t } from '@/i18n';
import { checkMapFileSize, mapNameOf, parseMapFile } from '@/maps/map-file';
import type { MapRow } from '@/maps/map-row';
import { textOfRow } from '@/maps/row-input';
import { parseFile } from './file';
import { InvalidInput, type Print } from './output';

export interface FileMap {
  id: string;
  rows: MapRow[];
}

export function loadMap(file: string): FileMap {
  const parsed = parseFile(file, checkMapFileSize, parseMapFile);
  if (!parsed.ok) throw new InvalidInput(t.problems.mapFile(parsed.problem));
  return { id: mapNameOf(basename(file)), rows: parsed.value };
}

function lineOf(row: MapRow): string {
  const { name, table, address, type, order, multiplier, unit, role } = textOfRow(row);
  const factor = multiplier !== '' && multiplier !== '1' && `× ${multiplier}`;
  const facts = [`${table} ${address}`, type, order, factor, unit, role && `(${role})`];
  return [name.padEnd(28), ...facts].filter(Boolean).join('  ');
}

export function mapCommand(file: string, print: Print): void {
  const { rows } = loadMap(file);
  print({ rows }, () => rows.map(lineOf));
}
