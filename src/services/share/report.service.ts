import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeFailure } from '@/i18n/describe-overview';
import { wordingOfValue } from '@/i18n/describe-readings';
import { freshPartsOf } from '@/overview/part';
import { appInfo } from '@/platform/appInfo';
import type { DeviceReport, Report } from '@/report/report';
import { useEnvironment } from '@/stores/environment.store';
import { currentSite } from '@/stores/sites.store';
import { liveStateOf } from '../device/monitors.service';
import type { Device } from '@/types/device.types';
import { nameOf } from '../device/devices.service';
import { readOverview } from '../device/overview.service';
import { requireDevice } from '../device/session.service';
import { loadWriteLog } from '../write/write-log.service';
import { readNamedValues } from '../library/maps.service';
import { outcomeOf, readEach, type ReadOptions } from '../site/read-each';

/** SQLite's word for no limit. */
const ALL_ROWS = -1;

type Readings = Pick<DeviceReport, 'failure' | 'parts' | 'namedValues' | 'gaps'>;

const NOTHING_READ = { parts: [], namedValues: [], gaps: [] };

async function read(id: string, signal: AbortSignal): Promise<Readings> {
  if (!useEnvironment.getState().online)
    return { ...NOTHING_READ, failure: { kind: null, reason: t.report.offline } };
  const overview = await outcomeOf(readOverview(id, signal, { relists: true }));
  if (!overview.ok) {
    const kind = liveStateOf(id).failure?.kind ?? null;
    return { ...NOTHING_READ, failure: { kind, reason: describeError(overview.problem) } };
  }
  const named = await outcomeOf(readNamedValues(id, signal));
  const gaps = overview.value.failures.map(describeFailure);
  if (!named.ok) gaps.push(t.report.namedValuesFailed(describeError(named.problem)));
  return {
    failure: null,
    parts: freshPartsOf(overview.value.parts),
    namedValues: (named.ok ? named.value : []).map((reading) => ({
      name: reading.slot.path,
      value: wordingOfValue(reading).plain,
    })),
    gaps,
  };
}

async function reportOn({ id }: Device, signal: AbortSignal): Promise<DeviceReport> {
  const readings = await read(id, signal);
  // After the read, which may have found new firmware.
  const device = requireDevice(id);
  const { summary, failure } = liveStateOf(id);
  return {
    ...readings,
    device,
    name: nameOf(device),
    at: Date.now(),
    // A device that answered, but not for its main figure, still has the summary of an earlier read.
    summary: failure && !readings.failure ? null : summary,
    writes: await loadWriteLog(id, ALL_ROWS, 0),
  };
}

/** Reads the devices afresh. One that does not answer is reported as such. */
export async function readReport(
  scope: Report['scope'],
  devices: readonly Device[],
  options: ReadOptions
): Promise<Report> {
  return {
    scope,
    siteName: currentSite().name,
    at: Date.now(),
    app: `${t.common.appName} ${appInfo.version}`,
    devices: await readEach(devices, options, reportOn),
  };
}
