import type { FailedAttempt } from '@/discovery/checks/causes';
import { t } from '@/i18n';
import { describeFinding } from '@/i18n/describe-findings';
import type { FlowText } from '@/i18n/describe-flow';
import { describeLimit, describeLimitBriefly } from '@/i18n/describe-limit';
import { describeNote } from '@/i18n/describe-overview';
import { describeSummary } from '@/i18n/describe-summary';
import { openLimitIn, type PowerLimits } from '@/limit/record';
import type { Health, Summary } from '@/overview/health';
import type { RecordingChart } from '@/overview/history/recording';
import type { EventLog } from '@/overview/history/timeline';
import type { SinceVisit } from '@/overview/history/visits';
import type { Part } from '@/overview/part';
import { byUrgency, type SiteFinding } from '@/overview/site/findings';
import type { SiteTotals } from '@/overview/site/totals';
import type { Device } from '@/types/device.types';
import type { WriteLogEntry } from '@/types/write.types';

export interface DeviceReport {
  device: Device;
  /** No other device of the site has it. */
  name: string;
  /** When it was asked. */
  at: number;
  hasAnswered: boolean;
  /** Without an answer, this is what was last known. */
  summary: Summary | null;
  finding: SiteFinding | null;
  /** Only what this read gave. */
  parts: Part[];
  flow: FlowText[];
  namedValues: { name: string; value: string }[];
  /** What could not be read while the rest could, in words. */
  gaps: string[];
  limits: PowerLimits;
  charts: RecordingChart[];
  log: EventLog;
  writes: WriteLogEntry[];
}

export interface Report {
  scope: 'site' | 'device';
  siteName: string | null;
  at: number;
  /** The app's name and version. */
  app: string;
  /** No device was asked, so none is to blame. */
  wasOffline: boolean;
  /** The user's own words on the visit. */
  note: string;
  totals: SiteTotals;
  since: SinceVisit | null;
  devices: DeviceReport[];
  /** Those that the last survey saw, and that gave no Modbus answer. */
  silentHosts: FailedAttempt[];
  /** Stored rows that belong in the report, and are damaged. */
  missing: { table: string; name: string }[];
}

export interface Verdict {
  figure: string | null;
  status: string;
  health: Health;
  /** Why it needs attention, in sentences. Empty where it does not. */
  reasons: string[];
}

type Concern = Pick<Verdict, 'status' | 'health'> & { explanation: string };

function concernsOf({ device, finding, limits, gaps }: DeviceReport): Concern[] {
  const limit = openLimitIn(limits);
  const health = 'reduced' as const;
  const isDisplaced = finding?.id === 'no-answer' && finding.failure === 'other-device';
  const concerns = [
    finding &&
      !(limit && finding.id === 'limited') && {
        ...describeFinding(finding),
        ...(isDisplaced && {
          explanation: t.report.otherDevice(t.common.address(device.connection)),
        }),
      },
    limit && { health, status: describeLimitBriefly(limit), explanation: describeLimit(limit) },
    gaps.length > 0 && { health, status: t.report.partlyRead, explanation: t.report.someUnread },
  ];
  return concerns.flatMap((concern) => concern || []);
}

/** A device in a word. One that was not read has no figure, so that an old one cannot pass for new. */
export function verdictOf(entry: DeviceReport): Verdict {
  const { hasAnswered, summary, at } = entry;
  const concerns = concernsOf(entry);
  const own = describeSummary(hasAnswered ? summary : null, null, at);
  return {
    figure: own.figure,
    status: concerns[0]?.status ?? own.status ?? t.report[hasAnswered ? 'answered' : 'notRead'],
    health: concerns[0]?.health ?? own.health ?? 'idle',
    reasons: concerns.map(({ explanation }) => explanation),
  };
}

/** The devices that need attention, the most urgent first. */
export function troubledIn({ devices }: Report): DeviceReport[] {
  return devices
    .filter((entry) => concernsOf(entry).length > 0)
    .sort(({ finding: a }, { finding: b }) => (a && b ? byUrgency(a, b) : Number(!a) - Number(!b)));
}

export const notesOf = ({ parts }: DeviceReport): string[] =>
  parts.flatMap((part) => part.notes.map((note) => describeNote(part, note)));

/** A device's own time is stored only now and then, so its last reading can be later. */
export function lastSeenOf({ lastSeen }: Device, summary: Summary | null): number {
  return Math.max(lastSeen, summary?.readAt ?? 0);
}

export function titleOf({ scope, siteName, devices }: Report): string {
  return (scope === 'site' ? siteName : devices[0]?.name) ?? t.report[scope];
}
