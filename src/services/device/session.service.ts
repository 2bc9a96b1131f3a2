import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { DeviceSession, type DeviceLink, type RunOptions } from '@/session/device-session';
import { findDevice, useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { onLocalNetwork, pool } from '../app/network.service';
import { perSite } from '../site/runtime';
import { updateDevice } from './devices.service';

/** Polling would otherwise write to storage twice a second. */
const LAST_SEEN_STEP_MS = 30000;

const sessions = perSite(() => new Map<string, DeviceSession>());

useDevices.subscribe(({ devices }) => {
  const saved = new Set(devices.map(({ id }) => id));
  for (const id of sessions().keys()) if (!saved.has(id)) sessions().delete(id);
});

/** Work on a device that has been deleted meanwhile is cancelled. */
export function requireDevice(id: string): Device {
  const device = findDevice(id);
  if (!device) throw new Cancelled();
  return device;
}

export function sessionOf(id: string): DeviceSession {
  const session = sessions().get(id) ?? new DeviceSession(pool, () => requireDevice(id));
  sessions().set(id, session);
  return session;
}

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
