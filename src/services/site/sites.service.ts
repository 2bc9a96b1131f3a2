import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { identityIn, type Finding } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { showDevices } from '@/stores/devices.store';
import { currentSite, findSite, useSites, type Site } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { fail, ok, type Result } from '@/utils/result';
import { optionalText } from '../app/cells';
import { readRows } from '../app/rows.service';
import { deleteRow, putRow, storage } from '../app/storage.service';
import { deviceChanges, readDevices } from '../device/devices.service';
import { isSavedAt, likenessOf } from '../device/matching';
import { findMonitor } from '../device/monitors.service';
import { readSummaries } from '../device/summaries.service';
import { leaveSite } from './runtime';

export const MAX_SITE_NAME_LENGTH = 60;

/** The site's id, or what is wrong with the name. */
export type SiteNameResult = Result<string, 'empty' | 'taken'>;

const siteRow = z.object({ id: z.string(), name: optionalText, isCurrent: z.int() });

export function siteName(site: Site): string {
  return site.name ?? t.sites.numbered(1);
}

function isTaken(name: string, exceptId?: string): boolean {
  return useSites
    .getState()
    .sites.some(
      (site) => site.id !== exceptId && siteName(site).toLowerCase() === name.toLowerCase()
    );
}

async function readSites(): Promise<{ sites: Site[]; current: Site }> {
  const spares = { name: null, isCurrent: 0 };
  const rows = await readRows('sites', siteRow, { clause: 'ORDER BY rowid', spares });
  const sites = rows.map(({ id, name }) => ({ id, name }));
  const current = sites[rows.findIndex(({ isCurrent }) => isCurrent)] ?? sites[0];
  if (current) return { sites, current };
  await putRow('sites', { id: randomUUID() });
  return readSites();
}

/**
 * Only the current site's devices are ever in memory. So an address is matched within it, and a
 * device of another site cannot be read or written.
 */
export async function loadSite(): Promise<void> {
  const { sites, current } = await readSites();
  const devices = await readDevices(current.id);
  // No site would show these, so they are named as damaged.
  await readRows('devices', z.never(), { clause: 'WHERE siteId NOT IN (SELECT id FROM sites)' });
  const isArriving = current.id !== currentSite().id;
  const summaries = isArriving ? await readSummaries(current.id) : [];
  if (isArriving) leaveSite();
  useSites.getState().show(sites, current);
  showDevices(devices);
  for (const { id, ...kept } of summaries) findMonitor(id)?.store.setState(kept);
}

/** In turn with the devices' own changes, so that none is saved into the wrong site. */
function change(statement: () => Promise<unknown>): Promise<void> {
  return deviceChanges.run(async () => {
    await statement();
    await loadSite();
  });
}

export function switchSite(id: string): Promise<void> {
  return change(() => storage().runAsync('UPDATE sites SET isCurrent = (id = ?)', [id]));
}

export async function renameSite(id: string, typed: string): Promise<SiteNameResult> {
  const name = typed.trim();
  if (!name) return fail('empty');
  if (isTaken(name, id)) return fail('taken');
  await change(() => putRow('sites', { id, name }));
  return ok(id);
}

export function addSite(name: string): Promise<SiteNameResult> {
  return renameSite(randomUUID(), name);
}

/** Adds a site under the next free number and makes it the current one. */
export async function startSite(): Promise<void> {
  let number = useSites.getState().sites.length + 1;
  while (isTaken(t.sites.numbered(number))) number++;
  const added = await addSite(t.sites.numbered(number));
  if (added.ok) await switchSite(added.value);
}

/** Its devices and their write logs go in the same statement. */
export function deleteSite(id: string): Promise<void> {
  return change(() => deleteRow('sites', id));
}

/** `replacedId` is a device of that site which gives up its address, and is deleted. */
export function moveDevice(id: string, siteId: string, replacedId?: string): Promise<void> {
  // Taking the other's rowid deletes it in the same statement. A BEGIN would also take in whatever
  // else is stored meanwhile, such as a write's log entry, since all share one connection.
  return change(() =>
    storage().runAsync(
      `UPDATE OR REPLACE devices
       SET siteId = ?, rowid = coalesce((SELECT rowid FROM devices WHERE id = ?), rowid)
       WHERE id = ?`,
      [siteId, replacedId ?? null, id]
    )
  );
}

/** The device that a site has saved at this address. */
export async function occupantOf(siteId: string, target: Target): Promise<Device | undefined> {
  return (await readDevices(siteId)).find((device) => isSavedAt(device, target));
}

/** Another site that has saved this very device, serial number and address alike. */
export async function siteOf(target: Target, finding: Finding): Promise<Site | undefined> {
  const serial = identityIn(finding)?.serial;
  if (!serial) return undefined;
  const rows = await storage().getAllAsync<{ siteId: string }>(
    'SELECT DISTINCT siteId FROM devices WHERE serial = ? AND siteId <> ?',
    [serial, currentSite().id]
  );
  for (const { siteId } of rows) {
    const isIt = (device: Device): boolean =>
      isSavedAt(device, target) && likenessOf(device, finding) === 'same';
    if ((await readDevices(siteId)).some(isIt)) return findSite(siteId);
  }
  return undefined;
}

export async function countDevices(): Promise<Map<string, number>> {
  const rows = await storage().getAllAsync<{ id: string; devices: number }>(
    `SELECT sites.id, count(devices.id) AS devices
     FROM sites LEFT JOIN devices ON siteId = sites.id GROUP BY sites.id`,
    []
  );
  return new Map(rows.map(({ id, devices }) => [id, devices]));
}

export async function countWrites(siteId: string): Promise<number> {
  const [row] = await storage().getAllAsync<{ writes: number }>(
    'SELECT count(*) AS writes FROM writeLog JOIN devices ON deviceId = devices.id WHERE siteId = ?',
    [siteId]
  );
  return row?.writes ?? 0;
}
