import type { SweepProgress, SweepScope } from '@/discovery/units/sweep';
import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { siteStore } from '@/services/site/runtime';

export type SweepStatus =
  { state: 'running' | 'stopped' | 'interrupted' | 'done' } | { state: 'failed'; fault: Fault };

/** A search of the units behind one address. What it finds joins the survey's list. */
export interface SweepJob {
  target: Target;
  scope: SweepScope;
  status: SweepStatus;
  progress: SweepProgress;
}

export const useSweepJob = siteStore<{ job: SweepJob | null }>(() => ({ job: null }));
