import { useState } from 'react';
import { Keyboard } from 'react-native';
import { parseRange, type RangeText } from '@/discovery/input';
import { isSameLandmark } from '@/discovery/units/landmarks';
import { formatUnitList, parseUnitList, type UnitListProblem } from '@/discovery/units/unit-list';
import { otherFraming } from '@/discovery/usual';
import { resumeSweep, startSweep, stopSweep } from '@/services/scan/sweep.service';
import type { SweepJob } from '@/stores/sweep.store';
import { reportError } from '../useTask';

export interface SweepForm {
  text: string;
  setText(text: string): void;
  problem?: UnitListProblem;
  /** What every unit is asked for. */
  register: RangeText;
  typeRegister(changes: Partial<RangeText>): void;
  /** Its fields fill a small screen, so they show only until the search starts. */
  showsRegister: boolean;
  showRegister(): void;
  /** What the one button does now. */
  action: 'start' | 'resume' | 'stop';
  act(): void;
  /** A transparent bridge is silent on every unit until it is asked in its own framing. */
  switchFraming(): void;
}

export function useSweepForm({ target, scope, status, progress }: SweepJob): SweepForm {
  const [text, setText] = useState(() => formatUnitList(scope.units));
  const [register, setRegister] = useState((): RangeText => {
    const { table, address, count } = scope.landmark;
    return { table, address: String(address), count: String(count) };
  });
  const [showsProblem, setShowsProblem] = useState(false);
  const [showsRegister, setShowsRegister] = useState(false);
  const [list, landmark] = [parseUnitList(text), parseRange(register)];
  const isSameList = list.ok && formatUnitList(list.value) === formatUnitList(scope.units);
  const isUnchanged = isSameList && landmark.ok && isSameLandmark(landmark.value, scope.landmark);
  const hasMore =
    status.state !== 'done' || progress.asked < progress.total || progress.passesLeft > 0;
  const action = !(isUnchanged && hasMore)
    ? 'start'
    : status.state === 'running'
      ? 'stop'
      : 'resume';

  const start = async (): Promise<void> => {
    setShowsProblem(!list.ok);
    if (!list.ok || !landmark.ok) return;
    Keyboard.dismiss();
    setShowsRegister(false);
    await startSweep(target, { ...scope, units: list.value, landmark: landmark.value });
  };
  const actions = { start, resume: resumeSweep, stop: async () => stopSweep() };

  return {
    text,
    setText,
    problem: showsProblem && !list.ok ? list.problem : undefined,
    register,
    typeRegister: (changes) => setRegister({ ...register, ...changes }),
    showsRegister,
    showRegister: () => setShowsRegister(true),
    action,
    switchFraming: () => {
      const framing = otherFraming(target);
      startSweep({ ...target, framing }, scope).catch(reportError);
    },
    act: () => void actions[action]().catch(reportError),
  };
}
