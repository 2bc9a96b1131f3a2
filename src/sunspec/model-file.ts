import { fail, ok, type Result } from '@/utils/result';
import { MAX_SCALE_FACTOR, type PointDefinition } from '@/points/point';
import type { GroupDefinition, ModelDefinition, ModelPoint } from './definition';
import { isNumeric, isPointTypeName, POINT_TYPES } from '@/points/point-types';

export const MAX_MODEL_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_GROUP_DEPTH = 8;
/** A model's length is one register, and IDs 0 and 65535 end the list. */
const MAX_WORDS = 0xffff;
const MAX_MODEL_ID = 0xfffe;

export interface ModelFileProblem {
  kind:
    | 'too-large'
    | 'too-deep'
    | 'too-many-points'
    | 'not-utf8'
    | 'xml'
    | 'not-json'
    | 'duplicate-key'
    | 'unknown-key'
    | 'missing-id'
    | 'bad-id'
    | 'missing-group'
    | 'missing-points'
    | 'missing-name'
    | 'missing-type'
    | 'missing-size'
    | 'half-header'
    | 'wrong-shape'
    | 'duplicate-name'
    | 'unknown-type'
    | 'bad-size'
    | 'bad-access'
    | 'bad-symbol'
    | 'bad-scale-factor'
    | 'unknown-scale-factor'
    | 'bad-count'
    | 'unknown-count'
    | 'misplaced-repeat';
  /** A path into the file, such as `group.points[3] (W)`. */
  place: string;
  value: string;
}

class Rejection extends Error {
  constructor(readonly problem: ModelFileProblem) {
    super(problem.kind);
  }
}

function reject(kind: ModelFileProblem['kind'], place = '', value?: unknown): never {
  const shown = isFields(value) ? '{…}' : Array.isArray(value) ? '[…]' : JSON.stringify(value);
  throw new Rejection({ kind, place, value: value === undefined ? '' : shown.slice(0, 120) });
}

type Fields = Record<string, unknown>;

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const isMissing = (value: unknown): value is null | undefined =>
  value === undefined || value === null;

const isWhole = (value: unknown, min: number, max: number): value is number =>
  typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;

const textOf = (value: unknown): string | null =>
  (typeof value === 'string' && value.trim()) || null;

/** Keys count in any letter case: a dropped "SF" would show 123.4 W as 1234 W. */
function withLowerCaseKeys(fields: Fields, place: string): Fields {
  const byKey = new Map<string, unknown>();
  for (const [key, value] of Object.entries(fields)) {
    const lowerCase = key.trim().toLowerCase();
    if (byKey.has(lowerCase)) reject('duplicate-key', place, key);
    byKey.set(lowerCase, value);
  }
  return Object.fromEntries(byKey);
}

const DESCRIBING_KEYS = 'name label desc description detail notes comment comments'.split(' ');
const KEYS = {
  model: 'id group $schema version vendor manufacturer author'.split(' '),
  group: 'type count points groups'.split(' '),
  point: 'type size count sf units access symbols value mandatory static standards'.split(' '),
};

/** A key that SunSpec does not define, such as "scale_factor", could be meant to change a value. */
function checkKeys(fields: Fields, known: string[], place: string): void {
  for (const [key, value] of Object.entries(fields)) {
    const isKnown = known.includes(key) || DESCRIBING_KEYS.includes(key);
    if (!isKnown && !isMissing(value) && value !== '') reject('unknown-key', place, key);
  }
}

function listOf(value: unknown, place: string): Fields[] {
  if (isMissing(value)) return [];
  if (!Array.isArray(value)) reject('wrong-shape', place, value);
  return value.map((item: unknown, index) =>
    isFields(item)
      ? withLowerCaseKeys(item, `${place}[${index}]`)
      : reject('wrong-shape', `${place}[${index}]`, item)
  );
}

function parseSymbols(value: unknown, place: string): PointDefinition['symbols'] {
  const symbols = listOf(value, `${place}.symbols`).map((symbol, index) => {
    const name = textOf(symbol.name) ?? reject('missing-name', `${place}.symbols[${index}]`);
    const number = /^\d+$/.test(textOf(symbol.value) ?? '') ? Number(symbol.value) : symbol.value;
    if (!Number.isSafeInteger(number)) {
      reject('bad-symbol', `${place}.symbols[${index}]`, symbol.value ?? null);
    }
    return [String(number), name] as const;
  });
  return symbols.length > 0 ? Object.fromEntries(symbols) : null;
}

function parsePoint(fields: Fields, name: string, place: string): PointDefinition {
  if (isMissing(fields.type)) reject('missing-type', place);
  const type = textOf(fields.type)?.toLowerCase() ?? '';
  if (!isPointTypeName(type)) reject('unknown-type', place, fields.type);

  const typeSize = POINT_TYPES[type].size;
  const size = fields.size ?? typeSize ?? (type === 'pad' ? 1 : reject('missing-size', place));
  if (!isWhole(size, typeSize ?? 1, typeSize ?? MAX_WORDS)) reject('bad-size', place, size);

  const sf = textOf(fields.sf) ?? (isMissing(fields.sf) || fields.sf === '' ? null : fields.sf);
  const isExponent = isWhole(sf, -MAX_SCALE_FACTOR, MAX_SCALE_FACTOR);
  if (sf !== null && typeof sf !== 'string' && !isExponent) reject('bad-scale-factor', place, sf);

  const access = isMissing(fields.access) ? 'R' : textOf(fields.access)?.toUpperCase();
  if (access !== 'R' && access !== 'RW') reject('bad-access', place, fields.access);

  checkKeys(fields, KEYS.point, place);

  return {
    name,
    label: textOf(fields.label),
    type,
    size,
    sf: isNumeric(type) ? (sf as PointDefinition['sf']) : null,
    units: textOf(fields.units),
    access,
    symbols: parseSymbols(fields.symbols, place),
  };
}

/** What an enclosing group offers to the groups inside it, outermost first. */
type Scope = Map<string, ModelPoint>;

class ModelParser {
  private pointsLeft = MAX_WORDS;

  parseGroup(
    fields: Fields,
    place: string,
    outer: Scope[]
  ): Pick<GroupDefinition, 'points' | 'groups'> {
    if (outer.length > MAX_GROUP_DEPTH) reject('too-deep', place);
    const scope: Scope = new Map();
    const scopes = [...outer, scope];
    const places = new Map<ModelPoint, string>();

    listOf(fields.points, `${place}.points`).forEach((pointFields, index) => {
      const name = textOf(pointFields.name) ?? reject('missing-name', `${place}.points[${index}]`);
      const pointPlace = `${place}.points[${index}] (${name})`;
      const point: ModelPoint = parsePoint(pointFields, name, pointPlace);
      const count = pointFields.count ?? 1;
      if (!isWhole(count, 1, MAX_WORDS)) reject('bad-count', pointPlace, count);
      if ((this.pointsLeft -= count) < 0) reject('too-many-points', pointPlace);
      if (point.type !== 'pad') {
        if (scope.has(name)) reject('duplicate-name', pointPlace, name);
        scope.set(name, point);
      }
      if (count > 1) point.count = count;
      places.set(point, pointPlace);
    });

    for (const [{ name, sf }, pointPlace] of places) {
      if (typeof sf !== 'string') continue;
      const factor = scopes.findLast((each) => each.has(sf))?.get(sf);
      const isExponent = factor?.type === 'sunssf' || factor?.type === 'int16';
      const canScale = sf !== name && isExponent && !factor.count;
      if (!canScale) reject('unknown-scale-factor', pointPlace, sf);
    }

    const groups = this.parseSubgroups(fields, place, scopes);
    if (places.size + groups.length === 0) reject('missing-points', place);
    checkKeys(fields, KEYS.group, place);
    return { points: [...places.keys()], groups };
  }

  private parseSubgroups(fields: Fields, place: string, scopes: Scope[]): GroupDefinition[] {
    const names = new Set<string>();
    return listOf(fields.groups, `${place}.groups`).map((group, index, siblings) => {
      const groupPlace = `${place}.groups[${index}]`;
      const name = textOf(group.name) ?? reject('missing-name', groupPlace);
      if (names.has(name)) reject('duplicate-name', groupPlace, name);
      names.add(name);

      const count = textOf(group.count) ?? group.count ?? 1;
      if (typeof count === 'string') {
        const counter = scopes[0]?.get(count);
        const canCount = counter?.size === 1 && !counter.count && isNumeric(counter.type);
        if (!canCount) reject('unknown-count', groupPlace, count);
      } else if (!isWhole(count, 0, MAX_WORDS)) {
        reject('bad-count', groupPlace, count);
      } else if (count === 0 && (scopes.length > 1 || index < siblings.length - 1)) {
        reject('misplaced-repeat', groupPlace);
      }
      const body = this.parseGroup(group, groupPlace, scopes);
      return { name, label: textOf(group.label), count, ...body };
    });
  }
}

/** A header left half in would shift every value by one register. */
function withoutHeader(points: PointDefinition[]): PointDefinition[] {
  const [first, second] = points.slice(0, 2).map(({ name }) => name.toUpperCase());
  if (first === 'ID' && second === 'L') return points.slice(2);
  if (first === 'ID' || first === 'L') reject('half-header', 'group.points[0]', points[0]?.name);
  return points;
}

function parseModel(json: unknown): ModelDefinition {
  const file = isFields(json) ? withLowerCaseKeys(json, '') : {};
  const { id } = file;
  if (isMissing(id)) reject('missing-id');
  if (!isWhole(id, 1, MAX_MODEL_ID)) reject('bad-id', 'id', id);
  if (!isFields(file.group)) reject('missing-group');
  checkKeys(file, KEYS.model, '');
  const group = withLowerCaseKeys(file.group, 'group');
  const { points, groups } = new ModelParser().parseGroup(group, 'group', []);
  const name = textOf(group.name) ?? `model_${id}`;
  const label = textOf(group.label) ?? textOf(file.label) ?? name;
  return { id, name, label, points: withoutHeader(points), groups };
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return reject('not-utf8');
  }
}

function parseText(text: string): ModelDefinition {
  // UTF-16 without a byte order mark passes for UTF-8 with a NUL in every letter.
  if (text.includes('\0')) reject('not-utf8');
  if (text.trimStart().startsWith('<')) reject('xml');
  return parseModel(JSON.parse(text));
}

export function checkModelFileSize(size: number): Result<null, ModelFileProblem> {
  return size > MAX_MODEL_FILE_BYTES ? fail({ kind: 'too-large', place: '', value: '' }) : ok(null);
}

/** Reads a file in the SunSpec model JSON shape, and stops at its first error. */
export function parseModelFile(bytes: Uint8Array): Result<ModelDefinition, ModelFileProblem> {
  const size = checkModelFileSize(bytes.length);
  if (!size.ok) return size;
  try {
    return ok(parseText(decode(bytes)));
  } catch (error) {
    if (error instanceof Rejection) return fail(error.problem);
    if (error instanceof SyntaxError)
      return fail({ kind: 'not-json', place: '', value: error.message.replace(/\s+/g, ' ') });
    // A JSON parser that recurses runs out of stack on extreme nesting.
    if (error instanceof RangeError) return fail({ kind: 'too-deep', place: 'group', value: '' });
    throw error;
  }
}
