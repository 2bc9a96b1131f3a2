import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { wasDenied } from '@/services/app/network.service';
import { refreshDevice, type Refresh } from '@/services/device/refresh.service';
import { sessionOf } from '@/services/device/session.service';
import { useLiveEpoch, useTask } from '../useTask';
import type { LiveOverview } from './useLiveOverview';

/** A device that Connect has only just listed is not listed again. */
const FRESH_MS = 2000;

export interface DeviceRefresh {
  /** Null until the first refresh has ended. */
  result: Refresh | null;
  isRefreshing: boolean;
  refresh(): void;
}

/**
 * Lists a saved device again on opening, and after the background or a network change. It follows
 * the overview's first read, since a walk takes many requests and the main figure only two.
 */
export function useDeviceRefresh(id: string, live: LiveOverview): DeviceRefresh {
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

  const relist = (): void =>
    run(async (signal) => {
      const next = await refreshDevice(id, signal);
      if (signal.aborted) return;
      refreshedIn.current = next.kind === 'refreshed' ? epoch : null;
      setResult(next);
    });

  const refreshIfDue = useEffectEvent(() => {
    const isDenied = wasDenied(live.poll.store.getState().lastError);
    if (refreshedIn.current !== epoch && !isDenied) relist();
  });
  useEffect(() => cancel, [epoch, cancel]);
  useEffect(() => {
    if (epoch !== null && live.hasTried) refreshIfDue();
  }, [epoch, live.hasTried]);

  // A device that did not answer at first is listed as soon as it does.
  const isAnswering = useStore(live.poll.store, ({ isCurrent }) => isCurrent);
  useEffect(() => {
    if (isAnswering) refreshIfDue();
  }, [isAnswering]);

  const refresh = (): void => {
    live.retry();
    relist();
  };
  return { result, isRefreshing: isRunning, refresh };
}
