import { isConnectFailure } from '@/modbus/errors';
import { endCutOff, isCutOff } from '@/stores/reach.store';
import { ignoreCancelled, throwIfCancelled } from '@/utils/async';
import { groupBy } from '@/utils/group';
import { forEachTarget, MAX_HOSTS_AT_ONCE } from '@/utils/loops';
import { pool } from '../app/network.service';
import { knock } from '../device/knock';
import { isOnPort } from '../device/matching';
import type { DeviceMonitor } from '../device/monitor';
import { allMonitors } from '../device/monitors.service';
import { feedsOfSaved, readOverview } from '../device/overview.service';
import { endWatchedRounds, noteWatchedRound } from './rounds';

/** The longest wait for a dead device, and the usual one for a device that has no figures. */
const SLOW_STEP_MS = 30000;
/** A dead unit holds up its gateway for a timeout. The living then get this many times as long. */
const REST_PER_WAIT = 4;

const isDead = ({ failure }: DeviceMonitor): boolean => failure === 'no-answer';

/** A gateway that takes no connection has none for its other units, which need not each wait for it. */
function shareOutage(first: DeviceMonitor): void {
  for (const monitor of allMonitors()) {
    if (isDead(monitor) || !isOnPort(monitor.device, first.device.connection)) continue;
    monitor.expire();
    monitor.noteFailure('no-answer');
  }
}

/** Goes round a site's hosts, each at its own pace, so that a slow or dead one holds up no other. */
export class Patrol {
  private readonly watched = new Map<DeviceMonitor, { leave(): void; askedAt: number }>();
  private readonly busyHosts = new Set<string>();
  private readonly nextRetryAt = new Map<string, number>();
  private readonly inRound = new Set<DeviceMonitor>();

  constructor(
    private readonly everyMs: number,
    private readonly signal: AbortSignal
  ) {}

  visitIdleHosts(): void {
    const hosts = this.followSite();
    const idle = [...hosts].filter(([host]) => !this.busyHosts.has(host));
    for (const [host] of idle) this.busyHosts.add(host);
    const visit = async ([host, monitors]: [string, DeviceMonitor[]]): Promise<void> => {
      await this.visit(host, monitors);
      // An iPhone allows an app about 250 open files, sockets included.
      if (hosts.size > MAX_HOSTS_AT_ONCE)
        for (const { device } of monitors) await pool.release(device.connection);
      this.busyHosts.delete(host);
      this.countIn(monitors);
    };
    const { signal } = this;
    void forEachTarget(idle, visit, { hostOf: ([host]) => host, signal }).catch(ignoreCancelled);
  }

  end(): void {
    for (const { leave } of this.watched.values()) leave();
    endWatchedRounds();
    endCutOff();
  }

  /** Devices are saved, edited and deleted during a watch. Gives their monitors by host. */
  private followSite(): Map<string, DeviceMonitor[]> {
    for (const monitor of this.watched.keys()) if (monitor.isDisposed) this.watched.delete(monitor);
    for (const monitor of allMonitors()) {
      if (!this.watched.has(monitor))
        this.watched.set(monitor, { leave: monitor.watch(), askedAt: -Infinity });
    }
    return groupBy(allMonitors(), ({ device }) => device.connection.host);
  }

  private async visit(host: string, monitors: DeviceMonitor[]): Promise<void> {
    const dead = monitors.filter(isDead).sort((a, b) => this.ageOf(b) - this.ageOf(a));
    await this.readLiving(monitors.filter((monitor) => !isDead(monitor)));
    if (performance.now() < (this.nextRetryAt.get(host) ?? 0)) return;
    for (const monitor of dead.filter((each) => this.isDue(each))) {
      const startedAt = performance.now();
      if (await this.read(monitor)) continue;
      const restMs = Math.min(REST_PER_WAIT * (performance.now() - startedAt), SLOW_STEP_MS);
      this.nextRetryAt.set(host, performance.now() + restMs);
      return;
    }
  }

  /**
   * Each unit that has died holds up its bus for a timeout. So after the first, the others get a
   * knock each, the silent ones go last, and those that have answered keep their turns in between.
   */
  private async readLiving(unasked: DeviceMonitor[]): Promise<void> {
    const answered: DeviceMonitor[] = [];
    const misses = new Map<DeviceMonitor, unknown>();
    let isWary = false;
    const afterSilence = async (): Promise<void> => {
      isWary = true;
      // A cut cable or a tripped breaker takes neighbours, so the living are at the other end.
      unasked.reverse();
      for (const monitor of answered)
        if (!isDead(monitor) && this.ageOf(monitor) >= this.everyMs) await this.read(monitor);
    };
    for (let monitor = unasked.shift(); monitor; monitor = unasked.shift()) {
      if (isDead(monitor) || !this.isDue(monitor)) continue;
      const missed = isWary && (await knock(monitor.device, this.signal).catch((error) => error));
      if (missed && !isConnectFailure(missed)) misses.set(monitor, missed);
      if (!misses.has(monitor) && (await this.read(monitor, missed))) answered.push(monitor);
      else await afterSilence();
    }
    for (const [monitor, missed] of misses)
      if (!(await this.read(monitor, missed))) await afterSilence();
  }

  private ageOf(monitor: DeviceMonitor): number {
    return performance.now() - (this.watched.get(monitor)?.askedAt ?? 0);
  }

  /** Any other watcher, such as the device's screen, reads for both. */
  private isDue(monitor: DeviceMonitor): boolean {
    if (monitor.isDisposed || monitor.watchers > 1) return false;
    const hasFigures = feedsOfSaved(monitor.device.id).length > 0;
    return hasFigures || isDead(monitor) || isCutOff() || this.ageOf(monitor) >= SLOW_STEP_MS;
  }

  /** Resolves to false if it asked in vain. */
  private async read(monitor: DeviceMonitor, missed?: unknown): Promise<boolean> {
    const [{ id, listing }, entry] = [monitor.device, this.watched.get(monitor)];
    if (!entry || !this.isDue(monitor)) return true;
    const [relists, wasDead] = [listing.partial?.kind === 'not-listed', isDead(monitor)];
    await readOverview(id, this.signal, { relists, isBackground: true, missed }).catch(
      (error: unknown) =>
        !wasDead && isDead(monitor) && isConnectFailure(error) && shareOutage(monitor)
    );
    throwIfCancelled(this.signal);
    entry.askedAt = performance.now();
    return !isDead(monitor);
  }

  /** A round is over when every device that answers has had its turn. */
  private countIn(visited: DeviceMonitor[]): void {
    throwIfCancelled(this.signal);
    for (const monitor of visited) this.inRound.add(monitor);
    if (!allMonitors().every((monitor) => this.inRound.has(monitor) || monitor.failure)) return;
    this.inRound.clear();
    if (!isCutOff()) noteWatchedRound();
  }
}
