import { namedBy } from '@/discovery/identify/fingerprint';
import { faultOf, isOwnException, ModbusError } from '@/modbus/errors';
import type { Feed } from '@/overview/feed';
import { summaryOf, type ReadFailure } from '@/overview/health';
import { conditionsOf, keyOf } from '@/overview/history/events';
import { allFeedsOf } from '@/overview/map-feeds';
import { mainFigureOf, numberOf, type Part } from '@/overview/part';
import { samplesOf } from '@/overview/point-trends';
import type { Overview } from '@/overview/reader';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { NotReady, OtherDevice } from '@/session/errors';
import { namedValuesOf } from '@/stores/maps.store';
import { ModelMoved } from '@/sunspec/header';
import { Cancelled } from '@/utils/async';
import { wasDenied } from '../app/network.service';
import { followLimit } from '../write/limit-reading.service';
import { knock } from './knock';
import type { DeviceMonitor } from './monitor';
import { findMonitor, monitorOf } from './monitors.service';
import { untilRecognised } from './recognition.service';
import { pingDevice, refreshDevice, relistingIfMoved } from './refresh.service';
import { requireDevice, withDevice } from './session.service';
import { isNetworkSilent, isSilence, noteStall } from './witnesses.service';

export const feedsOfSaved = (id: string): Feed[] =>
  allFeedsOf(requireDevice(id), namedValuesOf(id));

function recordFigures(monitor: DeviceMonitor): void {
  const { parts, reads } = monitor.store.getState().overview;
  const figureOf = (part: Part): number | null =>
    part.isOld ? null : numberOf(mainFigureOf(part));
  const named = Object.values(reads).flatMap(({ feed, readings, isOld }) =>
    feed.hasTrends && !isOld ? samplesOf(readings) : []
  );
  monitor.recordTrends([...parts.map((part) => [part.key, figureOf(part)] as const), ...named]);
}

const wasLost = (error: unknown): boolean => error instanceof ModbusError && !isOwnException(error);

function failureAfter(error: unknown): ReadFailure {
  if (error instanceof OtherDevice) return 'other-device';
  return wasLost(error) ? 'no-answer' : 'unreadable';
}

/** Home must show neither a meter's power nor night in the place of an inverter that gave no figure. */
function lacksFirstPart([first]: readonly Feed[], { parts, failures }: Overview): boolean {
  if (parts.length > 0 && !summaryOf(parts, 0)) return true;
  const hasFailed = failures.some(({ feed }) => feed.source.key === first?.source.key);
  return hasFailed && parts[0]?.key !== first?.describe([])[0]?.key;
}

/** A first reading, or an alarm or state that came or went. A newcomer's must not become an event. */
function isNews({ store }: DeviceMonitor, { parts }: Overview): boolean {
  const [before, now] = [store.getState().reading?.parts, parts].map(
    (each) => each && conditionsOf({ at: 0, parts: each, failure: null }).map(keyOf).join()
  );
  return before !== now;
}

function takeIn(monitor: DeviceMonitor, feeds: Feed[], overview: Overview): void {
  monitor.store.setState({ overview });
  recordFigures(monitor);
  if (lacksFirstPart(feeds, overview)) monitor.noteFailure('unreadable');
  else monitor.noteReading(overview.parts, overview.readAt ?? Date.now());
}

export interface OverviewOptions {
  /** Nobody waits for it, so it lets other work pass. */
  isBackground?: boolean;
  /** Before a device counts as silent, it is asked again, and so are the site's other hosts. */
  asksTwice?: boolean;
  /** How it failed a knock just now, which counts as asking once. */
  missed?: unknown;
}

/** One poll of a saved device's overview, for a caller that is watching its monitor. */
export async function pollOverview(
  id: string,
  signal: AbortSignal,
  { isBackground, asksTwice = isBackground, missed }: OverviewOptions = {}
): Promise<Overview> {
  const [monitor, feeds] = [monitorOf(id), feedsOfSaved(id)];
  const { reader, session, store, vouched } = monitor;
  const startedAt = Date.now();
  const wasDead = monitor.failure === 'no-answer';
  let mayRepeat = asksTwice && !wasDead;
  let isSilent = false;
  const knockAfter = async (error: unknown): Promise<void> => {
    if (!mayRepeat || !wasLost(error)) throw error;
    [mayRepeat, isSilent] = [false, true];
    if (isSilence(error) && (await isNetworkSilent(monitor, signal))) throw error;
    await knock(monitor.device, signal);
    isSilent = false;
    noteStall(monitor, Date.now() - startedAt);
  };
  const ask = async <T>(question: () => Promise<T>): Promise<T> => {
    if (monitor.isDisposed) throw new Cancelled();
    return question().catch((error: unknown) => knockAfter(error).then(() => ask(question)));
  };
  const readSource = (source: PointSource): Promise<PointReading[]> =>
    ask(() => withDevice(id, { signal, isBackground }, (link) => link.readPoints(source)));
  try {
    if (missed) await knockAfter(missed);
    else if (isBackground && wasDead) await knock(monitor.device, signal);
    if (feeds.length === 0) await ask(() => pingDevice(id, signal));
    const overview = await relistingIfMoved(id, signal, () =>
      reader.read(feeds, readSource, {
        // The main figure shows, or turns grey, without waiting for any other model.
        onProgress: () => isBackground || store.setState({ overview: reader.overview() }),
        concernsDevice: (error) => isSilent || session.isCheckFailure(error),
      })
    );
    if (
      monitor.vouched === vouched &&
      namedBy(monitor.device.fingerprint) &&
      isNews(monitor, overview)
    ) {
      // An inverter that trips and falls silent has still tripped.
      await withDevice(id, { signal, isBackground }, (link) => link.confirm()).catch(faultOf);
    }
    takeIn(monitor, feeds, overview);
    if (monitor.vouched !== vouched) monitor.vouch();
    if (overview.failures.some(({ error, count }) => error instanceof ModelMoved && count === 1)) {
      await refreshDevice(id, signal);
    }
    await followLimit(id, signal);
    return overview;
  } catch (error) {
    if (error instanceof Cancelled) throw error;
    monitor.expire();
    recordFigures(monitor);
    // A missing permission is the phone's doing, and says nothing of the device.
    if (!wasDenied(error)) monitor.noteFailure(failureAfter(error), !asksTwice);
    throw error;
  }
}

/** Takes over what was read of a device just before it was saved. Nothing is sent. */
export function seedOverview(id: string, overview: Overview): void {
  const monitor = findMonitor(id);
  if (!monitor || overview.readAt === null) return;
  const { reading, failure } = monitor.store.getState();
  if (overview.readAt <= Math.max(reading?.at ?? 0, failure?.at ?? 0)) return;
  const [leave, feeds] = [monitor.watch(), feedsOfSaved(id)];
  const adopted = monitor.reader.adopt(feeds, overview);
  if (adopted.parts.length > 0) takeIn(monitor, feeds, adopted);
  monitor.vouch();
  leave();
}

async function relist(id: string, signal: AbortSignal): Promise<void> {
  const refresh = await refreshDevice(id, signal);
  if (refresh.kind === 'failed') throw new ModbusError(refresh.fault);
  if (refresh.kind === 'other-device') throw new OtherDevice();
  if (refresh.kind === 'not-ready') throw new NotReady();
}

/**
 * Reads a saved device's overview afresh, and with `relists` its models first. Rejects when it does
 * not answer, or another does.
 */
export async function readOverview(
  id: string,
  signal: AbortSignal,
  {
    relists = requireDevice(id).listing.partial !== null,
    ...options
  }: OverviewOptions & { relists?: boolean } = {}
): Promise<Overview> {
  if (relists) await relist(id, signal);
  if (!options.isBackground) await untilRecognised(id, signal);
  const leave = monitorOf(id).watch();
  try {
    return await pollOverview(id, signal, options).catch((error: unknown) => {
      // The device has been listed anew.
      if (error instanceof ModelMoved) return pollOverview(id, signal, options);
      throw error;
    });
  } finally {
    leave();
  }
}
