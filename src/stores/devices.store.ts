import { create } from 'zustand';
import type { Device } from '@/types/device.types';

/** The saved devices as they stand in storage, the last seen first. */
export const useDevices = create<{ devices: Device[] }>(() => ({ devices: [] }));

export function findDevice(id: string, { devices } = useDevices.getState()): Device | undefined {
  return devices.find((device) => device.id === id);
}

export function showDevices(devices: readonly Device[]): void {
  useDevices.setState({ devices: [...devices].sort((a, b) => b.lastSeen - a.lastSeen) });
}
