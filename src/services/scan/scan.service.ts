import { countHosts, fallbackPortsOf, targetsOf, type ScanSettings } from '@/discovery/scan/range';
import { isComplete, scan, type ScanEnd } from '@/discovery/scan/scan';
import { beginScanJob, isScanning, updateScanJob, useScanJob } from '@/stores/scan.store';
import type { Interruption, ScanUpdate } from '@/stores/scan.store';
import { ignoreCancelled, sleep, throwIfCancelled } from '@/utils/async';
import { denial, onLocalNetwork, pool, wasDenied } from '../app/network.service';
import { withSavedSettings } from '../device/connect.service';
import { recogniseRows } from './row-recognition';

const UPDATE_INTERVAL_MS = 100;

/** Gathers a scan's news, and hands it to the store at most ten times a second. */
class UpdateBuffer {
  private pending: ScanUpdate = {};
  private timer?: ReturnType<typeof setTimeout>;
  private flushedAt = Date.now();

  add({ results = [], refused = [], ...change }: ScanUpdate): void {
    Object.assign(this.pending, change);
    (this.pending.results ??= []).push(...results);
    (this.pending.refused ??= []).push(...refused);
    const dueInMs = Math.max(0, this.flushedAt + UPDATE_INTERVAL_MS - Date.now());
    this.timer ??= setTimeout(() => this.flush(), dueInMs);
  }

  /** An end that is waiting its turn wins over `change`: the scan was over before it. */
  flush(change: ScanUpdate = {}): void {
    clearTimeout(this.timer);
    updateScanJob(this.pending.state ? this.pending : { ...this.pending, ...change });
    [this.pending, this.timer, this.flushedAt] = [{}, undefined, Date.now()];
  }
}

interface Run {
  controller: AbortController;
  updates: UpdateBuffer;
}

let current: Run | undefined;
/** Settles once every socket of the last scan is closed. */
let lastEnded: Promise<unknown> = Promise.resolve();

function scanWithPermission(
  settings: ScanSettings,
  otherPorts: readonly number[],
  { controller: { signal }, updates }: Run
): Promise<ScanEnd> {
  const add = (update: ScanUpdate): void => void (signal.aborted || updates.add(update));
  return onLocalNetwork(async () => {
    const end = await scan(pool, targetsOf(settings), {
      concurrency: settings.concurrency,
      otherPorts,
      adjust: withSavedSettings,
      signal,
      onResult: (result) => add({ results: [{ ...result, at: Date.now() }] }),
      onRefused: (target) => add({ refused: [target] }),
      onProgress: (progress) => add({ progress }),
    });
    throwIfCancelled(signal);
    if (end === 'denied') throw denial();
    return end;
  }, signal);
}

async function recogniseWhenListed({ controller: { signal } }: Run): Promise<void> {
  // The buffer hands the last rows to the store within its interval.
  await sleep(UPDATE_INTERVAL_MS, signal);
  await recogniseRows(useScanJob.getState().results, signal);
}

/** `otherPorts` are tried on each host that refuses the port of `settings`. */
export async function startScan(
  settings: ScanSettings,
  otherPorts = fallbackPortsOf(settings.port)
): Promise<void> {
  if (isScanning(useScanJob.getState())) return;
  current?.controller.abort();
  beginScanJob(settings, otherPorts, countHosts(settings));
  const run = (current = { controller: new AbortController(), updates: new UpdateBuffer() });
  const ended = lastEnded.then(() => scanWithPermission(settings, otherPorts, run));
  lastEnded = ended.catch(() => {});
  try {
    const end = await ended;
    run.updates.add(
      isComplete(end) ? { state: 'done' } : { state: 'cancelled', interruption: 'no-route' }
    );
    if (isComplete(end)) void recogniseWhenListed(run).catch(ignoreCancelled);
  } catch (error) {
    if (current === run) stopScan(wasDenied(error) ? 'denied' : null);
    if (!wasDenied(error)) ignoreCancelled(error);
  }
}

/** Keeps the results. The scan's sockets close behind it. */
export function stopScan(interruption: Interruption | null = null): void {
  if (!isScanning(useScanJob.getState())) return;
  current?.controller.abort();
  current?.updates.flush({ state: 'cancelled', interruption });
}
