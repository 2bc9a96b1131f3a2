import { wattsOf } from '@/limit/proof';
import {
  recordingChartsOf,
  type Ceiling,
  type Curve,
  type RecordedSample,
  type RecordingChart,
} from '@/overview/history/recording';
import { withoutEchoes, type EventLog } from '@/overview/history/timeline';
import { sinceLastVisit, type SinceVisit, type Visit } from '@/overview/history/visits';
import { useDevices } from '@/stores/devices.store';
import { limitsOf } from '@/stores/limits.store';
import { groupBy } from '@/utils/group';
import { sortableDate } from '@/utils/time';
import { OF_DEVICES, readRows } from '../app/rows.service';
import { findMonitor } from '../device/monitors.service';
import { inSiteOrder } from '../device/site-order';
import { curveRow, eventRow, samplesRow, spellRow, visitRow } from './history-rows';
import { PLACED_EVENTS } from './history-storage';
import { siteHistory } from './history.service';

/** Of a whole site. As in storage, those of the commonest kinds are left out first. */
const LISTED_EVENTS = 1000;

export async function loadEventLog(deviceIds: string[], most = LISTED_EVENTS): Promise<EventLog> {
  const ids = JSON.stringify(deviceIds);
  const events = await readRows('events', eventRow, {
    clause: `WHERE rowid IN (SELECT rowid FROM ${PLACED_EVENTS} ORDER BY place, startedAt DESC LIMIT ?)
      ORDER BY startedAt DESC, deviceId, kind`,
    params: [ids, most],
  });
  const stored = await readRows('recordings', spellRow, {
    columns: 'deviceId, watchedFrom AS "from", max(endedAt) AS "to"',
    clause: `WHERE ${OF_DEVICES} GROUP BY deviceId, watchedFrom`,
    params: [ids],
  });

  const { recorders } = siteHistory();
  const ongoing = new Set(deviceIds.flatMap((id) => recorders.get(id)?.ongoingIds ?? []));
  const running = deviceIds.flatMap((deviceId) => {
    const from = recorders.get(deviceId)?.watchedFrom ?? null;
    return from === null ? [] : { deviceId, from, to: Infinity };
  });
  const over = stored.filter(({ deviceId, from }) => recorders.get(deviceId)?.watchedFrom !== from);
  return {
    deviceIds,
    isCut: events.length === most,
    events: withoutEchoes(events).map((event) => ({ ...event, isOngoing: ongoing.has(event.id) })),
    spells: [...over, ...running],
  };
}

const ceilingsOf = (deviceId: string): Ceiling[] =>
  limitsOf(deviceId).flatMap((limit) => {
    const value = limit.proof.kind === 'unconfirmed' ? null : wattsOf(limit);
    return value === null ? [] : { from: limit.setAt, to: limit.end?.at ?? null, value };
  });

/** By device, the newest first. */
export async function loadCharts(
  { deviceIds, events }: Pick<EventLog, 'deviceIds' | 'events'>,
  barCount: number
): Promise<Map<string, RecordingChart[]>> {
  const curves = await readRows('recordings', curveRow, {
    columns: 'deviceId, watchedFrom, role, points',
    clause: `WHERE ${OF_DEVICES} ORDER BY deviceId, endedAt`,
    params: [JSON.stringify(deviceIds)],
  });
  const eventsOf = groupBy(events, ({ deviceId }) => deviceId);
  return new Map(
    [...groupBy(curves, ({ deviceId }) => deviceId)].map(([id, own]) => [
      id,
      recordingChartsOf(own, {
        barCount,
        events: eventsOf.get(id) ?? [],
        ceilings: ceilingsOf(id),
      }),
    ])
  );
}

export async function loadSamples(
  deviceId: string
): Promise<(RecordedSample & Pick<Curve, 'watchedFrom'>)[]> {
  const query = {
    columns: 'deviceId, watchedFrom, samples',
    clause: 'WHERE deviceId = ? ORDER BY endedAt',
    params: [deviceId],
  };
  return (await readRows('recordings', samplesRow, query)).flat();
}

/** By device, the oldest first. */
export async function loadVisits(deviceIds: string[]): Promise<Map<string, Visit[]>> {
  const query = { clause: `WHERE ${OF_DEVICES} ORDER BY day`, params: [JSON.stringify(deviceIds)] };
  const visits = new Map(deviceIds.map((id): [string, Visit[]] => [id, []]));
  for (const visit of await readRows('visits', visitRow, query))
    visits.get(visit.deviceId)?.push(visit);
  return visits;
}

export async function loadSinceLastVisit(deviceIds: string[]): Promise<SinceVisit | null> {
  const visits = await loadVisits(deviceIds);
  const devices = inSiteOrder(useDevices.getState().devices.filter(({ id }) => visits.has(id)));
  const visited = devices.map(({ id, identity, createdAt }) => ({
    id,
    identity,
    failure: findMonitor(id)?.failure,
    savedOn: sortableDate(createdAt),
    visits: visits.get(id) ?? [],
  }));
  return sinceLastVisit(visited, sortableDate(Date.now()));
}
