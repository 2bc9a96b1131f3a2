import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { CheckReport } from '@/discovery/checks';
import type { GuideSettings } from '@/i18n/en/guides';
import { isDenial } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { checkTrouble } from '@/services/device/checks.service';
import { keepTrying } from '@/services/device/retry.service';
import { findDevice } from '@/stores/devices.store';
import { useDrafts, type Trouble } from '@/stores/drafts.store';
import { useIsLive, useTask } from '../useTask';
import { settled, type SettledOutcome } from './askAboutConflict';
import { useChecks } from './useChecks';
import { useConnect, type Connecting } from './useConnect';

export interface Explanation {
  report: CheckReport | null;
  stopChecks(): void;
  connecting: Connecting;
  /** Connects with settings from an offer or a guide. */
  connectWith(settings: GuideSettings): void;
  /** The targets of "Keep trying" while it runs. */
  retrying: Target[] | null;
  hasGivenUp: boolean;
  startRetrying(settings: GuideSettings[]): void;
  stopRetrying(): void;
}

export function useExplanation(trouble: Trouble): Explanation {
  const { target, deviceId = '', isOverDevice } = trouble;
  const { report, start: startChecks, stop: stopChecks } = useChecks();
  const retry = useTask();
  const [retryTargets, setRetryTargets] = useState<Target[]>([]);
  const [hasGivenUp, setGivenUp] = useState(false);

  const isLive = useIsLive();
  const checked = useRef<Trouble>(null);
  useEffect(() => {
    if (!isLive || checked.current === trouble || isDenial(trouble.fault)) return;
    checked.current = trouble;
    startChecks((options) => checkTrouble(trouble, options));
  }, [isLive, trouble, startChecks]);

  const conclude = (outcome: SettledOutcome): void => {
    if (outcome.kind === 'failed') {
      useDrafts.setState({ trouble: { ...trouble, target: outcome.target, fault: outcome.fault } });
    } else if (isOverDevice && outcome.device.id === deviceId) {
      router.back();
    } else if (isOverDevice && !findDevice(deviceId)) {
      // The saved device that this screen was opened from has just been replaced.
      router.dismiss();
      router.replace(`/device/${outcome.device.id}`);
    } else {
      router.replace(`/device/${outcome.device.id}`);
    }
  };
  const connecting = useConnect(conclude);

  const targetWith = ({ port, unitId, timeoutMs = 0, pauseMs }: GuideSettings): Target => ({
    ...target,
    port,
    unitId,
    pauseMs: pauseMs ?? target.pauseMs,
    timeoutMs: Math.max(timeoutMs, target.timeoutMs),
  });

  return {
    report,
    stopChecks,
    connecting,
    connectWith: (settings) => {
      stopChecks();
      retry.cancel();
      connecting.start(targetWith(settings), { anyUnit: true });
    },
    retrying: retry.isRunning ? retryTargets : null,
    hasGivenUp,
    startRetrying: (settings) => {
      // Started offline, it must not be joined by the checks on the phone's return.
      checked.current = trouble;
      const targets = settings.length > 0 ? settings.map(targetWith) : [target];
      stopChecks();
      connecting.cancel();
      retry.cancel();
      setGivenUp(false);
      setRetryTargets(targets);
      retry.run(async (signal) => {
        const outcome = await keepTrying(targets, signal);
        if (signal.aborted) return;
        if (outcome) conclude(await settled(outcome));
        else setGivenUp(true);
      });
    },
    stopRetrying: retry.cancel,
  };
}
