import { randomUUID } from 'expo-crypto';
import { encodeReading } from '@/points/encode';
import { writeStep } from '@/points/write-step';
import type { DeviceLink } from '@/session/device-session';
import { useEnvironment } from '@/stores/environment.store';
import { useEntitlement } from '@/stores/settings.store';
import type { Device, WriteFunction } from '@/types/device.types';
import type {
  ConfirmPlan,
  LoggedStep,
  WriteLogEntry,
  WritePlan,
  WriteResult,
  WriteStep,
  WriteSubject,
} from '@/types/write.types';
import { Cancelled } from '@/utils/async';
import { withinEpoch } from '../app/network.service';
import { updateDevice } from '../device/devices.service';
import { requireDevice, sessionOf, withDevice } from '../device/session.service';
import { carryOut, pendingEntry, reread } from './carry-out';
import { logWrite } from './write-log.service';

export interface WriteOptions {
  /** Gives up before the confirmation. A confirmed write goes on without its screen. */
  signal?: AbortSignal;
  confirm: ConfirmPlan;
  /** In place of the device's own function for a single register. It is kept if it works. */
  writeFunction?: WriteFunction;
}

export function planOf(device: Device, steps: WriteStep[]): WritePlan {
  const isSameNetwork = sessionOf(device.id).connected?.epoch === useEnvironment.getState().epoch;
  return { device, steps, mayBeAnotherDevice: device.identity.serial === null && !isSameNetwork };
}

/** Reads what a plan is made from, with the same check of the device that its writes get. */
export function readForPlan<T>(
  deviceId: string,
  signal: AbortSignal | undefined,
  reads: (link: DeviceLink) => Promise<T>
): Promise<T> {
  return withinEpoch(signal, (reading) =>
    withDevice(deviceId, { signal: reading }, (link) => link.beforeWrite(() => reads(link)))
  );
}

export async function setWriteFunction(id: string, writeFunction: WriteFunction): Promise<void> {
  await updateDevice(id, () => ({ writeFunction }));
}

/** What an error before the first write comes to. */
export const unsentAfter = (error: unknown): WriteResult =>
  error instanceof Cancelled ? { kind: 'cancelled' } : { kind: 'failed', error };

/** Carries out a step, and asks again if its point has changed. Rejects if it cannot be logged. */
async function runStep(
  confirmed: WriteStep,
  ids: Pick<WriteLogEntry, 'id' | 'deviceId' | 'planId'>,
  rest: WritePlan,
  confirm: ConfirmPlan,
  signal: AbortSignal
): Promise<LoggedStep> {
  let [step, isRestless] = [confirmed, false];
  for (;;) {
    const pending = pendingEntry(step, ids);
    await logWrite(pending);
    const logged = await carryOut(step, pending, { signal, mayHaveChanged: isRestless });
    if (logged.entry.stop !== 'changed' || !logged.seen) return logged;
    isRestless = step !== confirmed;
    const change = { confirmed: step.reading, now: logged.seen, isRestless };
    step = { ...step, reading: logged.seen };
    if (!(await confirm({ ...rest, steps: [step, ...rest.steps] }, change))) return logged;
  }
}

async function runSteps(
  plan: WritePlan,
  confirm: ConfirmPlan,
  signal: AbortSignal
): Promise<LoggedStep[]> {
  const planId = randomUUID();
  const tried: LoggedStep[] = [];
  for (const step of plan.steps) {
    const ids = { id: randomUUID(), deviceId: plan.device.id, planId };
    const rest = { ...plan, steps: plan.steps.slice(tried.length + 1) };
    const logged = await runStep(step, ids, rest, confirm, signal).catch(
      (error: unknown): LoggedStep => {
        if (tried.length === 0) throw error;
        const entry = pendingEntry(step, ids);
        return { step, entry: { ...entry, outcome: 'not-sent', stop: 'not-logged' }, seen: null };
      }
    );
    tried.push(logged);
    if (logged.entry.result !== 'ok') break;
  }
  return tried;
}

/** The one way to a write: it needs Plus, asks once, and stops at the first step that is not stored. */
export async function runPlan(
  plan: WritePlan,
  { signal, confirm, writeFunction }: WriteOptions
): Promise<WriteResult> {
  if (!useEntitlement.getState().plus) return { kind: 'needs-plus' };
  return withinEpoch(undefined, async (onThisNetwork): Promise<WriteResult> => {
    if (signal?.aborted || !(await confirm(plan))) return { kind: 'cancelled' };
    const tried = await runSteps(plan, confirm, onThisNetwork);
    if (writeFunction && tried.some(({ entry }) => entry.isAcknowledged)) {
      await setWriteFunction(plan.device.id, writeFunction).catch(() => {});
    }
    const last = tried.at(-1);
    return last ? { kind: 'logged', plan, tried, ...last } : { kind: 'cancelled' };
  }).catch(unsentAfter);
}

/** A plan of one step, made from a fresh reading of its point. */
export async function writeValue(
  subject: WriteSubject,
  typed: string,
  options: WriteOptions
): Promise<WriteResult> {
  if (!useEntitlement.getState().plus) return { kind: 'needs-plus' };
  const encoded = encodeReading(typed, subject.reading);
  if (!encoded.ok) return { kind: 'invalid', problem: encoded.problem };
  try {
    const { deviceId } = subject;
    const reading = await readForPlan(deviceId, options.signal, (link) => reread(subject, link));
    const device = requireDevice(deviceId);
    const { writeFunction = device.writeFunction } = options;
    const step = writeStep({ ...subject, reading }, typed, writeFunction);
    if (!step.ok) return { kind: 'invalid', problem: step.problem };
    return await runPlan(planOf(device, [step.value]), options);
  } catch (error) {
    return unsentAfter(error);
  }
}
