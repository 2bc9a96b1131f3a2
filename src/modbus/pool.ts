import { withController } from '@/utils/async';
import { JobQueue } from '@/utils/queue';
import { ModbusClient } from './client';
import type { Endpoint, OpenSocket } from './socket';
import type { Target } from './target';

export const IDLE_RELEASE_MS = 5000;

export interface JobOptions {
  signal?: AbortSignal;
  connectTimeoutMs?: number;
  /** Ends the connection before the job returns, in place of keeping it for the next one. */
  closeAfter?: boolean;
  /** Marks work that the user did not ask for: any other job for the same endpoint aborts this. */
  givesWay?: AbortController;
}

interface Line {
  client: ModbusClient;
  queue: JobQueue;
  jobs: number;
  givingWay: Set<AbortController>;
  releaseWhenIdle: boolean;
  idleTimer?: ReturnType<typeof setTimeout>;
}

const keyOf = ({ host, port }: Endpoint): string => `${host}:${port}`;

/** One connection for each host and port, since many devices allow a single client. */
export class ConnectionPool {
  private readonly lines = new Map<string, Line>();
  /** Released clients, oldest first, kept while their device may still be freeing its slot. */
  private readonly cooling = new Map<string, ModbusClient>();

  constructor(private readonly openSocket: OpenSocket) {}

  /** Connects and runs `job`. No other job's request comes between its calls. */
  async run<T>(
    target: Target,
    options: JobOptions,
    job: (client: ModbusClient) => Promise<T>
  ): Promise<T> {
    const { host, port, timeoutMs, pauseMs } = target;
    const { connectTimeoutMs, closeAfter, givesWay } = options;
    const key = keyOf(target);
    const line = this.lineFor(key);
    clearTimeout(line.idleTimer);
    line.jobs++;
    if (givesWay) line.givingWay.add(givesWay);
    else line.givingWay.forEach((controller) => controller.abort());
    try {
      // A signal for each job keeps a scan's many jobs from piling listeners on one.
      return await withController(options.signal, ({ signal }) =>
        line.queue.run(async () => {
          await line.client.connect(host, port, timeoutMs, { pauseMs, connectTimeoutMs, signal });
          return job(line.client);
        }, signal)
      );
    } finally {
      if (givesWay) line.givingWay.delete(givesWay);
      if (--line.jobs === 0) {
        const keep = line.client.isOpen && !line.releaseWhenIdle && !closeAfter;
        if (keep) line.idleTimer = setTimeout(() => void this.retire(key, line), IDLE_RELEASE_MS);
        else if (closeAfter) await this.retire(key, line);
        else void this.retire(key, line);
      }
    }
  }

  /** Ends the endpoint's connection now if it is idle, or else after the jobs that are using it. */
  release(endpoint: Endpoint): Promise<void> {
    return this.releaseLine(keyOf(endpoint));
  }

  async releaseAll(): Promise<void> {
    await Promise.all([...this.lines.keys()].map((key) => this.releaseLine(key)));
  }

  private async releaseLine(key: string): Promise<void> {
    const line = this.lines.get(key);
    if (!line) return;
    line.releaseWhenIdle = true;
    if (line.jobs === 0) await this.retire(key, line);
  }

  private lineFor(key: string): Line {
    const line = this.lines.get(key) ?? {
      client: this.cooling.get(key) ?? new ModbusClient(this.openSocket),
      queue: new JobQueue(),
      jobs: 0,
      givingWay: new Set(),
      releaseWhenIdle: false,
    };
    this.cooling.delete(key);
    this.lines.set(key, line);
    return line;
  }

  private async retire(key: string, line: Line): Promise<void> {
    clearTimeout(line.idleTimer);
    line.releaseWhenIdle = false;
    await line.client.close();
    // A job that arrived meanwhile has taken the line over.
    if (line.jobs > 0 || line.client.isOpen || this.lines.get(key) !== line) return;
    this.lines.delete(key);
    for (const [coolingKey, client] of this.cooling) {
      if (client.closedJustNow) break;
      this.cooling.delete(coolingKey);
    }
    if (line.client.closedJustNow) this.cooling.set(key, line.client);
  }
}
