import type { FoundDevice } from '@/discovery/checks/checks';
import { namedBy } from '@/discovery/identify/fingerprint';
import {
  asFailure,
  inspect,
  type Finding,
  type Inspection,
  type InspectOptions,
} from '@/discovery/identify/inspect';
import { isDenial, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { ReadLimit } from '@/points/read-limit';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import type { Device } from '@/types/device.types';
import { Cancelled, ignoreCancelled, throwIfCancelled } from '@/utils/async';
import { denial, onLocalNetwork, pool, until, withinEpoch } from '../app/network.service';
import { siteRuntime } from '../site/runtime';
import type { Conflict } from './conflicts';
import { landmarkOf } from './landmark';
import { isOnPort, isSavedAt, likenessOf, type MatchHints } from './matching';
import { recogniseSoon } from './recognition.service';
import { saveAll, saveFinding, type Saving } from './saving.service';
import { sessionOf } from './session.service';

export type ConnectOutcome = Saving | { kind: 'failed'; target: Target; fault: Fault };

/** What to ask where a saved device should answer. */
export function expectationOf(device: Device): InspectOptions {
  const known = namedBy(device.fingerprint) ? device.fingerprint : sessionOf(device.id).stranger;
  return { known, landmark: landmarkOf(device) };
}

/** What to ask at `target`, going by the device that is saved there or that a survey has listed. */
function expectationAt(target: Target, listed?: Finding): InspectOptions {
  const { devices } = useDevices.getState();
  const saved = devices.find((device) => isSavedAt(device, target));
  const own = saved && expectationOf(saved);
  const known = own?.known ?? listed?.fingerprint;
  const landmark = (listed?.kind === 'modbus' && listed.landmark) || own?.landmark;
  // Connect waits for the maps and function 43 only where they can show that a device has moved.
  const mayHaveMoved = devices.some(
    ({ listing, fingerprint }) => listing.kind === 'modbus' && namedBy(fingerprint)
  );
  return { landmark, known, depth: mayHaveMoved && !saved ? 'full' : 'quick' };
}

/** An attempt that the background or a network change cuts is repeated; offline it is cancelled. */
export async function inspectFromPhone(
  target: Target,
  options: InspectOptions
): Promise<Inspection> {
  const site = siteRuntime();
  const attempt = async (signal: AbortSignal): Promise<Inspection> => {
    const inspection = await inspect(pool, target, {
      ...expectationAt(target),
      ...options,
      signal,
    });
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
    throwIfCancelled(site.signal);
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

/**
 * Where the saved device would answer if the one that seems to have moved is only its like: units
 * can share a serial number, and inverters of one model can lack one.
 */
function placeOfLookalike({ saved: { connection, identity }, target }: Conflict): Target | null {
  if (connection.unitId !== target.unitId) return { ...target, unitId: connection.unitId };
  return identity.serial === null || connection.host === target.host ? connection : null;
}

async function saveAfterLookingAround(found: FoundDevice, signal?: AbortSignal): Promise<Saving> {
  const others: FoundDevice[] = [];
  const lookedFor = new Set<string>();
  for (;;) {
    const saving = await saveFinding(found.target, found.finding, others);
    if (saving.kind !== 'conflict' || saving.conflict.kind !== 'moved') return saving;
    const { id, fingerprint: known } = saving.conflict.saved;
    const target = placeOfLookalike(saving.conflict);
    if (!target || lookedFor.has(id)) return saving;
    lookedFor.add(id);
    const finding = await inspectFromPhone(target, { signal, known });
    if (finding.kind !== 'failed') others.push({ target, finding });
  }
}

/** A user who was looking for this device has said all there is to ask by taking the offer. */
function hasOnlyNewPort({ kind, saved, target, neighbours }: Conflict): boolean {
  const isPlainMove = kind === 'moved' && saved.identity.serial !== null && neighbours.length === 0;
  return isPlainMove && isSavedAt(saved, { ...target, port: saved.connection.port });
}

/** Inspects `target` and saves what answers. */
export async function connect(
  target: Target,
  options: InspectOptions,
  { listed, cures }: MatchHints = {}
): Promise<ConnectOutcome> {
  const limit = new ReadLimit();
  const finding = await inspectFromPhone(target, {
    ...expectationAt(target, listed),
    ...options,
    limit,
  });
  if (finding.kind === 'failed') return { ...finding, target };
  let saving = await saveAfterLookingAround({ target, finding }, options.signal);
  if (saving.kind === 'conflict') {
    const { conflict } = saving;
    if (conflict.saved.id !== cures || !hasOnlyNewPort(conflict)) return saving;
    const [device = conflict.saved] = await saveAll([conflict], new Map([[conflict, 'same']]));
    saving = { kind: 'connected', device };
  }
  if (likenessOf(saving.device, finding) === 'same') {
    sessionOf(saving.device.id).noteConnected(limit, useEnvironment.getState().epoch);
    recogniseSoon(saving.device.id);
  }
  return saving;
}
