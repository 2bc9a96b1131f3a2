import { faultOf } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import { ADDRESS_SPACE } from '@/modbus/requests';
import { wordsIn, type Block } from '@/points/decode';
import { ReadUnsettled } from '@/points/fetcher';
import { HEADER_WORDS } from './definition';
import type { ReadWords } from '@/modbus/tables';
import { endsList, isZeros, readHeader } from './header';
import type { ReadLimit } from '@/points/read-limit';

const NOTHING: Block = { start: 0, words: [] };

/** Reads past each header, so that one request covers several. It stops at its first failure. */
export class ReadAhead {
  private block = NOTHING;
  private isOn = true;

  constructor(
    private readonly source: ReadWords,
    private readonly base: number,
    private readonly limit: ReadLimit,
    private readonly mostWords = Infinity
  ) {}

  /** Takes the words from the last read where it holds them. */
  readonly read: ReadWords = async (address, count, ...rest) => {
    try {
      return wordsIn(this.block, address, count) ?? (await this.source(address, count, ...rest));
    } catch (error) {
      // Words from before a failure must not pass for a sign that the device still answers.
      this.block = NOTHING;
      throw error;
    }
  };

  /** A device that is waking up answers zeros, so those count only twice, with the marker in between. */
  async header(address: number): Promise<number[]> {
    const header = await this.firstAnswer(address);
    if (!isZeros(header)) return header;
    this.block = NOTHING;
    if (isZeros(await this.source(this.base, HEADER_WORDS))) throw new ReadUnsettled();
    return readHeader(this.source, address);
  }

  private async firstAnswer(address: number): Promise<number[]> {
    const early = wordsIn(this.block, address, HEADER_WORDS);
    if (early && !endsList(early[0])) return early;
    if (early) {
      // A device may fill whatever lies beyond the model that a read starts in with 0 or FFFF.
      this.isOn = false;
      this.block = NOTHING;
    } else if (this.isOn) {
      await this.fill(address);
    }
    return wordsIn(this.block, address, HEADER_WORDS) ?? readHeader(this.source, address);
  }

  private async fill(start: number): Promise<void> {
    try {
      const count = Math.min(this.limit.maxCount, this.mostWords, ADDRESS_SPACE - start);
      this.block = { start, words: await this.source(start, count, 'holding', AS_PROBE) };
    } catch (error) {
      if (faultOf(error).kind === 'connect') throw error;
      // No size limit is learnt here: such a read usually fails because the map has ended.
      this.isOn = false;
    }
  }
}
