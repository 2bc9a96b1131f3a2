import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { describeWords } from '@/i18n/describe';
import type { PointReading } from '@/points/decode';
import { unitOf } from '@/points/units';
import { symbolsOf } from '@/points/values';
import { useTrend } from '@/services/device/monitors.service';
import { Fact } from '../Fact';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Trend } from '../Trend';

interface TrendProps {
  deviceId: string;
  /** As given to `recordTrends`. */
  name: string;
  reading: PointReading;
  isOld: boolean;
}

export function PointTrend({ deviceId, name, reading, isOld }: TrendProps): ReactNode {
  const hasHistory = useTrend(deviceId, name).length > 1;
  return hasHistory ? (
    <Trend deviceId={deviceId} name={name} unit={unitOf(reading.slot.point)} isOld={isOld} />
  ) : (
    <Text variant="caption" tone="muted">
      {t.model.noTrend}
    </Text>
  );
}

/** Where a value came from. */
export function PointFacts({ reading }: { reading: PointReading }): ReactNode {
  const { slot, words, sf, value } = reading;
  const { point, start, multiplier, wordOrder } = slot;
  const labels = t.model.details;
  const isNamed = value.kind === 'present' && symbolsOf(point, value.exact) !== null;
  const factorName = typeof point.sf === 'string' ? point.sf : null;
  return (
    <Column gap="xs">
      <Fact variant="mono" label={labels.address} value={String(start)} />
      <Fact variant="mono" label={labels.type} value={point.type} />
      <Fact variant="mono" label={labels.words} value={words && describeWords(words)} />
      {wordOrder === 'low-first' && point.size > 1 && (
        <Fact variant="mono" label={t.registers.order} value={t.registers.orders[wordOrder]} />
      )}
      {isNamed && <Fact variant="mono" label={labels.number} value={value.exact} />}
      {point.sf !== null && (
        <Fact variant="mono" label={labels.sf} value={labels.sfOf(sf, factorName)} />
      )}
      {multiplier !== '1' && <Fact variant="mono" label={labels.multiplier} value={multiplier} />}
    </Column>
  );
}
