import { t } from '@/i18n';
import type { OutgoingFile } from '@/platform/outgoingFile';
import { deviceListCsv } from '@/report/device-list';
import { reportPage } from '@/report/page';
import { recordingCsv } from '@/report/recording-list';
import { oneLine, reportText } from '@/report/text';
import { useDevices } from '@/stores/devices.store';
import { currentSite } from '@/stores/sites.store';
import { liveStateOf } from '../device/monitors.service';
import { failureOf } from '../device/summaries.service';
import type { Device } from '@/types/device.types';
import { sortableDate } from '@/utils/time';
import { nameOf } from '../device/devices.service';
import { distinctNamesOf } from '../device/distinct-names';
import { inSiteOrder } from '../device/site-order';
import { takeSnapshot } from '../device/snapshot.service';
import { siteHistory } from '../history/history.service';
import { loadSamples, loadVisits } from '../history/look-back.service';
import { onThisNetwork, type ReadOptions } from '../site/read-each';
import { siteName } from '../site/sites.service';
import { missingFrom, type ExportKind } from './missing';
import { readReport } from './report.service';

export interface Export {
  /** The mail's subject, and the file's name without its extension. */
  title: string;
  file: OutgoingFile;
  /** The short form, for a message or a mail's body. */
  text: string;
  /** What it lacks, in words. */
  warning: string | null;
}

const FORMATS = {
  report: { extension: 'html', mimeType: 'text/html' },
  list: { extension: 'csv', mimeType: 'text/csv' },
  recording: { extension: 'csv', mimeType: 'text/csv' },
  snapshot: { extension: 'json', mimeType: 'application/json' },
} satisfies Record<ExportKind, unknown>;

function titled(
  kind: ExportKind,
  subject: string | null,
  text: string
): Pick<Export, 'title' | 'file'> {
  // The name comes last, since a long one is cut to fit the file system.
  const title = oneLine(
    [t.share.kinds[kind], sortableDate(Date.now()), subject].filter(Boolean).join(' ')
  );
  const { extension, mimeType } = FORMATS[kind];
  return { title, file: { name: `${title}.${extension}`, mimeType, text } };
}

const siteDevices = (): Device[] => inSiteOrder(useDevices.getState().devices);

function warningOf(
  kind: ExportKind,
  device: Device | undefined,
  ...others: (string | false)[]
): string | null {
  const missing = missingFrom(kind, device);
  return (
    [missing.length > 0 && t.damage.missing(missing), ...others].filter(Boolean).join(' ') || null
  );
}

/** Of one device, or without one, of the site. */
export async function exportReport(
  device: Device | undefined,
  note: string,
  options: ReadOptions
): Promise<Export> {
  const devices = device ? [device] : siteDevices();
  const report = await readReport({ scope: device ? 'device' : 'site', note }, devices, options);
  const silent = report.devices.filter(({ hasAnswered }) => !hasAnswered).length;
  return {
    ...titled('report', device ? nameOf(device) : report.siteName, reportPage(report)),
    text: reportText(report),
    warning: warningOf(
      'report',
      device,
      silent > 0 && t.share.silentDevices(silent, devices.length)
    ),
  };
}

export async function exportDeviceList(): Promise<Export> {
  const site = currentSite();
  await siteHistory().store();
  const visits = await loadVisits(siteDevices().map(({ id }) => id));
  const devices = siteDevices().map((device) => {
    const kept = liveStateOf(device.id);
    return {
      device,
      name: nameOf(device),
      summary: kept.summary,
      energy: visits.get(device.id)?.at(-1)?.energy ?? null,
      failure: failureOf(device, kept),
    };
  });
  return {
    ...titled('list', site.name, deviceListCsv(siteName(site), devices)),
    text: '',
    warning: warningOf('list', undefined),
  };
}

export async function exportRecording(device: Device | undefined): Promise<Export> {
  await siteHistory().store();
  const names = distinctNamesOf(useDevices.getState().devices);
  const recorded = await Promise.all(
    (device ? [device] : siteDevices()).map(async ({ id }) => ({
      name: names.get(id) ?? '',
      samples: await loadSamples(id),
    }))
  );
  const warning = warningOf('recording', device);
  if (recorded.every(({ samples }) => samples.length === 0))
    throw new Error(warning ?? t.recording.none);
  return {
    ...titled('recording', device ? nameOf(device) : currentSite().name, recordingCsv(recorded)),
    text: '',
    warning,
  };
}

export async function exportSnapshot(
  device: Device,
  isAnonymous: boolean,
  { signal, onProgress }: ReadOptions
): Promise<Export> {
  onProgress({ done: 0, total: 1 });
  const { json, unreadCount, partCount, unknownWords } = await onThisNetwork(signal, (scoped) =>
    takeSnapshot(device.id, {
      isAnonymous,
      signal: scoped,
      onProgress: (done, total) => onProgress({ done, total }),
    })
  );
  return {
    // A device without a name goes by its address, and a name often says whose it is.
    ...titled('snapshot', isAnonymous ? null : nameOf(device), json),
    text: '',
    warning: warningOf(
      'snapshot',
      device,
      unreadCount > 0 && t.share.unreadParts(unreadCount, partCount),
      unknownWords > 0 && t.share.withheld(unknownWords)
    ),
  };
}
