import type { ReadWords } from '@/modbus/tables';
import { RAW_WORD, type Slot, type Span } from '@/points/slot';
import { worksNow } from '@/points/retest';

/** The longest undefined point that is looked for, in registers. */
const LONGEST_POINT = 32;
const MAX_REQUESTS = 160;
const MAX_FINDS = 12;

/** Finds where undefined points begin, on a device that gives only whole points. */
export class JointSearch {
  private requestsLeft = MAX_REQUESTS;
  private findsLeft = MAX_FINDS;
  private readonly searched = new Set<string>();

  constructor(
    private readonly read: ReadWords,
    private readonly modelEnd: number,
    private readonly joints: Set<number>
  ) {}

  /** Whether a refused read works when it ends a little sooner. If so, notes the joints. */
  async moveEnd({ start, end }: Span, slots: readonly Slot[]): Promise<boolean> {
    const firstRaw = slots.find(({ point }) => point === RAW_WORD)?.start;
    const key = `${start}-${end}`;
    if (firstRaw === undefined || this.findsLeft === 0 || this.searched.has(key)) return false;
    this.searched.add(key);
    if (await this.isBoundary(end)) return false;

    const earliest = Math.max(start + 1, firstRaw, end - LONGEST_POINT);
    for (let cut = end - 1; cut >= earliest; cut--) {
      if (!(await this.works(start, cut))) continue;
      for (let address = cut + 1; address <= end; address++) this.joints.add(address);
      this.findsLeft--;
      return true;
    }
    return false;
  }

  private async isBoundary(address: number): Promise<boolean> {
    if (address === this.modelEnd || (await this.works(address, address + 1))) return true;
    return address + 2 <= this.modelEnd && this.works(address, address + 2);
  }

  private async works(start: number, end: number): Promise<boolean> {
    return this.requestsLeft-- > 0 && worksNow(this.read, { start, end });
  }
}
