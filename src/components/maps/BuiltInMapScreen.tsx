import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { familyOf } from '@/maps/families';
import { wholeMapOf } from '@/maps/map-source';
import type { Device } from '@/types/device.types';
import { GoneScreen } from '../GoneScreen';
import { Text } from '../Text';
import { ExportButton } from './ExportButton';
import { MapTable } from './MapTable';

export function BuiltInMapScreen({ device }: { device: Device }): ReactNode {
  const family = familyOf(device.listing.map);
  if (!family) return <GoneScreen text={t.maps.isOff} />;
  return (
    <MapTable title={t.maps.builtInTitle(family.title)} device={device} map={wholeMapOf(family)}>
      {(family.positiveGrid ?? family.positiveBattery) && (
        <Text variant="caption" tone="muted" centered>
          {t.maps.signs(family)}
        </Text>
      )}
      <ExportButton device={device} map={wholeMapOf(family)} />
    </MapTable>
  );
}
