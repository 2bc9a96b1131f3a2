import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/i18n';
import { describeWrite } from '@/i18n/describe';
import { writeValue } from '@/services/device/write.service';
import { toast } from '@/stores/overlays.store';
import type { WriteReport, WriteSubject } from '@/types/write.types';
import { useTask } from '../useTask';

export interface WriteForm {
  typed: string;
  setTyped(text: string): void;
  /** What is wrong with the typed value. */
  error: string | undefined;
  isSending: boolean;
  result: WriteReport | null;
  submit(): void;
}

export function useWrite(subject: WriteSubject): WriteForm {
  const { run } = useTask();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isSending, setSending] = useState(false);
  const [result, setResult] = useState<WriteForm['result']>(null);

  const submit = (): void =>
    run(async (left) => {
      Keyboard.dismiss();
      const outcome = await writeValue(subject, typed, () => {
        setResult(null);
        setSending(true);
      });
      setSending(false);
      if (outcome.kind === 'cancelled') return;
      if (outcome.kind === 'needs-plus') return router.replace('/upgrade');
      if (outcome.kind === 'invalid') return setError(t.problems.value(outcome.problem));
      setResult(outcome);
      // A confirmed write goes on without its screen, and its result must not be lost.
      const { isStored, text } = describeWrite(outcome);
      if (left.aborted) toast(isStored ? 'success' : 'error', text);
    });

  return {
    typed,
    setTyped: (text) => {
      setTyped(text);
      setError(undefined);
    },
    error,
    isSending,
    result,
    submit,
  };
}
