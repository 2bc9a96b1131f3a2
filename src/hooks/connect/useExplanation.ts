import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { causeOf, type FailedAttempt } from '@/discovery/checks/causes';
import { isSameTarget, type CheckReport } from '@/discovery/checks/checks';
import type { Finding } from '@/discovery/identify/inspect';
import type { GuideSettings } from '@/i18n/en/guides';
import { isDenial } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { checkFailure, isCure } from '@/services/device/checks.service';
import { withSavedSettings } from '@/services/device/connect.service';
import { keepTrying } from '@/services/device/retry.service';
import { setFailedConnect, type FailedConnect } from '@/stores/drafts.store';
import type { Device } from '@/types/device.types';
import { useKeepAwakeWhile } from '../useKeepAwakeWhile';
import { useIsLive, useTask } from '../useTask';
import { settled, type SettledOutcome } from './askAboutConflict';
import { useChecks } from './useChecks';
import { useConnect, type Connecting } from './useConnect';

export interface Explanation {
  report: CheckReport | null;
  stopChecks(): void;
  connecting: Connecting;
  /** `listed` is what the checks found there. */
  connectTo(target: Target, listed?: Finding): void;
  connectWith(settings: GuideSettings): void;
  /** The targets of "Keep trying" while it runs. */
  retrying: Target[] | null;
  hasGivenUp: boolean;
  /** Tries a guide's settings beside the user's own. */
  startRetrying(settings: GuideSettings[]): void;
  stopRetrying(): void;
}

const answerOf = ({ target, fault }: FailedAttempt): string => `${target.port} ${causeOf(fault)}`;

function leaveFor({ id }: Device, { deviceId, isOverDevice }: FailedConnect): void {
  if (id === deviceId && isOverDevice) router.back();
  else router.replace(`/device/${id}`);
}

export function useExplanation(failure: FailedConnect): Explanation {
  const [ownTarget] = useState(failure.target);
  const { report, start: startChecks, stop: stopChecks } = useChecks();
  const retry = useTask();
  const [retryTargets, setRetryTargets] = useState<Target[]>([]);
  const [hasGivenUp, setGivenUp] = useState(false);
  useKeepAwakeWhile(retry.isRunning);

  const isLive = useIsLive();
  const checked = useRef<FailedConnect>(null);
  const check = (next: FailedConnect): Promise<CheckReport> => {
    checked.current = next;
    return startChecks((options) => checkFailure(next, options));
  };
  const checkIfNew = useEffectEvent(() => checked.current !== failure && check(failure));
  useEffect(() => {
    if (isLive && !isDenial(failure.fault)) void checkIfNew();
  }, [isLive, failure]);

  const failureAfter = ({ target, fault }: FailedAttempt): FailedConnect => ({
    ...failure,
    target,
    fault,
  });
  const conclude = (outcome: SettledOutcome): void => {
    if (outcome.kind === 'failed') setFailedConnect(failureAfter(outcome));
    else leaveFor(outcome.device, failure);
  };
  const connecting = useConnect(conclude);

  const stopAll = (): void => {
    stopChecks();
    retry.cancel();
    connecting.cancel();
  };
  const connectTo = (target: Target, listed?: Finding): void => {
    stopAll();
    connecting.start(target, { listed, cures: failure.deviceId });
  };
  const targetWith = ({ port, unitId, timeoutMs = 0, pauseMs, framing }: GuideSettings): Target => {
    const target = withSavedSettings({ ...ownTarget, port, unitId });
    return {
      ...target,
      timeoutMs: Math.max(timeoutMs, target.timeoutMs),
      pauseMs: pauseMs ?? target.pauseMs,
      framing: framing ?? target.framing,
    };
  };

  const retryWith = async (targets: Target[], signal: AbortSignal): Promise<void> => {
    let lastAnswer = answerOf(failure);
    const onRound = async (nearest: FailedAttempt): Promise<void> => {
      if (answerOf(nearest) === lastAnswer) return;
      lastAnswer = answerOf(nearest);
      const next = failureAfter(nearest);
      const checks = check(next);
      setFailedConnect(next);
      const { offers } = await checks;
      if (offers.some((offer) => isCure(offer, failure.deviceId)) && !signal.aborted)
        retry.cancel();
    };
    const outcome = await keepTrying(targets, { signal, onRound, deviceId: failure.deviceId });
    if (signal.aborted) return;
    if (outcome) conclude(await settled(outcome));
    else setGivenUp(true);
  };

  return {
    report,
    stopChecks,
    connecting,
    connectTo,
    connectWith: (settings) => connectTo(targetWith(settings)),
    retrying: retry.isRunning ? retryTargets : null,
    hasGivenUp,
    startRetrying: (settings) => {
      // Started offline, it must not be joined by the checks on the phone's return.
      checked.current = failure;
      const targets = [ownTarget, failure.target, ...settings.map(targetWith)].filter(
        (target, index, all) => all.findIndex((each) => isSameTarget(each, target)) === index
      );
      stopAll();
      setGivenUp(false);
      setRetryTargets(targets);
      retry.run((signal) => retryWith(targets, signal));
    },
    stopRetrying: retry.cancel,
  };
}
