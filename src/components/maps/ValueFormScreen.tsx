import { useState, type ReactNode } from 'react';
import { useValueForm, type ValueForm } from '@/hooks/maps/useValueForm';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { wordingOfValue } from '@/i18n/describe-readings';
import { isNumberType, isRowRole, sizeOfType, type MapRow, type RowRole } from '@/maps/map-row';
import { holdsBits } from '@/modbus/tables';
import { unitOfRole } from '@/points/roles';
import { WORD_ORDERS } from '@/points/slot';
import { nameOf } from '@/services/device/devices.service';
import { removeValue } from '@/services/library/maps.service';
import { useMaps, type ValueDraft } from '@/stores/maps.store';
import { confirm } from '@/stores/overlays.store';
import { space } from '@/theme';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { Card, Disclosure } from '../Card';
import { Choices } from '../Choices';
import { Fact } from '../Fact';
import { Field, FieldRow } from '../Field';
import { GoneScreen } from '../GoneScreen';
import { Menu, MenuRow } from '../Menu';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { Text } from '../Text';

/** A file can give a value any role. The form offers those that a card leads with. */
const MAIN_ROLES: readonly RowRole[] = [
  'power',
  'grid-power',
  'charge',
  'battery-power',
  'energy',
  'temperature',
];

function NumberFields({ form, row }: { form: ValueForm; row: MapRow }): ReactNode {
  const { fields, change, errorOf } = form;
  return (
    <>
      <Column gap="xs">
        <FieldRow minWidths={[110, 110]}>
          <Field
            label={t.maps.form.multiplier}
            // The decimal pad has no minus sign.
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            value={fields.multiplier}
            onChangeText={(multiplier) => change({ multiplier })}
            error={errorOf('multiplier')}
          />
          <Field
            label={t.maps.form.unit}
            value={fields.unit}
            onChangeText={(unit) => change({ unit })}
            error={errorOf('unit')}
          />
        </FieldRow>
        <Text variant="caption" tone="muted">
          {t.maps.form.multiplierHint}
        </Text>
      </Column>
      {sizeOfType(row.type) > 1 && (
        <Choices
          label={t.registers.order}
          options={WORD_ORDERS}
          labelOf={(order) => t.registers.orders[order]}
          chosen={WORD_ORDERS.find((order) => order === fields.order) ?? null}
          onChoose={(order) => change({ order })}
        />
      )}
    </>
  );
}

function RoleChoices({
  form: { fields, change },
  row,
}: {
  form: ValueForm;
  row: MapRow;
}): ReactNode {
  const [isOpen, setOpen] = useState(row.role !== null);
  const choose = (role: string): void => {
    const isFigure = isRowRole(role) && role !== 'state' && role !== 'alarm';
    change({ role, ...(isFigure && fields.unit.trim() === '' && { unit: unitOfRole(role) }) });
  };
  return (
    <Card isTight>
      <Disclosure label={t.maps.form.overview} isOpen={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && (
        <Column style={{ paddingBottom: space.md }}>
          <Choices<string>
            label={t.maps.form.role}
            options={[...new Set(['', ...MAIN_ROLES, row.role ?? ''])]}
            labelOf={(role) => (isRowRole(role) ? t.maps.form.roleName(role) : t.maps.form.noRole)}
            chosen={fields.role}
            onChoose={choose}
          />
        </Column>
      )}
    </Card>
  );
}

function ValueFormBody({ device, draft }: { device: Device; draft: ValueDraft }): ReactNode {
  const { row, isNew } = draft;
  const form = useValueForm(draft);
  const isNumber = isNumberType(row.type) && !holdsBits(row.table);
  const remove = async (): Promise<void> => {
    if (await confirm(t.maps.removeTitle(row.name), t.maps.removeBody, t.maps.remove)) {
      form.finish(() => removeValue(device.id, row.name));
    }
  };
  return (
    <Screen title={isNew ? t.maps.form.newTitle : t.maps.form.editTitle} subtitle={nameOf(device)}>
      <Card>
        <Column gap="xs">
          <Fact variant="strong" label={t.maps.form.register} value={t.maps.form.place(row)} />
          {draft.words && (
            <Fact
              label={t.maps.form.preview}
              value={form.preview && wordingOfValue(form.preview).plain}
            />
          )}
        </Column>
        <Field
          autoFocus={isNew}
          label={t.maps.form.name}
          placeholder={t.maps.form.nameExample}
          autoCapitalize="sentences"
          value={form.fields.name}
          onChangeText={(name) => form.change({ name })}
          error={form.errorOf('name')}
        />
        {isNumber && <NumberFields form={form} row={row} />}
      </Card>
      {isNumber && <RoleChoices form={form} row={row} />}
      <Button label={t.common.save} onPress={form.save} />
      {!isNew && (
        <Menu>
          <MenuRow
            isAction
            leading="delete-outline"
            tone="error"
            title={t.maps.remove}
            onPress={() => void remove().catch(reportError)}
          />
        </Menu>
      )}
    </Screen>
  );
}

export function ValueFormScreen({ device }: { device: Device }): ReactNode {
  const draft = useMaps((maps) => maps.draft);
  return draft?.deviceId === device.id ? (
    <ValueFormBody device={device} draft={draft} />
  ) : (
    <GoneScreen />
  );
}
