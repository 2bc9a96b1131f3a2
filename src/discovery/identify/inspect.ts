import { confirmRecognition, recognise, type Recognition } from '@/maps/recognise';
import type { ModbusClient } from '@/modbus/client';
import { faultOf, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import type { ReadWords } from '@/modbus/tables';
import { ReadLimit } from '@/points/read-limit';
import { walkModels, type ModelList } from '@/sunspec/walk';
import { isAmong, MARKERS, type Landmark } from '../units/landmarks';
import { listModels } from './list-models';
import {
  askBase,
  askRange,
  mayBeTheAddress,
  probeThoroughly,
  unitReader,
  USUAL_BASE,
  type Verdict,
} from './probe';
import { isConnectTimeout, repeatingOnSlowLink } from './repeating-reader';

/** A connect that waits this long has had a lost packet resent by TCP itself. */
const TCP_RESENDS_WITHIN_MS = 1500;

export type Stage = 'connecting' | 'identifying' | 'listing';

export type GenericFinding = Extract<Verdict, { kind: 'modbus' }> & {
  /** Null when no built-in map fits, and left out when none was tried. */
  recognised?: Recognition | null;
  /** What it has answered, where it is silent at every base. */
  landmark?: Landmark;
};
export type SunSpecFinding = { kind: 'sunspec'; base: number } & ModelList;
export type Finding = SunSpecFinding | GenericFinding;
export type Inspection = Finding | { kind: 'failed'; fault: Fault };

export interface InspectOptions {
  signal?: AbortSignal;
  isBackground?: boolean;
  limit?: ReadLimit;
  /** The recognised device that should answer. Without one, no time is spent on maps. */
  expected?: Recognition;
  /** Where the SunSpec device that should answer has its marker. */
  base?: number;
  /** What the device that should answer is asked for, if no base gets a reply. */
  landmark?: Landmark;
  onStage?(stage: Stage): void;
  /** Lets the caller keep the replies. */
  record?(read: ReadWords, client: ModbusClient): ReadWords;
}

export function asFailure(error: unknown): Extract<Inspection, { kind: 'failed' }> {
  return { kind: 'failed', fault: faultOf(error) };
}

/** Who a SunSpec device is, without listing its other models. */
export async function identifyAt(read: ReadWords, base: number): Promise<SunSpecFinding> {
  const options = { limit: new ReadLimit(), identityOnly: true };
  return { kind: 'sunspec', base, ...(await walkModels(read, base, options)) };
}

export async function identify(read: ReadWords, verdict: Verdict): Promise<Inspection> {
  return verdict.kind === 'sunspec' ? identifyAt(read, verdict.base) : verdict;
}

async function probeWith(
  read: ReadWords,
  { base = USUAL_BASE, landmark }: InspectOptions
): Promise<Verdict | GenericFinding> {
  // Behind a slow gateway, a base that the device ignores makes the next request time out.
  const expected = base === USUAL_BASE ? undefined : await askBase(read, base);
  if (expected?.kind === 'sunspec') return expected;
  const verdict = await probeThoroughly(read);
  const isSilent = verdict.kind === 'failed' && mayBeTheAddress(verdict.fault);
  if (!isSilent || !landmark || isAmong(landmark, MARKERS)) return verdict;
  const answer = await askRange(read, landmark);
  return answer.kind === 'modbus' ? { ...answer, landmark } : verdict;
}

function inspectOnce(
  pool: ConnectionPool,
  target: Target,
  options: InspectOptions
): Promise<Inspection> {
  const { signal, isBackground, limit = new ReadLimit(), expected, onStage, record } = options;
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
    const verdict = await probeWith(read, options);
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
