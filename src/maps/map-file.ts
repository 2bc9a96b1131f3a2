import { ensureString } from 'ensure-string';
import { writeCsv } from '@/utils/csv';
import { fail, ok, type Result } from '@/utils/result';
import { parseHomeAssistant } from './lists/home-assistant';
import { LIST_LIMITS, type ListProblem, type RegisterList } from './lists/list';
import { parseSheet } from './lists/sheet';
import type { MapRow } from './map-row';
import { textOfRow, type RowField } from './row-input';

const COLUMNS: readonly RowField[] = [
  'name',
  'table',
  'address',
  'type',
  'order',
  'multiplier',
  'unit',
  'role',
  'notes',
];
/** Written only where a row needs them. */
const RARE_COLUMNS = new Map<RowField, string>([
  ['offset', 'offset'],
  ['markers', 'not available'],
  ['atLeast', 'at least'],
  ['atMost', 'at most'],
  ['zeroWithin', 'zero within'],
]);

export function checkMapFileSize(size: number): Result<null, ListProblem> {
  return size > LIST_LIMITS.bytes ? fail({ kind: 'too-large' }) : ok(null);
}

/** Forums take no YAML attachment, so one often comes as .txt. */
function isYaml(text: string, fileName: string): boolean {
  if (/\.[ct]sv$/i.test(fileName)) return false;
  return /\.ya?ml$/i.test(fileName) || /^[ -]*(modbus|sensors|address):\s/m.test(text);
}

/** Reads a register list: a sheet, or Home Assistant's YAML. */
export function parseMapFile(
  bytes: Uint8Array,
  fileName: string
): Result<RegisterList, ListProblem> {
  const size = checkMapFileSize(bytes.length);
  if (!size.ok) return size;
  const text = ensureString(bytes);
  if (text.startsWith('PK\x03') || text.startsWith('ÐÏ\x11')) return fail({ kind: 'workbook' });
  return isYaml(text, fileName) ? parseHomeAssistant(text) : parseSheet(text, fileName);
}

export function writeMapFile(rows: readonly MapRow[]): string {
  const texts = rows.map(textOfRow);
  const rare = [...RARE_COLUMNS.keys()].filter((field) => texts.some((text) => text[field]));
  const fields = [...COLUMNS, ...rare];
  return writeCsv(
    fields.map((field) => RARE_COLUMNS.get(field) ?? field),
    texts.map((text) => fields.map((field) => text[field]))
  );
}

/** A map goes by the name of its file. */
export const mapNameOf = (fileName: string): string =>
  fileName.replace(/\.(csv|tsv|txt|ya?ml)$/i, '');
