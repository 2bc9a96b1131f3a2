import { randomUUID } from 'expo-crypto';
import type { Finding } from '@/discovery/identify/inspect';
import type { Target } from '@/modbus/target';
import { useDevices } from '@/stores/devices.store';
import { useSettings } from '@/stores/settings.store';
import type { Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { addDevice, deleteDevice, updateDevice } from './devices.service';
import { factsFrom, isSavedAt, matchDevice, type Match, type MatchHints } from './matching';
import { recogniseSoon } from './recognition.service';
import { storedRequest } from './registers.service';
import { sessionOf } from './session.service';

/** What answered cannot be saved without a word from the user. */
export interface Conflict {
  kind: Exclude<Match['kind'], 'new' | 'same'>;
  saved: Device;
  target: Target;
  finding: Finding;
}

/** `same` also moves the saved device to where it answered. */
export type ConflictAnswer = 'keep-both' | 'replace' | 'same';

export type Saving =
  { kind: 'connected'; device: Device } | { kind: 'conflict'; conflict: Conflict };

async function saveAsNew(target: Target, finding: Finding): Promise<Device> {
  // A scan's short timeout was chosen for absent hosts, not for this device.
  const timeoutMs = Math.max(target.timeoutMs, useSettings.getState().timeoutMs);
  const landmark = finding.kind === 'modbus' ? finding.landmark : undefined;
  const device = await addDevice({
    id: randomUUID(),
    name: null,
    connection: { ...target, timeoutMs },
    ...factsFrom(finding),
    writeFunction: 6,
    recognition: 'new',
    wordOrder: null,
    lastRequest: landmark ? storedRequest(landmark) : null,
    lastSeen: Date.now(),
    createdAt: Date.now(),
  });
  recogniseSoon(device.id);
  return device;
}

async function saveInto({ id }: Device, target: Target, finding: Finding): Promise<Device> {
  const device = await updateDevice(id, (saved) => ({
    ...factsFrom(finding, saved),
    connection: {
      ...target,
      timeoutMs: Math.max(target.timeoutMs, saved.connection.timeoutMs),
      pauseMs: Math.max(target.pauseMs, saved.connection.pauseMs),
    },
    lastSeen: Date.now(),
  }));
  if (!device) throw new Cancelled();
  recogniseSoon(id);
  return device;
}

/** Saves what answered at `target`, as a new device or into the saved one that it is. */
export async function saveFinding(
  target: Target,
  finding: Finding,
  hints?: MatchHints
): Promise<Saving> {
  const { devices } = useDevices.getState();
  // Behind a gateway the newcomer answers on the very connection that the saved device trusts.
  for (const device of devices) if (isSavedAt(device, target)) sessionOf(device.id).distrust();
  const match = matchDevice(devices, target, finding, hints);
  if (match.kind === 'new') return { kind: 'connected', device: await saveAsNew(target, finding) };
  // Its identity could not be read, so there is nothing to ask about, and nothing to store.
  if (match.kind === 'unknown' && finding.kind === 'sunspec' && !finding.identity) {
    return { kind: 'connected', device: match.saved };
  }
  if (match.kind !== 'same') return { kind: 'conflict', conflict: { ...match, target, finding } };
  return { kind: 'connected', device: await saveInto(match.saved, target, finding) };
}

export async function resolveConflict(
  { saved, target, finding }: Conflict,
  answer: ConflictAnswer
): Promise<Device> {
  if (answer === 'same') return saveInto(saved, target, finding);
  const device = await saveAsNew(target, finding);
  if (answer === 'replace') await deleteDevice(saved.id);
  return device;
}
