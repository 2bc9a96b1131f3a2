import { useEffect, useEffectEvent } from 'react';
import { samplesOf } from '@/overview/point-trends';
import type { PointReading } from '@/points/decode';
import type { Poll, PollState } from '@/services/device/poll';
import { recordTrends } from '@/stores/trends.store';

/** Keeps every number of every read, so that a row has its past when it is opened. */
export function useTrendRecording(poll: Poll<PointReading[]>): void {
  type State = PollState<PointReading[]>;
  const record = useEffectEvent(({ lastValue, lastError, readAt }: State, before: State) => {
    const hasRead = before.isReading && readAt !== before.readAt;
    const hasFailed = lastError !== null && lastError !== before.lastError;
    if (!lastValue || !(hasRead || hasFailed)) return;
    const samples = samplesOf(lastValue);
    const gaps = samples.map(([name]) => [name, null] as const);
    recordTrends(poll.deviceId, hasFailed ? gaps : samples, Date.now());
  });
  useEffect(() => poll.store.subscribe((now, before) => record(now, before)), [poll]);
}
