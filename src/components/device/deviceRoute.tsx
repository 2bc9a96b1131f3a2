import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { findDevice, useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { GoneScreen } from '../GoneScreen';

/** Back passes over a device that went while its screen was covered, as when a new site is started. */
function MissingDevice(): ReactNode {
  const isFocused = useIsFocused();
  const [wasCovered] = useState(!isFocused);
  useEffect(() => {
    if (wasCovered && isFocused) router.dismissTo('/');
  }, [wasCovered, isFocused]);
  return <GoneScreen />;
}

/** Makes a route of a screen that needs the saved device which the route names. */
export function deviceRoute(DeviceScreen: ComponentType<{ device: Device }>): ComponentType {
  return function DeviceRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const device = useDevices((state) => findDevice(id, state));
    return device ? <DeviceScreen key={device.id} device={device} /> : <MissingDevice />;
  };
}
