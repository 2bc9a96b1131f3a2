import { useState } from 'react';
import type { ReadOptions } from '@/services/site/read-each';
import type { Progress } from '@/utils/loops';
import { useKeepAwakeWhile } from '../useKeepAwakeWhile';
import { useTask } from '../useTask';

export interface Reading {
  isRunning: boolean;
  /** Null unless a device is being read. */
  progress: Progress | null;
  run(work: (options: ReadOptions) => Promise<unknown>): void;
  stop(): void;
}

/** A long read that the user watches: it keeps the screen on, and ends when they leave it. */
export function useReading(): Reading {
  const { isRunning, run, cancel } = useTask();
  const [progress, setProgress] = useState<Progress | null>(null);
  useKeepAwakeWhile(isRunning);
  return {
    isRunning,
    progress: isRunning ? progress : null,
    run: (work) =>
      run((signal) => {
        setProgress(null);
        return work({ signal, onProgress: setProgress });
      }),
    stop: cancel,
  };
}
