import { BROADCAST_UNIT } from '@/discovery/usual';
import type { PointReading } from '@/points/decode';
import { isNumeric } from '@/points/point-types';
import type { SetpointState } from '@/sunspec/setpoints';
import type { WriteLogEntry, WriteProposal } from '@/types/write.types';
import { formatQuantity, quantityText } from '@/utils/quantity';
import { t } from '.';
import { describeValue, describeWords } from './describe';
import { describePoint, describeSlot, describeSymbol } from './describe-points';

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
  const plain = describePoint(slot.point);
  const name = plain === slot.point.name ? describeSlot(slot) : `${plain} · ${describeSlot(slot)}`;
  const order = isNumeric(slot.point.type) ? slot.wordOrder : null;
  return [
    text.change(name, describeValue(current), describeValue(wanted)),
    words.length > 1 && text.words(describeWords(words), order),
    words.length === 1 && functionCode === 16 && text.withFunction16,
    device.connection.unitId === BROADCAST_UNIT && text.broadcast,
    mayBeAnotherDevice && text.mayBeAnotherDevice,
  ].filter((line) => line !== false);
}

/** A percentage of the rated power, in watts. Null where either is not known. */
export function describeWatts({ value }: PointReading, ratingWatts: number | null): string | null {
  if (value.kind !== 'present' || ratingWatts === null) return null;
  const inWatts = (watts: number): string => quantityText(formatQuantity(watts, 'W'));
  return t.write.setpoint.watts(
    inWatts((Number(value.exact) * ratingWatts) / 100),
    inWatts(ratingWatts)
  );
}

/** What follows for a setpoint from the points that it depends on, and whether that calls for a warning. */
export function describeSetpoint({ needs, timer }: SetpointState): {
  text: string;
  isWarning: boolean;
} {
  const words = t.write.setpoint;
  const obstacles = needs.flatMap(({ reading: { slot }, symbol, isMet }) => {
    if (isMet) return [];
    const name = describePoint(slot.point);
    return isMet === null
      ? words.unknown(name)
      : words.unmet(name, describeSymbol(slot.point, symbol));
  });
  const seconds = timer?.value.kind === 'present' ? Number(timer.value.exact) : null;
  const sentences = [
    ...obstacles,
    needs.length > 0 && obstacles.length === 0 && words.met,
    seconds !== null && (seconds > 0 ? words.reverts(words.duration(seconds)) : words.stays),
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    isWarning: obstacles.length > 0 || Boolean(seconds),
  };
}
