import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeFlow } from '@/i18n/describe-flow';
import { describeFailure } from '@/i18n/describe-overview';
import { wordingOfValue } from '@/i18n/describe-readings';
import { freshPartsOf } from '@/overview/part';
import { findingsOf } from '@/overview/site/findings';
import type { SiteDevice } from '@/overview/site/site-device';
import { totalsOf } from '@/overview/site/totals';
import { appInfo } from '@/platform/appInfo';
import type { DeviceReport, Report } from '@/report/report';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { limitsOf } from '@/stores/limits.store';
import { currentSite } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { distinctNamesOf } from '../device/distinct-names';
import { monitorOf } from '../device/monitors.service';
import { readOverview } from '../device/overview.service';
import { siteHistory } from '../history/history.service';
import { loadCharts, loadEventLog, loadSinceLastVisit } from '../history/look-back.service';
import { readNamedValues } from '../library/maps.service';
import { silentHosts } from '../scan/silent-hosts';
import { glanceAt } from '../site/glance';
import { hasOtherInverter } from '../site/other-inverters';
import { outcomeOf, readEach, type ReadOptions } from '../site/read-each';
import { noteRound } from '../site/rounds';
import { loadWriteLog } from '../write/write-log.service';
import { missingFrom } from './missing';

/** SQLite's word for no limit. */
const ALL_ROWS = -1;
const CHART_BARS = 90;
const MOST_CHARTS = 3;

type Scope = Report['scope'];
type Readings = Pick<DeviceReport, 'hasAnswered' | 'parts' | 'flow' | 'namedValues' | 'gaps'>;

const NOTHING_READ: Readings = {
  hasAnswered: false,
  parts: [],
  flow: [],
  namedValues: [],
  gaps: [],
};

async function read(id: string, scope: Scope, signal: AbortSignal): Promise<Readings> {
  // A walk finds a meter that was added, but takes most of a large plant's requests.
  const options = scope === 'device' ? { relists: true } : { isBackground: true };
  const overview = await outcomeOf(readOverview(id, signal, options));
  if (!overview.ok) return NOTHING_READ;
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

function withState(id: string, readings: Readings, wasOffline: boolean): ReadDevice {
  const at = Date.now();
  const { summary, failure, ...glance } = glanceAt(monitorOf(id), at);
  return {
    ...glance,
    ...readings,
    at,
    isOld: false,
    failure: wasOffline ? null : (failure ?? (readings.hasAnswered ? null : 'unreadable')),
    // A device that answered, but not for its main figure, still has the summary of an earlier read.
    summary: failure && readings.hasAnswered ? null : summary,
  };
}

async function loadPast(
  id: string
): Promise<Pick<DeviceReport, 'limits' | 'log' | 'charts' | 'writes'>> {
  const log = await loadEventLog([id]);
  return {
    limits: limitsOf(id),
    log,
    charts: (await loadCharts(id, log.events, CHART_BARS)).slice(0, MOST_CHARTS),
    writes: await loadWriteLog(id, ALL_ROWS, 0),
  };
}

/** Reads the devices afresh. One that does not answer is reported as such. */
export async function readReport(
  { scope, note }: Pick<Report, 'scope' | 'note'>,
  devices: readonly Device[],
  options: ReadOptions
): Promise<Report> {
  const wasOffline = !useEnvironment.getState().online;
  const all = await readEach(devices, options, async ({ id }, signal) =>
    withState(id, wasOffline ? NOTHING_READ : await read(id, scope, signal), wasOffline)
  );
  if (scope === 'site' && !wasOffline) noteRound();
  await siteHistory().store();

  const ids = all.map(({ id }) => id);
  const names = distinctNamesOf(useDevices.getState().devices);
  const findings = new Map(findingsOf(all).map((each) => [each.deviceId, each]));
  const entries = await Promise.all(
    all.map(async (each) => ({
      ...each,
      ...(await loadPast(each.id)),
      name: names.get(each.id) ?? '',
      finding: findings.get(each.id) ?? null,
    }))
  );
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
