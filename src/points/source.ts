import type { ReadWords } from '@/modbus/tables';
import type { PointReading } from './decode';
import type { ReadLimit } from './read-limit';

export interface PointReader {
  read(read: ReadWords): Promise<PointReading[]>;
}

/** Points that are read together: a SunSpec model, a range of raw registers or a register map. */
export interface PointSource {
  /** The same for sources that read the same points in the same way. */
  key: string;
  /** Its replies show what they answer, as a SunSpec model's header does. */
  isSelfChecking?: boolean;
  /** For points that the device serves on another unit than the one it was saved with. */
  unitIdBeside?(ownUnitId: number): number;
  /** A reader that is used again for each poll, so that it keeps what it has learnt. */
  open(limit: ReadLimit): PointReader;
}
