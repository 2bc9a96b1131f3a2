import { t } from '@/i18n';
import { describeAlarms, describeNote } from '@/i18n/describe-overview';
import { describeWriteResult } from '@/i18n/describe-writes';
import { roughSpan, zonedTime } from '@/utils/time';
import { lastSeenOf, verdictOf, type DeviceReport, type Report } from './report';

const joined = (...pieces: (string | null | false)[]): string => pieces.filter(Boolean).join(' · ');

/** A line break in a name must not start what looks like another device's line. */
export const oneLine = (text: string): string =>
  text.replace(/[\u0000-\u001f\u0085\u2028\u2029]+/g, ' ');

function writesLine({ writes }: DeviceReport): string | false {
  const counts = new Map<string, number>();
  for (const result of writes.map(describeWriteResult))
    counts.set(result, (counts.get(result) ?? 0) + 1);
  const results = [...counts].map(([result, amount]) => `${amount} ${result}`);
  return writes.length > 0 && `${t.report.writes}: ${results.join(', ')}`;
}

function deviceLines(entry: DeviceReport): (string | false)[] {
  const { device, name, failure, summary, parts, at } = entry;
  const { serial, firmware } = device.identity;
  const { figure, status } = verdictOf(entry);
  const age = failure && t.report.seenBefore(roughSpan(lastSeenOf(device, summary), at));
  const alarms = parts.flatMap(describeAlarms).map(({ title }) => title);
  return [
    `${name}: ${joined(figure, status, age)}`,
    joined(
      t.common.address(device.connection),
      serial && t.report.serial(serial),
      firmware && t.report.firmware(firmware)
    ),
    alarms.length > 1 && t.overview.spokenAlarms(alarms),
    ...parts.flatMap((part) => part.notes.map((note) => describeNote(part, note))),
    writesLine(entry),
  ];
}

/** The report in a few lines for each device, for a message. */
export function reportText({ scope, siteName, at, devices }: Report): string {
  const troubled = devices.filter((entry) => verdictOf(entry).needsAttention).length;
  const heading = [
    joined(t.report[scope], siteName),
    zonedTime(at),
    scope === 'site' && t.overview.site(devices.length, troubled),
  ];
  return [heading, ...devices.map(deviceLines)]
    .map((lines) =>
      lines
        .filter((line) => line !== false)
        .map(oneLine)
        .join('\n')
    )
    .join('\n\n');
}
