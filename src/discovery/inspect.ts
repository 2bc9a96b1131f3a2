import { confirmRecognition, recognise, type Recognition } from '@/maps/recognise';
import type { ModbusClient } from '@/modbus/client';
import { faultOf, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import type { ReadWords } from '@/modbus/tables';
import { ReadLimit } from '@/points/read-limit';
import { walkModels, type ModelList } from '@/sunspec/walk';
import { listModels } from './list-models';
import { askBase, USUAL_BASE, unitReader, probeThoroughly, type Verdict } from './probe';
import { isConnectTimeout, repeatingOnSlowLink } from './repeating-reader';

/** A connect that waits this long has had a lost packet resent by TCP itself. */
const TCP_RESENDS_WITHIN_MS = 1500;

export type Stage = 'connecting' | 'identifying' | 'listing';

export type GenericFinding = Extract<Verdict, { kind: 'modbus' }> & {
  /** Null when no built-in map fits, and left out when none was tried. */
  recognised?: Recognition | null;
};
export type Finding = ({ kind: 'sunspec'; base: number } & ModelList) | GenericFinding;
export type Inspection = Finding | { kind: 'failed'; fault: Fault };

export interface InspectOptions {
  signal?: AbortSignal;
  isBackground?: boolean;
  limit?: ReadLimit;
  /** The recognised device that should answer. Without one, no time is spent on maps. */
  expected?: Recognition;
  onStage?(stage: Stage): void;
  /** Lets the caller keep the replies. */
  record?(read: ReadWords, client: ModbusClient): ReadWords;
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

function inspectOnce(
  pool: ConnectionPool,
  target: Target,
  { signal, isBackground, limit = new ReadLimit(), expected, onStage, record }: InspectOptions
): Promise<Inspection> {
  const startedAt = Date.now();
  return pool.run(target, { signal, isBackground }, async (client): Promise<Inspection> => {
    const connectMs = Date.now() - startedAt - target.pauseMs;
    const plain = unitReader(client, target.unitId);
    const read = repeatingOnSlowLink(record?.(plain, client) ?? plain, connectMs, target.timeoutMs);
    onStage?.('identifying');
    const recognised = expected && (await confirmRecognition(read, expected));
    // SunSpec can be switched on beside a maker's own map.
    if (recognised && (await askBase(read, USUAL_BASE)).kind !== 'sunspec') {
      return { kind: 'modbus', isCertain: true, recognised };
    }
    const verdict = await probeThoroughly(read);
    if (verdict.kind === 'modbus' && expected) {
      return { ...verdict, recognised: await recognise(read) };
    }
    if (verdict.kind !== 'sunspec') return verdict;
    onStage?.('listing');
    return { ...verdict, ...(await listModels(read, client, verdict.base, limit)) };
  });
}

/**
 * What Connect does: finds out what answers at `target`, and lists its models. On poor
 * Wi-Fi one connect in ten is lost, so one that times out is repeated.
 */
export async function inspect(
  pool: ConnectionPool,
  target: Target,
  options: InspectOptions = {}
): Promise<Inspection> {
  options.onStage?.('connecting');
  const attempts = target.timeoutMs < TCP_RESENDS_WITHIN_MS ? 3 : 2;
  for (let attempt = 1; ; attempt++) {
    const inspection = await inspectOnce(pool, target, options).catch(asFailure);
    const wasLost = inspection.kind === 'failed' && isConnectTimeout(inspection.fault);
    if (!wasLost || attempt === attempts) return inspection;
  }
}
