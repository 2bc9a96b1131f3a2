import { askIdentification, recogniseDevice, type RunJob } from '@/session/recognition';
import { findDevice } from '@/stores/devices.store';
import { NO_IDENTITY } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { withinEpoch } from '../app/network.service';
import { updateDevice } from './devices.service';
import { factsFrom, isSavedAt } from './matching';
import { requireDevice, withDevice } from './session.service';

/** An inverter that gave zeros at night is recognised by day, without four reads at each opening. */
const TRY_AGAIN_MS = 10 * 60 * 1000;

const triedAt = new Map<string, number>();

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
  const isDue = Date.now() - (triedAt.get(id) ?? -Infinity) > TRY_AGAIN_MS;
  if (!device || !isUnrecognised(device) || !isDue) return;
  triedAt.set(id, Date.now());
  withinEpoch(undefined, (signal) => learnIdentity(id, signal)).catch(() => triedAt.delete(id));
}

/** The make, model and serial number go too, since they were read with the map. */
export async function takeMapOff(id: string): Promise<void> {
  await updateDevice(id, ({ listing }) => ({
    identity: NO_IDENTITY,
    listing: { ...listing, map: undefined },
    recognition: 'off',
  }));
}

/** Undoes `takeMapOff`. Resolves to whether a map fits. */
export async function lookForMap(id: string, signal: AbortSignal): Promise<boolean> {
  await updateDevice(id, ({ recognition }) =>
    recognition === 'off' ? { recognition: 'asked' } : {}
  );
  await learnIdentity(id, signal);
  return requireDevice(id).listing.map !== undefined;
}
