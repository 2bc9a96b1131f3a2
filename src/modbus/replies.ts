import { fail, ok, type Result } from '@/utils/result';
import type { BadReply, Fault } from './errors';
import { bytesToWords, FUNCTION, HEADER_BYTES, isRead, readsBits } from './requests';
import type { ReadRequest, Request } from './requests';

/** Registers, or bits as 0 and 1; empty for a write. */
export type Reply = Result<number[], Fault>;

const EXCEPTION_FLAG = 0x80;
const SHORTEST_REPLY = HEADER_BYTES + 2;
const ACKNOWLEDGEMENT_BYTES = HEADER_BYTES + 5;
const KNOWN_FUNCTIONS: readonly number[] = Object.values(FUNCTION);

const bad = (reason: BadReply): Reply => fail({ kind: 'bad-reply', reason });

/** Sizes a reply by its function and byte count, since devices get the MBAP length wrong. */
function replySize(functionCode: number, byteCount: number): number | null {
  if (!KNOWN_FUNCTIONS.includes(functionCode & ~EXCEPTION_FLAG)) return null;
  if (functionCode & EXCEPTION_FLAG) return SHORTEST_REPLY;
  return functionCode <= FUNCTION.readInput ? SHORTEST_REPLY + byteCount : ACKNOWLEDGEMENT_BYTES;
}

function unpackBits(bytes: Uint8Array, count: number): number[] {
  return Array.from({ length: count }, (_, bit) => ((bytes[bit >> 3] ?? 0) >> (bit & 7)) & 1);
}

/** Finds one request's reply in a stream that may also hold old replies and junk. */
export class ReplyDecoder {
  private pending: Uint8Array = new Uint8Array();
  private sawJunk = false;
  private sawUnknownTransaction = false;

  constructor(
    private readonly request: Request,
    private readonly sent: Uint8Array,
    private readonly earlierTransactions: readonly number[]
  ) {}

  /** The reply, or null while more bytes are needed. */
  push(bytes: Uint8Array): Reply | null {
    const joined = new Uint8Array(this.pending.length + bytes.length);
    joined.set(this.pending);
    joined.set(bytes, this.pending.length);
    this.pending = joined;

    while (this.pending.length >= SHORTEST_REPLY) {
      if (this.startsReply()) return this.judge();
      const size = this.otherReplySize();
      if (size === null) this.sawJunk = true;
      else if (size > this.pending.length) break;
      this.pending = this.pending.subarray(size ?? 1);
    }
    return null;
  }

  /** What the bytes that came instead of a reply point to, if any came. */
  suspicion(): BadReply | null {
    if (this.matchesSent(0, this.sent.length)) return 'echo';
    if (this.matchesSent(0, 4)) return 'wrong-size';
    if (this.sawUnknownTransaction) return 'wrong-transaction';
    return this.sawJunk || this.pending.length > 0 ? 'foreign' : null;
  }

  private byte(offset: number): number {
    return this.pending[offset] ?? 0;
  }

  private word(offset: number): number {
    return (this.byte(offset) << 8) | this.byte(offset + 1);
  }

  private matchesSent(start: number, end: number): boolean {
    for (let offset = start; offset < end; offset++) {
      if (this.pending[offset] !== this.sent[offset]) return false;
    }
    return true;
  }

  /** Junk can hold the transaction ID by chance, so the rest has to look like a reply too. */
  private startsReply(): boolean {
    if (!this.matchesSent(0, 4)) return false;
    const isOwnFunction = (this.byte(7) & ~EXCEPTION_FLAG) === FUNCTION[this.request.call];
    return isOwnFunction || replySize(this.byte(7), this.byte(8)) === this.word(4) + 6;
  }

  /** Another reply is skipped whole, so that its data is never mistaken for a header. */
  private otherReplySize(): number | null {
    const size = this.word(2) === 0 ? replySize(this.byte(7), this.byte(8)) : null;
    if (size === null || this.earlierTransactions.includes(this.word(0))) return size;
    if (this.word(4) !== size - 6) return null;
    this.sawUnknownTransaction = true;
    return size;
  }

  /** The unit ID is not compared: some devices answer as unit 0 or 255. */
  private judge(): Reply | null {
    const functionCode = FUNCTION[this.request.call];
    if (this.byte(7) === (functionCode | EXCEPTION_FLAG)) {
      return fail({ kind: 'exception', code: this.byte(8) });
    }
    if (this.byte(7) !== functionCode) return bad('wrong-function');
    if (isRead(this.request)) return this.judgeRead(this.request);
    if (this.pending.length < ACKNOWLEDGEMENT_BYTES) return null;
    return this.matchesSent(8, ACKNOWLEDGEMENT_BYTES) ? ok([]) : bad('wrong-acknowledgement');
  }

  private judgeRead(request: ReadRequest): Reply | null {
    const byteCount = readsBits(request) ? Math.ceil(request.count / 8) : request.count * 2;
    if (this.byte(8) !== byteCount) {
      if (!this.matchesSent(0, Math.min(this.pending.length, this.sent.length))) {
        return bad('wrong-size');
      }
      return this.pending.length < this.sent.length ? null : bad('echo');
    }
    const data = this.pending.subarray(SHORTEST_REPLY, SHORTEST_REPLY + byteCount);
    if (data.length < byteCount) return null;
    // In an echo, the high byte of the address can pass for the byte count of a shorter reply.
    const isShorter = SHORTEST_REPLY + byteCount < this.sent.length;
    if (isShorter && this.matchesSent(0, this.sent.length)) return bad('echo');
    return ok(readsBits(request) ? unpackBits(data, request.count) : bytesToWords(data));
  }
}
