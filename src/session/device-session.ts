import { watchForBreaks } from '@/discovery/identify/breaks';
import type { Fingerprint } from '@/discovery/identify/fingerprint';
import { unitLink } from '@/discovery/identify/link';
import type { ModbusClient } from '@/modbus/client';
import { familyOf } from '@/maps/families';
import type { ConnectionPool } from '@/modbus/pool';
import { undisturbed } from '@/modbus/shared-bridge';
import type { ReadWords } from '@/modbus/tables';
import type { PointReading } from '@/points/decode';
import { ReadLimit } from '@/points/read-limit';
import type { PointReader, PointSource } from '@/points/source';
import type { KnownDevice } from '@/types/device.types';
import { CheckedLink, CheckFailed, type Trust } from './checked-link';
import { NotReady, OtherDevice } from './errors';
import { checkIdentity } from './identity-check';

/** More than any screen polls. The Register Browser makes a new source for each request. */
const MAX_SOURCES = 64;

export interface RunOptions {
  signal?: AbortSignal;
  /** Work that the user did not ask for, which waits for theirs. */
  isBackground?: boolean;
  /** Gets what the device has said of itself, whenever the job checks who answers. */
  onIdentified?(found: Fingerprint): void;
}

export type DeviceLink = CheckedLink & {
  readPoints(source: PointSource): Promise<PointReading[]>;
};

export interface LatestReadings {
  readings: PointReading[];
  readAt: number;
}

function isUnchanged(before: PointReading, now: PointReading): boolean {
  return (
    before.slot === now.slot &&
    before.sf === now.sf &&
    before.value.kind === now.value.kind &&
    String(before.words) === String(now.words)
  );
}

function readerFor({ unitIdBeside }: PointSource, link: CheckedLink): ReadWords {
  if (!unitIdBeside) return link.read;
  return (address, count, table = 'holding', manner) =>
    link.ask((client, own) => client.read(unitIdBeside(own), { table, address, count }, manner));
}

/** The one owner of a device: it checks who answers, and keeps what the device has shown. */
export class DeviceSession {
  private readonly trust: Trust = { connectionId: null, checkedAt: 0, repliedAt: 0 };
  private readonly silences = new Map<number, unknown>();
  private readonly readers = new Map<string, PointReader>();
  /** The source that was read longest ago comes first. */
  private readonly readings = new Map<string, LatestReadings>();
  private checkFailure: unknown;
  /** The other device that was last seen at its address. */
  stranger?: Fingerprint;
  /** When the user last connected to it, and in which spell on one network. */
  connected: { at: number; epoch: number } | null = null;

  /** `describe` gives the device with its latest settings. Another address or identity needs another session. */
  constructor(
    private readonly pool: ConnectionPool,
    private readonly describe: () => KnownDevice,
    public limit = new ReadLimit()
  ) {}

  /** Runs `job` with no other request in between. Rejects with `OtherDevice` after a swap. */
  async run<T>(options: RunOptions, job: (link: DeviceLink) => Promise<T>): Promise<T> {
    const device = this.describe();
    const { unitId } = device.connection;
    const restMs = familyOf(device.listing.map)?.restMs;
    try {
      return await this.pool.run(device.connection, { ...options, restMs }, (client) => {
        const link = new CheckedLink(client, unitId, this.trust, (followsReply) =>
          this.check(device, client, followsReply, options)
        );
        const readPoints: DeviceLink['readPoints'] = (source) =>
          this.readPoints(source, readerFor(source, link), client);
        return job(Object.assign(link, { readPoints }));
      });
    } catch (error) {
      if (!(error instanceof CheckFailed)) throw error;
      this.checkFailure = error.reason;
      throw error.reason;
    }
  }

  /** Whether a job failed while asking who answers, so that any other would have failed too. */
  isCheckFailure(error: unknown): boolean {
    return error === this.checkFailure;
  }

  read(source: PointSource, options: RunOptions = {}): Promise<PointReading[]> {
    return this.run(options, (link) => link.readPoints(source));
  }

  latest(source: PointSource): LatestReadings | undefined {
    return this.readings.get(source.key);
  }

  /** A point that the device has given, from the latest read that had one. */
  get lastGiven(): PointReading | undefined {
    return [...this.readings.values()]
      .reverse()
      .flatMap(({ readings }) => readings)
      .find(({ words }) => words);
  }

  forgetReadings(): void {
    this.readings.clear();
  }

  /** Takes over the limits that Connect's walk has learnt. */
  noteConnected(limit: ReadLimit, epoch: number): void {
    this.forget();
    this.limit = limit;
    this.connected = { at: Date.now(), epoch };
  }

  /** For a caller that has itself just read the device's identity on this connection. */
  noteIdentified(connectionId: number): void {
    Object.assign(this.trust, { connectionId, checkedAt: Date.now(), repliedAt: Date.now() });
  }

  /** The next read checks who answers, even on the connection that is open, and looks for `stranger`. */
  distrust(stranger?: Fingerprint): void {
    this.stranger = stranger;
    this.trust.connectionId = null;
  }

  /** Drops the trust, and the limits and holes that were learnt. */
  forget(): void {
    this.trust.connectionId = null;
    this.limit = new ReadLimit();
    this.silences.clear();
    this.readers.clear();
  }

  private async check(
    device: KnownDevice,
    client: ModbusClient,
    followsReply: boolean,
    { onIdentified }: RunOptions
  ): Promise<boolean> {
    const { limit, silences, stranger } = this;
    const link = unitLink(client, device.connection.unitId);
    const { read, spansBreak } = watchForBreaks(link.read, client);
    try {
      const context = { followsReply, limit, silences, stranger };
      const found = await checkIdentity(device, { ...link, read }, context);
      // Where the identity takes two requests, the make could be one device's and the serial another's.
      if (!found || spansBreak()) return false;
      onIdentified?.(found);
      return true;
    } catch (error) {
      // Refusals by another device, or by one that is waking up, say nothing of this one's map.
      if (error instanceof OtherDevice || error instanceof NotReady) this.forget();
      throw error;
    }
  }

  private async readPoints(
    source: PointSource,
    read: ReadWords,
    client: ModbusClient
  ): Promise<PointReading[]> {
    const { key } = source;
    const reader = this.readers.get(key) ?? source.open(this.limit);
    const fresh = await undisturbed(
      client,
      () => reader.read(read),
      () => !!source.isSelfChecking
    );
    // A reading that has not changed stays the same object, so that its row is not drawn again.
    const earlier = this.readings.get(key)?.readings ?? [];
    const readings = fresh.map((now, index) => {
      const before = earlier[index];
      return before && isUnchanged(before, now) ? before : now;
    });
    this.readers.set(key, reader);
    this.readings.delete(key);
    this.readings.set(key, { readings, readAt: Date.now() });
    const [oldest] = this.readings.keys();
    if (oldest !== undefined && this.readings.size > MAX_SOURCES) {
      this.readings.delete(oldest);
      this.readers.delete(oldest);
    }
    return readings;
  }
}
