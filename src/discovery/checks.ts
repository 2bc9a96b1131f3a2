import { isGatewayRefusal, isPortRefusal } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { ignoreCancelled, throwIfCancelled, withController } from '@/utils/async';
import { asFailure, identify, type Finding, type Inspection } from './inspect';
import { askBase, unitReader, USUAL_BASE } from './probe';

const MIN_BUDGET_MS = 25000;
const BUDGET_IN_TIMEOUTS = 25;

export type CheckOutcome = Inspection | { kind: 'port-open' } | { kind: 'stopped' };

export interface Check {
  target: Target;
  /** What the check varies. `presence` only connects, to tell whether the host is there. */
  purpose: 'settings' | 'longer-timeout' | 'pause' | 'presence';
  /** Null while it runs. */
  outcome: CheckOutcome | null;
}

/** Settings that got an answer. */
export interface Offer {
  target: Target;
  finding: Finding;
}

export interface CheckReport {
  checks: Check[];
  /** Best first. */
  offers: Offer[];
  /** Whether any port answered or refused. */
  hostIsThere: boolean;
  state: 'running' | 'done' | 'stopped' | 'out-of-time';
}

export interface CheckOptions {
  signal?: AbortSignal;
  onReport?(report: CheckReport): void;
}

const isSame = (a: Target, b: Target): boolean =>
  a.port === b.port &&
  a.unitId === b.unitId &&
  a.timeoutMs === b.timeoutMs &&
  a.pauseMs === b.pauseMs;

function showsHost(outcome: CheckOutcome): boolean {
  if (outcome.kind !== 'failed') return outcome.kind !== 'stopped';
  return outcome.fault.kind !== 'connect' || isPortRefusal(outcome.fault);
}

/** Read-only checks of one host, over one connection at a time, that give way to the user's work. */
export class Checker {
  private readonly checks: Check[] = [];
  private offers: Offer[] = [];
  private lastPort: number;

  private constructor(
    private readonly pool: ConnectionPool,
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
    first: Target,
    outcome: CheckOutcome,
    { signal, onReport }: CheckOptions,
    plan: (checker: Checker) => Promise<void>
  ): Promise<CheckReport> {
    // Aborted beforehand, the plan stops at its first check and still gives its report.
    return withController(signal?.aborted ? undefined : signal, async (controller) => {
      if (signal?.aborted) controller.abort();
      const checker = new Checker(
        pool,
        { target: first, purpose: 'settings', outcome },
        controller,
        onReport
      );
      let state: CheckReport['state'] = 'stopped';
      const deadline = setTimeout(
        () => {
          state = 'out-of-time';
          controller.abort();
        },
        Math.max(MIN_BUDGET_MS, BUDGET_IN_TIMEOUTS * first.timeoutMs)
      );
      try {
        await plan(checker).then(() => (state = 'done'), ignoreCancelled);
      } finally {
        clearTimeout(deadline);
      }
      return checker.report(state);
    });
  }

  get hostIsThere(): boolean {
    return [this.first, ...this.checks].some(({ outcome }) => outcome && showsHost(outcome));
  }

  /** Everything seen on a port so far, the first attempt included. */
  outcomesOn(port: number): CheckOutcome[] {
    return [this.first, ...this.checks].flatMap(({ target, outcome }) =>
      target.port === port && outcome ? [outcome] : []
    );
  }

  /** The settings with which a gateway on this port first refused a unit, if one has. */
  gatewayOn(port: number): Target | undefined {
    return [this.first, ...this.checks].find(
      ({ target, outcome }) =>
        target.port === port && outcome?.kind === 'failed' && isGatewayRefusal(outcome.fault)
    )?.target;
  }

  isGateway(port: number): boolean {
    return this.gatewayOn(port) !== undefined;
  }

  /** One request at the usual base. Null when it finds no device or has been tried already. */
  async ask(target: Target, purpose: Check['purpose'] = 'settings'): Promise<Finding | null> {
    if ([this.first, ...this.checks].some((check) => isSame(check.target, target))) return null;
    throwIfCancelled(this.controller.signal);
    const index = this.checks.push({ target, purpose, outcome: null }) - 1;
    this.report('running');
    let outcome: CheckOutcome = { kind: 'stopped' };
    try {
      outcome = await this.send(target, purpose);
    } finally {
      this.checks[index] = { target, purpose, outcome };
    }
    this.report('running');
    return outcome.kind === 'sunspec' || outcome.kind === 'modbus' ? outcome : null;
  }

  offer(offer: Offer): void {
    const isBetter = ({ finding }: Offer): number => Number(finding.kind === 'sunspec');
    this.offers = [...this.offers, offer].sort((a, b) => isBetter(b) - isBetter(a));
    this.report('running');
  }

  private async send(target: Target, purpose: Check['purpose']): Promise<CheckOutcome> {
    if (target.port !== this.lastPort) await this.pool.release({ ...target, port: this.lastPort });
    this.lastPort = target.port;
    const isBare = purpose === 'presence';
    const options = {
      signal: this.controller.signal,
      givesWay: this.controller,
      closeAfter: isBare,
    };
    return this.pool
      .run(target, options, async (client): Promise<CheckOutcome> => {
        if (isBare) return { kind: 'port-open' };
        const read = unitReader(client, target.unitId);
        return identify(read, await askBase(read, USUAL_BASE));
      })
      .catch(asFailure);
  }

  private report(state: CheckReport['state']): CheckReport {
    const report = {
      checks: [...this.checks],
      offers: this.offers,
      hostIsThere: this.hostIsThere,
      state,
    };
    this.onReport?.(report);
    return report;
  }
}
