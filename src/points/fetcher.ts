import { faultOf } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import { Snapshot } from './decode';
import { ObstacleSearch, type SearchArea } from './obstacle-search';
import type { ReadLimit } from './read-limit';
import { planReads, type Obstacles } from './read-plan';
import { refusalOf } from './refusal';
import { sizeOf, type Slot, type Span } from './slot';

const MAX_PLANS = 24;
/** Reads in a row that silence may fail before it is searched for a cause. */
const SILENCES_BEFORE_SEARCH = 2;

const keyOf = ({ start, end }: Span): string => `${start}-${end}`;

/** The device's counts or refusals kept changing, so no pass gave a consistent reading. */
export class ReadUnsettled extends Error {
  constructor() {
    super('read unsettled');
  }
}

/** What a device's maker says of its reads, before anything is learnt. */
export type StatedLimits = Partial<Pick<Obstacles, 'maxCount' | 'cuts'>>;

/** Fetches the words of one table's slots, poll after poll, around what the device refuses. */
export class Fetcher {
  /** Silence after a request of the last good plan is a bad link, unless it goes on. */
  private provenRequests = new Set<string>();
  private silences = 0;

  constructor(
    private readonly limit: ReadLimit,
    private readonly stated: StatedLimits = {}
  ) {}

  async fetch(read: ReadWords, slots: readonly Slot[], area: SearchArea): Promise<Snapshot> {
    const search = new ObstacleSearch(read, this.limit, area);

    const request = async (span: Span): Promise<number[] | null> => {
      try {
        return await read(span.start, sizeOf(span), area.table);
      } catch (error) {
        const refusal = (area.refusalOf ?? refusalOf)(faultOf(error));
        if (!refusal) throw error;
        const mayBeTheLink = refusal === 'mute' && this.provenRequests.has(keyOf(span));
        if (mayBeTheLink && this.silences++ < SILENCES_BEFORE_SEARCH) throw error;
        await area.checkDevice();
        return search.attempt(span);
      }
    };

    for (let round = 0; round < MAX_PLANS; round++) {
      const plan = planReads(slots, this.obstaclesIn(area));
      const snapshot = new Snapshot();
      let isComplete = true;
      for (const span of plan) {
        if (!isComplete && search.isInHole(span)) continue;
        const words = await request(span);
        if (words) snapshot.add({ start: span.start, words });
        else isComplete = false;
        if (!words && (await search.explain(span))) break;
      }
      if (!isComplete) continue;
      this.provenRequests = new Set(plan.map(keyOf));
      this.silences = 0;
      return snapshot;
    }
    throw new ReadUnsettled();
  }

  private obstaclesIn({ table }: SearchArea): Obstacles {
    const learnt = this.limit.obstaclesIn(table);
    const { maxCount = Infinity, cuts = [] } = this.stated;
    return {
      ...learnt,
      maxCount: Math.min(learnt.maxCount, maxCount),
      cuts: [...learnt.cuts, ...cuts],
    };
  }
}
