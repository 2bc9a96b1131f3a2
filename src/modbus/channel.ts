import { sleep, throwIfCancelled } from '@/utils/async';
import { Connection } from './connection';
import { faultOf, ModbusError, type Fault } from './errors';
import type { Framing, Sent } from './framing';
import { functionOf, type Reply } from './functions';
import type { Manner } from './manner';
import { mbap, nextTransaction } from './mbap';
import { OtherClients } from './other-clients';
import { ReplyDecoder, type Answer } from './replies';
import { ReplyTimes } from './reply-times';
import type { Request } from './requests';
import { rtu } from './rtu';
import type { Endpoint, OpenSocket } from './socket';
import type { FramingName } from './target';
import type { Exchange, TrafficObserver } from './traffic';
import { LATE_REPLY_MS, QUEUED_REPLY_MS, Unanswered } from './unanswered';

/** Some devices turn away a connect for about a second after a close. */
export const SLOT_WAIT_MS = 1200;
const SLOT_MEMORY_MS = 2000;
const FRAMING_BY_NAME: Record<FramingName, Framing> = { tcp: mbap, rtu };
const NO_BYTES = new Uint8Array();

let exchangeCount = 0;

export interface ChannelSettings extends Manner {
  timeoutMs: number;
  /** The wait between opening a connection and its first request. */
  pauseMs?: number;
  framing?: FramingName;
  /** Cancels the connect and the calls that follow it. */
  signal?: AbortSignal;
}

export interface RequestOptions extends Manner {
  /** A deadline of its own for this request. */
  timeoutMs?: number;
  /** Silence leaves the connection open, as a search of many units needs. */
  keepsConnection?: boolean;
  /** Gets a reply that fits this request after its deadline, whichever job is running then. */
  onLateReply?(reply: Reply): void;
  /** How long such a reply is watched for. */
  watchMs?: number;
}

/** The connections to one endpoint, one after another, and what each leaves to the next. */
export class Channel {
  connection?: Connection;
  readonly otherClients = new OtherClients();
  readonly replyTimes = new ReplyTimes();
  // The follow-up checks try the other framing while replies to the first are still due.
  private readonly unansweredIn = { tcp: new Unanswered(), rtu: new Unanswered() };
  private framingName: FramingName = 'tcp';
  private closedAt = -Infinity;
  private gaveUpAt = -Infinity;
  private lastExchange = { endedAt: -Infinity, restMs: 0 };
  private wasQuietSinceGivingUp = true;
  // A random start, so that a gateway's late reply to an earlier client does not fit.
  private transactionId = Math.floor(Math.random() * 0xffff);

  constructor(
    private readonly openSocket: OpenSocket,
    readonly endpoint: Endpoint,
    private readonly observe?: TrafficObserver
  ) {}

  get unanswered(): Unanswered {
    return this.unansweredIn[this.framingName];
  }

  private get framing(): Framing {
    return FRAMING_BY_NAME[this.framingName];
  }

  /** Whether the device may still be freeing the slot of the last connection. */
  get closedJustNow(): boolean {
    return Date.now() - this.closedAt < SLOT_MEMORY_MS;
  }

  /** How much longer replies can be late, going by the last request that was given up. */
  get lateReplyMs(): number {
    return this.gaveUpAt + LATE_REPLY_MS - Date.now();
  }

  get hasHistory(): boolean {
    const isReplyDue = Object.values(this.unansweredIn).some((each) => !each.isEmpty);
    return this.closedJustNow || isReplyDue || this.otherClients.isShared;
  }

  /** The open connection, or else a new one. */
  async open(settings: ChannelSettings, timeoutMs = settings.timeoutMs): Promise<Connection> {
    const { framing = 'tcp' } = settings;
    if (framing !== this.framingName) {
      this.framingName = framing;
    } else if (this.connection?.isOpen) {
      return this.connection;
    }
    await this.close();
    const slotMayBeTaken = this.closedJustNow;
    try {
      return await this.openOnce(settings, timeoutMs);
    } catch (error) {
      if (!isTurnedAway(faultOf(error)) || !slotMayBeTaken) throw error;
      await this.waitForSlot(settings.signal);
      return this.openOnce(settings, settings.timeoutMs);
    }
  }

  async waitForSlot(signal?: AbortSignal): Promise<void> {
    await sleep(SLOT_WAIT_MS, signal);
    // Not before the wait: after a cancel, the next call may meet the same taken slot.
    this.closedAt = -Infinity;
  }

  /** Resolves when the next request may leave. */
  async waitForTurn(settings: ChannelSettings, options: RequestOptions): Promise<void> {
    const { endedAt, restMs: owedMs } = this.lastExchange;
    const restMs = Math.max(owedMs, restOf(settings, options));
    // A clock that was set back must not lengthen the rest.
    const waitMs = Math.min(restMs, endedAt + restMs - Date.now());
    if (waitMs > 0) await sleep(waitMs, settings.signal);
    await this.waitForQuiet(settings, options);
  }

  /** On RS-485, a request that is sent into a late reply garbles both. */
  private async waitForQuiet(settings: ChannelSettings, options: RequestOptions): Promise<void> {
    const { gaveUpAt, framing } = this;
    if (this.wasQuietSinceGivingUp) return;
    const deadline = Date.now() + settings.timeoutMs;
    // A search of units does not wait after each silent one, only after bytes.
    const since = options.keepsConnection ? -Infinity : gaveUpAt;
    for (;;) {
      const quietAt = Math.max(since, this.connection?.lastHeardAt ?? since) + framing.quietMs;
      const waitMs = Math.min(quietAt, deadline) - Date.now();
      if (waitMs <= 0) break;
      await sleep(waitMs, settings.signal);
    }
    this.wasQuietSinceGivingUp = true;
  }

  /** Sends a request once. If it fails, its reply is still watched for. */
  async exchange(
    connection: Connection,
    request: Request,
    settings: ChannelSettings,
    options: RequestOptions
  ): Promise<Answer & { sent: Sent }> {
    const { timeoutMs, signal } = settings;
    const { purpose = settings.purpose ?? 'read' } = options;
    throwIfCancelled(signal);
    const transactionId = (this.transactionId = nextTransaction(this.transactionId));
    const sent = { request, transactionId, bytes: this.framing.encode(request, transactionId) };
    const at = Date.now();
    const report = (outcome: Exchange['outcome']): void =>
      this.report({
        at,
        request,
        outcome,
        purpose: functionOf(request).kind === 'write' ? 'write' : purpose,
        sent: sent.bytes,
        received: Uint8Array.from(connection.received),
      });
    try {
      const answer = await connection.exchange(sent, {
        ...options,
        timeoutMs: options.timeoutMs ?? timeoutMs,
        signal,
      });
      const registers = answer.reply.ok ? answer.reply.value.length : 0;
      this.replyTimes.note(
        { ms: Date.now() - at, registers },
        !this.otherClients.isAnswerContested
      );
      if (!answer.isAmbiguous) this.unanswered.forgetUnit(request.unitId);
      report(answer.reply.ok ? { kind: 'ok' } : answer.reply.problem);
      return { ...answer, sent };
    } catch (error) {
      report(outcomeOf(error));
      // A device that hangs up has dropped the request too.
      if (!(error instanceof ModbusError && connection.wasEndedByPeer)) {
        const { onLateReply, watchMs = onLateReply ? QUEUED_REPLY_MS : LATE_REPLY_MS } = options;
        this.unanswered.add({ ...sent, onLateReply }, watchMs);
        this.gaveUpAt = Date.now();
        this.wasQuietSinceGivingUp = false;
      }
      throw error;
    } finally {
      this.lastExchange = { endedAt: Date.now(), restMs: restOf(settings, options) };
    }
  }

  async close(): Promise<void> {
    await this.connection?.close();
  }

  private report(
    facts: Pick<Exchange, 'at' | 'request' | 'outcome' | 'purpose' | 'sent' | 'received'>
  ): void {
    const durationMs = Math.max(0, Date.now() - facts.at);
    this.observe?.({
      ...this.endpoint,
      ...facts,
      id: ++exchangeCount,
      durationMs,
      framing: this.framingName,
      isShared: this.otherClients.isShared,
      lateReplyAt: this.unanswered.lateReplyAt,
    });
  }

  private async openOnce(settings: ChannelSettings, timeoutMs: number): Promise<Connection> {
    const { pauseMs, signal, purpose = 'read' } = settings;
    throwIfCancelled(signal);
    const decoder = new ReplyDecoder(this.framing, this.unanswered, this.otherClients);
    const connection = new Connection(this.openSocket, this.endpoint, timeoutMs, decoder, () => {
      // A host that hangs up on every newcomer is not freeing a slot of ours.
      if (connection.hasAnswered || !connection.wasEndedByPeer) this.closedAt = Date.now();
    });
    this.connection = connection;
    const facts = { at: Date.now(), request: null, purpose, sent: NO_BYTES, received: NO_BYTES };
    await connection.opened(signal).catch((error: unknown) => {
      this.report({ ...facts, outcome: outcomeOf(error) });
      throw error;
    });
    this.report({ ...facts, outcome: { kind: 'ok' } });
    if (pauseMs) {
      await sleep(pauseMs, signal).catch((error: unknown) => {
        void connection.close();
        throw error;
      });
    }
    return connection;
  }
}

const restOf = (job: Manner, request: Manner): number => request.restMs ?? job.restMs ?? 0;

function outcomeOf(error: unknown): Exchange['outcome'] {
  return error instanceof ModbusError ? error.fault : { kind: 'cancelled' };
}

function isTurnedAway(fault: Fault): boolean {
  return fault.kind === 'connect' && (fault.reason === 'refused' || fault.reason === 'timeout');
}
