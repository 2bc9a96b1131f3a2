import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { FormProblems, InputProblem } from '@/discovery/input';

export interface FieldBinding {
  value: string;
  onChangeText(text: string): void;
  problem?: InputProblem;
}

export interface Form<Field extends string> {
  fields: Record<Field, string>;
  /** Only what the user has changed. */
  typed: Partial<Record<Field, string>>;
  change(changes: Partial<Record<Field, string>>): void;
  reset(): void;
  bind(field: Field, problems?: FormProblems<Field>): FieldBinding;
}

/** A field follows its default until the user types in it, and is never overwritten after that. */
export function useForm<Field extends string>(
  defaults: Record<Field, string | number>
): Form<Field> {
  const [typed, setTyped] = useState<Form<Field>['typed']>({});
  const asText = Object.entries(defaults).map(([field, value]) => [field, String(value)]);
  const fields = { ...Object.fromEntries(asText), ...typed } as Record<Field, string>;
  const change: Form<Field>['change'] = (changes) =>
    setTyped((before) => {
      const after = { ...before, ...changes };
      return shallow(before, after) ? before : after;
    });
  return {
    fields,
    typed,
    change,
    reset: () => setTyped({}),
    bind: (field, problems) => ({
      value: fields[field],
      onChangeText: (text) => change({ [field]: text } as Form<Field>['typed']),
      problem: problems?.[field],
    }),
  };
}
