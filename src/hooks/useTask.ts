import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { describeError } from '@/i18n/describe';
import { canReachOut, useEnvironment } from '@/stores/environment.store';
import { toast } from '@/stores/overlays.store';
import { Cancelled } from '@/utils/async';

/** The last resort for a failure that no screen has a place for, such as a failed save. */
export function reportError(error: unknown): void {
  if (!(error instanceof Cancelled)) toast('error', describeError(error));
}

/** Whether this screen may talk to devices: it is on top, in the foreground and online. */
export function useIsLive(): boolean {
  const isFocused = useIsFocused();
  return useEnvironment(canReachOut) && isFocused;
}

/** Changes with each spell in which this screen may talk to devices, and is null between them. */
export function useLiveEpoch(): number | null {
  const epoch = useEnvironment((environment) => environment.epoch);
  return useIsLive() ? epoch : null;
}

export interface Task {
  isRunning: boolean;
  /** Does nothing while the task runs, so a double tap starts it once. */
  run(work: (signal: AbortSignal) => Promise<unknown>): void;
  cancel(): void;
}

/** Work that the user starts. It is cancelled when the screen loses focus. */
export function useTask(): Task {
  const current = useRef<AbortController | null>(null);
  const [isRunning, setRunning] = useState(false);

  const cancel = useCallback(() => {
    current.current?.abort();
    current.current = null;
    setRunning(false);
  }, []);

  const run = useCallback<Task['run']>(
    (work) => {
      if (current.current) return;
      const controller = (current.current = new AbortController());
      setRunning(true);
      void work(controller.signal)
        .catch(reportError)
        .finally(() => current.current === controller && cancel());
    },
    [cancel]
  );

  useFocusEffect(useCallback(() => cancel, [cancel]));
  return { isRunning, run, cancel };
}
