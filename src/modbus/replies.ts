import { fail } from '@/utils/result';
import { isGatewayRefusal, type BadReply } from './errors';
import type { Frame, Framing, Sent } from './framing';
import { decodePdu, fits, functionOf, replySize, type Reply } from './functions';
import { isEarlierTransaction } from './mbap';
import { OtherClients } from './other-clients';
import type { Unanswered } from './unanswered';

export interface Answer {
  reply: Reply;
  /** It would fit an abandoned request just as well, so it may be the late reply to that one. */
  isAmbiguous: boolean;
}

/** Finds each request's reply in a stream that also holds late replies, other clients' and junk. */
export class ReplyDecoder {
  private pending: Uint8Array = new Uint8Array();
  private latest?: Sent;
  private awaited?: Sent;
  private oddities = new Set<BadReply>();
  /** What is wrong with a reply that was skipped, though it came from the right unit. */
  private misfit?: BadReply;

  constructor(
    private readonly framing: Framing,
    private readonly unanswered: Unanswered,
    private readonly otherClients = new OtherClients()
  ) {}

  expect(sent: Sent): void {
    // A greeting before the first request is kept, as the sign of another protocol.
    const hasGreeted = !this.latest && this.suspicion() === 'foreign';
    this.oddities = new Set(hasGreeted ? ['foreign'] : []);
    this.pending = new Uint8Array();
    this.misfit = undefined;
    this.latest = this.awaited = sent;
    this.otherClients.noteRequest();
  }

  giveUp(): void {
    this.awaited = undefined;
  }

  /** The awaited request's answer, or null while there is none. */
  push(bytes: Uint8Array): Answer | null {
    const joined = new Uint8Array(this.pending.length + bytes.length);
    joined.set(this.pending);
    joined.set(bytes, this.pending.length);
    this.pending = joined;

    let answer: Answer | null = null;
    while (this.pending.length > 0) {
      if (this.awaited && this.mayBeEcho(this.awaited)) {
        if (this.pending.length < this.awaited.bytes.length) break;
        this.giveUp();
        return { reply: fail({ kind: 'bad-reply', reason: 'echo' }), isAmbiguous: false };
      }
      const frame = this.framing.split(this.pending, this.latest);
      if (frame === null) break;
      if (typeof frame === 'string') this.oddities.add(frame);
      else answer = this.assign(frame) ?? answer;
      this.pending = this.pending.subarray(typeof frame === 'string' ? 1 : frame.size);
    }
    return answer;
  }

  /** What the bytes that came instead of a reply point to, if any came. */
  suspicion(): BadReply | null {
    const { latest, pending, oddities } = this;
    if (latest?.bytes.every((byte, at) => byte === pending[at])) return 'echo';
    if (this.misfit && !this.otherClients.isShared) return this.misfit;
    if (oddities.has('wrong-checksum')) return 'wrong-checksum';
    if (latest && this.framing.startsReply(pending, latest)) return 'wrong-size';
    if (oddities.has('wrong-transaction')) return 'wrong-transaction';
    return oddities.size > 0 || pending.length > 0 ? 'foreign' : null;
  }

  /** Whether the bytes so far are those of the request, and cannot be its reply. */
  private mayBeEcho({ request, bytes }: Sent): boolean {
    const { pending } = this;
    const start = pending.subarray(0, bytes.length);
    if (functionOf(request).kind === 'write' || start.some((byte, at) => byte !== bytes[at])) {
      return false;
    }
    const pdu = pending.subarray(this.framing.headerBytes);
    if (!fits(request, pdu)) return true;
    // The high byte of the address can pass for the byte count of a reply that is shorter.
    const isShorter = this.framing.headerBytes + (replySize(pdu) ?? 0) < bytes.length;
    return isShorter && start.length === bytes.length;
  }

  /**
   * A simple bridge passes on whatever its bus brings under the newest transaction ID, and RTU has
   * no such ID. There, only the unit, the function and the size tell whose reply it is.
   */
  private assign(frame: Frame): Answer | null {
    const { transactionId, unitId, pdu } = frame;
    const { latest, awaited } = this;
    const isNewest = transactionId === null || transactionId === latest?.transactionId;
    const mayBeFrom = ({ request }: Sent): boolean =>
      unitId === request.unitId || this.framing.anonymousUnits.includes(unitId);
    const late = this.unanswered.take(
      (each) =>
        fits(each.request, pdu) &&
        (transactionId === each.transactionId
          ? mayBeFrom(each)
          : (isNewest || !latest) && unitId === each.request.unitId)
    );

    const reply = awaited && isNewest && mayBeFrom(awaited) && decodePdu(awaited.request, pdu);
    const isAnswer = !!reply && fits(awaited.request, pdu);
    // Under any other transaction ID, a reply cannot pass for ours.
    if (!late && (isNewest || !latest)) this.otherClients.noteFrame(frame, isAnswer);

    if (isAnswer) {
      this.giveUp();
      // A gateway that refuses on a unit's behalf keeps track of its requests.
      const isRefusal = !reply.ok && isGatewayRefusal(reply.problem);
      return { reply, isAmbiguous: late !== undefined && !isRefusal };
    }
    if (late) late.onLateReply?.(decodePdu(late.request, pdu));
    else if (reply && !reply.ok && reply.problem.kind === 'bad-reply') {
      // It may be a logger's, with ours still to come.
      this.misfit = reply.problem.reason;
    } else if (
      latest &&
      !isNewest &&
      !isEarlierTransaction(transactionId, latest) &&
      mayBeFrom(latest)
    ) {
      this.oddities.add('wrong-transaction');
    }
    return null;
  }
}
