import { faultOf } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { ConnectFailure } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import { OUTAGE_PATIENCE_MS } from '../usual';
import { LinkEstimate } from './link-estimate';
import type { ScannedPort } from './scanned-port';

export const CHECK_EVERY_MS = 500;
/** A host that fails a check may have left the network, so this many others stand in for it. */
const SPARE_WITNESSES = 2;

export function connectFailureOf(error: unknown): ConnectFailure {
  const fault = faultOf(error);
  return fault.kind === 'connect' && fault.reason !== 'closed' ? fault.reason : 'other';
}

/**
 * Tells an empty address from a lost network. At the edge of Wi-Fi packets stop with no error, so
 * silence counts only while hosts that have answered, the witnesses, still do.
 */
export class LinkWatch {
  readonly estimate = new LinkEstimate();
  /** One port for each host, the one that failed a check last at the end. */
  private readonly witnesses = new Map<string, ScannedPort>();
  private readonly hostsWithDevices = new Set<string>();
  private readonly losses: { from: number; until: number }[] = [];
  private heardAt = Date.now();
  /** Why a witness has failed since the last check that passed. */
  private failure: ConnectFailure | null = null;
  private checking?: Promise<boolean>;

  /** Unless `ownHost` is known, any one witness may be the phone, which needs no network. */
  constructor(
    private readonly pool: ConnectionPool,
    private readonly ownHost?: string
  ) {}

  get hasWitness(): boolean {
    return this.witnesses.size > 0;
  }

  /** Only a refusal can be asked for again and again. A connect may push out a device's logger. */
  get isWatched(): boolean {
    return this.witnessesThat('refused').length >= this.quorum;
  }

  noteAnswer(port: ScannedPort, connectMs: number): void {
    const { host, timeoutMs } = port.target;
    this.estimate.note(connectMs, port.state === 'open', port.waits);
    if (port.state === 'open') this.hostsWithDevices.add(host);
    if (host === this.ownHost || this.witnesses.get(host)?.state === 'refused') return;
    if (!this.hasWitness) this.noteLoss(Date.now() - timeoutMs);
    this.witnesses.set(host, port);
  }

  /** Whether the network may have been away at any moment of this span, as far as is known yet. */
  wasLost(from: number, until = from): boolean {
    return this.losses.some((loss) => from < loss.until && until >= loss.from);
  }

  async checkIfDue(signal?: AbortSignal): Promise<void> {
    const isDue = !this.checking && Date.now() - this.heardAt >= CHECK_EVERY_MS;
    const refusing = isDue ? this.witnessesThat('refused') : [];
    if (refusing.length > 0) await this.check(refusing, signal);
  }

  /** Whether the network is there, or comes back soon. True if no host has ever answered. */
  async holds(signal?: AbortSignal): Promise<boolean> {
    const until = Date.now() + OUTAGE_PATIENCE_MS;
    do {
      const all = [...this.witnessesThat('refused'), ...this.witnessesThat('open')];
      if (all.length === 0 || (await this.check(all, signal))) return true;
    } while (this.failure === 'timeout' && Date.now() < until);
    this.noteLoss(Date.now());
    return false;
  }

  private get quorum(): number {
    return this.ownHost === undefined ? 2 : 1;
  }

  /** A router goes before a device, which has other things to answer. */
  private witnessesThat(state: ScannedPort['state']): ScannedPort[] {
    const rank = ({ target }: ScannedPort): number =>
      Number(this.hostsWithDevices.has(target.host));
    return [...this.witnesses.values()]
      .filter((port) => port.state === state)
      .sort((a, b) => rank(a) - rank(b));
  }

  private noteLoss(until: number): void {
    if (until <= this.heardAt) return;
    this.losses.push({ from: this.heardAt, until });
    this.heardAt = until;
  }

  private check(witnesses: ScannedPort[], signal?: AbortSignal): Promise<boolean> {
    return (this.checking ??= this.askWitnesses(witnesses, signal).finally(() => {
      this.checking = undefined;
    }));
  }

  private async askWitnesses(witnesses: ScannedPort[], signal?: AbortSignal): Promise<boolean> {
    const askedAt = Date.now();
    let needed = Math.min(this.quorum, witnesses.length);
    const gone: string[] = [];
    for (const port of witnesses.slice(0, needed + SPARE_WITNESSES)) {
      const { target } = port;
      // One lost packet is no lost network.
      const failure =
        (await this.knock(target, this.estimate.safeWaitMs, signal)) &&
        (await this.knock(target, target.timeoutMs, signal));
      if (failure) {
        this.failure = failure;
        gone.push(target.host);
        this.witnesses.delete(target.host);
        this.witnesses.set(target.host, port);
      } else if (--needed === 0) {
        if (this.failure) this.noteLoss(Date.now());
        else this.heardAt = askedAt;
        this.failure = null;
        gone.forEach((host) => this.witnesses.delete(host));
        return true;
      }
    }
    return false;
  }

  private async knock(
    target: Target,
    waitMs: number,
    signal?: AbortSignal
  ): Promise<ConnectFailure | null> {
    const connectTimeoutMs = Math.min(waitMs, target.timeoutMs);
    const options = { signal, connectTimeoutMs, closeAfter: true, isBackground: true };
    const failure = await this.pool
      .run(target, { ...options, purpose: 'probe' }, async () => null)
      .catch(connectFailureOf);
    return failure === 'refused' ? null : failure;
  }
}
