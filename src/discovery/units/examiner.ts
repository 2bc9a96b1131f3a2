import { EXCEPTION, faultOf, isException } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import type { FoundDevice } from '../checks/checks';
import { identifyAt, type SunSpecFinding } from '../identify/inspect';
import {
  distinct,
  isAmong,
  isSameLandmark,
  MARKERS,
  USUAL_MARKER,
  type Landmark,
} from './landmarks';
import { isMarker, unitReader } from '../identify/probe';
import {
  QUICK_WAIT_MS,
  type Question,
  type UnitAnswer,
  type UnitBus,
  type UnitReply,
} from './unit-bus';

/** What a unit says at one landmark. Live values differ from one reply to the next, so none is kept. */
export interface Trait {
  landmark: Landmark;
  /** `failure` is 04 or 06, which a device also answers while it wakes up. */
  kind: 'sunspec' | 'data' | 'refusal' | 'failure' | 'none';
  /** An exception's code, or who a SunSpec device is. */
  detail?: number | string;
  finding?: SunSpecFinding;
}

const MOST_TELLING_FIRST: Trait['kind'][] = ['sunspec', 'data', 'refusal', 'failure', 'none'];

export interface SweptUnit extends FoundDevice {
  /** The most telling first, which is one that it answered. */
  traits: [Trait, ...Trait[]];
  latencyMs: number;
}

export const isSameTrait = (a: Trait, b: Trait): boolean =>
  isSameLandmark(a.landmark, b.landmark) && a.kind === b.kind && a.detail === b.detail;

export const traitAt = (traits: readonly Trait[], landmark: Landmark): Trait | undefined =>
  traits.find((trait) => isSameLandmark(trait.landmark, landmark));

/** The question at which a unit has said the most. */
export const answeredBy = ({ target, traits }: SweptUnit): Question => ({
  unitId: target.unitId,
  landmark: traits[0].landmark,
});

export const hasAnswered = ({ traits }: SweptUnit, landmark: Landmark): boolean =>
  (traitAt(traits, landmark)?.kind ?? 'none') !== 'none';

/** Whether a unit that passes for generic has been asked at every base. */
export const isExamined = ({ finding, traits }: SweptUnit): boolean =>
  finding.kind === 'sunspec' || MARKERS.every((marker) => traitAt(traits, marker));

/** Enough for another reply like the unit's first. One that comes later is still heard. */
export const shortWaitFor = ({ latencyMs }: SweptUnit): number => latencyMs + QUICK_WAIT_MS;

/** What one reply shows, which for SunSpec is not yet who the device is. */
export function glance(landmark: Landmark, reply: UnitReply): Trait {
  if (reply.kind === 'failed') return { landmark, kind: 'none' };
  const { fault, words } = reply;
  if (fault?.kind === 'exception') {
    const isFailure = isException(fault, EXCEPTION.deviceFailure, EXCEPTION.busy);
    return { landmark, kind: isFailure ? 'failure' : 'refusal', detail: fault.code };
  }
  return { landmark, kind: isAmong(landmark, MARKERS) && isMarker(words) ? 'sunspec' : 'data' };
}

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

  /**
   * Each base that a unit ignores holds a gateway's bus. Where units do that, one that has given data
   * is left for `complete`, so that the rows of a whole park come first.
   */
  async examine(question: Question, answer: UnitAnswer, signal?: AbortSignal): Promise<SweptUnit> {
    const { target, latencyMs } = answer;
    const first = await this.traitOf(question.landmark, answer, signal);
    const finding = { kind: 'modbus', isCertain: false } as const;
    const wasSilent = this.bus.isUnheard({ unitId: target.unitId, landmark: USUAL_MARKER });
    const mayWait = (): boolean => wasSilent || this.ignored.length > 0;
    return this.askOn({ target, latencyMs, finding, traits: [first] }, mayWait, signal);
  }

  complete(unit: SweptUnit, signal?: AbortSignal): Promise<SweptUnit> {
    return this.askOn(unit, () => false, signal);
  }

  gets02ForIdentification(target: Target, signal?: AbortSignal): Promise<boolean> {
    return this.pool.run(target, { signal, isBackground: true }, (client) =>
      client.readIdentification(target.unitId).then(
        () => false,
        (error: unknown) => isException(faultOf(error), EXCEPTION.illegalAddress)
      )
    );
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

  private async askOn(
    unit: SweptUnit,
    mayWait: () => boolean,
    signal?: AbortSignal
  ): Promise<SweptUnit> {
    const traits: SweptUnit['traits'] = [...unit.traits];
    const has = (...kinds: Trait['kind'][]): boolean =>
      traits.some(({ kind }) => kinds.includes(kind));
    for (const landmark of [...MARKERS, ...this.landmarks]) {
      if (has('sunspec') || (has('data') && (mayWait() || !isAmong(landmark, MARKERS)))) break;
      if (!traitAt(traits, landmark)) traits.push(await this.ask(unit, landmark, signal));
    }
    for (const [index, { kind, landmark }] of traits.entries()) {
      const mayHaveWoken = kind === 'failure' && has('data', 'refusal') && !has('sunspec');
      if (mayHaveWoken) traits[index] = await this.ask(unit, landmark, signal);
    }
    traits.sort((a, b) => MOST_TELLING_FIRST.indexOf(a.kind) - MOST_TELLING_FIRST.indexOf(b.kind));
    return this.judged({ ...unit, traits });
  }

  private judged(unit: SweptUnit): SweptUnit {
    const { target, traits } = unit;
    if (traits[0].finding) return { ...unit, finding: traits[0].finding };
    // Connect asks a generic device at every base, and its next request would time out behind that.
    const needsLonger =
      this.bus.outwaitsTimeout &&
      target.timeoutMs < this.bus.longWaitMs &&
      !MARKERS.every((marker) => hasAnswered(unit, marker));
    return needsLonger ? { ...unit, target: { ...target, timeoutMs: this.bus.longWaitMs } } : unit;
  }

  /** A silence that is expected is not waited out. */
  private async ask(unit: SweptUnit, landmark: Landmark, signal?: AbortSignal): Promise<Trait> {
    const question = { unitId: unit.target.unitId, landmark };
    const isExpected = isAmong(landmark, this.ignored) || this.bus.isUnheard(question);
    const waitMs = isExpected ? shortWaitFor(unit) : unit.target.timeoutMs;
    const reply = await this.bus.askPatiently({ ...question, waitMs }, signal);
    if (reply.kind === 'failed') this.ignored = distinct([...this.ignored, landmark]);
    return this.traitOf(landmark, reply, signal);
  }
}
