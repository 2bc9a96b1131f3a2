import type { WriteFunction } from '@/types/device.types';
import type { WritablePoint, WriteStep } from '@/types/write.types';
import { ok, type Result } from '@/utils/result';
import { encodeReading, type ValueProblem } from './encode';

/** The write that gives a point the typed value. `writeFunction` is for a single register. */
export function writeStep(
  { source, reading, model, blank }: WritablePoint,
  typed: string,
  writeFunction: WriteFunction
): Result<WriteStep, ValueProblem> {
  const encoded = encodeReading(typed, reading);
  if (!encoded.ok) return encoded;
  const wanted = encoded.value;
  const forRegisters = wanted.words.length > 1 ? 16 : writeFunction;
  const functionCode = wanted.slot.table === 'coil' ? 5 : forRegisters;
  return ok({ source, reading, model, blank, wanted, functionCode });
}
