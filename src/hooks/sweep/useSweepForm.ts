import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasAnswered, type SweptUnit } from '@/discovery/units/examiner';
import { isSameLandmark } from '@/discovery/units/landmarks';
import { formatUnitList, parseUnitList, type UnitListProblem } from '@/discovery/units/unit-list';
import { otherFraming } from '@/discovery/usual';
import { resumeSweep, startSweep, stopSweep } from '@/services/sweep/sweep.service';
import type { SweepJob } from '@/stores/sweep.store';
import { reportError } from '../useTask';
import { useLandmarkChoice, type LandmarkChoice } from './useLandmarkChoice';

export interface SweepForm {
  text: string;
  setText(text: string): void;
  problem?: UnitListProblem;
  lookingFor: LandmarkChoice;
  /** What the one button does now. */
  action: 'start' | 'resume' | 'stop';
  act(): void;
  /** A transparent bridge is silent on every unit until it is asked in its own framing. */
  switchFraming(): void;
}

export function useSweepForm({ target, scope, status, progress, found }: SweepJob): SweepForm {
  const [typed, setText] = useState<string>();
  const [showsProblem, setShowsProblem] = useState(false);
  const lookingFor = useLandmarkChoice(scope.landmark);
  const { landmark } = lookingFor;
  const text = typed ?? formatUnitList(scope.units);
  const list = parseUnitList(text);
  const isSameList = list.ok && formatUnitList(list.value) === formatUnitList(scope.units);
  const asksTheSame = landmark !== undefined && isSameLandmark(landmark, scope.landmark);
  const isUnchanged = isSameList && asksTheSame;
  const isUnfinished = isUnchanged && (status.state !== 'done' || progress.asked < progress.total);
  const action = !isUnfinished ? 'start' : status.state === 'running' ? 'stop' : 'resume';

  const start = async (): Promise<void> => {
    setShowsProblem(!list.ok);
    if (!list.ok || !landmark) return;
    Keyboard.dismiss();
    lookingFor.setOpen(false);
    const units = list.value;
    const willBeFoundAgain = (unit: SweptUnit): boolean =>
      asksTheSame && units.includes(unit.target.unitId) && hasAnswered(unit, landmark);
    const kept = found.filter((unit) => !willBeFoundAgain(unit));
    await startSweep(target, { ...scope, units, landmark }, kept);
  };
  const actions = { start, resume: resumeSweep, stop: async () => stopSweep() };

  return {
    text,
    setText,
    problem: showsProblem && !list.ok ? list.problem : undefined,
    lookingFor,
    action,
    switchFraming: () => {
      const framing = otherFraming(target);
      startSweep({ ...target, framing }, scope).catch(reportError);
    },
    act: () => void actions[action]().catch(reportError),
  };
}
