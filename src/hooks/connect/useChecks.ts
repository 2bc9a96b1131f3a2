import { useCallback, useEffect, useRef, useState } from 'react';
import type { CheckOptions, CheckReport } from '@/discovery/checks/checks';
import { useLiveEpoch, useTask } from '../useTask';

export interface Checks {
  report: CheckReport | null;
  /** Ends any checks that are still running first, and gives the last report. */
  start(run: (options: CheckOptions) => Promise<CheckReport>): Promise<CheckReport>;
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
    (checks) =>
      new Promise((resolve) => {
        cancel();
        run(async (signal) => {
          latest.current = signal;
          const onReport = (next: CheckReport): void =>
            void (latest.current === signal && setReport(next));
          resolve(await checks({ signal, onReport }));
        });
      }),
    [run, cancel]
  );
  return { report, start, stop: cancel };
}
