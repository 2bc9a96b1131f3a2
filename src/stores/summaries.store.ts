import { create } from 'zustand';
import { healthOf, type ReadFailure, type Summary } from '@/overview/health';
import type { Device } from '@/types/device.types';

/** What Home and Device Detail remember of a device's overview. */
export interface DeviceSummary {
  summary: Summary | null;
  isPaused: boolean;
  failure: { kind: ReadFailure; at: number } | null;
}

const NOTHING: DeviceSummary = { summary: null, isPaused: false, failure: null };

/** By device. */
export const useSummaries = create<Record<string, DeviceSummary>>(() => ({}));

export function findSummary(id: string, all = useSummaries.getState()): DeviceSummary {
  return all[id] ?? NOTHING;
}

/** A failure no longer counts once the device has been seen, as by Connect or a scan. */
export function failureOf({ lastSeen }: Device, { failure }: DeviceSummary): ReadFailure | null {
  return failure && failure.at >= lastSeen ? failure.kind : null;
}

/** Whether the device has an alarm or a fault, or could not be read. */
export function needsAttention(device: Device, all = useSummaries.getState()): boolean {
  const kept = findSummary(device.id, all);
  return failureOf(device, kept) !== null || (!!kept.summary && healthOf(kept.summary) === 'bad');
}

export function setSummaries(all: Record<string, DeviceSummary>): void {
  useSummaries.setState(all, true);
}

export function changeSummary(id: string, change: Partial<DeviceSummary>): void {
  useSummaries.setState({ [id]: { ...findSummary(id), ...change } });
}
