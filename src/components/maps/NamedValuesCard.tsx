import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { openValueForm } from '@/hooks/maps/useValueForm';
import { t } from '@/i18n';
import { wordingOfValue } from '@/i18n/describe-readings';
import type { MapRow } from '@/maps/map-row';
import { mapSource } from '@/maps/map-source';
import { leadingValuesOf, SHOWN_VALUES } from '@/overview/map-feeds';
import { hasTrend, trendNameOf } from '@/overview/point-trends';
import type { PointReading } from '@/points/decode';
import { useNamedValues } from '@/stores/maps.store';
import { useOverview } from '@/services/device/monitors.service';
import { space, type Tone } from '@/theme';
import { CardSlice, SectionTitle } from '../Card';
import { Icon } from '../Icon';
import { MenuRow } from '../Menu';
import { LiveStatus } from '../overview/LiveStatus';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Trend } from '../Trend';

/** More than this would bury the device's serial number and tools, so the others are folded. */
const FIRST_VALUES = 8;

function toneOf(reading: PointReading | undefined, isOld: boolean): Tone {
  if (reading?.value.kind === 'unreadable') return 'warning';
  return isOld || reading?.value.kind !== 'present' ? 'muted' : 'text';
}

interface ValueProps {
  deviceId: string;
  row: MapRow;
  /** Undefined until it has been read. */
  reading?: PointReading;
  isOld: boolean;
}

const NamedValue = memo(function NamedValue(props: ValueProps): ReactNode {
  const { deviceId, row, reading, isOld } = props;
  const text = reading ? wordingOfValue(reading).plain : t.common.none;
  return (
    <Column gap="none" style={styles.value}>
      <Touchable
        aria-label={t.overview.spoken(row.name, text, isOld)}
        accessibilityHint={t.maps.editOne(row.name)}
        onPress={() =>
          openValueForm({ deviceId, row, words: reading?.words ?? null, isNew: false })
        }
        style={styles.head}
      >
        <Column fill gap="none">
          <Text variant="small" tone="muted">
            {row.name}
          </Text>
          <Text variant="lead" tone={toneOf(reading, isOld)}>
            {text}
          </Text>
        </Column>
        <Icon name="chevron-right" tone="muted" size={20} />
      </Touchable>
      {reading && hasTrend(reading) && (
        <Trend deviceId={deviceId} name={trendNameOf(reading)} unit={row.unit} isOld={isOld} />
      )}
    </Column>
  );
});

/** A device's named values, each with its trend. They are read in the overview's poll. */
export function NamedValuesCard({ live }: { live: LiveOverview }): ReactNode {
  const { deviceId } = live.poll;
  const rows = useNamedValues(deviceId);
  const source = mapSource({ rows: leadingValuesOf(rows) });
  const readings = useOverview(deviceId, ({ reads }) => reads[source.key]?.readings);
  const isOld = useOverview(deviceId, ({ reads }) => reads[source.key]?.isOld ?? false);
  const hasParts = useOverview(deviceId, ({ parts }) => parts.length > 0);
  const [isUnfolded, setUnfolded] = useState(false);
  if (rows.length === 0) return null;

  const shown = rows.slice(0, isUnfolded ? SHOWN_VALUES : FIRST_VALUES);
  const foldedCount = Math.min(rows.length, SHOWN_VALUES) - shown.length;
  return (
    <Column gap="none">
      <Row wrap spread gap="none" style={!hasParts && styles.heading}>
        <SectionTitle isFlush text={t.maps.title} />
        {!hasParts && <LiveStatus live={live} />}
      </Row>
      {shown.map((row, index) => {
        const reading = readings?.[index];
        return (
          <CardSlice key={row.name} isFirst={index === 0} isLast={index === rows.length - 1}>
            <NamedValue deviceId={deviceId} row={row} reading={reading} isOld={isOld} />
          </CardSlice>
        );
      })}
      {shown.length < rows.length && (
        <CardSlice isFirst={false} isLast>
          {foldedCount > 0 ? (
            <MenuRow
              isAction
              leading="expand-more"
              title={t.maps.showMore(foldedCount)}
              onPress={() => setUnfolded(true)}
            />
          ) : (
            <MenuRow
              leading="list"
              title={t.maps.showAll(rows.length)}
              onPress={() => router.navigate(`/device/${deviceId}/values`)}
            />
          )}
        </CardSlice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: space.md },
  value: { paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.xs },
});
