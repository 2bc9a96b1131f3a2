import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLiveOverview } from '@/hooks/device/useLiveOverview';
import { openDevice } from '@/hooks/routes';
import { t } from '@/i18n';
import { describeShortfall } from '@/i18n/describe-findings';
import type { Standing } from '@/overview/site/peers';
import { invertersOf } from '@/overview/site/site-device';
import { nameOf } from '@/services/device/devices.service';
import { distinctNamesOf } from '@/services/device/distinct-names';
import { useOverview } from '@/services/device/monitors.service';
import { useSiteGlance } from '@/hooks/site/useSiteGlance';
import { findDevice, useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { roughTimeAgo } from '@/utils/time';
import { Badge } from '../Badge';
import { Menu, MenuRow } from '../Menu';
import { LiveStatus } from '../overview/LiveStatus';
import { NetworkNotice } from '../NetworkNotice';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { Text } from '../Text';
import { PeerCard } from './PeerCard';

interface Props {
  device: Device;
  peer: Device;
  /** Null once the inverter has caught up. */
  shortfall: string | null;
}

function Comparison({ device, peer, shortfall }: Props): ReactNode {
  const live = useLiveOverview(device);
  useLiveOverview(peer);
  const own = invertersOf(useOverview(device.id, ({ parts }) => parts));
  const typical = invertersOf(useOverview(peer.id, ({ parts }) => parts));
  const names = useDevices(({ devices }) => distinctNamesOf(devices));
  return (
    <Screen title={nameOf(device)} subtitle={t.common.address(device.connection)}>
      <NetworkNotice />
      {own.map((part, index) => (
        <PeerCard key={part.key} own={part} typical={typical[index]}>
          {index === 0 && (
            <Row wrap gap="none">
              {shortfall && <Badge tone="warning" text={shortfall} />}
              <LiveStatus live={live} />
            </Row>
          )}
        </PeerCard>
      ))}
      {shortfall && (
        <Text variant="caption" tone="muted" centered>
          {t.peers.causes}
        </Text>
      )}
      <Menu>
        {[device, peer].map((each) => (
          <MenuRow
            key={each.id}
            leading="solar-power"
            title={names.get(each.id) ?? ''}
            hint={each === device ? t.peers.own : t.peers.typical}
            onPress={() => openDevice(each.id)}
          />
        ))}
      </Menu>
    </Screen>
  );
}

/** The evidence for a low inverter: its DC inputs beside a typical peer's, both live. */
export function PeersScreen({ device }: { device: Device }): ReactNode {
  const { findings, roundAt, at } = useSiteGlance();
  const finding = findings.find(({ deviceId }) => deviceId === device.id);
  const standing: Standing | null = finding?.id === 'below-peers' ? finding : null;
  // The peer in the middle is another one in each round.
  const [peerId] = useState(standing?.typicalId ?? '');
  const peer = useDevices((state) => findDevice(peerId, state));
  if (!peer) return <Redirect href={`/device/${device.id}`} />;
  const age = finding?.isOld ? ` · ${roughTimeAgo(roundAt, at)}` : '';
  return (
    <Comparison
      device={device}
      peer={peer}
      shortfall={standing && describeShortfall(standing) + age}
    />
  );
}
