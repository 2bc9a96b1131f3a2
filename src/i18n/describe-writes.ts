import { BROADCAST_UNIT } from '@/discovery/usual';
import { isNumeric } from '@/points/point-types';
import type { WriteLogEntry, WriteProposal } from '@/types/write.types';
import { t } from '.';
import { describeValue, describeWords } from './describe';
import { describeSlot } from './describe-points';

/** The word on a write's badge. */
export function describeWriteResult({ outcome, result }: WriteLogEntry): string {
  return outcome === 'write-only' ? t.write.acknowledged : t.write.results[result];
}

/** What became of a write, and why. */
export function describeWrite({ outcome, isAcknowledged, fault, stop }: WriteLogEntry): string {
  const isUnchecked = outcome === 'unknown' && isAcknowledged === 1;
  return [
    isUnchecked ? t.write.notReadBack : t.write.outcomes[outcome],
    stop && t.write.stops[stop],
    fault && `${t.problems.fault(fault)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The paragraphs of a confirmation that follow the device's name. */
export function describeProposal(proposal: WriteProposal): string[] {
  const { device, current, wanted, functionCode, mayBeAnotherDevice } = proposal;
  const { slot, words } = wanted;
  const text = t.write.confirm;
  const order = isNumeric(slot.point.type) ? slot.wordOrder : null;
  return [
    text.change(describeSlot(slot), describeValue(current), describeValue(wanted)),
    words.length > 1 && text.words(describeWords(words), order),
    words.length === 1 && functionCode === 16 && text.withFunction16,
    device.connection.unitId === BROADCAST_UNIT && text.broadcast,
    mayBeAnotherDevice && text.mayBeAnotherDevice,
  ].filter((line) => line !== false);
}
