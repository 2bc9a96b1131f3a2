import { create } from 'zustand';
import { openLimitIn, type PowerLimit, type PowerLimits } from '@/limit/record';
import type { LimitState } from '@/limit/state';
import { siteStore } from '@/services/site/runtime';
import type { WriteFunction } from '@/types/device.types';
import type { WriteReport, WriteStep } from '@/types/write.types';

const NONE: PowerLimits = [];

/** The power limits that were set from this phone, by device. */
export const useLimits = create<Partial<Record<string, PowerLimits>>>(() => ({}));

/** Oldest first, with those that have ended. */
export const limitsOf = (deviceId: string, all = useLimits.getState()): PowerLimits =>
  all[deviceId] ?? NONE;

export function useOpenLimit(deviceId: string): PowerLimit | null {
  return useLimits((all) => openLimitIn(limitsOf(deviceId, all)));
}

/** What the limit's form starts with. */
export interface LimitDraft {
  percent?: number;
  seconds?: number;
  writeFunction?: WriteFunction;
}

/** Why the latest change stopped, and what it was meant to set, unless it was a removal. */
export interface Setback {
  result: WriteReport;
  draft?: LimitDraft;
}

/** What this visit has learnt of a device's limit registers. */
export interface LiveLimit {
  /** As last read. Null where the device implements none, and undefined until it has been asked. */
  state?: LimitState | null;
  /** A write that may or may not have arrived since. */
  inDoubt?: WriteStep;
  isWriting?: boolean;
  /** Set while the form is open. */
  form?: LimitDraft;
  setback?: Setback;
}

const UNASKED: LiveLimit = {};

export const useLiveLimits = siteStore<Partial<Record<string, LiveLimit>>>(() => ({}));

export function useLiveLimit(deviceId: string): LiveLimit {
  return useLiveLimits((all) => all[deviceId] ?? UNASKED);
}

export const liveLimitOf = (deviceId: string): LiveLimit =>
  useLiveLimits.current().getState()[deviceId] ?? UNASKED;

export function showLiveLimit(deviceId: string, changes: LiveLimit): void {
  useLiveLimits.current().setState({ [deviceId]: { ...liveLimitOf(deviceId), ...changes } });
}
