import type { ReactNode } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import type { WriteForm } from '@/hooks/device/useWrite';
import { t } from '@/i18n';
import { describeSymbol } from '@/i18n/describe-points';
import type { PointDefinition } from '@/points/point';
import { isNumeric, POINT_TYPES } from '@/points/point-types';
import { unitOf } from '@/points/units';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Text } from '../Text';

// The decimal keypad has no minus sign on iOS.
const SIGNED_KEYPAD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function ValueInput({
  point,
  form,
}: {
  point: PointDefinition;
  form: WriteForm;
}): ReactNode {
  const { family } = POINT_TYPES[point.type];
  const { symbols } = point;
  const label = t.write.newValue(unitOf(point));
  if (family === 'enum' && symbols) {
    return (
      <>
        <Choices
          label={label}
          options={Object.keys(symbols)}
          labelOf={(value) => describeSymbol(point, symbols[value] ?? value)}
          chosen={form.typed}
          onChoose={form.setTyped}
        />
        {form.error !== undefined && <Notice tone="error" text={form.error} />}
      </>
    );
  }
  const isHex = point.type === 'raw16';
  const flags = family === 'bitfield' ? Object.entries(symbols ?? {}) : [];
  return (
    <>
      <Field
        label={label}
        keyboardType={isNumeric(point.type) && !isHex ? SIGNED_KEYPAD : 'default'}
        placeholder={isHex ? t.write.hexExample : undefined}
        editable={form.stage === null}
        value={form.typed}
        onChangeText={form.setTyped}
        onSubmitEditing={() => form.submit()}
        error={form.error}
      />
      {flags.length > 0 && (
        <Text variant="caption" tone="muted">
          {t.write.flagsHint(
            flags.map(([bit, name]) => `${describeSymbol(point, name)} = ${2 ** Number(bit)}`)
          )}
        </Text>
      )}
    </>
  );
}
