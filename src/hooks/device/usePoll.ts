import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { Poll } from '@/services/device/poll';
import { relistingIfMoved } from '@/services/device/refresh.service';
import { readPoints, sessionOf } from '@/services/device/session.service';
import { deviceKeyOf } from '@/session/compare';
import { findDevice, useDevices } from '@/stores/devices.store';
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

/** Reads `source` as soon as there is one, and again whenever its key or the device's changes. */
export function usePointsPoll(deviceId: string, source: PointSource | null): Poll<PointReading[]> {
  const poll = usePoll<PointReading[]>(deviceId);
  const deviceKey = useDevices((state) => {
    const device = findDevice(deviceId, state);
    return device && deviceKeyOf(device);
  });
  const follow = useEffectEvent(() => {
    if (!source || !findDevice(deviceId)) return poll.setReader(null);
    const latest = sessionOf(deviceId).latest(source);
    poll.setReader(
      (signal, isManual) => {
        // A refresh by hand gives points that were unreadable another chance.
        if (isManual) sessionOf(deviceId).limit.retestSoon();
        return relistingIfMoved(deviceId, signal, () => readPoints(deviceId, source, signal));
      },
      latest && { value: latest.readings, readAt: latest.readAt }
    );
  });
  // Before the screen is painted, so that no row stands under another source's form.
  useLayoutEffect(() => follow(), [deviceId, deviceKey, source?.key]);
  return poll;
}
