import type { t } from '@/i18n';
import { useDamage } from '@/stores/damage.store';
import { useDevices } from '@/stores/devices.store';
import { currentSite } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import type { Table } from '../app/storage.service';
import { distinctNamesOf } from '../device/distinct-names';

export type ExportKind = keyof typeof t.share.kinds;

const DRAWS_ON: Record<ExportKind, string[]> = {
  report: ['devices', 'namedValues', 'writeLog', 'powerLimits', 'events', 'recordings', 'visits'],
  list: ['devices', 'summaries', 'visits'],
  recording: ['devices', 'recordings'],
  snapshot: ['namedValues'],
} satisfies Record<ExportKind, Table[]>;

/** The damaged rows that an export of one device, or without one of the site, has had to leave out. */
export function missingFrom(
  kind: ExportKind,
  device: Device | undefined
): { table: string; name: string }[] {
  const names = distinctNamesOf(useDevices.getState().devices);
  return useDamage
    .getState()
    .leftOut.filter(({ table }) => DRAWS_ON[kind].includes(table))
    .filter(({ ownerId, siteId }) =>
      device ? ownerId === device.id : names.has(ownerId) || siteId === currentSite().id
    )
    .map(({ table, name, ownerId }) => ({ table, name: names.get(ownerId) ?? name }));
}
