import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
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
import type { Part } from '@/overview/part';
import { OverviewReader } from '@/overview/reader';
import type { DeviceSession } from '@/session/device-session';
import type { Addition } from './output';

function partData({ role, title, state, alarms, notes, values }: Part): object {
  return {
    role,
    ...(title && { title }),
    state,
    alarms: [...new Set(alarms.map(({ id }) => id))],
    notes: notes.map(({ id }) => id),
    values: Object.fromEntries(
      Object.entries(values).map(([name, figure]) => [name, figure?.exact])
    ),
  };
}

const figureLine = ({ label, text }: FigureText): string => `${label}: ${text}`;

function partLines(part: Part): string[] {
  const main = describeMain(part);
  const details = [
    ...describeAlarms(part).map(({ title, detail }) => `${title}. ${detail}`),
    main ? figureLine(main) : t.overview.missing[part.role],
    ...describeFacts(part).map(figureLine),
    ...describeTables(part).flatMap(({ rows, notes }) => [
      ...rows.map(
        ({ name, cells }) => `${name}: ${cells.flatMap((cell) => cell?.text ?? []).join(', ')}`
      ),
      ...notes,
    ]),
  ];
  const state = part.state ? `: ${t.overview.states[part.state]}` : '';
  return [describePartTitle(part) + state, ...details.map((line) => `  ${line}`)];
}

export async function overviewOutput(session: DeviceSession, feeds: Feed[]): Promise<Addition> {
  const { parts, errors } = await new OverviewReader()
    .read(feeds, (source) => session.read(source))
    .then(
      ({ parts, failures }) => ({ parts, errors: failures.map(describeFailure) }),
      (error: unknown) => ({ parts: [], errors: [describeError(error)] })
    );
  return {
    data: { overview: parts.map(partData), ...(errors.length > 0 && { overviewErrors: errors }) },
    lines: [...parts.flatMap(partLines), ...errors],
  };
}
