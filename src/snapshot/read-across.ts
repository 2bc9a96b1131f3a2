import { faultOf } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { Block } from '@/points/decode';
import type { ReadLimit } from '@/points/read-limit';
import { touchesHole } from '@/points/read-plan';
import { refusalOf } from '@/points/refusal';
import { HEADER_WORDS, type ModelRef } from '@/sunspec/definition';
import { spanOf } from '@/sunspec/layout';

const NOTHING: Block = { start: 0, words: [] };

/**
 * Stretches a request over the whole models that follow it, and answers later requests from that
 * reply. Only the latest reply is used, and only for a request that lies whole in it. So what a
 * read plan asks for together is still of one moment, and what it asks for later is never older.
 */
export class ReadAcross {
  private latest = NOTHING;
  private isOn = true;

  constructor(private readonly models: readonly ModelRef[]) {}

  over(source: ReadWords, limit: ReadLimit): ReadWords {
    return async (address, count) => {
      const { start, words } = this.latest;
      if (address >= start && address + count <= start + words.length) {
        return words.slice(address - start, address - start + count);
      }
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
      // A device may fill whatever lies beyond the model that a read starts in with 0 or FFFF.
      this.isOn = following.every(({ id, address, length }) => {
        const header = words.slice(address - start, address - start + HEADER_WORDS);
        return header[0] === id && header[1] === length;
      });
      return this.isOn ? words : null;
    } catch (error) {
      if (!refusalOf(faultOf(error))) throw error;
      this.isOn = false;
      return null;
    }
  }
}
