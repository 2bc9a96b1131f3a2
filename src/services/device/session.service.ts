import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import type { DeviceLink, DeviceSession, RunOptions } from '@/session/device-session';
import type { Device } from '@/types/device.types';
import { onLocalNetwork } from '../app/network.service';
import { updateDevice } from './devices.service';
import { monitorOf } from './monitors.service';

/** Polling would otherwise write to storage twice a second. */
const LAST_SEEN_STEP_MS = 30000;

/** Work on a device that has been deleted meanwhile is cancelled. */
export const requireDevice = (id: string): Device => monitorOf(id).device;

export const sessionOf = (id: string): DeviceSession => monitorOf(id).session;

/** Runs `job` on a saved device, with no other request in between and no reply from another device. */
export async function withDevice<T>(
  id: string,
  options: RunOptions,
  job: (link: DeviceLink) => Promise<T>
): Promise<T> {
  const { lastSeen } = requireDevice(id);
  const result = await onLocalNetwork(() => sessionOf(id).run(options, job), options.signal);
  if (Date.now() - lastSeen > LAST_SEEN_STEP_MS) {
    // A full disk must not turn a good reading, or a sent write, into a failure.
    await updateDevice(id, () => ({ lastSeen: Date.now() })).catch(() => {});
  }
  return result;
}

export function readPoints(
  id: string,
  source: PointSource,
  signal?: AbortSignal
): Promise<PointReading[]> {
  return withDevice(id, { signal }, (link) => link.readPoints(source));
}
