import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeFlow } from '@/i18n/describe-flow';
import { describeFailure } from '@/i18n/describe-overview';
import { wordingOfValue } from '@/i18n/describe-readings';
import { isConnectFailure } from '@/modbus/errors';
import { freshPartsOf } from '@/overview/part';
import { findingsOf } from '@/overview/site/findings';
import type { SiteDevice } from '@/overview/site/site-device';
import { totalsOf } from '@/overview/site/totals';
import { appInfo } from '@/platform/appInfo';
import type { DeviceReport, Report } from '@/report/report';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { limitsOf } from '@/stores/limits.store';
import { endCutOff, isCutOff } from '@/stores/reach.store';
import { currentSite } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { groupBy } from '@/utils/group';
import { distinctNamesOf } from '../device/distinct-names';
import { isOnPort } from '../device/matching';
import { monitorOf, noteFailure } from '../device/monitors.service';
import { readOverview } from '../device/overview.service';
import { siteHistory } from '../history/history.service';
import { loadCharts, loadEventLog, loadSinceLastVisit } from '../history/look-back.service';
import { readNamedValues } from '../library/maps.service';
import { silentHosts } from '../scan/silent-hosts';
import { glanceAt, withLowsOf } from '../site/glance';
import { hasOtherInverter } from '../site/other-inverters';
import { outcomeOf, readEach, type ReadOptions } from '../site/read-each';
import { noteRound, useLastRound } from '../site/rounds';
import { useWatch } from '../site/watch.service';
import { loadAllWrites } from '../write/write-log.service';
import { missingFrom } from './missing';

/** SQLite's word for no limit. */
const ALL_ROWS = -1;
const CHART_BARS = 90;
const MOST_CHARTS = 3;
/** A gateway that took no connection for this many units is not tried for each of the others. */
const MOST_UNREACHED = 2;

type Scope = Report['scope'];
type Readings = Pick<DeviceReport, 'hasAnswered' | 'parts' | 'flow' | 'namedValues' | 'gaps'>;

const NOTHING_READ: Readings = {
  hasAnswered: false,
  parts: [],
  flow: [],
  namedValues: [],
  gaps: [],
};

async function read(
  device: Device,
  scope: Scope,
  unreached: Device[],
  signal: AbortSignal
): Promise<Readings> {
  const { id, connection } = device;
  if (unreached.filter((each) => isOnPort(each, connection)).length >= MOST_UNREACHED) {
    noteFailure(id, 'no-answer');
    return NOTHING_READ;
  }
  // A walk finds a meter that was added, but takes most of a large plant's requests.
  const options = scope === 'device' ? { relists: true } : { isBackground: true };
  const overview = await outcomeOf(readOverview(id, signal, options));
  if (!overview.ok) {
    if (isConnectFailure(overview.problem)) unreached.push(device);
    return NOTHING_READ;
  }
  const { parts, failures } = overview.value;
  const gaps = failures.map(describeFailure);
  if (parts.some((part) => part.hasUnreadAlarms || part.alarms.some(({ isOld }) => isOld)))
    gaps.push(t.report.alarmsUnread);
  const named = await outcomeOf(readNamedValues(id, signal));
  if (!named.ok) gaps.push(t.report.namedValuesFailed(describeError(named.problem)));
  return {
    hasAnswered: true,
    parts: freshPartsOf(parts),
    flow: describeFlow(parts, { hasOtherInverter: hasOtherInverter(id) }).filter(
      ({ figure }) => !figure.isOld
    ),
    namedValues: (named.ok ? named.value : []).map((reading) => ({
      name: reading.slot.path,
      value: wordingOfValue(reading).plain,
    })),
    gaps,
  };
}

/** A device as it stood right after its read, since a large plant's last one is read much later. */
type ReadDevice = Readings & Pick<DeviceReport, 'device' | 'at' | 'summary'> & SiteDevice;

function withState(id: string, readings: Readings): ReadDevice {
  const at = Date.now();
  const { summary, failure, ...glance } = glanceAt(monitorOf(id), at);
  return {
    ...glance,
    ...readings,
    at,
    isOld: false,
    failure: failure ?? (readings.hasAnswered ? null : 'unreadable'),
    // A device that answered, but not for its main figure, still has the summary of an earlier read.
    summary: failure && readings.hasAnswered ? null : summary,
  };
}

type Past = Pick<DeviceReport, 'limits' | 'log' | 'charts' | 'writes'>;

/** A few statements for all the devices, since each is a round trip to the database's thread. */
async function loadPast(ids: string[]): Promise<(id: string) => Past> {
  await siteHistory().store();
  const log = await loadEventLog(ids, ALL_ROWS);
  const charts = await loadCharts(log, CHART_BARS);
  const events = groupBy(log.events, ({ deviceId }) => deviceId);
  const spells = groupBy(log.spells, ({ deviceId }) => deviceId);
  const writes = groupBy(await loadAllWrites(ids), ({ deviceId }) => deviceId);
  return (id) => ({
    limits: limitsOf(id),
    log: { deviceIds: [id], events: events.get(id) ?? [], spells: spells.get(id) ?? [] },
    charts: charts.get(id)?.slice(0, MOST_CHARTS) ?? [],
    writes: writes.get(id) ?? [],
  });
}

/** Null where the phone cannot reach the site, as back in the office. */
async function readAll(
  scope: Scope,
  devices: readonly Device[],
  options: ReadOptions
): Promise<ReadDevice[] | null> {
  if (!useEnvironment.getState().online) return null;
  const unreached: Device[] = [];
  let hasBegun = false;
  const readOne = async (device: Device, signal: AbortSignal): Promise<ReadDevice> => {
    const readings = await read(device, scope, unreached, signal);
    if (isCutOff()) throw new Error(t.share.cutOff);
    hasBegun ||= readings.hasAnswered;
    return withState(device.id, readings);
  };
  try {
    return await readEach(devices, options, readOne);
  } catch (error) {
    if (hasBegun || !isCutOff() || options.signal.aborted) throw error;
    return null;
  } finally {
    if (!useWatch.current().getState()) endCutOff();
  }
}

/** Reads the devices afresh. One that does not answer is reported as such. */
export async function readReport(
  { scope, note }: Pick<Report, 'scope' | 'note'>,
  devices: readonly Device[],
  options: ReadOptions
): Promise<Report> {
  const reached = await readAll(scope, devices, options);
  const wasOffline = !reached;
  const all =
    reached ?? devices.map(({ id }) => ({ ...withState(id, NOTHING_READ), failure: null }));
  const own = findingsOf(all);
  if (scope === 'site' && reached) noteRound({ findings: own, at: Date.now() });
  // Home says who is low: it knows one device's peers, and during a watch it sees through a cloud.
  const findings = withLowsOf(useLastRound.current().getState(), own, Date.now());

  const ids = all.map(({ id }) => id);
  const names = distinctNamesOf(useDevices.getState().devices);
  const pastOf = await loadPast(ids);
  const entries = all.map((each) => {
    const finding = findings.get(each.id);
    const isCurrent = finding && !finding.isOld && (reached || own.includes(finding));
    return {
      ...each,
      ...pastOf(each.id),
      name: names.get(each.id) ?? '',
      finding: isCurrent ? finding : null,
    };
  });
  return {
    scope,
    siteName: currentSite().name,
    at: Date.now(),
    app: `${t.common.appName} ${appInfo.version}`,
    wasOffline,
    note,
    totals: totalsOf(all),
    since: await loadSinceLastVisit(ids),
    devices: entries,
    silentHosts: scope === 'site' ? silentHosts() : [],
    missing: missingFrom('report', scope === 'site' ? undefined : devices[0]),
  };
}
