import type { Sent } from './framing';
import type { Reply } from './functions';

/** The longest timeout that can be set: a device that takes longer cannot be used at all. */
export const LATE_REPLY_MS = 10000;

export interface Abandoned extends Sent {
  expiresAt: number;
  onLateReply?(reply: Reply): void;
}

/** The requests to one endpoint whose replies may still come, on this connection or a later one. */
export class Unanswered {
  private requests: Abandoned[] = [];

  get isEmpty(): boolean {
    return this.current().length === 0;
  }

  add(request: Abandoned): void {
    this.requests = [...this.current(), request];
  }

  /** Removes the oldest request that `isAnswered`, since a bus answers in order. */
  take(isAnswered: (request: Abandoned) => boolean): Abandoned | undefined {
    const found = this.current().find(isAnswered);
    if (found) this.requests = this.requests.filter((each) => each !== found);
    return found;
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
