import { useEffect, useEffectEvent } from 'react';
import { samplesOf } from '@/overview/point-trends';
import type { PointReading } from '@/points/decode';
import type { Poll, PollState } from '@/services/device/poll';
import { recordTrends } from '@/stores/trends.store';

/** Keeps every number of every read, so that a row has its past when it is opened. */
export function useTrendRecording(poll: Poll<PointReading[]>): void {
  type State = PollState<PointReading[]>;
  const record = useEffectEvent(({ lastValue, readAt, isCurrent }: State, before: State) => {
    if (!lastValue || !isCurrent || readAt === null || readAt === before.readAt) return;
    recordTrends(poll.deviceId, samplesOf(lastValue), readAt);
  });
  useEffect(() => poll.store.subscribe((now, before) => record(now, before)), [poll]);
}
