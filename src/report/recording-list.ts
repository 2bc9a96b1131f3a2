import { t } from '@/i18n';
import { describeCondition, describeRole } from '@/i18n/describe-history';
import type { RecordedSample } from '@/overview/history/recording';
import { unitOfRole, type Role } from '@/points/roles';
import { writeCsv } from '@/utils/csv';
import { sortableTime } from '@/utils/time';

export interface RecordedDevice {
  name: string;
  samples: (RecordedSample & { watchedFrom: number })[];
}

/** A row for each reading. Where "Watched since" changes, there is a gap. */
export function recordingCsv(devices: readonly RecordedDevice[]): string {
  const given = new Set<Role>();
  for (const { figures } of devices.flatMap(({ samples }) => samples))
    for (const role of Object.keys(figures)) given.add(role as Role);
  const roles = [...given];
  return writeCsv(
    [
      ...Object.values(t.recording.columns),
      ...roles.map((role) => `${describeRole(role)} (${unitOfRole(role)})`),
    ],
    devices.flatMap(({ name, samples }) =>
      samples.map(({ at, watchedFrom, conditions, figures }) => [
        name,
        sortableTime(at),
        sortableTime(watchedFrom),
        conditions.map(describeCondition).join(', '),
        ...roles.map((role) => figures[role] ?? null),
      ])
    )
  );
}
