import { EXCEPTION, faultOf, isException, ModbusError } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import type { ConnectionPool } from '@/modbus/pool';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import type { FoundDevice } from '../checks/checks';
import { identityBy, isFound, UNASKED, type Fingerprint } from '../identify/fingerprint';
import { identify } from '../identify/identify';
import { findingOf } from '../identify/inspect';
import { backgroundLink } from '../identify/link';
import { isMarker } from '../identify/probe';
import { distinct, isAmong, isSameLandmark, MARKERS, type Landmark } from './landmarks';
import type { Question, UnitAnswer, UnitReply } from './question';
import { QUICK_WAIT_MS, type UnitBus } from './unit-bus';

/** What a unit says at one landmark. Live values differ from one reply to the next, so none is kept. */
export interface Trait {
  landmark: Landmark;
  /** `failure` is 04 or 06, which a device also answers while it wakes up. */
  kind: 'sunspec' | 'data' | 'refusal' | 'failure' | 'none';
  /** An exception's code, or who a SunSpec device is. */
  detail?: number | string;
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

export const hasAnswered = ({ traits }: SweptUnit, landmark: Landmark): boolean =>
  (traitAt(traits, landmark)?.kind ?? 'none') !== 'none';

/** Whether a unit that passes for generic has been asked at every base. */
export const isExamined = ({ finding }: SweptUnit): boolean =>
  finding.fingerprint.sunspec !== 'unasked';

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

/** What a reply has shown `identify` already: the marker, or else nothing. */
function knownFrom({ kind, landmark }: Trait): Fingerprint {
  if (kind !== 'sunspec') return UNASKED;
  return { ...UNASKED, sunspec: { found: { base: landmark.address, identity: null } } };
}

function withName(trait: Trait, fingerprint: Fingerprint): Trait {
  const identity = trait.kind === 'sunspec' && identityBy(fingerprint, 'sunspec');
  return identity ? { ...trait, detail: JSON.stringify(identity) } : trait;
}

/** Puts `identify`'s questions to a unit that has answered a sweep, at the pace of its bus. */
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
  async examine(
    { landmark }: Question,
    answer: UnitAnswer,
    signal?: AbortSignal
  ): Promise<SweptUnit> {
    const { target, latencyMs } = answer;
    const first = glance(landmark, answer);
    const unit = this.judged({ target, latencyMs, traits: [first] }, UNASKED);
    const mayWait = first.kind === 'data' && this.ignored.length > 0;
    return mayWait ? unit : this.complete({ ...unit, target }, signal, answer);
  }

  /** `answer` is the reply that the unit's first trait came from. */
  async complete(unit: SweptUnit, signal?: AbortSignal, answer?: UnitAnswer): Promise<SweptUnit> {
    const [first] = unit.traits;
    const heard: { trait: Trait; reply?: UnitReply }[] = [{ trait: first, reply: answer }];
    // The bus makes sure of a silence itself, so only a 04 or 06 is worth asking again.
    const replyAt = async (landmark: Landmark): Promise<UnitReply> => {
      const before = heard.find(({ trait }) => isSameLandmark(trait.landmark, landmark));
      if (before?.reply && before.trait.kind !== 'failure') return before.reply;
      const reply = await this.ask(unit, landmark, signal);
      const news = { trait: glance(landmark, reply), reply };
      if (!before) heard.push(news);
      else if (reply.kind === 'answered') Object.assign(before, news);
      return reply;
    };
    const link = backgroundLink(this.pool, unit.target, signal);
    const read: ReadWords = async (address, count, table = 'holding', manner) => {
      const landmark = { table, address, count };
      if (!isAmong(landmark, [first.landmark, ...MARKERS]))
        return link.read(address, count, table, manner);
      const reply = await replyAt(landmark);
      if (reply.kind === 'answered' && reply.words) return reply.words;
      throw new ModbusError(reply.fault ?? { kind: 'timeout' });
    };

    const options = { depth: 'quick', known: knownFrom(first), landmark: first.landmark } as const;
    const fingerprint = await this.named(
      unit.target,
      await identify({ ...link, read }, options),
      signal
    );
    for (const landmark of this.landmarks) {
      if (heard.some(({ trait }) => trait.kind === 'sunspec' || trait.kind === 'data')) break;
      await replyAt(landmark);
    }
    const [telling = first, ...others] = heard
      .map(({ trait }) => withName(trait, fingerprint))
      .sort((a, b) => MOST_TELLING_FIRST.indexOf(a.kind) - MOST_TELLING_FIRST.indexOf(b.kind));
    return this.judged({ ...unit, traits: [telling, ...others] }, fingerprint);
  }

  /** Null where the unit gives no definite answer. */
  gets02ForIdentification(target: Target, signal?: AbortSignal): Promise<boolean | null> {
    return backgroundLink(this.pool, target, signal)
      .readIdentification(AS_PROBE)
      .then(
        () => false,
        (error: unknown) => {
          const fault = faultOf(error);
          if (isException(fault, EXCEPTION.illegalAddress)) return true;
          return isException(fault, EXCEPTION.illegalFunction) ? false : null;
        }
      );
  }

  /** Adds who a SunSpec device is to what its reply shows. */
  async traitOf(landmark: Landmark, answer: UnitAnswer, signal?: AbortSignal): Promise<Trait> {
    const trait = glance(landmark, answer);
    return withName(trait, await this.named(answer.target, knownFrom(trait), signal));
  }

  /** Without its identity, a host that ignores the unit ID would pass for one more device. */
  private async named(
    target: Target,
    found: Fingerprint,
    signal?: AbortSignal
  ): Promise<Fingerprint> {
    const link = backgroundLink(this.pool, { ...target, timeoutMs: this.bus.longWaitMs }, signal);
    let known = found;
    for (let tries = 0; tries < 2 && isFound(known.sunspec) && !identityBy(known); tries++) {
      known = await identify(link, { depth: 'full', known });
    }
    return known;
  }

  private judged(seen: Omit<SweptUnit, 'finding'>, fingerprint: Fingerprint): SweptUnit {
    const { target, traits } = seen;
    const unit = { ...seen, finding: findingOf(fingerprint) };
    if (unit.finding.kind === 'sunspec' || MARKERS.every((marker) => hasAnswered(unit, marker)))
      return unit;
    // Connect asks a generic device at every base, and its next request would time out behind that.
    const timeoutMs = Math.max(
      target.timeoutMs,
      this.bus.outwaitsTimeout ? this.bus.longWaitMs : 0
    );
    const finding = { ...unit.finding, landmark: traits[0].landmark };
    return { ...unit, finding, target: { ...target, timeoutMs } };
  }

  /** A silence that is expected is not waited out. */
  private async ask(unit: SweptUnit, landmark: Landmark, signal?: AbortSignal): Promise<UnitReply> {
    const question = { unitId: unit.target.unitId, landmark };
    const isExpected = isAmong(landmark, this.ignored) || this.bus.isUnheard(question);
    const waitMs = isExpected ? shortWaitFor(unit) : unit.target.timeoutMs;
    const reply = await this.bus.askPatiently({ ...question, waitMs }, signal);
    if (reply.kind === 'failed') this.ignored = distinct([...this.ignored, landmark]);
    return reply;
  }
}
