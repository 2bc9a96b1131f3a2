import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import { removeAllValues } from '@/services/library/maps.service';
import { useNamedValues } from '@/stores/maps.store';
import { confirm } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Button, IconButton } from '../Button';
import { EmptyCard } from '../Card';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { ExportButton } from './ExportButton';
import { MapTable } from './MapTable';
import { ValueActions } from './ValueActions';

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
        <ExportButton device={device} map={{ rows }} ownRows={rows} />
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
