import { faultOf } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import { sizeOf, type Span } from './slot';

const FIRST_RETEST_MS = 4000;
/** The longest that a refusal is believed. */
export const RETEST_AFTER_MS = 30000;

/** A refusal may be a passing fault or last the night, so it is retested soon, then less often. */
export class RetestClock {
  private startedAt = 0;
  private waitMs = FIRST_RETEST_MS;

  restart(): void {
    this.startedAt = Date.now();
    this.waitMs = FIRST_RETEST_MS;
  }

  /** True once for each retest that is due. */
  takeTurn(): boolean {
    // A clock that was set back must not put the retest off.
    if (Math.abs(Date.now() - this.startedAt) < this.waitMs) return false;
    this.startedAt = Date.now();
    this.waitMs = Math.min(this.waitMs * 2, RETEST_AFTER_MS);
    return true;
  }
}

/** Repeats a request that was refused before. */
export async function worksNow(read: ReadWords, span: Span): Promise<boolean> {
  try {
    await read(span.start, sizeOf(span));
    return true;
  } catch (error) {
    if (faultOf(error).kind === 'connect') throw error;
    return false;
  }
}
