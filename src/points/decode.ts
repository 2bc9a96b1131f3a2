import type { Slot } from './slot';
import { decodeValue, scaleFactorOf, type PointValue } from './values';

/** The registers that one request returned. */
export interface Block {
  start: number;
  words: readonly number[];
}

export interface PointReading {
  slot: Slot;
  /** Null where the device would not give them. */
  words: readonly number[] | null;
  /** The exponent that was applied: 0 for an unscaled point, null where there is none to be had. */
  sf: number | null;
  value: PointValue;
}

/** What the requests of one pass over a model returned. */
export class Snapshot {
  private readonly blocksByAddress = new Map<number, Block[]>();

  add(block: Block): void {
    for (let address = block.start; address < block.start + block.words.length; address++) {
      const blocks = this.blocksByAddress.get(address);
      if (blocks) blocks.push(block);
      else this.blocksByAddress.set(address, [block]);
    }
  }

  wordAt(address: number): number | undefined {
    const block = this.blocksByAddress.get(address)?.[0];
    return block?.words[address - block.start];
  }

  /** Every word that was seen at an address. */
  historyOf(address: number): (number | undefined)[] {
    return (this.blocksByAddress.get(address) ?? []).map(
      ({ start, words }) => words[address - start]
    );
  }

  blockWith(first: number, last: number): Block | undefined {
    return this.blocksByAddress.get(first)?.find(({ start, words }) => last < start + words.length);
  }

  wordsOf({ start, end }: Slot, block = this.blockWith(start, end - 1)): number[] | null {
    if (block) return block.words.slice(start - block.start, end - block.start);
    const words = Array.from({ length: end - start }, (_, index) => this.wordAt(start + index));
    return words.every((word) => word !== undefined) ? words : null;
  }
}

function decodeSlot(slot: Slot, snapshot: Snapshot): PointReading {
  const { point, start, end, sfAddress } = slot;
  const shared =
    sfAddress === null
      ? undefined
      : snapshot.blockWith(Math.min(start, sfAddress), Math.max(end - 1, sfAddress));
  const words = snapshot.wordsOf(slot, shared);
  const without = (kind: 'unreadable' | 'unsteady'): PointReading => ({
    slot,
    words,
    sf: null,
    value: { kind },
  });
  if (!words) return without('unreadable');

  let sf = typeof point.sf === 'string' ? null : (point.sf ?? 0);
  if (sfAddress !== null) {
    const seen = shared ? [shared.words[sfAddress - shared.start]] : snapshot.historyOf(sfAddress);
    const [word] = seen;
    if (word === undefined) return without('unreadable');
    if (seen.some((other) => other !== word)) return without('unsteady');
    sf = scaleFactorOf(word);
  }
  return { slot, words, sf, value: decodeValue(point, words, sf) };
}

export function decodeSlots(slots: readonly Slot[], snapshot: Snapshot): PointReading[] {
  return slots
    .filter(({ point }) => point.type !== 'pad')
    .map((slot) => decodeSlot(slot, snapshot));
}
