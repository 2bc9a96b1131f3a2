import { ModbusError } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import { ReadUnsettled } from '@/points/fetcher';
import type { PointSource } from '@/points/source';
import { ModelMoved } from '@/sunspec/header';
import { Backoff } from '@/utils/backoff';
import { keptAfter, type Feed, type FeedReading } from './feed';
import { overviewOf } from './overview';
import type { Part } from './part';

/** A model that stays silent costs a timeout in each poll, so it is asked less often. */
const RESTS_MS = [0, 0, 30000];

export interface FeedFailure {
  feed: Feed;
  error: unknown;
  /** In a row. */
  count: number;
}

export interface Overview {
  parts: Part[];
  /** What each feed last gave, by its source's key. */
  reads: Record<string, FeedReading>;
  /** What could not be read while the rest could. */
  failures: FeedFailure[];
  /** When anything was last read. */
  readAt: number | null;
}

export const NOTHING_READ: Overview = { parts: [], reads: {}, failures: [], readAt: null };

interface ReadOptions {
  /** After each feed, whether it answered or not. */
  onProgress?(): void;
  /** Ends the read, which spares a dead device a timeout for each of its models. */
  concernsDevice?(error: unknown): boolean;
}

/** Whether the device's other models may still answer. */
function concernsOneFeed(error: unknown): boolean {
  if (error instanceof ModbusError) return error.fault.kind !== 'connect';
  return error instanceof ModelMoved || error instanceof ReadUnsettled;
}

const isSame = (a: Part, b: Part): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Reads a device's overview again and again, and keeps what each feed last gave. */
export class OverviewReader {
  /** Both by source, so that they outlast a walk that finds the same models. */
  private readonly reads = new Map<string, Omit<FeedReading, 'feed'>>();
  private readonly failures = new Map<string, FeedFailure & { rest?: Backoff }>();
  private feeds: readonly Feed[] = [];
  private readAt: number | null = null;
  private parts: Part[] = [];

  /** A part that has not changed stays the same object, so that it is not drawn again. */
  overview(): Overview {
    const { feeds } = this;
    const reads = feeds.flatMap((feed) => {
      const read = this.reads.get(feed.source.key);
      return read ? { ...read, feed } : [];
    });
    this.parts = overviewOf(reads).map(
      (part) => this.parts.find((before) => before.key === part.key && isSame(before, part)) ?? part
    );
    const failures = feeds.flatMap(
      ({ source, isFixed }) => (!isFixed && this.failures.get(source.key)) || []
    );
    const bySource = Object.fromEntries(reads.map((read) => [read.feed.source.key, read]));
    return { parts: this.parts, reads: bySource, failures, readAt: this.readAt };
  }

  /** Carries on from what another reader has read of the same device. */
  adopt(feeds: readonly Feed[], { reads, failures, readAt }: Overview): Overview {
    this.expire();
    [this.feeds, this.readAt] = [feeds, readAt];
    for (const [key, read] of Object.entries(reads)) this.reads.set(key, read);
    this.failures.clear();
    for (const failure of failures) this.failures.set(failure.feed.source.key, failure);
    return this.overview();
  }

  /** Marks what these feeds gave as old, until they are read again. */
  expire(feeds = this.feeds): void {
    for (const { source, isFixed } of feeds) {
      const read = this.reads.get(source.key);
      if (read && !isFixed) this.reads.set(source.key, { ...read, isOld: true });
    }
  }

  /** Reads each feed in turn, and rejects only when none of them answers. */
  async read(
    feeds: readonly Feed[],
    readSource: (source: PointSource) => Promise<PointReading[]>,
    { onProgress, concernsDevice }: ReadOptions = {}
  ): Promise<Overview> {
    this.feeds = feeds;
    const failed: Omit<FeedFailure, 'count'>[] = [];
    let hasAnswered = false;
    for (const feed of feeds) {
      // Neither of these shows that the device itself is live.
      const isAside = feed.isFixed || feed.source.unitIdBeside;
      if (!this.isDue(feed) || (isAside && !hasAnswered)) continue;
      const { key } = feed.source;
      try {
        const readings = await readSource(feed.source);
        this.reads.set(key, keptAfter(this.reads.get(key), readings));
        this.failures.delete(key);
        this.readAt = Date.now();
        hasAnswered = true;
      } catch (error) {
        if (!concernsOneFeed(error) || concernsDevice?.(error)) throw error;
        this.expire([feed]);
        failed.push({ feed, error });
      }
      onProgress?.();
    }
    if (failed[0] && !hasAnswered) {
      // It is the device or the link, so no model is blamed or left out of the next read.
      this.failures.clear();
      throw failed[0].error;
    }
    for (const failure of failed) {
      const { key } = failure.feed.source;
      const rest = this.failures.get(key)?.rest ?? new Backoff(RESTS_MS);
      rest.fail();
      this.failures.set(key, { ...failure, count: rest.failures, rest });
    }
    return this.overview();
  }

  private isDue({ source, isFixed }: Feed): boolean {
    if (isFixed && this.reads.has(source.key)) return false;
    return this.failures.get(source.key)?.rest?.isDue ?? true;
  }
}
