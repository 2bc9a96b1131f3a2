import type { ModbusClient } from '@/modbus/client';
import { isGatewayRefusal } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import { identify, type Inspection } from '../identify/inspect';
import { askBase, probe, unitReader, USUAL_BASE } from '../identify/probe';
import { repeatingOnSlowLink } from '../identify/repeating-reader';
import { SUNSPEC_UNITS } from '../usual';

/** A host whose port is open. */
export interface ScanResult {
  target: Target;
  /** Of the first reply, or of the connect where none came. Null for what was learnt afterwards. */
  latencyMs: number | null;
  inspection: Inspection;
}

/** A gateway that has no device on the unit that was asked. */
export const isGateway = ({ inspection }: ScanResult): boolean =>
  inspection.kind === 'failed' && isGatewayRefusal(inspection.fault);

export const speaksModbus = (result: ScanResult): boolean =>
  result.inspection.kind !== 'failed' || isGateway(result);

/** `cut-off`: the host stopped answering half-way. */
export type LookOutcome = 'named' | 'nameless' | 'cut-off';

function outcomeOf(inspection: Inspection): LookOutcome {
  if (inspection.kind === 'sunspec') return inspection.identity ? 'named' : 'cut-off';
  return inspection.kind === 'failed' && inspection.fault.kind === 'connect'
    ? 'cut-off'
    : 'nameless';
}

/** Finds out what is behind an open port. `onResult` is called again whenever more is known. */
export async function examine(
  client: ModbusClient,
  target: Target,
  connectMs: number,
  onResult: (result: ScanResult) => void
): Promise<LookOutcome> {
  let latencyMs: number | undefined;
  let { unitId } = target;
  const report = (inspection: Inspection): void =>
    onResult({ target: { ...target, unitId }, latencyMs: latencyMs ?? connectMs, inspection });

  let askedAt = 0;
  const readerOf = (unit: number): ReadWords => {
    const timedRead: ReadWords = (...range) => {
      askedAt = Date.now();
      return unitReader(client, unit)(...range);
    };
    return repeatingOnSlowLink(timedRead, connectMs, target.timeoutMs);
  };
  let verdict = await probe(readerOf(unitId), () => {
    latencyMs = Date.now() - askedAt;
    report({ kind: 'modbus', isCertain: false });
  });
  if (verdict.kind === 'sunspec') latencyMs ??= Date.now() - askedAt;

  const hasNoUnit = verdict.kind === 'failed' && isGatewayRefusal(verdict.fault);
  if (verdict.kind === 'failed' && hasNoUnit) report(verdict);
  if (verdict.kind === 'modbus' || hasNoUnit) {
    for (const other of SUNSPEC_UNITS.filter((each) => each !== target.unitId)) {
      const answer = await askBase(readerOf(other), USUAL_BASE);
      if (answer.kind !== 'sunspec') continue;
      [verdict, unitId] = [answer, other];
      break;
    }
  }
  if (verdict.kind === 'sunspec') {
    report({ ...verdict, models: [], partial: { kind: 'not-listed' }, identity: null });
  }
  const inspection = await identify(readerOf(unitId), verdict);
  report(inspection);
  return outcomeOf(inspection);
}
