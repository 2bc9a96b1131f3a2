import { recognise } from '@/maps/recognise';
import { faultOf } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import type { GenericFinding, Inspection } from './inspect';
import { unitReader } from './probe';

/**
 * What a scan or a sweep has listed, with the built-in map that fits it. Null where the device is
 * not generic, no map fits or it has gone.
 */
export async function recogniseListed(
  pool: ConnectionPool,
  target: Target,
  listed: Inspection,
  signal?: AbortSignal
): Promise<GenericFinding | null> {
  if (listed.kind !== 'modbus') return null;
  // Each request is a job of its own, so that a tap on the row waits for one at most.
  const read: ReadWords = (...request) =>
    pool.run(target, { signal, isBackground: true }, (client) =>
      unitReader(client, target.unitId)(...request)
    );
  const recognised = await recognise(read).catch((error: unknown) => void faultOf(error));
  return recognised ? { ...listed, recognised } : null;
}
