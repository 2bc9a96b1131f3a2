import { EXCEPTION, isException, type Fault } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import { CheckFailed } from '@/session/checked-link';
import { OtherDevice } from '@/session/errors';
import type { WriteOutcome, WriteStep } from '@/types/write.types';
import { sleep } from '@/utils/async';

/** Some devices show a written value only seconds later. */
const READ_BACK_MS = 5000;
/** Some devices store a value and then clamp or undo it. */
const HOLD_MS = 1000;
const INTERVAL_MS = 500;

export interface ReadBack {
  /** The last reading that the device gave. */
  seen: PointReading | null;
  /** `unsure` when the last read failed, or a match was not seen to last. */
  verdict: 'holds' | 'differs' | 'no-value' | 'unsure' | 'other-device';
}

const isOtherDevice = (error: unknown): boolean =>
  error instanceof CheckFailed && error.reason instanceof OtherDevice;

const exactOf = (reading: PointReading | null): string | null =>
  reading?.value.kind === 'present' ? reading.value.exact : null;

/** Reads until the wanted value has held for a second, the time is up, or `signal` fires. */
export async function readBack(
  reread: () => Promise<PointReading>,
  wanted: PointReading,
  fault: Fault | null,
  signal: AbortSignal
): Promise<ReadBack> {
  // A device that does not know the function has nothing to apply later.
  const isUnknownFunction = fault !== null && isException(fault, EXCEPTION.illegalFunction);
  const deadline = Date.now() + (isUnknownFunction ? 0 : READ_BACK_MS);
  let seen: PointReading | null = null;
  let matchedAt: number | null = null;
  while (!signal.aborted) {
    const startedAt = Date.now();
    let latest: PointReading | null = null;
    try {
      latest = await reread();
    } catch (error) {
      if (isOtherDevice(error)) return { seen, verdict: 'other-device' };
    }
    const exact = exactOf(latest);
    seen = exact !== null || exactOf(seen) === null ? (latest ?? seen) : seen;
    if (exact !== null && exact === exactOf(wanted)) {
      matchedAt ??= Date.now();
      if (startedAt - matchedAt >= HOLD_MS) return { seen, verdict: 'holds' };
    } else {
      if (exact !== null) matchedAt = null;
      if (Date.now() >= deadline) {
        return { seen, verdict: exact !== null ? 'differs' : latest ? 'no-value' : 'unsure' };
      }
    }
    await sleep(INTERVAL_MS, signal).catch(() => {});
  }
  return { seen, verdict: 'unsure' };
}

/** An exception that leaves no doubt: after the others the device may still store the value. */
function isRefusal(fault: Fault): boolean {
  const acknowledge = 0x05;
  return fault.kind === 'exception' && !isException(fault, acknowledge, EXCEPTION.gatewayTarget);
}

/** A new value that was read back outranks what the device answered to the write. */
export function outcomeOf(
  { reading, wanted, blank }: WriteStep,
  fault: Fault | null,
  { seen, verdict }: ReadBack
): WriteOutcome {
  if (fault) {
    const hasArrived = exactOf(seen) === exactOf(wanted) && exactOf(reading) !== exactOf(wanted);
    if (hasArrived) return verdict === 'holds' ? 'stored-unacknowledged' : 'unknown';
    return isRefusal(fault) ? 'refused' : 'unknown';
  }
  if (verdict === 'holds') return 'stored';
  if (verdict === 'unsure' || verdict === 'other-device') return 'unknown';
  const isBlank = (exact: string | null): boolean => exact === null || Number(exact) === blank;
  if ([reading, seen].map(exactOf).every(isBlank)) return 'write-only';
  return verdict === 'differs' ? 'differs' : 'unknown';
}
