import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { t } from '@/i18n';
import { stopScan } from '@/services/scan/scan.service';
import { isScanning, useScanJob } from '@/stores/scan.store';
import { radius, themedStyles } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function ProgressCard(): ReactNode {
  const styles = useStyles();
  const job = useScanJob();
  useKeepAwakeWhile(isScanning(job));
  const { state, interruption } = job;
  if (state === 'idle') return null;
  const { total, glanced, probed } = job.progress;
  const share = (hosts: number): DimensionValue => `${(100 * hosts) / total}%`;
  return (
    <Card>
      <Row wrap gap="md">
        <Column gap="sm" style={styles.meter}>
          <Row wrap spread>
            <Text variant="headline">{t.scan.states[state]}</Text>
            <Text variant="value">{`${probed}/${total}`}</Text>
          </Row>
          <View
            accessible
            role="progressbar"
            aria-label={t.scan.progress}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={probed}
            style={styles.track}
          >
            <View style={[styles.bar, styles.glanced, { width: share(glanced) }]} />
            <View style={[styles.bar, { width: share(probed) }]} />
          </View>
        </Column>
        {isScanning(job) && (
          <Button kind="secondary" icon="stop" label={t.scan.stop} onPress={stopScan} />
        )}
      </Row>
      {interruption && <Notice text={t.scan.interrupted[interruption]} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.rule },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.primaryFill },
  glanced: { opacity: 0.3 },
}));
