import { useState } from 'react';
import { isSameTarget } from '@/discovery/checks/checks';
import { parseAddress, parseTarget } from '@/discovery/input';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { changeConnection } from '@/services/device/connection.service';
import { setWriteFunction } from '@/services/write/write.service';
import { toast } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { askWhoMovesAlong } from '../connect/conflictQuestions';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm, type FieldBinding } from '../useForm';
import { useTask } from '../useTask';

type Field = keyof Target | 'writeFunction';

export interface ConnectionForm {
  bind(field: Field): FieldBinding;
  /** Shows the address as it will be used, and moves a pasted port to its own field. */
  tidy(): void;
  save(): void;
}

export function useConnectionForm({ id, connection, writeFunction }: Device): ConnectionForm {
  const form = useForm<Field>({ ...connection, writeFunction });
  const [showsProblems, setShowsProblems] = useState(false);
  const { run } = useTask();
  const target = parseTarget(form.fields);
  const chosenFunction = form.fields.writeFunction === '16' ? 16 : 6;

  const isChanged =
    chosenFunction !== writeFunction || !(target.ok && isSameTarget(target.value, connection));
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
        await setWriteFunction(id, chosenFunction);
        toast('success', t.connection.saved);
        leave();
      });
    },
  };
}
