import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { wordingOfValue } from '@/i18n/describe-readings';
import { readingAs, NUMBER_FORMATS, sizeOfFormat, type Format } from '@/points/range-source';
import { WORD_ORDERS, type WordOrder } from '@/points/slot';
import { radius, space, themedStyles, tint } from '@/theme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  /** The words from the row's address on. A type that needs more than were read is left out. */
  words: readonly number[];
  format: Format;
  wordOrder: WordOrder;
  onChoose(format: Format, wordOrder: WordOrder): void;
}

/** The same words in every numeric type and both orders, so that the plausible one can be picked. */
export function TypeChooser({ words, onChoose, ...chosen }: Props): ReactNode {
  const styles = useStyles();
  const cell = (format: Format, order: WordOrder, label: string): ReactNode => {
    const value = wordingOfValue(readingAs(words, format, order)).plain;
    const isChosen = format === chosen.format && order === chosen.wordOrder;
    return (
      <Touchable
        key={`${format} ${order}`}
        role="radio"
        aria-label={t.registers.readAs(label, value)}
        aria-checked={isChosen}
        onPress={() => onChoose(format, order)}
        style={[styles.cell, isChosen && styles.chosen]}
      >
        <Text variant="caption" tone="muted">
          {format}
        </Text>
        <Text variant="strong" tone={isChosen ? 'primary' : 'text'}>
          {value}
        </Text>
      </Touchable>
    );
  };
  const fitting = NUMBER_FORMATS.filter((format) => sizeOfFormat(format) <= words.length);
  const single = fitting.filter((format) => sizeOfFormat(format) === 1);
  const ordered = fitting.filter((format) => sizeOfFormat(format) > 1);

  return (
    <Column gap="xs" role="radiogroup" aria-label={t.registers.types}>
      <Text variant="small" tone="muted">
        {t.registers.types}
      </Text>
      <Row gap="xs" style={styles.line}>
        {single.map((format) => cell(format, chosen.wordOrder, format))}
      </Row>
      {ordered.length > 0 && (
        <Row gap="xs" top>
          {WORD_ORDERS.map((order) => (
            <Text key={order} variant="tag" tone="muted" style={styles.heading}>
              {t.registers.orders[order]}
            </Text>
          ))}
        </Row>
      )}
      {ordered.map((format) => (
        <Row key={format} gap="xs" style={styles.line}>
          {WORD_ORDERS.map((order) =>
            cell(format, order, `${format}, ${t.registers.orders[order]}`)
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { alignItems: 'stretch' },
  heading: { flex: 1, paddingTop: space.sm, paddingHorizontal: space.sm },
  cell: {
    flex: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tint(colors.primary) },
}));
