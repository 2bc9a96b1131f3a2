import type { ModbusClient } from '@/modbus/client';
import { EXCEPTION, faultOf, isException, isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { QUEUED_REPLY_MS } from '@/modbus/unanswered';
import { sleep } from '@/utils/async';
import { LIMITS } from '../input';
import { isSameLandmark, type Landmark } from './landmarks';
import { BASES } from '../identify/probe';
import { SLOWEST_BUS_MS } from '../usual';

/** Enough for a prompt device. A slower one is noticed by its late reply. */
export const QUICK_WAIT_MS = 180;
const MIN_LISTEN_MS = 1000;
/** Listening holds the connection, so it makes way for a poll this often. */
const LISTEN_STEP_MS = 100;
/** A device that needs more than this share of the timeout is given a longer one. */
const TIMEOUT_SHARE = 2 / 3;
const LONGER_TIMEOUT_MS = 5000;
/** On poor Wi-Fi, a reply takes up to this many times as long as the quickest. */
const JITTER = 3;

/** The timeout for a device that has proved too slow for `timeoutMs`. */
export const longerTimeout = (timeoutMs: number): number =>
  Math.min(Math.max(LONGER_TIMEOUT_MS, timeoutMs * 2), LIMITS.timeoutMs.max);

export interface Question {
  unitId: number;
  landmark: Landmark;
  /** In place of the bus's own choice. A gateway that is known to be slow still gets longer. */
  waitMs?: number;
  /** A device is expected there, so on a slow link it is not hurried. */
  isLikely?: boolean;
}

type Repeat = Question & { waitMs: number };

const isSameQuestion = (a: Question, b: Question): boolean =>
  a.unitId === b.unitId && isSameLandmark(a.landmark, b.landmark);

/** The words that came, or else why none did. */
interface Outcome {
  words?: number[];
  fault?: Fault;
}

/** `target` has a timeout that leaves the unit room. */
export type UnitAnswer = Outcome & { kind: 'answered'; target: Target; latencyMs: number };
/** `heldBus` is whether a gateway was seen to keep its bus for the unit. */
export type UnitReply = UnitAnswer | { kind: 'failed'; fault: Fault; heldBus: boolean };

/** Any exception but a gateway's refusal comes from a device. */
const isAnswer = (fault?: Fault): boolean =>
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
  /** Whether a request that a unit ignores holds up the next one for longer than the timeout. */
  outwaitsTimeout = false;
  readonly longWaitMs: number;
  /** What to ask once more, with the least that each must be waited for. */
  private repeats: Repeat[] = [];
  /** Requests whose reply may still come. */
  private awaited: (Question & { until: number; connectionId: number })[] = [];
  /** Requests that met silence while no unit was known, so that they may lie in a queue. */
  private unpaced: Question[] = [];
  /** The latest that those requests can hold a gateway's bus until. */
  private queueEndsAt = 0;
  /** Requests that have had no reply of any kind, early or late. */
  private unheard: Question[] = [];
  private quickest?: Question & { latencyMs: number };
  private quickWaitMs = QUICK_WAIT_MS;
  private refusesSlowly = false;
  private readonly listenMs: number;

  constructor(
    private readonly pool: ConnectionPool,
    private readonly target: Target,
    private readonly restMs = 0
  ) {
    this.longWaitMs = longerTimeout(target.timeoutMs);
    this.listenMs = Math.max(MIN_LISTEN_MS, target.timeoutMs);
  }

  /** For a unit that replied late, or whose connection closed before it could. */
  get nextRepeat(): Question | undefined {
    return this.repeats.map(({ unitId, landmark }) => ({ unitId, landmark }))[0];
  }

  get hasAnswered(): boolean {
    return this.quickest !== undefined;
  }

  /** Whether a unit has answered, or a gateway on its behalf. */
  get hasReplied(): boolean {
    return this.hasAnswered || this.isGateway;
  }

  isUnheard(question: Question): boolean {
    return this.unheard.some((each) => isSameQuestion(each, question));
  }

  /** Rejects when no connection opens. */
  ask(question: Question, signal?: AbortSignal): Promise<UnitReply> {
    const { unitId } = question;
    return this.run(signal, async (client) => {
      await this.rest(signal);
      const repeatWaitMs = this.repeatOf(question)?.waitMs ?? 0;
      const waitMs = Math.max(this.waitFor(question), repeatWaitMs);
      const [askedAt, { connectionId }] = [Date.now(), client];
      this.refusesSlowly = false;
      // Only a first request listens on, so that no unit is repeated for ever.
      const outcome = await this.send(client, question, waitMs, repeatWaitMs < this.listenMs);
      const latencyMs = Date.now() - askedAt;
      const { fault } = outcome;
      // A unit that has answered needs no other repeat.
      this.repeats = this.repeats.filter((each) =>
        isAnswer(fault) ? each.unitId !== unitId : !isSameQuestion(each, question)
      );

      if (fault?.kind === 'timeout') {
        this.unheard.push(question);
        const until = askedAt + this.listenMs;
        if (until > Date.now()) this.awaited.push({ ...question, until, connectionId });
        if (this.quickest) await this.drain(client, this.quickest, question, signal);
        else this.noteUnpaced(question, askedAt);
      } else if (fault && isGatewayRefusal(fault)) {
        this.isGateway = true;
        this.refusesSlowly = latencyMs > QUICK_WAIT_MS / 2;
        this.unpaced = [];
      }
      if (fault && !isAnswer(fault)) {
        const heldBus = this.noteHold(Date.now() - askedAt, fault.kind === 'timeout' ? waitMs : 0);
        return { kind: 'failed', fault, heldBus };
      }

      this.unpaced = [];
      const isBusy = fault !== undefined && isException(fault, EXCEPTION.busy);
      const ownMs = await this.timeOf(client, question, latencyMs, signal);
      if (!isBusy && ownMs < (this.quickest?.latencyMs ?? Infinity))
        this.quickest = { ...question, latencyMs: ownMs };
      const timeoutMs = this.isSlow(ownMs) ? this.longWaitMs : this.target.timeoutMs;
      const target = { ...this.target, unitId, timeoutMs };
      return { ...outcome, kind: 'answered', target, latencyMs: ownMs };
    });
  }

  /** Asks again at once if the reply came late, in place of leaving that to `nextRepeat`. */
  async askPatiently(question: Question, signal?: AbortSignal): Promise<UnitReply> {
    const reply = await this.ask(question, signal);
    const cameLate = reply.kind === 'failed' && this.repeatOf(question) !== undefined;
    return cameLate ? this.ask(question, signal) : reply;
  }

  /**
   * Waits until a unit replies late or none can any more. A host that has never replied may have
   * no queue at all, so it is given `maxQueueMs` at most.
   */
  async listen(signal: AbortSignal | undefined, maxQueueMs: number): Promise<void> {
    const until = Date.now() + Math.min(this.queueMs, this.isGateway ? Infinity : maxQueueMs);
    const isDue = (): boolean =>
      this.awaited.length > 0 || (this.unpaced.length > 0 && Date.now() < until);
    while (this.repeats.length === 0 && isDue()) {
      await this.run(signal, () => sleep(LISTEN_STEP_MS, signal));
    }
  }

  private get queueMs(): number {
    return this.unpaced.length > 0 ? Math.max(0, this.queueEndsAt - Date.now()) : 0;
  }

  private noteUnpaced(question: Question, askedAt: number): void {
    // A failed Connect may have left its request for each base in the queue.
    const startsAt =
      this.unpaced.length > 0 ? this.queueEndsAt : askedAt + BASES.length * SLOWEST_BUS_MS;
    this.queueEndsAt = Math.max(startsAt, askedAt) + SLOWEST_BUS_MS;
    this.unpaced.push(question);
  }

  private noteHold(spentMs: number, ownWaitMs: number): boolean {
    const heldMs = spentMs - (this.quickest?.latencyMs ?? 0);
    if (heldMs < ownWaitMs + QUICK_WAIT_MS) return false;
    this.outwaitsTimeout ||= heldMs > this.target.timeoutMs;
    return true;
  }

  private waitFor({ waitMs, isLikely }: Question): number {
    const { quickest, target } = this;
    if (this.refusesSlowly) return this.longWaitMs + this.queueMs;
    if (waitMs !== undefined || !quickest) return waitMs ?? target.timeoutMs;
    const likelyMs = isLikely ? Math.min(JITTER * quickest.latencyMs, target.timeoutMs) : 0;
    return Math.max(this.quickWaitMs, likelyMs);
  }

  private run<T>(
    signal: AbortSignal | undefined,
    job: (client: ModbusClient) => Promise<T>
  ): Promise<T> {
    // The longer timeout lets TCP resend a connect that poor Wi-Fi lost.
    const target = { ...this.target, timeoutMs: this.longWaitMs };
    return this.pool.run(target, { signal, isBackground: true }, (client) => {
      for (const request of this.awaited) {
        if (request.connectionId !== client.connectionId) this.repeat(request, this.listenMs);
      }
      this.awaited = this.awaited.filter(
        ({ until, connectionId }) => until > Date.now() && connectionId === client.connectionId
      );
      return job(client);
    });
  }

  private async send(
    client: ModbusClient,
    question: Question,
    timeoutMs: number,
    listens = false
  ): Promise<Outcome> {
    try {
      const words = await client.read(question.unitId, question.landmark, {
        timeoutMs,
        keepsConnection: true,
        watchMs: Math.max(QUEUED_REPLY_MS, this.queueMs),
        onLateReply: listens
          ? (reply) => this.noteLate(question, reply.ok ? undefined : reply.problem)
          : undefined,
      });
      return { words };
    } catch (error) {
      const fault = faultOf(error);
      if (fault.kind === 'connect') throw error;
      return { fault };
    }
  }

  private async rest(signal?: AbortSignal): Promise<void> {
    if (this.restMs > 0) await sleep(this.restMs, signal);
  }

  private isSlow(latencyMs: number): boolean {
    return latencyMs > this.target.timeoutMs * TIMEOUT_SHARE;
  }

  /** A lost packet or a queue can delay one reply, which must not earn a unit a long timeout. */
  private async timeOf(
    client: ModbusClient,
    question: Question,
    firstMs: number,
    signal?: AbortSignal
  ): Promise<number> {
    // A unit that is given its own wait has seemed slow before.
    if (!this.isSlow(firstMs) || question.waitMs !== undefined) return firstMs;
    await this.rest(signal);
    const askedAt = Date.now();
    const { fault } = await this.send(client, question, this.longWaitMs);
    return isAnswer(fault) ? Date.now() - askedAt : firstMs;
  }

  /** Waits until a unit that is known has had its turn behind the request that met silence. */
  private async drain(
    client: ModbusClient,
    known: Question,
    unanswered: Question,
    signal?: AbortSignal
  ): Promise<void> {
    const hasTurn = async (): Promise<boolean> => {
      const { fault } = await this.send(client, known, this.longWaitMs);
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
    this.repeat(unanswered, this.listenMs);
    await client.close();
  }

  private noteLate(question: Question, fault?: Fault): void {
    const isSame = ({ unitId }: Question): boolean => unitId === question.unitId;
    this.awaited = this.awaited.filter((each) => !isSame(each));
    this.unheard = this.unheard.filter((each) => !isSameQuestion(each, question));
    if (fault && isGatewayRefusal(fault)) {
      this.isGateway = this.refusesSlowly = true;
      this.unpaced.splice(0, this.unpaced.findIndex(isSame) + 1);
    }
    if (!isAnswer(fault)) return;
    // A bridge does not say which of a unit's requests a reply belongs to.
    for (const each of [question, ...this.unheard.filter(isSame)])
      this.repeat(each, this.longWaitMs + this.queueMs);
    // The queue that held this reply up may have overflowed and lost other requests.
    this.unpaced.splice(0).forEach((each) => this.repeat(each, 0));
  }

  private repeatOf(question: Question): Repeat | undefined {
    return this.repeats.find((each) => isSameQuestion(each, question));
  }

  private repeat({ unitId, landmark }: Question, waitMs: number): void {
    const due = this.repeatOf({ unitId, landmark });
    if (due) due.waitMs = Math.max(due.waitMs, waitMs);
    else this.repeats.push({ unitId, landmark, waitMs });
  }
}
