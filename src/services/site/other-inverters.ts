import { equipmentOf } from '@/overview/equipment';
import { useDevices } from '@/stores/devices.store';
import { liveStateOf } from '../device/monitors.service';

/** Whether a saved inverter other than this device feeds the site. */
export function hasOtherInverter(id: string, { devices } = useDevices.getState()): boolean {
  return devices.some(
    (device) =>
      device.id !== id &&
      (liveStateOf(device.id).summary?.role ?? equipmentOf(device)) === 'inverter'
  );
}
