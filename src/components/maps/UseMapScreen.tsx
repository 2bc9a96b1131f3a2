import type { ReactNode } from 'react';
import { openPlusFeature } from '@/hooks/routes';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { MapRow } from '@/maps/map-row';
import { nameOf } from '@/services/device/devices.service';
import { addValues } from '@/services/library/maps.service';
import { useDevices } from '@/stores/devices.store';
import { namedValuesOf, useMaps } from '@/stores/maps.store';
import { confirm, toast } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { EmptyCard, SectionTitle } from '../Card';
import { Menu, MenuRow } from '../Menu';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { Text } from '../Text';

interface Offer {
  id: string;
  title: string;
  hint: string;
  rows: readonly MapRow[];
}

async function mayReplace(deviceId: string, rows: readonly MapRow[]): Promise<boolean> {
  const own = new Set(namedValuesOf(deviceId).map(({ name }) => name));
  const clashes = rows.filter(({ name }) => own.has(name));
  if (!clashes[0]) return true;
  const { replaceTitle, replaceBody, replace } = t.maps;
  return confirm(replaceTitle(clashes.length), replaceBody(clashes[0].name), replace);
}

export function UseMapScreen({ device }: { device: Device }): ReactNode {
  const maps = useMaps();
  const devices = useDevices((state) => state.devices);
  const { run } = useTask();
  const goBack = useGoBack();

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
      if (!(await mayReplace(device.id, rows))) return;
      await addValues(device.id, rows);
      toast('success', t.maps.added(rows.length));
      goBack();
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
        <EmptyCard text={t.maps.nothingToUse} />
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
        onPress={() => openPlusFeature('/models')}
      />
    </Screen>
  );
}
