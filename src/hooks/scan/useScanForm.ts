import { useState } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';
import { hostRangeIn } from '@/discovery/input';
import { countHosts, parseScan, suggestRange, type ScanSettings } from '@/discovery/scan/range';
import { startSurvey } from '@/services/scan/survey.service';
import { useEnvironment } from '@/stores/environment.store';
import { useSettings } from '@/stores/settings.store';
import { isSurveying, useSurvey } from '@/stores/survey.store';
import { pastedPortIn, withoutPort } from '../pastedPort';
import { useForm, type FieldBinding, type Form } from '../useForm';
import { reportError } from '../useTask';

type ScanChanges = Form<keyof ScanSettings>['typed'];

export interface ScanForm {
  bind(field: keyof ScanSettings): FieldBinding;
  /** Null while the form has a problem. */
  hostCount: number | null;
  hint: 'no-wifi' | 'narrowed' | null;
  canStart: boolean;
  isOpen: boolean;
  start(): void;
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
  const pastedPort = pastedPortIn(form.fields.start, form.fields.end);
  const isBusy = useSurvey(isSurveying);
  const isOpen = useSurvey(({ state, isRangeOpen }) => state === 'idle' || isRangeOpen);

  // Connect, a guide and the explanation start surveys too, and the form shows their settings.
  const started = useSurvey((survey) => survey.settings);
  const [followed, setFollowed] = useState<ScanSettings | null>(null);
  if (started && started !== followed) {
    setFollowed(started);
    if (!parsed.ok || !shallow(parsed.value, started)) {
      const changes = Object.entries(started).map(([field, value]) => [field, String(value)]);
      form.change(
        Object.fromEntries(
          changes.filter(([field, text]) => text !== form.fields[field as keyof ScanSettings])
        )
      );
    }
  }

  /** A port that is chosen now replaces one that was pasted into the range. */
  const withRange = (changes: ScanChanges): ScanChanges =>
    changes.port !== undefined && pastedPort
      ? { start: withoutPort(form.fields.start), end: withoutPort(form.fields.end), ...changes }
      : changes;

  return {
    bind: (field) => {
      const binding = form.bind(field, parsed.ok ? undefined : parsed.problem);
      if (field === 'port') {
        const onChangeText = (text: string): void => form.change(withRange({ port: text }));
        return { ...binding, value: pastedPort ?? binding.value, onChangeText };
      }
      if (field !== 'start' && field !== 'end') return binding;
      const range = hostRangeIn(form.fields.start) ?? form.fields;
      return {
        value: field === 'end' ? range.end : binding.value,
        problem: isRangeTyped ? binding.problem : undefined,
        // The range is one thing: once either end is typed, a network change moves neither.
        onChangeText: (text) => form.change({ start: range.start, end: range.end, [field]: text }),
      };
    },
    hostCount: parsed.ok ? countHosts(parsed.value) : null,
    hint: lacksWifi ? 'no-wifi' : isNarrowed && !isRangeTyped ? 'narrowed' : null,
    canStart: parsed.ok && online && !isBusy,
    isOpen,
    start: () => {
      Keyboard.dismiss();
      if (parsed.ok) startSurvey(parsed.value).catch(reportError);
    },
  };
}
