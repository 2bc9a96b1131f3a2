import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isRaisedAlarm } from '@/hooks/device/pointRows';
import { t } from '@/i18n';
import { isAddressed, wordingOfSlot, wordingOfValue } from '@/i18n/describe-readings';
import type { PointReading } from '@/points/decode';
import { space, TOUCH_SIZE, type Tone } from '@/theme';
import { CardSlice, type SliceEdges } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A value that leaves its name less than this, at the usual text size, goes to the next line. */
const NAME_WIDTH = 104;

interface Props extends SliceEdges {
  reading: PointReading;
  isOld: boolean;
  onToggle(path: string): void;
  /** Without it the row shows no access, as for values that are never written. */
  onWrite?(reading: PointReading): void;
  /** What the opened row shows. A row without any is closed. */
  children?: ReactNode;
}

function toneOf(reading: PointReading, isOld: boolean): Tone {
  const { kind } = reading.value;
  if (kind === 'unreadable' || kind === 'unsteady') return 'warning';
  if (isOld || kind !== 'present') return 'muted';
  return isRaisedAlarm(reading) ? 'error' : 'text';
}

function Access({ label, onWrite }: { label: string; onWrite?(): void }): ReactNode {
  const tag = { variant: 'tag', centered: true, maxFontSizeMultiplier: 1.5 } as const;
  return onWrite ? (
    <Touchable aria-label={label} onPress={onWrite} style={styles.access}>
      <Icon name="edit" size={20} />
      <Text {...tag} tone="primary">
        {t.model.access.RW}
      </Text>
    </Touchable>
  ) : (
    <Text {...tag} tone="muted" style={styles.access}>
      {t.model.access.R}
    </Text>
  );
}

/** One value of a model, a raw range or a map. */
export const PointRow = memo(function PointRow({
  reading,
  isOld,
  onToggle,
  onWrite,
  children,
  ...edges
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { slot } = reading;
  const name = wordingOfSlot(slot);
  const value = wordingOfValue(reading);
  const sunspecName = isAddressed(slot) ? null : name.technical;
  return (
    <CardSlice {...edges}>
      <Row gap="none">
        <Touchable
          aria-label={t.model.row(name.plain, sunspecName, value.plain)}
          aria-expanded={Boolean(children)}
          onPress={() => onToggle(slot.path)}
          style={[styles.row, !onWrite && styles.withoutAccess]}
        >
          <View style={[styles.names, { flexBasis: NAME_WIDTH * fontScale }]}>
            <Text variant="strong">{name.plain}</Text>
            {name.technical !== null && (
              <Text variant="caption" tone="muted">
                {name.technical}
              </Text>
            )}
          </View>
          <View style={styles.values}>
            <Text variant="value" tone={toneOf(reading, isOld)} style={styles.value}>
              {value.plain}
            </Text>
            {value.technical !== null && (
              <Text variant="caption" tone="muted" style={styles.value}>
                {value.technical}
              </Text>
            )}
          </View>
        </Touchable>
        {onWrite && (
          <Access
            label={t.model.edit(sunspecName ?? name.plain)}
            onWrite={slot.isWritable ? () => onWrite(reading) : undefined}
          />
        )}
      </Row>
      {Boolean(children) && <Column style={styles.details}>{children}</Column>}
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
  withoutAccess: { paddingRight: space.lg },
  names: { flexGrow: 1, flexShrink: 1 },
  values: { marginLeft: 'auto', maxWidth: '100%' },
  value: { textAlign: 'right' },
  access: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  details: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
