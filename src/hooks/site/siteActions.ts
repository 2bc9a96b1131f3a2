import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { t } from '@/i18n';
import { nameOf, readDevices } from '@/services/device/devices.service';
import {
  countDevices,
  countWrites,
  deleteSite,
  moveDevice,
  occupantOf,
  siteName,
} from '@/services/site/sites.service';
import { ask, confirm, toast } from '@/stores/overlays.store';
import { findSite, type Site } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { reportError } from '../useTask';
import { withLimitWarning } from '../write/limitActions';

/** By site. Empty until they have been counted. */
export function useDeviceCounts(sites: Site[]): Map<string, number> {
  const [counts, setCounts] = useState(new Map<string, number>());
  useEffect(() => void countDevices().then(setCounts, reportError), [sites]);
  return counts;
}

export async function deleteSiteAfterAsking(site: Site): Promise<void> {
  const [devices, writes] = await Promise.all([readDevices(site.id), countWrites(site.id)]);
  const body = withLimitWarning(t.sites.deleteBody(devices.length, writes), devices);
  if (await confirm(t.sites.deleteTitle(siteName(site)), body, t.common.delete))
    await deleteSite(site.id);
}

/** Asks only where the other site has a device at the same address. */
export async function moveAfterAsking(device: Device, siteId: string): Promise<void> {
  const site = findSite(siteId);
  if (!site) return;
  const words = t.sites.move;
  const occupant = await occupantOf(siteId, device.connection);
  let replaced: Device | undefined;
  if (occupant) {
    const address = t.common.address(device.connection);
    const taken = words.takenBody(siteName(site), nameOf(occupant), address);
    const areAlike = occupant.identity.serial === device.identity.serial;
    const answer = await ask({
      title: words.takenTitle,
      body: withLimitWarning(areAlike ? `${taken} ${words.alike}` : taken, [occupant]),
      answers: [
        { value: 'keep-both', label: words.keepBoth },
        { value: 'replace', label: words.replace, isDestructive: true },
      ],
    });
    if (!answer) return;
    if (answer === 'replace') replaced = occupant;
  }
  await moveDevice(device.id, siteId, replaced?.id);
  router.dismissTo('/');
  toast('success', words.done(nameOf(device), siteName(site)));
}
