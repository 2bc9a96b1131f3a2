import { faultOf } from '@/modbus/errors';
import { decodeSlots, Snapshot, type PointReading } from '@/points/decode';
import { HEADER_WORDS, type ModelDefinition, type ModelRef } from './definition';
import type { ReadWords } from '@/modbus/tables';
import { confirmHeader, ModelMoved, refusalOf } from './header';
import { HoleRetest } from './hole-retest';
import { layOut, spanOf, type Layout } from './layout';
import { sizeOf, type Slot, type Span } from '@/points/slot';
import { ObstacleSearch } from './obstacle-search';
import type { ReadLimit } from '@/points/read-limit';
import { planReads, touchesHole } from '@/points/read-plan';

const MAX_PASSES = 24;
const UNSTEADY_TRIES = 3;
/** Reads in a row that silence may fail before it is searched for a cause. */
const SILENCES_BEFORE_SEARCH = 2;

const keyOf = ({ start, end }: Span): string => `${start}-${end}`;

/** The model's counts or refusals kept changing, so no pass gave a consistent reading. */
export class ModelUnsettled extends Error {
  constructor() {
    super('model unsettled');
  }
}

/** Reads one model of one device, again and again, and remembers which requests work. */
export class ModelReader {
  private readonly holes = new Set<number>();
  private readonly joints = new Set<number>();
  private readonly holeRetest: HoleRetest;
  private readonly counts = new Map<number, number | undefined>();
  private layout: Layout;
  /** Silence after a request of the last good plan is a bad link, unless it goes on. */
  private provenRequests = new Set<string>();
  private silences = 0;

  constructor(
    private readonly model: ModelRef,
    private readonly definition: ModelDefinition | null,
    private readonly limit: ReadLimit,
    /** Narrows the reading to some points. Their scale factors must be among them. */
    private readonly wants: (slot: Slot) => boolean = () => true
  ) {
    this.layout = this.layOut();
    this.holeRetest = new HoleRetest(this.holes, limit);
  }

  async read(read: ReadWords): Promise<PointReading[]> {
    const { model, holes, joints, limit } = this;
    const header = { start: model.address, end: model.address + HEADER_WORDS };
    const search = new ObstacleSearch(read, model, { holes, joints, limit });
    let unsteadyTries = 0;
    await limit.retest(read);
    await this.holeRetest.run(read, this.layout.slots);

    for (let pass = 0; pass < MAX_PASSES; pass++) {
      const { slots, counters } = this.layout;
      const isWhole = pass === 0 && holes.size === 0 && sizeOf(spanOf(model)) <= limit.maxCount;
      const lacksCounts = counters.some(({ start }) => !this.counts.has(start));
      // Requests are cut at point boundaries, and those depend on the counts.
      const countsOnly = lacksCounts && !isWhole;
      const plan = planReads(header, countsOnly ? counters : slots.filter(this.wants), {
        maxCount: limit.maxCount,
        maxPointSize: limit.maxPointSize,
        holes,
        joints,
      });
      const snapshot = await this.fetch(plan, read, search, !(lacksCounts && isWhole));
      if (!snapshot) continue;
      if (this.adoptCounts(snapshot) && !isWhole) continue;

      const readings = decodeSlots(this.layout.slots.filter(this.wants), snapshot);
      const isSteady = readings.every(({ value }) => value.kind !== 'unsteady');
      if (isSteady || ++unsteadyTries === UNSTEADY_TRIES) {
        this.provenRequests = new Set(plan.map(keyOf));
        this.silences = 0;
        if (search.hasSearched) this.holeRetest.clock.restart();
        return readings;
      }
    }
    throw new ModelUnsettled();
  }

  private layOut(): Layout {
    return layOut(this.definition, this.model, (address) => this.counts.get(address));
  }

  /** Whether the counts, and with them the layout, have changed. */
  private adoptCounts(snapshot: Snapshot): boolean {
    const changed = this.layout.counters.filter(
      ({ start }) => !this.counts.has(start) || this.counts.get(start) !== snapshot.wordAt(start)
    );
    for (const { start } of changed) this.counts.set(start, snapshot.wordAt(start));
    if (changed.length > 0) this.layout = this.layOut();
    return changed.length > 0;
  }

  /** Null when the device refused a request and the plan has to be made anew. */
  private async fetch(
    plan: Span[],
    read: ReadWords,
    search: ObstacleSearch,
    mayNarrow: boolean
  ): Promise<Snapshot | null> {
    const snapshot = new Snapshot();
    let isComplete = true;
    for (const span of plan) {
      if (!isComplete && touchesHole(span, this.holes)) continue;
      const words = await this.request(span, read, search);
      if (words) {
        snapshot.add({ start: span.start, words });
        this.checkHeader(snapshot);
      } else {
        isComplete = false;
        if (!mayNarrow || (await search.explain(span, this.layout.slots))) break;
      }
    }
    return isComplete ? snapshot : null;
  }

  private async request(
    span: Span,
    read: ReadWords,
    search: ObstacleSearch
  ): Promise<number[] | null> {
    try {
      return await read(span.start, sizeOf(span));
    } catch (error) {
      const refusal = refusalOf(faultOf(error));
      if (!refusal) throw error;
      const mayBeTheLink = refusal === 'mute' && this.provenRequests.has(keyOf(span));
      if (mayBeTheLink && this.silences++ < SILENCES_BEFORE_SEARCH) throw error;
      await confirmHeader(read, this.model);
      return search.attempt(span);
    }
  }

  private checkHeader(snapshot: Snapshot): void {
    const { address, id, length } = this.model;
    const hasMoved =
      (snapshot.wordAt(address) ?? id) !== id ||
      (snapshot.wordAt(address + 1) ?? length) !== length;
    if (hasMoved) throw new ModelMoved();
  }
}
