import { useMemo, type ReactNode } from 'react';
import { useDeviceRefresh } from '@/hooks/device/useDeviceRefresh';
import { useUnitSearch } from '@/hooks/device/useUnitSearch';
import { t } from '@/i18n';
import type { Device } from '@/types/device.types';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { OfferCard } from '../explanation/OfferCard';
import { Notice } from '../Notice';
import { SkeletonRows } from '../Pulse';
import { ListScreen } from '../Screen';
import { DeviceTools } from './DeviceTools';
import { IdentityCard } from './IdentityCard';
import { ModelRow, modelRows } from './ModelRows';
import { RefreshProblem } from './RefreshProblem';

export function DeviceScreen({ device }: { device: Device }): ReactNode {
  const refresh = useDeviceRefresh(device.id);
  const units = useUnitSearch(device, refresh.result?.kind === 'refreshed');
  const rows = useMemo(() => modelRows(device.listing.models), [device.listing.models]);
  const partial = device.listing.kind === 'sunspec' ? device.listing.partial : null;
  const isListing = partial?.kind === 'not-listed' && refresh.isRefreshing;

  return (
    <ListScreen
      title={t.device.title}
      action={<IconButton icon="refresh" label={t.device.refresh} onPress={refresh.refresh} />}
      data={isListing ? [] : rows}
      keyExtractor={({ model }) => String(model.address)}
      renderItem={({ item }) => <ModelRow deviceId={device.id} row={item} />}
      onRefresh={refresh.refresh}
      refreshing={false}
      footer={<DeviceTools device={device} units={units} />}
    >
      <IdentityCard device={device} isRefreshing={refresh.isRefreshing} />
      <RefreshProblem device={device} refresh={refresh} />
      {units.upgrade && (
        <OfferCard offer={units.upgrade} before={device.connection} onTake={units.takeUpgrade} />
      )}
      {units.upgrade && <ConnectProgress {...units.connecting} />}
      {partial && !isListing && <Notice text={t.device.partial(t.problems.partial(partial))} />}
      {isListing && (
        <Card>
          <SkeletonRows rows={3} />
        </Card>
      )}
    </ListScreen>
  );
}
