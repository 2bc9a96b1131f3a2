import { useState } from 'react';
import { isSameTarget } from '@/discovery/checks/checks';
import { parseAddress, parseTarget } from '@/discovery/input';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { changeConnection } from '@/services/device/connection.service';
import { toast } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { askWhoMovesAlong } from '../connect/conflictQuestions';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm, type FieldBinding } from '../useForm';
import { useTask } from '../useTask';

export interface ConnectionForm {
  bind(field: keyof Target): FieldBinding;
  /** Shows the address as it will be used, and moves a pasted port to its own field. */
  tidy(): void;
  save(): void;
}

export function useConnectionForm({ id, connection }: Device): ConnectionForm {
  const form = useForm<keyof Target>(connection);
  const [showsProblems, setShowsProblems] = useState(false);
  const { run } = useTask();
  const target = parseTarget(form.fields);

  const isChanged = !(target.ok && isSameTarget(target.value, connection));
  const leave = useDiscardGuard(isChanged, t.connection.discard);

  return {
    bind: (field) => form.bind(field, showsProblems && !target.ok ? target.problem : undefined),
    tidy: () => {
      const address = parseAddress(form.fields.host);
      if (!address.ok) return;
      const { host, port } = address.value;
      form.change({ host, ...(port !== null && { port: String(port) }) });
    },
    save: () => {
      setShowsProblems(!target.ok);
      if (!target.ok) return;
      run(async () => {
        await changeConnection(id, target.value, await askWhoMovesAlong(connection, target.value));
        toast('success', t.connection.saved);
        leave();
      });
    },
  };
}
