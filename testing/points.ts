import type { PointReading } from '@/points/decode';
import type { PointReader } from '@/points/source';
import { finish, TARGET, type siteWith } from './protocol';

/** One poll of the stand-in on unit 1. */
export function readWith(
  { pool }: ReturnType<typeof siteWith>,
  reader: PointReader
): Promise<PointReading[]> {
  return finish(
    pool.run(TARGET, {}, (client) =>
      reader.read((address, count, table = 'holding') => client.read(1, { table, address, count }))
    )
  );
}
