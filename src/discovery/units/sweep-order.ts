import { answeredBy, hasAnswered, type SweptUnit } from './examiner';
import { distinct, isAmong, MARKERS, type Landmark } from './landmarks';
import type { Question, UnitBus } from './unit-bus';
import { LIKELIEST_UNITS, USUAL_UNITS } from '../usual';

/** Installers number a bus in a row, with the odd gap. */
const NEIGHBOUR_REACH = 2;
/** After this many units without any reply, the first ones get their second chance at once. */
const UNITS_BEFORE_DOUBT = 16;
/** A dongle that is deaf at first swallows about this many requests. */
const OPENING_UNITS = 3;
/** A gateway waits in full for each second chance, so they may add a tenth to its waiting. */
const UNITS_PER_SECOND_CHANCE = 10;

export interface SweepPlan {
  units: readonly number[];
  ownUnit: number;
  /** What every unit is asked for. */
  landmark: Landmark;
  /** A unit that is known to answer, and where. It is asked first, and sets the pace. */
  lead?: Question;
}

/**
 * Which unit a sweep asks next, and for what. Some devices are silent outside their own map, which
 * a gateway reports as it does an absent unit. Asking every unit at every base would treble the
 * sweep, so only likely ones get that second chance, until a landmark has proved its worth.
 */
export class SweepOrder {
  /** The listed units that have not answered. */
  private readonly open: Set<number>;
  private readonly asked = new Map<number, Landmark[]>();
  /** The first units, if they were asked before the host had replied to anything. */
  private readonly opening = new Set<number>();
  private readonly hits: Question[] = [];
  /** The plan's landmark, and those without which a device would have been missed. */
  private readonly proven: Landmark[];
  private vainSecondChances = 0;

  constructor(
    private readonly bus: UnitBus,
    private readonly plan: SweepPlan
  ) {
    this.open = new Set(plan.units);
    this.proven = [plan.landmark];
  }

  get unitsLeft(): number {
    return this.pending.length;
  }

  isOpen(unitId: number): boolean {
    return this.open.has(unitId);
  }

  next(): Question | undefined {
    if (this.asked.size === 0 && this.plan.lead) return this.plan.lead;
    const isHostMute = !this.bus.hasReplied && this.asked.size >= UNITS_BEFORE_DOUBT;
    const first = [...this.asked.keys()].slice(0, OPENING_UNITS);
    return (
      this.ownUnit() ??
      (isHostMute ? this.secondChance((unitId) => first.includes(unitId)) : undefined) ??
      this.likeliest({ isFallback: false }) ??
      this.secondChance((unitId) => this.gapToHit(unitId) === 1) ??
      this.likeliest({ isFallback: true }) ??
      this.secondChance()
    );
  }

  noteAsked({ unitId, landmark }: Question): void {
    const before = this.asked.get(unitId);
    if (before && isAmong(landmark, before)) this.opening.delete(unitId);
    else if (this.asked.size < OPENING_UNITS && !this.bus.hasReplied) this.opening.add(unitId);
    if (this.open.has(unitId) && !isAmong(landmark, this.proven)) this.vainSecondChances++;
    this.asked.set(unitId, [...(before ?? []), landmark]);
  }

  noteAnswered(unit: SweptUnit): void {
    this.open.delete(unit.target.unitId);
    const wouldBeMissed = !this.proven.some((landmark) => hasAnswered(unit, landmark));
    if (wouldBeMissed) this.proven.push(unit.traits[0].landmark);
  }

  noteHit(unit: SweptUnit): void {
    this.open.delete(unit.target.unitId);
    this.hits.push(answeredBy(unit));
  }

  private get pending(): number[] {
    return [...this.open].filter((unitId) => this.firstNew(unitId, this.proven));
  }

  private firstNew(unitId: number, landmarks: readonly Landmark[]): Question | undefined {
    const landmark = landmarks.find((each) => !isAmong(each, this.asked.get(unitId) ?? []));
    return landmark && { unitId, landmark };
  }

  private gapToHit(unitId: number): number {
    return Math.min(...this.hits.map((hit) => Math.abs(hit.unitId - unitId)));
  }

  /** Even outside the list, a unit that answers lets the others be asked at a quicker pace. */
  private ownUnit(): Question | undefined {
    const { ownUnit, landmark } = this.plan;
    const isWorthAsking = this.bus.isGateway ? this.open.has(ownUnit) : this.unitsLeft > 0;
    if (this.asked.size === 0 || this.bus.hasAnswered || !isWorthAsking) return undefined;
    const isPastOpening = this.asked.size >= OPENING_UNITS;
    return this.firstNew(ownUnit, isPastOpening ? [landmark, ...MARKERS] : [landmark]);
  }

  /** A neighbour of a hit, or else a usual unit. The fallback is the lowest of the rest. */
  private likeliest({ isFallback }: { isFallback: boolean }): Question | undefined {
    const likely = [this.plan.ownUnit, ...LIKELIEST_UNITS, ...USUAL_UNITS];
    const rank = (unitId: number): number => {
      const gap = this.gapToHit(unitId);
      if (gap <= NEIGHBOUR_REACH) return gap;
      return NEIGHBOUR_REACH + 1 + (likely.includes(unitId) ? likely.indexOf(unitId) : Infinity);
    };
    const candidates = this.pending.filter((unitId) => isFallback || rank(unitId) < Infinity);
    if (candidates.length === 0) return undefined;
    const unitId = candidates.reduce((best, each) => (rank(each) < rank(best) ? each : best));
    const ofNeighbours = this.hits
      .filter((hit) => Math.abs(hit.unitId - unitId) <= NEIGHBOUR_REACH)
      .map((hit) => hit.landmark)
      .filter((landmark) => isAmong(landmark, this.proven));
    const question = this.firstNew(unitId, [...ofNeighbours, ...this.proven]);
    return question && { ...question, isLikely: this.gapToHit(unitId) === 1 };
  }

  private secondChance(isWanted = (_unitId: number): boolean => true): Question | undefined {
    const { units, landmark: usual, lead } = this.plan;
    const isFew = units.length <= (this.bus.isGateway ? 1 : OPENING_UNITS);
    const isLikely = (unitId: number): boolean =>
      this.gapToHit(unitId) === 1 || LIKELIEST_UNITS.includes(unitId);
    const unanswered = [...this.open].filter((each) => this.asked.has(each) && isWanted(each));

    const swallowed = unanswered
      .map((unitId) => ({ unitId, landmark: usual }))
      .find((question) => this.opening.has(question.unitId) && this.bus.isUnheard(question));
    if (swallowed) return swallowed;
    const budget = Math.floor(this.open.size / UNITS_PER_SECOND_CHANCE);
    if (this.bus.isGateway && !isFew && this.vainSecondChances >= budget) return undefined;
    const worthAsking = unanswered.filter((unitId) => isFew || isLikely(unitId));
    return distinct([lead?.landmark, ...MARKERS])
      .flatMap((landmark) => worthAsking.map((unitId) => this.firstNew(unitId, [landmark])))
      .find((question) => question !== undefined);
  }
}
