import { randomUUID } from 'expo-crypto';
import type { Finding } from '@/discovery/inspect';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { useDevices } from '@/stores/devices.store';
import { ask, type Question } from '@/stores/overlays.store';
import { useSettings } from '@/stores/settings.store';
import type { Device } from '@/types/device.types';
import { addDevice, deleteDevice, nameOf, updateDevice } from './devices.service';
import { factsFrom, isSavedAt, matchDevice, mayBeSame, type MatchHints } from './matching';
import { noteDisplaced } from './presence';

function seenAt(target: Target, saved?: Device): Pick<Device, 'connection' | 'lastSeen'> {
  const timeoutMs = Math.max(
    target.timeoutMs,
    saved?.connection.timeoutMs ?? useSettings.getState().timeoutMs
  );
  const pauseMs = target.pauseMs || (saved?.connection.pauseMs ?? 0);
  return { connection: { ...target, timeoutMs, pauseMs }, lastSeen: Date.now() };
}

export function withFinding(saved: Device, target: Target, finding: Finding): Device {
  return { ...saved, ...factsFrom(finding, saved), ...seenAt(target, saved) };
}

type Choice = 'keep-both' | 'replace' | 'same';

function askAbout(rival: Device, newcomer: Device): Promise<Choice | null> {
  const words = t.home.conflict;
  const describe = (device: Device): string =>
    words.withSerial(nameOf(device), device.identity.serial);
  const answers: Question<Choice>['answers'] = [
    { value: 'keep-both', label: words.keepBoth },
    { value: 'replace', label: words.replace, isDestructive: true },
  ];
  // Without two serial numbers to compare, it may be one device whose SunSpec was switched on or off.
  if (!rival.identity.serial || !newcomer.identity.serial)
    answers.push({ value: 'same', label: words.same });
  return ask({
    title: words.title,
    body: words.body(rival.connection.host, describe(rival), describe(newcomer)),
    answers,
  });
}

/**
 * Saves what answered at `target`, as a new device or into the saved one that it is. Where another
 * device is saved at that address it asks first, and gives undefined if the user backs out.
 */
export async function saveFinding(
  target: Target,
  finding: Finding,
  hints: MatchHints & { rival?: Device } = {}
): Promise<Device | undefined> {
  const { devices } = useDevices.getState();
  for (const device of devices) {
    if (isSavedAt(device, target) && !mayBeSame(device, finding)) noteDisplaced(device.id);
  }
  const match = matchDevice(devices, target, finding, hints);
  const saveInto = ({ id }: Device): Promise<Device | undefined> =>
    updateDevice(id, (saved) => withFinding(saved, target, finding));
  if (match.same) return saveInto(match.same);

  const newcomer = {
    id: randomUUID(),
    name: null,
    createdAt: Date.now(),
    ...factsFrom(finding),
    ...seenAt(target),
  };
  const rival = hints.rival ?? match.rival;
  if (!rival) return addDevice(newcomer);

  const choice = await askAbout(rival, newcomer);
  if (!choice) return undefined;
  if (choice === 'same') return saveInto(rival);
  await addDevice(newcomer);
  if (choice === 'replace') await deleteDevice(rival.id);
  return newcomer;
}
