import { faultOf } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import { wordsIn, type Block } from '@/points/decode';
import type { ReadLimit } from '@/points/read-limit';
import { touchesHole } from '@/points/read-plan';
import { refusalOf } from '@/points/refusal';
import { HEADER_WORDS, type ModelRef } from '@/sunspec/definition';
import { spanOf } from '@/sunspec/layout';

const NOTHING: Block = { start: 0, words: [] };

/** A device may fill whatever lies beyond the model that a read starts in with 0 or FFFF. */
function hasHeader(block: Block, { id, address, length }: ModelRef): boolean {
  const header = wordsIn(block, address, HEADER_WORDS);
  return header?.[0] === id && header[1] === length;
}

/**
 * Stretches a request over the whole models that follow it, and answers later requests from that
 * reply. Only the latest reply is used, and only for a request that lies whole in it. So what a
 * model's plan asks for together is still of one moment, and what it asks for later is never older.
 */
export class ReadAcross {
  private latest = NOTHING;
  private isOn = true;

  /** `earlier` are replies of a moment ago, from which a model's reading may start. */
  constructor(
    private readonly models: readonly ModelRef[],
    private readonly earlier: readonly Block[] = []
  ) {}

  readerOf(model: ModelRef, source: ReadWords, limit: ReadLimit): ReadWords {
    const reachOf = ({ start, words }: Block): number => start + words.length;
    [this.latest = NOTHING] = [this.latest, ...this.earlier]
      .filter((block) => hasHeader(block, model))
      .sort((a, b) => reachOf(b) - reachOf(a));
    return async (address, count) => {
      const known = wordsIn(this.latest, address, count);
      if (known) return known;
      this.latest = NOTHING;
      const stretched = this.isOn ? await this.stretch(source, limit, address, count) : null;
      this.latest = { start: address, words: stretched ?? (await source(address, count)) };
      return this.latest.words.slice(0, count);
    };
  }

  /** Null where no more fits, and for good once the device has not gone along with it. */
  private async stretch(
    source: ReadWords,
    limit: ReadLimit,
    start: number,
    count: number
  ): Promise<number[] | null> {
    const { maxCount, holes } = limit.obstaclesIn('holding');
    const following = this.models.filter((model) => {
      const { end } = spanOf(model);
      const isNext = model.address >= start + count;
      return isNext && end - start <= maxCount && !touchesHole({ start, end }, holes);
    });
    const last = following.at(-1);
    if (!last) return null;
    try {
      const words = await source(start, spanOf(last).end - start);
      this.isOn = following.every((model) => hasHeader({ start, words }, model));
      return this.isOn ? words : null;
    } catch (error) {
      if (!refusalOf(faultOf(error))) throw error;
      this.isOn = false;
      return null;
    }
  }
}
