import { EXCEPTION, faultOf, isException } from '@/modbus/errors';
import { TABLES, type ReadWords, type RegisterRange } from '@/modbus/tables';
import { decodeSlot, Snapshot, type PointReading } from './decode';
import { Fetcher } from './fetcher';
import type { ReadLimit } from './read-limit';
import { refusalOf } from './refusal';
import { sizeOf, type Slot } from './slot';
import type { PointReader, PointSource } from './source';

export interface SlotSourceOptions {
  /** The most registers that the maker allows in one request. */
  maxCount?: number;
  /** No request leaves the block that it starts in. */
  blocks?: readonly RegisterRange[];
}

const { busy, illegalFunction, illegalAddress, illegalValue } = EXCEPTION;

/** A block that stays busy, as that of a missing battery can, must not hide those that answer. */
const blockRefusalOf: typeof refusalOf = (fault) =>
  isException(fault, busy) ? 'mute' : refusalOf(fault);

class SlotReader implements PointReader {
  private readonly tables;
  /** Points that can show that the device still answers. The last that did comes first. */
  private witnesses: Slot[];

  constructor(
    private readonly slots: readonly Slot[],
    private readonly limit: ReadLimit,
    { maxCount, blocks = [] }: SlotSourceOptions
  ) {
    this.tables = TABLES.map((table) => {
      const cuts = blocks.flatMap((block) =>
        block.table === table ? [block.address, block.address + block.count] : []
      );
      const layout = slots.filter((slot) => slot.table === table);
      layout.sort((a, b) => a.start - b.start || a.end - b.end);
      return { table, layout, fetcher: new Fetcher(limit, { maxCount, cuts }) };
    });
    const spread = new Set([0, slots.length - 1, Math.floor(slots.length / 2)]);
    this.witnesses = [...spread].flatMap((index) => slots[index] ?? []);
  }

  async read(read: ReadWords): Promise<PointReading[]> {
    await this.limit.retest(read, this.slots);
    const checkDevice = (): Promise<void> => this.checkDevice(read);
    const snapshots = new Map<string, Snapshot>();
    for (const { table, layout, fetcher } of this.tables) {
      const area = { table, layout, checkDevice, refusalOf: blockRefusalOf };
      snapshots.set(table, await fetcher.fetch(read, layout, area));
    }
    // Where every point is in a hole nothing was asked, and a dead device would pass for live.
    const readings = this.slots.map((slot) =>
      decodeSlot(slot, snapshots.get(slot.table) ?? new Snapshot())
    );
    if (readings.every(({ words }) => !words)) await checkDevice();
    return readings;
  }

  /** There is no header to ask for, so any point's words or a plain "no such register" will do. */
  private async checkDevice(read: ReadWords): Promise<void> {
    for (const [index, slot] of this.witnesses.entries()) {
      try {
        await read(slot.start, Math.min(sizeOf(slot), this.limit.maxCount), slot.table);
      } catch (error) {
        const fault = faultOf(error);
        if (!isException(fault, illegalFunction, illegalAddress, illegalValue)) {
          if (!blockRefusalOf(fault) || index === this.witnesses.length - 1) throw error;
          continue;
        }
      }
      this.witnesses = [slot, ...this.witnesses.filter((other) => other !== slot)];
      return;
    }
  }
}

/**
 * Points at fixed addresses in any tables, as in a register map, read in the order given. A request
 * bridges the gaps between them until the device refuses one. A refused point spoils no other.
 */
export function slotSource(
  key: string,
  slots: readonly Slot[],
  options: SlotSourceOptions = {}
): PointSource {
  return { key, open: (limit) => new SlotReader(slots, limit, options) };
}
