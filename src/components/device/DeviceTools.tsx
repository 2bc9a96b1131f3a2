import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { UnitSearch } from '@/hooks/device/useUnitSearch';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { deleteDevice, nameOf } from '@/services/device/devices.service';
import { useEnvironment } from '@/stores/environment.store';
import { confirm, toast } from '@/stores/overlays.store';
import { useSites } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { SectionTitle } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { ChecksCard } from '../explanation/ChecksCard';
import { BuiltInMapRow, MapSwitchRow, NamedValuesRow } from '../maps/MapMenuRows';
import { Menu, MenuRow } from '../Menu';
import { goBack } from '../Screen';
import { Column } from '../Stack';
import { TrafficRow } from '../traffic/TrafficRow';

async function deleteAfterAsking(device: Device): Promise<void> {
  if (!(await confirm(t.device.deleteTitle(nameOf(device)), t.device.deleteBody, t.common.delete)))
    return;
  goBack();
  await deleteDevice(device.id);
}

export function DeviceTools({ device, units }: { device: Device; units: UnitSearch }): ReactNode {
  const { report, stop } = units.others;
  const online = useEnvironment((environment) => environment.online);
  const hasOtherSites = useSites(({ sites }) => sites.length > 1);
  return (
    <>
      <SectionTitle text={t.device.tools} />
      <Column>
        <Menu>
          {device.listing.map && <BuiltInMapRow device={device} />}
          <MenuRow
            leading="grid-on"
            title={t.device.registers}
            hint={t.device.registersHint}
            onPress={() => router.navigate(`/device/${device.id}/registers`)}
          />
          <NamedValuesRow device={device} />
          <MenuRow
            leading="history"
            title={t.write.log}
            hint={t.write.logHint}
            onPress={() => router.navigate(`/device/${device.id}/log`)}
          />
          <TrafficRow target={device.connection} />
          <MenuRow
            isAction
            leading="account-tree"
            title={t.device.otherUnits}
            hint={t.device.otherUnitsHint}
            onPress={online ? units.lookForOthers : () => toast('error', t.network.offline)}
          />
        </Menu>
        {report && (
          <ChecksCard
            report={report}
            before={device.connection}
            headings={t.device.otherUnitsState}
            onTake={units.takeOther}
            onStop={stop}
          />
        )}
        {!units.upgrade && <ConnectProgress {...units.connecting} />}
        <Menu>
          {device.listing.kind === 'modbus' && <MapSwitchRow device={device} />}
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
            onPress={() => void deleteAfterAsking(device).catch(reportError)}
          />
        </Menu>
      </Column>
    </>
  );
}
