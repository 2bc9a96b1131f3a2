import { create } from 'zustand';
import type { SweptUnit } from '@/discovery/units/examiner';
import type { SweepProgress, SweepScope } from '@/discovery/units/sweep';
import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';

export type SweepStatus =
  { state: 'running' | 'stopped' | 'interrupted' | 'done' } | { state: 'failed'; fault: Fault };

export interface SweepJob {
  target: Target;
  scope: SweepScope;
  status: SweepStatus;
  progress: SweepProgress;
  /** By unit ID. */
  found: SweptUnit[];
}

export const useSweepJob = create<{ job: SweepJob | null }>(() => ({ job: null }));

export function setSweepJob(job: SweepJob): void {
  useSweepJob.setState({ job });
}

export function changeSweepJob(changes: Partial<SweepJob>): void {
  useSweepJob.setState(({ job }) => ({ job: job && { ...job, ...changes } }));
}

export function addSweptDevice(device: SweptUnit): void {
  const { found = [] } = useSweepJob.getState().job ?? {};
  const others = found.filter(({ target }) => target.unitId !== device.target.unitId);
  changeSweepJob({ found: [...others, device].sort((a, b) => a.target.unitId - b.target.unitId) });
}
