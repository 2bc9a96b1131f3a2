import { ModbusError, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { CatchAll } from './catch-all';
import { answeredBy, Examiner, glance, isExamined, isSameTrait, type SweptUnit } from './examiner';
import { distinct, type Landmark } from './landmarks';
import { SweepOrder } from './sweep-order';
import { UnitBus, type Question, type UnitAnswer } from './unit-bus';

/** How long a host that ignores the unit ID is searched for a unit that differs. */
const ALIKE_SEARCH_MS = 3000;
/** A host this slow is asked for an unlikely unit at once, since a twin would come too late. */
const SLOW_HOST_MS = 400;
/** Where nothing has replied, a gateway's queue may be this many times as long as the asking was. */
const QUEUE_IN_ASKINGS = 2;
const LEAST_QUEUE_MS = 30000;
/** More than the usual units, so that a device which hangs up on a wrong unit is found first. */
const MAX_FAULTS_IN_A_ROW = 16;

export interface SweepProgress {
  asked: number;
  total: number;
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
  /** What an earlier sweep of this address found. Those units are not examined again. */
  found?: readonly SweptUnit[];
  /** Called again for a unit when more is known. */
  onFound(unit: SweptUnit): void;
  onProgress?(progress: SweepProgress): void;
}

/** Finds every device behind one address. */
export class Sweep {
  private readonly bus: UnitBus;
  private readonly order: SweepOrder;
  private readonly examiner: Examiner;
  private readonly catchAll: CatchAll;
  private readonly listed = new Map<number, SweptUnit>();
  /** Units that answer as any unit does. The first is the device only if no other is found. */
  private alike: SweptUnit[] = [];
  /** Questions whose unit has not been dealt with, since a Stop or a lost host came between. */
  private readonly unfinished = new Set<Question>();
  private hasEnded = false;
  private faultsInARow = 0;

  constructor(
    pool: ConnectionPool,
    private readonly target: Target,
    private readonly options: SweepOptions
  ) {
    const { units, landmark, ownLandmark, found = [] } = options;
    const own = ownLandmark && { unitId: target.unitId, landmark: ownLandmark };
    const lead = found[0] ? answeredBy(found[0]) : own;
    const landmarks = distinct([landmark, ownLandmark]);
    this.bus = new UnitBus(pool, target, Math.max(...landmarks.map(({ restMs = 0 }) => restMs)));
    this.order = new SweepOrder(this.bus, { units, ownUnit: target.unitId, landmark, lead });
    this.examiner = new Examiner(pool, this.bus, landmarks);
    this.catchAll = new CatchAll(this.bus, this.examiner);
    found.forEach((unit) => this.remember(unit));
  }

  get progress(): SweepProgress {
    const total = this.options.units.length;
    const ignoresUnitId = this.candidates.some((unit) => this.catchAll.matches(unit));
    return { asked: total - this.order.unitsLeft, total, ignoresUnitId, standIn: this.standIn };
  }

  /**
   * Rejects when it is cancelled or the host is lost, and ends early on a host that ignores the
   * unit ID. Another call carries on from there.
   */
  async run(signal?: AbortSignal): Promise<void> {
    await this.askAll(this.hasEnded ? Infinity : Date.now() + ALIKE_SEARCH_MS, signal);
    if (this.standIn) this.list(this.standIn);
    await this.completeListed(signal);
    this.hasEnded = true;
  }

  private async completeListed(signal?: AbortSignal): Promise<void> {
    for (const unit of [...this.listed.values()].filter((each) => !isExamined(each))) {
      const full = await this.examiner.complete(unit, signal);
      if (full.finding === unit.finding && full.target === unit.target) this.remember(full);
      else this.list(full);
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
    const next = (): Question | undefined =>
      [...this.unfinished][0] ?? this.bus.nextRepeat ?? this.order.next();
    do {
      for (let question = next(); question; question = next()) {
        const askedAt = Date.now();
        await this.sweepUnit(question, signal);
        this.order.noteAsked(question);
        this.options.onProgress?.(this.progress);
        const nextEndsAt = Date.now() + (Date.now() - askedAt);
        if (nextEndsAt > alikeUntil && (await this.isOneDevice(signal))) return;
      }
      await this.bus.listen(signal, LEAST_QUEUE_MS + QUEUE_IN_ASKINGS * (Date.now() - startedAt));
    } while (this.bus.nextRepeat);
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
    const answer = await this.ask(question, signal);
    if (!answer || !this.order.isOpen(question.unitId)) return;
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

    this.order.noteAnswered(unit);
    if (isDoubtful) this.alike.push(unit);
    else this.list(unit);
    const differing = this.alike.filter((each) => !this.catchAll.matches(each));
    this.alike = this.alike.filter((each) => !differing.includes(each));
    differing.forEach((each) => this.list(each));
  }

  private remember(unit: SweptUnit): void {
    this.listed.set(unit.target.unitId, unit);
    this.order.noteHit(unit);
  }

  private list(unit: SweptUnit): void {
    this.remember(unit);
    this.options.onFound(unit);
  }

  private async ask(question: Question, signal?: AbortSignal): Promise<UnitAnswer | null> {
    const reply = await this.bus.ask(question, signal);
    this.countFaults(reply.kind === 'failed' ? reply.fault : null);
    return reply.kind === 'answered' ? reply : null;
  }

  /** Another protocol, or a host that another client holds, must not pass for an empty bus. */
  private countFaults(fault: Fault | null): void {
    const isAboutHost = fault?.kind === 'dropped' || fault?.kind === 'bad-reply';
    this.faultsInARow = isAboutHost && !this.bus.hasAnswered ? this.faultsInARow + 1 : 0;
    if (fault && this.faultsInARow >= MAX_FAULTS_IN_A_ROW) throw new ModbusError(fault);
  }
}
