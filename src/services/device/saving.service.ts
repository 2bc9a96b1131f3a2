import { randomUUID } from 'expo-crypto';
import type { FoundDevice } from '@/discovery/checks/checks';
import { UNASKED } from '@/discovery/identify/fingerprint';
import type { Finding } from '@/discovery/identify/inspect';
import type { Endpoint } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import { factsFrom } from '@/session/facts';
import { useDevices } from '@/stores/devices.store';
import { useSettings } from '@/stores/settings.store';
import type { Device } from '@/types/device.types';
import { Cancelled, throwIfCancelled } from '@/utils/async';
import { JobQueue } from '@/utils/queue';
import { perSite, siteRuntime } from '../site/runtime';
import { conflictsAmong, type Conflict, type ConflictAnswer } from './conflicts';
import { defaultNameOf } from './default-names';
import { addDevices, deleteDevice, updateDevice } from './devices.service';
import { isSavedAt, likenessOf, savedAs } from './matching';
import { monitorOf } from './monitors.service';
import { storedRequest } from './registers.service';
import { requireDevice, sessionOf } from './session.service';

export type Saving =
  { kind: 'connected'; device: Device } | { kind: 'conflict'; conflict: Conflict };

/** One save at a time, so that a tap on a row during Save all does not save its device twice. */
const saves = perSite(() => new JobQueue());

const savedAt = (target: Target): Device[] =>
  useDevices.getState().devices.filter((device) => isSavedAt(device, target));

function newDevice({ target, finding }: FoundDevice, name: string | null): Device {
  // A scan's short timeout was chosen for absent hosts, not for this device.
  const timeoutMs = Math.max(target.timeoutMs, useSettings.getState().timeoutMs);
  const landmark = finding.kind === 'modbus' ? finding.landmark : undefined;
  return {
    id: randomUUID(),
    name,
    connection: { ...target, timeoutMs },
    ...factsFrom(finding),
    writeFunction: 6,
    isMapOff: false,
    wordOrder: null,
    lastRequest: landmark ? storedRequest(landmark) : null,
    lastSeen: Date.now(),
    createdAt: Date.now(),
  };
}

/** With `overrules`, the finding takes the place of the stored evidence that it contradicts. */
async function saveInto(
  { id }: Device,
  { target, finding }: FoundDevice,
  overrules = false
): Promise<Device> {
  const device = await updateDevice(id, (saved) => ({
    ...factsFrom(finding, overrules ? { ...saved, fingerprint: UNASKED } : saved),
    connection: {
      ...target,
      timeoutMs: Math.max(target.timeoutMs, saved.connection.timeoutMs),
      pauseMs: Math.max(target.pauseMs, saved.connection.pauseMs),
    },
    lastSeen: Date.now(),
  }));
  if (!device) throw new Cancelled();
  return device;
}

/** Each keeps its unit and its settings. */
export async function moveToHost(devices: Device[], { host, port }: Endpoint): Promise<void> {
  for (const { id } of devices) {
    await updateDevice(id, ({ connection }) => ({ connection: { ...connection, host, port } }));
  }
}

/** Into the device at that address that it is, or else beside those that it is not. */
async function saveHere(found: FoundDevice, name: string | null): Promise<Device> {
  const here = savedAt(found.target);
  const own = savedAs(here, [found])[0] ?? here.find((saved) => savedAs([saved], [found])[0]);
  if (own) return saveInto(own, found);
  const device = newDevice(found, name);
  await addDevices([device]);
  return device;
}

async function follow(
  conflict: Conflict,
  answer: ConflictAnswer,
  name: string | null
): Promise<Device> {
  // It is gone if it was deleted, or its site left, while the question was open.
  const saved = requireDevice(conflict.saved.id);
  if (answer === 'keep-saved') return saved;
  if (answer === 'keep-both' || answer === 'replace') {
    const device = await saveHere(conflict, name);
    if (answer === 'replace' && device.id !== saved.id) await deleteDevice(saved.id);
    return device;
  }
  if (answer === 'move-all') await moveToHost(conflict.neighbours, conflict.target);
  return saveInto(saved, conflict, conflict.kind !== 'moved');
}

/** What the user has to be asked before `found` can be saved. */
export function conflictsOf(found: readonly FoundDevice[]): Conflict[] {
  // Behind a gateway a newcomer answers on the very connection that the saved device trusts.
  for (const { target, finding } of found) {
    for (const saved of savedAt(target)) {
      const isOther = likenessOf(saved, finding) === 'other';
      sessionOf(saved.id).distrust(isOther ? finding.fingerprint : undefined);
      if (isOther) monitorOf(saved.id).retract();
    }
  }
  return conflictsAmong(useDevices.getState().devices, found);
}

/** `others` answer too, so the saved devices among them have not moved. */
export async function saveFinding(
  target: Target,
  finding: Finding,
  others: readonly FoundDevice[] = []
): Promise<Saving> {
  const found = { target, finding };
  const conflict = conflictsOf([found, ...others]).find((each) => each.target === target);
  if (!conflict) {
    const device = await saves().run(() => saveHere(found, null), siteRuntime().signal);
    return { kind: 'connected', device };
  }
  // Its identity could not be read, so there is nothing to ask about, and nothing to store.
  const isUnread = conflict.kind === 'unknown' && finding.kind === 'sunspec' && !finding.identity;
  return isUnread ? { kind: 'connected', device: conflict.saved } : { kind: 'conflict', conflict };
}

/** Saves what a survey has found, without a request. The devices come in the order of `found`. */
export function saveAll(
  found: readonly FoundDevice[],
  answers: ReadonlyMap<Conflict, ConflictAnswer>
): Promise<Device[]> {
  const { signal } = siteRuntime();
  return saves().run(async () => {
    const settled = new Map<Target, Device>();
    // Moves go first, so that a nameless unit that follows its host is not saved a second time.
    for (const [conflict, answer] of answers) {
      settled.set(conflict.target, await follow(conflict, answer, defaultNameOf(conflict, found)));
    }
    // In one change, since the survey is matched with the saved devices again after each.
    const newcomers = new Map(
      found
        .filter(({ target }) => !settled.has(target) && savedAt(target).length === 0)
        .map((each) => [each.target, newDevice(each, defaultNameOf(each, found))])
    );
    await addDevices([...newcomers.values()], signal);
    const devices: Device[] = [];
    for (const each of found) {
      throwIfCancelled(signal);
      devices.push(
        settled.get(each.target) ??
          newcomers.get(each.target) ??
          (await saveHere(each, defaultNameOf(each, found)))
      );
    }
    return devices;
  }, signal);
}
