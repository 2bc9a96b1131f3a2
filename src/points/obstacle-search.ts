import { faultOf } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import type { ReadWords, Table } from '@/modbus/tables';
import type { ReadLimit } from './read-limit';
import { touchesHole } from './read-plan';
import { refusalOf } from './refusal';
import { overlaps, sizeOf, type Span } from './slot';

/** Bounds the search of one read. A mute refusal costs a timeout, so it weighs more. */
const BUDGET = 240;
const COST = { stated: 1, mute: 12 };

export interface SearchArea {
  table: Table;
  /** Every known point, by address, wanted or not. What lies between them is a gap. */
  layout: readonly Span[];
  /** Throws unless the device still answers. */
  checkDevice(): Promise<void>;
  /** Where more faults count as refusals than usual. */
  refusalOf?: typeof refusalOf;
}

/** The place between two points: nothing but a gap, if anything, lies from `start` to `end`. */
type Boundary = Span;

/** Halves a refused read until it shows a size limit, a refused gap or the unreadable points. */
export class ObstacleSearch {
  private budget = BUDGET;

  constructor(
    private readonly read: ReadWords,
    private readonly limit: ReadLimit,
    private readonly area: SearchArea
  ) {}

  /** The words, or null if the device is there but refuses this read. */
  async attempt(span: Span): Promise<number[] | null> {
    try {
      return await this.read(span.start, sizeOf(span), this.area.table, AS_PROBE);
    } catch (error) {
      const refusal = (this.area.refusalOf ?? refusalOf)(faultOf(error));
      if (!refusal) throw error;
      // Silence is a refusal only from a device that still answers.
      if (refusal === 'mute') await this.area.checkDevice();
      this.budget -= COST[refusal];
      return null;
    }
  }

  isInHole(span: Span): boolean {
    return touchesHole(span, this.limit.obstaclesIn(this.area.table).holes);
  }

  /** Finds out why a read was refused. Resolves to true for a size limit, which voids the plan. */
  async explain(span: Span): Promise<boolean> {
    const { table, layout } = this.area;
    const points = layout.filter((point) => overlaps(point, span));
    if (sizeOf(span) === 1 || this.budget <= 0) {
      this.conclude(span, points);
      return false;
    }
    const boundary = middleOf(span, points);
    const halves = [
      { start: span.start, end: boundary.start },
      { start: boundary.end, end: span.end },
    ];
    let bothWork = true;
    for (const half of halves) {
      if (this.isInHole({ start: half.start, end: half.start + 1 })) bothWork = false;
      else if (!(await this.attempt(half))) {
        bothWork = false;
        if (await this.explain(half)) return true;
      }
    }
    // One more try, so that a passing fault teaches nothing.
    if (!bothWork || (await this.attempt(span))) return false;
    if (sizeOf(boundary) > 0) {
      this.limit.learn({ cause: 'gap', table, request: span, cut: boundary.start });
      return false;
    }
    this.limit.learnSize(table, span, Math.max(...halves.map(sizeOf)));
    return true;
  }

  /** Blames a refused read's gaps, or else its points, without a further request. */
  private conclude(span: Span, points: readonly Span[]): void {
    const { table, layout } = this.area;
    const gaps = gapsOf(points);
    for (const gap of gaps)
      this.limit.learn({ cause: 'gap', table, request: span, cut: gap.start });
    const [first] = points;
    if (gaps.length > 0 || !first) return;
    // A model whose stated length lies far beyond the map would cost hundreds of refusals.
    const rest = layout.filter(({ start }) => start >= first.start);
    const runEnd = gapsOf(rest)[0]?.start ?? rest.at(-1)?.end ?? first.end;
    const hole = { start: first.start, end: sizeOf(span) === 1 ? first.end : runEnd };
    this.limit.learn({ cause: 'hole', table, request: first, hole });
  }
}

function boundariesOf(points: readonly Span[]): Boundary[] {
  const boundaries: Boundary[] = [];
  let reached: number | undefined;
  for (const { start, end } of points) {
    if (reached !== undefined && start >= reached) boundaries.push({ start: reached, end: start });
    reached = Math.max(reached ?? end, end);
  }
  return boundaries;
}

const gapsOf = (points: readonly Span[]): Span[] =>
  boundariesOf(points).filter((boundary) => sizeOf(boundary) > 0);

/** Gaps are the likeliest cause, so they come first. Some devices read only whole points. */
function middleOf({ start, end }: Span, points: readonly Span[]): Boundary {
  const middle = Math.floor((start + end) / 2);
  const gaps = gapsOf(points);
  const [nearest] = (gaps.length > 0 ? gaps : boundariesOf(points)).sort(
    (a, b) => Math.abs(a.start - middle) - Math.abs(b.start - middle)
  );
  return nearest ?? { start: middle, end: middle };
}
