import { EXCEPTION } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import {
  glance,
  isSameTrait,
  shortWaitFor,
  traitAt,
  type Examiner,
  type SweptUnit,
  type Trait,
} from './examiner';
import type { Question } from './question';
import type { UnitBus } from './unit-bus';

/** Units that no maker uses. A host that answers alike on two of them does so for any unit. */
const UNLIKELY_UNITS = [233, 59, 181] as const;

/** Silence or a 04 may pass, so neither is a sign of another device. */
const contradicts = (a: Trait, b: Trait): boolean =>
  !isSameTrait(a, b) && [a, b].every(({ kind }) => kind !== 'none' && kind !== 'failure');

/**
 * What a host answers for a unit that has no device: nothing, the reply of a device that ignores the
 * unit ID, or a gateway's own way to say "no such unit". It is learnt one landmark at a time, since
 * each question can hold a gateway's bus for seconds.
 */
export class CatchAll {
  private readonly traits: Trait[] = [];
  /** The kinds of unit, and of timeout, that the unlikely units have been compared with. */
  private readonly compared = new Set<string>();
  /** With a timeout that leaves the host room for its answer. */
  private unlikely?: Target;
  private turnsDownAnything?: boolean;
  /** Units that answer function 43 as a device does, on a host that answers 02 to anything. */
  private readonly knowFunctions = new Set<number>();

  constructor(
    private readonly bus: UnitBus,
    private readonly examiner: Examiner
  ) {}

  matches({ target, traits: [telling, ...others] }: SweptUnit): boolean {
    if (this.knowFunctions.has(target.unitId)) return false;
    const own = traitAt(this.traits, telling.landmark);
    const agrees = (trait: Trait): boolean => {
      const other = traitAt(this.traits, trait.landmark);
      return !other || !contradicts(trait, other);
    };
    // A name that could not be read is no sign of another device.
    const isUnread = telling.kind === 'sunspec' && own?.kind === 'sunspec' && !telling.detail;
    return own !== undefined && (isUnread || isSameTrait(own, telling)) && others.every(agrees);
  }

  /** Whether this is the 04 or 06 that some gateways answer in place of 0B. */
  isRefusal(trait: Trait): boolean {
    return trait.kind === 'failure' && this.traits.some((own) => isSameTrait(own, trait));
  }

  /** Learns enough for `matches` to judge `unit`, and to tell it from one that has matched. */
  async learn(unit: SweptUnit, matched?: SweptUnit, signal?: AbortSignal): Promise<void> {
    const [telling] = unit.traits;
    await this.learnAt(telling, unit, signal);
    for (const trait of unit.traits) {
      const other = matched && traitAt(matched.traits, trait.landmark);
      if (other && contradicts(other, trait) && this.matches(unit))
        await this.learnAt(trait, unit, signal);
    }
  }

  /**
   * Whether what `matched` has said can be put down to a device. A gateway may answer 02 for an
   * absent unit too, but then also to function 43, which has no address to be illegal.
   */
  async isDevice(matched: SweptUnit, signal?: AbortSignal): Promise<boolean> {
    const [{ kind, detail }] = matched.traits;
    if (detail !== EXCEPTION.illegalAddress) return kind !== 'failure';
    const target = this.unlikely ?? matched.target;
    this.turnsDownAnything ??=
      (await this.examiner.gets02ForIdentification(target, signal)) ?? false;
    return !this.turnsDownAnything;
  }

  /** A meter without SunSpec answers 02 at every base, just as such a gateway's absent units do. */
  async lookCloser(unit: SweptUnit, signal?: AbortSignal): Promise<void> {
    if (unit.traits[0].detail !== EXCEPTION.illegalAddress || !this.matches(unit)) return;
    if (await this.isDevice(unit, signal)) return;
    const gets02 = await this.examiner.gets02ForIdentification(unit.target, signal);
    if (gets02 === false) this.knowFunctions.add(unit.target.unitId);
  }

  private async learnAt(like: Trait, unit: SweptUnit, signal?: AbortSignal): Promise<void> {
    const { landmark } = like;
    const comparison = JSON.stringify([landmark, like.kind, unit.target.timeoutMs]);
    if (traitAt(this.traits, landmark) || this.compared.has(comparison)) return;
    const shared = await this.sharedTrait({ landmark, waitMs: shortWaitFor(unit) }, signal);
    if (shared) this.traits.push(shared);
    this.compared.add(comparison);
  }

  /** A third unit decides, where one of the first two is a device or has a bad moment. */
  private async sharedTrait(
    question: Omit<Question, 'unitId'>,
    signal?: AbortSignal
  ): Promise<Trait | undefined> {
    const seen: Trait[] = [];
    let failures = 0;
    for (const unitId of UNLIKELY_UNITS) {
      const reply = await this.bus.askPatiently({ ...question, unitId }, signal);
      if (reply.kind === 'failed') {
        // Only a gateway holds its bus. Any other silence may be one lost request.
        if (reply.heldBus || ++failures > 1) return undefined;
        continue;
      }
      this.unlikely ??= reply.target;
      const trait = glance(question.landmark, reply);
      if (seen.some((each) => isSameTrait(each, trait)))
        return this.examiner.traitOf(question.landmark, reply, signal);
      seen.push(trait);
    }
    return undefined;
  }
}
