import { t } from '@/i18n';
import type { Target } from '@/modbus/pool';
import { findDevice, useDevices } from '@/stores/devices.store';
import { useSettings } from '@/stores/settings.store';
import { titleOf } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { JobQueue } from '@/utils/queue';
import { deleteRow, putRow, storage } from './storage.service';

type DeviceRow = Omit<Device, 'models' | 'partial'> & { models: string; partial: string };

// One change at a time, so that a late refresh neither undoes a rename nor revives a deleted device.
const changes = new JobQueue();

function publish(devices: Device[]): void {
  useDevices.setState({ devices: devices.sort((a, b) => b.lastSeen - a.lastSeen) });
}

const allBut = (id: string): Device[] =>
  useDevices.getState().devices.filter((each) => each.id !== id);

async function store(device: Device): Promise<Device> {
  const { models, partial } = device;
  await putRow<DeviceRow>('devices', {
    ...device,
    models: JSON.stringify(models),
    partial: JSON.stringify(partial),
  });
  publish([device, ...allBut(device.id)]);
  return device;
}

export async function loadDevices(): Promise<void> {
  const rows = await storage().getAllAsync<DeviceRow>('SELECT * FROM devices', []);
  publish(
    rows.map((row) => ({
      ...row,
      models: JSON.parse(row.models) as Device['models'],
      partial: JSON.parse(row.partial) as Device['partial'],
    }))
  );
}

export function addDevice(device: Device): Promise<Device> {
  return changes.run(() => store(device));
}

/** Undefined when the device has been deleted meanwhile. */
export function updateDevice(
  id: string,
  change: (device: Device) => Partial<Device>
): Promise<Device | undefined> {
  return changes.run(async () => {
    const device = findDevice(id);
    return device && store({ ...device, ...change(device) });
  });
}

/** Its write log goes in the same statement, and its polling ends as the store changes. */
export function deleteDevice(id: string): Promise<void> {
  return changes.run(async () => {
    await deleteRow('devices', id);
    publish(allBut(id));
  });
}

export function nameOf(device: Device): string {
  return device.name ?? (titleOf(device) || t.device.unnamed(device.host));
}

export function targetOf({ host, port, unitId, timeoutMs, pauseMs }: Device): Target {
  return {
    host,
    port,
    unitId,
    pauseMs,
    timeoutMs: Math.max(timeoutMs ?? 0, useSettings.getState().timeoutMs),
  };
}
