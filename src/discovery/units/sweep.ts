import type { Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { USUAL_UNITS } from '../usual';
import { CatchAll } from './catch-all';
import { Examiner, glance, hasAnswered, isExamined, isSameTrait, type SweptUnit } from './examiner';
import { distinct, isAmong, isSameLandmark, MARKERS, type Landmark } from './landmarks';
import { Passes } from './passes';
import type { Question } from './question';
import { UnitBus } from './unit-bus';

/** How long a host that ignores the unit ID is searched for a unit that differs. */
const ALIKE_SEARCH_MS = 3000;
/** A host this slow is asked for an unlikely unit at once, since a twin would come too late. */
const SLOW_HOST_MS = 400;
/** Where nothing has replied, a gateway's queue may be this many times as long as the asking was. */
const QUEUE_IN_ASKINGS = 2;
const LEAST_QUEUE_MS = 30000;
/** On a host that has never replied, each unit costs a whole timeout. */
const FEW_UNITS = 16;

export interface SweepProgress {
  asked: number;
  total: number;
  /** Passes at the other bases, for devices that are silent outside their own map. */
  passesLeft: number;
  /** The host answers alike on units that cannot all be devices, so those count as one. */
  ignoresUnitId: boolean;
  /** While nothing is listed, the unit that stands for such a host unless another is found. */
  standIn?: SweptUnit;
}

export interface SweepScope {
  units: readonly number[];
  /** What every unit is asked for. */
  landmark: Landmark;
  /** What the target's own unit is known to answer. */
  ownLandmark?: Landmark;
}

export interface SweepOptions extends SweepScope {
  /** A unit that has just answered. It is asked first, and its silence means that the host is lost. */
  witness?: Question;
  /** A gateway has just refused a unit here, so it owes a reply to every request. */
  isGateway?: boolean;
  /** Units that are expected, and what each answers. They are asked first. */
  expected?: readonly Question[];
  /** What the unit after a device is asked for as well, where an absent unit costs little. */
  neighbourLandmarks?: readonly Landmark[];
  /** Called again for a unit when more is known. */
  onFound(unit: SweptUnit): void;
  /** Has the bus to itself before the sweep goes on. */
  afterFound?(): Promise<void>;
  onProgress?(progress: SweepProgress): void;
}

/** Finds every device behind one address. */
export class Sweep {
  private readonly bus: UnitBus;
  private readonly passes: Passes;
  /** Asked until one is answered, even outside the list, since a witness lets the sweep hurry. */
  private readonly opening: Question[];
  private readonly examiner: Examiner;
  private readonly catchAll: CatchAll;
  private readonly listed = new Map<number, SweptUnit>();
  /** Units that answer as any unit does. The first is the device only if no other is found. */
  private alike: SweptUnit[] = [];
  /** Questions whose unit has not been dealt with, since a Stop or a lost host came between. */
  private readonly unfinished = new Set<Question>();
  /** Whether `run` has come to its end, after which more is only offered. */
  hasEnded = false;
  private isPastFirstPass = false;

  constructor(
    pool: ConnectionPool,
    private readonly target: Target,
    private readonly options: SweepOptions
  ) {
    const { units, landmark, ownLandmark, witness, expected = [] } = options;
    const landmarks = distinct([ownLandmark, landmark]);
    const { unitId } = target;
    this.opening = distinct([...landmarks, ...MARKERS]).map((each) => ({ unitId, landmark: each }));
    this.bus = new UnitBus(pool, target, Math.max(...landmarks.map(({ restMs = 0 }) => restMs)));
    this.passes = new Passes(units, witness ? [witness, ...expected] : expected);
    this.passes.add(landmark);
    this.examiner = new Examiner(pool, this.bus, landmarks);
    this.catchAll = new CatchAll(this.bus, this.examiner);
    this.bus.isGateway = options.isGateway ?? false;
    if (witness) this.bus.addWitness(witness);
  }

  get progress(): SweepProgress {
    const total = this.options.units.length;
    const ignoresUnitId = this.candidates.some((unit) => this.catchAll.matches(unit));
    const [asked, passesLeft] = [total - this.unitsLeft.length, this.laterPasses.length];
    return { asked, total, passesLeft, ignoresUnitId, standIn: this.standIn };
  }

  /** The units that the first pass has not brought to a verdict, ascending. */
  get unitsLeft(): number[] {
    const { passes } = this;
    const inDoubt = [...this.unfinished].map(({ unitId }) => unitId).concat(this.bus.unitsInDoubt);
    const left = this.isPastFirstPass ? [] : inDoubt.filter((unitId) => passes.isSilent(unitId));
    return [...new Set([...left, ...passes.unitsDueFor(this.options.landmark)])].sort(
      (a, b) => a - b
    );
  }

  /** Why the host no longer answers, while the sweep waits for it. */
  get outage(): Fault | undefined {
    return this.bus.lostBy;
  }

  /** Whether this unit has only said what the host says for any unit, while another is a device. */
  isEcho(unitId: number): boolean {
    return (
      this.listed.size > 0 &&
      !this.listed.has(unitId) &&
      this.alike.some(({ target }) => target.unitId === unitId)
    );
  }

  /**
   * Ends after a pass with which something is found, or early on a host that ignores the unit ID.
   * Rejects when it is cancelled or the host is lost. Another call carries on from there.
   */
  async run(signal?: AbortSignal): Promise<void> {
    const alikeUntil = this.hasEnded ? Infinity : Date.now() + ALIKE_SEARCH_MS;
    if (this.hasEnded && !this.next()) this.beginNextPass();
    do await this.askAll(alikeUntil, signal);
    while (this.isWorthAnotherPass && this.beginNextPass());
    if (this.standIn) await this.list(this.standIn);
    await this.completeListed(signal);
    this.hasEnded = true;
  }

  private get laterPasses(): Landmark[] {
    return MARKERS.filter((marker) => !isAmong(marker, this.passes.landmarks));
  }

  private get isWorthAnotherPass(): boolean {
    const isCheap = this.bus.hasReplied || this.options.units.length <= FEW_UNITS;
    return this.candidates.length === 0 && isCheap;
  }

  private beginNextPass(): boolean {
    const [landmark] = this.laterPasses;
    if (landmark) this.passes.add(landmark);
    this.isPastFirstPass = true;
    return landmark !== undefined;
  }

  private next(): Question | undefined {
    const opening = this.bus.hasAnswered ? undefined : this.opening[0];
    return [...this.unfinished][0] ?? this.bus.nextRepeat ?? opening ?? this.passes.next();
  }

  private async completeListed(signal?: AbortSignal): Promise<void> {
    for (const unit of [...this.listed.values()].filter((each) => !isExamined(each))) {
      const full = await this.examiner.complete(unit, signal);
      const isNews =
        full.finding.kind === 'sunspec' || full.target.timeoutMs > unit.target.timeoutMs;
      if (isNews) await this.list(full);
      else this.listed.set(unit.target.unitId, full);
    }
  }

  private get standIn(): SweptUnit | undefined {
    return this.listed.size === 0 ? this.alike[0] : undefined;
  }

  /** What would be listed if the sweep ended now. */
  private get candidates(): SweptUnit[] {
    return this.standIn ? [this.standIn] : [...this.listed.values()];
  }

  private async askAll(alikeUntil: number, signal?: AbortSignal): Promise<void> {
    const startedAt = Date.now();
    do {
      for (let question = this.next(); question; question = this.next()) {
        const askedAt = Date.now();
        await this.sweepUnit(question, signal);
        this.noteAsked(question, Date.now() - askedAt);
        this.bus.requireHost();
        this.options.onProgress?.(this.progress);
        const nextEndsAt = Date.now() + (Date.now() - askedAt);
        if (nextEndsAt > alikeUntil && (await this.isOneDevice(signal))) return;
      }
      await this.bus.listen(signal, LEAST_QUEUE_MS + QUEUE_IN_ASKINGS * (Date.now() - startedAt));
      await this.bus.settle(signal);
    } while (this.bus.nextRepeat);
  }

  private noteAsked(question: Question, spentMs: number): void {
    const { landmark, neighbourLandmarks = [] } = this.options;
    if (question === this.opening[0]) this.opening.shift();
    this.passes.noteAsked(question);
    const followsDevice = question.isLikely && this.listed.has(question.unitId - 1);
    if (followsDevice && isSameLandmark(question.landmark, landmark) && spentMs <= SLOW_HOST_MS) {
      this.passes.addFor(question.unitId, neighbourLandmarks);
    }
  }

  private async isOneDevice(signal?: AbortSignal): Promise<boolean> {
    const [only, ...others] = this.candidates;
    if (!only || others.length > 0 || !this.catchAll.matches(only)) return false;
    return this.catchAll.isDevice(only, signal);
  }

  private async sweepUnit(question: Question, signal?: AbortSignal): Promise<void> {
    this.unfinished.add(question);
    await this.judgeUnit(question, signal);
    this.unfinished.delete(question);
  }

  private async judgeUnit(question: Question, signal?: AbortSignal): Promise<void> {
    const answer = await this.bus.ask(question, signal);
    if (answer.kind === 'failed' || !this.passes.isSilent(question.unitId)) return;
    if (this.catchAll.isRefusal(glance(question.landmark, answer))) return;
    // Of units that are one device, the user's own stands for it, though its reply came late.
    const late = this.bus.nextRepeat;
    if (late?.unitId === this.target.unitId && late.unitId !== question.unitId)
      await this.sweepUnit(late, signal);

    const unit = await this.examiner.examine(question, answer, signal);
    const isTwin = this.candidates.some(({ traits }) => isSameTrait(traits[0], unit.traits[0]));
    // An exception may be no more than the host's way to say "no such unit".
    const isDoubtful = isTwin || unit.finding.kind === 'modbus';
    const isSlowHost = this.candidates.length === 0 && answer.latencyMs > SLOW_HOST_MS;
    if (isDoubtful || isSlowHost) await this.catchAll.learn(unit, this.alike[0], signal);
    if (question.isLikely || USUAL_UNITS.includes(question.unitId))
      await this.catchAll.lookCloser(unit, signal);

    const { passes } = this;
    passes.noteAnswered(question.unitId);
    // The others of its make would be missed as well.
    if (!passes.landmarks.some((each) => hasAnswered(unit, each)))
      passes.add(unit.traits[0].landmark);
    if (isDoubtful) this.alike.push(unit);
    const differing = this.alike.filter((each) => !this.catchAll.matches(each));
    this.alike = this.alike.filter((each) => !differing.includes(each));
    await this.list(...(isDoubtful ? [] : [unit]), ...differing);
  }

  private async list(...units: SweptUnit[]): Promise<void> {
    for (const unit of units) {
      this.listed.set(unit.target.unitId, unit);
      this.passes.noteDevice(unit.target.unitId);
      this.options.onFound(unit);
    }
    if (units.length > 0) await this.options.afterFound?.();
  }
}
