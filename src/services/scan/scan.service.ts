import type { ScanSettings } from '@/discovery/range';
import { scan, targetsOf, type ScanEvents, type ScanResult } from '@/discovery/scan';
import { addressToNumber } from '@/discovery/subnet';
import { USUAL_PORTS } from '@/discovery/usual';
import { isDenial, isPortRefusal } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { isScanning, useScanJob, type ScanJob } from '@/stores/scan.store';
import { ignoreCancelled, sleep, throwIfCancelled } from '@/utils/async';
import { denial, onLocalNetwork, pool, wasDenied } from '../app/network.service';

const UPDATE_INTERVAL_MS = 100;
/** A lost network fails every connect at once, and the phone may report it only after that. */
const LATE_REPORT_MS = 4000;

const rankOf = ({ host, port }: Target): number => addressToNumber(host) * 0x10000 + port;
const inOrder = <Item>(items: Map<number, Item>): Item[] =>
  [...items].sort(([a], [b]) => a - b).map(([, item]) => item);

/** Gathers a run's events, and hands them to the screen at most ten times a second. */
class Run {
  readonly controller = new AbortController();
  /** Settles once every socket of the run is closed. */
  ended: Promise<void> = Promise.resolve();
  private readonly results = new Map(
    useScanJob.getState().results.map((each) => [rankOf(each.target), each])
  );
  private readonly refused = new Map(
    useScanJob.getState().refused.map((each) => [rankOf(each), each])
  );
  private progress = useScanJob.getState().progress;
  private changed = { results: false, refused: false };
  private timer?: ReturnType<typeof setTimeout>;
  private publishedAt = Date.now();

  /** Only the main scan counts towards the progress and the list of refusing hosts. */
  async scan(targets: Target[], concurrency: number, isMain: boolean): Promise<void> {
    const { signal } = this.controller;
    const events: ScanEvents = {
      onResult: (result) => this.note('results', this.results, result.target, result),
      onClosed: (target, fault) => {
        if (isDenial(fault)) denied++;
        sawNoRoute ||= fault.kind === 'connect' && ['no-route', 'other'].includes(fault.reason);
        if (isMain && isPortRefusal(fault)) this.note('refused', this.refused, target, target);
      },
      onProgress: (progress) => {
        // Hosts that the phone blocked have no verdict yet, and a repeat must not move the bar back.
        const glanced = Math.max(this.progress.glanced, progress.glanced);
        const probed = Math.max(this.progress.probed, progress.probed - denied);
        if (isMain) this.progress = { ...progress, glanced, probed };
        last = progress;
        this.schedule();
      },
    };
    let denied = 0;
    let sawNoRoute = false;
    let last = this.progress;
    await onLocalNetwork(async () => {
      denied = 0;
      await scan(pool, targets, { ...events, concurrency, signal });
      throwIfCancelled(signal);
      // A broadcast address is blocked too, so a few blocked hosts say nothing of the permission.
      if (denied > Math.min(8, targets.length / 2)) throw denial();
    }, signal);
    if (!isMain) return;
    if (sawNoRoute && this.results.size === 0) await sleep(LATE_REPORT_MS, signal);
    this.progress = last;
  }

  /** The last update keeps the pace of the others. */
  async conclude(outcome: Partial<ScanJob>): Promise<void> {
    clearTimeout(this.timer);
    await sleep(this.dueInMs, this.controller.signal);
    this.publish(outcome);
  }

  publish(change: Partial<ScanJob> = {}): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.publishedAt = Date.now();
    useScanJob.setState({
      progress: this.progress,
      ...(this.changed.results && { results: inOrder<ScanResult>(this.results) }),
      ...(this.changed.refused && { refused: inOrder(this.refused) }),
      ...change,
    });
    this.changed = { results: false, refused: false };
  }

  private note<Item>(
    list: 'results' | 'refused',
    items: Map<number, Item>,
    target: Target,
    item: Item
  ): void {
    items.set(rankOf(target), item);
    this.changed[list] = true;
    this.schedule();
  }

  private get dueInMs(): number {
    return Math.max(0, this.publishedAt + UPDATE_INTERVAL_MS - Date.now());
  }

  private schedule(): void {
    if (this.controller.signal.aborted) return;
    this.timer ??= setTimeout(() => this.publish(), this.dueInMs);
  }
}

let current: Run | undefined;
let doneAt = -Infinity;

function begin(work: (run: Run) => Promise<Partial<ScanJob>>): Promise<void> {
  const earlier = current?.ended;
  const run = (current = new Run());
  const finish = async (): Promise<void> => {
    await earlier;
    try {
      await run.conclude(await work(run));
    } catch (error) {
      if (current === run) stopScan(wasDenied(error) ? 'denied' : null);
      if (!wasDenied(error)) ignoreCancelled(error);
    }
  };
  const finished = finish();
  run.ended = finished.catch(() => {});
  return finished;
}

export async function startScan(settings: ScanSettings): Promise<void> {
  if (isScanning(useScanJob.getState())) return;
  const targets = targetsOf(settings);
  const progress = { total: targets.length, glanced: 0, probed: 0 };
  useScanJob.setState({ ...useScanJob.getInitialState(), state: 'running', settings, progress });
  await begin(async (run) => {
    await run.scan(targets, settings.concurrency, true);
    doneAt = Date.now();
    return { state: 'done' };
  });
}

export const otherPortsOf = ({ port }: ScanSettings): number[] =>
  USUAL_PORTS.filter((each) => each !== port);

export async function scanOtherPorts(): Promise<void> {
  const job = useScanJob.getState();
  const { settings, refused } = job;
  if (!settings || isScanning(job)) return;
  useScanJob.setState({ otherPorts: 'running' });
  await begin(async (run) => {
    // Port by port, so that no host has two sockets.
    for (const port of otherPortsOf(settings)) {
      await run.scan(
        refused.map((target) => ({ ...target, port })),
        settings.concurrency,
        false
      );
    }
    return { otherPorts: 'tried' };
  });
}

/** Keeps the results. The run's sockets close behind it. */
export function stopScan(interruption: ScanJob['interruption'] = null): void {
  const job = useScanJob.getState();
  if (!isScanning(job)) return;
  current?.controller.abort();
  current?.publish(
    job.state === 'running' ? { state: 'cancelled', interruption } : { otherPorts: 'untried' }
  );
}

export function interruptScan(reason: 'background' | 'network'): void {
  const job = useScanJob.getState();
  if (job.state === 'done' && reason === 'network' && Date.now() - doneAt < LATE_REPORT_MS) {
    useScanJob.setState({ state: 'cancelled', interruption: reason });
  }
  stopScan(reason);
}
