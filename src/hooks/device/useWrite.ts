import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeSlot } from '@/i18n/describe-points';
import { describeProposal, describeWatts, describeWrite } from '@/i18n/describe-writes';
import type { PointReading } from '@/points/decode';
import { nameOf } from '@/services/device/devices.service';
import { writeValue } from '@/services/write/write.service';
import { confirm, toast } from '@/stores/overlays.store';
import type { Device, WriteFunction } from '@/types/device.types';
import type { WriteProposal, WriteResult, WriteSubject } from '@/types/write.types';
import { useTask } from '../useTask';
import { useSetpoint, type Setpoint } from './useSetpoint';

export type WriteReport = Extract<WriteResult, { kind: 'failed' | 'logged' }>;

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
}

function setpointRemarks({ wanted }: WriteProposal, setpoint: Setpoint | null): string[] {
  if (!setpoint?.isPowerInPercent) return [];
  const isAboveRating =
    wanted.value.kind === 'present' && Math.abs(Number(wanted.value.exact)) > 100;
  const watts = describeWatts(wanted, setpoint.ratingWatts);
  return [...(watts ? [watts] : []), ...(isAboveRating ? [t.write.setpoint.aboveRating] : [])];
}

function askToWrite(proposal: WriteProposal, setpoint: Setpoint | null): Promise<boolean> {
  const { device, wanted, functionCode } = proposal;
  const table = functionCode === 5 ? 'coil' : 'holding';
  const name = t.device.withSerial(nameOf(device), device.identity.serial);
  return confirm(
    t.write.confirm.title(wanted.words.length, table, device.connection),
    [name, ...describeProposal(proposal), ...setpointRemarks(proposal, setpoint)].join('\n\n'),
    t.write.write
  );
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

export function useWrite(device: Device, subject: WriteSubject): WriteForm {
  const { run } = useTask();
  const setpoint = useSetpoint(subject);
  const [current, setCurrent] = useState(subject.reading);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [stage, setStage] = useState<WriteForm['stage']>(null);
  const [report, setReport] = useState<WriteReport | null>(null);

  const confirmProposal = async (proposal: WriteProposal): Promise<boolean> => {
    setCurrent(proposal.current);
    setStage('confirming');
    if (!(await askToWrite(proposal, setpoint))) return false;
    setReport(null);
    setStage('writing');
    return true;
  };

  const submit: WriteForm['submit'] = (writeFunction) =>
    run(async (signal) => {
      Keyboard.dismiss();
      setStage('checking');
      const options = { signal, confirm: confirmProposal, writeFunction };
      const result = await writeValue({ ...subject, reading: current }, typed, options);
      setStage(null);
      if (result.kind === 'cancelled') return;
      if (result.kind === 'needs-plus') return router.replace('/upgrade');
      if (result.kind === 'invalid') return setError(t.problems.value(result.problem));
      setReport(result);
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
  };
}
