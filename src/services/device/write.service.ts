import { randomUUID } from 'expo-crypto';
import { BROADCAST_UNIT } from '@/discovery/usual';
import { t } from '@/i18n';
import { describeValue } from '@/i18n/describe';
import { EXCEPTION, faultOf, isException, type Fault } from '@/modbus/errors';
import { findDevice } from '@/stores/devices.store';
import { confirm } from '@/stores/overlays.store';
import { useEntitlement } from '@/stores/settings.store';
import { useWriteLogRevision } from '@/stores/writeLog.store';
import type { PointReading } from '@/points/decode';
import { encodeValue } from '@/points/encode';
import { ModelMoved } from '@/sunspec/header';
import { ModelReader } from '@/sunspec/model-reader';
import { decodeValue } from '@/points/values';
import { OtherDevice, type Device } from '@/types/device.types';
import type { WriteLogEntry, WriteOutcome, WriteResult, WriteSubject } from '@/types/write.types';
import { sleep } from '@/utils/async';
import { confirmIfDue, withDevice, type DeviceLink } from './access.service';
import { nameOf } from './devices.service';
import { currentEpoch, presenceOf } from './presence';
import { plainReading } from './registers.service';
import { putRow, storage } from '../app/storage.service';

/** Some devices show a written value only seconds later. */
const READ_BACK_MS = 5000;
const READ_BACK_INTERVAL_MS = 500;

const RESULTS: Record<WriteOutcome, WriteLogEntry['result']> = {
  stored: 'ok',
  'stored-unacknowledged': 'ok',
  differs: 'mismatch',
  refused: 'error',
  unknown: 'error',
  'not-sent': 'error',
};

type Reread = () => Promise<PointReading | undefined>;

/** A point is read with its model, so that the header, counts and scale factor are of that moment. */
function rereader(
  { model, reading: { slot }, table }: WriteSubject,
  { device, client, read }: DeviceLink
): Reread {
  if (model) {
    const reader = new ModelReader(model.ref, model.definition, presenceOf(device.id).limit);
    return async () => (await reader.read(read)).find((each) => each.slot.path === slot.path);
  }
  const range = { table, address: slot.start, count: slot.point.size };
  return async () =>
    plainReading(table, slot.point, slot.start, await client.read(device.connection.unitId, range));
}

/** The only place that sends a write, and it sends it once. */
async function send(
  { table, reading }: WriteSubject,
  words: number[],
  { client, device }: DeviceLink
): Promise<void> {
  const [first = 0] = words;
  const { start } = reading.slot;
  if (table === 'coil') await client.writeCoil(device.connection.unitId, start, first === 1);
  else if (words.length === 1) await client.writeRegister(device.connection.unitId, start, first);
  else await client.writeRegisters(device.connection.unitId, start, words);
}

const exactOf = (reading?: PointReading): string | null =>
  reading?.value.kind === 'present' ? reading.value.exact : null;

interface ReadBack {
  seen?: PointReading;
  /** Whether the last read gave a value. After an earlier one the device may yet have changed it. */
  isFinal: boolean;
}

async function readBack(reread: Reread, wanted: PointReading, forMs: number): Promise<ReadBack> {
  const deadline = Date.now() + forMs;
  let seen: PointReading | undefined;
  for (;;) {
    const latest = await reread().catch(() => undefined);
    const isFinal = latest?.value.kind === 'present' || latest?.value.kind === 'not-implemented';
    if (isFinal) seen = latest;
    if (exactOf(seen) === exactOf(wanted) || Date.now() >= deadline) return { seen, isFinal };
    await sleep(Math.min(READ_BACK_INTERVAL_MS, deadline - Date.now()));
  }
}

/** An exception that leaves no doubt: after the others the device may still have stored the value. */
function isRefusal(fault: Fault | null): boolean {
  const acknowledge = 0x05;
  return fault?.kind === 'exception' && !isException(fault, acknowledge, EXCEPTION.gatewayTarget);
}

function outcomeOf(
  fault: Fault | null,
  { seen, isFinal }: ReadBack,
  wanted: PointReading
): WriteOutcome {
  if (isRefusal(fault)) return 'refused';
  if (exactOf(seen) === exactOf(wanted)) return fault ? 'stored-unacknowledged' : 'stored';
  return !fault && isFinal ? 'differs' : 'unknown';
}

async function log(entry: WriteLogEntry): Promise<void> {
  await putRow('writeLog', entry);
  useWriteLogRevision.setState((revision) => revision + 1);
}

/** Opening a closed connection takes time, so it must not come between the last check and the send. */
function reopen({ client, device }: DeviceLink): Promise<void> {
  const { host, port, timeoutMs, pauseMs } = device.connection;
  return client.connect(host, port, timeoutMs, { pauseMs });
}

async function carryOut(
  subject: WriteSubject,
  wanted: PointReading & { words: number[] },
  link: DeviceLink,
  epoch: number
): Promise<WriteResult> {
  const { reading, model, table, deviceId } = subject;
  if (link.device.identity.serial !== subject.serial)
    return { kind: 'stopped', reason: 'other-device' };
  const reread = rereader(subject, link);
  const before = await reread();
  if (before?.slot.start !== reading.slot.start) return { kind: 'stopped', reason: 'moved' };
  if (before.sf !== reading.sf) return { kind: 'stopped', reason: 'rescaled' };

  let entry: WriteLogEntry = {
    id: randomUUID(),
    deviceId,
    table,
    address: reading.slot.start,
    point: model ? `${model.ref.id}.${reading.slot.path}` : null,
    oldValue: describeValue(before),
    newValue: describeValue(wanted),
    result: 'error',
    outcome: 'unknown',
    readBack: null,
    at: Date.now(),
  };
  const conclude = async (outcome: WriteOutcome, seen?: PointReading): Promise<void> => {
    entry = {
      ...entry,
      outcome,
      result: RESULTS[outcome],
      readBack: seen ? describeValue(seen) : null,
    };
    // The row is there already; the user must still learn what became of the write.
    await log(entry).catch(() => {});
  };
  await log(entry);

  const connectFault = await reopen(link).then(() => null, faultOf);
  if (epoch !== currentEpoch()) {
    await conclude('not-sent');
    return { kind: 'stopped', reason: 'interrupted' };
  }
  const fault = connectFault ?? (await send(subject, wanted.words, link).then(() => null, faultOf));
  if (fault?.kind === 'connect') {
    await conclude('not-sent');
  } else {
    const rereadSameDevice: Reread = () => confirmIfDue(link).then(reread);
    const found = await readBack(rereadSameDevice, wanted, isRefusal(fault) ? 0 : READ_BACK_MS);
    await conclude(outcomeOf(fault, found, wanted), found.seen);
  }
  return { kind: 'logged', entry, fault };
}

function askToWrite(device: Device, subject: WriteSubject, wanted: PointReading): Promise<boolean> {
  const { slot } = subject.reading;
  const words = t.write.confirm;
  const lines = [
    t.home.conflict.withSerial(nameOf(device), subject.serial),
    words.change(
      subject.model ? slot.path : t.write.address(slot.start),
      describeValue(subject.reading),
      describeValue(wanted)
    ),
    ...(device.connection.unitId === BROADCAST_UNIT ? [words.broadcast] : []),
  ];
  return confirm(
    words.title(slot.point.size, subject.table, device.connection),
    lines.join('\n\n'),
    t.write.write
  );
}

/** Checks the entitlement and the value, asks, checks the device, logs, sends once and reads back. */
export async function writeValue(
  subject: WriteSubject,
  typed: string,
  onConfirmed?: () => void
): Promise<WriteResult> {
  if (!useEntitlement.getState().plus) return { kind: 'needs-plus' };
  const { reading, model } = subject;
  const { point, start } = reading.slot;
  const encoded = encodeValue(typed, { point, sf: reading.sf, allowsMarker: !model });
  if (!encoded.ok) return { kind: 'invalid', problem: encoded.problem };
  const words = encoded.value;
  const value = model
    ? decodeValue(point, words, reading.sf)
    : plainReading(subject.table, point, start, words).value;
  const wanted = { ...reading, words, value };

  const device = findDevice(subject.deviceId);
  if (!device || (model && point.access !== 'RW')) return { kind: 'cancelled' };
  try {
    const epoch = currentEpoch();
    if (!(await askToWrite(device, subject, wanted))) return { kind: 'cancelled' };
    onConfirmed?.();
    return await withDevice(device.id, { purpose: 'write' }, (link) =>
      carryOut(subject, wanted, link, epoch)
    );
  } catch (error) {
    if (error instanceof OtherDevice) return { kind: 'stopped', reason: 'other-device' };
    return error instanceof ModelMoved
      ? { kind: 'stopped', reason: 'moved' }
      : { kind: 'failed', error };
  }
}

/** The newest first. */
export function loadWriteLog(
  deviceId: string,
  limit: number,
  offset: number
): Promise<WriteLogEntry[]> {
  return storage().getAllAsync<WriteLogEntry>(
    'SELECT * FROM writeLog WHERE deviceId = ? ORDER BY rowid DESC LIMIT ? OFFSET ?',
    [deviceId, limit, offset]
  );
}
