import { faultOf } from '@/modbus/errors';
import type { ModelRef } from './definition';
import type { ReadWords } from '@/modbus/tables';
import { confirmHeader, refusalOf } from './header';
import { JointSearch } from './joint-search';
import { sizeOf, type Slot, type Span } from '@/points/slot';
import { spanOf } from './layout';
import type { ReadLimit } from '@/points/read-limit';

/** Bounds the search of one read. A mute refusal costs a timeout, so it weighs more. */
const PATIENCE = 240;
const COST = { stated: 1, mute: 12 };

export interface Findings {
  limit: ReadLimit;
  holes: Set<number>;
  joints: Set<number>;
}

/** Halves a refused read until it shows either a size limit or the points that are unreadable. */
export class ObstacleSearch {
  private patience = PATIENCE;
  private hasMetSilence = false;
  private readonly jointSearch: JointSearch;

  constructor(
    private readonly read: ReadWords,
    private readonly model: ModelRef,
    private readonly findings: Findings
  ) {
    this.jointSearch = new JointSearch(read, spanOf(model).end, findings.joints);
  }

  get hasSearched(): boolean {
    return this.patience < PATIENCE;
  }

  /** The words, or null if the device is there but refuses this read. */
  async attempt(span: Span): Promise<number[] | null> {
    try {
      return await this.read(span.start, sizeOf(span));
    } catch (error) {
      const refusal = refusalOf(faultOf(error));
      if (!refusal) throw error;
      // Silence is a refusal only from a device that still answers.
      if (refusal === 'mute') await confirmHeader(this.read, this.model);
      this.hasMetSilence ||= refusal === 'mute';
      this.patience -= COST[refusal];
      return null;
    }
  }

  /** Finds out why a planned read was refused. Resolves to true when that voids the plan. */
  async explain(span: Span, layout: readonly Slot[]): Promise<boolean> {
    if (this.patience > 0) return this.narrow(span, layout);
    // A stated length far beyond the map would else cost hundreds of further refusals.
    this.markHoles(within({ start: span.start, end: spanOf(this.model).end }, layout));
    return true;
  }

  private async narrow(span: Span, layout: readonly Slot[]): Promise<boolean> {
    const { holes, joints, limit } = this.findings;
    const slots = within(span, layout);
    if (sizeOf(span) === 1 || this.patience <= 0) {
      this.markHoles(slots);
      return false;
    }
    if (!this.hasMetSilence && (await this.jointSearch.moveEnd(span, slots))) return true;

    const halves = halve(span, slots, joints);
    let bothWork = true;
    for (const half of halves) {
      if (holes.has(half.start)) continue;
      if (await this.attempt(half)) continue;
      bothWork = false;
      if (await this.narrow(half, slots)) return true;
    }
    // One more try, so that a passing fault teaches nothing.
    if (!bothWork || (await this.attempt(span))) return false;
    limit.learn(span, Math.max(...halves.map(sizeOf)));
    return true;
  }

  private markHoles(slots: readonly Slot[]): void {
    for (const { start, end } of slots) {
      for (let address = start; address < end; address++) this.findings.holes.add(address);
    }
  }
}

function within(span: Span, slots: readonly Slot[]): Slot[] {
  return slots.filter(({ start, end }) => start < span.end && end > span.start);
}

/** Cuts at the point boundary nearest the middle, since some devices read only whole points. */
function halve({ start, end }: Span, slots: readonly Slot[], joints: ReadonlySet<number>): Span[] {
  const middle = Math.floor((start + end) / 2);
  const [cut = middle] = slots
    .map((slot) => slot.start)
    .filter((edge) => edge > start && !joints.has(edge))
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return [
    { start, end: cut },
    { start: cut, end },
  ];
}
