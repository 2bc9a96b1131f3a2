import { useState } from 'react';
import { Keyboard } from 'react-native';
import { parseAddress, parseTarget } from '@/discovery/input';
import type { Target } from '@/modbus/target';
import { withSavedSettings } from '@/services/device/connect.service';
import { useEnvironment } from '@/stores/environment.store';
import { useSettings } from '@/stores/settings.store';
import { pastedPortIn, withoutPort } from '../pastedPort';
import { openOutcome } from '../routes';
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
  const { port, unitId, timeoutMs } = useSettings();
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

  const tidy = (text: string): void => {
    const address = parseAddress(text);
    if (!address.ok) return;
    const { host, port: pasted } = address.value;
    form.change({ host: pasted ? `${host}:${pasted}` : host });
  };

  const bind: ConnectForm['bind'] = (field) => {
    const binding = form.bind(field, showsProblems && !target.ok ? target.problem : undefined);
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
      setShowsProblems(!target.ok);
      if (!target.ok || !canConnect) return;
      tidy(form.fields.host);
      Keyboard.dismiss();
      start(withSavedSettings(target.value));
    },
  };
}
