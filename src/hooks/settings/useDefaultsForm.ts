import { Keyboard } from 'react-native';
import { combine, parseQuantity, type Parsed } from '@/discovery/input';
import { t } from '@/i18n';
import { saveSettings } from '@/services/app/settings.service';
import { toast } from '@/stores/overlays.store';
import { useSettings } from '@/stores/settings.store';
import type { Defaults } from '@/types/settings.types';
import { useForm, type FieldBinding } from '../useForm';
import { useTask } from '../useTask';

export interface DefaultsForm {
  bind(field: keyof Defaults): FieldBinding;
  canSave: boolean;
  save(): void;
}

export function useDefaultsForm(): DefaultsForm {
  const { run } = useTask();
  const { port, unitId, timeoutMs, concurrency, pollIntervalMs } = useSettings();
  const form = useForm<keyof Defaults>({ port, unitId, timeoutMs, concurrency, pollIntervalMs });
  const parse = (field: keyof Defaults): Parsed<number> => parseQuantity(field, form.fields[field]);
  const parsed = combine<Defaults>({
    port: parse('port'),
    unitId: parse('unitId'),
    timeoutMs: parse('timeoutMs'),
    concurrency: parse('concurrency'),
    pollIntervalMs: parse('pollIntervalMs'),
  });
  return {
    bind: (field) => form.bind(field, parsed.ok ? undefined : parsed.problem),
    canSave: parsed.ok && Object.keys(form.typed).length > 0,
    save: () =>
      run(async () => {
        if (!parsed.ok) return;
        Keyboard.dismiss();
        await saveSettings(parsed.value);
        form.reset();
        toast('success', t.settings.saved);
      }),
  };
}
