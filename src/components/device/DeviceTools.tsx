import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openSweep } from '@/hooks/sweep/openSweep';
import { reportError } from '@/hooks/useTask';
import { useGoBack } from '@/hooks/useGoBack';
import { withLimitWarning } from '@/hooks/write/limitActions';
import { t } from '@/i18n';
import { deleteDevice, nameOf } from '@/services/device/devices.service';
import { confirm } from '@/stores/overlays.store';
import { useSettings } from '@/stores/settings.store';
import { useSites } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { SectionTitle } from '../Card';
import { BuiltInMapRow, MapSwitchRow, NamedValuesRow } from '../maps/MapMenuRows';
import { Menu, MenuRow } from '../Menu';
import { Column } from '../Stack';
import { TrafficRow } from '../traffic/TrafficRow';

async function deleteAfterAsking(device: Device, goBack: () => void): Promise<void> {
  const body = withLimitWarning(t.device.deleteBody, [device]);
  if (!(await confirm(t.device.deleteTitle(nameOf(device)), body, t.common.delete))) return;
  goBack();
  await deleteDevice(device.id);
}

export function DeviceTools({ device }: { device: Device }): ReactNode {
  const goBack = useGoBack();
  const hasOtherSites = useSites(({ sites }) => sites.length > 1);
  const { timeoutMs, pauseMs } = device.connection;
  const usualTimeoutMs = useSettings((settings) => settings.timeoutMs);
  const timing = [
    timeoutMs !== usualTimeoutMs && `${t.device.timeout} ${t.device.milliseconds(timeoutMs)}`,
    pauseMs > 0 && `${t.device.pause} ${t.device.milliseconds(pauseMs)}`,
  ];
  return (
    <>
      <SectionTitle text={t.device.tools} />
      <Column>
        <Menu isQuiet>
          {device.listing.map && <BuiltInMapRow device={device} />}
          <MenuRow
            leading="grid-on"
            title={t.device.registers}
            onPress={() => router.navigate(`/device/${device.id}/registers`)}
          />
          <NamedValuesRow device={device} />
          <MenuRow
            leading="history"
            title={t.write.log}
            onPress={() => router.navigate(`/device/${device.id}/log`)}
          />
          {device.listing.kind === 'modbus' && <MapSwitchRow device={device} />}
          <MenuRow
            leading="settings-ethernet"
            title={t.connection.edit}
            status={timing.filter(Boolean).join(' · ') || undefined}
            onPress={() => router.navigate(`/device/${device.id}/connection`)}
          />
          <MenuRow
            leading="account-tree"
            title={t.sweep.open}
            onPress={() => openSweep(device.connection, device)}
          />
          <TrafficRow target={device.connection} />
        </Menu>
        <Menu isQuiet>
          {hasOtherSites && (
            <MenuRow
              leading="place"
              title={t.sites.move.title}
              onPress={() => router.navigate(`/device/${device.id}/move`)}
            />
          )}
          <MenuRow
            isAction
            leading="delete-outline"
            tone="error"
            title={t.device.deleteDevice}
            onPress={() => void deleteAfterAsking(device, goBack).catch(reportError)}
          />
        </Menu>
      </Column>
    </>
  );
}
