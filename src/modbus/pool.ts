import { withController } from '@/utils/async';
import { JobQueue } from '@/utils/queue';
import { ModbusClient } from './client';
import type { Manner } from './manner';
import type { Endpoint, OpenSocket } from './socket';
import type { Target } from './target';
import type { TrafficObserver } from './traffic';

export const IDLE_RELEASE_MS = 5000;

export interface JobOptions extends Manner {
  signal?: AbortSignal;
  connectTimeoutMs?: number;
  /** Ends the connection before the job returns, in place of keeping it for the next one. */
  closeAfter?: boolean;
  /** Work that the user is not waiting for: other jobs pass it while it waits, and never end it. */
  isBackground?: boolean;
}

interface Entry {
  client: ModbusClient;
  queue: JobQueue;
  jobs: number;
  releaseWhenIdle: boolean;
  idleTimer?: ReturnType<typeof setTimeout>;
}

const keyOf = ({ host, port }: Endpoint): string => `${host}:${port}`;

/** One connection for each host and port, since many devices allow a single client. */
export class ConnectionPool {
  private readonly entries = new Map<string, Entry>();
  /** Released clients, oldest first, kept while they know something that the next job needs. */
  private readonly cooling = new Map<string, ModbusClient>();

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly observe?: TrafficObserver
  ) {}

  /** Connects and runs `job`. No other job's request comes between its calls. */
  async run<T>(
    target: Target,
    options: JobOptions,
    job: (client: ModbusClient) => Promise<T>
  ): Promise<T> {
    const { host, port, timeoutMs, pauseMs, framing } = target;
    const { connectTimeoutMs, closeAfter, isBackground, purpose, restMs } = options;
    const key = keyOf(target);
    const entry = this.entryFor(key);
    clearTimeout(entry.idleTimer);
    entry.jobs++;
    try {
      // A signal for each job keeps a scan's many jobs from piling listeners on one.
      return await withController(options.signal, ({ signal }) =>
        entry.queue.run(
          async () => {
            await entry.client.connect(host, port, timeoutMs, {
              pauseMs,
              framing,
              connectTimeoutMs,
              purpose,
              restMs,
              signal,
            });
            return job(entry.client);
          },
          signal,
          isBackground
        )
      );
    } finally {
      if (--entry.jobs === 0) {
        const keep = entry.client.isOpen && !entry.releaseWhenIdle && !closeAfter;
        if (keep) entry.idleTimer = setTimeout(() => void this.retire(key, entry), IDLE_RELEASE_MS);
        else if (closeAfter) await this.retire(key, entry);
        else void this.retire(key, entry);
      }
    }
  }

  /** Ends the endpoint's connection now if it is idle, or else after the jobs that are using it. */
  release(endpoint: Endpoint): Promise<void> {
    return this.releaseEntry(keyOf(endpoint));
  }

  async releaseAll(): Promise<void> {
    await Promise.all([...this.entries.keys()].map((key) => this.releaseEntry(key)));
  }

  /**
   * Ends every connection without waiting for its jobs, which may be waiting on a timer
   * that Android has stopped. To them it looks as if the device had hung up.
   */
  async closeAllNow(): Promise<void> {
    const closing = [...this.entries.values()].map(({ client }) => client.close());
    await Promise.all([...closing, this.releaseAll()]);
  }

  private async releaseEntry(key: string): Promise<void> {
    const entry = this.entries.get(key);
    if (!entry) return;
    entry.releaseWhenIdle = true;
    if (entry.jobs === 0) await this.retire(key, entry);
  }

  private entryFor(key: string): Entry {
    const cooling = this.cooling.get(key);
    const entry = this.entries.get(key) ?? {
      client: cooling?.hasHistory ? cooling : new ModbusClient(this.openSocket, this.observe),
      queue: new JobQueue(),
      jobs: 0,
      releaseWhenIdle: false,
    };
    this.cooling.delete(key);
    this.entries.set(key, entry);
    return entry;
  }

  private async retire(key: string, entry: Entry): Promise<void> {
    clearTimeout(entry.idleTimer);
    entry.releaseWhenIdle = false;
    await entry.client.close();
    // A job that arrived meanwhile has taken the entry over.
    if (entry.jobs > 0 || entry.client.isOpen || this.entries.get(key) !== entry) return;
    this.entries.delete(key);
    for (const [coolingKey, client] of this.cooling) {
      if (client.hasHistory) break;
      this.cooling.delete(coolingKey);
    }
    if (entry.client.hasHistory) this.cooling.set(key, entry.client);
  }
}
