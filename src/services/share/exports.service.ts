import { t } from '@/i18n';
import type { OutgoingFile } from '@/platform/outgoingFile';
import { deviceListCsv } from '@/report/device-list';
import { reportPage } from '@/report/page';
import { oneLine, reportText } from '@/report/text';
import { useDevices } from '@/stores/devices.store';
import { currentSite } from '@/stores/sites.store';
import { liveStateOf } from '../device/monitors.service';
import { failureOf } from '../device/summaries.service';
import type { Device } from '@/types/device.types';
import { sortableDate } from '@/utils/time';
import { nameOf } from '../device/devices.service';
import { inSiteOrder } from '../device/site-order';
import { takeSnapshot } from '../device/snapshot.service';
import { onThisNetwork, type ReadOptions } from '../site/read-each';
import { siteName } from '../site/sites.service';
import { readReport } from './report.service';

export type ExportKind = keyof typeof t.share.kinds;

export interface Export {
  /** The mail's subject, and the file's name without its extension. */
  title: string;
  file: OutgoingFile;
  /** The short form, for a message or a mail's body. */
  text: string;
  /** What could not be read, in words. */
  warning: string | null;
}

const FORMATS = {
  report: { extension: 'html', mimeType: 'text/html' },
  list: { extension: 'csv', mimeType: 'text/csv' },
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

/** Of one device, or without one, of the site. */
export async function exportReport(
  device: Device | undefined,
  options: ReadOptions
): Promise<Export> {
  const devices = device ? [device] : siteDevices();
  const report = await readReport(device ? 'device' : 'site', devices, options);
  const silent = report.devices.filter(({ failure }) => failure).length;
  return {
    ...titled('report', device ? nameOf(device) : report.siteName, reportPage(report)),
    text: reportText(report),
    warning: silent > 0 ? t.share.silentDevices(silent, devices.length) : null,
  };
}

export function exportDeviceList(): Export {
  const site = currentSite();
  const devices = siteDevices().map((device) => {
    const kept = liveStateOf(device.id);
    return {
      device,
      name: nameOf(device),
      summary: kept.summary,
      failure: failureOf(device, kept),
    };
  });
  return {
    ...titled('list', site.name, deviceListCsv(siteName(site), devices)),
    text: '',
    warning: null,
  };
}

export async function exportSnapshot(
  device: Device,
  isAnonymous: boolean,
  { signal, onProgress }: ReadOptions
): Promise<Export> {
  onProgress({ done: 0, total: 1 });
  const { json, unreadCount, partCount } = await onThisNetwork(signal, (scoped) =>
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
    warning: unreadCount > 0 ? t.share.unreadParts(unreadCount, partCount) : null,
  };
}
