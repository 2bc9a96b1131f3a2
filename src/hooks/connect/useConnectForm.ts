import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hostRangeIn, parseAddress, parseTarget } from '@/discovery/input';
import { parseScan } from '@/discovery/scan/range';
import type { Target } from '@/modbus/target';
import { withSavedSettings } from '@/services/device/connect.service';
import { useEnvironment } from '@/stores/environment.store';
import { useSettings } from '@/stores/settings.store';
import { pastedPortIn, withoutPort } from '../pastedPort';
import { openOutcome } from '../routes';
import { openSurvey } from '../scan/openSurvey';
import { useForm, type FieldBinding } from '../useForm';
import { useConnect, type Connecting } from './useConnect';

export interface ConnectForm extends Omit<Connecting, 'start'> {
  canConnect: boolean;
  bind(field: keyof Target): FieldBinding;
  /** Fills in an address as if it had been pasted. */
  enter(address: string): void;
  /** Shows the address as it will be used. */
  tidy(): void;
  submit(): void;
}

export function useConnectForm(): ConnectForm {
  const { port, unitId, timeoutMs, concurrency } = useSettings();
  const canConnect = useEnvironment(({ online }) => online);
  const form = useForm<keyof Target>({
    host: '',
    port,
    unitId,
    timeoutMs,
    pauseMs: 0,
    framing: 'tcp',
  });
  const [showsProblems, setShowsProblems] = useState(false);
  const { start, ...connecting } = useConnect(openOutcome);
  const target = parseTarget(form.fields);
  // A whole range in the address field is surveyed.
  const range = hostRangeIn(form.fields.host);
  const scan = range && parseScan({ ...form.fields, ...range, concurrency: String(concurrency) });
  const rangeProblem = scan && !scan.ok && scan.problem.end;
  const problems = target.ok
    ? undefined
    : { ...target.problem, ...(scan && { host: rangeProblem || undefined }) };

  const tidy = (text: string): void => {
    const address = parseAddress(text);
    if (!address.ok) return;
    const { host, port: pasted } = address.value;
    form.change({ host: pasted ? `${host}:${pasted}` : host });
  };

  const bind: ConnectForm['bind'] = (field) => {
    const binding = form.bind(field, showsProblems ? problems : undefined);
    if (field !== 'port') return binding;
    return {
      ...binding,
      value: pastedPortIn(form.fields.host) ?? binding.value,
      onChangeText: (text) => form.change({ host: withoutPort(form.fields.host), port: text }),
    };
  };

  return {
    ...connecting,
    canConnect,
    bind,
    enter: (address) => {
      form.reset();
      tidy(address);
    },
    tidy: () => tidy(form.fields.host),
    submit: () => {
      setShowsProblems(!target.ok && !scan?.ok);
      if (!target.ok && !scan?.ok) return;
      tidy(form.fields.host);
      Keyboard.dismiss();
      if (scan?.ok) openSurvey(scan.value);
      if (target.ok) start(withSavedSettings(target.value));
    },
  };
}
