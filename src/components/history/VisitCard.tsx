import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSinceLastVisit } from '@/hooks/history/useSinceLastVisit';
import { openDevice } from '@/hooks/routes';
import { t } from '@/i18n';
import type { SinceText, VisitText } from '@/i18n/describe-history';
import { distinctNamesOf } from '@/services/device/distinct-names';
import { useDevices } from '@/stores/devices.store';
import { space } from '@/theme';
import { CardSlice, type SliceEdges } from '../Card';
import { DeviceRow } from '../DeviceRow';
import { ListScreen } from '../Screen';
import { Row } from '../Stack';
import { Text } from '../Text';
import { LinkedTitle } from './LinkedTitle';

const SHOWN_ROWS = 3;

function TotalRow({ total, isLast }: Pick<SinceText, 'total'> & { isLast: boolean }): ReactNode {
  if (!total) return null;
  return (
    <CardSlice isFirst isLast={isLast}>
      <Row wrap spread style={styles.total}>
        <Text variant="small" tone="muted">
          {total.label}
        </Text>
        <Text variant="lead">{total.figure}</Text>
      </Row>
    </CardSlice>
  );
}

function VisitRow({ row, ...edges }: SliceEdges & { row: VisitText }): ReactNode {
  const name = useDevices(({ devices }) => distinctNamesOf(devices).get(row.deviceId));
  return (
    <DeviceRow
      {...edges}
      icon={row.figure ? 'bar-chart' : 'swap-horiz'}
      tone={row.needsLook ? 'warning' : 'primary'}
      title={name ?? ''}
      detail={row.detail}
      figure={row.figure}
      status={row.status}
      onPress={() => openDevice(row.deviceId)}
    />
  );
}

/** The site's yield since the last visit, and the news. */
export function VisitCard(): ReactNode {
  const since = useSinceLastVisit();
  if (!since) return null;
  const { heading, total } = since;
  const rows = since.rows.filter(({ status }) => status || !total).slice(0, SHOWN_ROWS);
  return (
    <View style={styles.card}>
      <LinkedTitle text={heading} words={t.visit} href="/visit" />
      <TotalRow total={total} isLast={rows.length === 0} />
      {rows.map((row, index) => (
        <VisitRow
          key={index}
          row={row}
          isFirst={index === 0 && !total}
          isLast={index === rows.length - 1}
        />
      ))}
    </View>
  );
}

export function VisitScreen(): ReactNode {
  const { heading = t.visit.allLabel, total = null, rows = [] } = useSinceLastVisit() ?? {};
  return (
    <ListScreen
      title={heading}
      data={rows}
      keyExtractor={({ deviceId, status }) => `${deviceId} ${status}`}
      renderItem={({ item, index }) => (
        <VisitRow row={item} isFirst={index === 0 && !total} isLast={index === rows.length - 1} />
      )}
    >
      <TotalRow total={total} isLast={false} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md },
  total: { paddingHorizontal: space.md, paddingVertical: space.md },
});
