import type { Sent } from './framing';
import type { Reply } from './functions';

/** How long a reply is watched for after its request was given up: the longest timeout there is. */
export const LATE_REPLY_MS = 10000;
/** A bus that takes 3 s for each request can hold a reply in its queue for this long. */
export const QUEUED_REPLY_MS = 30000;

export interface Abandoned extends Sent {
  expiresAt: number;
  onLateReply?(reply: Reply): void;
}

/** The requests to one endpoint whose replies may still come, on this connection or a later one. */
export class Unanswered {
  /** When the latest of their replies came. */
  lateReplyAt: number | null = null;
  private requests: Abandoned[] = [];

  get isEmpty(): boolean {
    return this.current().length === 0;
  }

  hasUnit(unitId: number): boolean {
    return this.current().some(({ request }) => request.unitId === unitId);
  }

  add(request: Omit<Abandoned, 'expiresAt'>, forMs: number): void {
    this.requests = [...this.current(), { ...request, expiresAt: Date.now() + forMs }];
  }

  /** Removes the oldest request that `isAnswered`, since a bus answers in order. */
  take(isAnswered: (request: Abandoned) => boolean): Abandoned | undefined {
    const candidates = this.current().filter(isAnswered);
    const [found] = candidates;
    if (!found) return undefined;
    this.lateReplyAt = Date.now();
    // The bus may be working off a queue, and then the others take longer than any one request.
    const expiresAt = Date.now() + QUEUED_REPLY_MS;
    this.requests = this.current().flatMap((each) =>
      each === found ? [] : { ...each, expiresAt }
    );
    // Where it could be the reply to several, whoever listens for one of them is told.
    const tellAll = (reply: Reply): void => candidates.forEach((each) => each.onLateReply?.(reply));
    return { ...found, onLateReply: tellAll };
  }

  /** Once a unit has answered a later request, it will not answer these. */
  forgetUnit(unitId: number): void {
    this.requests = this.requests.filter(({ request }) => request.unitId !== unitId);
  }

  private current(): Abandoned[] {
    const now = Date.now();
    return this.requests.filter(({ expiresAt }) => expiresAt > now);
  }
}
