import type { ModbusClient } from '@/modbus/client';
import { faultOf, isGatewayRefusal } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import type { Fingerprint } from '../identify/fingerprint';
import { identify } from '../identify/identify';
import { asFailure, findingOf, type Inspection } from '../identify/inspect';
import { unitLink } from '../identify/link';
import { repeatingOnSlowLink } from '../identify/repeating-reader';
import type { Landmark } from '../units/landmarks';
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

interface OpenPort {
  target: Target;
  connectMs: number;
  landmark?: Landmark;
}

/** Finds out what is behind an open port. `onResult` is called again whenever more is known. */
export async function examine(
  client: ModbusClient,
  { target, connectMs, landmark }: OpenPort,
  onResult: (result: ScanResult) => void
): Promise<LookOutcome> {
  let latencyMs: number | undefined;
  // A silence after which no connection opens was the network's, not the device's.
  let wasOutOfReach = false;
  const outcomeOf = (inspection: Inspection): LookOutcome => {
    if (inspection.kind === 'sunspec') return inspection.identity ? 'named' : 'cut-off';
    return wasOutOfReach ? 'cut-off' : 'nameless';
  };
  const ask = async (unitId: number, depth: 'quick' | 'glance'): Promise<ScanResult> => {
    const resultOf = (inspection: Inspection): ScanResult => ({
      target: { ...target, unitId },
      latencyMs: latencyMs ?? connectMs,
      inspection:
        inspection.kind === 'modbus' && landmark ? { ...inspection, landmark } : inspection,
    });
    let askedAt = 0;
    const link = unitLink(client, unitId);
    const timedRead: ReadWords = (...request) => {
      askedAt = Date.now();
      return link.read(...request).catch((error: unknown) => {
        wasOutOfReach ||= faultOf(error).kind === 'connect';
        throw error;
      });
    };
    const onNews = (soFar: Fingerprint): void => {
      latencyMs ??= Date.now() - askedAt;
      onResult(resultOf(findingOf(soFar)));
    };
    const read = repeatingOnSlowLink(timedRead, connectMs, target.timeoutMs);
    return resultOf(
      await identify({ ...link, read }, { depth, landmark, onNews }).then(findingOf, asFailure)
    );
  };

  const own = await ask(target.unitId, 'quick');
  onResult(own);
  if (own.inspection.kind === 'sunspec' || !speaksModbus(own)) return outcomeOf(own.inspection);
  for (const unitId of SUNSPEC_UNITS.filter((each) => each !== target.unitId)) {
    const other = await ask(unitId, 'glance');
    if (other.inspection.kind !== 'sunspec') continue;
    onResult(other);
    return outcomeOf(other.inspection);
  }
  return outcomeOf(own.inspection);
}
