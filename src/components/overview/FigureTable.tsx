import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FigureText, TableText } from '@/i18n/describe-overview';
import { TOUCH_SIZE, type Tone } from '@/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { FigureLink, isSameFigure } from './FigureLink';

const FLAG_TONES = { note: 'warning', alarm: 'error' } as const;
/** Three columns of figures still fit a small phone at this size. */
const MAX_TEXT_SCALE = 1.3;

interface CellProps {
  deviceId: string;
  text: FigureText;
  tone: Tone;
}

const Cell = memo(
  function Cell({ deviceId, text, tone }: CellProps): ReactNode {
    return (
      <FigureLink deviceId={deviceId} text={text} style={[styles.column, styles.cell]}>
        <Text
          variant="value"
          tone={text.figure.isOld ? 'muted' : tone}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {text.number}
        </Text>
      </FigureLink>
    );
  },
  (before, now) => before.tone === now.tone && isSameFigure(before.text, now.text)
);

/** Phases or DC inputs, with the notes that concern them. */
export function FigureTable({
  deviceId,
  table,
}: {
  deviceId: string;
  table: TableText;
}): ReactNode {
  return (
    <Column gap="none">
      <Row gap="xs" aria-hidden>
        <Text variant="caption" tone="muted" style={styles.name}>
          {table.heading}
        </Text>
        {table.units.map((unit) => (
          <Text
            key={unit}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[styles.column, styles.unit]}
          >
            {unit}
          </Text>
        ))}
      </Row>
      {table.rows.map(({ name, flag, cells }, row) => {
        const tone = flag ? FLAG_TONES[flag] : 'text';
        return (
          <Row key={row} gap="xs">
            <Text tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.name}>
              {name}
            </Text>
            {cells.map((text, column) =>
              text ? (
                <Cell key={column} deviceId={deviceId} text={text} tone={tone} />
              ) : (
                <View key={column} style={styles.column} />
              )
            )}
          </Row>
        );
      })}
      {table.notes.map((note) => (
        <Row key={note} top style={styles.note}>
          <Icon name="info" tone="warning" size={18} />
          <Text variant="small" tone="warning" style={styles.noteText}>
            {note}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: 0 },
  column: { width: '23%' },
  cell: { minHeight: TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  unit: { textAlign: 'right' },
  note: { paddingBottom: 8 },
  noteText: { flex: 1 },
});
