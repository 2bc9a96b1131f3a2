import type { ReactNode } from 'react';
import { addAfterAsking, importMap } from '@/hooks/maps/importMap';
import { useImport } from '@/hooks/settings/useImport';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { MapRow } from '@/maps/map-row';
import { nameOf } from '@/services/device/devices.service';
import { useDevices } from '@/stores/devices.store';
import { namedValuesOf, useMaps } from '@/stores/maps.store';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { EmptyCard, SectionTitle } from '../Card';
import { Menu, MenuRow } from '../Menu';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { Text } from '../Text';

interface Offer {
  id: string;
  title: string;
  hint: string;
  rows: readonly MapRow[];
}

export function UseMapScreen({ device }: { device: Device }): ReactNode {
  const maps = useMaps();
  const devices = useDevices((state) => state.devices);
  const { run } = useTask();
  const goBack = useGoBack();
  const { isRunning, rejection, start } = useImport(() => importMap(device.id));

  const fromDevices = devices.flatMap((other): Offer[] => {
    const rows = namedValuesOf(other.id, maps);
    if (other.id === device.id || rows.length === 0) return [];
    const hint = `${t.maps.summary(rows.length)} · ${t.common.address(other.connection)}`;
    return [{ id: other.id, title: nameOf(other), hint, rows }];
  });
  const fromFiles = maps.customMaps.map(({ id, rows }): Offer => ({
    id,
    title: id,
    hint: t.maps.summary(rows.length),
    rows,
  }));
  const take = ({ rows }: Offer): void =>
    run(async () => {
      if (await addAfterAsking(device.id, rows)) goBack();
    });
  const section = (title: string, icon: 'memory' | 'description', offers: Offer[]): ReactNode =>
    offers.length > 0 && (
      <Column gap="none">
        <SectionTitle isFlush text={title} />
        <Menu>
          {offers.map((offer) => (
            <MenuRow
              isAction
              key={offer.id}
              leading={icon}
              title={offer.title}
              hint={offer.hint}
              onPress={() => take(offer)}
            />
          ))}
        </Menu>
      </Column>
    );

  return (
    <Screen title={t.maps.use} subtitle={nameOf(device)}>
      {fromDevices.length + fromFiles.length === 0 ? (
        <EmptyCard text={t.maps.noMaps} />
      ) : (
        <Text variant="small" tone="muted" centered>
          {t.maps.useHint}
        </Text>
      )}
      {section(t.maps.fromDevices, 'memory', fromDevices)}
      {section(t.maps.fromFiles, 'description', fromFiles)}
      <Button
        kind="secondary"
        icon="file-upload"
        label={t.maps.import}
        isBusy={isRunning}
        onPress={start}
      />
      {rejection !== null && <Notice tone="error" title={t.models.rejected} text={rejection} />}
    </Screen>
  );
}
