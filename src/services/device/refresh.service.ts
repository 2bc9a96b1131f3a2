import { markerAt } from '@/discovery/units/landmarks';
import { isDenial, isOwnException, type Fault } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import type { Target } from '@/modbus/target';
import { NotReady, OtherDevice } from '@/session/errors';
import { factsFrom } from '@/session/facts';
import { useDevices } from '@/stores/devices.store';
import { ModelMoved } from '@/sunspec/header';
import { Cancelled } from '@/utils/async';
import { expectationOf, inspectFromPhone } from './connect.service';
import { updateDevice } from './devices.service';
import { landmarkOf } from './landmark';
import { isSavedAt, likenessAmong } from './matching';
import { recogniseSoon } from './recognition.service';
import { requireDevice, sessionOf, withDevice } from './session.service';
import { noteFailure } from './monitors.service';

export type Refresh =
  | { kind: 'refreshed' | 'other-device' | 'not-ready' }
  | { kind: 'failed'; target: Target; fault: Fault };

/** Lists a saved device again. Nothing is stored unless it has said that it is the same one. */
export async function refreshDevice(id: string, signal: AbortSignal): Promise<Refresh> {
  const device = requireDevice(id);
  const target = device.connection;
  const session = sessionOf(id);
  const options = { ...expectationOf(device), signal, isBackground: true, limit: session.limit };
  const finding = await inspectFromPhone(target, options);
  // It has been given another address meanwhile, of which this says nothing.
  if (!isSavedAt(requireDevice(id), target)) throw new Cancelled();
  if (finding.kind === 'failed') {
    session.forget();
    if (!isDenial(finding.fault)) noteFailure(id, 'no-answer');
    return { ...finding, target };
  }
  const likeness = likenessAmong(useDevices.getState().devices, requireDevice(id), finding);
  if (likeness === 'same') {
    await updateDevice(id, (saved) => ({ ...factsFrom(finding, saved), lastSeen: Date.now() }));
    session.stranger = undefined;
    recogniseSoon(id);
    return { kind: 'refreshed' };
  }
  session.forget();
  if (likeness === 'other') session.distrust(finding.fingerprint);
  noteFailure(id, likeness === 'other' ? 'other-device' : 'unreadable');
  return { kind: likeness === 'other' ? 'other-device' : 'not-ready' };
}

/** Rejects unless the device answers. One request, for a device that has no figures to poll. */
export async function pingDevice(id: string, signal: AbortSignal): Promise<void> {
  const device = requireDevice(id);
  const { address, count, table } = landmarkOf(device) ?? markerAt(device.listing.base ?? 0);
  await withDevice(id, { signal, isBackground: true }, (link) =>
    link.read(address, count, table, AS_PROBE).catch((error: unknown) => {
      if (!isOwnException(error)) throw error;
    })
  );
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
