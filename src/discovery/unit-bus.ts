import type { ModbusClient } from '@/modbus/client';
import { EXCEPTION, faultOf, isException, isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { sleep } from '@/utils/async';
import { LIMITS } from './input';
import { USUAL_BASE } from './probe';
import { SLOWEST_BUS_MS } from './usual';

/** Enough for a prompt device. A slower one is noticed by its late reply. */
const QUICK_WAIT_MS = 200;
const MIN_LISTEN_MS = 1000;
/** Listening holds the connection, so it makes way for a poll this often. */
const LISTEN_STEP_MS = 100;
/** A device that needs more than this share of the timeout is given a longer one. */
const TIMEOUT_SHARE = 2 / 3;
const LONGER_TIMEOUT_MS = 5000;

/** The timeout for a device that has proved too slow for `timeoutMs`. */
export const longerTimeout = (timeoutMs: number): number =>
  Math.min(Math.max(LONGER_TIMEOUT_MS, timeoutMs * 2), LIMITS.timeoutMs.max);

/** The target of a unit that answered has a timeout that leaves it room. */
export type UnitReply = { kind: 'answered'; target: Target } | { kind: 'failed'; fault: Fault };

/** Any exception but a gateway's refusal comes from a device. */
const isAnswer = (fault: Fault | null): boolean =>
  !fault || (fault.kind === 'exception' && !isGatewayRefusal(fault));

/**
 * Asks the units behind one address one by one, without waiting out each silence.
 *
 * The connection is kept across a timeout, so a slow unit's late reply is still heard. A gateway
 * may hold its serial bus for seconds for each absent unit, so a silence is followed by a request
 * to a unit that is known to answer: its reply shows that the bus has drained.
 */
export class UnitBus {
  /** Whether a gateway has refused a unit. */
  isGateway = false;
  /** Units to ask once more, and the least that each must be waited for. */
  private readonly repeats = new Map<number, number>();
  /** Silent units whose reply may still come. */
  private awaited: { unitId: number; until: number; connectionId: number }[] = [];
  /** Units that stayed silent while no unit was known, so that they may lie in a queue. */
  private unpaced: number[] = [];
  private quickest?: { unitId: number; latencyMs: number };
  private quickWaitMs = QUICK_WAIT_MS;
  private refusesSlowly = false;
  private readonly longWaitMs: number;
  private readonly listenMs: number;

  /** `address` is the one that each unit is asked for. */
  constructor(
    private readonly pool: ConnectionPool,
    private readonly target: Target,
    private readonly address = USUAL_BASE
  ) {
    this.longWaitMs = longerTimeout(target.timeoutMs);
    this.listenMs = Math.max(MIN_LISTEN_MS, target.timeoutMs);
  }

  /** A unit that replied late, or whose connection closed before it could. */
  get unitToRepeat(): number | undefined {
    return [...this.repeats.keys()][0];
  }

  get hasAnswered(): boolean {
    return this.quickest !== undefined;
  }

  /** `minWaitMs` is for a unit that has seemed slow before. Rejects when no connection opens. */
  ask(unitId: number, signal: AbortSignal | undefined, minWaitMs = 0): Promise<UnitReply> {
    return this.run(signal, async (client) => {
      const repeatWaitMs = this.repeats.get(unitId);
      const waitMs = Math.max(this.waitMs, minWaitMs, repeatWaitMs ?? 0);
      const [askedAt, { connectionId }] = [Date.now(), client];
      // Only a first request listens on, so that no unit is repeated for ever.
      const listens = repeatWaitMs === undefined || repeatWaitMs < this.listenMs;
      this.refusesSlowly = false;
      const fault = await this.send(client, unitId, waitMs, listens);
      const latencyMs = Date.now() - askedAt;
      this.repeats.delete(unitId);

      if (fault?.kind === 'timeout') {
        const until = askedAt + this.listenMs;
        if (until > Date.now()) this.awaited.push({ unitId, until, connectionId });
        if (this.quickest) await this.drain(client, this.quickest.unitId, unitId, signal);
        else this.unpaced.push(unitId);
      } else if (fault && isGatewayRefusal(fault)) {
        this.isGateway = true;
        this.refusesSlowly = latencyMs > QUICK_WAIT_MS / 2;
        this.unpaced = [];
      }
      if (fault && !isAnswer(fault)) return { kind: 'failed', fault };

      this.unpaced = [];
      const isBusy = fault !== null && isException(fault, EXCEPTION.busy);
      const ownMs = minWaitMs > 0 ? latencyMs : await this.timeOf(client, unitId, latencyMs);
      if (!isBusy && ownMs < (this.quickest?.latencyMs ?? Infinity))
        this.quickest = { unitId, latencyMs: ownMs };
      const timeoutMs = this.isSlow(ownMs) ? this.longWaitMs : this.target.timeoutMs;
      return { kind: 'answered', target: { ...this.target, unitId, timeoutMs } };
    });
  }

  /**
   * Waits until a unit replies late or none can any more. A host that has never replied may have
   * no queue at all, so it is given `maxQueueMs` at most.
   */
  async listen(signal: AbortSignal | undefined, maxQueueMs: number): Promise<void> {
    const startedAt = Date.now();
    const queuedUntil = startedAt + this.queueMs;
    const isDue = (): boolean =>
      this.awaited.length > 0 ||
      (this.unpaced.length > 0 &&
        Date.now() <
          (this.isGateway ? queuedUntil : Math.min(queuedUntil, startedAt + maxQueueMs)));
    while (this.repeats.size === 0 && isDue()) {
      await this.run(signal, () => sleep(LISTEN_STEP_MS, signal));
    }
  }

  /** The longest that the requests sent so far can still hold a gateway's bus. */
  private get queueMs(): number {
    return this.unpaced.length * SLOWEST_BUS_MS;
  }

  private get waitMs(): number {
    if (this.refusesSlowly) return this.longWaitMs + this.queueMs;
    return this.quickest ? this.quickWaitMs : this.target.timeoutMs;
  }

  private run<T>(
    signal: AbortSignal | undefined,
    job: (client: ModbusClient) => Promise<T>
  ): Promise<T> {
    // The longer timeout lets TCP resend a connect that poor Wi-Fi lost.
    const target = { ...this.target, timeoutMs: this.longWaitMs };
    return this.pool.run(target, { signal, isBackground: true }, (client) => {
      for (const { unitId, connectionId } of this.awaited) {
        if (connectionId !== client.connectionId) this.repeat(unitId, this.listenMs);
      }
      this.awaited = this.awaited.filter(
        ({ until, connectionId }) => until > Date.now() && connectionId === client.connectionId
      );
      return job(client);
    });
  }

  /** Null for a reply with data. */
  private async send(
    client: ModbusClient,
    unitId: number,
    timeoutMs: number,
    listens = false
  ): Promise<Fault | null> {
    try {
      await client.read(
        unitId,
        { table: 'holding', address: this.address, count: 2 },
        {
          timeoutMs,
          keepsConnection: true,
          onLateReply: (reply) => listens && this.noteLate(unitId, reply.ok ? null : reply.problem),
        }
      );
      return null;
    } catch (error) {
      const fault = faultOf(error);
      if (fault.kind === 'connect') throw error;
      return fault;
    }
  }

  private isSlow(latencyMs: number): boolean {
    return latencyMs > this.target.timeoutMs * TIMEOUT_SHARE;
  }

  /** A lost packet or a queue can delay one reply, which must not earn a unit a long timeout. */
  private async timeOf(client: ModbusClient, unitId: number, firstMs: number): Promise<number> {
    if (!this.isSlow(firstMs)) return firstMs;
    const askedAt = Date.now();
    const fault = await this.send(client, unitId, this.longWaitMs);
    return isAnswer(fault) ? Date.now() - askedAt : firstMs;
  }

  /** Waits until `knownUnit` has had its turn behind the request to `silentUnit`. */
  private async drain(
    client: ModbusClient,
    knownUnit: number,
    silentUnit: number,
    signal?: AbortSignal
  ): Promise<void> {
    const hasTurn = async (): Promise<boolean> => {
      const fault = await this.send(client, knownUnit, this.longWaitMs);
      if (!fault || !isException(fault, EXCEPTION.busy)) return isAnswer(fault);
      await sleep(SLOWEST_BUS_MS, signal);
      return false;
    };
    if (await hasTurn()) return;
    if (await hasTurn()) {
      // Some gateways have no queue, and turn a request down while their bus is held.
      this.quickWaitMs = Math.min(this.quickWaitMs * 2, this.longWaitMs);
      return;
    }
    // The unit has gone, or the link has: the next connect tells which.
    this.quickest = undefined;
    this.repeat(silentUnit, this.listenMs);
    await client.close();
  }

  private noteLate(unitId: number, fault: Fault | null): void {
    this.awaited = this.awaited.filter((each) => each.unitId !== unitId);
    if (fault && isGatewayRefusal(fault)) {
      this.isGateway = this.refusesSlowly = true;
      this.unpaced.splice(0, this.unpaced.indexOf(unitId) + 1);
    }
    if (!isAnswer(fault)) return;
    this.repeat(unitId, this.longWaitMs + this.queueMs);
    // The queue that held this reply up may have overflowed and lost other requests.
    this.unpaced.splice(0).forEach((each) => this.repeat(each, 0));
  }

  private repeat(unitId: number, waitMs: number): void {
    this.repeats.set(unitId, Math.max(waitMs, this.repeats.get(unitId) ?? 0));
  }
}
