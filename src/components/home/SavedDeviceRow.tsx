import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openDevice } from '@/hooks/routes';
import { t } from '@/i18n';
import { describeSummary } from '@/i18n/describe-summary';
import { equipmentOf } from '@/overview/equipment';
import { nameOf } from '@/services/device/devices.service';
import { useLiveState } from '@/services/device/monitors.service';
import { failureOf } from '@/services/device/summaries.service';
import { space, type Tone } from '@/theme';
import type { Device } from '@/types/device.types';
import { roughTimeAgo } from '@/utils/time';
import { Badge } from '../Badge';
import { CardSlice, type SliceEdges } from '../Card';
import { EQUIPMENT_ICONS } from '../DeviceRow';
import { IconTile } from '../Icon';
import { HEALTH_TONES } from '../overview/health';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends SliceEdges {
  device: Device;
  now: number;
}

export const SavedDeviceRow = memo(function SavedDeviceRow({
  device,
  now,
  ...edges
}: Props): ReactNode {
  const kept = useLiveState(device.id, (state) => state);
  const { figure, status, health, isOld } = describeSummary(
    kept.summary,
    failureOf(device, kept),
    now
  );
  const tone: Tone = health ? HEALTH_TONES[health] : 'primary';
  const [name, address] = [nameOf(device), t.common.address(device.connection)];
  const kind = t.device.kinds[device.listing.kind];
  const seen = roughTimeAgo(Math.max(device.lastSeen, kept.summary?.readAt ?? 0), now);
  const read = kept.summary && roughTimeAgo(kept.summary.readAt, now);
  // One age serves both, unless the device has been seen since it was last read.
  const age = read && read !== seen ? read : null;
  const spoken = [
    name,
    figure,
    status,
    age && t.polling.read(age),
    address,
    kind,
    t.device.seen(seen),
  ];
  return (
    <CardSlice {...edges}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => openDevice(device.id)}
        style={styles.row}
      >
        <IconTile name={EQUIPMENT_ICONS[kept.summary?.role ?? equipmentOf(device)]} tone={tone} />
        <Column fill gap="none">
          <Row wrap gap="none" style={styles.head}>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            {figure !== null && (
              <Text variant="value" tone={isOld ? 'muted' : 'text'}>
                {figure}
              </Text>
            )}
          </Row>
          <Row wrap spread gap="none" style={styles.line}>
            <Text variant="caption" tone="muted">
              {address}
            </Text>
            {status !== null && (
              <Text variant="status" tone={tone}>
                {status}
              </Text>
            )}
          </Row>
          <Row wrap gap="none" style={styles.line}>
            <Badge isQuiet text={kind} />
            <Text variant="caption" tone="muted">
              {t.device.seen(seen)}
            </Text>
            {age !== null && (
              <Text variant="caption" tone="muted" style={styles.age}>
                {t.polling.read(age)}
              </Text>
            )}
          </Row>
        </Column>
      </Touchable>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  head: { columnGap: space.sm, alignItems: 'baseline' },
  // Where that leaves no room for the figure, as with large text, the figure takes the next line.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  line: { columnGap: 6, paddingTop: 2 },
  age: { marginLeft: 'auto' },
});
