import { t } from '@/i18n';
import { describeTotals } from '@/i18n/describe-findings';
import { describeWriteResult } from '@/i18n/describe-writes';
import { quantityText } from '@/utils/quantity';
import { roughSpan, zonedTime } from '@/utils/time';
import {
  lastSeenOf,
  notesOf,
  troubledIn,
  verdictOf,
  type DeviceReport,
  type Report,
} from './report';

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
  const { device, name, hasAnswered, summary, at } = entry;
  const { serial, firmware } = device.identity;
  const { figure, status, reasons } = verdictOf(entry);
  const age = !hasAnswered && t.report.seenBefore(roughSpan(lastSeenOf(device, summary), at));
  return [
    `${name}: ${joined(figure, status, age)}`,
    joined(
      t.common.address(device.connection),
      serial && t.report.serial(serial),
      firmware && t.report.firmware(firmware)
    ),
    entry.flow.length > 0 && entry.flow.map(({ label, text }) => `${label} ${text}`).join(', '),
    ...reasons,
    ...notesOf(entry),
    writesLine(entry),
  ];
}

/** The report in a few lines for each device, for a message. */
export function reportText(report: Report): string {
  const { scope, siteName, at, devices, missing, note, wasOffline } = report;
  const troubled = troubledIn(report);
  const { figure, label } = describeTotals(report.totals);
  const heading: (string | false)[] = [
    joined(t.report[scope], siteName),
    zonedTime(at),
    devices.length > 1 && figure !== null && `${label}: ${quantityText(figure)}`,
    wasOffline
      ? t.report.offline
      : scope === 'site' &&
        joined(t.sites.devices(devices.length), t.findings.heading(troubled.length)),
    missing.length > 0 && t.damage.missing(missing),
    note.trim() || false,
  ];
  return [heading, ...[...new Set([...troubled, ...devices])].map(deviceLines)]
    .map((lines) =>
      lines
        .filter((line) => line !== false)
        .map(oneLine)
        .join('\n')
    )
    .join('\n\n');
}
