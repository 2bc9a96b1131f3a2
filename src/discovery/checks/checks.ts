import { isGatewayRefusal, isPortRefusal, type Fault } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { ignoreCancelled, throwIfCancelled, withController } from '@/utils/async';
import { identify } from '../identify/identify';
import { asFailure, findingOf, type Finding, type Inspection } from '../identify/inspect';
import { unitLink } from '../identify/link';
import type { Landmark } from '../units/landmarks';

const MIN_BUDGET_MS = 25000;
const BUDGET_IN_TIMEOUTS = 25;
/** A device that takes 3 s for each request needs this long to work off a queue and be named. */
const EXTENSION_MS = 60000;

export interface Check {
  target: Target;
  /** It only connects, to tell whether the host is there. */
  isHostCheck?: boolean;
  /** Null while it runs. `answered` says no more than that. */
  result: Inspection | { kind: 'answered' | 'stopped' } | null;
}

/** A device, and the settings that reach it. */
export interface FoundDevice {
  target: Target;
  finding: Finding;
}

export interface CheckReport {
  checks: Check[];
  /** Best first. */
  offers: FoundDevice[];
  /** Whether any port answered or refused. */
  hostIsThere: boolean;
  /** What a gateway on the first attempt's port has answered for an absent unit. */
  gatewayRefusal?: Fault;
  state: 'running' | 'done' | 'stopped' | 'out-of-time';
}

export interface CheckOptions {
  signal?: AbortSignal;
  onReport?(report: CheckReport): void;
}

const SETTINGS = ['host', 'port', 'unitId', 'timeoutMs', 'pauseMs', 'framing'] as const;

export const isSameTarget = (a: Target, b: Target): boolean =>
  SETTINGS.every((setting) => a[setting] === b[setting]);

function showsHost({ result }: Check): boolean {
  if (result?.kind !== 'failed') return result !== null && result.kind !== 'stopped';
  return result.fault.kind !== 'connect' || isPortRefusal(result.fault);
}

/** Read-only checks of one host, over one connection at a time, that wait for the user's work. */
export class Checker {
  private readonly checks: Check[] = [];
  private offers: FoundDevice[] = [];
  private state: CheckReport['state'] = 'running';
  private deadline?: ReturnType<typeof setTimeout>;
  private lastPort: number;

  private constructor(
    readonly pool: ConnectionPool,
    /** The attempt that the checks follow up. */
    private readonly first: Check,
    private readonly controller: AbortController,
    private readonly onReport: CheckOptions['onReport']
  ) {
    this.lastPort = first.target.port;
  }

  /** Runs `plan` until it ends, is cancelled or runs out of time. Never rejects for those. */
  static run(
    pool: ConnectionPool,
    first: Check,
    { signal, onReport }: CheckOptions,
    plan: (checker: Checker) => Promise<void>
  ): Promise<CheckReport> {
    // Aborted beforehand, the plan stops at its first check and still gives its report.
    return withController(signal?.aborted ? undefined : signal, async (controller) => {
      if (signal?.aborted) controller.abort();
      const checker = new Checker(pool, first, controller, onReport);
      checker.limitTime(MIN_BUDGET_MS);
      try {
        await plan(checker).then(() => (checker.state = 'done'), ignoreCancelled);
      } finally {
        clearTimeout(checker.deadline);
      }
      if (checker.state === 'out-of-time') await checker.releaseLastPort();
      if (checker.state === 'running') checker.state = 'stopped';
      return checker.report();
    });
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  get hostIsThere(): boolean {
    return [this.first, ...this.checks].some(showsHost);
  }

  /** Whether a gateway on this port has refused a unit. */
  isGateway(port: number): boolean {
    return this.refusalOn(port) !== undefined;
  }

  /** The first thing that was seen on a port. */
  firstOn(port: number): Check | undefined {
    return [this.first, ...this.checks].find(({ target }) => target.port === port);
  }

  hasTried(target: Target): boolean {
    return [this.first, ...this.checks].some((check) => isSameTarget(check.target, target));
  }

  /** For a host that is slow but answering. */
  extendBudget(): void {
    this.limitTime(EXTENSION_MS);
  }

  /** Lists `work` as a check while it runs, and with its result afterwards. */
  async record<Result extends NonNullable<Check['result']>>(
    check: Omit<Check, 'result'>,
    work: () => Promise<Result>
  ): Promise<Result | ReturnType<typeof asFailure>> {
    throwIfCancelled(this.signal);
    const { target } = check;
    const index = this.checks.push({ ...check, result: null }) - 1;
    this.report();
    try {
      if (target.port !== this.lastPort) await this.releaseLastPort();
      this.lastPort = target.port;
      const result = await work().catch(asFailure);
      this.checks[index] = { ...check, result };
      this.report();
      return result;
    } catch (error) {
      this.checks[index] = { ...check, result: { kind: 'stopped' } };
      throw error;
    }
  }

  /** One request at the usual base, and after silence one for `landmark`. Null when it finds no device. */
  async ask(target: Target, landmark?: Landmark): Promise<FoundDevice | null> {
    const result = await this.record({ target }, () =>
      this.pool.run(target, { signal: this.signal, isBackground: true, ...AS_PROBE }, (client) =>
        identify(unitLink(client, target.unitId), { depth: 'glance', landmark }).then(findingOf)
      )
    );
    if (result.kind === 'failed') return null;
    return { target, finding: result.kind === 'modbus' ? { ...result, landmark } : result };
  }

  async knock(target: Target): Promise<void> {
    const options = { signal: this.signal, isBackground: true, closeAfter: true, ...AS_PROBE };
    await this.record({ target, isHostCheck: true }, () =>
      this.pool.run(target, options, async () => ({ kind: 'answered' }) as const)
    );
  }

  /** Takes the place of an earlier offer of the same unit. */
  offer(offer: FoundDevice): void {
    const isBetter = ({ finding }: FoundDevice): number => Number(finding.kind === 'sunspec');
    const others = this.offers.filter(({ target }) => target.unitId !== offer.target.unitId);
    this.offers = [...others, offer].sort((a, b) => isBetter(b) - isBetter(a));
    this.report();
  }

  private limitTime(minMs: number): void {
    clearTimeout(this.deadline);
    this.deadline = setTimeout(
      () => {
        this.state = 'out-of-time';
        this.controller.abort();
      },
      Math.max(minMs, BUDGET_IN_TIMEOUTS * this.first.target.timeoutMs)
    );
  }

  private releaseLastPort(): Promise<void> {
    return this.pool.release({ ...this.first.target, port: this.lastPort });
  }

  private refusalOn(port: number): Fault | undefined {
    return [this.first, ...this.checks]
      .flatMap(({ target, result }) =>
        target.port === port && result?.kind === 'failed' ? [result.fault] : []
      )
      .find(isGatewayRefusal);
  }

  private report(): CheckReport {
    const { offers, hostIsThere, state } = this;
    const gatewayRefusal = this.refusalOn(this.first.target.port);
    const report = { checks: [...this.checks], offers, hostIsThere, gatewayRefusal, state };
    this.onReport?.(report);
    return report;
  }
}
