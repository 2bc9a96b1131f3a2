import { useCallback, useEffect, useRef, useState } from 'react';
import type { CheckOptions, CheckReport } from '@/discovery/checks';
import { useLiveEpoch, useTask } from '../useTask';

export interface Checks {
  report: CheckReport | null;
  /** Ends any checks that are still running first. */
  start(run: (options: CheckOptions) => Promise<unknown>): void;
  stop(): void;
}

/** Checks stop in the background and on a network change, where their silence would prove nothing. */
export function useChecks(): Checks {
  const { run, cancel } = useTask();
  const epoch = useLiveEpoch();
  const latest = useRef<AbortSignal>(null);
  const [report, setReport] = useState<CheckReport | null>(null);

  useEffect(() => (epoch === null ? undefined : cancel), [epoch, cancel]);

  const start = useCallback<Checks['start']>(
    (checks) => {
      cancel();
      run((signal) => {
        latest.current = signal;
        return checks({ signal, onReport: (next) => latest.current === signal && setReport(next) });
      });
    },
    [run, cancel]
  );
  return { report, start, stop: cancel };
}
