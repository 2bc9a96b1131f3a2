import { isDenial, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { NotReady, OtherDevice } from '@/session/errors';
import { ModelMoved } from '@/sunspec/header';
import { inspectFromPhone } from './connect.service';
import { updateDevice } from './devices.service';
import { factsFrom, likenessOf } from './matching';
import { recogniseSoon } from './recognition.service';
import { requireDevice, sessionOf } from './session.service';
import { noteFailure } from './monitors.service';

export type Refresh =
  | { kind: 'refreshed' | 'other-device' | 'not-ready' }
  | { kind: 'failed'; target: Target; fault: Fault };

/** Lists a saved device again. Nothing is stored unless it has said that it is the same one. */
export async function refreshDevice(id: string, signal: AbortSignal): Promise<Refresh> {
  const { connection } = requireDevice(id);
  const session = sessionOf(id);
  const found = await inspectFromPhone(connection, {
    signal,
    isBackground: true,
    limit: session.limit,
  });
  if (found.kind !== 'failed' && likenessOf(requireDevice(id), found) === 'same') {
    await updateDevice(id, (saved) => ({ ...factsFrom(found, saved), lastSeen: Date.now() }));
    recogniseSoon(id);
    return { kind: 'refreshed' };
  }
  session.forget();
  if (found.kind === 'failed') {
    if (!isDenial(found.fault)) noteFailure(id, 'no-answer');
    return { ...found, target: connection };
  }
  const isOther = likenessOf(requireDevice(id), found) === 'other';
  noteFailure(id, isOther ? 'other-device' : 'unreadable');
  return { kind: isOther ? 'other-device' : 'not-ready' };
}

/** Runs `read`. If it meets a model that is not where the list has it, lists the device again. */
export async function relistingIfMoved<T>(
  id: string,
  signal: AbortSignal,
  read: () => Promise<T>
): Promise<T> {
  const listed = (): string => JSON.stringify(requireDevice(id).listing.models);
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof ModelMoved)) throw error;
    const before = listed();
    if ((await refreshDevice(id, signal)).kind === 'other-device') throw new OtherDevice();
    throw listed() === before ? new NotReady() : error;
  }
}
