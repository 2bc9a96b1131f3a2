import { createStore, useStore } from 'zustand';
import type { ReadFailure } from '@/overview/health';
import type { Overview } from '@/overview/reader';
import type { Sample } from '@/overview/trend';
import { deviceKeyOf } from '@/session/device-key';
import { useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { siteStore } from '../site/runtime';
import { DeviceMonitor, NOTHING_KNOWN, type LiveState } from './monitor';
import { inSiteOrder } from './site-order';

/** By device. */
export const useMonitors = siteStore<ReadonlyMap<string, DeviceMonitor>>(() => new Map());

function monitorFor(device: Device, kept: DeviceMonitor | undefined): DeviceMonitor {
  if (!kept) return new DeviceMonitor(device);
  if (kept.device !== device && deviceKeyOf(kept.device) !== deviceKeyOf(device)) {
    return kept.successorFor(device);
  }
  kept.device = device;
  return kept;
}

useDevices.subscribe(({ devices }) => {
  const store = useMonitors.current();
  const before = store.getState();
  const now = new Map(
    inSiteOrder(devices).map((each) => [each.id, monitorFor(each, before.get(each.id))])
  );
  const gone = [...before].filter(([id, monitor]) => now.get(id) !== monitor);
  for (const [, monitor] of gone) monitor.dispose();
  if (gone.length > 0 || now.size !== before.size) store.setState(now, true);
});

/** By address and unit. */
export const allMonitors = (): DeviceMonitor[] => [...useMonitors.current().getState().values()];

export const findMonitor = (id: string): DeviceMonitor | undefined =>
  useMonitors.current().getState().get(id);

/** Work on a device that has been deleted meanwhile is cancelled. */
export function monitorOf(id: string): DeviceMonitor {
  const monitor = findMonitor(id);
  if (!monitor) throw new Cancelled();
  return monitor;
}

export const liveStateOf = (id: string): LiveState =>
  findMonitor(id)?.store.getState() ?? NOTHING_KNOWN;

export const noteFailure = (id: string, kind: ReadFailure): void =>
  findMonitor(id)?.noteFailure(kind);

/** For a screen that outlives its device by a moment. */
const NO_DEVICE = createStore(() => NOTHING_KNOWN);
const NO_SAMPLES: readonly Sample[] = [];

export function useLiveState<Slice>(id: string, select: (state: LiveState) => Slice): Slice {
  const store = useMonitors((monitors) => monitors.get(id)?.store ?? NO_DEVICE);
  return useStore(store, select);
}

export function useOverview<Slice>(id: string, select: (overview: Overview) => Slice): Slice {
  return useLiveState(id, ({ overview }) => select(overview));
}

export function useTrend(id: string, name: string): readonly Sample[] {
  return useLiveState(id, ({ trends }) => trends.get(name) ?? NO_SAMPLES);
}
