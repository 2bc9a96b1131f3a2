import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatUnitList, parseUnitList, type UnitListProblem } from '@/discovery/unit-list';
import { otherFraming } from '@/discovery/usual';
import { resumeSweep, startSweep, stopSweep } from '@/services/sweep/sweep.service';
import type { SweepJob } from '@/stores/sweep.store';
import { reportError } from '../useTask';

export interface SweepForm {
  text: string;
  setText(text: string): void;
  problem?: UnitListProblem;
  /** What the one button does now. */
  action: 'start' | 'resume' | 'stop';
  act(): void;
  /** A transparent bridge is silent on every unit until it is asked in its own framing. */
  switchFraming(): void;
}

export function useSweepForm({
  target,
  base,
  units,
  status,
  progress,
  found,
}: SweepJob): SweepForm {
  const [typed, setText] = useState<string>();
  const [showsProblem, setShowsProblem] = useState(false);
  const text = typed ?? formatUnitList(units);
  const list = parseUnitList(text);
  const isUnchanged = list.ok && formatUnitList(list.value) === formatUnitList(units);
  const isUnfinished = isUnchanged && (status.state !== 'done' || progress.asked < progress.total);
  const action = !isUnfinished ? 'start' : status.state === 'running' ? 'stop' : 'resume';

  const start = async (): Promise<void> => {
    setShowsProblem(!list.ok);
    if (!list.ok) return;
    Keyboard.dismiss();
    const kept = found.filter((device) => !list.value.includes(device.target.unitId));
    await startSweep(target, { units: list.value, base, found: kept });
  };
  const actions = { start, resume: resumeSweep, stop: async () => stopSweep() };

  return {
    text,
    setText,
    problem: showsProblem && !list.ok ? list.problem : undefined,
    action,
    switchFraming: () => {
      const framing = otherFraming(target);
      startSweep({ ...target, framing }, { units, base }).catch(reportError);
    },
    act: () => void actions[action]().catch(reportError),
  };
}
