import { create } from 'zustand';
import { TREND_MS, withSample, type Sample } from '@/overview/trend';

const NO_SAMPLES: readonly Sample[] = [];

const useTrends = create<{ histories: ReadonlyMap<string, readonly Sample[]> }>(() => ({
  histories: new Map(),
}));

const keyOf = (deviceId: string, name: string): string => `${deviceId} ${name}`;

/** Adds one read's values by name; null is a gap. A trend that is no longer fed is dropped. */
export function recordTrends(
  deviceId: string,
  values: readonly (readonly [name: string, value: number | null])[],
  at: number
): void {
  useTrends.setState((state) => {
    const histories = new Map(
      [...state.histories].filter(([, history]) => (history.at(-1)?.at ?? 0) > at - TREND_MS)
    );
    for (const [name, value] of values) {
      const key = keyOf(deviceId, name);
      const sample = { at, value: Number.isFinite(value) ? value : null };
      histories.set(key, withSample(histories.get(key) ?? NO_SAMPLES, sample));
    }
    return { histories };
  });
}

export function forgetTrends(deviceId: string): void {
  useTrends.setState(({ histories }) => ({
    histories: new Map([...histories].filter(([key]) => !key.startsWith(keyOf(deviceId, '')))),
  }));
}

export function useTrend(deviceId: string, name: string): readonly Sample[] {
  return useTrends(({ histories }) => histories.get(keyOf(deviceId, name)) ?? NO_SAMPLES);
}
