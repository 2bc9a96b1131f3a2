import { useState } from 'react';
import type { Stage } from '@/discovery/identify/inspect';
import type { Target } from '@/modbus/target';
import { connect } from '@/services/device/connect.service';
import type { MatchHints } from '@/services/device/matching';
import { useTask } from '../useTask';
import { settled, type SettledOutcome } from './askAboutConflict';
import { whenOnline } from './whenOnline';

export interface Connecting {
  /** Null while no attempt runs. */
  stage: Stage | null;
  start(target: Target, hints?: MatchHints): void;
  cancel(): void;
}

export function useConnect(onOutcome: (outcome: SettledOutcome) => void): Connecting {
  const task = useTask();
  const [stage, setStage] = useState<Stage>('connecting');
  return {
    stage: task.isRunning ? stage : null,
    cancel: task.cancel,
    start: (target, hints) =>
      whenOnline(() =>
        task.run(async (signal) => {
          setStage('connecting');
          const outcome = await connect(target, { signal, onStage: setStage }, hints);
          if (!signal.aborted) onOutcome(await settled(outcome));
        })
      ),
  };
}
