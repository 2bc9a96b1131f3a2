import { useEffect } from 'react';
import { useStore } from 'zustand';
import { readRating } from '@/services/write/setpoint.service';
import { setpointRule, setpointState, type SetpointState } from '@/sunspec/setpoints';
import type { WriteSubject } from '@/types/write.types';
import { usePointsPoll, usePoll } from './usePoll';

export interface Setpoint extends SetpointState {
  isOld: boolean;
  ratingWatts: number | null;
  /** Reads the points that it depends on again. */
  refresh(): void;
}

/** What else the point to be written needs, read whenever its form comes on screen. Null for most points. */
export function useSetpoint({ deviceId, model, source, reading }: WriteSubject): Setpoint | null {
  const rule = setpointRule(model, reading.slot.path);
  const points = usePointsPoll(deviceId, rule && source);
  const readings = useStore(points.store, ({ lastValue }) => lastValue);
  const isOld = useStore(points.store, ({ lastError }) => lastError !== null);

  const rating = usePoll<number | null>(deviceId);
  const ratingWatts = useStore(rating.store, ({ lastValue }) => lastValue);
  useEffect(() => {
    if (rule && model) rating.setReader((signal) => readRating(deviceId, model, rule, signal));
  }, [rating, deviceId, model, rule]);

  if (!rule) return null;
  return {
    ...setpointState(rule, readings ?? []),
    isOld,
    ratingWatts,
    refresh: () => void points.read(false),
  };
}
