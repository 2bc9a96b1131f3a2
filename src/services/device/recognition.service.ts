import { compare } from '@/discovery/identify/compare';
import { isFound, namedBy, type Fingerprint } from '@/discovery/identify/fingerprint';
import { identify } from '@/discovery/identify/identify';
import { findingOf } from '@/discovery/identify/inspect';
import { linkOver } from '@/discovery/identify/link';
import { familiesFor } from '@/discovery/identify/questions';
import { factsFrom } from '@/session/facts';
import { findDevice, useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { cancellable } from '@/utils/async';
import { Backoff } from '@/utils/backoff';
import { withinEpoch } from '../app/network.service';
import { perSite } from '../site/runtime';
import { updateDevice } from './devices.service';
import { isSavedAt, likenessAmong } from './matching';
import { monitorOf } from './monitors.service';
import { sessionOf, withDevice } from './session.service';

/** An inverter that gave zeros at night is recognised by day, without five reads at each opening. */
const TRY_AGAIN_MS = 10 * 60 * 1000;

const attempts = perSite(() => new Map<string, { rest: Backoff; done: Promise<unknown> }>());

/** Tries the built-in maps and then, once in a device's life, function 43. */
async function completeFingerprint(
  id: string,
  signal: AbortSignal,
  isByUser = false
): Promise<Fingerprint> {
  const monitor = monitorOf(id);
  const link = linkOver((request) =>
    withDevice(id, { signal, isBackground: true }, (checked) => checked.ask(request))
  );
  const known = { ...monitor.device.fingerprint, map: 'unasked' } as const;
  const found = await identify(link, { depth: 'full', known });
  const finding = findingOf(found);
  await updateDevice(id, (saved) => {
    if (monitor.isDisposed) return {};
    const here = useDevices.getState().devices.filter((each) => isSavedAt(each, saved.connection));
    if (isByUser || likenessAmong(here, saved, finding) === 'same')
      return factsFrom(finding, saved);
    monitor.session.distrust(found);
    monitor.noteFailure('other-device');
    return {};
  });
  return found;
}

/** Looks for a saved device's map in the background. A failure leaves the device as it is. */
export function recogniseSoon(id: string): void {
  const device = findDevice(id);
  if (!device || device.isMapOff || isFound(device.fingerprint.map)) return;
  const rest = attempts().get(id)?.rest ?? new Backoff([TRY_AGAIN_MS]);
  if (!rest.isDue || familiesFor(device.fingerprint).length === 0) return;
  rest.fail();
  const work = withinEpoch(undefined, (signal) => completeFingerprint(id, signal));
  attempts().set(id, { rest, done: work.catch(() => rest.reset()) });
}

/** Waits for the attempt that is under way, if there is one. */
export async function untilRecognised(id: string, signal: AbortSignal): Promise<void> {
  const done = attempts().get(id)?.done;
  if (!done) return;
  await cancellable<void>(signal, ({ resolve }) => {
    void done.then(() => resolve());
    return () => {};
  });
}

/** An entry from before `device`, on another host, that a map found to have the same identity. */
export function earlierEntryOf(device: Device, devices: readonly Device[]): Device | undefined {
  if (namedBy(device.fingerprint) !== 'map' || device.identity.serial === null) return undefined;
  return devices.find(
    ({ fingerprint, connection, createdAt }) =>
      createdAt < device.createdAt &&
      connection.host !== device.connection.host &&
      compare(device.fingerprint, fingerprint) === 'same'
  );
}

/** A make, model and serial number that were read with the map go too. */
export async function takeMapOff(id: string): Promise<void> {
  await updateDevice(id, (saved) => ({
    ...factsFrom(findingOf(saved.fingerprint), { ...saved, isMapOff: true }),
    isMapOff: true,
  }));
}

/** Undoes `takeMapOff`. Silence does not show that no map fits. */
export async function lookForMap(
  id: string,
  signal: AbortSignal
): Promise<'found' | 'absent' | 'silent'> {
  // Two attempts at once would both send function 43.
  await untilRecognised(id, signal);
  await updateDevice(id, () => ({ isMapOff: false }));
  sessionOf(id).distrust();
  const { map } = await completeFingerprint(id, signal, true);
  if (isFound(map)) return 'found';
  return map === 'silent' ? map : 'absent';
}
