import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWriteLog } from '@/hooks/device/useWriteLog';
import { t } from '@/i18n';
import {
  describeLoggedPoint,
  describeReadBack,
  describeWrite,
  describeWriteResult,
} from '@/i18n/describe-writes';
import { nameOf } from '@/services/device/devices.service';
import { space, type Tone } from '@/theme';
import type { Device } from '@/types/device.types';
import type { WriteLogEntry } from '@/types/write.types';
import { timestamp } from '@/utils/time';
import { Badge } from '../Badge';
import { CardSlice, EmptyCard } from '../Card';
import { DamageNotice } from '../DamageNotice';
import { ListScreen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const TONES: Record<WriteLogEntry['result'], Tone> = {
  ok: 'success',
  mismatch: 'warning',
  error: 'error',
};

function Entry({ entry }: { entry: WriteLogEntry }): ReactNode {
  const { table, address, point, oldValue, newValue, result, outcome, at } = entry;
  const { oldWords, words, functionCode } = entry;
  const name = describeLoggedPoint(entry);
  const place = t.write.logged(t.write.target[table], address, point);
  return (
    <Column gap="xs" style={styles.entry}>
      <Row wrap spread>
        <Text variant="caption" tone="muted">
          {timestamp(at)}
        </Text>
        <Badge text={describeWriteResult(entry)} tone={TONES[result]} />
      </Row>
      <Text variant="strong">{name ?? place}</Text>
      {name !== undefined && (
        <Text variant="caption" tone="muted">
          {place}
        </Text>
      )}
      <Text variant="value">{t.write.change(oldValue, newValue)}</Text>
      {outcome !== 'stored' && (
        <Text variant="caption" tone="muted">
          {describeWrite(entry)} {describeReadBack(entry)}
        </Text>
      )}
      {words !== null && functionCode !== null && (
        <Text variant="caption" tone="muted">
          {t.write.sent(oldWords === null ? words : t.write.change(oldWords, words), functionCode)}
        </Text>
      )}
    </Column>
  );
}

const areOnePlan = ({ planId }: WriteLogEntry, other?: WriteLogEntry): boolean =>
  planId !== null && planId === other?.planId;

/** The writes of one confirmation share a card. */
export function WriteLogScreen({ device }: { device: Device }): ReactNode {
  const { entries, loadMore } = useWriteLog(device.id);
  return (
    <ListScreen
      title={t.write.log}
      subtitle={nameOf(device)}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const isLast = !areOnePlan(item, entries?.[index + 1]);
        return (
          <View style={isLast && styles.plan}>
            <CardSlice isFirst={!areOnePlan(item, entries?.[index - 1])} isLast={isLast}>
              <Entry entry={item} />
            </CardSlice>
          </View>
        );
      }}
      onEndReached={loadMore}
      footer={entries?.length === 0 ? <EmptyCard text={t.write.emptyLog} /> : null}
    >
      <DamageNotice about={({ table, ownerId }) => table === 'writeLog' && ownerId === device.id} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  plan: { paddingBottom: space.sm },
  entry: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
