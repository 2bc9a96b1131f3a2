import { faultOf } from '@/modbus/errors';
import { MAX_READ_REGISTERS } from '@/modbus/requests';
import type { ReadWords } from '@/modbus/tables';
import { decodeSlot, Snapshot, type PointReading } from '@/points/decode';
import { Fetcher, ReadUnsettled } from '@/points/fetcher';
import type { ReadLimit } from '@/points/read-limit';
import { planReads } from '@/points/read-plan';
import { refusalOf } from '@/points/refusal';
import { RAW_WORD, sizeOf, slotAt, type Slot } from '@/points/slot';
import type { ModelDefinition, ModelRef } from './definition';
import { fitting } from './fit';
import { confirmHeader, ModelMoved } from './header';
import { layOut, spanOf, type Layout } from './layout';

const MAX_PASSES = 8;
const UNSTEADY_TRIES = 3;

interface Selection extends Layout {
  /** The points to give. */
  wanted: Slot[];
  /** Those, and the header, counts and scale factors that they depend on. */
  needed: Slot[];
}

/** Reads one model of one device, again and again. Every read checks the model's header. */
export class ModelReader {
  private readonly header: Slot[];
  private readonly fetcher: Fetcher;
  private readonly counts = new Map<number, number | undefined>();
  private selection: Selection;

  constructor(
    private readonly model: ModelRef,
    private readonly definition: ModelDefinition | null,
    private readonly limit: ReadLimit,
    /** Narrows the reading to the points with these names or paths. */
    private readonly only?: readonly string[]
  ) {
    this.header = [0, 1].map((offset) => slotAt('holding', model.address + offset, RAW_WORD));
    this.fetcher = new Fetcher(limit);
    this.selection = this.select();
  }

  async read(read: ReadWords): Promise<PointReading[]> {
    await this.limit.retest(read, this.selection.needed);
    let unsteadyTries = 0;
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      const { counters, needed } = this.selection;
      // Requests are cut at point boundaries, and those depend on the counts.
      const lacksCounts = counters.some(({ start }) => !this.counts.has(start));
      const whole = lacksCounts ? await this.fetchWhole(read) : null;
      const snapshot =
        whole ?? (await this.fetch(read, lacksCounts ? [...this.header, ...counters] : needed));
      await this.checkHeader(read, snapshot);
      if (this.adoptCounts(snapshot) && !whole) continue;

      const readings = this.selection.wanted.map((slot) => decodeSlot(slot, snapshot));
      const isSteady = readings.every(({ value }) => value.kind !== 'unsteady');
      if (isSteady || ++unsteadyTries === UNSTEADY_TRIES) return readings;
    }
    throw new ReadUnsettled();
  }

  private select(): Selection {
    const { definition, model, only } = this;
    const layout = layOut(fitting(definition, model), model, (address) => this.counts.get(address));
    const chosen = layout.slots.filter(
      ({ path, point }) => !only || only.includes(path) || only.includes(point.name)
    );
    const factorAddresses = new Set(chosen.map(({ sfAddress }) => sfAddress));
    const factors = layout.slots.filter(({ start }) => factorAddresses.has(start));
    const body = [...new Set([...layout.counters, ...chosen, ...factors])];
    // The float meters are one register too long for a request. Their length alone shows a move.
    const end = body.reduce((last, slot) => Math.max(last, slot.end), 0);
    const header = this.header.slice(
      only && end - model.address === MAX_READ_REGISTERS + 1 ? 1 : 0
    );
    return {
      ...layout,
      wanted: chosen.filter(({ point }) => point.type !== 'pad'),
      needed: [...header, ...body],
    };
  }

  /** Whether the counts, and with them the layout, have changed. */
  private adoptCounts(snapshot: Snapshot): boolean {
    const changed = this.selection.counters.filter(
      ({ start }) => !this.counts.has(start) || this.counts.get(start) !== snapshot.wordAt(start)
    );
    for (const { start } of changed) this.counts.set(start, snapshot.wordAt(start));
    if (changed.length > 0) this.selection = this.select();
    return changed.length > 0;
  }

  private fetch(read: ReadWords, slots: readonly Slot[]): Promise<Snapshot> {
    return this.fetcher.fetch(read, slots, {
      table: 'holding',
      layout: [...this.header, ...this.selection.slots],
      checkDevice: () => confirmHeader(read, this.model),
    });
  }

  /** A model that fits one request needs no counts first. Null where it does not, or is refused. */
  private async fetchWhole(read: ReadWords): Promise<Snapshot | null> {
    const span = spanOf(this.model);
    const slots = [...this.header, ...this.selection.slots];
    const [first] = planReads(slots, this.limit.obstaclesIn('holding'));
    if (!first || sizeOf(first) < sizeOf(span)) return null;
    try {
      const snapshot = new Snapshot();
      snapshot.add({ start: span.start, words: await read(span.start, sizeOf(span)) });
      return snapshot;
    } catch (error) {
      if (!refusalOf(faultOf(error))) throw error;
      return null;
    }
  }

  private async checkHeader(read: ReadWords, snapshot: Snapshot): Promise<void> {
    const { id, length } = this.model;
    const expected = [id, length];
    const found = this.header.map((slot, index) =>
      this.selection.needed.includes(slot) ? snapshot.wordAt(slot.start) : expected[index]
    );
    if (found.includes(undefined)) await confirmHeader(read, this.model);
    else if (found.some((word, index) => word !== expected[index])) throw new ModelMoved();
  }
}
