import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { chartOf, scaleOf } from '@/overview/trend';
import { useSettings } from '@/stores/settings.store';
import { useTrend } from '@/services/device/monitors.service';
import { tint, usePalette } from '@/theme';
import { decimalsOf, formatAlike, quantityText } from '@/utils/quantity';
import { Column, Row } from './Stack';
import { Text } from './Text';

const HEIGHTS = { usual: 52, low: 32 };
/** A value of zero still shows, which tells it from a gap. */
const MIN_BAR = 2;

interface BarProps {
  bottom: number;
  /** Zero where there is no value. */
  height: number;
  color: string;
  /** None for a gap, which tells it from the time that is still to fill. */
  track: string | undefined;
  isLatest: boolean;
}

const Bar = memo(function Bar({ bottom, height, color, track, isLatest }: BarProps): ReactNode {
  const look = { height, marginBottom: bottom, backgroundColor: color };
  return (
    <View style={[styles.slot, { backgroundColor: track }]}>
      <View style={[styles.bar, look, !isLatest && styles.earlier]} />
    </View>
  );
});

interface Props {
  deviceId: string;
  /** As given to `recordTrends`. */
  name: string;
  unit: string;
  isOld?: boolean;
  isLow?: boolean;
}

/** A value's last ten minutes as bars, with its lowest and highest. */
export function Trend({ deviceId, name, unit, isOld, isLow }: Props): ReactNode {
  const colors = usePalette();
  const intervalMs = useSettings((settings) => settings.pollIntervalMs);
  const chart = chartOf(useTrend(deviceId, name), intervalMs);
  if (!chart) return null;

  const chartHeight = isLow ? HEIGHTS.low : HEIGHTS.usual;
  const { bottom, base, top } = scaleOf(chart, unit);
  const levelOf = (value: number): number =>
    Math.round(((value - bottom) / (top - bottom)) * chartHeight);
  const baseline = levelOf(base);
  const ends = [chart.lowest, chart.highest];
  const formatted = formatAlike(ends, unit, Math.max(...ends.map(String).map(decimalsOf)));
  const [lowest = '', highest = ''] = formatted.numbers;
  const highestText = quantityText({ number: highest, unit: formatted.unit });
  const range = lowest === highest ? highestText : t.trend.range(lowest, highestText);

  return (
    // Not a live region: it is spoken when the user moves to it, and not at each poll.
    <Column gap="xs" accessible role="img" aria-label={t.trend.spoken(chart.minutes, range)}>
      <View style={[styles.chart, { height: chartHeight }]}>
        <View
          style={[
            styles.baseline,
            { bottom: Math.min(baseline, chartHeight - 1), backgroundColor: colors.rule },
          ]}
        />
        {chart.bars.map((value, index) => {
          const level = value === null ? baseline : levelOf(value);
          const height = value === null ? 0 : Math.max(MIN_BAR, Math.abs(level - baseline));
          return (
            <Bar
              key={index}
              bottom={Math.min(level, baseline, chartHeight - height)}
              height={height}
              color={isOld ? colors.muted : colors.primary}
              track={value === null && index >= chart.unfilled ? undefined : tint(colors.muted)}
              isLatest={index === chart.bars.length - 1}
            />
          );
        })}
      </View>
      <Row wrap spread>
        <Text variant="caption" tone="muted">
          {t.trend.window(chart.minutes)}
        </Text>
        <Text variant="caption" tone="muted">
          {range}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 2 },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1 },
  slot: { flex: 1, justifyContent: 'flex-end', borderRadius: 1.5 },
  bar: { borderRadius: 1.5 },
  earlier: { opacity: 0.55 },
});
