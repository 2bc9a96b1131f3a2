import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { t } from '@/i18n';
import { stopScan } from '@/services/scan/scan.service';
import { isScanning, useScanJob } from '@/stores/scan.store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function ProgressCard(): ReactNode {
  const job = useScanJob();
  useKeepAwakeWhile(isScanning(job));
  const { state, interruption } = job;
  if (state === 'idle') return null;
  const { total, reached, probed, repeat } = job.progress;
  return (
    <Card>
      <Row wrap gap="md">
        <Column gap="sm" style={styles.meter}>
          <Row wrap spread>
            <Text variant="headline">{t.scan.states[state]}</Text>
            <Text variant="value">{`${probed}/${total}`}</Text>
          </Row>
          <ProgressBar label={t.scan.progress} done={probed} begun={reached} total={total} />
        </Column>
        {isScanning(job) && (
          <Button kind="secondary" icon="stop" label={t.scan.stop} onPress={() => stopScan()} />
        )}
      </Row>
      {isScanning(job) && repeat && (
        <Text variant="small" tone="muted">
          {t.scan.repeating[repeat.reason](repeat.left)}
        </Text>
      )}
      {interruption && <Notice text={t.scan.interrupted[interruption]} />}
    </Card>
  );
}

const styles = StyleSheet.create({ meter: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
