import { nearestOf, type FailedAttempt } from '@/discovery/checks/causes';
import type { LinkWatch } from '@/discovery/scan/link-watch';
import { BRIDGE, USUAL_PORTS } from '@/discovery/usual';
import { faultOf } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { ignoreCancelled, throwIfCancelled, withController } from '@/utils/async';
import { HostDevices } from './host-devices';
import { PortSurvey, type SavedUnit } from './port-survey';
import type { SurveyedHost } from './report';
import type { Sockets } from './sockets';

/** From a host's closer look on. One that is seen late gets less, so that the survey ends in time. */
const HOST_TIME_MS = { most: 45000, least: 30000 };
/** Enough for the usual units, for a host whose time went on waiting for a socket. */
const LEAST_SWEEP_MS = 8000;

export interface HostContext {
  pool: ConnectionPool;
  link: LinkWatch;
  sockets: Sockets;
  saved: readonly SavedUnit[];
  onChange(): void;
}

/** The units that are saved on the target's port, its own unit first. */
export function savedAt(saved: readonly SavedUnit[], { host, port, unitId }: Target): SavedUnit[] {
  const isOwn = ({ target }: SavedUnit): number => Number(target.unitId === unitId);
  return saved
    .filter(({ target }) => target.host === host && target.port === port)
    .sort((a, b) => isOwn(b) - isOwn(a));
}

/** A port is first asked for a saved unit, with the settings that reached it. */
export function firstTarget(saved: readonly SavedUnit[], target: Target): Target {
  const known = savedAt(saved, target)[0]?.target ?? target;
  return { ...known, timeoutMs: Math.max(known.timeoutMs, target.timeoutMs) };
}

/** The closer look at one host and the search of its units, over one connection at a time. */
export class HostSurvey {
  readonly devices: HostDevices;
  /** The typed port, which the scan of the addresses asks. */
  readonly ownPort: PortSurvey;
  private readonly ports: PortSurvey[];
  private state: SurveyedHost['state'] = 'looking';
  private hasLooked = false;
  private cutShortBy?: FailedAttempt;
  private latest?: SurveyedHost;
  hasBegun = false;

  constructor(
    private readonly context: HostContext,
    private readonly typed: Target
  ) {
    const { pool, link, saved } = context;
    const { onChange } = this;
    const devices = (this.devices = new HostDevices(pool, link.estimate, onChange));
    const portAt = (target: Target): PortSurvey =>
      new PortSurvey(
        { pool, link, devices, onChange },
        firstTarget(saved, target),
        savedAt(saved, target)
      );
    const savedPorts = saved.flatMap(({ target }) =>
      target.host === typed.host ? target.port : []
    );
    const others = [...new Set([...savedPorts, ...USUAL_PORTS, BRIDGE.port])]
      .filter((port) => port !== typed.port)
      .map((port) => ({ ...typed, ...(port === BRIDGE.port ? BRIDGE : { port }) }));
    this.ownPort = portAt(typed);
    this.ports = [this.ownPort, ...others.map(portAt)];
  }

  get report(): SurveyedHost {
    return (this.latest ??= this.describe());
  }

  get isThere(): boolean {
    return this.ports.some((port) => port.failure || port.speaksModbus);
  }

  get isLooking(): boolean {
    return this.state === 'looking';
  }

  /** Carries on from where it was stopped. Rejects only when it is cancelled. */
  async run(
    signal: AbortSignal | undefined,
    { asksEveryUnit = false, endsBy = Infinity }: { asksEveryUnit?: boolean; endsBy?: number }
  ): Promise<void> {
    const { sockets } = this.context;
    const { most, least } = HOST_TIME_MS;
    const deadlineFromNow = (): number =>
      Date.now() + Math.min(most, Math.max(least, endsBy - Date.now()));
    let deadline = deadlineFromNow();
    this.hasBegun = true;
    this.cutShortBy = undefined;
    try {
      if (!this.hasLooked) {
        this.setState('looking');
        await sockets.run('look', signal, () => {
          deadline = deadlineFromNow();
          return this.look(signal);
        });
      }
      if (!this.ports.some(({ isWorthSweeping }) => isWorthSweeping)) return;
      this.setState('searching');
      const queuedAt = Date.now();
      await sockets.run('sweep', signal, () => {
        const leastMs = Math.min(LEAST_SWEEP_MS, Date.now() - queuedAt);
        return this.search(Math.max(deadline, Date.now() + leastMs), asksEveryUnit, signal);
      });
    } finally {
      this.end();
    }
  }

  end(): void {
    this.devices.giveUpReading();
    const isDone = this.hasLooked && this.ports.every(({ unitsLeft }) => unitsLeft.length === 0);
    this.setState(isDone ? 'done' : 'unfinished');
  }

  readonly onChange = (): void => {
    this.latest = undefined;
    this.context.onChange();
  };

  private setState(state: SurveyedHost['state']): void {
    this.state = state;
    this.onChange();
  }

  private describe(): SurveyedHost {
    const { ports } = this;
    const speaksModbus = ports.some((port) => port.speaksModbus);
    const failures =
      this.devices.listed.length > 0 ? [] : ports.flatMap(({ failure }) => failure ?? []);
    const nearest = failures.length > 0 ? nearestOf(failures) : null;
    return {
      host: this.typed.host,
      state: this.state === 'looking' && speaksModbus ? 'searching' : this.state,
      speaksModbus,
      failure: (speaksModbus && this.state === 'unfinished' && this.cutShortBy) || nearest,
      wasCutShort: this.state === 'unfinished' && this.cutShortBy !== undefined,
      unitsLeft: [...new Set(ports.flatMap(({ unitsLeft }) => unitsLeft))].sort((a, b) => a - b),
    };
  }

  /** Every port gets its plain question before any gets the slow checks. */
  private async look(signal?: AbortSignal): Promise<void> {
    for (const step of ['scan', 'check'] as const) {
      for (const port of this.ports) {
        const isThrough = await this.onPort(port, async () => {
          await port[step](signal);
          await port.read('reading', signal);
        });
        if (!isThrough) return;
      }
    }
    this.hasLooked = true;
  }

  /** The ports share the time for their first passes. Later passes get what is left. */
  private async search(
    deadline: number,
    asksEveryUnit: boolean,
    signal?: AbortSignal
  ): Promise<void> {
    const ports = this.ports.filter(({ isWorthSweeping }) => isWorthSweeping);
    const sweep = (port: PortSurvey, until: number): Promise<boolean> =>
      this.onPort(port, () => inTime(until, signal, (timed) => port.search(timed, signal)));
    const healthy: PortSurvey[] = [];
    for (const [index, port] of ports.entries()) {
      const until = asksEveryUnit
        ? Infinity
        : Date.now() + (deadline - Date.now()) / (ports.length - index);
      if (await sweep(port, until)) healthy.push(port);
    }
    for (const port of healthy) {
      await this.onPort(port, async () => {
        await inTime(deadline, signal, async (timed) => {
          while (port.hasMoreToAsk) await port.search(timed, signal);
        });
        await port.readUnread(signal);
      });
    }
  }

  /** False if the host stopped answering. The port's connection is closed afterwards. */
  private async onPort(port: PortSurvey, work: () => Promise<void>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      this.cutShortBy = { target: port.target, fault: faultOf(error) };
      return false;
    } finally {
      this.onChange();
      await this.context.pool.release(port.target);
    }
  }
}

/** Ends `work` at the time `until`, which is no failure. */
async function inTime(
  until: number,
  signal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<void>
): Promise<void> {
  if (Date.now() >= until) return;
  await withController(signal, async (controller) => {
    const timer =
      until === Infinity ? undefined : setTimeout(() => controller.abort(), until - Date.now());
    await work(controller.signal)
      .catch(ignoreCancelled)
      .finally(() => clearTimeout(timer));
  });
  throwIfCancelled(signal);
}
