import { EXCEPTION, faultOf, isException, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import type { FoundDevice } from './checks';
import { identifyAt, type SunSpecFinding } from './inspect';
import { distinct, isAmong, isSameLandmark, MARKERS, type Landmark } from './landmarks';
import { isMarker, unitReader } from './probe';
import {
  QUICK_WAIT_MS,
  type Question,
  type UnitAnswer,
  type UnitBus,
  type UnitReply,
} from './unit-bus';

const HELD_IN_TIMEOUTS = 1.1;

/** What a unit says at one landmark. Live values differ from one reply to the next, so none is kept. */
export interface Trait {
  landmark: Landmark;
  /** `failure` is 04 or 06, which a device also answers while it wakes up. */
  kind: 'sunspec' | 'data' | 'refusal' | 'failure' | 'none';
  /** An exception's code, or who a SunSpec device is. */
  detail?: string;
  finding?: SunSpecFinding;
}

const MOST_TELLING_FIRST: Trait['kind'][] = ['sunspec', 'data', 'refusal', 'failure', 'none'];

export interface SweptUnit extends FoundDevice {
  /** The most telling first, which is one that it answered. */
  traits: [Trait, ...Trait[]];
}

export const isSameTrait = (a: Trait, b: Trait): boolean =>
  isSameLandmark(a.landmark, b.landmark) && a.kind === b.kind && a.detail === b.detail;

export const traitAt = (traits: readonly Trait[], landmark: Landmark): Trait | undefined =>
  traits.find((trait) => isSameLandmark(trait.landmark, landmark));

export const hasAnswered = ({ traits }: SweptUnit, landmark: Landmark): boolean =>
  (traitAt(traits, landmark)?.kind ?? 'none') !== 'none';

/** What one reply shows, which for SunSpec is not yet who the device is. */
export function glance(landmark: Landmark, reply: UnitReply): Trait {
  if (reply.kind === 'failed') return { landmark, kind: 'none' };
  const { fault, words } = reply;
  if (fault) {
    const isFailure = isException(fault, EXCEPTION.deviceFailure, EXCEPTION.busy);
    return { landmark, kind: isFailure ? 'failure' : 'refusal', detail: detailOf(fault) };
  }
  return { landmark, kind: isAmong(landmark, MARKERS) && isMarker(words) ? 'sunspec' : 'data' };
}

const detailOf = (fault: Fault): string => JSON.stringify(fault);

/** Finds out what a unit is that has answered a sweep. */
export class Examiner {
  /** Landmarks that a unit has ignored, as the others of its make will. */
  private ignored: Landmark[] = [];

  constructor(
    private readonly pool: ConnectionPool,
    private readonly bus: UnitBus,
    /** Asked of a unit that has no data at any base. */
    private readonly landmarks: readonly Landmark[]
  ) {}

  async examine(question: Question, answer: UnitAnswer, signal?: AbortSignal): Promise<SweptUnit> {
    let { target } = answer;
    const traits: SweptUnit['traits'] = [await this.traitOf(question.landmark, answer, signal)];
    const has = (...kinds: Trait['kind'][]): boolean =>
      traits.some(({ kind }) => kinds.includes(kind));
    const ask = async (landmark: Landmark): Promise<Trait> => {
      const askedAt = Date.now();
      const reply = await this.bus.askPatiently(this.questionFor(answer, landmark), signal);
      const trait = await this.traitOf(landmark, reply, signal);
      if (trait.kind !== 'none') return trait;
      this.ignored = distinct([...this.ignored, landmark]);
      // Its silence holds a gateway's bus, and a Connect's next request would time out behind that.
      if (Date.now() - askedAt - answer.latencyMs > HELD_IN_TIMEOUTS * target.timeoutMs)
        target = { ...target, timeoutMs: this.bus.longWaitMs };
      return trait;
    };

    for (const landmark of [...MARKERS, ...this.landmarks]) {
      if (has('sunspec') || (has('data') && !isAmong(landmark, MARKERS))) break;
      if (!traitAt(traits, landmark)) traits.push(await ask(landmark));
    }
    for (const [index, { kind, landmark }] of traits.entries()) {
      const mayHaveWoken = kind === 'failure' && has('data', 'refusal') && !has('sunspec');
      if (mayHaveWoken) traits[index] = await ask(landmark);
    }
    traits.sort((a, b) => MOST_TELLING_FIRST.indexOf(a.kind) - MOST_TELLING_FIRST.indexOf(b.kind));
    const finding = traits[0].finding ?? { kind: 'modbus', isCertain: !has('failure', 'none') };
    return { target, finding, traits };
  }

  /** How function 43 is turned down, as a trait's `detail`. */
  refusalOfIdentification(target: Target, signal?: AbortSignal): Promise<string | null> {
    return this.pool.run(target, { signal, isBackground: true }, (client) =>
      client.readIdentification(target.unitId).then(
        () => null,
        (error: unknown) => detailOf(faultOf(error))
      )
    );
  }

  /** A silence that is expected is not waited out. */
  private questionFor({ target, latencyMs }: UnitAnswer, landmark: Landmark): Question {
    const question = { unitId: target.unitId, landmark };
    const isExpected = isAmong(landmark, this.ignored) || this.bus.isUnheard(question);
    const waitMs = isExpected ? latencyMs + QUICK_WAIT_MS : target.timeoutMs;
    return { ...question, waitMs: Math.min(waitMs, target.timeoutMs) };
  }

  /** Adds who a SunSpec device is to what its reply shows. */
  async traitOf(landmark: Landmark, reply: UnitReply, signal?: AbortSignal): Promise<Trait> {
    const trait = glance(landmark, reply);
    if (reply.kind === 'failed' || trait.kind !== 'sunspec') return trait;
    const read = (): Promise<SunSpecFinding> =>
      this.pool.run(reply.target, { signal, isBackground: true }, (client) =>
        identifyAt(unitReader(client, reply.target.unitId), landmark.address)
      );
    let finding = await read();
    // Without its identity, a host that ignores the unit ID would pass for one more device.
    if (!finding.identity) finding = await read();
    return { ...trait, detail: JSON.stringify(finding.identity), finding };
  }
}
