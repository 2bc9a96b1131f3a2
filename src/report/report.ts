import { t } from '@/i18n';
import { describeSummary } from '@/i18n/describe-summary';
import type { Health, ReadFailure, Summary } from '@/overview/health';
import type { Part } from '@/overview/part';
import type { Device } from '@/types/device.types';
import type { WriteLogEntry } from '@/types/write.types';

export interface DeviceReport {
  device: Device;
  name: string;
  /** When it was asked. */
  at: number;
  /** Why nothing was read. `kind` is null where the device is not to blame. */
  failure: { kind: ReadFailure | null; reason: string } | null;
  /** After a failure, this is what was last known. */
  summary: Summary | null;
  parts: Part[];
  namedValues: { name: string; value: string }[];
  /** What could not be read while the rest could, in words. */
  gaps: string[];
  writes: WriteLogEntry[];
}

export interface Report {
  scope: 'site' | 'device';
  siteName: string | null;
  at: number;
  /** The app's name and version. */
  app: string;
  devices: DeviceReport[];
}

export interface Verdict {
  figure: string | null;
  status: string;
  health: Health;
  needsAttention: boolean;
}

/** A device in a word. One that was not read has no figure, so that an old one cannot pass for new. */
export function verdictOf({ failure, summary, gaps, at }: DeviceReport): Verdict {
  if (failure) {
    const status = failure.kind ? t.overview.failures[failure.kind] : t.report.notRead;
    return { figure: null, status, health: 'reduced', needsAttention: true };
  }
  const { figure, status, health } = describeSummary(summary, null, at);
  if (gaps.length > 0 && health !== 'bad')
    return { figure, status: t.report.partlyRead, health: 'reduced', needsAttention: true };
  return {
    figure,
    status: status ?? t.report.answered,
    health: health ?? 'idle',
    needsAttention: health === 'bad',
  };
}

/** A device's own time is stored only now and then, so its last reading can be later. */
export function lastSeenOf({ lastSeen }: Device, summary: Summary | null): number {
  return Math.max(lastSeen, summary?.readAt ?? 0);
}

export function titleOf({ scope, siteName, devices }: Report): string {
  return (scope === 'site' ? siteName : devices[0]?.name) ?? t.report[scope];
}
