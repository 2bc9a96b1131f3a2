import { useState, type ReactNode } from 'react';
import type { ValueForm } from '@/hooks/maps/useValueForm';
import { t } from '@/i18n';
import { isNumberType, sizeOfType, type MapRow } from '@/maps/map-row';
import { LIMIT_FIELDS, parseOrder, parseTable, textOfRow, type OrderName } from '@/maps/row-input';
import { holdsBits, TABLES, type Table } from '@/modbus/tables';
import { manualAddressOf } from '@/points/manual-address';
import { NUMBER_FORMATS } from '@/points/range-source';
import { WORD_ORDERS } from '@/points/slot';
import { space } from '@/theme';
import { Card, Disclosure } from '../Card';
import { Choices } from '../Choices';
import { Field, FieldRow } from '../Field';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { Text } from '../Text';

const USUAL_TEXT = 'string:8';
/** Text and bits have none of these, and a hidden field must not keep a form from being saved. */
const NO_NUMBER = Object.fromEntries(
  ['multiplier', 'offset', 'markers', 'unit', 'role', ...LIMIT_FIELDS].map((field) => [field, ''])
);

interface Props {
  form: ValueForm;
  /** As it was when the form opened. */
  row: MapRow;
}

const tableOf = ({ fields }: ValueForm): Table => parseTable(fields.table) ?? 'holding';
const typeNameOf = (type: string): string => (type.startsWith('string') ? 'string' : type);

export const isNumberForm = (form: ValueForm): boolean =>
  typeNameOf(form.fields.type) !== 'string' && !holdsBits(tableOf(form));

export function NumberFields({ form: { fields, change, errorOf }, row }: Props): ReactNode {
  // Swapped bytes come only from files.
  const swapped: OrderName[] = row.swapsBytes ? ['BADC', 'DCBA'] : [];
  const hasWords = isNumberType(fields.type) && sizeOfType(fields.type) > 1;
  const field = (
    name: 'multiplier' | 'unit' | 'offset' | 'markers' | (typeof LIMIT_FIELDS)[number]
  ): ReactNode => (
    <Field
      key={name}
      label={t.maps.form[name]}
      placeholder={name === 'markers' ? t.maps.form.markersExample : undefined}
      // The decimal pad has no minus sign.
      keyboardType={name === 'unit' ? 'default' : 'numbers-and-punctuation'}
      selectTextOnFocus
      value={fields[name]}
      onChangeText={(text) => change({ [name]: text })}
      error={errorOf(name)}
    />
  );
  return (
    <>
      <Column gap="xs">
        <FieldRow minWidths={[110, 110]}>{[field('multiplier'), field('offset')]}</FieldRow>
        <Text variant="caption" tone="muted">
          {t.maps.form.multiplierHint}
        </Text>
      </Column>
      <FieldRow minWidths={[110, 110]}>{[field('unit'), field('markers')]}</FieldRow>
      {LIMIT_FIELDS.filter((name) => row[name]).map(field)}
      {(hasWords || row.swapsBytes) && (
        <Choices
          label={t.registers.order}
          options={[...WORD_ORDERS, ...swapped]}
          labelOf={(order) =>
            order === 'BADC' || order === 'DCBA' ? order : t.registers.orders[order]
          }
          chosen={parseOrder(fields.order) ?? 'high-first'}
          onChoose={(order) => change({ order })}
        />
      )}
    </>
  );
}

function AddressField({ form: { fields, change, errorOf }, row }: Props): ReactNode {
  const manual = fields.address === String(row.address) ? null : manualAddressOf(fields.address);
  const meant = manual && t.registers.place(manual.table, manual.address).toLowerCase();
  return (
    <>
      <Column gap="xs">
        <Field
          label={t.maps.form.address}
          keyboardType="numbers-and-punctuation"
          value={fields.address}
          onChangeText={(address) => change({ address })}
          error={errorOf('address')}
        />
        <Text variant="caption" tone="muted">
          {t.maps.form.addressHint}
        </Text>
      </Column>
      {manual && meant && (
        <Notice
          tone="primary"
          text={t.registers.manual(fields.address.trim(), meant)}
          action={{
            label: t.maps.form.useManual(meant),
            onPress: () =>
              change({ ...inTable(manual.table, fields.type), address: String(manual.address) }),
          }}
        />
      )}
    </>
  );
}

function inTable(table: Table, type: string): Partial<ValueForm['fields']> {
  if (holdsBits(table)) return { ...NO_NUMBER, table, type: 'bit' };
  return { table, type: type === 'bit' ? 'uint16' : type };
}

function TypeFields({ form: { fields, change, errorOf }, row }: Props): ReactNode {
  const typeName = typeNameOf(fields.type);
  // Single bits come only from files.
  const ownBit = row.bit === undefined ? [] : [textOfRow(row).type];
  const choose = (type: string): void => {
    if (type !== typeName)
      change(type === 'string' ? { ...NO_NUMBER, type: USUAL_TEXT } : { type });
  };
  return (
    <>
      <Choices
        label={t.maps.form.type}
        options={[...NUMBER_FORMATS, 'string', ...ownBit]}
        chosen={typeName}
        onChoose={choose}
      />
      {typeName === 'string' && (
        <Field
          label={t.maps.form.length}
          keyboardType="number-pad"
          value={fields.type.replace('string:', '')}
          onChangeText={(length) => change({ type: `string:${length}` })}
          error={
            errorOf('type') && t.problems.input({ kind: 'out-of-range', quantity: 'registerCount' })
          }
        />
      )}
    </>
  );
}

/** Where the value lies and of what type it is. It stays folded until that needs to change. */
export function RegisterFields({ form, row }: Props): ReactNode {
  const { fields, change, errorOf } = form;
  const [isUnfolded, setUnfolded] = useState(false);
  const isOpen = isUnfolded || Boolean(errorOf('address') ?? errorOf('type'));
  const table = tableOf(form);
  const label = `${t.registers.tables[table]} ${fields.address} · ${fields.type}`;
  return (
    <Card isTight>
      <Disclosure label={label} isOpen={isOpen} onPress={() => setUnfolded(!isOpen)} />
      {isOpen && (
        <Column style={{ paddingBottom: space.md }}>
          <Choices
            label={t.registers.table}
            options={TABLES}
            labelOf={(each) => t.registers.tables[each]}
            chosen={table}
            onChoose={(each) => change(inTable(each, fields.type))}
          />
          <AddressField form={form} row={row} />
          {!holdsBits(table) && <TypeFields form={form} row={row} />}
        </Column>
      )}
    </Card>
  );
}
