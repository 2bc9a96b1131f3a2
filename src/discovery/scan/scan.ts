import { SLOT_WAIT_MS } from '@/modbus/channel';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { ignoreCancelled, sleep, throwIfCancelled } from '@/utils/async';
import type { Landmark } from '../units/landmarks';
import { connectFailureOf, LinkWatch } from './link-watch';
import { examine, speaksModbus, type ScanResult } from './scan-result';
import { ScannedPort } from './scanned-port';

/** The phone also blocks a broadcast address, so this many blocked hosts prove nothing. */
const FEW_HOSTS = 8;
/** Silent hosts need four rounds at most. A network that spoils as many again is as good as lost. */
const MAX_ROUNDS = 8;

export interface ScanProgress {
  total: number;
  /** How many hosts into the range the present pass has come. */
  reached: number;
  /** Hosts that answered, or stayed silent for the full timeout. */
  probed: number;
  /** While silent hosts are tried again: why, and how many are left in this round. */
  repeat: { reason: 'poor-link' | 'nothing-found'; left: number } | null;
}

export interface ScanOptions {
  concurrency: number;
  /** Tried on each host that refuses its target's port. */
  otherPorts?: readonly number[];
  /** Gives a target the timeout, pause and framing that its address is known to need. */
  adjust?(target: Target): Target;
  /** What a target is asked for if it is silent at every base. */
  landmarkOf?(target: Target): Landmark | undefined;
  /** What is known of the network, where several scans share it. */
  link?: LinkWatch;
  /** Makes a job wait for a socket that other work has too. `isShort` is for a brief connect. */
  inTurn?<T>(job: () => Promise<T>, isShort: boolean): Promise<T>;
  signal?: AbortSignal;
  /** Called again for the same host and port whenever more is known. */
  onResult(result: ScanResult): void;
  /** Hands an open port over for good, once its connection is closed. */
  onExamined?(target: Target): void;
  /** The host refused its target's port. */
  onRefused(target: Target): void;
  onProgress?(progress: ScanProgress): void;
}

/**
 * `unanswered`: every address was asked and no host answered, so the network may be the cause.
 * `no-route` and `denied`: the network was lost, or the phone blocked it, and hosts were missed.
 */
export type ScanEnd = 'done' | 'unanswered' | 'cancelled' | 'no-route' | 'denied';

export const isComplete = (end: ScanEnd): boolean => end === 'done' || end === 'unanswered';

interface Host {
  target: Target;
  /** Its place in the range, from 1. */
  position: number;
  /** The target's own port comes first. */
  ports: ScannedPort[];
  isProbed: boolean;
}

class Scanner {
  private readonly link: LinkWatch;
  private readonly hosts: Host[];
  private readonly progress: ScanProgress;
  private hasFoundDevice = false;

  constructor(
    private readonly pool: ConnectionPool,
    targets: readonly Target[],
    private readonly options: ScanOptions
  ) {
    this.link = options.link ?? new LinkWatch(pool);
    this.hosts = targets.map((target, index) => ({
      target,
      position: index + 1,
      ports: [this.portOf(target)],
      isProbed: false,
    }));
    this.progress = { total: targets.length, reached: 0, probed: 0, repeat: null };
  }

  async run(): Promise<ScanEnd> {
    await this.cover();
    // The network may have been away for a moment only.
    for (const port of this.ports) if (port.state === 'blocked') port.state = 'unanswered';
    await this.cover();

    const end = this.conclusion(await this.repeatSilent());
    const missed = isComplete(end) ? 0 : this.countHosts((port) => port.isInDoubt);
    const probed = this.hosts.length - missed;
    this.report({ probed, reached: probed, repeat: null });
    return end;
  }

  private get ports(): ScannedPort[] {
    return this.hosts.flatMap(({ ports }) => ports);
  }

  private countHosts(matches: (port: ScannedPort) => boolean): number {
    return this.hosts.filter(({ ports }) => ports.some(matches)).length;
  }

  private portOf(target: Target): ScannedPort {
    return new ScannedPort(this.options.adjust?.(target) ?? target);
  }

  private readonly nextWait = (port: ScannedPort): number | null =>
    port.nextWait(this.link.estimate, this.hosts.length > this.options.concurrency);

  /** Brings every host to a verdict. */
  private async cover(): Promise<void> {
    const { nextWait } = this;
    // A port that has never been tried goes before the long waits of hosts that were silent.
    const untried = this.hosts.filter(({ ports }) => ports.some(nextWait));
    const waiting: Host[] = [];
    await this.inParallel([untried, waiting], async (host) => {
      await this.tryHost(host, nextWait);
      const due = host.ports.filter(nextWait);
      const queue = due.some(({ waits }) => waits.length === 0) ? untried : waiting;
      if (due.length > 0) queue.push(host);
      this.report();
    });
  }

  /** Tries silent hosts again as often as is due. False if the network is lost. */
  private async repeatSilent(): Promise<boolean> {
    const { link } = this;
    const waitOf = (port: ScannedPort): number | null =>
      this.nextWait(port) ?? port.repeatWait(link, this.hasFoundDevice);
    for (let round = 0; round <= MAX_ROUNDS; round++) {
      if (this.ports.every(({ isSettled }) => isSettled)) return true;
      const holds = await this.inTurn(() => link.holds(this.options.signal), true);
      this.ports.forEach((port) => port.forgetLost(link));
      const silent = this.hosts.filter(({ ports }) => ports.some(waitOf));
      if (!holds || silent.length === 0) return holds;
      const reason = this.hasFoundDevice ? 'poor-link' : 'nothing-found';
      let left = silent.length;
      this.report({ repeat: { reason, left } });
      await this.inParallel([silent], async (host) => {
        await this.tryHost(host, waitOf);
        this.report({ repeat: { reason, left: --left } });
      });
    }
    return false;
  }

  private inTurn<T>(job: () => Promise<T>, isShort: boolean): Promise<T> {
    return this.options.inTurn?.(job, isShort) ?? job();
  }

  /** Empties `queues`, the first one first. Settles once every socket is closed, however it ends. */
  private async inParallel(queues: Host[][], job: (host: Host) => Promise<void>): Promise<void> {
    const take = (): Host | undefined => queues.find((queue) => queue.length > 0)?.shift();
    const work = async (): Promise<void> => {
      for (let host = take(); host; host = take()) await job(host);
    };
    const { concurrency, signal } = this.options;
    await Promise.all(Array.from({ length: concurrency }, () => work().catch(ignoreCancelled)));
    throwIfCancelled(signal);
  }

  /** Port by port, so that no host has two sockets. */
  private async tryHost(host: Host, waitOf: (port: ScannedPort) => number | null): Promise<void> {
    const { target, ports } = host;
    const { otherPorts = [], onRefused, signal } = this.options;
    this.progress.reached = host.position;
    for (const port of [...ports]) {
      const waitMs = waitOf(port);
      if (waitMs === null) continue;
      await this.inTurn(async () => {
        await this.link.checkIfDue(signal);
        await this.tryPort(port, waitMs);
      }, waitMs < port.target.timeoutMs);
      if (port !== ports[0] || port.state !== 'refused') continue;
      onRefused(target);
      ports.push(...otherPorts.map((other) => this.portOf({ ...target, port: other })));
    }
    if (host.isProbed || !ports.every(({ isProbed }) => isProbed)) return;
    host.isProbed = true;
    this.progress.probed++;
  }

  private async tryPort(port: ScannedPort, waitMs: number): Promise<void> {
    const { target } = port;
    const startedAt = Date.now();
    // Time beyond the wait was the phone's own, busy with other sockets or with the screen.
    const elapsedMs = (pauseMs = 0): number => Math.min(waitMs, Date.now() - startedAt - pauseMs);
    const { signal, landmarkOf, onResult, onExamined } = this.options;
    const job = { signal, connectTimeoutMs: waitMs, closeAfter: true, purpose: 'probe' } as const;
    const failure = await this.pool
      .run(target, job, async (client) => {
        const connectMs = elapsedMs(target.pauseMs);
        port.state = 'open';
        this.link.noteAnswer(port, connectMs);
        const outcome = await examine(
          client,
          { target, connectMs, landmark: landmarkOf?.(target) },
          (result) => {
            this.hasFoundDevice ||= speaksModbus(result);
            onResult(result);
          }
        );
        if (!onExamined) port.looks.push({ from: startedAt, until: Date.now(), outcome });
      })
      .catch(connectFailureOf);
    if (!failure) return onExamined?.(target);
    if (failure !== 'refused') return port.noteUnanswered(failure, waitMs, startedAt);

    this.link.noteAnswer(port, elapsedMs());
    // The connect that was given up may have taken the device's only slot.
    const slotWaitMs = port.abandonedAt + SLOT_WAIT_MS - startedAt;
    if (slotWaitMs > 0) {
      port.abandonedAt = -Infinity;
      await sleep(slotWaitMs, signal);
      await this.tryPort(port, target.timeoutMs);
    }
    if (!port.hasAnswered) port.state = 'refused';
  }

  /** "No route" means an absent host as long as the hosts that answered still do. */
  private conclusion(networkHolds: boolean): ScanEnd {
    const few = Math.min(FEW_HOSTS, this.hosts.length / 2);
    const denied = this.countHosts(({ failure, waits }) => failure === 'denied' && !waits.length);
    if (denied > few) return 'denied';
    if (this.link.hasWitness || this.hasFoundDevice) return networkHolds ? 'done' : 'no-route';
    const unasked = this.countHosts((port) => port.state === 'blocked' && !port.isProbed);
    return unasked > few ? 'no-route' : 'unanswered';
  }

  private report(change: Partial<ScanProgress> = {}): void {
    Object.assign(this.progress, change);
    this.options.onProgress?.({ ...this.progress });
  }
}

/** Finds the targets whose port is open. Resolves once every socket is closed. */
export async function scan(
  pool: ConnectionPool,
  targets: readonly Target[],
  options: ScanOptions
): Promise<ScanEnd> {
  return (await new Scanner(pool, targets, options).run().catch(ignoreCancelled)) ?? 'cancelled';
}
