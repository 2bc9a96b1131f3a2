import { useState } from 'react';
import type { Stage } from '@/discovery/identify/inspect';
import { targetsOf } from '@/discovery/scan/range';
import { connect, type ConnectOutcome } from '@/services/device/connect.service';
import { saveFinding } from '@/services/device/saving.service';
import { noteSaved } from '@/services/scan/findings.service';
import type { ListedDevice } from '@/services/scan/survey-rows';
import { takingSurveyAlong } from '@/services/scan/survey.service';
import { useSurvey } from '@/stores/survey.store';
import type { SurveyedHost } from '@/survey/report';
import { settled } from '../connect/askAboutConflict';
import { whenOnline } from '../connect/whenOnline';
import { openExplanation, openOutcome } from '../routes';
import { useTask } from '../useTask';

/** An older finding is not saved as it is: the device may have gone, or been swapped. */
const FRESH_MS = 2 * 60 * 1000;

export interface RowOpener {
  /** How far the tapped row's attempt has come; null for the others. */
  stageOf(key: string): Stage | null;
  openFound(device: ListedDevice): void;
  openHost(host: SurveyedHost): void;
}

export function useOpenRow(): RowOpener {
  const task = useTask();
  const settings = useSurvey((survey) => survey.settings);
  const [tappedKey, setTappedKey] = useState<string | null>(null);
  const [stage, onStage] = useState<Stage>('connecting');

  const open = (key: string, reach: (signal: AbortSignal) => Promise<ConnectOutcome>): void => {
    if (key !== tappedKey && task.isRunning) task.cancel();
    task.run(async (signal) => {
      setTappedKey(key);
      onStage('connecting');
      const reached = await reach(signal);
      if (signal.aborted) return;
      const outcome = await takingSurveyAlong(() => settled(reached));
      if (outcome.kind === 'connected') noteSaved([outcome.device]);
      openOutcome(outcome);
    });
  };

  return {
    stageOf: (key) => (task.isRunning && key === tappedKey ? stage : null),
    openFound: ({ found: { key, target, finding, state, seenAt } }) => {
      const others = useSurvey
        .current()
        .getState()
        .devices.filter((each) => each.key !== key);
      if (state === 'read' && Date.now() - seenAt < FRESH_MS) {
        open(key, () => saveFinding(target, finding, others));
      } else {
        whenOnline(() =>
          open(key, (signal) => connect(target, { signal, onStage }, { listed: finding }))
        );
      }
    },
    openHost: ({ host, failure }) => {
      if (failure) return openExplanation(failure);
      const [target] = settings ? targetsOf({ ...settings, start: host, end: host }) : [];
      if (target) whenOnline(() => open(host, (signal) => connect(target, { signal, onStage })));
    },
  };
}
