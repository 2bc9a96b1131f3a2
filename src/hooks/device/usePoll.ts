import { useEffect, useEffectEvent, useState } from 'react';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { Poll } from '@/services/device/poll';
import { relistingIfMoved } from '@/services/device/refresh.service';
import { readPoints, sessionOf } from '@/services/device/session.service';
import { findDevice } from '@/stores/devices.store';
import { useSettings } from '@/stores/settings.store';
import { useLiveEpoch } from '../useTask';

/** A poll that runs while its screen is live, reads anew on another network, and ends with it. */
export function usePoll<Value>(deviceId: string): Poll<Value> {
  const [poll] = useState(() => new Poll<Value>(deviceId, useSettings.getState().pollIntervalMs));
  const epoch = useLiveEpoch();
  useEffect(() => (epoch === null ? undefined : poll.activate()), [epoch, poll]);
  return poll;
}

/** Reads `source` as soon as there is one, and again whenever its key changes. */
export function usePointsPoll(deviceId: string, source: PointSource | null): Poll<PointReading[]> {
  const poll = usePoll<PointReading[]>(deviceId);
  const follow = useEffectEvent(() => {
    if (!source || !findDevice(deviceId)) return;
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
  useEffect(() => follow(), [deviceId, source?.key]);
  return poll;
}
