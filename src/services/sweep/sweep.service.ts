import type { SweptUnit } from '@/discovery/units/examiner';
import { recogniseListed } from '@/discovery/identify/recognise-listed';
import { Sweep, type SweepScope } from '@/discovery/units/sweep';
import { faultOf } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { useEnvironment } from '@/stores/environment.store';
import {
  addSweptDevice,
  changeSweepJob,
  setSweepJob,
  useSweepJob,
  type SweepStatus,
} from '@/stores/sweep.store';
import { Cancelled, ignoreCancelled } from '@/utils/async';
import { onLocalNetwork, pool, withinEpoch } from '../app/network.service';
import { identityIn } from '../device/matching';
import { isMapTakenOff } from '../device/recognition.service';

/** One sweep at a time. It carries on while a device that it found is open. */
let sweep: Sweep | undefined;
let running: AbortController | undefined;

export function stopSweep(): void {
  if (!running) return;
  running.abort();
  running = undefined;
  changeSweepJob({ status: { state: 'stopped' } });
}

function statusAfter(error: unknown): SweepStatus {
  return error instanceof Cancelled
    ? { state: 'interrupted' }
    : { state: 'failed', fault: faultOf(error) };
}

/** Tries the built-in maps on a finished sweep's generic units, until another sweep starts. */
async function recogniseUnits(finished: Sweep, signal: AbortSignal): Promise<void> {
  for (const unit of useSweepJob.getState().job?.found ?? []) {
    const { target, finding } = unit;
    if (isMapTakenOff(target) || identityIn(finding)) continue;
    const recognised = await recogniseListed(pool, target, finding, signal);
    if (sweep !== finished) return;
    if (recognised) addSweptDevice({ ...unit, finding: recognised });
  }
}

/** Asks the units that are left. The background or a network change interrupts it. */
export async function resumeSweep(): Promise<void> {
  const current = sweep;
  if (!current || running || !useEnvironment.getState().online) return;
  const controller = (running = new AbortController());
  changeSweepJob({ status: { state: 'running' } });
  let status: SweepStatus = { state: 'interrupted' };
  try {
    status = await onLocalNetwork(
      () => withinEpoch(controller.signal, (signal) => current.run(signal)),
      controller.signal
    ).then(() => ({ state: 'done' }) as const, statusAfter);
  } finally {
    if (running === controller) {
      running = undefined;
      changeSweepJob({ status, progress: current.progress });
    }
  }
  if (status.state !== 'done') return;
  void withinEpoch(controller.signal, (signal) => recogniseUnits(current, signal)).catch(
    ignoreCancelled
  );
}

/** `found` is what an earlier search of the same address found, and is kept. */
export function startSweep(
  target: Target,
  scope: SweepScope,
  found: SweptUnit[] = []
): Promise<void> {
  stopSweep();
  sweep = new Sweep(pool, target, {
    ...scope,
    found,
    onFound: addSweptDevice,
    onProgress: (progress) => changeSweepJob({ progress }),
  });
  const { progress } = sweep;
  setSweepJob({ target, scope, found, progress, status: { state: 'stopped' } });
  return resumeSweep();
}
