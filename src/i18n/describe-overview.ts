import { dischargeOf } from '@/overview/flow';
import {
  inputNumbersOf,
  mainFigureOf,
  mainRoleOf,
  numberOf,
  type Note,
  type Part,
} from '@/overview/part';
import type { FeedFailure } from '@/overview/reader';
import { unitOfRole, type Figure, type Role } from '@/points/roles';
import {
  decimalsOf,
  formatAlike,
  formatQuantity,
  quantityText,
  type Quantity,
} from '@/utils/quantity';
import { t } from '.';
import { describeError } from './describe';

/** A figure in words, for the screen, the report and the command line. */
export interface FigureText extends Quantity {
  role: Role;
  label: string;
  /** The number with its unit. */
  text: string;
  figure: Figure;
}

export interface TableText {
  heading: string;
  units: string[];
  /** A row is flagged when a note or an alarm names it. */
  rows: { name: string; flag: 'note' | 'alarm' | null; cells: (FigureText | null)[] }[];
  notes: string[];
  /** What can lie behind the notes. */
  causes: string;
}

const FACT_ROLES: Role[] = [
  'energy',
  'solar-energy',
  'energy-exported',
  'battery-power',
  'battery-volts',
  'battery-health',
  'battery-capacity',
  'frequency',
  'temperature',
];
const PHASES = [1, 2, 3];

const resolutionOf = ({ shown }: Figure): number => (shown ? decimalsOf(shown) : Infinity);

export function figureText(role: Role, figure: Figure, label: string): FigureText {
  const quantity = formatQuantity(Number(figure.exact), unitOfRole(role), resolutionOf(figure));
  return { ...quantity, role, label, text: quantityText(quantity), figure };
}

export function describePartTitle({ role, title, isAtGrid }: Part): string {
  const kind = isAtGrid ? t.overview.gridMeter : t.overview.parts[role];
  return title ? `${kind} · ${title}` : kind;
}

export const gridDirection = (imported: number | null): string | null =>
  imported ? t.overview.flows[imported > 0 ? 'import' : 'export'] : null;

export const batteryDirection = (discharge: number | null): string | null =>
  discharge ? t.overview.flows[discharge > 0 ? 'discharging' : 'charging'] : null;

/** Null where the device gives none, as an inverter at night. */
export function describeMain(part: Part): FigureText | null {
  const figure = mainFigureOf(part);
  if (!figure) return null;
  const [value, rating] = [Number(figure.exact), numberOf(part.values.rating) ?? 0];
  const { number, unit } = formatQuantity(rating, 'W');
  const ratingText = quantityText({ number: String(Number(number)), unit });
  const label = [
    t.overview.mains[part.role],
    rating > 0 && t.overview.ofRating(Math.abs(Math.round((100 * value) / rating)), ratingText),
    part.positiveGrid && gridDirection(part.positiveGrid === 'import' ? value : -value),
  ];
  return figureText(mainRoleOf(part), figure, label.filter(Boolean).join(' · '));
}

/** Why a part may have no main figure. */
export function describeMissing({ role, state, isOld }: Part): string | null {
  if (isOld) return t.overview.missingUnread;
  const mayBeNight = role === 'inverter' && (state === null || state === 'asleep');
  return mayBeNight ? t.overview.missingAtNight : null;
}

function factLabel(part: Part, role: Role, figure: Figure): string {
  const special =
    (role === 'energy' && part.role === 'meter' && t.overview.imported) ||
    (role === 'temperature' && t.overview.temperatures[figure.origin?.path ?? '']) ||
    (role === 'energy' && part.values['solar-energy'] && t.overview.lifetimeOutput) ||
    (role === 'battery-power' && batteryDirection(numberOf(dischargeOf(part))));
  return special || (t.overview.facts[role] ?? role);
}

/** Energy, frequency, temperature and the like. */
export function describeFacts(part: Part): FigureText[] {
  return FACT_ROLES.flatMap((role) => {
    const figure = part.values[role];
    return figure ? figureText(role, figure, factLabel(part, role, figure)) : [];
  });
}

function inputName({ inputNames }: Part, input: number): string {
  return inputNames[input] ?? t.overview.input(input);
}

function describeSeen(part: Part, note: Note): string {
  if (note.id === 'input-idle') return t.overview.idle(note.inputs.map((n) => inputName(part, n)));
  const others = PHASES.filter((phase) => phase !== note.phase);
  return t.overview.opposed(t.overview.phase(note.phase), others.map(t.overview.phase));
}

export const describeNote = (part: Part, note: Note): string =>
  `${describeSeen(part, note)} ${t.overview.causes[note.id]}`;

type Column = keyof typeof t.overview.quantities;
type RowPlan = Omit<TableText['rows'][number], 'cells'> & { prefix: string };

function tableOf(
  part: Part,
  plans: RowPlan[],
  columns: Column[]
): Pick<TableText, 'units' | 'rows'> {
  const filled = columns.flatMap((column) => {
    const roles = plans.map(({ prefix }) => `${prefix}-${column}` as Role);
    const figures = roles.map((role) => part.values[role]);
    const given = figures.flatMap((figure) => figure ?? []);
    if (given.length === 0) return [];
    const { numbers, unit } = formatAlike(
      figures.map((figure) => numberOf(figure) ?? 0),
      unitOfRole(`l1-${column}`),
      Math.max(...given.map(resolutionOf))
    );
    const cells = roles.map((role, index): FigureText | null => {
      const [figure, number = ''] = [figures[index], numbers[index]];
      const label = `${plans[index]?.name} ${t.overview.quantities[column]}`;
      const text = quantityText({ number, unit });
      return figure ? { role, label, number, unit, text, figure } : null;
    });
    return { unit: column === 'line-volts' ? t.overview.lineVolts : unit, cells };
  });
  const rows = plans.map(({ name, flag }, index) => ({
    name,
    flag,
    cells: filled.map(({ cells }) => cells[index] ?? null),
  }));
  return {
    units: filled.map(({ unit }) => unit),
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
  };
}

function notesOf(part: Part, id: Note['id']): string[] {
  return part.notes.filter((note) => note.id === id).map((note) => describeSeen(part, note));
}

function phaseTable(part: Part): TableText {
  const plans = PHASES.map((phase): RowPlan => {
    const isOpposed = part.notes.some(
      (note) => note.id === 'phase-opposed' && note.phase === phase
    );
    return { prefix: `l${phase}`, name: t.overview.phase(phase), flag: isOpposed ? 'note' : null };
  });
  const hasNeutral = PHASES.some((phase) => part.values[`l${phase}-volts`]);
  const { units, rows } = tableOf(part, plans, [
    hasNeutral ? 'volts' : 'line-volts',
    'amps',
    'watts',
  ]);
  // An Eltek Theia has one phase, and repeats its values under all three.
  const lines = rows.map(({ cells }) => cells.map((cell) => cell?.number).join());
  const isRepeated = part.isSinglePhase && new Set(lines).size === 1;
  return {
    heading: t.overview.ac,
    units,
    rows: isRepeated ? rows.slice(0, 1) : rows,
    notes: notesOf(part, 'phase-opposed'),
    causes: t.overview.causes['phase-opposed'],
  };
}

function inputTable(part: Part): TableText {
  const inputs = inputNumbersOf(part.values);
  const totalName = part.hasBatteryOnDcSide ? t.overview.solarAndBattery : t.overview.allInputs;
  const plans = inputs.map((input): RowPlan => {
    const hasAlarm = part.alarms.some((alarm) => alarm.input === input);
    const isIdle = part.notes.some(
      (note) => note.id === 'input-idle' && note.inputs.includes(input)
    );
    const isOnlyOne = inputs.length === 1 && input === 1 && !part.inputNames[input];
    return {
      prefix: `dc${input}`,
      name: isOnlyOne ? totalName : inputName(part, input),
      flag: hasAlarm ? 'alarm' : isIdle ? 'note' : null,
    };
  });
  return {
    heading: t.overview.dc,
    ...tableOf(part, plans, ['volts', 'amps', 'watts']),
    notes: notesOf(part, 'input-idle'),
    causes: t.overview.causes['input-idle'],
  };
}

/** The phases and the DC inputs, where the device gives any. */
export function describeTables(part: Part): TableText[] {
  return [phaseTable(part), inputTable(part)].filter(({ rows }) => rows.length > 0);
}

const isSymbol = (id: string): boolean => /^\w+$/.test(id);

export function describeAlarmId(id: string): string {
  const bit = /^BIT_(\d+)$/.exec(id)?.[1];
  if (bit) return t.overview.unnamedAlarm(bit);
  return isSymbol(id) ? (t.overview.outOfRange[id] ?? t.model.symbol(id)) : id;
}

/** Each kind of alarm once, with whatever reports it. */
export function describeAlarms(part: Part): { title: string; detail: string }[] {
  return [...new Set(part.alarms.map(({ id }) => id))].map((id) => {
    const raised = part.alarms.filter((alarm) => alarm.id === id);
    const numbers = raised.flatMap(({ input }) => input ?? []);
    const areMany = numbers.length > 2 && !numbers.some((input) => part.inputNames[input]);
    const inputs = areMany ? t.overview.inputs(numbers) : numbers.map((n) => inputName(part, n));
    const reporters = inputs.length > 0 ? inputs : [part.title ?? t.overview.reporters[part.role]];
    const what = isSymbol(id) ? id : t.overview.this;
    const detail = t.overview.reportedBy(reporters, what);
    const isOld = raised.every((alarm) => alarm.isOld);
    return { title: describeAlarmId(id), detail: isOld ? t.overview.whenLastRead(detail) : detail };
  });
}

export function describeFailure({ feed: { model }, error }: FeedFailure): string {
  return t.overview.feedFailed(model?.id ?? null, describeError(error));
}
