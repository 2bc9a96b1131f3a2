import type { FoundDevice } from '@/discovery/checks/checks';
import { Sweep, type SweepScope } from '@/discovery/units/sweep';
import { faultOf } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { useEnvironment } from '@/stores/environment.store';
import { useSurvey } from '@/stores/survey.store';
import { useSweepJob, type SweepJob, type SweepStatus } from '@/stores/sweep.store';
import { readFound } from '@/survey/read-found';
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
  private readonly toRead = new Map<string, SurveyedDevice>();
  private running?: AbortController;
  private spell?: AbortSignal;

  constructor(target: Target, scope: SweepScope) {
    this.sweep = new Sweep(pool, target, {
      ...scope,
      onFound: (unit) => this.list(unread(unit)),
      afterFound: () => this.readListed(),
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
        () => withinEpoch(signal, (spell) => this.sweep.run((this.spell = spell))),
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
    const standIn = progress.standIn ? [unread(progress.standIn)] : [];
    addFindings(
      this.findings,
      [...standIn, ...this.toRead.values()].filter((each) => !this.isRead(each))
    );
  }

  /** A row that the survey has read stays as it is until this search has read it too. */
  private list(device: SurveyedDevice): void {
    this.toRead.set(device.key, device);
    if (!this.isRead(device)) addFindings(this.findings, [{ ...device, state: 'reading' }]);
  }

  private isRead({ key }: SurveyedDevice): boolean {
    return this.findings
      .getState()
      .devices.some((each) => each.key === key && each.state === 'read');
  }

  private async readListed(): Promise<void> {
    for (const device of this.toRead.values()) {
      const read = await readFound(pool, device, this.spell);
      this.toRead.delete(device.key);
      addFindings(this.findings, [
        { ...device, ...read, state: read.overview ? 'read' : 'unread' },
      ]);
    }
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
