import { useMemo, type ReactNode } from 'react';
import { useDeviceRefresh } from '@/hooks/device/useDeviceRefresh';
import { useLiveOverview } from '@/hooks/device/useLiveOverview';
import { useUnitSearch } from '@/hooks/device/useUnitSearch';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import { useNamedValues } from '@/stores/maps.store';
import { useOverview } from '@/services/device/monitors.service';
import type { Device } from '@/types/device.types';
import { Card, SectionTitle } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { OfferCard } from '../explanation/OfferCard';
import { DeviceHistory } from '../history/DeviceHistory';
import { LimitCard, LimitRow } from '../limit/LimitRow';
import { LimitSheetHost } from '../limit/LimitSheet';
import { NamedValuesCard } from '../maps/NamedValuesCard';
import { TwinNotice } from '../maps/TwinNotice';
import { Notice } from '../Notice';
import { OverviewCards } from '../overview/OverviewCards';
import { SkeletonRows } from '../Pulse';
import { ListScreen } from '../Screen';
import { ShareButton } from '../share/ShareButton';
import { Column } from '../Stack';
import { OtherClientNotice } from '../traffic/OtherClientNotice';
import { DeviceProblem } from './DeviceProblem';
import { DeviceTools } from './DeviceTools';
import { IdentityCard } from './IdentityCard';
import { ModelRow, modelRows } from './ModelRows';

function DeviceDetail({ device }: { device: Device }): ReactNode {
  const live = useLiveOverview(device);
  const refresh = useDeviceRefresh(device.id, live);
  const hasParts = useOverview(device.id, ({ parts }) => parts.length > 0);
  const hasValues = useNamedValues(device.id).length > 0;
  const units = useUnitSearch(device, refresh.result?.kind === 'refreshed');
  const rows = useMemo(() => modelRows(device.listing.models), [device.listing.models]);
  const partial = device.listing.kind === 'sunspec' ? device.listing.partial : null;
  const isListing = partial?.kind === 'not-listed' && refresh.isRefreshing;

  return (
    <ListScreen
      title={nameOf(device)}
      subtitle={t.common.address(device.connection)}
      action={<ShareButton deviceId={device.id} />}
      data={isListing ? [] : rows}
      keyExtractor={({ model }) => String(model.address)}
      renderItem={({ item }) => <ModelRow deviceId={device.id} row={item} />}
      onRefresh={refresh.refresh}
      refreshing={false}
      footer={<DeviceTools device={device} />}
    >
      <DeviceProblem device={device} live={live} refresh={refresh} />
      <TwinNotice device={device} />
      {!hasParts && <LimitCard device={device} />}
      <OverviewCards live={live} footer={<LimitRow device={device} />} />
      <OtherClientNotice endpoint={device.connection} />
      <NamedValuesCard live={live} />
      <DeviceHistory device={device} />
      <Column gap="none">
        {(hasParts || hasValues) && <SectionTitle isFlush text={t.device.title} />}
        <IdentityCard device={device} refresh={refresh} />
      </Column>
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

/** What was read, or failed, over one connection says nothing once it has been edited. */
export function DeviceScreen({ device }: { device: Device }): ReactNode {
  return (
    <LimitSheetHost key={JSON.stringify(device.connection)} device={device}>
      <DeviceDetail device={device} />
    </LimitSheetHost>
  );
}
