import type { FoundDevice } from '@/discovery/checks/checks';
import { foundIn } from '@/discovery/identify/fingerprint';
import { findingOf, type SunSpecFinding } from '@/discovery/identify/inspect';
import { backgroundLink, linkOver } from '@/discovery/identify/link';
import { listModels } from '@/discovery/identify/list-models';
import { longerTimeout } from '@/discovery/longer-timeout';
import { nameFound } from '@/discovery/name-found';
import {
  landmarkOfFamily,
  markerAt,
  USUAL_MARKER,
  type Landmark,
} from '@/discovery/units/landmarks';
import { isAnswer } from '@/discovery/units/question';
import { familyOf } from '@/maps/families';
import { faultOf, type Fault } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import type { ConnectionPool } from '@/modbus/pool';
import type { ReadWords } from '@/modbus/tables';
import { allFeedsOf } from '@/overview/map-feeds';
import { OverviewReader, type Overview } from '@/overview/reader';
import { ReadLimit } from '@/points/read-limit';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { DeviceSession } from '@/session/device-session';
import { factsFrom } from '@/session/facts';
import { ReadAcross } from '@/snapshot/read-across';
import { WalkReplies } from '@/snapshot/walk-replies';
import { HEADER_WORDS } from '@/sunspec/definition';
import { spanOf } from '@/sunspec/layout';
import { throwIfCancelled } from '@/utils/async';

/** The overview is null where the device no longer answered. */
export type ReadDevice = FoundDevice & { overview: Overview | null };

interface Reading {
  pool: ConnectionPool;
  limit: ReadLimit;
  walk: WalkReplies;
  neighbours: readonly FoundDevice[];
  signal?: AbortSignal;
}

/**
 * A read past the end of the map fails, and each model after it then costs a request. So a walk
 * reads ahead no further than the map of a neighbour of the same model went.
 */
function withinMapOfTwin(
  read: ReadWords,
  own: SunSpecFinding,
  neighbours: readonly FoundDevice[]
): ReadWords {
  const [last] = neighbours.flatMap(({ finding }) => {
    const isTwin =
      finding.kind === 'sunspec' && finding.identity?.modelName === own.identity?.modelName;
    return isTwin && !finding.partial ? finding.models.slice(-1) : [];
  });
  const end = last ? spanOf(last).end + HEADER_WORDS : 0;
  return (address, count, table, manner) => {
    const isCut = manner?.purpose === 'probe' && address + HEADER_WORDS <= end;
    return read(address, isCut ? Math.min(count, end - address) : count, table, manner);
  };
}

async function withModels(
  found: FoundDevice,
  { pool, limit, walk, neighbours, signal }: Reading
): Promise<FoundDevice> {
  const { target, finding } = found;
  if (finding.kind !== 'sunspec' || !finding.partial) return found;
  const latest = { connectionId: 0 };
  const { read } = linkOver((request) =>
    pool.run(target, { signal, isBackground: true, purpose: 'identify' }, (client) =>
      request(client, target.unitId).finally(() => (latest.connectionId = client.connectionId))
    )
  );
  const list = await listModels(
    withinMapOfTwin(walk.record(read, latest), finding, neighbours),
    latest,
    finding.base,
    limit
  );
  if (!list.identity || list.models.length < finding.models.length) return found;
  // The models and the name above them come from one walk.
  const sunspec = { found: { base: finding.base, identity: list.identity } };
  return { target, finding: findingOf({ ...finding.fingerprint, sunspec }, list) };
}

async function readOnce(named: FoundDevice, reading: Reading): Promise<ReadDevice> {
  const { pool, limit, walk, signal } = reading;
  const found = await withModels(named, reading);
  const device = { connection: found.target, ...factsFrom(found.finding) };
  const { listing, fingerprint } = device;
  const wasCutOff =
    listing.kind === 'sunspec' ? listing.models.length === 0 : fingerprint.map === 'unasked';
  if (wasCutOff) return { ...found, overview: null };
  const session = new DeviceSession(pool, () => device, limit);
  const feeds = allFeedsOf(device, []);
  // The walk has read ahead, so most models need no request more. On a slow bus that halves the time.
  const walked = found === named ? null : walk.trusted;
  const across = new ReadAcross(listing.models, walked?.blocks);
  if (walked) session.noteIdentified(walked.connectionId);
  const readSource = (source: PointSource): Promise<PointReading[]> => {
    const model = feeds.find((feed) => feed.source === source)?.model;
    const open: PointSource['open'] = () => ({
      read: (read) => source.open(limit).read(model ? across.readerOf(model, read, limit) : read),
    });
    return session.read({ ...source, open }, { signal, isBackground: true });
  };
  const overview = await new OverviewReader()
    .read(feeds, readSource, { concernsDevice: (error) => session.isCheckFailure(error) })
    .catch(() => null);
  throwIfCancelled(signal);
  return { ...found, overview };
}

export function landmarkOf({ finding }: FoundDevice): Landmark | undefined {
  if (finding.kind === 'sunspec') return markerAt(finding.base);
  const family = familyOf(foundIn(finding.fingerprint.map)?.map);
  return family ? landmarkOfFamily(family) : finding.landmark;
}

/** Why a device no longer answers the shortest question, if it does not. */
export function outageOf(
  pool: ConnectionPool,
  found: FoundDevice,
  signal?: AbortSignal
): Promise<Fault | undefined> {
  const { address, count, table } = landmarkOf(found) ?? USUAL_MARKER;
  const timeoutMs = longerTimeout(found.target.timeoutMs);
  return backgroundLink(pool, { ...found.target, timeoutMs }, signal)
    .read(address, count, table, AS_PROBE)
    .then(() => undefined, faultOf)
    .then((fault) => (isAnswer(fault) ? undefined : fault));
}

/** Names a device that was found, lists its models and reads its overview, as background work. */
export async function readFound(
  pool: ConnectionPool,
  found: FoundDevice,
  signal?: AbortSignal,
  neighbours: readonly FoundDevice[] = []
): Promise<ReadDevice> {
  const read = (device: FoundDevice): Promise<ReadDevice> =>
    readOnce(device, { pool, limit: new ReadLimit(), walk: new WalkReplies(), neighbours, signal });
  const first = await read(await nameFound(pool, found, signal));
  if (first.overview?.failures.length === 0 && !wasListCutOff(first)) return first;

  // A long read takes a slow bus longer than the marker did, and poor Wi-Fi needs time to resend.
  const target = { ...first.target, timeoutMs: longerTimeout(first.target.timeoutMs) };
  // A dead bus would cost that timeout for each size of each read, which is half a minute.
  if (await outageOf(pool, first, signal))
    return first.overview?.parts.length ? first : { ...first, overview: null };
  const second = await read({ ...first, target });
  return sizeOf(second) > sizeOf(first) ? second : first;
}

/** An exception is how some devices end their list. */
function wasListCutOff({ finding }: FoundDevice): boolean {
  const partial = finding.kind === 'sunspec' ? finding.partial : null;
  return partial?.kind === 'read-failed' && !isAnswer(partial.fault);
}

/** How much of a device was read. */
function sizeOf({ finding, overview }: ReadDevice): number {
  const models = finding.kind === 'sunspec' ? finding.models.length + Number(!finding.partial) : 0;
  return overview ? 1 + models + Object.keys(overview.reads).length : 0;
}
