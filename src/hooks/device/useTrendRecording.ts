import { useEffect, useEffectEvent } from 'react';
import type { PointReading } from '@/points/decode';
import { isNumeric } from '@/points/point-types';
import { RAW_WORD } from '@/points/slot';
import type { PointSource } from '@/points/source';
import type { Poll, PollState } from '@/services/device/poll';
import { recordTrends } from '@/stores/trends.store';

export const hasTrend = ({ slot: { point } }: PointReading): boolean =>
  isNumeric(point.type) && point !== RAW_WORD;

export const trendNameOf = (source: PointSource, { slot }: PointReading): string =>
  `${source.key} ${slot.path}`;

/** Keeps every number of every read, so that a row has its past when it is opened. */
export function useTrendRecording(poll: Poll<PointReading[]>, source: PointSource | null): void {
  type State = PollState<PointReading[]>;
  const record = useEffectEvent(({ lastValue, readAt, isCurrent }: State, before: State) => {
    if (!source || !lastValue || !isCurrent || readAt === null || readAt === before.readAt) return;
    const samples = lastValue.filter(hasTrend).map((reading) => {
      const { value } = reading;
      const number = value.kind === 'present' ? Number(value.exact) : null;
      return [trendNameOf(source, reading), number] as const;
    });
    recordTrends(poll.deviceId, samples, readAt);
  });
  useEffect(() => poll.store.subscribe((now, before) => record(now, before)), [poll]);
}
