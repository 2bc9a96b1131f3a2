import { faultOf, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import type { ReadWords } from '@/modbus/tables';
import { ReadLimit } from '@/points/read-limit';
import { walkModels, type ModelList } from '@/sunspec/walk';
import { unitReader, probe, type Verdict } from './probe';

export type Stage = 'connecting' | 'identifying' | 'listing';

export type Finding =
  ({ kind: 'sunspec'; base: number } & ModelList) | Extract<Verdict, { kind: 'modbus' }>;
export type Inspection = Finding | { kind: 'failed'; fault: Fault };

export interface InspectOptions {
  signal?: AbortSignal;
  limit?: ReadLimit;
  onStage?(stage: Stage): void;
}

export function asFailure(error: unknown): Extract<Inspection, { kind: 'failed' }> {
  return { kind: 'failed', fault: faultOf(error) };
}

/** Adds who a SunSpec device is to its verdict, without listing its other models. */
export async function identify(read: ReadWords, verdict: Verdict): Promise<Inspection> {
  if (verdict.kind !== 'sunspec') return verdict;
  const options = { limit: new ReadLimit(), identityOnly: true };
  return { ...verdict, ...(await walkModels(read, verdict.base, options)) };
}

/** What Connect does: finds out what answers at `target`, and lists its models. */
export function inspect(
  pool: ConnectionPool,
  target: Target,
  { signal, limit = new ReadLimit(), onStage }: InspectOptions = {}
): Promise<Inspection> {
  onStage?.('connecting');
  return pool
    .run(target, { signal }, async (client): Promise<Inspection> => {
      const read = unitReader(client, target.unitId);
      onStage?.('identifying');
      const verdict = await probe(read);
      if (verdict.kind !== 'sunspec') return verdict;
      onStage?.('listing');
      return { ...verdict, ...(await walkModels(read, verdict.base, { limit })) };
    })
    .catch(asFailure);
}
