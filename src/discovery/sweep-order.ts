import { BASES } from './probe';
import type { Question, UnitBus } from './unit-bus';
import { LIKELIEST_UNITS, USUAL_UNITS } from './usual';

/** Installers number a bus in a row, with the odd gap. */
const NEIGHBOUR_REACH = 2;
/** After this many units without any reply, the first ones get their second chance at once. */
const UNITS_BEFORE_DOUBT = 16;
/** A dongle that is deaf at first swallows about this many requests. */
const OPENING_UNITS = 3;

/** Which unit a sweep asks next, and at which address. */
export class SweepOrder {
  private readonly pending: Set<number>;
  private readonly asked = new Set<number>();
  /** The first units, if they were asked before the host had replied to anything. */
  private readonly opening = new Set<number>();
  private readonly secondChances = new Set<string>();
  private readonly hits: Question[] = [];

  constructor(
    private readonly bus: UnitBus,
    private readonly units: readonly number[],
    private readonly ownUnit: number,
    private readonly base: number
  ) {
    this.pending = new Set(units);
  }

  get unitsLeft(): number {
    return this.pending.size;
  }

  next(): Question | undefined {
    const isHostSilent = this.asked.size > 0 && !this.bus.hasReplied;
    // Even outside the list, a unit that answers lets the others be asked at a quicker pace.
    if (isHostSilent && this.pending.size > 0 && !this.asked.has(this.ownUnit))
      return { unitId: this.ownUnit, address: this.base };
    if (isHostSilent && this.asked.size >= UNITS_BEFORE_DOUBT)
      return this.secondChance() ?? this.likeliest();
    return this.likeliest() ?? this.secondChance();
  }

  noteAsked({ unitId, address }: Question): void {
    if (this.asked.has(unitId)) this.secondChances.add(`${unitId} ${address}`);
    else if (this.asked.size < OPENING_UNITS && !this.bus.hasReplied) this.opening.add(unitId);
    this.asked.add(unitId);
    this.pending.delete(unitId);
  }

  noteHit(question: Question): void {
    this.hits.push(question);
  }

  private gapToHit(unitId: number): number {
    return Math.min(...this.hits.map((hit) => Math.abs(hit.unitId - unitId)));
  }

  private likeliest(): Question | undefined {
    if (this.pending.size === 0) return undefined;
    const likely = [this.ownUnit, ...LIKELIEST_UNITS, ...USUAL_UNITS];
    const rank = (unitId: number): number => {
      const gap = this.gapToHit(unitId);
      if (gap <= NEIGHBOUR_REACH) return gap;
      return NEIGHBOUR_REACH + 1 + (likely.includes(unitId) ? likely.indexOf(unitId) : Infinity);
    };
    const unitId = [...this.pending].reduce((best, each) =>
      rank(each) < rank(best) ? each : best
    );
    return { unitId, address: this.base };
  }

  /**
   * Some devices are silent outside their own map. Asking every silent unit at every base would
   * treble the sweep, so only likely ones are, until a base has proved its worth.
   */
  private secondChance(): Question | undefined {
    const isWorthAsking = ({ unitId, address }: Question): boolean => {
      if (this.secondChances.has(`${unitId} ${address}`)) return false;
      if (this.opening.has(unitId)) return true;
      if (address === this.base) return false;
      if (this.units.length <= OPENING_UNITS) return true;
      return this.gapToHit(unitId) === 1 || this.hits.some((hit) => hit.address === address);
    };
    const silent = this.units.filter((unitId) => this.bus.isSilent(unitId));
    return [...new Set([this.base, ...BASES])]
      .flatMap((address) => silent.map((unitId) => ({ unitId, address })))
      .find(isWorthAsking);
  }
}
