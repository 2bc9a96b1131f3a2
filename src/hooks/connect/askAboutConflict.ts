import { t } from '@/i18n';
import type { ConnectOutcome } from '@/services/device/connect.service';
import { nameOf } from '@/services/device/devices.service';
import { factsFrom } from '@/services/device/matching';
import {
  resolveConflict,
  saveFinding,
  type Conflict,
  type ConflictAnswer,
} from '@/services/device/saving.service';
import { ask, type Question } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { siteAnswerTo } from '../site/siteAnswer';

type Answer = ConflictAnswer | 'open-saved';

const describe = (device: Device): string =>
  t.device.withSerial(nameOf(device), device.identity.serial);

function questionFor({ kind, saved, target, finding }: Conflict): Question<Answer> {
  const words = t.conflict;
  const keepBoth = { value: 'keep-both', label: words.keepBoth } as const;
  if (kind === 'moved') {
    return {
      title: words.moved.title(nameOf(saved)),
      body: words.moved.body(describe(saved), saved.connection, target),
      answers: [{ value: 'same', label: words.moved.move }, keepBoth],
    };
  }
  if (kind === 'unknown') {
    const answers: Question<Answer>['answers'] = [
      { value: 'open-saved', label: words.unknown.open },
      { value: 'keep-both', label: words.unknown.saveBeside },
    ];
    if (finding.kind === 'modbus') {
      const label = saved.listing.map ? t.maps.dropMap : words.unknown.switchedOff;
      answers.push({ value: 'same', label });
    }
    return {
      title: words.unknown.title,
      body: words.unknown.body(target.host, describe(saved)),
      answers,
    };
  }
  const newcomer = { ...saved, name: null, connection: target, ...factsFrom(finding) };
  const answers: Question<Answer>['answers'] = [
    keepBoth,
    { value: 'replace', label: words.replace, isDestructive: true },
  ];
  // SunSpec may have been switched on, or an update may have changed the model's name.
  const serials = new Set([saved, newcomer].flatMap(({ identity }) => identity.serial ?? []));
  if (serials.size < 2) answers.push({ value: 'same', label: words.same });
  return {
    title: words.title,
    body: words.body(target.host, describe(saved), describe(newcomer)),
    answers,
  };
}

/** The device to go on with. Cancelled if the user backs out. */
export async function askAboutConflict(conflict: Conflict): Promise<Device> {
  const question = questionFor(conflict);
  const site = await siteAnswerTo(conflict);
  const answers: Question<Answer | typeof site.value>['answers'] = [...question.answers];
  // Second, after the answer that changes least.
  if (conflict.kind !== 'moved') answers.splice(1, 0, site);
  const answer = await ask({ ...question, answers });
  if (!answer) throw new Cancelled();
  if (answer === site.value) {
    await site.take();
    const saving = await saveFinding(conflict.target, conflict.finding);
    return saving.kind === 'conflict' ? askAboutConflict(saving.conflict) : saving.device;
  }
  return answer === 'open-saved' ? conflict.saved : resolveConflict(conflict, answer);
}

export type SettledOutcome = Exclude<ConnectOutcome, { kind: 'conflict' }>;

export async function settled(outcome: ConnectOutcome): Promise<SettledOutcome> {
  if (outcome.kind !== 'conflict') return outcome;
  return { kind: 'connected', device: await askAboutConflict(outcome.conflict) };
}
