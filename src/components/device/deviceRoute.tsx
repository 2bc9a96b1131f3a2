import type { ComponentType, ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { findDevice, useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { GoneScreen } from '../GoneScreen';

/** Makes a route of a screen that needs the saved device which the route names. */
export function deviceRoute(DeviceScreen: ComponentType<{ device: Device }>): ComponentType {
  return function DeviceRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const device = useDevices((state) => findDevice(id, state));
    return device ? <DeviceScreen key={device.id} device={device} /> : <GoneScreen />;
  };
}
