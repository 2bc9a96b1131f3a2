import { ModbusError } from '@/modbus/errors';
import type { Feed } from '@/overview/feed';
import { summaryOf } from '@/overview/health';
import { allFeedsOf } from '@/overview/map-feeds';
import { mainFigureOf, numberOf, type Part } from '@/overview/part';
import { samplesOf } from '@/overview/point-trends';
import { OverviewReader, type Overview } from '@/overview/reader';
import { deviceKeyOf } from '@/session/compare';
import type { DeviceSession } from '@/session/device-session';
import { NotReady, OtherDevice } from '@/session/errors';
import { namedValuesOf } from '@/stores/maps.store';
import { showOverview } from '@/stores/overviews.store';
import { recordTrends } from '@/stores/trends.store';
import { ModelMoved } from '@/sunspec/header';
import { Cancelled } from '@/utils/async';
import { wasDenied } from '../app/network.service';
import { untilRecognised } from './recognition.service';
import { refreshDevice, relistingIfMoved } from './refresh.service';
import { readPoints, requireDevice, sessionOf } from './session.service';
import { flushSummary, forgetSummary, noteFailure, noteSummary } from './summaries.service';

const readers = new WeakMap<DeviceSession, { key: string; reader: OverviewReader }>();

/** A device with another address or identity starts afresh, ratings included. */
function readerOf(id: string): OverviewReader {
  const [session, key] = [sessionOf(id), deviceKeyOf(requireDevice(id))];
  const kept = readers.get(session);
  if (kept?.key === key) return kept.reader;
  const reader = new OverviewReader();
  readers.set(session, { key, reader });
  return reader;
}

const feedsOfSaved = (id: string): Feed[] => allFeedsOf(requireDevice(id), namedValuesOf(id));

function show(id: string, overview: Overview): Overview {
  showOverview(id, overview);
  return overview;
}

/** Marks all that is shown of a device as old, until it is read again. */
export function expireOverview(id: string): Overview {
  const [reader, feeds] = [readerOf(id), feedsOfSaved(id)];
  reader.expire(feeds);
  return show(id, reader.overview(feeds));
}

/** Forgets the figures of a device that has lost its map or its last named value. */
export async function clearOverview(id: string): Promise<void> {
  expireOverview(id);
  await forgetSummary(id);
}

function recordFigures(id: string, { parts, reads }: Overview): void {
  const figureOf = (part: Part): number | null =>
    part.isOld ? null : numberOf(mainFigureOf(part));
  const named = Object.values(reads).flatMap(({ feed, readings, isOld }) =>
    feed.hasTrends && !isOld ? samplesOf(readings) : []
  );
  const main = parts.map((part) => [part.key, figureOf(part)] as const);
  recordTrends(id, [...main, ...named], Date.now());
}

function noteError(id: string, error: unknown): void {
  // These are the phone's doing, and say nothing of the device.
  if (error instanceof Cancelled || wasDenied(error)) return;
  if (error instanceof OtherDevice) noteFailure(id, 'other-device');
  else noteFailure(id, error instanceof ModbusError ? 'no-answer' : 'unreadable');
}

/** Home must not show a meter's power in the place of an inverter that could not be read. */
function lacksFirstPart([first]: readonly Feed[], { parts, failures }: Overview): boolean {
  if (!failures.some(({ feed }) => feed.source.key === first?.source.key)) return false;
  return parts[0]?.isOld !== false || parts[0].key !== first?.describe([])[0]?.key;
}

/** One poll of a saved device's overview, which also feeds its trends and its row on Home. */
export async function pollOverview(id: string, signal: AbortSignal): Promise<Overview> {
  const [reader, feeds] = [readerOf(id), feedsOfSaved(id)];
  try {
    const overview = await relistingIfMoved(id, signal, () =>
      reader.read(feeds, (source) => readPoints(id, source, signal), {
        // The main figure shows, or turns grey, without waiting for any other model.
        onProgress: () => showOverview(id, reader.overview(feeds)),
        concernsDevice: (error) => sessionOf(id).isCheckFailure(error),
      })
    );
    recordFigures(id, show(id, overview));
    if (lacksFirstPart(feeds, overview)) noteFailure(id, 'unreadable');
    else await noteSummary(id, summaryOf(overview.parts, Date.now()));
    if (overview.failures.some(({ error, count }) => error instanceof ModelMoved && count === 1)) {
      await refreshDevice(id, signal);
    }
    return overview;
  } catch (error) {
    if (error instanceof Cancelled) throw error;
    recordFigures(id, expireOverview(id));
    noteError(id, error);
    throw error;
  }
}

async function relist(id: string, signal: AbortSignal): Promise<void> {
  const refresh = await refreshDevice(id, signal);
  if (refresh.kind === 'failed') throw new ModbusError(refresh.fault);
  if (refresh.kind === 'other-device') throw new OtherDevice();
  if (refresh.kind === 'not-ready') throw new NotReady();
}

/**
 * Reads a saved device's overview afresh and updates its row on Home. A device without parts is
 * still asked who it is, and with `relists` any device is. Rejects when it does not answer, or
 * another does.
 */
export async function readOverview(
  id: string,
  signal: AbortSignal,
  { relists = false } = {}
): Promise<Overview> {
  const device = requireDevice(id);
  if (relists || device.listing.partial || feedsOfSaved(id).length === 0) await relist(id, signal);
  await untilRecognised(id, signal);
  const overview = await pollOverview(id, signal).catch((error: unknown) => {
    // The device has been listed anew.
    if (error instanceof ModelMoved) return pollOverview(id, signal);
    throw error;
  });
  expireOverview(id);
  await flushSummary(id);
  return overview;
}
