import { describeWords } from '@/i18n/describe';
import { describeSlot } from '@/i18n/describe-points';
import { wordingOfValue } from '@/i18n/describe-readings';
import type { ModbusClient } from '@/modbus/client';
import { ModbusError } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import type { DeviceLink } from '@/session/device-session';
import { OtherDevice } from '@/session/errors';
import { ModelMoved } from '@/sunspec/header';
import type {
  LoggedStep,
  WritablePoint,
  WriteLogEntry,
  WriteOutcome,
  WriteStep,
  WriteStop,
} from '@/types/write.types';
import { Cancelled } from '@/utils/async';
import { withDevice } from '../device/session.service';
import { outcomeOf, readBack } from './read-back';
import { logWrite } from './write-log.service';

const RESULTS: Record<WriteOutcome, WriteLogEntry['result']> = {
  stored: 'ok',
  'stored-unacknowledged': 'ok',
  'write-only': 'ok',
  differs: 'mismatch',
  refused: 'error',
  unknown: 'error',
  'not-sent': 'error',
};

interface Conclusion extends Partial<Pick<WriteLogEntry, 'fault' | 'stop' | 'isAcknowledged'>> {
  outcome: WriteOutcome;
  /** The reading just before the write. */
  replaced?: PointReading;
  seen?: PointReading | null;
}

const oldCellsOf = (reading: PointReading): Pick<WriteLogEntry, 'oldValue' | 'oldWords'> => ({
  oldValue: wordingOfValue(reading).plain,
  oldWords: reading.words && describeWords(reading.words),
});

/** A point is read with its source, so that a model's header, counts and scale factor are of that moment. */
export async function reread(
  { source, reading }: WritablePoint,
  link: DeviceLink
): Promise<PointReading> {
  const { path, start } = reading.slot;
  const now = (await link.readPoints(source)).find(({ slot }) => slot.path === path);
  if (now?.slot.start !== start) throw new ModelMoved();
  return now;
}

/** The only place that sends a write, and it sends it once. */
function send(
  { wanted, functionCode }: WriteStep,
  client: ModbusClient,
  unitId: number
): Promise<void> {
  const { slot, words } = wanted;
  const [first = 0] = words;
  if (functionCode === 5) return client.writeCoil(unitId, slot.start, first === 1);
  if (functionCode === 6) return client.writeRegister(unitId, slot.start, first);
  return client.writeRegisters(unitId, slot.start, words);
}

async function sendAndReadBack(
  step: WriteStep,
  mayHaveChanged: boolean,
  link: DeviceLink,
  signal: AbortSignal
): Promise<Conclusion> {
  const now = await link.beforeWrite(() => reread(step, link));
  if (now.sf !== step.reading.sf) return { outcome: 'not-sent', stop: 'rescaled' };
  if (!mayHaveChanged && String(now.words) !== String(step.reading.words)) {
    return { outcome: 'not-sent', stop: 'changed', seen: now };
  }
  if (signal.aborted) throw new Cancelled();

  const error = await link
    .exchange((client, unitId) => send(step, client, unitId))
    .then(
      () => null,
      (thrown: unknown) => thrown
    );
  if (error && !(error instanceof ModbusError)) return { outcome: 'unknown', replaced: now };
  const fault = error instanceof ModbusError ? error.fault : null;
  if (fault?.kind === 'connect') return { outcome: 'not-sent', fault };

  const found = await readBack(() => reread(step, link), step.wanted, fault, signal);
  return {
    outcome: outcomeOf({ ...step, reading: now }, fault, found),
    fault,
    stop: found.verdict === 'other-device' ? 'other-device' : null,
    isAcknowledged: fault ? 0 : 1,
    replaced: now,
    seen: found.seen,
  };
}

function stopOf(error: unknown): WriteStop {
  if (error instanceof OtherDevice) return 'other-device';
  if (error instanceof ModelMoved) return 'moved';
  return error instanceof Cancelled ? 'interrupted' : 'not-ready';
}

/** A step's log row as it stands until the write is over, in case the app ends first. */
export function pendingEntry(
  { model, reading, wanted, functionCode }: WriteStep,
  ids: Pick<WriteLogEntry, 'id' | 'deviceId' | 'planId'>
): WriteLogEntry {
  return {
    ...ids,
    table: functionCode === 5 ? 'coil' : 'holding',
    address: wanted.slot.start,
    point: model ? `${model.id}.${describeSlot(wanted.slot)}` : wanted.slot.point.label,
    ...oldCellsOf(reading),
    newValue: wordingOfValue(wanted).plain,
    words: describeWords(wanted.words),
    functionCode,
    isAcknowledged: null,
    fault: null,
    stop: null,
    result: 'error',
    outcome: 'unknown',
    readBack: null,
    at: Date.now(),
  };
}

/** Checks the device and the point, sends once, reads back, and completes the stored log row. */
export async function carryOut(
  step: WriteStep,
  pending: WriteLogEntry,
  { signal, mayHaveChanged }: { signal: AbortSignal; mayHaveChanged: boolean }
): Promise<LoggedStep> {
  const {
    seen = null,
    replaced = step.reading,
    ...conclusion
  } = await withDevice(pending.deviceId, { signal }, (link) =>
    sendAndReadBack(step, mayHaveChanged, link, signal)
  ).catch((error: unknown): Conclusion => ({
    outcome: 'not-sent',
    ...(error instanceof ModbusError ? { fault: error.fault } : { stop: stopOf(error) }),
  }));
  const wasReadBack = conclusion.outcome !== 'not-sent' && seen?.value.kind === 'present';
  const entry = {
    ...pending,
    ...oldCellsOf(replaced),
    isAcknowledged: 0,
    ...conclusion,
    result: RESULTS[conclusion.outcome],
    readBack: wasReadBack ? wordingOfValue(seen).plain : null,
  };
  // The row is there already; the user must still learn what became of the write.
  await logWrite(entry).catch(() => {});
  return { step: { ...step, reading: replaced }, entry, seen };
}
