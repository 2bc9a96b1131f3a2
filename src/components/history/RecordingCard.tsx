import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { describeChart } from '@/i18n/describe-history';
import type { RecordingBar, RecordingChart } from '@/overview/history/recording';
import { tint, usePalette, type Tone } from '@/theme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const HEIGHT = 88;
/** A value of zero still shows, which tells it from no reading. */
const LINE = 2;
const KEY_TONES = { alarm: 'error', event: 'warning', ceiling: 'text' } satisfies Record<
  string,
  Tone
>;

const bottomOf = (level: number): number => Math.min(HEIGHT * level, HEIGHT - LINE);

function Bar({ isWatched, span, ceiling, mark }: RecordingBar): ReactNode {
  const colors = usePalette();
  const color = colors[mark ? KEY_TONES[mark] : 'primary'];
  return (
    <View
      style={[styles.slot, isWatched && { backgroundColor: tint(mark ? color : colors.muted) }]}
    >
      {mark && <View style={[styles.piece, styles.mark, { backgroundColor: color }]} />}
      {span && (
        <View
          style={[
            styles.piece,
            styles.bar,
            {
              bottom: bottomOf(span[0]),
              height: HEIGHT * (span[1] - span[0]),
              backgroundColor: color,
            },
          ]}
        />
      )}
      {ceiling !== null && (
        <View style={[styles.piece, { bottom: bottomOf(ceiling), backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

/** A device's main figure over its latest recording, with a mark above each event. */
export function RecordingCard({ chart, now }: { chart: RecordingChart; now: number }): ReactNode {
  const colors = usePalette();
  const { heading, range, times, keys, spoken } = describeChart(chart, now);
  return (
    <Card>
      <Column gap="xs" accessible role="img" aria-label={spoken}>
        <Row wrap spread>
          <Text variant="strong">{heading}</Text>
          <Text variant="caption" tone="muted">
            {range}
          </Text>
        </Row>
        <View style={styles.chart}>
          {chart.bars.map((bar, index) => (
            <Bar key={index} {...bar} />
          ))}
        </View>
        <Row spread>
          {times.map((time, index) => (
            <Text key={index} variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {time}
            </Text>
          ))}
        </Row>
        {keys.length > 0 && (
          <Row wrap gap="md">
            {keys.map((key) => (
              <Row key={key} gap="xs">
                {key !== 'gap' && (
                  <View style={[styles.key, { backgroundColor: colors[KEY_TONES[key]] }]} />
                )}
                <Text variant="caption" tone="muted">
                  {t.recording.key[key]}
                </Text>
              </Row>
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 1, height: HEIGHT, marginTop: 12 },
  slot: { flex: 1 },
  piece: { position: 'absolute', left: 0, right: 0, minHeight: LINE, borderRadius: 1 },
  bar: { opacity: 0.65 },
  mark: { top: -8, height: 6 },
  key: { width: 10, height: 4, borderRadius: 1 },
});
