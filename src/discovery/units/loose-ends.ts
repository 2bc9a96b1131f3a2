import { BASES } from '../identify/probe';
import { SLOWEST_BUS_MS } from '../usual';
import { isSameQuestion, type Question } from './question';

/** The questions on one bus that met silence and may yet get a reply, and those to ask once more. */
export class LooseEnds {
  /** What to ask once more, with the least that each must be waited for. */
  private repeats: (Question & { waitMs: number })[] = [];
  /** Requests whose reply may still come. */
  private awaited: (Question & { until: number; connectionId: number })[] = [];
  /** Requests that met silence while no unit was known, so that they may lie in a queue. */
  private unpaced: Question[] = [];
  /** The latest that those requests can hold a gateway's bus until. */
  private queueEndsAt = 0;
  /** Requests that have had no reply of any kind, early or late. */
  private unheard: Question[] = [];

  /** `listenMs` is how long a reply is waited for in all. */
  constructor(readonly listenMs: number) {}

  get toRepeat(): Question[] {
    return this.repeats.map(({ unitId, landmark }) => ({ unitId, landmark }));
  }

  get isAnyAwaited(): boolean {
    return this.awaited.length > 0;
  }

  /** How much longer a gateway's queue may hold its bus. */
  get queueMs(): number {
    return this.unpaced.length > 0 ? Math.max(0, this.queueEndsAt - Date.now()) : 0;
  }

  isUnheard(question: Question): boolean {
    return this.unheard.some((each) => isSameQuestion(each, question));
  }

  repeatWaitFor(question: Question): number | undefined {
    return this.repeats.find((each) => isSameQuestion(each, question))?.waitMs;
  }

  repeat(questions: readonly Question[], waitMs = 0): void {
    for (const { unitId, landmark } of questions) {
      const due = this.repeats.find((each) => isSameQuestion(each, { unitId, landmark }));
      if (due) due.waitMs = Math.max(due.waitMs, waitMs);
      else this.repeats.push({ unitId, landmark, waitMs });
    }
  }

  /** A reply cannot come once its connection has closed. */
  noteConnection(id: number): void {
    this.repeat(
      this.awaited.filter(({ connectionId }) => connectionId !== id),
      this.listenMs
    );
    this.awaited = this.awaited.filter(
      ({ until, connectionId }) => until > Date.now() && connectionId === id
    );
  }

  /** A unit that has answered needs no other repeat. */
  noteAsked(question: Question, wasAnswered: boolean): void {
    this.repeats = this.repeats.filter((each) =>
      wasAnswered ? each.unitId !== question.unitId : !isSameQuestion(each, question)
    );
  }

  noteSilence(question: Question, askedAt: number, connectionId: number): void {
    this.unheard.push(question);
    const until = askedAt + this.listenMs;
    if (until > Date.now()) this.awaited.push({ ...question, until, connectionId });
  }

  noteUnpaced(question: Question, askedAt: number): void {
    // A failed Connect may have left its request for each base in the queue.
    const startsAt =
      this.unpaced.length > 0 ? this.queueEndsAt : askedAt + BASES.length * SLOWEST_BUS_MS;
    this.queueEndsAt = Math.max(startsAt, askedAt) + SLOWEST_BUS_MS;
    this.unpaced.push(question);
  }

  noteQueueEmpty(): void {
    this.unpaced = [];
  }

  noteHeard(question: Question): void {
    this.awaited = this.awaited.filter(({ unitId }) => unitId !== question.unitId);
    this.unheard = this.unheard.filter((each) => !isSameQuestion(each, question));
  }

  /** A gateway works off its queue in order. */
  noteLateRefusal({ unitId }: Question): void {
    this.unpaced.splice(0, this.unpaced.findIndex((each) => each.unitId === unitId) + 1);
  }

  noteLateAnswer(question: Question, waitMs: number): void {
    // A bridge does not say which of a unit's requests a reply belongs to.
    const others = this.unheard.filter(({ unitId }) => unitId === question.unitId);
    this.repeat([question, ...others], waitMs + this.queueMs);
    // The queue that held this reply up may have overflowed and lost other requests.
    this.repeat(this.unpaced.splice(0));
  }
}
