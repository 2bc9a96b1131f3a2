import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { describeValue, describeWords } from '@/i18n/describe';
import type { PointReading } from '@/points/decode';
import { RAW_WORD } from '@/points/slot';
import { symbolsOf } from '@/points/values';
import { space, TOUCH_SIZE } from '@/theme';
import { CardSlice, type SliceEdges } from '../Card';
import { Fact } from '../Fact';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function Details({ reading: { slot, words, sf, value } }: { reading: PointReading }): ReactNode {
  const { point, start } = slot;
  const labels = t.model.details;
  const isNamed = value.kind === 'present' && symbolsOf(point, value.exact) !== null;
  return (
    <Column gap="xs" style={styles.details}>
      <Fact variant="mono" label={labels.address} value={String(start)} />
      <Fact variant="mono" label={labels.type} value={point.type} />
      <Fact variant="mono" label={labels.words} value={words && describeWords(words)} />
      {isNamed && <Fact variant="mono" label={labels.number} value={value.exact} />}
      {point.sf !== null && (
        <Fact
          variant="mono"
          label={labels.sf}
          value={labels.sfOf(sf, typeof point.sf === 'string' ? point.sf : null)}
        />
      )}
    </Column>
  );
}

interface Props extends SliceEdges {
  reading: PointReading;
  isOld: boolean;
  isOpen: boolean;
  isWritable: boolean;
  onToggle(path: string): void;
  onWrite(reading: PointReading): void;
}

/** One value of a model or of the Register Browser. A tap shows where it came from. */
export const PointRow = memo(function PointRow({
  reading,
  isOld,
  isOpen,
  isWritable,
  onToggle,
  onWrite,
  ...edges
}: Props): ReactNode {
  const { point, path, start } = reading.slot;
  const name = point === RAW_WORD || point.name === '' ? String(start) : point.name;
  const value = describeValue(reading);
  const { kind } = reading.value;
  // A scale factor is already applied to its values, so it stands back.
  const isFactor = point.type === 'sunssf';
  const tone =
    kind === 'unreadable' || kind === 'unsteady'
      ? 'warning'
      : isOld || isFactor || kind !== 'present'
        ? 'muted'
        : 'text';
  return (
    <CardSlice {...edges}>
      <Row gap="none">
        <Touchable
          aria-label={`${name}: ${value}`}
          accessibilityHint={point.label ?? undefined}
          aria-expanded={isOpen}
          onPress={() => onToggle(path)}
          style={styles.row}
        >
          <View style={styles.names}>
            <Text variant={isFactor ? 'small' : 'strong'} tone={isFactor ? 'muted' : 'text'}>
              {name}
            </Text>
            {point.label !== null && point.label !== name && (
              <Text variant="caption" tone="muted">
                {point.label}
              </Text>
            )}
          </View>
          <Text variant={isFactor ? 'small' : 'value'} tone={tone} style={styles.value}>
            {value}
          </Text>
        </Touchable>
        {isWritable ? (
          <Touchable
            aria-label={t.model.edit(name)}
            onPress={() => onWrite(reading)}
            style={styles.access}
          >
            <Icon name="edit" size={20} />
            <Text variant="tag" tone="primary" maxFontSizeMultiplier={1.5}>
              {t.model.access.RW}
            </Text>
          </Touchable>
        ) : (
          <Text
            variant="tag"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.5}
            style={styles.access}
          >
            {t.model.access.R}
          </Text>
        )}
      </Row>
      {isOpen && <Details reading={reading} />}
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
  access: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  details: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
