import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { reportError, useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { FAMILIES, familyOf } from '@/maps/families';
import type { Family } from '@/maps/family';
import { lookForMap, takeMapOff } from '@/services/device/recognition.service';
import { useNamedValues } from '@/stores/maps.store';
import { confirm, toast } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { MenuRow } from '../Menu';

interface Props {
  device: Device;
}

export function BuiltInMapRow({ device }: Props): ReactNode {
  return (
    <MenuRow
      leading="list-alt"
      title={t.maps.builtIn}
      hint={t.maps.builtInHint(familyOf(device.listing.map)?.title ?? '')}
      onPress={() => router.navigate(`/device/${device.id}/map`)}
    />
  );
}

export function NamedValuesRow({ device }: Props): ReactNode {
  const amount = useNamedValues(device.id).length;
  return (
    <MenuRow
      leading="bookmark-border"
      title={t.maps.title}
      hint={t.maps.summary(amount)}
      onPress={() => router.navigate(`/device/${device.id}/values`)}
    />
  );
}

async function takeOffAfterAsking(id: string, { title }: Family): Promise<void> {
  if (await confirm(t.maps.takeOffTitle(title), t.maps.takeOffBody, t.maps.takeOffConfirm)) {
    await takeMapOff(id);
  }
}

/** Takes a device's built-in map off, or looks for one. */
export function MapSwitchRow({ device: { id, listing } }: Props): ReactNode {
  const { isRunning, run } = useTask();
  const family = familyOf(listing.map);
  const look = (): void =>
    run(async (signal) => {
      const outcome = await lookForMap(id, signal);
      if (outcome !== 'found')
        toast('error', outcome === 'silent' ? t.maps.silent : t.maps.noneFits);
    });
  return family ? (
    <MenuRow
      isAction
      leading="layers-clear"
      title={t.maps.takeOff}
      onPress={() => void takeOffAfterAsking(id, family).catch(reportError)}
    />
  ) : (
    <MenuRow
      isAction
      leading="manage-search"
      title={t.maps.look}
      status={isRunning ? t.maps.looking : undefined}
      hint={FAMILIES.map(({ title }) => title).join(', ')}
      onPress={look}
    />
  );
}
