import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FigureText, TableText } from '@/i18n/describe-overview';
import { unitOfRole } from '@/points/roles';
import { SMALL_PHONE_WIDTH, space, TOUCH_SIZE, type Tone } from '@/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FigureLink, isSameFigure } from './FigureLink';

const FLAG_TONES = { note: 'warning', alarm: 'error' } as const;
/** Three columns of figures still fit a small phone at this size. */
const MAX_TEXT_SCALE = 1.3;

function useColumnWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (width < SMALL_PHONE_WIDTH ? 54 : 68) * Math.min(fontScale, MAX_TEXT_SCALE);
}

const UNITS = ['V', 'A', 'W'];

/** Gives tables the same columns, so that volts stand above volts. */
export function inCommonColumns(tables: TableText[]): TableText[] {
  const columnOf = ({ rows }: TableText, unit: string): number =>
    Math.max(
      ...rows.map(({ cells }) => cells.findIndex((cell) => cell && unitOfRole(cell.role) === unit))
    );
  const shown = UNITS.filter((unit) => tables.some((table) => columnOf(table, unit) >= 0));
  return tables.map((table) => {
    const columns = shown.map((unit) => columnOf(table, unit));
    return {
      ...table,
      units: columns.map((column) => table.units[column] ?? ''),
      rows: table.rows.map((row) => ({
        ...row,
        cells: columns.map((column) => row.cells[column] ?? null),
      })),
    };
  });
}

interface CellProps {
  deviceId: string;
  text: FigureText;
  tone: Tone;
}

const Cell = memo(
  function Cell({ deviceId, text, tone }: CellProps): ReactNode {
    const minWidth = useColumnWidth();
    return (
      <FigureLink deviceId={deviceId} text={text} style={[styles.cell, { minWidth }]}>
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

function Note({ seen, causes }: { seen: string; causes: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.note}>
      <Touchable
        aria-label={seen}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.seen}
      >
        <Text variant="small" tone="warning" style={styles.fill}>
          {seen}
        </Text>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="warning" />
      </Touchable>
      {isOpen && (
        <Text variant="small" tone="muted">
          {causes}
        </Text>
      )}
    </View>
  );
}

/** Phases or DC inputs, with their notes. A name that does not fit takes a line of its own. */
export function FigureTable({
  deviceId,
  table,
}: {
  deviceId: string;
  table: TableText;
}): ReactNode {
  const minWidth = useColumnWidth();
  return (
    <Column gap="none">
      <Row gap="none" aria-hidden>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.fill}
        >
          {table.heading}
        </Text>
        {table.units.map((unit, column) => (
          <Text
            key={column}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[styles.unit, { minWidth }]}
          >
            {unit}
          </Text>
        ))}
      </Row>
      {table.rows.map(({ name, flag, cells }, row) => {
        const tone = flag ? FLAG_TONES[flag] : 'text';
        return (
          <Row key={row} wrap gap="none">
            <Text tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.name}>
              {name}
            </Text>
            <Row gap="none" style={styles.cells}>
              {cells.map((text, column) =>
                text ? (
                  <Cell key={column} deviceId={deviceId} text={text} tone={tone} />
                ) : (
                  <View key={column} style={{ minWidth }} />
                )
              )}
            </Row>
          </Row>
        );
      })}
      {table.notes.map((note) => (
        <Note key={note} seen={note} causes={table.causes} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  cells: { marginLeft: 'auto' },
  cell: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  unit: { textAlign: 'right' },
  seen: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { paddingBottom: space.sm },
});
