import { EXCEPTION, faultOf, isException, ModbusError, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import type { FoundDevice } from './checks';
import { identify, type Finding } from './inspect';
import { isMarker, probe, unitReader, USUAL_BASE } from './probe';
import { SweepOrder } from './sweep-order';
import { UnitBus, type Question, type UnitAnswer } from './unit-bus';

/** Units that no maker uses. A host that answers alike on both ignores the unit ID. */
const UNLIKELY_UNITS = [233, 59];
/** How long such a host is searched for a unit that differs. */
const ALIKE_SEARCH_MS = 3500;
/** For a reply from the back of a queue, when nothing has answered by the end. */
const LAST_WAIT_MS = 30000;
/** More than the usual units, so that a device which hangs up on a wrong unit is found first. */
const MAX_FAULTS_IN_A_ROW = 16;

export interface SweepProgress {
  asked: number;
  total: number;
  /** The host answers alike on units that cannot all be devices, so those count as one. */
  ignoresUnitId: boolean;
}

export interface SweepOptions {
  units: readonly number[];
  /** The SunSpec base of a device that is known here, since some answer at no other address. */
  base?: number;
  onFound(unit: FoundDevice): void;
  onProgress?(progress: SweepProgress): void;
}

interface Examined extends FoundDevice {
  /** The same for two units that may be one device. */
  signature: string;
  /** It answered nothing but 04 or 06, as some gateways do for an absent unit. */
  onlyFails: boolean;
}

/** Finds every device behind one address. */
export class Sweep {
  private readonly bus: UnitBus;
  private readonly order: SweepOrder;
  private readonly listed: Examined[] = [];
  /** What the host answers on a unit that has no device. Null for no answer. */
  private catchAll?: Examined | null;
  /** The first unlisted unit with that answer. It is the device only if no other is found. */
  private fallback?: Examined;
  private hasEnded = false;
  private faultsInARow = 0;

  constructor(
    private readonly pool: ConnectionPool,
    target: Target,
    private readonly options: SweepOptions
  ) {
    this.bus = new UnitBus(pool, target);
    this.order = new SweepOrder(this.bus, options.units, target.unitId, options.base ?? USUAL_BASE);
  }

  get progress(): SweepProgress {
    const total = this.options.units.length;
    const ignoresUnitId = this.listed.some((unit) => this.isCatchAll(unit));
    return { asked: total - this.order.unitsLeft, total, ignoresUnitId };
  }

  /**
   * Rejects when it is cancelled or the host is lost, and ends early on a host that ignores the
   * unit ID. Another call carries on from there.
   */
  async run(signal?: AbortSignal): Promise<void> {
    const alikeUntil = this.hasEnded ? Infinity : Date.now() + ALIKE_SEARCH_MS;
    const next = (): Question | undefined =>
      this.bus.nextRepeat ??
      (this.isOneDevice && Date.now() > alikeUntil ? undefined : this.order.next());
    do {
      for (let question = next(); question; question = next()) {
        await this.sweepUnit(question, signal);
        this.order.noteAsked(question);
        this.options.onProgress?.(this.progress);
      }
      await this.bus.listen(signal, LAST_WAIT_MS);
    } while (this.bus.nextRepeat);
    if (this.fallback && this.listed.length === 0) this.list(this.fallback);
    this.hasEnded = true;
  }

  private isCatchAll({ signature }: Examined): boolean {
    return signature === this.catchAll?.signature;
  }

  private get isOneDevice(): boolean {
    return this.fallback?.onlyFails === false && this.listed.every((unit) => this.isCatchAll(unit));
  }

  private async sweepUnit(question: Question, signal?: AbortSignal): Promise<void> {
    const { unitId } = question;
    const answer = await this.ask(question, signal);
    const isListed = this.listed.some(({ target }) => target.unitId === unitId);
    if (!answer || isListed || !this.options.units.includes(unitId)) return;
    if (this.catchAll?.onlyFails && answer.fault && isDeviceFailure(answer.fault)) return;

    const unit = await this.examine(question, answer, signal);
    const isTwin = this.listed.some(({ signature }) => signature === unit.signature);
    // An exception may be no more than the host's way to say "no such unit".
    const isDoubtful = isTwin || unit.finding.kind === 'modbus';
    if (isDoubtful && this.catchAll === undefined)
      this.catchAll = await this.findCatchAll(
        { ...question, waitMs: unit.target.timeoutMs },
        signal
      );
    if (isDoubtful && this.isCatchAll(unit)) {
      this.fallback ??= unit;
    } else {
      this.order.noteHit(question);
      this.list(unit);
    }
  }

  private list(unit: Examined): void {
    this.listed.push(unit);
    this.options.onFound({ target: unit.target, finding: unit.finding });
  }

  private async findCatchAll(like: Question, signal?: AbortSignal): Promise<Examined | null> {
    let first: Examined | null = null;
    for (const unitId of UNLIKELY_UNITS) {
      const question = { ...like, unitId };
      const answer = await this.ask(question, signal);
      const unit = answer && (await this.examine(question, answer, signal));
      first ??= unit;
      if (!unit || unit.signature !== first?.signature) return null;
    }
    return first;
  }

  private async ask(question: Question, signal?: AbortSignal): Promise<UnitAnswer | null> {
    const reply = await this.bus.ask(question, signal);
    this.countFaults(reply.kind === 'failed' ? reply.fault : null);
    return reply.kind === 'answered' ? reply : null;
  }

  private examine(
    { address: base }: Question,
    { target, words }: UnitAnswer,
    signal?: AbortSignal
  ): Promise<Examined> {
    return this.pool.run(target, { signal, isBackground: true }, async (client) => {
      const refusals = new Set<string>();
      let gaveData = words !== undefined;
      const read: ReadWords = async (address, count) => {
        try {
          const data = await unitReader(client, target.unitId)(address, count);
          gaveData = true;
          return data;
        } catch (error) {
          refusals.add(JSON.stringify([address, faultOf(error)]));
          throw error;
        }
      };
      const verdict = isMarker(words) ? ({ kind: 'sunspec', base } as const) : await probe(read);
      const found = await identify(read, verdict);
      // It has just answered, so it is listed even if it says no more.
      const finding: Finding =
        found.kind === 'failed' ? { kind: 'modbus', isCertain: false } : found;
      const traits = finding.kind === 'sunspec' ? finding.identity : [...refusals];
      const onlyFails = finding.kind === 'modbus' && !finding.isCertain && !gaveData;
      return { target, finding, signature: JSON.stringify(traits), onlyFails };
    });
  }

  /** Another protocol, or a host that another client holds, must not pass for an empty bus. */
  private countFaults(fault: Fault | null): void {
    const isAboutHost = fault?.kind === 'dropped' || fault?.kind === 'bad-reply';
    this.faultsInARow = isAboutHost && !this.bus.hasAnswered ? this.faultsInARow + 1 : 0;
    if (fault && this.faultsInARow >= MAX_FAULTS_IN_A_ROW) throw new ModbusError(fault);
  }
}

const isDeviceFailure = (fault: Fault): boolean => isException(fault, EXCEPTION.deviceFailure);
