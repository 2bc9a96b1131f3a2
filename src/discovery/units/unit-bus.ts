import type { ModbusClient } from '@/modbus/client';
import {
  EXCEPTION,
  faultOf,
  isException,
  isDenial,
  isGatewayRefusal,
  ModbusError,
  type Fault,
} from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { QUEUED_REPLY_MS } from '@/modbus/unanswered';
import { sleep } from '@/utils/async';
import { asFailure } from '../identify/inspect';
import { longerTimeout } from '../longer-timeout';
import { OUTAGE_PATIENCE_MS, SLOWEST_BUS_MS } from '../usual';
import { LooseEnds } from './loose-ends';
import { isAnswer, type Outcome, type Question, type UnitReply } from './question';
import { Witnesses, type Miss } from './witnesses';

/** Enough for a prompt device. A slower one is noticed by its late reply. */
export const QUICK_WAIT_MS = 180;
const MIN_LISTEN_MS = 1000;
/** Listening holds the connection, so it makes way for a poll this often. */
const LISTEN_STEP_MS = 100;
/** A device that needs more than this share of the timeout is given a longer one. */
const TIMEOUT_SHARE = 2 / 3;
/** On poor Wi-Fi, a reply takes up to this many times as long as the quickest. */
const JITTER = 3;
const RECOVERY_STEP_MS = 1000;
/** Enough for the quick wait to double until it outlasts the slowest bus. */
const MAX_DOUBTS_IN_A_ROW = 6;
/** More than the usual units, so that a device which hangs up on a wrong unit is found first. */
const MAX_UNREPLIED = 16;
/** The replies that a gateway which works may still owe at any moment. */
const FEW_UNREPLIED = 2;

/**
 * Asks the units behind one address one by one, without waiting out each silence.
 *
 * The connection is kept across a timeout, so a slow unit's late reply is still heard. A gateway
 * may hold its serial bus for seconds for each absent unit, so a silence is followed by a request
 * to a witness: its reply shows that the bus has drained, and that it still works.
 */
export class UnitBus {
  /** Whether a gateway has refused a unit. */
  isGateway = false;
  /** Whether a request that a unit ignores holds up the next one for longer than the timeout. */
  outwaitsTimeout = false;
  readonly longWaitMs: number;
  private readonly loose: LooseEnds;
  private readonly witnesses = new Witnesses();
  /** Set while no witness answers. */
  private outage?: Fault;
  private doubtsInARow = 0;
  private quickWaitMs = QUICK_WAIT_MS;
  private refusesSlowly = false;

  constructor(
    private readonly pool: ConnectionPool,
    private readonly target: Target,
    private readonly restMs = 0
  ) {
    this.longWaitMs = longerTimeout(target.timeoutMs);
    this.loose = new LooseEnds(Math.max(MIN_LISTEN_MS, target.timeoutMs));
  }

  /** For a unit that replied late, or whose connection closed before it could. */
  get nextRepeat(): Question | undefined {
    return this.loose.toRepeat[0];
  }

  get hasAnswered(): boolean {
    return this.witnesses.quickest !== undefined;
  }

  /** The units that will be asked once more. */
  get unitsInDoubt(): number[] {
    return this.loose.toRepeat.map(({ unitId }) => unitId);
  }

  /** Whether a unit has answered, or a gateway on its behalf. */
  get hasReplied(): boolean {
    return this.hasAnswered || this.isGateway;
  }

  /** Why the host seems lost: no witness answers, or a gateway has stopped refusing. */
  get lostBy(): Fault | undefined {
    const owed = this.isGateway ? this.witnesses.unreplied : [];
    return this.outage ?? owed[FEW_UNREPLIED]?.fault;
  }

  /** For a unit that has just answered another caller. */
  addWitness(question: Question): void {
    this.witnesses.add(question, this.target.timeoutMs);
  }

  isUnheard(question: Question): boolean {
    return this.loose.isUnheard(question);
  }

  /** Rejects when no connection opens, or the host no longer serves its units. */
  async ask(question: Question, signal?: AbortSignal): Promise<UnitReply> {
    const { unitId } = question;
    const { witnesses, loose } = this;
    await this.outwaitOutage(signal);
    return this.run(signal, async (client) => {
      const repeatWaitMs = loose.repeatWaitFor(question) ?? 0;
      const waitMs = Math.max(this.waitFor(question), repeatWaitMs);
      const [askedAt, { connectionId }] = [Date.now(), client];
      this.refusesSlowly = false;
      // Only a first request listens on, so that no unit is repeated for ever.
      const outcome = await this.send(client, question, waitMs, repeatWaitMs < loose.listenMs);
      const latencyMs = Date.now() - askedAt;
      const { fault } = outcome;
      // The host may have been deaf or away until now.
      if (isAnswer(fault) && !this.hasAnswered) this.loose.repeat(witnesses.unreplied);
      loose.noteAsked(question, isAnswer(fault));

      if (fault?.kind === 'timeout') {
        loose.noteSilence(question, askedAt, connectionId);
        if (!this.hasAnswered) loose.noteUnpaced(question, askedAt);
      } else if (fault && isGatewayRefusal(fault)) {
        this.isGateway = true;
        this.refusesSlowly = latencyMs > QUICK_WAIT_MS / 2;
        loose.noteQueueEmpty();
      }
      if (fault && !isAnswer(fault)) {
        witnesses.noteMiss(question, fault);
        if (witnesses.isProofDue) await this.prove(client, signal);
        // A gateway that refuses absent units owes a reply to every request.
        const isOwed = this.isGateway && (fault.kind === 'dropped' || this.isUnheard(question));
        if (isOwed && repeatWaitMs < loose.listenMs) loose.repeat([question], loose.listenMs);
        const heldBus =
          fault.kind === 'timeout'
            ? this.noteHold(Date.now() - askedAt, waitMs)
            : this.noteHold(latencyMs, 0);
        return { kind: 'failed', fault, heldBus };
      }

      loose.noteQueueEmpty();
      const isBusy = fault !== undefined && isException(fault, EXCEPTION.busy);
      const ownMs = await this.timeOf(client, question, latencyMs);
      if (!this.hasAnswered) witnesses.takeMisses();
      if (!isBusy) witnesses.add(question, ownMs);
      const timeoutMs = this.isSlow(ownMs) ? this.longWaitMs : this.target.timeoutMs;
      const target = { ...this.target, unitId, timeoutMs };
      return { ...outcome, kind: 'answered', target, latencyMs: ownMs };
    });
  }

  /** Asks again at once if the reply came late, in place of leaving that to `nextRepeat`. */
  async askPatiently(question: Question, signal?: AbortSignal): Promise<UnitReply> {
    const reply = await this.ask(question, signal);
    const cameLate = reply.kind === 'failed' && this.loose.repeatWaitFor(question) !== undefined;
    return cameLate ? this.ask(question, signal) : reply;
  }

  /**
   * Waits until a unit replies late or none can any more. A host that has never replied may have
   * no queue at all, so it is given `maxQueueMs` at most.
   */
  async listen(signal: AbortSignal | undefined, maxQueueMs: number): Promise<void> {
    const until = Date.now() + Math.min(this.loose.queueMs, this.isGateway ? Infinity : maxQueueMs);
    const isDue = (): boolean =>
      this.loose.isAnyAwaited || (this.loose.queueMs > 0 && Date.now() < until);
    while (!this.nextRepeat && isDue()) {
      await this.run(signal, () => sleep(LISTEN_STEP_MS, signal));
    }
  }

  /** Makes sure of the units that seemed absent last. Those in doubt become repeats. */
  async settle(signal?: AbortSignal): Promise<void> {
    const { witnesses } = this;
    if (!witnesses.hasMisses) return;
    if (this.hasAnswered) return this.run(signal, (client) => this.prove(client, signal));
    const [miss] = witnesses.unreplied;
    if (miss && this.isGateway) this.doubtAgain(witnesses.unreplied, miss.fault);
  }

  /**
   * With no witness, throws once too many requests went wrong. Another protocol, a host that another
   * client holds or a gateway that has stopped refusing must not pass for an empty bus.
   */
  requireHost(): void {
    const odd = this.witnesses.unreplied.filter(
      ({ fault }) => this.isGateway || fault.kind !== 'timeout'
    );
    const last = odd[MAX_UNREPLIED - 1];
    if (!last) return;
    this.witnesses.takeMisses();
    this.loose.repeat(odd);
    throw new ModbusError(last.fault);
  }

  private noteHold(spentMs: number, ownWaitMs: number): boolean {
    const heldMs = spentMs - (this.witnesses.quickest?.latencyMs ?? 0);
    if (heldMs < ownWaitMs + QUICK_WAIT_MS) return false;
    this.outwaitsTimeout ||= heldMs > this.target.timeoutMs;
    return true;
  }

  private waitFor({ waitMs, isLikely }: Question): number {
    const { target } = this;
    const { quickest } = this.witnesses;
    if (this.refusesSlowly) return this.longWaitMs + this.loose.queueMs;
    if (waitMs !== undefined || !quickest) return waitMs ?? target.timeoutMs;
    const likelyMs = isLikely ? Math.min(JITTER * quickest.latencyMs, target.timeoutMs) : 0;
    return Math.max(this.quickWaitMs, likelyMs);
  }

  private async run<T>(
    signal: AbortSignal | undefined,
    job: (client: ModbusClient) => Promise<T>
  ): Promise<T> {
    // The longer timeout lets TCP resend a connect that poor Wi-Fi lost.
    const target = { ...this.target, timeoutMs: this.longWaitMs };
    const options = { signal, isBackground: true, purpose: 'probe', restMs: this.restMs } as const;
    try {
      return await this.pool.run(target, options, (client) => {
        this.loose.noteConnection(client.connectionId);
        return job(client);
      });
    } catch (error) {
      // A witness that answers after a break says nothing of the time before it.
      if (this.hasAnswered) this.loose.repeat(this.witnesses.takeMisses());
      throw error;
    }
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
        watchMs: Math.max(QUEUED_REPLY_MS, this.loose.queueMs),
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

  private isSlow(latencyMs: number): boolean {
    return latencyMs > this.target.timeoutMs * TIMEOUT_SHARE;
  }

  /** A lost packet or a queue can delay one reply, which must not earn a unit a long timeout. */
  private async timeOf(client: ModbusClient, question: Question, firstMs: number): Promise<number> {
    // A unit that is given its own wait has seemed slow before.
    if (!this.isSlow(firstMs) || question.waitMs !== undefined) return firstMs;
    const askedAt = Date.now();
    const { fault } = await this.send(client, question, this.longWaitMs);
    return isAnswer(fault) ? Date.now() - askedAt : firstMs;
  }

  /** Waits until a witness has had its turn behind the requests that no unit answered. */
  private async prove(client: ModbusClient, signal?: AbortSignal): Promise<void> {
    const { witnesses } = this;
    if (!this.hasAnswered) return;
    const fault = await this.askWitness(client, signal);
    const misses = witnesses.takeMisses();
    if (!fault) return void (this.doubtsInARow = 0);
    this.doubtAgain(misses, fault);
    this.outage = await this.askWitness(client, signal);
    if (this.outage?.kind === 'timeout') await client.close();
    // Some gateways have no queue, and turn a request down while their bus is held.
    if (!this.outage) this.quickWaitMs = Math.min(this.quickWaitMs * 2, this.longWaitMs);
  }

  /** Why the quickest witness did not answer, if it did not. */
  private async askWitness(client: ModbusClient, signal?: AbortSignal): Promise<Fault | undefined> {
    const { quickest } = this.witnesses;
    const { fault } = quickest
      ? await this.send(client, quickest, this.longWaitMs).catch(asFailure)
      : {};
    if (!fault || !isException(fault, EXCEPTION.busy)) return isAnswer(fault) ? undefined : fault;
    await sleep(SLOWEST_BUS_MS, signal);
    return fault;
  }

  /** Asks each witness in turn until one answers again, and rejects if none does in time. */
  private async outwaitOutage(signal?: AbortSignal): Promise<void> {
    const until = Date.now() + OUTAGE_PATIENCE_MS;
    for (let tries = 1; this.outage; tries++) {
      this.witnesses.rotate();
      const fault = await this.run(signal, (client) => this.askWitness(client, signal)).catch(
        faultOf
      );
      this.outage = fault;
      if (!fault) return;
      const isOver = tries >= this.witnesses.all.length && Date.now() >= until;
      if (isOver || isDenial(fault)) throw new ModbusError(fault);
      await sleep(RECOVERY_STEP_MS, signal);
    }
  }

  /** Throws where asking again has not helped, so that no sweep goes on for ever. */
  private doubtAgain(misses: Miss[], fault: Fault): void {
    this.loose.repeat(misses);
    if (++this.doubtsInARow <= MAX_DOUBTS_IN_A_ROW) return;
    this.doubtsInARow = 0;
    throw new ModbusError(fault);
  }

  private noteLate(question: Question, fault?: Fault): void {
    this.loose.noteHeard(question);
    if (isAnswer(fault)) this.loose.noteLateAnswer(question, this.longWaitMs);
    if (!fault || !isGatewayRefusal(fault)) return;
    this.isGateway = this.refusesSlowly = true;
    this.witnesses.noteMiss(question, fault);
    this.loose.noteLateRefusal(question);
  }
}
