import type { FoundDevice } from '@/discovery/checks/checks';
import { Sweep, type SweepScope } from '@/discovery/units/sweep';
import { faultOf } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { useEnvironment } from '@/stores/environment.store';
import { useSurvey } from '@/stores/survey.store';
import { useSweepJob, type SweepJob, type SweepStatus } from '@/stores/sweep.store';
import { keyOf, type SurveyedDevice } from '@/survey/report';
import { Cancelled } from '@/utils/async';
import { onLocalNetwork, pool, withinEpoch } from '../app/network.service';
import { perSite } from '../site/runtime';
import { addFindings } from './findings.service';

function statusAfter(error: unknown): SweepStatus {
  return error instanceof Cancelled
    ? { state: 'interrupted' }
    : { state: 'failed', fault: faultOf(error) };
}

function unread({ target, finding }: FoundDevice): SurveyedDevice {
  const seen = { key: keyOf(target), latencyMs: null, seenAt: Date.now() };
  return { ...seen, target, finding, state: 'unread', overview: null };
}

/** It carries on while a device that it found is open. */
class SweepRun {
  private readonly findings = useSurvey.current();
  private readonly store = useSweepJob.current();
  private readonly sweep: Sweep;
  private running?: AbortController;

  constructor(target: Target, scope: SweepScope) {
    this.sweep = new Sweep(pool, target, {
      ...scope,
      onFound: (unit) => addFindings(this.findings, [unread(unit)]),
      onProgress: (progress) => this.running && this.change({ progress }),
    });
    const { progress } = this.sweep;
    this.store.setState({ job: { target, scope, progress, status: { state: 'stopped' } } });
  }

  async resume(): Promise<void> {
    if (this.running || !useEnvironment.getState().online) return;
    const { signal } = (this.running = new AbortController());
    this.change({ status: { state: 'running' } });
    let status: SweepStatus = { state: 'interrupted' };
    try {
      status = await onLocalNetwork(
        () => withinEpoch(signal, (spell) => this.sweep.run(spell)),
        signal
      ).then(() => ({ state: 'done' }) as const, statusAfter);
    } finally {
      if (!signal.aborted) this.end(status);
    }
  }

  end(status: SweepStatus): void {
    if (!this.running) return;
    this.running.abort();
    this.running = undefined;
    const { progress } = this.sweep;
    this.change({ status, progress });
    if (progress.standIn) addFindings(this.findings, [unread(progress.standIn)]);
  }

  private change(changes: Partial<SweepJob>): void {
    this.store.setState(({ job }) => ({ job: job && { ...job, ...changes } }));
  }
}

const latest = perSite((): { run?: SweepRun } => ({}));

export const stopSweep = (): void => latest().run?.end({ state: 'stopped' });

/** Asks the units that are left. The background or a network change interrupts it. */
export async function resumeSweep(): Promise<void> {
  await latest().run?.resume();
}

export function startSweep(target: Target, scope: SweepScope): Promise<void> {
  stopSweep();
  latest().run = new SweepRun(target, scope);
  return resumeSweep();
}
