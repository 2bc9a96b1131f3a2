import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWriteLog } from '@/hooks/device/useWriteLog';
import { t } from '@/i18n';
import { describeWrite, describeWriteResult } from '@/i18n/describe-writes';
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
  const { table, address, point, oldValue, newValue, result, outcome, readBack, at } = entry;
  const { words, functionCode } = entry;
  return (
    <Column gap="xs" style={styles.entry}>
      <Row wrap spread>
        <Text variant="caption" tone="muted">
          {timestamp(at)}
        </Text>
        <Badge text={describeWriteResult(entry)} tone={TONES[result]} />
      </Row>
      <Text variant="small">{t.write.logged(t.write.target[table], address, point)}</Text>
      <Text variant="value">{t.write.change(oldValue, newValue)}</Text>
      {outcome !== 'stored' && (
        <Text variant="caption" tone="muted">
          {describeWrite(entry)} {readBack !== null && t.write.readBack(readBack)}
        </Text>
      )}
      {words !== null && functionCode !== null && (
        <Text variant="caption" tone="muted">
          {t.write.sent(words, functionCode)}
        </Text>
      )}
    </Column>
  );
}

export function WriteLogScreen({ device }: { device: Device }): ReactNode {
  const { entries, loadMore } = useWriteLog(device.id);
  return (
    <ListScreen
      title={t.write.log}
      subtitle={nameOf(device)}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={item === entries?.at(-1)}>
          <Entry entry={item} />
        </CardSlice>
      )}
      onEndReached={loadMore}
      footer={entries?.length === 0 ? <EmptyCard text={t.write.emptyLog} /> : null}
    >
      <DamageNotice about={({ table, ownerId }) => table === 'writeLog' && ownerId === device.id} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
