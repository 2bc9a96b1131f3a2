import { healthOfState, type Health } from '@/overview/health';
import { isAlarming, type Condition } from '@/overview/history/events';
import type { PlainFigures } from '@/overview/history/reading';
import type { RecordingChart } from '@/overview/history/recording';
import type { Gap, LoggedEvent } from '@/overview/history/timeline';
import type { SinceVisit, VisitChange, Yield } from '@/overview/history/visits';
import { exactSum } from '@/overview/site/site-device';
import { unitOfRole, type Role } from '@/points/roles';
import { decimalsOf, formatAlike, formatQuantity, quantityText } from '@/utils/quantity';
import { dayOf, hourAndMinute, lengthOfTime, sortableDate, timeOfDay } from '@/utils/time';
import { t } from '.';
import { describeShortfall } from './describe-findings';
import { describeAlarmId } from './describe-overview';

/** "L2" or "Input 1", and what is measured there. */
function placeOf(role: string): [place: string, quantity: string] | null {
  const [, side, number, quantity] = /^(l|dc)(\d+)-(.+)$/.exec(role) ?? [];
  if (!side) return null;
  return [
    (side === 'l' ? t.overview.phase : t.overview.input)(Number(number)),
    t.overview.quantities[quantity as keyof typeof t.overview.quantities],
  ];
}

export const describeRole = (role: Role): string =>
  placeOf(role)?.join(' ') ?? t.events.roles[role] ?? role;

const valueText = (role: Role, value: string): string =>
  quantityText(formatQuantity(Number(value), unitOfRole(role), decimalsOf(value)));

const entriesOf = (figures: PlainFigures): [Role, string][] =>
  Object.entries(figures) as [Role, string][];

/** By an alarm's name: the figures that bear on it. */
const EVIDENCE: [name: RegExp, roles: RegExp][] = [
  [/(dc|input|pv|string).*volt/i, /^dc\d+-volts$/],
  [/volt/i, /^l\d-volts$/],
  [/volt/i, /^l\d-line-volts$/],
  [/freq/i, /^frequency$/],
  [/temp/i, /^temperature$/],
  [/./, /^power$/],
];

/** "L2 was 253.4 V": of the figures that bear on it, the one that was furthest out. */
function evidenceOf({ condition: { name }, before }: LoggedEvent): string | null {
  const direction = /under|low/i.test(name) ? 1 : -1;
  const figures = entriesOf(before).sort(([, a], [, b]) => direction * (Number(a) - Number(b)));
  const [found] = EVIDENCE.flatMap(([names, roles]) =>
    names.test(name) ? figures.filter(([role]) => roles.test(role)) : []
  );
  if (!found) return null;
  return t.events.was(placeOf(found[0])?.[0] ?? describeRole(found[0]), valueText(...found));
}

export function describeCondition({ kind, name }: Condition): string {
  if (kind === 'alarm') return describeAlarmId(name);
  return kind === 'state' ? t.overview.states[name] : t.overview.failures[name];
}

function lengthOf({ startedAt, endedAt, isStartSeen, isEndSeen, isOngoing }: LoggedEvent): string {
  if (isOngoing) return t.events.ongoing;
  if (endedAt === startedAt) return t.events.endUnseen;
  return (isStartSeen && isEndSeen ? t.events.lasted : t.events.atLeast)(
    lengthOfTime(endedAt - startedAt)
  );
}

export interface EventText {
  title: string;
  /** "11:38:04, for 6 s", with the day unless it is today. */
  when: string;
  evidence: string | null;
  before: { label: string; text: string }[];
  health: Health;
}

export function describeEvent(event: LoggedEvent, now: number): EventText {
  const { condition, startedAt } = event;
  const day = sortableDate(startedAt) === sortableDate(now) ? '' : `${dayOf(startedAt, now)} `;
  const health = condition.kind === 'state' ? healthOfState(condition.name) : 'reduced';
  return {
    title: describeCondition(condition),
    when: `${t.events.when(day + timeOfDay(startedAt), event.isStartSeen)}, ${lengthOf(event)}`,
    evidence: evidenceOf(event),
    before: entriesOf(event.before).map(([role, value]) => ({
      label: describeRole(role),
      text: valueText(role, value),
    })),
    health: isAlarming(condition) ? 'bad' : health,
  };
}

export const describeGap = ({ unwatchedMs, isPartial }: Gap): string =>
  t.events.gap(lengthOfTime(unwatchedMs), isPartial);

/** A shorter chart has seconds on its axis. */
const MINUTE_AXIS_MS = 20 * 60000;

export type ChartKey = keyof typeof t.recording.key;

export interface ChartText {
  heading: string;
  range: string;
  /** The values at the upper and the lower edge. */
  scale: string[];
  /** The start, the middle and the end. */
  times: [string, string, string];
  /** What the chart shows besides its bars. */
  keys: ChartKey[];
  spoken: string;
}

export function describeChart(chart: RecordingChart, now: number): ChartText {
  const { from, to, role, bars } = chart;
  const timeOf = to - from < MINUTE_AXIS_MS ? timeOfDay : hourAndMinute;
  const { numbers, unit } = formatAlike([chart.lowest, chart.highest], unitOfRole(role));
  const [lowest = '', highest = ''] = numbers;
  const top = quantityText({ number: highest, unit });
  const range = lowest === highest ? top : t.trend.range(lowest, top);
  const heading = t.recording.heading(describeRole(role), dayOf(from, now));
  const shown = bars.flatMap((bar) => [
    bar.mark,
    bar.ceiling !== null && 'ceiling',
    !bar.isWatched && 'gap',
  ]);
  return {
    heading,
    range,
    scale: [...chart.edges]
      .reverse()
      .map((edge) => quantityText(formatQuantity(edge, unitOfRole(role)))),
    times: [timeOf(from), timeOf((from + to) / 2), timeOf(to)],
    keys: (Object.keys(t.recording.key) as ChartKey[]).filter((key) => shown.includes(key)),
    spoken: t.recording.spoken(heading, timeOf(from), timeOf(to), range),
  };
}

const energyText = (energy: string | number): string =>
  quantityText(formatQuantity(Number(energy), 'Wh'));

/** A yield or a change, as a row. */
export interface VisitText {
  deviceId: string;
  figure: string | null;
  status: string | null;
  detail: string;
  needsLook: boolean;
}

function describeYield({ deviceId, energy, standing }: Yield): VisitText {
  const typical = standing
    ? t.visit.typical(energyText(standing.median), standing.others)
    : t.visit.total(1);
  return {
    deviceId,
    figure: energyText(energy),
    status: standing?.isLow ? t.findings.low : null,
    detail: standing?.isLow
      ? `${describeShortfall(standing)} (${energyText(standing.median)})`
      : typical,
    needsLook: !!standing?.isLow,
  };
}

function describeChange(change: VisitChange): VisitText {
  const { details, changes } = t.visit;
  return {
    deviceId: change.deviceId,
    figure: null,
    status: changes[change.kind],
    detail:
      change.kind === 'firmware' ? details.firmware(change.from, change.to) : details[change.kind],
    needsLook: change.kind === 'gone',
  };
}

export interface SinceText {
  heading: string;
  /** Of several inverters. */
  total: { label: string; figure: string } | null;
  /** The news first. */
  rows: VisitText[];
}

export function describeSince({ day, yields, changes }: SinceVisit, now: number): SinceText {
  const rows = [...yields.map(describeYield), ...changes.map(describeChange)];
  const sum = yields.length > 1 ? exactSum(yields.map(({ energy }) => energy)) : null;
  return {
    heading: t.visit.since(dayOf(day, now)),
    total: sum === null ? null : { label: t.visit.total(yields.length), figure: energyText(sum) },
    rows: [...rows.filter(({ status }) => status), ...rows.filter(({ status }) => !status)],
  };
}
