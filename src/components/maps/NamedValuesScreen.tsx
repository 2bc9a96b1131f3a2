import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { MapRow } from '@/maps/map-row';
import { nameOf } from '@/services/device/devices.service';
import { exportMap, removeAllValues } from '@/services/library/maps.service';
import { useNamedValues } from '@/stores/maps.store';
import { confirm, toast } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Button, IconButton } from '../Button';
import { EmptyCard } from '../Card';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { MapTable } from './MapTable';
import { ValueActions } from './ValueActions';

async function exportValues(device: Device, rows: readonly MapRow[]): Promise<void> {
  if ((await exportMap(nameOf(device), rows)) === 'saved') toast('success', t.maps.exported);
}

async function removeAllAfterAsking(device: Device, amount: number): Promise<void> {
  if (await confirm(t.maps.removeAllTitle(amount), t.maps.removeAllBody, t.maps.removeAll)) {
    await removeAllValues(device.id);
  }
}

export function NamedValuesScreen({ device }: { device: Device }): ReactNode {
  const rows = useNamedValues(device.id);
  const chooseMap = (): void => router.navigate(`/device/${device.id}/use-map`);
  if (rows.length === 0) {
    return (
      <Screen title={t.maps.title} subtitle={nameOf(device)}>
        <EmptyCard text={t.maps.empty} />
        <Button
          icon="grid-on"
          label={t.device.registers}
          onPress={() => router.navigate(`/device/${device.id}/registers`)}
        />
        <Button kind="secondary" icon="playlist-add" label={t.maps.use} onPress={chooseMap} />
      </Screen>
    );
  }
  return (
    <MapTable
      title={t.maps.title}
      device={device}
      map={{ rows }}
      renderMore={(reading) => <ValueActions deviceId={device.id} reading={reading} />}
    >
      <Row wrap spread>
        <Button kind="plain" icon="playlist-add" label={t.maps.use} onPress={chooseMap} />
        <Button
          kind="plain"
          icon="file-download"
          label={t.maps.export}
          onPress={() => void exportValues(device, rows).catch(reportError)}
        />
        <IconButton
          tone="error"
          icon="delete-outline"
          label={t.maps.removeAll}
          onPress={() => void removeAllAfterAsking(device, rows.length).catch(reportError)}
        />
      </Row>
    </MapTable>
  );
}
