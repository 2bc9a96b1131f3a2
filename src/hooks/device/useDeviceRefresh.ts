import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refreshDevice, type Refresh } from '@/services/device/refresh.service';
import { sessionOf } from '@/services/device/session.service';
import { useLiveEpoch, useTask } from '../useTask';

/** A device that Connect has only just listed is not listed again. */
const FRESH_MS = 2000;

export interface DeviceRefresh {
  /** Null until the first refresh has ended. */
  result: Refresh | null;
  isRefreshing: boolean;
  refresh(): void;
}

/** Refreshes a saved device on opening, and again after the background or a network change. */
export function useDeviceRefresh(id: string): DeviceRefresh {
  const { isRunning, run, cancel } = useTask();
  const epoch = useLiveEpoch();
  const [justConnectedIn] = useState(() => {
    const { connected } = sessionOf(id);
    return connected && Date.now() - connected.at < FRESH_MS ? connected.epoch : null;
  });
  const [result, setResult] = useState<Refresh | null>(
    justConnectedIn === null ? null : { kind: 'refreshed' }
  );
  const refreshedIn = useRef(justConnectedIn);

  const refresh = (): void =>
    run(async (signal) => {
      const next = await refreshDevice(id, signal);
      if (signal.aborted) return;
      refreshedIn.current = next.kind === 'refreshed' ? epoch : null;
      setResult(next);
    });

  const refreshIfDue = useEffectEvent(() => refreshedIn.current !== epoch && refresh());
  useEffect(() => {
    if (epoch === null) return;
    refreshIfDue();
    return cancel;
  }, [epoch, cancel]);

  return { result, isRefreshing: isRunning, refresh };
}
