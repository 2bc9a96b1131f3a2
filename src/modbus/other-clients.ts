import { cancellable } from '@/utils/async';
import type { Frame } from './framing';

/** Most loggers poll at least this often. */
const MEMORY_MS = 5 * 60 * 1000;

/** All that tells one reply from another on a bridge that keeps no track of requests. */
const shapeOf = ({ unitId, pdu }: Frame): string => `${unitId} ${pdu[0]} ${pdu.length}`;

const isCopy = (a: Frame, b: Frame): boolean =>
  shapeOf(a) === shapeOf(b) && a.pdu.every((byte, at) => byte === b.pdu[at]);

/**
 * What one endpoint has passed on of its other clients' replies, as a simple or RTU bridge does.
 * A request has one reply, so any second one shows such a client.
 */
export class OtherClients {
  /** Rises with each reply that nobody here asked for. */
  surplus = 0;
  /** Whether a second reply has come that would do as well as the latest answer. */
  isAnswerRivalled = false;
  private heardAt = -Infinity;
  private readonly shapes = new Set<string>();
  private hasAsked = false;
  private first?: Frame;
  private answer?: Frame;
  private onRival?: () => void;

  get isShared(): boolean {
    return Date.now() - this.heardAt < MEMORY_MS;
  }

  /** Whether another client gets replies of the latest answer's unit, function and size. */
  get isAnswerContested(): boolean {
    return this.answer !== undefined && this.shapes.has(shapeOf(this.answer));
  }

  noteRequest(): void {
    this.hasAsked = true;
    this.first = this.answer = undefined;
    this.isAnswerRivalled = false;
  }

  /** Any frame but the late reply to an earlier request. `isAnswer` if it was taken as the reply. */
  noteFrame(frame: Frame, isAnswer: boolean): void {
    const { answer } = this;
    const first = (this.first ??= frame);
    if (isAnswer) this.answer = frame;
    // Some devices send a reply twice.
    const isDoubled = frame !== first && isCopy(frame, first);
    if (this.hasAsked && (frame === first || (isDoubled && !this.isShared))) return;

    if (!this.isShared) this.shapes.clear();
    if (!isDoubled) this.heardAt = Date.now();
    this.surplus++;
    for (const each of [first, frame]) if (each !== this.answer) this.shapes.add(shapeOf(each));
    // Of an exception and a value for one function, either can be ours.
    const isException = [answer, frame].some((each) => each?.pdu.length === 2);
    if (answer?.unitId === frame.unitId && (isException || shapeOf(answer) === shapeOf(frame))) {
      this.isAnswerRivalled = true;
      this.onRival?.();
    }
  }

  /** Waits for `ms`, or until the latest answer has a rival. */
  async listen(ms: number, signal?: AbortSignal): Promise<void> {
    if (ms <= 0 || this.isAnswerRivalled) return;
    await cancellable<void>(signal, ({ resolve }) => {
      const timer = setTimeout(resolve, ms);
      this.onRival = resolve;
      return () => {
        clearTimeout(timer);
        this.onRival = undefined;
      };
    });
  }
}
