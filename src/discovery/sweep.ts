import { faultOf, ModbusError, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import type { FoundDevice } from './checks';
import { identify, type Finding } from './inspect';
import { probe, unitReader } from './probe';
import { UnitBus } from './unit-bus';
import { USUAL_UNITS } from './usual';

/** Units that no maker uses. A host that answers alike on both ignores the unit ID. */
const UNLIKELY_UNITS = [173, 59];
/** How long such a host is searched for a unit that differs. */
const ALIKE_SEARCH_MS = 3500;
/** For a reply from the back of a queue, when nothing has answered by the end. */
const LAST_WAIT_MS = 9000;
/** Installers number a bus in a row, with the odd gap. */
const NEIGHBOUR_REACH = 2;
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

/** `signature` is the same for two units that may be one device. */
type Examined = FoundDevice & { signature: string };

/** Finds every device behind one address. */
export class Sweep {
  private readonly bus: UnitBus;
  private readonly pending: Set<number>;
  private readonly asked = new Set<number>();
  private readonly listed: Examined[] = [];
  /** What the host answers on a unit that has no device: null for no answer, else its signature. */
  private catchAll?: string | null;
  /** The first unlisted unit with that answer. It is the device only if no other is found. */
  private fallback?: Examined;
  private startedAt = 0;
  private faultsInARow = 0;

  constructor(
    private readonly pool: ConnectionPool,
    private readonly target: Target,
    private readonly options: SweepOptions
  ) {
    this.bus = new UnitBus(pool, target, options.base);
    this.pending = new Set(options.units);
  }

  get progress(): SweepProgress {
    const total = this.options.units.length;
    const ignoresUnitId = this.listed.some(({ signature }) => signature === this.catchAll);
    return { asked: total - this.pending.size, total, ignoresUnitId };
  }

  /** Rejects when it is cancelled or the host is lost. Another call carries on from there. */
  async run(signal?: AbortSignal): Promise<void> {
    this.startedAt = Date.now();
    do {
      for (let unitId = this.nextUnit(); unitId !== undefined; unitId = this.nextUnit()) {
        await this.sweepUnit(unitId, signal);
        this.pending.delete(unitId);
        this.options.onProgress?.(this.progress);
      }
      await this.bus.listen(signal, LAST_WAIT_MS);
    } while (this.bus.unitToRepeat !== undefined);
    if (this.fallback && this.listed.length === 0) this.list(this.fallback);
  }

  private nextUnit(): number | undefined {
    const { unitId: ownUnit } = this.target;
    if (this.bus.unitToRepeat !== undefined) return this.bus.unitToRepeat;
    if (this.pending.size === 0 || this.hasSeenEnough) return undefined;
    // Even outside the list, a unit that answers lets the others be asked at a quicker pace.
    const needsPace = this.asked.size > 0 && !this.bus.hasAnswered && !this.bus.isGateway;
    if (needsPace && !this.asked.has(ownUnit)) return ownUnit;

    const likely = [ownUnit, ...USUAL_UNITS];
    const rank = (unitId: number): number => {
      const gap = Math.min(...this.listed.map(({ target }) => Math.abs(target.unitId - unitId)));
      if (gap <= NEIGHBOUR_REACH) return gap;
      return NEIGHBOUR_REACH + 1 + (likely.includes(unitId) ? likely.indexOf(unitId) : Infinity);
    };
    return [...this.pending].reduce((best, unitId) => (rank(unitId) < rank(best) ? unitId : best));
  }

  private get hasSeenEnough(): boolean {
    const isOneDevice = this.listed.every(({ signature }) => signature === this.catchAll);
    // Some gateways answer 04 for an absent unit, and their devices may be on any unit.
    const finding = this.fallback?.finding;
    const isDevice = finding?.kind === 'sunspec' || finding?.isCertain === true;
    return isDevice && isOneDevice && Date.now() - this.startedAt > ALIKE_SEARCH_MS;
  }

  private async sweepUnit(unitId: number, signal?: AbortSignal): Promise<void> {
    const unit = await this.examine(unitId, signal);
    const isWanted = this.options.units.includes(unitId);
    if (!unit || !isWanted || this.listed.some(({ target }) => target.unitId === unitId)) return;

    const isTwin = this.listed.some(({ signature }) => signature === unit.signature);
    // An exception may be no more than the host's way to say "no such unit".
    const isDoubtful = isTwin || unit.finding.kind === 'modbus';
    if (isDoubtful && unit.signature === (await this.findCatchAll(unit, signal)))
      this.fallback ??= unit;
    else this.list(unit);
  }

  private list(unit: Examined): void {
    this.listed.push(unit);
    this.options.onFound({ target: unit.target, finding: unit.finding });
  }

  private async findCatchAll({ target }: Examined, signal?: AbortSignal): Promise<string | null> {
    if (this.catchAll !== undefined) return this.catchAll;
    const signatures = new Set<string | undefined>();
    for (const unitId of UNLIKELY_UNITS) {
      signatures.add((await this.examine(unitId, signal, target.timeoutMs))?.signature);
      if (signatures.has(undefined) || signatures.size > 1) return (this.catchAll = null);
    }
    return (this.catchAll = [...signatures][0] ?? null);
  }

  private async examine(
    unitId: number,
    signal?: AbortSignal,
    minWaitMs?: number
  ): Promise<Examined | null> {
    const reply = await this.bus.ask(unitId, signal, minWaitMs);
    this.asked.add(unitId);
    this.countFaults(reply.kind === 'failed' ? reply.fault : null);
    if (reply.kind === 'failed') return null;

    const { target } = reply;
    return this.pool.run(target, { signal, isBackground: true }, async (client) => {
      const refusals = new Set<string>();
      const read: ReadWords = (address, count) =>
        unitReader(client, unitId)(address, count).catch((error: unknown) => {
          refusals.add(JSON.stringify([address, faultOf(error)]));
          throw error;
        });
      const found = await identify(read, await probe(read));
      // It has just answered, so it is listed even if it says no more.
      const finding: Finding =
        found.kind === 'failed' ? { kind: 'modbus', isCertain: false } : found;
      const traits = finding.kind === 'sunspec' ? finding.identity : [...refusals];
      return { target, finding, signature: JSON.stringify(traits) };
    });
  }

  /** Another protocol, or a host that another client holds, must not pass for an empty bus. */
  private countFaults(fault: Fault | null): void {
    const isAboutHost = fault?.kind === 'dropped' || fault?.kind === 'bad-reply';
    this.faultsInARow = isAboutHost && !this.bus.hasAnswered ? this.faultsInARow + 1 : 0;
    if (fault && this.faultsInARow >= MAX_FAULTS_IN_A_ROW) throw new ModbusError(fault);
  }
}
