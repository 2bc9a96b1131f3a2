import { t } from '@/i18n';
import { findDevice, showDevices, useDevices } from '@/stores/devices.store';
import { currentSite } from '@/stores/sites.store';
import { titleOf } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { JobQueue } from '@/utils/queue';
import { readRows } from '../app/rows.service';
import { batched, deleteRow, putRow } from '../app/storage.service';
import { siteRuntime } from '../site/runtime';
import { DEVICE_SPARES, deviceRow, toRow } from './device-row';

// One change at a time, so that a late refresh neither undoes a rename nor revives a deleted device.
export const deviceChanges = new JobQueue();

const allBut = (id: string): Device[] =>
  useDevices.getState().devices.filter((each) => each.id !== id);

const putDevice = (device: Device): Promise<unknown> =>
  putRow('devices', { ...toRow(device), siteId: currentSite().id });

async function store(device: Device): Promise<Device> {
  await putDevice(device);
  showDevices([device, ...allBut(device.id)]);
  return device;
}

export function readDevices(siteId: string): Promise<Device[]> {
  const query = { clause: 'WHERE siteId = ?', params: [siteId], spares: DEVICE_SPARES };
  return readRows('devices', deviceRow, query);
}

/** Those that were stored show together. Cancelled if the site is left before their turn comes. */
export function addDevices(
  devices: readonly Device[],
  signal: AbortSignal = siteRuntime().signal
): Promise<void> {
  return deviceChanges.run(async () => {
    const stored: Device[] = [];
    try {
      for (const device of devices) {
        await putDevice(device);
        stored.unshift(device);
      }
    } finally {
      showDevices([...stored, ...useDevices.getState().devices]);
    }
  }, signal);
}

/** Undefined when the device has been deleted meanwhile. */
export function updateDevice(
  id: string,
  change: (device: Device) => Partial<Device>
): Promise<Device | undefined> {
  return deviceChanges.run(async () => {
    const device = findDevice(id);
    return device && store({ ...device, ...change(device) });
  });
}

const putLastSeen = batched(
  'UPDATE devices SET lastSeen = value ->> 1 FROM json_each(?) WHERE devices.id = value ->> 0'
);

/** No read waits for storage, and a full disk spoils none. */
export function noteSeen(id: string): void {
  const [device, lastSeen] = [findDevice(id), Date.now()];
  if (!device) return;
  showDevices([{ ...device, lastSeen }, ...allBut(id)]);
  putLastSeen([id, lastSeen]).catch(() => {});
}

/** Its write log goes in the same statement, and its polling ends as the store changes. */
export function deleteDevice(id: string): Promise<void> {
  return deviceChanges.run(async () => {
    await deleteRow('devices', id);
    showDevices(allBut(id));
  });
}

export function nameOf({ name, identity, connection }: Device): string {
  return name ?? (titleOf(identity) || t.device.unnamed(connection.host, connection.unitId));
}
