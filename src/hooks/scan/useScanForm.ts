import { Keyboard } from 'react-native';
import { countHosts, parseScan, suggestRange, type ScanSettings } from '@/discovery/range';
import { startScan } from '@/services/scan/scan.service';
import { useEnvironment } from '@/stores/environment.store';
import { useSettings } from '@/stores/settings.store';
import { useForm, type FieldBinding, type Form } from '../useForm';
import { reportError } from '../useTask';

export interface ScanForm {
  bind(field: keyof ScanSettings): FieldBinding;
  /** Null while the form has a problem. */
  hostCount: number | null;
  hint: 'no-wifi' | 'narrowed' | null;
  canStart: boolean;
  /** Starts a scan, after making `changes` to the form. */
  start(changes?: Form<keyof ScanSettings>['typed']): void;
}

export function useScanForm(): ScanForm {
  const { port, unitId, timeoutMs, concurrency } = useSettings();
  const online = useEnvironment((environment) => environment.online);
  const wifi = useEnvironment((environment) => environment.wifi);
  const lacksWifi = useEnvironment(({ isNetworkKnown }) => isNetworkKnown) && online && !wifi;
  const { start = '', end = '', isNarrowed = false } = wifi ? suggestRange(wifi) : {};
  const form = useForm<keyof ScanSettings>({ start, end, port, unitId, timeoutMs, concurrency });
  const parsed = parseScan(form.fields);
  const isRangeTyped = form.typed.start !== undefined;

  return {
    bind: (field) => {
      const binding = form.bind(field, parsed.ok ? undefined : parsed.problem);
      if (field !== 'start' && field !== 'end') return binding;
      return {
        value: binding.value,
        problem: isRangeTyped ? binding.problem : undefined,
        // The range is one thing: once either end is typed, a network change moves neither.
        onChangeText: (text) =>
          form.change({ start: form.fields.start, end: form.fields.end, [field]: text }),
      };
    },
    hostCount: parsed.ok ? countHosts(parsed.value) : null,
    hint: lacksWifi ? 'no-wifi' : isNarrowed && !isRangeTyped ? 'narrowed' : null,
    canStart: parsed.ok && online,
    start: (changes = {}) => {
      form.change(changes);
      const settings = parseScan({ ...form.fields, ...changes });
      if (!settings.ok || !online) return;
      Keyboard.dismiss();
      startScan(settings.value).catch(reportError);
    },
  };
}
