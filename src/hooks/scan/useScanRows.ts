import type { Target } from '@/modbus/target';
import { keyOf, scanRowsOf, type ResultRow } from '@/services/scan/scan-rows';
import { useDevices } from '@/stores/devices.store';
import { useScanJob } from '@/stores/scan.store';

type Section = 'found' | 'mute' | 'refusals';

export type ScanItem = { key: string } & (
  | { type: Section; count: number }
  | { type: 'result'; row: ResultRow }
  | { type: 'refused'; target: Target }
);

const section = (type: Section, count: number, items: ScanItem[]): ScanItem[] =>
  count > 0 ? [{ type, key: type, count }, ...items] : [];

const asItem = (row: ResultRow): ScanItem => ({ type: 'result', key: row.key, row });

export function useScanRows(showsRefused: boolean): { items: ScanItem[]; foundCount: number } {
  const results = useScanJob((job) => job.results);
  const refusals = useScanJob((job) => job.refused);
  const startedAt = useScanJob((job) => job.startedAt);
  const unitId = useScanJob((job) => job.settings?.unitId ?? 0);
  const devices = useDevices((store) => store.devices);
  const job = { results, refused: refusals, startedAt };
  const { found, mute, refused } = scanRowsOf(job, unitId, devices);
  const refusedItems = (showsRefused ? refused : []).map((target): ScanItem => ({
    type: 'refused',
    key: keyOf(target),
    target,
  }));
  return {
    foundCount: found.length,
    items: [
      ...section('found', found.length, found.map(asItem)),
      ...section('mute', mute.length, mute.map(asItem)),
      ...section('refusals', refused.length, refusedItems),
    ],
  };
}
