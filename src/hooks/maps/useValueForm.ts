import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '@/i18n';
import type { MapRow } from '@/maps/map-row';
import { parseRow, textOfRow, type RowField, type RowText } from '@/maps/row-input';
import { addValues, replaceValue } from '@/services/library/maps.service';
import { useMaps, useNamedValues, type ValueDraft } from '@/stores/maps.store';
import { toast } from '@/stores/overlays.store';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm } from '../useForm';
import { useTask } from '../useTask';

export function openValueForm(draft: ValueDraft): void {
  useMaps.getState().setDraft(draft);
  router.navigate(`/device/${draft.deviceId}/value`);
}

export interface ValueForm {
  fields: RowText;
  change(changes: Partial<RowText>): void;
  errorOf(field: RowField): string | undefined;
  /** What the fields describe so far, whatever its name. */
  sample: MapRow | null;
  save(): void;
  /** Runs a change that ends the form, and leaves without asking about what was typed. */
  finish(change: () => Promise<void>): void;
}

export function useValueForm({ deviceId, row, isNew }: ValueDraft): ValueForm {
  const { fields, typed, change } = useForm<RowField>(textOfRow(row));
  const rows = useNamedValues(deviceId);
  const [showsProblem, setShowsProblem] = useState(false);
  const { run } = useTask();

  const isChanged = Object.entries(textOfRow(row)).some(
    ([field, text]) => fields[field as RowField] !== text
  );
  const leave = useDiscardGuard(isChanged, t.maps.form.discard);
  const finish = (work: () => Promise<void>): void =>
    run(async () => {
      await work();
      leave();
    });

  // The app writes decimal points, but a typed 1.000 may be a thousand.
  const decimalMark =
    (typed.multiplier ?? typed.offset ?? typed.address) === undefined ? '.' : null;
  const isTaken = (name: string): boolean =>
    name !== row.name && rows.some((each) => each.name === name);
  // Renaming a value must not change it.
  const context = { decimalMark, isUnitLabel: fields.unit === row.unit } as const;
  const parsed = parseRow(fields, { ...context, isTaken });
  const unnamed = parseRow({ ...fields, name: '-', role: '' }, context);

  return {
    fields,
    change,
    errorOf: (field) =>
      showsProblem && !parsed.ok && parsed.problem.field === field
        ? t.problems.mapRow(parsed.problem)
        : undefined,
    sample: unnamed.ok ? unnamed.value : null,
    finish,
    save: () => {
      setShowsProblem(!parsed.ok);
      if (!parsed.ok) return;
      const { value } = parsed;
      finish(async () => {
        await (isNew ? addValues(deviceId, [value]) : replaceValue(deviceId, row.name, value));
        toast('success', t.maps.form.saved(value.name));
      });
    },
  };
}
