import { MAX_READ_REGISTERS } from '@/modbus/requests';
import type { ReadWords } from '@/modbus/tables';
import { sizeOf, type Span } from './slot';
import { RetestClock, worksNow } from './retest';

/** What has been learnt about one device, shared by the readers of its models. */
export class ReadLimit {
  maxCount = MAX_READ_REGISTERS;
  /** The last request that was refused for its size. */
  private refused: Span | null = null;
  private readonly clock = new RetestClock();

  /** The true limit lies between `maxCount` and this. */
  get maxPointSize(): number {
    return this.refused ? sizeOf(this.refused) - 1 : this.maxCount;
  }

  learn(refused: Span, workingCount: number): void {
    if (sizeOf(refused) <= this.maxCount) this.maxCount = workingCount;
    this.refused = refused;
    this.clock.restart();
  }

  /** Now and then repeats the refused request, and forgets the limit if it works. */
  async retest(read: ReadWords): Promise<void> {
    if (!this.refused || !this.clock.takeTurn()) return;
    if (!(await worksNow(read, this.refused))) return;
    this.maxCount = MAX_READ_REGISTERS;
    this.refused = null;
  }
}
