import { randomUUID } from 'expo-crypto';
import { describeValue, describeWords } from '@/i18n/describe';
import { describeSlot } from '@/i18n/describe-points';
import type { ModbusClient } from '@/modbus/client';
import { ModbusError } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import { encodeReading } from '@/points/encode';
import type { DeviceLink } from '@/session/device-session';
import { OtherDevice } from '@/session/errors';
import { useEnvironment } from '@/stores/environment.store';
import { useEntitlement } from '@/stores/settings.store';
import { ModelMoved } from '@/sunspec/header';
import type { WriteFunction } from '@/types/device.types';
import type {
  WriteLogEntry,
  WriteOutcome,
  WriteProposal,
  WriteResult,
  WriteStop,
  WriteSubject,
} from '@/types/write.types';
import { Cancelled } from '@/utils/async';
import { withinEpoch } from '../app/network.service';
import { updateDevice } from '../device/devices.service';
import { outcomeOf, readBack } from './read-back';
import { requireDevice, sessionOf, withDevice } from '../device/session.service';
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

export interface WriteOptions {
  /** Gives up before the confirmation. A confirmed write goes on without its screen. */
  signal?: AbortSignal;
  confirm(proposal: WriteProposal): Promise<boolean>;
  /** In place of the device's own function for a single register. */
  writeFunction?: WriteFunction;
}

type Conclusion = Pick<WriteLogEntry, 'outcome'> & Partial<WriteLogEntry>;

/** A point is read with its source, so that a model's header, counts and scale factor are of that moment. */
async function reread({ source, reading }: WriteSubject, link: DeviceLink): Promise<PointReading> {
  const { path, start } = reading.slot;
  const now = (await link.readPoints(source)).find(({ slot }) => slot.path === path);
  if (now?.slot.start !== start) throw new ModelMoved();
  return now;
}

/** The only place that sends a write, and it sends it once. */
function send(
  { wanted, functionCode }: WriteProposal,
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
  subject: WriteSubject,
  proposal: WriteProposal,
  link: DeviceLink,
  signal: AbortSignal
): Promise<Conclusion> {
  const current = await link.beforeWrite(() => reread(subject, link));
  if (current.sf !== proposal.current.sf) return { outcome: 'not-sent', stop: 'rescaled' };
  if (signal.aborted) throw new Cancelled();

  const oldValue = describeValue(current);
  const error = await link
    .exchange((client, unitId) => send(proposal, client, unitId))
    .then(
      () => null,
      (thrown: unknown) => thrown
    );
  if (error && !(error instanceof ModbusError))
    return { outcome: 'unknown', oldValue, isAcknowledged: 0 };
  const fault = error instanceof ModbusError ? error.fault : null;
  if (fault?.kind === 'connect') return { outcome: 'not-sent', fault };

  const found = await readBack(() => reread(subject, link), proposal.wanted, fault, signal);
  return {
    outcome: outcomeOf({ ...proposal, current }, fault, found),
    oldValue,
    fault,
    stop: found.verdict === 'other-device' ? 'other-device' : null,
    isAcknowledged: fault ? 0 : 1,
    readBack: found.seen?.value.kind === 'present' ? describeValue(found.seen) : null,
  };
}

function stopOf(error: unknown): WriteStop {
  if (error instanceof OtherDevice) return 'other-device';
  if (error instanceof ModelMoved) return 'moved';
  return error instanceof Cancelled ? 'interrupted' : 'not-ready';
}

/** The row is stored first, as of unknown outcome, in case the app ends in mid-write. */
async function carryOut(
  subject: WriteSubject,
  proposal: WriteProposal,
  signal: AbortSignal
): Promise<WriteLogEntry> {
  const { deviceId, model } = subject;
  const { current, wanted, functionCode } = proposal;
  const pending: WriteLogEntry = {
    id: randomUUID(),
    deviceId,
    table: functionCode === 5 ? 'coil' : 'holding',
    address: wanted.slot.start,
    point: model && `${model.id}.${describeSlot(wanted.slot)}`,
    oldValue: describeValue(current),
    newValue: describeValue(wanted),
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
  await logWrite(pending);
  const conclusion = await withDevice(deviceId, { signal, isForWrite: true }, (link) =>
    sendAndReadBack(subject, proposal, link, signal)
  ).catch((error: unknown): Conclusion => ({
    outcome: 'not-sent',
    ...(error instanceof ModbusError ? { fault: error.fault } : { stop: stopOf(error) }),
  }));
  const entry = {
    ...pending,
    isAcknowledged: 0,
    ...conclusion,
    result: RESULTS[conclusion.outcome],
  };
  // The row is there already; the user must still learn what became of the write.
  await logWrite(entry).catch(() => {});
  return entry;
}

async function proposeAndWrite(
  subject: WriteSubject,
  typed: string,
  { signal, confirm, writeFunction }: WriteOptions,
  onThisNetwork: AbortSignal
): Promise<WriteResult> {
  const { deviceId } = subject;
  const current = await withinEpoch(signal, (reading) =>
    withDevice(deviceId, { signal: reading, isForWrite: true }, (link) =>
      link.beforeWrite(() => reread(subject, link))
    )
  );
  const encoded = encodeReading(typed, current);
  if (!encoded.ok) return { kind: 'invalid', problem: encoded.problem };

  const device = requireDevice(deviceId);
  const wanted = encoded.value;
  const forRegisters = wanted.words.length > 1 ? 16 : (writeFunction ?? device.writeFunction);
  const isSameNetwork = sessionOf(deviceId).connected?.epoch === useEnvironment.getState().epoch;
  const proposal: WriteProposal = {
    device,
    current,
    wanted,
    functionCode: wanted.slot.table === 'coil' ? 5 : forRegisters,
    mayBeAnotherDevice: device.identity.serial === null && !isSameNetwork,
  };
  if (signal?.aborted || !(await confirm(proposal))) return { kind: 'cancelled' };

  const entry = await carryOut(subject, proposal, onThisNetwork);
  if (writeFunction && entry.isAcknowledged) {
    await updateDevice(deviceId, () => ({ writeFunction })).catch(() => {});
  }
  return { kind: 'logged', entry, proposal };
}

/** Checks the entitlement and the value, reads, asks, logs, checks the device, sends once and reads back. */
export async function writeValue(
  subject: WriteSubject,
  typed: string,
  options: WriteOptions
): Promise<WriteResult> {
  if (!useEntitlement.getState().plus) return { kind: 'needs-plus' };
  const encoded = encodeReading(typed, subject.reading);
  if (!encoded.ok) return { kind: 'invalid', problem: encoded.problem };
  try {
    return await withinEpoch(undefined, (onThisNetwork) =>
      proposeAndWrite(subject, typed, options, onThisNetwork)
    );
  } catch (error) {
    return error instanceof Cancelled ? { kind: 'cancelled' } : { kind: 'failed', error };
  }
}
