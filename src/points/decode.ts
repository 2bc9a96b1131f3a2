import type { Slot } from './slot';
import { scaleFactorOf, valueOf, type PointValue } from './values';

/** The registers that one request returned. */
export interface Block {
  start: number;
  words: readonly number[];
}

/** Null unless the block holds all of them. */
export function wordsIn({ start, words }: Block, address: number, count: number): number[] | null {
  const offset = address - start;
  return offset >= 0 && offset + count <= words.length ? words.slice(offset, offset + count) : null;
}

export interface PointReading {
  slot: Slot;
  /** As the device holds them. Null where it would not give them. */
  words: readonly number[] | null;
  /** The scale factor, also of an unreadable point: 0 for an unscaled one, null if there is none. */
  sf: number | null;
  value: PointValue;
}

/** What the requests of one pass over a table returned. */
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

export function readingOf(
  slot: Slot,
  words: readonly number[] | null,
  sf: number | null = 0
): PointReading {
  return { slot, words, sf, value: words ? valueOf(slot, words, sf) : { kind: 'unreadable' } };
}

export function decodeSlot(slot: Slot, snapshot: Snapshot): PointReading {
  const { point, start, end, sfAddress } = slot;
  const shared =
    sfAddress === null
      ? undefined
      : snapshot.blockWith(Math.min(start, sfAddress), Math.max(end - 1, sfAddress));
  const words = snapshot.wordsOf(slot, shared);
  if (sfAddress === null) {
    return readingOf(slot, words, typeof point.sf === 'string' ? null : (point.sf ?? 0));
  }
  const seen = shared ? [shared.words[sfAddress - shared.start]] : snapshot.historyOf(sfAddress);
  const [word] = seen;
  if (word === undefined) return { slot, words, sf: null, value: { kind: 'unreadable' } };
  if (words && seen.some((other) => other !== word)) {
    return { slot, words, sf: null, value: { kind: 'unsteady' } };
  }
  return readingOf(slot, words, scaleFactorOf(word));
}
