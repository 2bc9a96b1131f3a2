import { BROADCAST_UNIT } from '@/discovery/usual';
import { makeOf } from '@/overview/makes';
import type { PointReading } from '@/points/decode';
import { isNumeric } from '@/points/point-types';
import type { Slot } from '@/points/slot';
import type { Identity } from '@/sunspec/identity';
import type { SetpointState } from '@/sunspec/setpoints';
import type { ValueChange, WriteLogEntry, WritePlan, WriteStep } from '@/types/write.types';
import { formatQuantity, quantityText } from '@/utils/quantity';
import { t } from '.';
import { describeWords } from './describe';
import { describePoint, describeSlot, describeSymbol } from './describe-points';
import { wordingOfValue } from './describe-readings';

/** The word on a write's badge. */
export function describeWriteResult({ outcome, result }: WriteLogEntry): string {
  if (outcome === 'unknown') return t.write.unconfirmed;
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

/** A value that settles nothing is not called a read-back. */
export function describeReadBack({ outcome, readBack }: WriteLogEntry): string | null {
  if (readBack === null) return null;
  return outcome === 'unknown' ? t.write.lastRead(readBack) : t.write.readBack(readBack);
}

/** "Power limit" for a logged `123.WMaxLimPct`. */
export function describeLoggedPoint({ point }: WriteLogEntry): string | undefined {
  const [modelId, name = ''] = point?.split('.') ?? [];
  return t.model.common[Number(modelId)]?.[1][name];
}

/** A point's name in words, or a raw register's address. */
export const describeName = (slot: Slot): string => describePoint(slot.point) || describeSlot(slot);

/** "Power limit: 70 %". */
export const describeHeld = (reading: PointReading): string =>
  t.write.setpoint.row(describeName(reading.slot), wordingOfValue(reading).plain);

export const describeOldAndNew = ({ reading, wanted }: WriteStep): string =>
  t.write.change(wordingOfValue(reading).plain, wordingOfValue(wanted).plain);

/** "Write 2 registers to 192.0.2.10 unit 1?" */
export function describeQuestion({ device, steps }: WritePlan): string {
  const size = steps.reduce((sum, { wanted }) => sum + wanted.words.length, 0);
  const table = steps[0]?.functionCode === 5 ? 'coil' : 'holding';
  return t.write.confirm.title(size, table, device.connection);
}

/** A step in full, for the confirmation of a single write. */
export function describeStep(step: WriteStep): string[] {
  const { slot, words } = step.wanted;
  const text = t.write.confirm;
  const plain = describePoint(slot.point);
  const name = plain === slot.point.name ? describeSlot(slot) : `${plain} · ${describeSlot(slot)}`;
  const order = isNumeric(slot.point.type) ? slot.wordOrder : null;
  return [
    `${name}\n${describeOldAndNew(step)}`,
    words.length > 1 && text.words(describeWords(words), order),
    words.length === 1 && step.functionCode === 16 && text.withFunction16,
  ].filter((line) => line !== false);
}

/** Why a plan may reach another device than the one that it names. */
export function describeDoubts({ device, mayBeAnotherDevice }: WritePlan): string[] {
  return [
    device.connection.unitId === BROADCAST_UNIT && t.write.confirm.broadcast,
    mayBeAnotherDevice && t.write.confirm.mayBeAnotherDevice,
  ].filter((line) => line !== false);
}

export function describeChange({ confirmed, now, isRestless }: ValueChange): string {
  const [before = '', after = ''] = [confirmed, now].map((each) => wordingOfValue(each).plain);
  const changed = t.write.confirm.changed(describeName(now.slot), before, after);
  return isRestless ? `${changed} ${t.write.confirm.restless}` : changed;
}

export const describePower = (watts: number): string => quantityText(formatQuantity(watts, 'W'));

/** A percentage of the rated power, in watts. Null where either is not known. */
export function describeWatts({ value }: PointReading, ratingWatts: number | null): string | null {
  if (value.kind !== 'present' || ratingWatts === null) return null;
  return t.write.setpoint.watts(
    describePower((Number(value.exact) * ratingWatts) / 100),
    describePower(ratingWatts)
  );
}

const secondsOf = ({ timer }: SetpointState): number | null =>
  timer?.value.kind === 'present' ? Number(timer.value.exact) : null;

/** What a setpoint's timer will do. Null where the device gives none. */
export function describeTimer(state: SetpointState, identity: Identity): string | null {
  const [words, seconds] = [t.write.setpoint, secondsOf(state)];
  if (!seconds) return seconds === null ? null : words.stays;
  const after = words.duration(seconds);
  const ending =
    state.fallback.length > 0
      ? words.fallsBack(after, state.fallback.map(describeHeld))
      : words.reverts(after);
  return makeOf(identity).controls?.pollingProlongsTimer
    ? `${ending} ${words.pollingProlongs}`
    : ending;
}

/** What follows for a setpoint from the points that it depends on, and whether that calls for a warning. */
export function describeSetpoint(
  state: SetpointState,
  identity: Identity
): { text: string; isWarning: boolean } {
  const words = t.write.setpoint;
  const obstacles = state.needs.flatMap(({ reading: { slot }, symbols, isMet }) => {
    if (isMet) return [];
    const name = describePoint(slot.point);
    return isMet === null
      ? words.unknown(name)
      : words.unmet(name, ...symbols.map((symbol) => describeSymbol(slot.point, symbol)));
  });
  const onOff = state.needs[0]?.reading.slot;
  const isOn = onOff && obstacles.length === 0;
  const sentences = [
    ...obstacles,
    isOn && (state.rule.waitsForSwitch ? words.waitsForSwitch(describeName(onOff)) : words.met),
    describeTimer(state, identity),
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    isWarning: obstacles.length > 0 || Boolean(secondsOf(state)),
  };
}
