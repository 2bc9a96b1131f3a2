import { SLOT_WAIT_MS, type ModbusClient } from '@/modbus/client';
import { faultOf, isGatewayRefusal, isPortRefusal, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { ignoreCancelled, sleep } from '@/utils/async';
import { identify, type Inspection } from './inspect';
import { askBase, unitReader, probe, USUAL_BASE } from './probe';
import { listHosts, type ScanSettings } from './range';
import { SUNSPEC_UNITS } from './usual';

/** Wi-Fi needs 80 ms for a connect; the rest covers a timer that fires early. */
const QUICK_CONNECT_MS = 82;

/** A host whose port is open. */
export interface ScanResult {
  target: Target;
  /** Of the first reply, or of the connect where none came. */
  latencyMs: number;
  inspection: Inspection;
}

export interface ScanProgress {
  total: number;
  /** Hosts that have had their quick look. */
  glanced: number;
  /** Hosts with a final verdict. */
  probed: number;
}

export interface ScanEvents {
  /** Called again for the same host whenever more is known. */
  onResult(result: ScanResult): void;
  /** The port did not open. */
  onClosed(target: Target, fault: Fault): void;
  onProgress(progress: ScanProgress): void;
}

interface Look {
  target: Target;
  /** Null for the quick look itself. */
  quickLookEndedAt: number | null;
}

export function targetsOf(settings: ScanSettings): Target[] {
  const { port, unitId, timeoutMs } = settings;
  return listHosts(settings).map((host) => ({
    host,
    port,
    unitId,
    timeoutMs,
    pauseMs: 0,
    framing: 'tcp',
  }));
}

async function examine(
  client: ModbusClient,
  target: Target,
  connectMs: number,
  onResult: ScanEvents['onResult']
): Promise<void> {
  let latencyMs: number | undefined;
  const report = (inspection: Inspection, unitId = target.unitId): void =>
    onResult({ target: { ...target, unitId }, latencyMs: latencyMs ?? connectMs, inspection });

  const read = unitReader(client, target.unitId);
  let askedAt = 0;
  const timedRead: typeof read = (address, count) => {
    askedAt = Date.now();
    return read(address, count);
  };
  let verdict = await probe(timedRead, () => {
    latencyMs = Date.now() - askedAt;
    report({ kind: 'modbus', isCertain: false });
  });
  if (verdict.kind === 'sunspec') latencyMs ??= Date.now() - askedAt;

  let { unitId } = target;
  const isGateway = verdict.kind === 'failed' && isGatewayRefusal(verdict.fault);
  if (verdict.kind === 'failed' && isGateway) report(verdict);
  if (verdict.kind === 'modbus' || isGateway) {
    for (const other of SUNSPEC_UNITS.filter((each) => each !== target.unitId)) {
      const answer = await askBase(unitReader(client, other), USUAL_BASE);
      if (answer.kind !== 'sunspec') continue;
      [verdict, unitId] = [answer, other];
      break;
    }
  }
  if (verdict.kind === 'sunspec') {
    report({ ...verdict, models: [], partial: { kind: 'not-listed' }, identity: null }, unitId);
  }
  report(await identify(unitReader(client, unitId), verdict), unitId);
}

/**
 * Looks at every target twice: quickly, so that devices show at once, and then with the full
 * timeout if it stayed silent, which also finds a device whose first packet was lost.
 * Resolves once every socket is closed, on cancellation too.
 */
export async function scan(
  pool: ConnectionPool,
  targets: readonly Target[],
  { concurrency, signal, ...events }: ScanEvents & { concurrency: number; signal?: AbortSignal }
): Promise<void> {
  const progress: ScanProgress = { total: targets.length, glanced: 0, probed: 0 };
  const looks = targets.map((target): Look => ({ target, quickLookEndedAt: null }));
  let next = 0;

  /** The fault, if the port did not open. */
  const visit = (target: Target, connectTimeoutMs: number): Promise<Fault | undefined> => {
    const startedAt = Date.now();
    return pool
      .run(target, { signal, connectTimeoutMs, closeAfter: true }, (client) =>
        examine(client, target, Date.now() - startedAt, events.onResult)
      )
      .then(() => undefined, faultOf);
  };

  const visitAgain = async (
    target: Target,
    quickLookEndedAt: number
  ): Promise<Fault | undefined> => {
    // The connect that the quick look gave up may have taken the device's only slot.
    const slotWaitMs = quickLookEndedAt + SLOT_WAIT_MS - Date.now();
    const fault = await visit(target, target.timeoutMs);
    if (!isPortRefusal(fault) || slotWaitMs <= 0) return fault;
    await sleep(slotWaitMs, signal);
    return visit(target, target.timeoutMs);
  };

  const look = async ({ target, quickLookEndedAt }: Look): Promise<void> => {
    const isQuick = quickLookEndedAt === null;
    const fault = await (isQuick
      ? visit(target, QUICK_CONNECT_MS)
      : visitAgain(target, quickLookEndedAt));
    if (isQuick) progress.glanced++;
    if (fault && isQuick && !isPortRefusal(fault)) {
      looks.push({ target, quickLookEndedAt: Date.now() });
    } else {
      if (fault) events.onClosed(target, fault);
      progress.probed++;
    }
    events.onProgress({ ...progress });
  };

  const work = async (): Promise<void> => {
    for (let job = looks[next]; job; job = looks[next]) {
      next++;
      await look(job);
    }
  };
  await Promise.all(Array.from({ length: concurrency }, () => work().catch(ignoreCancelled)));
}
