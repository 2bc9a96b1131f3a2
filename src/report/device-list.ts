import { t } from '@/i18n';
import { describeAlarmId } from '@/i18n/describe-overview';
import type { ReadFailure, Summary } from '@/overview/health';
import type { Device } from '@/types/device.types';
import { writeCsv, type Cell } from '@/utils/csv';
import { sortableTime } from '@/utils/time';
import { lastSeenOf } from './report';

export interface ListedDevice {
  device: Device;
  name: string;
  summary: Summary | null;
  /** An inverter's lifetime energy at its last visit, exact and in Wh. */
  energy: string | null;
  /** Why its latest read failed, if it did. */
  failure: ReadFailure | null;
}

type Column = keyof typeof t.share.columns;

function cellsOf(
  site: string,
  { device, name, summary, energy, failure }: ListedDevice
): Record<Column, Cell> {
  const { connection, identity, listing } = device;
  const isBattery = summary?.role === 'battery';
  const state = summary?.state ? t.overview.states[summary.state] : null;
  return {
    site,
    name,
    ...identity,
    ...connection,
    kind: t.device.kinds[listing.kind],
    models: listing.models.map(({ id }) => id).join(' '),
    watts: isBattery ? null : (summary?.figure ?? null),
    charge: isBattery ? summary.figure : null,
    state: failure ? t.overview.failures[failure] : state,
    alarms: summary?.alarms.map(describeAlarmId).join(', ') ?? null,
    readAt: summary && sortableTime(summary.readAt),
    energy,
    lastSeen: sortableTime(lastSeenOf(device, summary)),
  };
}

/** A row for each device, from what is stored: each reading has its time beside it. */
export function deviceListCsv(site: string, devices: readonly ListedDevice[]): string {
  const columns = Object.keys(t.share.columns) as Column[];
  const rows = devices.map((listed) => cellsOf(site, listed));
  return writeCsv(
    Object.values(t.share.columns),
    rows.map((cells) => columns.map((column) => cells[column]))
  );
}
