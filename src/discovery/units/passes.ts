import { LIKELIEST_UNITS, USUAL_UNITS } from '../usual';
import { distinct, isAmong, isSameLandmark, type Landmark } from './landmarks';
import type { Question } from './question';

/**
 * The order of a sweep. Each pass asks every unit that is still silent for one landmark, the usual
 * units first. Some devices are silent outside their own map, and look absent to other passes.
 */
export class Passes {
  readonly landmarks: Landmark[] = [];
  /** The units that have not answered, in order, with what each has yet to be asked. */
  private readonly silent = new Map<number, Landmark[]>();
  /** Where a device is expected. */
  private readonly likely: number[];

  /** Those of `leads` that are for one of `units` go before the first pass. */
  constructor(units: readonly number[], leads: readonly Question[]) {
    this.likely = leads.map(({ unitId }) => unitId);
    const first = [...this.likely, ...LIKELIEST_UNITS, ...USUAL_UNITS];
    for (const unitId of [...first.filter((each) => units.includes(each)), ...units]) {
      this.silent.set(unitId, distinct([leads.find((lead) => lead.unitId === unitId)?.landmark]));
    }
  }

  add(landmark: Landmark): void {
    if (isAmong(landmark, this.landmarks)) return;
    this.landmarks.push(landmark);
    for (const due of this.silent.values()) if (!isAmong(landmark, due)) due.push(landmark);
  }

  /** For one unit alone. */
  addFor(unitId: number, landmarks: readonly Landmark[]): void {
    this.silent.get(unitId)?.push(...landmarks.filter((each) => !isAmong(each, this.landmarks)));
  }

  isSilent(unitId: number): boolean {
    return this.silent.has(unitId);
  }

  unitsDueFor(landmark: Landmark): number[] {
    return [...this.silent].flatMap(([unitId, due]) => (isAmong(landmark, due) ? unitId : []));
  }

  next(): Question | undefined {
    for (const unitId of [...this.likely, ...this.silent.keys()]) {
      const landmark = this.silent.get(unitId)?.[0];
      if (landmark) return { unitId, landmark, isLikely: this.likely.includes(unitId) };
    }
    return undefined;
  }

  noteAsked({ unitId, landmark }: Question): void {
    const due = this.silent.get(unitId)?.filter((each) => !isSameLandmark(each, landmark));
    if (due) this.silent.set(unitId, due);
  }

  noteAnswered(unitId: number): void {
    this.silent.delete(unitId);
  }

  /** Installers number a bus in a row, so the unit after a device goes next. */
  noteDevice(unitId: number): void {
    this.noteAnswered(unitId);
    this.likely.push(unitId + 1);
  }
}
