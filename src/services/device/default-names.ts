import type { FoundDevice } from '@/discovery/checks/checks';
import { identityIn } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import { NO_IDENTITY, titleOf } from '@/sunspec/identity';

const titleIn = ({ finding }: FoundDevice): string => titleOf(identityIn(finding) ?? NO_IDENTITY);

/** An address comes last, since a router may hand out another. */
const MARKS: ((device: FoundDevice) => string | null | undefined)[] = [
  ({ target }) => t.device.onUnit(target.unitId),
  ({ finding }) => identityIn(finding)?.serial,
  ({ target }) => target.host,
  ({ target }) => t.common.address(target),
];

/** A name that tells `device` from the others of its make and model. Null where it has no like. */
export function defaultNameOf(device: FoundDevice, all: readonly FoundDevice[]): string | null {
  const title = titleIn(device);
  const likes = all.filter((each) => titleIn(each) === title);
  if (!title || likes.length < 2) return null;
  const markOf = MARKS.find(
    (mark) => new Set(likes.map(mark).filter(Boolean)).size === likes.length
  );
  return markOf ? `${title} ${markOf(device)}` : null;
}
