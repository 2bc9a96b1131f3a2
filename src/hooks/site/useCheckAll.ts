import { t } from '@/i18n';
import { readOverview } from '@/services/device/overview.service';
import { inSiteOrder } from '@/services/device/site-order';
import { outcomeOf, readEach, type ReadOptions } from '@/services/site/read-each';
import { useDevices } from '@/stores/devices.store';
import { toast } from '@/stores/overlays.store';
import { healthOf } from '@/overview/health';
import { liveStateOf } from '@/services/device/monitors.service';
import { failureOf } from '@/services/device/summaries.service';
import type { Device } from '@/types/device.types';
import { useReading, type Reading } from './useReading';

export function needsAttention(device: Device): boolean {
  const kept = liveStateOf(device.id);
  return failureOf(device, kept) !== null || (!!kept.summary && healthOf(kept.summary) === 'bad');
}

/** Each read updates its own row, whether the device answers or not. */
async function checkAll(options: ReadOptions): Promise<void> {
  const listed = inSiteOrder(useDevices.getState().devices);
  await readEach(listed, options, ({ id }, signal) => outcomeOf(readOverview(id, signal)));
  const troubled = useDevices.getState().devices.filter((device) => needsAttention(device));
  toast(troubled.length > 0 ? 'error' : 'success', t.checkAll.done(listed.length, troubled.length));
}

export function useCheckAll(): Pick<Reading, 'progress' | 'stop'> & { start(): void } {
  const { progress, run, stop } = useReading();
  return { progress, stop, start: () => run(checkAll) };
}
