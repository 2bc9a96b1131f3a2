import '../text-decoder';
import { basename } from 'node:path';
import { t } from '@/i18n';
import {
  openQuestionsOf,
  questionsOf,
  rowsOf,
  type ListRows,
  type Question,
} from '@/maps/lists/list';
import { checkMapFileSize, mapNameOf, parseMapFile } from '@/maps/map-file';
import type { MapRow } from '@/maps/map-row';
import { LIMIT_FIELDS, textOfRow } from '@/maps/row-input';
import { parseFile } from './file';
import { InvalidInput, type Print } from './output';

export interface FileMap extends ListRows {
  id: string;
}

function questionLines(question: Question): string[] {
  const { id, options } = question;
  const flagOf = (option: string): string =>
    /^[\w@-]+$/.test(option) ? `${id}=${option}` : JSON.stringify(`${id}=${option}`);
  return [
    t.lists.question(question),
    ...options.map(
      (option) => `  --answer ${flagOf(option).padEnd(22)} ${t.lists.answer(question, option)}`
    ),
  ];
}

/** `given` answers the questions that the screens would ask, each as `ID=OPTION`. */
export function loadMap(file: string, given: readonly string[] = []): FileMap {
  const name = basename(file);
  const list = parseFile(file, checkMapFileSize, (bytes) => parseMapFile(bytes, name));
  if (!list.ok) throw new InvalidInput(t.problems.mapFile(list.problem));

  const answers = Object.fromEntries(given.map((each) => each.split(/=(.*)/)));
  const open = openQuestionsOf(list.value, answers);
  if (open.length > 0) throw new InvalidInput(open.flatMap(questionLines).join('\n'));
  const asked = questionsOf(list.value, answers).map(({ id }) => id);
  const stray = Object.keys(answers).find((id) => !asked.includes(id));
  if (stray !== undefined) throw new InvalidInput(`The file leaves no question “${stray}” open`);

  const taken = rowsOf(list.value, answers);
  if (!taken.ok) throw new InvalidInput(t.problems.mapFile(taken.problem));
  return { id: mapNameOf(name), ...taken.value };
}

function lineOf(row: MapRow): string {
  const text = textOfRow(row);
  const { name, table, address, type, order, multiplier, offset, unit, role } = text;
  const factor = multiplier !== '' && multiplier !== '1' && `× ${multiplier}`;
  const facts = [`${table} ${address}`, type, order, factor, offset && `+ ${offset}`, unit];
  const rare = (['markers', ...LIMIT_FIELDS] as const).map(
    (field) => text[field] && `${t.maps.form[field].toLowerCase()} ${text[field]}`
  );
  return [name.padEnd(28), ...facts, ...rare, role && `(${role})`].filter(Boolean).join('  ');
}

export function mapCommand(
  file: string,
  answers: readonly string[] | undefined,
  print: Print
): void {
  const map = loadMap(file, answers);
  const skipped = map.skipped.map((each) => ({
    name: t.lists.skippedName(each),
    reason: t.lists.skipReason(each.reason),
  }));
  print({ rows: map.rows, skipped }, () => [
    ...map.rows.map(lineOf),
    ...(skipped.length > 0 ? ['', `${t.lists.leftOut(skipped.length)}:`] : []),
    ...skipped.map(({ name, reason }) => `${name.padEnd(28)}  ${reason}`),
  ]);
}
