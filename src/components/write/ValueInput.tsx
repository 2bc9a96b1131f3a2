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
import { Toggle } from '../Toggle';

// The decimal keypad has no minus sign on iOS.
const SIGNED_KEYPAD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  point: PointDefinition;
  form: WriteForm;
}

/** A switch for each named flag. Bits that have no name stay as the device holds them. */
function Flags({ point, form }: Props): ReactNode {
  const flags = BigInt(form.typed);
  const bits = Array.from({ length: point.size * 16 }, (_, bit) => point.symbols?.[bit]);
  return (
    <>
      {bits.map((name, bit) => {
        if (name === undefined) return null;
        const flag = 1n << BigInt(bit);
        return (
          <Toggle
            key={bit}
            label={describeSymbol(point, name)}
            isOn={(flags & flag) !== 0n}
            onChange={() => form.setTyped(String(flags ^ flag))}
          />
        );
      })}
      {form.error !== undefined && <Notice tone="error" text={form.error} />}
    </>
  );
}

export function ValueInput({ point, form }: Props): ReactNode {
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
  if (family === 'bitfield' && symbols) return <Flags point={point} form={form} />;
  const isHex = point.type === 'raw16';
  return (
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
  );
}
