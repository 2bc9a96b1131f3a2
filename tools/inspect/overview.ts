import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeFlow } from '@/i18n/describe-flow';
import {
  describeAlarms,
  describeFacts,
  describeFailure,
  describeMain,
  describePartTitle,
  describeTables,
  type FigureText,
} from '@/i18n/describe-overview';
import type { Feed } from '@/overview/feed';
import { flowOf } from '@/overview/flow';
import type { Part } from '@/overview/part';
import { OverviewReader } from '@/overview/reader';
import type { Figure } from '@/points/roles';
import type { DeviceSession } from '@/session/device-session';
import type { Facts } from '@/session/facts';
import type { Addition } from './output';

/** These only go into the flow. */
const FLOW_ROLES = ['solar-power', 'house-power', 'dc-power'];

function exactOf(figures: object): Record<string, string> {
  const entries: [string, Figure][] = Object.entries(figures);
  return Object.fromEntries(
    entries.filter(([name]) => !FLOW_ROLES.includes(name)).map(([name, { exact }]) => [name, exact])
  );
}

export function partData({ role, title, state, alarms, notes, values }: Part): object {
  return {
    role,
    ...(title && { title }),
    state,
    alarms: [...new Set(alarms.map(({ id }) => id))],
    notes: notes.map(({ id }) => id),
    values: exactOf(values),
  };
}

const figureLine = ({ label, text }: FigureText): string => `${label}: ${text}`;

function partLines(part: Part): string[] {
  const main = describeMain(part);
  const details = [
    ...describeAlarms(part).map(({ title, detail }) => `${title}. ${detail}`),
    main ? figureLine(main) : t.overview.missing[part.role],
    ...describeFacts(part).map(figureLine),
    ...describeTables(part).flatMap(({ rows, notes, causes }) => [
      ...rows.map(
        ({ name, cells }) => `${name}: ${cells.flatMap((cell) => cell?.text ?? []).join(', ')}`
      ),
      ...notes.map((note) => `${note} ${causes}`),
    ]),
  ];
  const state = part.state ? `: ${t.overview.states[part.state]}` : '';
  return [describePartTitle(part) + state, ...details.map((line) => `  ${line}`)];
}

export async function overviewOutput(
  session: DeviceSession,
  { fingerprint }: Facts,
  feeds: Feed[]
): Promise<Addition> {
  const { parts, errors } = await new OverviewReader()
    .read(feeds, (source) => session.read(source))
    .then(
      ({ parts, failures }) => ({ parts, errors: failures.map(describeFailure) }),
      (error: unknown) => ({ parts: [], errors: [describeError(error)] })
    );
  // A SolarEdge that was silent about its battery may well have one.
  const isPartial = errors.length > 0 || fingerprint.map === 'silent';
  const flow = exactOf(flowOf(parts, { isPartial }));
  return {
    data: {
      overview: parts.map(partData),
      flow,
      ...(errors.length > 0 && { overviewErrors: errors }),
    },
    lines: [...describeFlow(parts).map(figureLine), ...parts.flatMap(partLines), ...errors],
  };
}
