import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { useMonitors } from '@/services/device/monitors.service';
import { Poll } from '@/services/device/poll';
import { pointsReader } from '@/services/device/screen-polls';
import { useSettings } from '@/stores/settings.store';
import { useLiveEpoch } from '../useTask';

/** A poll that runs while its screen is live, reads anew on another network, and ends with it. */
export function usePoll<Value>(deviceId: string): Poll<Value> {
  const intervalMs = useSettings((settings) => settings.pollIntervalMs);
  const [poll] = useState(() => new Poll<Value>(deviceId, intervalMs));
  useEffect(() => poll.setIntervalMs(intervalMs), [intervalMs, poll]);
  const epoch = useLiveEpoch();
  useEffect(() => (epoch === null ? undefined : poll.activate()), [epoch, poll]);
  return poll;
}

/** Reads `source` as soon as there is one, and again whenever its key or the device's monitor changes. */
export function usePointsPoll(deviceId: string, source: PointSource | null): Poll<PointReading[]> {
  const poll = usePoll<PointReading[]>(deviceId);
  const monitor = useMonitors((monitors) => monitors.get(deviceId));
  const follow = useEffectEvent(() => {
    if (!source || !monitor) return poll.setReader(null);
    const latest = monitor.session.latest(source);
    poll.setReader(
      pointsReader(monitor, source),
      latest && { value: latest.readings, readAt: latest.readAt }
    );
  });
  // Before the screen is painted, so that no row stands under another source's form.
  useLayoutEffect(() => follow(), [monitor, source?.key]);
  return poll;
}
