import { useIsFocused } from 'expo-router';
import { useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';

const savedNow = (): Device[] => useDevices.getState().devices;

/** A hidden screen stays mounted, and would match all its findings again whenever Watch sees a device. */
export function useSavedWhileShown(): Device[] {
  const isFocused = useIsFocused();
  return useDevices(({ devices }) => (isFocused ? devices : null)) ?? savedNow();
}
