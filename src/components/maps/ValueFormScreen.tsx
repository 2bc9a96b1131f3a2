import { useState, type ReactNode } from 'react';
import { useLiveSamples } from '@/hooks/maps/useLiveSamples';
import { useValueForm, type ValueForm } from '@/hooks/maps/useValueForm';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { isRowRole, type MapRow, type RowRole } from '@/maps/map-row';
import { unitOfRole } from '@/points/roles';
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
import { Field } from '../Field';
import { GoneScreen } from '../GoneScreen';
import { Menu, MenuRow } from '../Menu';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { isNumberForm, NumberFields, RegisterFields } from './ValueFields';

/** A file can give a value any role. The form offers those that a card leads with. */
const MAIN_ROLES: readonly RowRole[] = [
  'power',
  'grid-power',
  'charge',
  'battery-power',
  'energy',
  'temperature',
];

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
  const isNumber = isNumberForm(form);
  const { sample } = form;
  const textOf = useLiveSamples(device.id, sample ? [sample] : [], draft);
  const remove = async (): Promise<void> => {
    if (await confirm(t.maps.removeTitle(row.name), t.maps.removeBody, t.maps.remove)) {
      form.finish(() => removeValue(device.id, row.name));
    }
  };
  return (
    <Screen title={isNew ? t.maps.form.newTitle : t.maps.form.editTitle} subtitle={nameOf(device)}>
      <Card>
        <Fact label={t.maps.form.preview} value={sample && textOf(sample)} />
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
      <RegisterFields form={form} row={row} />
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
