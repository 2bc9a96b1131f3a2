import { isOwnException } from '@/modbus/errors';
import type { ReadWords, RegisterRange } from '@/modbus/tables';

const MOST_WORDS = 512;
const LONGEST_READ = 64;

/** Where makers begin their maps. Modbus has no way to ask a device which addresses it has. */
export const USUAL_RANGES: RegisterRange[] = (
  [
    ['holding', 0],
    ['input', 0],
    ['holding', 40000],
    ['input', 30000],
    ['coil', 0],
    ['discrete', 0],
  ] as const
).map(([table, address]) => ({ table, address, count: MOST_WORDS }));

/** Reads a range up to the first address that the device refuses. Returns how many it gave. */
export async function readWhileGiven(
  read: ReadWords,
  { table, address, count }: RegisterRange
): Promise<number> {
  let given = 0;
  for (let size = LONGEST_READ; size > 0 && given < count;) {
    size = Math.min(size, count - given);
    try {
      await read(address + given, size, table);
      given += size;
    } catch (error) {
      if (!isOwnException(error)) throw error;
      size >>= 1;
    }
  }
  return given;
}
