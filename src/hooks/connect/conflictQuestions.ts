import { namedBy } from '@/discovery/identify/fingerprint';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import type { Conflict, ConflictAnswer } from '@/services/device/conflicts';
import { nameOf } from '@/services/device/devices.service';
import { neighboursOf } from '@/services/device/matching';
import { siteName } from '@/services/site/sites.service';
import { factsFrom } from '@/session/facts';
import { useDevices } from '@/stores/devices.store';
import { ask, type Question } from '@/stores/overlays.store';
import { currentSite } from '@/stores/sites.store';
import type { Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { withLimitWarning } from '../write/limitActions';

/** `accept` is for many conflicts: each gets the answer that loses nothing and saves nothing twice. */
export type Answer = ConflictAnswer | 'accept';

const words = t.conflict;
const KEEP_BOTH = { value: 'keep-both', label: words.keepBoth } as const;
const REPLACE = { value: 'replace', label: words.replace, isDestructive: true } as const;
const ACCEPTED = { moved: 'move-all', other: 'keep-both', unknown: 'keep-saved' } as const;

const describe = (device: Device): string =>
  t.device.withSerial(nameOf(device), device.identity.serial);

function moveAnswers(neighbours: Device[]): Question<'move-all' | 'same'>['answers'] {
  if (neighbours.length === 0) return [{ value: 'same', label: words.moved.move }];
  return [
    { value: 'move-all', label: words.moved.moveAll(neighbours.length + 1) },
    { value: 'same', label: words.moved.moveAlone },
  ];
}

function movedQuestion({ saved, target, neighbours }: Conflict): Question<Answer> {
  const body = words.moved.body(describe(saved), saved.connection, target);
  return {
    title: words.moved.title(nameOf(saved)),
    body: neighbours.length > 0 ? `${body} ${words.moved.beside(neighbours.map(nameOf))}` : body,
    answers: [...moveAnswers(neighbours), KEEP_BOTH],
  };
}

function unknownQuestion({ saved, target, finding }: Conflict): Question<Answer> {
  const answers: Question<Answer>['answers'] = [
    { value: 'keep-saved', label: words.unknown.open },
    { value: 'keep-both', label: words.unknown.saveBeside },
  ];
  if (finding.kind === 'modbus') {
    const labels = { sunspec: words.unknown.switchedOff, map: t.maps.dropMap, fc43: words.same };
    answers.push({ value: 'same', label: labels[namedBy(saved.fingerprint) ?? 'fc43'] });
  }
  const body = words.unknown.body(target.host, describe(saved));
  return { title: words.unknown.title, body, answers };
}

function otherQuestion({ saved, target, finding }: Conflict): Question<Answer> {
  const newcomer = { ...saved, name: null, connection: target, ...factsFrom(finding) };
  const answers: Question<Answer>['answers'] = [KEEP_BOTH, REPLACE];
  // SunSpec may have been switched on, or an update may have changed the model's name.
  const serials = new Set([saved, newcomer].flatMap(({ identity }) => identity.serial ?? []));
  if (serials.size < 2) answers.push({ value: 'same', label: words.same });
  const body = words.body(target.host, describe(saved), describe(newcomer));
  return { title: words.title, body: withLimitWarning(body, [saved]), answers };
}

function jointQuestion(conflicts: Conflict[]): Question<Answer> {
  const savedOf = (kind: Conflict['kind']): Device[] =>
    conflicts.filter((each) => each.kind === kind).map(({ saved }) => saved);
  const namesOf = (kind: Conflict['kind']): string[] => savedOf(kind).map(nameOf);
  const names = { moved: namesOf('moved'), other: namesOf('other'), unknown: namesOf('unknown') };
  const answers: Question<Answer>['answers'] = [];
  if (names.moved.length > 0) answers.push({ value: 'accept', label: words.many.move });
  else if (names.unknown.length > 0) answers.push({ value: 'accept', label: words.many.skip });
  answers.push(KEEP_BOTH);
  const label = names.moved.length > 0 ? words.many.moveAndReplace : words.replace;
  if (names.other.length > 0) answers.push({ ...REPLACE, label });
  const title = words.many.title(conflicts.length, names.moved.length === conflicts.length);
  const followers = new Set(conflicts.flatMap(({ neighbours }) => neighbours));
  const body = words.many.body({
    ...names,
    moved: [...names.moved, ...[...followers].map(nameOf)],
  });
  return { title, body: withLimitWarning(body, savedOf('other')), answers };
}

function unfamiliarQuestion(): Question<Answer> {
  const site = siteName(currentSite());
  const { title, body, add } = words.unfamiliar;
  return { title, body: body(site), answers: [{ value: 'accept', label: add(site) }] };
}

/** With no conflict, the question is whether this is the site at all. */
export function questionAbout(conflicts: Conflict[]): Question<Answer> {
  const [first] = conflicts;
  if (!first) return unfamiliarQuestion();
  if (conflicts.length > 1) return jointQuestion(conflicts);
  return { moved: movedQuestion, unknown: unknownQuestion, other: otherQuestion }[first.kind](
    first
  );
}

/** What the one answer means for each conflict. Only a device that another has displaced is replaced. */
export function answerFor({ kind }: Conflict, answer: Answer): ConflictAnswer {
  return answer === 'accept' || (answer === 'replace' && kind !== 'other')
    ? ACCEPTED[kind]
    : answer;
}

/** The other units that the user takes along when a device is given a new address by hand. */
export async function askWhoMovesAlong(from: Target, to: Target): Promise<Device[]> {
  const neighbours = neighboursOf(useDevices.getState().devices, from, to);
  if (neighbours.length === 0) return [];
  const answer = await ask({
    title: words.moved.alongTitle,
    body: words.moved.beside(neighbours.map(nameOf)),
    answers: moveAnswers(neighbours),
  });
  if (!answer) throw new Cancelled();
  return answer === 'move-all' ? neighbours : [];
}
