import { faultOf } from '@/modbus/errors';
import type { ModelRef, ReadWords } from './definition';
import { confirmHeader, refusalOf } from './header';
import { sizeOf, type Slot, type Span } from './layout';

/** Bounds the search of one read. A mute refusal costs a timeout, so it weighs more. */
const PATIENCE = 240;
const COST = { stated: 1, mute: 12 };

export interface Findings {
  learnMaxCount(maxCount: number): void;
  holes: Set<number>;
}

/** Halves a refused read until it shows either a size limit or the points that are unreadable. */
export class ObstacleSearch {
  private patience = PATIENCE;

  constructor(
    private readonly read: ReadWords,
    private readonly model: ModelRef,
    private readonly findings: Findings
  ) {}

  /** The words, or null if the device is there but refuses this read. */
  async attempt(span: Span): Promise<number[] | null> {
    try {
      return await this.read(span.start, sizeOf(span));
    } catch (error) {
      const refusal = refusalOf(faultOf(error));
      if (!refusal) throw error;
      // Silence is a refusal only from a device that still answers.
      if (refusal === 'mute') await confirmHeader(this.read, this.model);
      this.patience -= COST[refusal];
      return null;
    }
  }

  /** Resolves to true when it learnt a size limit, which voids the rest of the plan. */
  async narrow(span: Span, layout: readonly Slot[]): Promise<boolean> {
    const slots = layout.filter(({ start, end }) => start < span.end && end > span.start);
    if (sizeOf(span) === 1 || this.patience <= 0) {
      for (const { start, end } of slots) {
        for (let address = start; address < end; address++) this.findings.holes.add(address);
      }
      return false;
    }

    const halves = halve(span, slots);
    let bothWork = true;
    for (const half of halves) {
      if (this.findings.holes.has(half.start)) continue;
      if (await this.attempt(half)) continue;
      bothWork = false;
      if (await this.narrow(half, slots)) return true;
    }
    // One more try, so that a passing fault teaches nothing.
    if (!bothWork || (await this.attempt(span))) return false;
    this.findings.learnMaxCount(Math.max(...halves.map(sizeOf)));
    return true;
  }
}

/** Cuts at the point boundary nearest the middle, since some devices read only whole points. */
function halve({ start, end }: Span, slots: readonly Slot[]): Span[] {
  const middle = Math.floor((start + end) / 2);
  const [cut = middle] = slots
    .map((slot) => slot.start)
    .filter((edge) => edge > start)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return [
    { start, end: cut },
    { start: cut, end },
  ];
}
