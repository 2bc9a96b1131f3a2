import type { ReactNode } from 'react';
import type { FieldBinding } from '@/hooks/useForm';
import { t } from '@/i18n';
import { FieldError, FieldRow, NumberField } from './Field';
import { Column } from './Stack';

const FIELDS = ['port', 'unitId', 'timeoutMs'] as const;

/** The settings that Connect and Scan share. */
export function TargetFields({
  bind,
  isInset,
}: {
  bind(field: (typeof FIELDS)[number]): FieldBinding;
  isInset?: boolean;
}): ReactNode {
  return (
    <Column gap="xs">
      <FieldRow minWidths={[72, 62, 104]} gap={isInset ? 'sm' : 'md'}>
        {FIELDS.map((field) => (
          <NumberField
            key={field}
            isNarrow
            isInset={isInset}
            label={t.fields[field]}
            {...bind(field)}
          />
        ))}
      </FieldRow>
      {FIELDS.map((field) => {
        const { problem } = bind(field);
        return problem && <FieldError key={field} text={t.problems.input(problem)} />;
      })}
    </Column>
  );
}
