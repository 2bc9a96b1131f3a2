import type { FoundDevice } from '@/discovery/checks/checks';
import type { ConnectOutcome } from '@/services/device/connect.service';
import type { Conflict } from '@/services/device/conflicts';
import { savedAs } from '@/services/device/matching';
import { recogniseSoon } from '@/services/device/recognition.service';
import { conflictsOf, saveAll } from '@/services/device/saving.service';
import { useDevices } from '@/stores/devices.store';
import { ask, type Question } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { siteAnswerTo } from '../site/siteAnswer';
import { answerFor, questionAbout, type Answer } from './conflictQuestions';

async function askAndSave(found: readonly FoundDevice[], conflicts: Conflict[]): Promise<Device[]> {
  const question = questionAbout(conflicts);
  const site = await siteAnswerTo(found);
  const answers: Question<Answer | typeof site.value>['answers'] = [...question.answers];
  // Only a serial number shows that the phone is still at this site.
  const isHere = conflicts.some(({ kind, saved }) => kind === 'moved' && saved.identity.serial);
  // Second, after the answer that changes least.
  if (!isHere) answers.splice(1, 0, site);
  const answer = await ask({ ...question, answers });
  if (!answer) throw new Cancelled();
  if (answer !== site.value) {
    return saveAll(found, new Map(conflicts.map((each) => [each, answerFor(each, answer)])));
  }
  await site.take();
  return saveAllAsking(found);
}

/**
 * Save all. It asks once, about all conflicts or about a site whose devices are all missing, and
 * is cancelled if the user backs out. The devices come in the order of `found`.
 */
export function saveAllAsking(found: readonly FoundDevice[]): Promise<Device[]> {
  const { devices } = useDevices.getState();
  const conflicts = conflictsOf(found);
  const isFamiliar = devices.length === 0 || savedAs(devices, found).some(Boolean);
  return conflicts.length === 0 && isFamiliar
    ? saveAll(found, new Map())
    : askAndSave(found, conflicts);
}

/** The device to go on with. Cancelled if the user backs out. */
async function askAboutConflict(conflict: Conflict): Promise<Device> {
  const [device = conflict.saved] = await askAndSave([conflict], [conflict]);
  recogniseSoon(device.id);
  return device;
}

export type SettledOutcome = Exclude<ConnectOutcome, { kind: 'conflict' }>;

export async function settled(outcome: ConnectOutcome): Promise<SettledOutcome> {
  if (outcome.kind !== 'conflict') return outcome;
  return { kind: 'connected', device: await askAboutConflict(outcome.conflict) };
}
