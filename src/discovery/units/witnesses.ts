import { isGatewayRefusal, type Fault } from '@/modbus/errors';
import { isSameQuestion, type Question } from './question';

/** Between refusals, a witness takes one part in this many of the bus's time. */
const PROOF_EVERY_REPLIES = 20;
const LONGEST_UNPROVEN_MS = 2000;
const MOST_WITNESSES = 3;

type Witness = Question & { latencyMs: number };
export type Miss = Question & { fault: Fault };

/**
 * A gateway whose bus has failed treats every unit as absent. So a unit counts as absent only once
 * a witness, a unit that has answered before, answers after it.
 */
export class Witnesses {
  /** The quickest first. */
  all: Witness[] = [];
  private misses: Miss[] = [];
  private provenAt = 0;

  get quickest(): Witness | undefined {
    return this.all[0];
  }

  get hasMisses(): boolean {
    return this.misses.length > 0;
  }

  /** The misses that not even a gateway has replied to. */
  get unreplied(): Miss[] {
    return this.misses.filter(({ fault }) => !isGatewayRefusal(fault));
  }

  get isProofDue(): boolean {
    const everyMs = PROOF_EVERY_REPLIES * Math.max(1, this.quickest?.latencyMs ?? 0);
    const isOld = Date.now() - this.provenAt >= Math.min(everyMs, LONGEST_UNPROVEN_MS);
    return isOld || this.unreplied.length > 0;
  }

  add({ unitId, landmark }: Question, latencyMs: number): void {
    this.all = [...this.all, { unitId, landmark, latencyMs }]
      .sort((a, b) => a.latencyMs - b.latencyMs)
      .filter((each, at, all) => at === all.findIndex((other) => other.unitId === each.unitId))
      .slice(0, MOST_WITNESSES);
  }

  /** The quickest may have been switched off, so the next one is asked from now on. */
  rotate(): void {
    const latencyMs = Math.max(...this.all.map((each) => each.latencyMs));
    this.all.push(...this.all.splice(0, 1).map((each) => ({ ...each, latencyMs })));
  }

  noteMiss({ unitId, landmark }: Question, fault: Fault): void {
    const miss = { unitId, landmark, fault };
    this.misses = [...this.misses.filter((each) => !isSameQuestion(each, miss)), miss];
  }

  /** Ends the doubt about the misses so far: they are either proven or will be asked again. */
  takeMisses(): Miss[] {
    this.provenAt = Date.now();
    return this.misses.splice(0);
  }
}
