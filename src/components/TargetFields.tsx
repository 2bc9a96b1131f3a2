import type { ReactNode } from 'react';
import type { FieldBinding } from '@/hooks/useForm';
import { t } from '@/i18n';
import { FieldRow, NumberField } from './Field';

/** The settings that Connect and Scan share. */
export function TargetFields({
  bind,
}: {
  bind(field: 'port' | 'unitId' | 'timeoutMs'): FieldBinding;
}): ReactNode {
  return (
    <FieldRow minWidths={[76, 58, 96]}>
      <NumberField label={t.fields.port} {...bind('port')} />
      <NumberField label={t.fields.unitId} {...bind('unitId')} />
      <NumberField label={t.fields.timeoutMs} {...bind('timeoutMs')} />
    </FieldRow>
  );
}
