import type { ReactNode } from 'react';
import { moveAfterAsking, useDeviceCounts } from '@/hooks/site/siteActions';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import { siteName } from '@/services/site/sites.service';
import { useSites } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { Menu, MenuRow } from '../Menu';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { AddSite } from './AddSite';

export function MoveScreen({ device }: { device: Device }): ReactNode {
  const { sites, current } = useSites();
  const counts = useDeviceCounts(sites);
  const task = useTask();
  const moveTo = (siteId: string): void => task.run(() => moveAfterAsking(device, siteId));
  return (
    <Screen title={t.sites.move.title}>
      <Text variant="small" tone="muted" centered>
        {t.sites.move.hint(nameOf(device))}
      </Text>
      <Menu>
        {sites
          .filter(({ id }) => id !== current.id)
          .map((site) => (
            <MenuRow
              key={site.id}
              isAction
              leading="place"
              title={siteName(site)}
              hint={t.sites.devices(counts.get(site.id) ?? 0)}
              onPress={() => moveTo(site.id)}
            />
          ))}
      </Menu>
      <AddSite onAdded={moveTo} />
    </Screen>
  );
}
