import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { allFeedsOf } from '@/overview/map-feeds';
import type { Overview } from '@/overview/reader';
import { useMonitors } from '@/services/device/monitors.service';
import { followOverview } from '@/services/device/screen-polls';
import type { Poll } from '@/services/device/poll';
import { useIsWatching } from '@/services/site/watch.service';
import { useNamedValues } from '@/stores/maps.store';
import type { Device } from '@/types/device.types';
import { useKeepAwakeWhile } from '../useKeepAwakeWhile';
import { reportError, useLiveEpoch } from '../useTask';
import { usePoll } from './usePoll';

/** Long enough to watch a start-up, and short enough to spare a phone that was put down. */
const KEEP_AWAKE_MS = 10 * 60000;

export interface LiveOverview {
  poll: Poll<Overview>;
  /** Whether the first read has ended, or there is none to make. */
  hasTried: boolean;
  setLive(isOn: boolean): void;
  /** Reads once more, and starts polling again if failures had stopped it. */
  retry(): void;
}

/** Polls a device's overview while its screen is live, unless the user has paused it. */
export function useLiveOverview(device: Device): LiveOverview {
  const { id } = device;
  const poll = usePoll<Overview>(id);
  const monitor = useMonitors((monitors) => monitors.get(id));
  const isSiteWatched = useIsWatching();
  const feedKeys = allFeedsOf(device, useNamedValues(id))
    .map(({ source }) => source.key)
    .join('\n');
  useEffect(() => {
    if (monitor && feedKeys) return followOverview(monitor, poll, isSiteWatched);
    monitor?.forgetFigures();
  }, [monitor, poll, feedKeys, isSiteWatched]);

  // Polling that failures stopped gets another try on another network, or on a return to the screen.
  const epoch = useLiveEpoch();
  useEffect(() => {
    if (epoch !== null && poll.store.getState().state === 'error') poll.setPolling(true);
  }, [epoch, poll]);

  const [isEarly, setEarly] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setEarly(false), KEEP_AWAKE_MS);
    return () => clearTimeout(timer);
  }, []);
  useKeepAwakeWhile(useStore(poll.store, ({ state }) => state === 'running') && isEarly);

  const hasResult = useStore(poll.store, ({ readAt, lastError }) => readAt !== null || !!lastError);
  return {
    poll,
    hasTried: hasResult || !feedKeys,
    setLive: (isOn) => {
      poll.setPolling(isOn);
      monitor?.setPaused(!isOn).catch(reportError);
    },
    retry: () => {
      if (poll.store.getState().state === 'error') poll.setPolling(true);
      else void poll.read();
    },
  };
}
