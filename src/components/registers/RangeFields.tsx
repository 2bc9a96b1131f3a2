import type { ReactNode } from 'react';
import { parseRange, type RangeText } from '@/discovery/input';
import { t } from '@/i18n';
import { describeWords } from '@/i18n/describe';
import { TABLES } from '@/modbus/tables';
import { Choices } from '../Choices';
import { FieldRow, NumberField } from '../Field';
import { Column } from '../Stack';
import { Text } from '../Text';

interface Props {
  text: RangeText;
  onChange(changes: Partial<RangeText>): void;
}

/** A table, a start address and a count. */
export function RangeFields({ text, onChange }: Props): ReactNode {
  const range = parseRange(text);
  const problems = range.ok ? {} : range.problem;
  return (
    <>
      <Choices
        label={t.registers.table}
        options={TABLES}
        labelOf={(each) => t.registers.tables[each]}
        chosen={text.table}
        onChoose={(table) => onChange({ table })}
      />
      <Column gap="xs">
        <FieldRow minWidths={[172, 70]}>
          <NumberField
            label={t.registers.address}
            // The number pads have no letters for hex.
            keyboardType="numbers-and-punctuation"
            value={text.address}
            onChangeText={(address) => onChange({ address })}
            problem={problems.address}
          />
          <NumberField
            label={t.registers.count}
            value={text.count}
            onChangeText={(count) => onChange({ count })}
            problem={problems.count}
          />
        </FieldRow>
        <Text variant="caption" tone="muted">
          {range.ok
            ? t.registers.echo(range.value.address, describeWords([range.value.address]))
            : t.registers.hexHint}
        </Text>
      </Column>
    </>
  );
}
