import { ModbusError } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import { ReadUnsettled } from '@/points/fetcher';
import type { PointSource } from '@/points/source';
import { ModelMoved } from '@/sunspec/header';
import type { Feed, FeedReading } from './feed';
import { overviewOf } from './overview';
import type { Part } from './part';

/** A model that stays silent costs a timeout in each poll, so it is asked less often. */
const FAILURES_BEFORE_REST = 3;
const REST_MS = 30000;

export interface FeedFailure {
  feed: Feed;
  error: unknown;
}

export interface Overview {
  parts: Part[];
  /** What could not be read while the rest could. */
  failures: FeedFailure[];
}

interface FeedState {
  reading?: FeedReading;
  readAt: number;
  failure?: { error: unknown; count: number; at: number };
}

/** Whether the device's other models may still answer. */
function concernsOneFeed(error: unknown): boolean {
  if (error instanceof ModbusError) return error.fault.kind !== 'connect';
  return error instanceof ModelMoved || error instanceof ReadUnsettled;
}

/** Reads a device's overview again and again, and keeps what each feed last gave. */
export class OverviewReader {
  private states = new Map<string, FeedState>();
  private feeds: readonly Feed[] = [];

  /** A feed that was there before keeps its readings, as after a walk that found the same models. */
  use(feeds: readonly Feed[]): this {
    this.feeds = feeds;
    this.states = new Map(feeds.map((feed) => [feed.source.key, this.stateOf(feed)]));
    return this;
  }

  get overview(): Overview {
    return {
      parts: overviewOf(
        this.feeds.flatMap((feed) => {
          const { reading } = this.stateOf(feed);
          return reading ? { ...reading, feed } : [];
        })
      ),
      failures: this.feeds.flatMap((feed) => {
        const { failure } = this.stateOf(feed);
        return failure && !feed.isFixed ? { feed, error: failure.error } : [];
      }),
    };
  }

  /** Marks as old what was read before `time`, until it is read again. */
  expire(time: number): void {
    for (const state of this.states.values()) {
      const { reading, readAt } = state;
      if (reading && !reading.feed.isFixed && readAt < time)
        state.reading = { ...reading, isOld: true };
    }
  }

  /** Reads each feed in turn, and rejects only when none of them answers. */
  async read(
    readSource: (source: PointSource) => Promise<PointReading[]>,
    onFeedRead?: (feed: Feed, readings: PointReading[]) => void
  ): Promise<Overview> {
    const failures: FeedFailure[] = [];
    let hasAnswered = false;
    for (const feed of this.feeds) {
      const state = this.stateOf(feed);
      if (!this.isDue(feed, state) || (feed.isFixed && !hasAnswered)) continue;
      try {
        const readings = await readSource(feed.source);
        Object.assign(state, {
          reading: { feed, readings },
          readAt: Date.now(),
          failure: undefined,
        });
        hasAnswered = true;
        onFeedRead?.(feed, readings);
      } catch (error) {
        if (!concernsOneFeed(error)) throw error;
        failures.push({ feed, error });
        if (state.reading) state.reading = { ...state.reading, isOld: true };
      }
    }
    const [firstFailure] = failures;
    if (firstFailure && !hasAnswered) {
      // It is the device or the link, so no model is blamed or rested.
      for (const state of this.states.values()) state.failure = undefined;
      throw firstFailure.error;
    }
    for (const { feed, error } of failures) {
      const state = this.stateOf(feed);
      state.failure = { error, count: (state.failure?.count ?? 0) + 1, at: Date.now() };
    }
    return this.overview;
  }

  private stateOf({ source }: Feed): FeedState {
    return this.states.get(source.key) ?? { readAt: 0 };
  }

  private isDue({ isFixed }: Feed, { reading, failure }: FeedState): boolean {
    if (isFixed && reading) return false;
    return !failure || failure.count < FAILURES_BEFORE_REST || Date.now() - failure.at >= REST_MS;
  }
}
