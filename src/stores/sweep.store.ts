import { create } from 'zustand';
import type { FoundDevice } from '@/discovery/checks';
import type { SweepProgress } from '@/discovery/sweep';
import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';

export type SweepStatus =
  { state: 'running' | 'stopped' | 'interrupted' | 'done' } | { state: 'failed'; fault: Fault };

export interface SweepJob {
  target: Target;
  /** The SunSpec base of the saved device that the sweep was opened from. */
  base?: number;
  units: readonly number[];
  status: SweepStatus;
  progress: SweepProgress;
  /** By unit ID. */
  found: FoundDevice[];
}

export const useSweepJob = create<{ job: SweepJob | null }>(() => ({ job: null }));

export function setSweepJob(job: SweepJob): void {
  useSweepJob.setState({ job });
}

export function changeSweepJob(changes: Partial<SweepJob>): void {
  useSweepJob.setState(({ job }) => ({ job: job && { ...job, ...changes } }));
}

export function addSweptDevice(device: FoundDevice): void {
  const { found = [] } = useSweepJob.getState().job ?? {};
  const others = found.filter(({ target }) => target.unitId !== device.target.unitId);
  changeSweepJob({ found: [...others, device].sort((a, b) => a.target.unitId - b.target.unitId) });
}
