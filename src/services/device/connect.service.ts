import {
  asFailure,
  inspect,
  type Inspection,
  type InspectOptions,
} from '@/discovery/identify/inspect';
import { UNASKED } from '@/discovery/identify/fingerprint';
import type { Recognition } from '@/maps/recognise';
import { isDenial, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { ReadLimit } from '@/points/read-limit';
import { recognitionOf } from '@/session/recognition';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { useScanJob } from '@/stores/scan.store';
import { useSweepJob } from '@/stores/sweep.store';
import { Cancelled, ignoreCancelled, throwIfCancelled } from '@/utils/async';
import { denial, onLocalNetwork, pool, until, withinEpoch } from '../app/network.service';
import { landmarkOf } from './landmark';
import { isOnPort, isSavedAt, likenessOf, type MatchHints } from './matching';
import { saveFinding, type Saving } from './saving.service';
import { sessionOf } from './session.service';

export type ConnectOutcome = Saving | { kind: 'failed'; target: Target; fault: Fault };

/** The recognised device that is saved at this address, or that a scan or a sweep has listed there. */
function expectedAt(target: Target): Recognition | undefined {
  const saved = useDevices.getState().devices.filter((device) => isSavedAt(device, target));
  const listed = [
    ...useScanJob.getState().results.map((row) => ({ ...row, finding: row.inspection })),
    ...(useSweepJob.getState().job?.found ?? []),
  ].filter((row) => isSavedAt({ connection: row.target }, target));
  return [
    ...saved.map(recognitionOf),
    ...listed.map(({ finding }) => (finding.kind === 'modbus' ? finding.recognised : null)),
  ].find((each): each is Recognition => !!each);
}

/** Where a sweep has had its answer at this address, or else where the device saved there answers. */
function registersAt(target: Target): { base?: number } & Pick<InspectOptions, 'landmark'> {
  const { found = [] } = useSweepJob.getState().job ?? {};
  const swept = found.find((unit) => isSavedAt({ connection: unit.target }, target));
  if (swept) return { base: swept.traits[0].finding?.base, landmark: swept.traits[0].landmark };
  const saved = useDevices.getState().devices.find((device) => isSavedAt(device, target));
  return saved ? { base: saved.listing.base ?? undefined, landmark: landmarkOf(saved) } : {};
}

/** An attempt that the background or a network change cuts is repeated; offline it is cancelled. */
export async function inspectFromPhone(
  target: Target,
  options: InspectOptions
): Promise<Inspection> {
  const [map, { base, landmark }] = [expectedAt(target), registersAt(target)];
  const known = {
    ...UNASKED,
    ...(map
      ? { map: { found: map } }
      : base !== undefined && { sunspec: { found: { base, identity: null } } }),
  };
  const attempt = async (signal: AbortSignal): Promise<Inspection> => {
    const inspection = await inspect(pool, target, { known, landmark, ...options, signal });
    if (inspection.kind === 'failed' && isDenial(inspection.fault)) throw denial();
    return inspection;
  };
  for (;;) {
    await until(({ isForeground }) => isForeground, options.signal);
    if (!useEnvironment.getState().online) throw new Cancelled();
    const inspection = await withinEpoch(options.signal, (signal) =>
      onLocalNetwork(() => attempt(signal), signal).catch(asFailure)
    ).catch(ignoreCancelled);
    throwIfCancelled(options.signal);
    if (inspection) return inspection;
  }
}

/**
 * Adds what the device saved at this address needs, since no form asks for a pause or a framing.
 * A unit that is not saved gets what its neighbours behind the same gateway or bridge need.
 */
export function withSavedSettings(target: Target): Target {
  const onPort = useDevices.getState().devices.filter((device) => isOnPort(device, target));
  const saved = onPort.find((device) => isSavedAt(device, target)) ?? onPort[0];
  if (!saved) return target;
  const { timeoutMs, pauseMs, framing } = saved.connection;
  return {
    ...target,
    framing,
    timeoutMs: Math.max(target.timeoutMs, timeoutMs),
    pauseMs: Math.max(target.pauseMs, pauseMs),
  };
}

/** Inspects `target` and saves what answers. */
export async function connect(
  target: Target,
  options: InspectOptions,
  hints?: MatchHints
): Promise<ConnectOutcome> {
  const limit = new ReadLimit();
  const inspection = await inspectFromPhone(target, { ...options, limit });
  if (inspection.kind === 'failed') return { ...inspection, target };
  const saving = await saveFinding(target, inspection, hints);
  if (saving.kind === 'connected' && likenessOf(saving.device, inspection) === 'same') {
    sessionOf(saving.device.id).noteConnected(limit, useEnvironment.getState().epoch);
  }
  return saving;
}
