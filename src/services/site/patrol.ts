import { ModbusError } from '@/modbus/errors';
import { ignoreCancelled, throwIfCancelled } from '@/utils/async';
import { forEachTarget, MAX_HOSTS_AT_ONCE } from '@/utils/loops';
import { pool } from '../app/network.service';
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
function shareOutage(first: DeviceMonitor, error: unknown): void {
  if (!isDead(first) || !(error instanceof ModbusError) || error.fault.kind !== 'connect') return;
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

  constructor(private readonly signal: AbortSignal) {}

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
  }

  /** Devices are saved, edited and deleted during a watch. Gives their monitors by host. */
  private followSite(): Map<string, DeviceMonitor[]> {
    for (const monitor of this.watched.keys()) if (monitor.isDisposed) this.watched.delete(monitor);
    const hosts = new Map<string, DeviceMonitor[]>();
    for (const monitor of allMonitors()) {
      const { host } = monitor.device.connection;
      if (!hosts.get(host)?.push(monitor)) hosts.set(host, [monitor]);
      if (!this.watched.has(monitor))
        this.watched.set(monitor, { leave: monitor.watch(), askedAt: -Infinity });
    }
    return hosts;
  }

  private async visit(host: string, monitors: DeviceMonitor[]): Promise<void> {
    const dead = monitors.filter(isDead).sort((a, b) => this.askedAt(a) - this.askedAt(b));
    for (const monitor of monitors) if (!isDead(monitor)) await this.read(monitor);
    if (performance.now() < (this.nextRetryAt.get(host) ?? 0)) return;
    for (const monitor of dead) {
      const startedAt = performance.now();
      if (!(await this.read(monitor)) || !isDead(monitor)) continue;
      const restMs = Math.min(REST_PER_WAIT * (performance.now() - startedAt), SLOW_STEP_MS);
      this.nextRetryAt.set(host, performance.now() + restMs);
      return;
    }
  }

  private askedAt(monitor: DeviceMonitor): number {
    return this.watched.get(monitor)?.askedAt ?? 0;
  }

  /** Resolves to whether it asked. Any other watcher, such as the device's screen, reads for both. */
  private async read(monitor: DeviceMonitor): Promise<boolean> {
    const [{ id, listing }, entry] = [monitor.device, this.watched.get(monitor)];
    if (!entry || monitor.isDisposed || monitor.watchers > 1) return false;
    const isEarly = performance.now() - entry.askedAt < SLOW_STEP_MS;
    if (isEarly && !isDead(monitor) && feedsOfSaved(id).length === 0) return false;
    const relists = listing.partial?.kind === 'not-listed';
    await readOverview(id, this.signal, { relists, isBackground: true }).catch((error: unknown) =>
      shareOutage(monitor, error)
    );
    throwIfCancelled(this.signal);
    entry.askedAt = performance.now();
    return true;
  }

  /** A round is over when every device that answers has had its turn. */
  private countIn(visited: DeviceMonitor[]): void {
    throwIfCancelled(this.signal);
    for (const monitor of visited) this.inRound.add(monitor);
    if (!allMonitors().every((monitor) => this.inRound.has(monitor) || monitor.failure)) return;
    this.inRound.clear();
    noteWatchedRound();
  }
}
