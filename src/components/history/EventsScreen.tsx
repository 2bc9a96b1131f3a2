import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLookBack } from '@/hooks/history/useLookBack';
import { t } from '@/i18n';
import { timelineOf } from '@/overview/history/timeline';
import { distinctNamesOf } from '@/services/device/distinct-names';
import { KEPT_EVENTS } from '@/services/history/history-storage';
import { loadEventLog } from '@/services/history/look-back.service';
import { useDevices } from '@/stores/devices.store';
import { space } from '@/theme';
import type { Device } from '@/types/device.types';
import { CardSlice, EmptyCard } from '../Card';
import { DamageNotice } from '../DamageNotice';
import { ListScreen } from '../Screen';
import { Text } from '../Text';
import { EventRow, GapRow } from './EventRow';
import { LossNotice } from './LossNotice';

/** Of one device, or without one, of the site. */
export function EventsScreen({ device }: { device?: Device }): ReactNode {
  const all = useDevices((state) => state.devices);
  const log = useLookBack(loadEventLog, device ? [device] : all);
  const names = distinctNamesOf(all);
  const rows = log ? timelineOf(log.value, log.at) : [];
  return (
    <ListScreen
      title={t.events.title}
      subtitle={device && names.get(device.id)}
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('condition' in item ? 'event' : 'gap')}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          {'condition' in item ? (
            <EventRow
              event={item}
              now={log?.at ?? 0}
              deviceName={device ? undefined : names.get(item.deviceId)}
            />
          ) : (
            <GapRow gap={item} />
          )}
        </CardSlice>
      )}
      footer={
        <Text variant="caption" tone="muted" centered style={styles.limit}>
          {log?.value.isCut ? t.events.cut : t.events.kept(KEPT_EVENTS)}
        </Text>
      }
    >
      <LossNotice />
      <DamageNotice
        about={({ table, ownerId }) =>
          table === 'events' && (device ? ownerId === device.id : names.has(ownerId))
        }
      />
      {log && rows.length === 0 && <EmptyCard text={t.events.empty} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  limit: { padding: space.md },
});
