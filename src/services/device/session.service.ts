import { identityBy, type Fingerprint } from '@/discovery/identify/fingerprint';
import { findingOf } from '@/discovery/identify/inspect';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import type { DeviceLink, DeviceSession, RunOptions } from '@/session/device-session';
import { OtherDevice } from '@/session/errors';
import { factsFrom } from '@/session/facts';
import type { Device } from '@/types/device.types';
import { onLocalNetwork } from '../app/network.service';
import { noteSeen, updateDevice } from './devices.service';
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
  const monitor = monitorOf(id);
  const { lastSeen, identity } = monitor.device;
  let updated: Fingerprint | undefined;
  const onIdentified = (found: Fingerprint): void => {
    monitor.vouch();
    const firmware = identityBy(found)?.firmware;
    if (firmware && firmware !== identity.firmware) updated = found;
  };
  const run = (): Promise<T> => monitor.session.run({ ...options, onIdentified }, job);
  const result = await onLocalNetwork(run, options.signal).catch((error: unknown) => {
    if (error instanceof OtherDevice) monitor.retract();
    throw error;
  });
  if (updated) {
    const news = (saved: Device): Partial<Device> => ({
      ...(updated && !monitor.isDisposed && factsFrom(findingOf(updated), saved)),
      lastSeen: Date.now(),
    });
    // A full disk must not turn a good reading, or a sent write, into a failure.
    await updateDevice(id, news).catch(() => {});
  } else if (Date.now() - lastSeen > LAST_SEEN_STEP_MS) noteSeen(id);
  return result;
}

export function readPoints(
  id: string,
  source: PointSource,
  signal?: AbortSignal
): Promise<PointReading[]> {
  return withDevice(id, { signal }, (link) => link.readPoints(source));
}
