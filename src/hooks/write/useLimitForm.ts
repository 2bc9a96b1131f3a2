import { useEffect, useEffectEvent, useState } from 'react';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeStateChange } from '@/i18n/describe-limit-plan';
import { describePower } from '@/i18n/describe-writes';
import { limitAs, parseLimit, type LimitUnit } from '@/limit/input';
import { limitTarget, stepsTo } from '@/limit/plans';
import type { LimitValues } from '@/limit/state';
import { readLimitSetup, type LimitSetup } from '@/services/write/limit-reading.service';
import { setLimit } from '@/services/write/limit.service';
import { planOf } from '@/services/write/write.service';
import { liveLimitOf, useOpenLimit, type LimitDraft } from '@/stores/limits.store';
import { ARMING_MS } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import type { ConfirmPlan, WritePlan } from '@/types/write.types';
import { Cancelled, sleep } from '@/utils/async';
import { fail, ok, type Result } from '@/utils/result';
import { useLiveEpoch, useTask } from '../useTask';
import { askAboutChange, closeLimitForm, noteSetback } from './limitActions';

interface Entry {
  text: string;
  unit: LimitUnit;
  seconds: number;
}

/** What the form shows for confirmation. */
export interface LimitProposal {
  percent: number;
  target: LimitValues;
  plan: WritePlan;
}

export interface LimitForm {
  /** Null until the device has given its registers. */
  setup: LimitSetup | null;
  /** The registers as another controller may have left them. */
  found: LimitValues | undefined;
  proposal: LimitProposal | null;
  textIn(unit: LimitUnit): string;
  seconds: number;
  change(changes: Partial<Entry>): void;
  /** What is wrong with the typed value. */
  error: string | undefined;
  /** Why the device could not be read, or nothing was sent. */
  problem: string | null;
  isBusy: boolean;
  /** Confirms the proposal, or reads the device again where that failed. */
  submit(): void;
}

function propose(
  device: Device,
  { state, fullWatts }: LimitSetup,
  { text, unit, seconds }: Entry,
  found: LimitValues | undefined
): Result<LimitProposal, string> {
  const parsed = parseLimit(text, unit, state, fullWatts);
  if (!parsed.ok)
    return fail(t.limit.problems[parsed.problem](fullWatts ? describePower(fullWatts) : null));
  const percent = parsed.value;
  const target = limitTarget(state, { percent, seconds }, found);
  const steps = stepsTo(state, target, device.writeFunction);
  if (!steps.ok) return fail(t.problems.value(steps.problem));
  if (steps.value.length === 0) return fail(t.limit.heldAlready);
  return ok({ percent, target, plan: planOf(device, steps.value) });
}

export function useLimitForm(device: Device, draft: LimitDraft): LimitForm {
  const { id } = device;
  const task = useTask();
  const [setup, setSetup] = useState<LimitSetup | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [entry, setEntry] = useState<Entry>({
    text: String(draft.percent ?? ''),
    unit: '%',
    seconds: draft.seconds ?? 0,
  });
  const found = useOpenLimit(id)?.found;
  const proposed = setup && propose(device, setup, entry, found);
  const proposal = proposed?.ok ? proposed.value : null;

  const read = (): void =>
    task.run(async (signal) => {
      setSetup(null);
      setProblem(null);
      await readLimitSetup(id, signal).then(
        (fresh) => (fresh ? setSetup(fresh) : setProblem(t.limit.unsupported)),
        (error: unknown) => error instanceof Cancelled || setProblem(describeError(error))
      );
    });
  // What was read on another network, or before a spell in the background, is no ground for a write.
  const epoch = useLiveEpoch();
  const readAnew = useEffectEvent(() => {
    task.cancel();
    read();
  });
  useEffect(() => void (epoch !== null && readAnew()), [epoch]);

  const confirm: ConfirmPlan = async (plan, change) => {
    if (change) return askAboutChange(plan, change);
    // The form has shown this very plan, so its button was the confirmation.
    closeLimitForm(id);
    return true;
  };

  const write = (shown: LimitSetup, { percent, target }: LimitProposal): void =>
    task.run(async (signal) => {
      setProblem(null);
      const result = await setLimit(id, shown, target, {
        signal,
        confirm,
        writeFunction: draft.writeFunction,
      });
      if (result.kind === 'changed') {
        const { state } = result;
        setSetup(state && { ...shown, state });
        setProblem(state ? describeStateChange(shown.state, state) : t.limit.unsupported);
        await sleep(ARMING_MS);
      } else if (result.kind === 'failed' && liveLimitOf(id).form) {
        setProblem(t.write.notSent(describeError(result.error)));
      } else noteSetback(device, result, { percent, seconds: entry.seconds });
    });

  return {
    setup,
    found,
    proposal,
    textIn: (unit) => {
      if (unit === entry.unit) return entry.text;
      return proposal && setup?.fullWatts ? limitAs(unit, proposal.percent, setup.fullWatts) : '';
    },
    seconds: entry.seconds,
    change: (changes) => void ((setup && task.isRunning) || setEntry({ ...entry, ...changes })),
    error: proposed?.ok === false && entry.text.trim() !== '' ? proposed.problem : undefined,
    problem,
    isBusy: task.isRunning,
    submit: () => (setup ? proposal && write(setup, proposal) : read()),
  };
}
