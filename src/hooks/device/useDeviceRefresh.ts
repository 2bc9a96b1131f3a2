import { router } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { refreshDevice, type Refresh } from '@/services/device/connect.service';
import { matchDevice } from '@/services/device/matching';
import { presenceOf } from '@/services/device/presence';
import { saveFinding } from '@/services/device/saving.service';
import { findDevice, useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { useIsLive, useTask } from '../useTask';

/** A device that Connect has only just listed is not listed again. */
const FRESH_MS = 2000;

export interface DeviceRefresh {
  /** Null until the first refresh has ended. */
  result: Refresh | null;
  isRefreshing: boolean;
  refresh(): void;
  /** Asks again what to do about the other device that answers here. */
  review(): void;
}

async function settleDisplacement(
  id: string,
  { target, finding }: Extract<Refresh, { kind: 'displaced' }>
): Promise<boolean> {
  const device = await saveFinding(target, finding, { rival: findDevice(id) });
  if (device && device.id !== id) router.replace(`/device/${device.id}`);
  return device?.id === id;
}

/** Refreshes a saved device on opening, and again after the background or a network change. */
export function useDeviceRefresh(id: string): DeviceRefresh {
  const { isRunning, run, cancel } = useTask();
  const isLive = useIsLive();
  const epoch = useEnvironment((environment) => environment.epoch);
  const [result, setResult] = useState<Refresh | null>(() => {
    const { confirmedIn, listedAt } = presenceOf(id);
    return confirmedIn === epoch && Date.now() - listedAt < FRESH_MS ? { kind: 'refreshed' } : null;
  });

  const refresh = useCallback(
    () =>
      run(async (signal) => {
        const next = await refreshDevice(id, signal);
        if (signal.aborted) return;
        setResult(next);
        if (next.kind !== 'displaced') return;
        // A device that is saved already is opened on request, not unasked.
        if (matchDevice(useDevices.getState().devices, next.target, next.finding).same) return;
        if (await settleDisplacement(id, next)) setResult(await refreshDevice(id, signal));
      }),
    [id, run]
  );

  const refreshIfDue = useEffectEvent(() => {
    if (result?.kind !== 'refreshed' || presenceOf(id).confirmedIn !== epoch) refresh();
  });
  useEffect(() => {
    if (!isLive) return;
    refreshIfDue();
    return cancel;
  }, [isLive, epoch, cancel]);

  const review = (): void =>
    run(async (signal) => {
      if (result?.kind !== 'displaced' || !(await settleDisplacement(id, result))) return;
      setResult(await refreshDevice(id, signal));
    });

  return { result, isRefreshing: isRunning, refresh, review };
}
