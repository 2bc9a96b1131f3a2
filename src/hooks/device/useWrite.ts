import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeSlot } from '@/i18n/describe-points';
import {
  describeHeld,
  describeStep,
  describeTimer,
  describeWatts,
  describeWrite,
} from '@/i18n/describe-writes';
import { readingOf, type PointReading } from '@/points/decode';
import { POINT_TYPES } from '@/points/point-types';
import { nameOf } from '@/services/device/devices.service';
import { writeNotingLimit } from '@/services/write/limit.service';
import { lastReadingsOf } from '@/services/write/setpoint.service';
import { toast } from '@/stores/overlays.store';
import { switchedOnBy } from '@/sunspec/setpoints';
import type { Device, WriteFunction } from '@/types/device.types';
import type { ConfirmPlan, WriteReport, WriteStep, WriteSubject } from '@/types/write.types';
import { useTask } from '../useTask';
import { askToWrite } from '../write/askToWrite';
import { useSetpoint, type Setpoint } from './useSetpoint';

export interface WriteForm {
  /** The latest reading of the point from before the write. */
  current: PointReading;
  typed: string;
  setTyped(text: string): void;
  /** What is wrong with the typed value. */
  error: string | undefined;
  /** Null while the form can be changed. */
  stage: 'checking' | 'confirming' | 'writing' | null;
  report: WriteReport | null;
  setpoint: Setpoint | null;
  submit(writeFunction?: WriteFunction): void;
  /** Returns from a result to the form, with the value that the device gave last. */
  reopen(): void;
}

function setpointRemarks({ wanted }: WriteStep, setpoint: Setpoint | null): string[] {
  if (!setpoint?.rule.percentOf) return [];
  const isAboveRating =
    wanted.value.kind === 'present' && Math.abs(Number(wanted.value.exact)) > 100;
  const watts = describeWatts(wanted, setpoint.ratingWatts);
  return [...(watts ? [watts] : []), ...(isAboveRating ? [t.write.setpoint.aboveRating] : [])];
}

/** A switch puts into effect whatever is stored behind it, which on a Sunny Boy is a limit of 0%. */
function switchRemarks({ id, identity }: Device, { wanted, model, source }: WriteStep): string[] {
  return switchedOnBy(wanted, model, lastReadingsOf(id, source))
    .flatMap((state) => [
      t.write.confirm.switchesOn(describeHeld(state.setpoint)),
      describeTimer(state, identity),
    ])
    .filter((remark) => remark !== null);
}

function tellLate(device: Device, { reading }: WriteSubject, report: WriteReport): void {
  const isLogged = report.kind === 'logged';
  const text = isLogged
    ? describeWrite(report.entry)
    : t.write.notSent(describeError(report.error));
  toast(
    isLogged && report.entry.result === 'ok' ? 'success' : 'error',
    t.write.late(nameOf(device), describeSlot(reading.slot), text)
  );
}

/** Flags are changed one by one, so they start as they stand. */
function firstValueOf({ slot: { point }, value }: PointReading): string {
  if (POINT_TYPES[point.type].family !== 'bitfield' || !point.symbols) return '';
  return value.kind === 'present' ? value.exact : '0';
}

export function useWrite(device: Device, subject: WriteSubject): WriteForm {
  const { run } = useTask();
  const setpoint = useSetpoint(subject);
  const [current, setCurrent] = useState(subject.reading);
  const [typed, setTyped] = useState(() => firstValueOf(subject.reading));
  const [error, setError] = useState<string>();
  const [stage, setStage] = useState<WriteForm['stage']>(null);
  const [report, setReport] = useState<WriteReport | null>(null);

  const confirm: ConfirmPlan = async (plan, change) => {
    const [step] = plan.steps;
    if (!step) return false;
    setCurrent(step.reading);
    setStage('confirming');
    const remarks = [...setpointRemarks(step, setpoint), ...switchRemarks(device, step)];
    if (!(await askToWrite(plan, change, [...describeStep(step), ...remarks]))) return false;
    setReport(null);
    setStage('writing');
    return true;
  };

  const submit: WriteForm['submit'] = (writeFunction) =>
    run(async (signal) => {
      Keyboard.dismiss();
      setStage('checking');
      const options = { signal, confirm, writeFunction };
      const result = await writeNotingLimit({ ...subject, reading: current }, typed, options);
      setStage(null);
      if (result.kind === 'cancelled') return;
      if (result.kind === 'needs-plus') return router.replace('/upgrade');
      if (result.kind === 'invalid') return setError(t.problems.value(result.problem));
      setReport(result);
      if (result.kind === 'logged') {
        const { entry, seen, step } = result;
        setCurrent((entry.outcome === 'not-sent' && seen) || step.reading);
      }
      setpoint?.refresh();
      // A confirmed write goes on without its screen, and its result must not be lost.
      if (signal.aborted) tellLate(device, subject, result);
    });

  return {
    current,
    typed,
    setTyped: (text) => {
      if (stage) return;
      setTyped(text);
      setError(undefined);
    },
    error,
    stage,
    report,
    setpoint,
    submit,
    reopen: () => {
      if (report?.kind === 'logged')
        setCurrent(report.seen ?? readingOf(current.slot, null, current.sf));
      setReport(null);
    },
  };
}
