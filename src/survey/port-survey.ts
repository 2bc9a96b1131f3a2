import type { FailedAttempt } from '@/discovery/checks/causes';
import type { FoundDevice } from '@/discovery/checks/checks';
import { followUpPort } from '@/discovery/checks/follow-up';
import type { LinkWatch } from '@/discovery/scan/link-watch';
import { isComplete, scan } from '@/discovery/scan/scan';
import type { ScanResult } from '@/discovery/scan/scan-result';
import {
  distinct,
  landmarkOfFamily,
  markerAt,
  MARKERS,
  USUAL_MARKER,
  type Landmark,
} from '@/discovery/units/landmarks';
import type { Question } from '@/discovery/units/question';
import { Sweep } from '@/discovery/units/sweep';
import { ALL_UNITS } from '@/discovery/units/unit-list';
import { ABB_LOGGER_UNIT } from '@/discovery/usual';
import { FAMILIES } from '@/maps/families';
import { faultOf, isGatewayRefusal, ModbusError, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { sleep, throwIfCancelled } from '@/utils/async';
import type { HostDevices } from './host-devices';
import { landmarkOf, outageOf } from './read-found';

/** Where a device of the site was last reached, and what it answers if not the usual marker. */
export interface SavedUnit {
  target: Target;
  landmark?: Landmark;
}

export interface PortContext {
  pool: ConnectionPool;
  link: LinkWatch;
  devices: HostDevices;
  onChange(): void;
}

const EVERY_LANDMARK = distinct([...MARKERS, ...FAMILIES.map(landmarkOfFamily)]);
const MAX_CHECK_RUNS = 2;
/** A host that drops out gets one more try, in case it was restarting. */
const RETRY_AFTER_MS = 3000;

/** None for a device that has been silent at a base, since it is not known at which. */
function surelyAnsweredBy({ target: { unitId }, finding }: FoundDevice): Question | undefined {
  if (finding.kind === 'sunspec') return { unitId, landmark: markerAt(finding.base) };
  return finding.fingerprint.sunspec === 'absent' ? { unitId, landmark: USUAL_MARKER } : undefined;
}

/** One port of a host on its way through the scan, the follow-up checks and the sweep. */
export class PortSurvey {
  /** Why its first question found no device. */
  private fault?: Fault;
  private stage: 'new' | 'scanned' | 'checked' = 'new';
  private sweep?: Sweep;
  private readSignal?: AbortSignal;

  constructor(
    private readonly context: PortContext,
    readonly target: Target,
    private readonly saved: readonly SavedUnit[]
  ) {}

  get failure(): FailedAttempt | undefined {
    return this.fault && { target: this.target, fault: this.fault };
  }

  get speaksModbus(): boolean {
    return this.isGateway || this.context.devices.on(this.target.port).length > 0;
  }

  get isWorthSweeping(): boolean {
    return this.speaksModbus && !this.context.devices.isTwinPort(this.target.port);
  }

  /** None where the host is one device on any unit. */
  get unitsLeft(): readonly number[] {
    if (!this.isWorthSweeping || this.sweep?.hasEnded) return [];
    return this.sweep?.unitsLeft ?? this.units.filter((unitId) => !this.hasDeviceOn(unitId));
  }

  /** Whether units or passes are left that a sweep only offers. */
  get hasMoreToAsk(): boolean {
    const { asked, total, passesLeft, ignoresUnitId } = this.sweep?.progress ?? {};
    return asked !== total || (!!passesLeft && !ignoresUnitId);
  }

  readonly noteResult = ({ target, inspection, latencyMs }: ScanResult): void => {
    this.fault = inspection.kind === 'failed' ? inspection.fault : undefined;
    // A port that opened and then no longer did has not had its question.
    this.stage = this.fault?.kind === 'connect' ? 'new' : 'scanned';
    if (inspection.kind !== 'failed')
      this.context.devices.add({ target, finding: inspection }, latencyMs);
  };

  readonly noteRefused = (): void => {
    this.fault = { kind: 'connect', reason: 'refused' };
    this.stage = 'scanned';
  };

  /** Rejects if the network is lost. */
  async scan(signal?: AbortSignal): Promise<void> {
    if (this.stage !== 'new') return;
    const { pool, link } = this.context;
    const end = await scan(pool, [this.target], {
      concurrency: 1,
      link,
      signal,
      landmarkOf: () => this.saved[0]?.landmark,
      onResult: this.noteResult,
      onRefused: this.noteRefused,
    });
    throwIfCancelled(signal);
    if (!isComplete(end)) throw new ModbusError({ kind: 'connect', reason: 'timeout' });
    // It opened, and was gone before its question.
    if (this.stage === 'new' && this.fault) throw new ModbusError(this.fault);
    this.stage = 'scanned';
  }

  /** Tries other settings on a port that opened and gave no Modbus. */
  async check(signal?: AbortSignal): Promise<void> {
    const { pool, link, devices } = this.context;
    const { failure } = this;
    if (this.stage === 'checked' || this.speaksModbus) return;
    if (!failure || failure.fault.kind === 'connect') return;
    const saved = this.saved.map(({ target }) => target);
    for (let runs = 1; ; runs++) {
      const startedAt = Date.now();
      const { offers, checks, gatewayRefusal } = await followUpPort(pool, failure, saved, signal);
      offers.forEach((offer) => devices.add(offer, null));
      this.fault = gatewayRefusal ?? this.fault;
      throwIfCancelled(signal);
      if (this.speaksModbus) break;
      await pool.release(this.target);
      const holds = await link.holds(signal);
      if (!holds) throw new ModbusError({ kind: 'connect', reason: 'timeout' });
      const wasFair = !link.wasLost(startedAt, Date.now()) && !link.estimate.isSlow;
      const last = checks.at(-1)?.result;
      const closedBy = last?.kind === 'failed' && last.fault.kind === 'connect' && last.fault;
      if (!closedBy && (wasFair || runs === MAX_CHECK_RUNS)) break;
      if (closedBy && runs === MAX_CHECK_RUNS) throw new ModbusError(closedBy);
      if (closedBy) await sleep(RETRY_AFTER_MS, signal);
    }
    this.stage = 'checked';
  }

  read(state: 'reading' | 'unread', signal?: AbortSignal): Promise<void> {
    return this.context.devices.read(this.target.port, state, signal);
  }

  /** Rejects if the bus has failed: a read that it broke off may have used up the sweep's time. */
  async readUnread(signal?: AbortSignal): Promise<void> {
    const all = this.context.devices.on(this.target.port);
    const unread = all.find(({ state }) => state === 'unread');
    if (!unread) return;
    const witness = all.find(({ state }) => state === 'read') ?? unread;
    const fault = await outageOf(this.context.pool, witness, signal);
    if (fault) throw new ModbusError(fault);
    await this.read('unread', signal);
  }

  /** Carries on with the sweep. Each device is read as soon as it answers, however late that is. */
  async search(sweepSignal: AbortSignal, signal?: AbortSignal): Promise<void> {
    this.readSignal = signal;
    await this.read('unread', signal);
    const sweep = (this.sweep ??= this.newSweep());
    let lost: Fault | undefined;
    try {
      await sweep.run(sweepSignal).catch(async (error: unknown) => {
        lost = faultOf(error);
        await sleep(RETRY_AFTER_MS, sweepSignal);
        lost = undefined;
        await sweep.run(sweepSignal);
      });
    } catch (error) {
      throwIfCancelled(signal);
      // Its time may have run out while it was being waited for.
      const fault = lost ?? sweep.outage;
      throw fault ? new ModbusError(fault) : error;
    }
  }

  private get isGateway(): boolean {
    return this.fault !== undefined && isGatewayRefusal(this.fault);
  }

  private get units(): number[] {
    const known = [...this.saved, ...this.context.devices.on(this.target.port)];
    const units = [...ALL_UNITS, ABB_LOGGER_UNIT, ...known.map(({ target }) => target.unitId)];
    return [...new Set(units)].sort((a, b) => a - b);
  }

  private hasDeviceOn(unitId: number): boolean {
    return this.context.devices.on(this.target.port).some(({ target }) => target.unitId === unitId);
  }

  private newSweep(): Sweep {
    const { pool, devices, onChange } = this.context;
    const [first] = devices.on(this.target.port);
    const sweep = new Sweep(pool, first?.target ?? this.target, {
      units: this.units,
      landmark: USUAL_MARKER,
      ownLandmark: first && landmarkOf(first),
      witness: first && surelyAnsweredBy(first),
      isGateway: this.isGateway,
      expected: this.saved.map(({ target, landmark = USUAL_MARKER }) => ({
        unitId: target.unitId,
        landmark,
      })),
      neighbourLandmarks: EVERY_LANDMARK,
      onFound: (unit) => devices.addSwept(unit),
      afterFound: () => this.read('reading', this.readSignal),
      onProgress: () => {
        devices.dropEchoes(this.target.port, (unitId) => sweep.isEcho(unitId));
        onChange();
      },
    });
    return sweep;
  }
}
