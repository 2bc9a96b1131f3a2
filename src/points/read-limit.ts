import { faultOf } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import { MAX_READ_REGISTERS } from '@/modbus/requests';
import type { ReadWords, Table } from '@/modbus/tables';
import { Backoff } from '@/utils/backoff';
import type { Obstacles } from './read-plan';
import { overlaps, sizeOf, type Slot, type Span } from './slot';

/** The longest wait between two retests. */
export const RETEST_AFTER_MS = 30000;

/** A request that the device refused, and what was concluded from it. */
type Refusal = { table: Table; request: Span } & (
  { cause: 'size' } | { cause: 'hole'; hole: Span } | { cause: 'gap'; cut: number }
);

/** The reads that one device refuses. All its readers share them, so each is searched for once. */
export class ReadLimit {
  /** A request size that is known to work. */
  maxCount = MAX_READ_REGISTERS;
  /** The next to be retested comes first. */
  private refusals: Refusal[] = [];
  private readonly retests = new Backoff([4000, 8000, 16000, RETEST_AFTER_MS]);

  obstaclesIn(table: Table): Obstacles {
    const own = this.refusals.filter((refusal) => refusal.table === table);
    return {
      maxCount: this.maxCount,
      maxPointSize: this.maxPointSize,
      holes: own.flatMap((refusal) => (refusal.cause === 'hole' ? [refusal.hole] : [])),
      cuts: own.flatMap((refusal) => (refusal.cause === 'gap' ? [refusal.cut] : [])),
    };
  }

  learn(refusal: Refusal): void {
    this.refusals.push(refusal);
    this.retests.reset();
    this.retests.fail();
  }

  /** `request` is too long, and reads of `workingCount` registers are not. */
  learnSize(table: Table, request: Span, workingCount: number): void {
    if (sizeOf(request) <= this.maxCount) this.maxCount = workingCount;
    this.refusals = this.refusals.filter(({ cause }) => cause !== 'size');
    this.learn({ cause: 'size', table, request });
  }

  /** Makes the next read retest, as when the user refreshes by hand. */
  retestSoon(): void {
    this.retests.reset();
  }

  /**
   * A refusal may be a passing fault or last the night, so it is retested soon, then less often.
   * Repeats the requests that bear on `slots`, forgets those that work and stops at the first that
   * does not. That one goes last, so that a lasting hole hides none behind it.
   */
  async retest(read: ReadWords, slots: readonly Slot[]): Promise<void> {
    if (!this.retests.isDue) return;
    for (const refusal of this.refusals.filter((each) => bearsOn(each, slots))) {
      this.retests.fail();
      const works = await this.worksNow(read, refusal);
      this.refusals = this.refusals.filter((each) => each !== refusal);
      if (!works) return void this.refusals.push(refusal);
      if (refusal.cause === 'size') this.maxCount = MAX_READ_REGISTERS;
      this.retests.reset();
    }
  }

  /** The true limit lies between `maxCount` and this. */
  private get maxPointSize(): number {
    const tooLong = this.refusals.find(({ cause }) => cause === 'size');
    return tooLong ? sizeOf(tooLong.request) - 1 : this.maxCount;
  }

  private async worksNow(read: ReadWords, { cause, table, request }: Refusal): Promise<boolean> {
    const count = cause === 'hole' ? Math.min(sizeOf(request), this.maxPointSize) : sizeOf(request);
    try {
      await read(request.start, count, table, AS_PROBE);
      return true;
    } catch (error) {
      if (faultOf(error).kind === 'connect') throw error;
      return false;
    }
  }
}

function bearsOn(refusal: Refusal, slots: readonly Slot[]): boolean {
  // A gap hides no value, and a retest would cost some devices a timeout or their connection.
  if (refusal.cause !== 'hole') return refusal.cause === 'size';
  return slots.some((slot) => slot.table === refusal.table && overlaps(slot, refusal.hole));
}
