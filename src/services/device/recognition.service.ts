import type { Target } from '@/modbus/target';
import { compareIdentities } from '@/session/compare';
import { askIdentification, recogniseDevice, type RunJob } from '@/session/recognition';
import { findDevice, useDevices } from '@/stores/devices.store';
import { NO_IDENTITY } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { cancellable } from '@/utils/async';
import { withinEpoch } from '../app/network.service';
import { deleteDevice, updateDevice } from './devices.service';
import { factsFrom, isSavedAt } from './matching';
import { requireDevice, withDevice } from './session.service';

/** An inverter that gave zeros at night is recognised by day, without four reads at each opening. */
const TRY_AGAIN_MS = 10 * 60 * 1000;

const attempts = new Map<string, { at: number; done: Promise<unknown> }>();

function isUnrecognised({ listing, recognition }: Device): boolean {
  return listing.kind === 'modbus' && !listing.map && recognition !== 'off';
}

/** Tries the built-in maps and then, once in a device's life, function 43. */
async function learnIdentity(id: string, signal: AbortSignal): Promise<void> {
  const { connection, recognition } = requireDevice(id);
  const run: RunJob = (job) => withDevice(id, { signal, isBackground: true }, job);
  const store = (change: (saved: Device) => Partial<Device>): Promise<unknown> =>
    updateDevice(id, (saved) =>
      isUnrecognised(saved) && isSavedAt(saved, connection) ? change(saved) : {}
    );

  const recognised = await recogniseDevice(run);
  if (recognised) {
    await store((saved) => factsFrom({ kind: 'modbus', isCertain: false, recognised }, saved));
  } else if (recognition === 'new') {
    const identity = await askIdentification(run);
    await store(() => ({ identity, recognition: 'asked' }));
  }
}

/** Finds out who a saved generic device is, in the background. A failure leaves it generic. */
export function recogniseSoon(id: string): void {
  const device = findDevice(id);
  const isDue = Date.now() - (attempts.get(id)?.at ?? -Infinity) > TRY_AGAIN_MS;
  if (!device || !isUnrecognised(device) || !isDue) return;
  const work = withinEpoch(undefined, (signal) => learnIdentity(id, signal));
  attempts.set(id, { at: Date.now(), done: work.catch(() => attempts.delete(id)) });
}

/** Waits for the attempt that is under way, if there is one. */
export async function untilRecognised(id: string, signal: AbortSignal): Promise<void> {
  const done = attempts.get(id)?.done;
  if (!done) return;
  await cancellable<void>(signal, ({ resolve }) => {
    void done.then(() => resolve());
    return () => {};
  });
}

/** An entry from before `device`, on another host, that a map found to have the same identity. */
export function earlierEntryOf(device: Device, devices: readonly Device[]): Device | undefined {
  if (!device.listing.map || device.identity.serial === null) return undefined;
  return devices.find(
    ({ listing, identity, connection, createdAt }) =>
      listing.map === device.listing.map &&
      createdAt < device.createdAt &&
      connection.host !== device.connection.host &&
      compareIdentities(device.identity, identity) === 'same'
  );
}

/** Gives the earlier entry the later one's address, and deletes the later. */
export async function moveEntry(
  earlier: Device,
  { id, connection, lastSeen }: Device
): Promise<void> {
  await updateDevice(earlier.id, () => ({ connection, lastSeen }));
  await deleteDevice(id);
}

/** The make, model and serial number go too, since they were read with the map. */
export async function takeMapOff(id: string): Promise<void> {
  await updateDevice(id, ({ listing }) => ({
    identity: NO_IDENTITY,
    listing: { ...listing, map: undefined },
    recognition: 'off',
  }));
}

export function isMapTakenOff(target: Target): boolean {
  const { devices } = useDevices.getState();
  return devices.some((device) => isSavedAt(device, target) && device.recognition === 'off');
}

/** Undoes `takeMapOff`. Resolves to whether a map fits. */
export async function lookForMap(id: string, signal: AbortSignal): Promise<boolean> {
  // Two attempts at once would both send function 43.
  await untilRecognised(id, signal);
  await updateDevice(id, ({ recognition }) =>
    recognition === 'off' ? { recognition: 'asked' } : {}
  );
  await learnIdentity(id, signal);
  return requireDevice(id).listing.map !== undefined;
}
