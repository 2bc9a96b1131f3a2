import type { ReadWords } from '@/modbus/tables';
import type { Slot, Span } from '@/points/slot';
import type { ReadLimit } from '@/points/read-limit';
import { touchesHole } from '@/points/read-plan';
import { RetestClock, worksNow } from '@/points/retest';

/** Gives a model's holes another try now and then, at the cost of one refused request at most. */
export class HoleRetest {
  readonly clock = new RetestClock();
  /** Where the next retest begins, so that a lasting hole hides none behind it. */
  private resumeAt = 0;

  constructor(
    private readonly holes: Set<number>,
    private readonly limit: ReadLimit
  ) {}

  async run(read: ReadWords, slots: readonly Slot[]): Promise<void> {
    const { holes, limit } = this;
    if (holes.size === 0 || !this.clock.takeTurn()) return;
    const unread = slots.filter((slot) => touchesHole(slot, holes));
    const ahead = unread.filter(({ start }) => start >= this.resumeAt);
    let waiting = ahead.length > 0 ? ahead : unread;
    this.resumeAt = 0;

    for (let batch = 1; waiting[0]; batch *= 2) {
      const { start, end } = joinRun(waiting[0], waiting.slice(1, batch), limit.maxCount);
      if (!(await worksNow(read, { start, end: Math.min(end, start + limit.maxPointSize) }))) {
        this.resumeAt = end === waiting[0].end ? end : start;
        return;
      }
      for (let address = start; address < end; address++) holes.delete(address);
      waiting = waiting.filter((slot) => slot.start >= end);
      this.clock.restart();
    }
  }
}

/** `first` with as many of the `following` spans as adjoin it and fit one request. */
function joinRun(first: Span, following: readonly Span[], maxCount: number): Span {
  let { end } = first;
  for (const next of following) {
    if (next.start !== end || next.end - first.start > maxCount) break;
    end = next.end;
  }
  return { start: first.start, end };
}
