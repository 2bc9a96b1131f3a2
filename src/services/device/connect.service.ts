import {
  asFailure,
  inspect,
  type Finding,
  type Inspection,
  type InspectOptions,
} from '@/discovery/inspect';
import { isDenial, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { findDevice, useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import type { ModelRef } from '@/sunspec/definition';
import { ReadLimit } from '@/points/read-limit';
import type { Device } from '@/types/device.types';
import { Cancelled, ignoreCancelled, throwIfCancelled } from '@/utils/async';
import { updateDevice } from './devices.service';
import { identityOf, isSavedAt, mayBeSame, type MatchHints } from './matching';
import { denial, onLocalNetwork, pool, until, withinEpoch } from '../app/network.service';
import { noteDisplaced, noteSilence, presenceOf } from './presence';
import { saveFinding, withFinding } from './saving.service';

/** An inspection, with what is needed to trust and reuse it. */
export interface Visit {
  target: Target;
  inspection: Inspection;
  epoch: number;
  limit: ReadLimit;
}

export type ConnectOutcome =
  { kind: 'connected'; device: Device } | { kind: 'failed'; target: Target; fault: Fault };

/** An attempt that the background or a network change cuts is repeated; offline it is cancelled. */
export async function visit(target: Target, options: InspectOptions): Promise<Visit> {
  const { limit = new ReadLimit() } = options;
  const attempt = async (signal: AbortSignal): Promise<Inspection> => {
    const inspection = await inspect(pool, target, { ...options, signal, limit });
    if (inspection.kind === 'failed' && isDenial(inspection.fault)) throw denial();
    return inspection;
  };
  for (;;) {
    await until(({ isForeground }) => isForeground, options.signal);
    const { online, epoch } = useEnvironment.getState();
    if (!online) throw new Cancelled();
    const inspection = await withinEpoch(options.signal, (signal) =>
      onLocalNetwork(() => attempt(signal), signal).catch(asFailure)
    ).catch(ignoreCancelled);
    throwIfCancelled(options.signal);
    if (inspection) return { target, inspection, epoch, limit };
  }
}

function remember(deviceId: string, finding: Finding, { epoch, limit }: Visit): void {
  if (!identityOf(finding)) return;
  Object.assign(presenceOf(deviceId), {
    limit,
    confirmedIn: epoch,
    isDisplaced: false,
    listedAt: Date.now(),
  });
}

export async function conclude(seen: Visit, hints: MatchHints): Promise<ConnectOutcome> {
  const { target, inspection } = seen;
  if (inspection.kind === 'failed') return { ...inspection, target };
  const device = await saveFinding(target, inspection, hints);
  if (!device) throw new Cancelled();
  remember(device.id, inspection, seen);
  return { kind: 'connected', device };
}

/** A pause that was accepted for this address is used again, since no form asks for it. */
export function withSavedPause(target: Target): Target {
  const saved = useDevices.getState().devices.find((device) => isSavedAt(device, target));
  return { ...target, pauseMs: target.pauseMs || (saved?.connection.pauseMs ?? 0) };
}

/** Inspects `target` and saves what answers. */
export async function connect(
  target: Target,
  options: InspectOptions,
  hints: MatchHints = {}
): Promise<ConnectOutcome> {
  return conclude(await visit(withSavedPause(target), options), hints);
}

export type Refresh =
  | { kind: 'refreshed' }
  | { kind: 'failed'; target: Target; fault: Fault }
  | { kind: 'displaced'; target: Target; finding: Finding };

/**
 * Inspects a saved device again. What another device answers in its place is not stored.
 * `moved` is a model whose header no longer matched: the stored list is void from there on.
 */
export async function refreshDevice(
  id: string,
  signal: AbortSignal,
  moved?: ModelRef
): Promise<Refresh> {
  const device = findDevice(id);
  if (!device) throw new Cancelled();
  const seen = await visit(device.connection, { signal, limit: presenceOf(id).limit });
  const { target, inspection: finding } = seen;
  if (finding.kind !== 'failed' && !mayBeSame(device, finding)) {
    noteDisplaced(id);
    return { kind: 'displaced', target, finding };
  }
  const withoutVoid = (saved: Device): Device =>
    moved
      ? {
          ...saved,
          listing: {
            ...saved.listing,
            models: saved.listing.models.filter(({ address }) => address < moved.address),
            partial: { kind: 'unsettled' },
          },
        }
      : saved;
  if (finding.kind === 'failed') {
    noteSilence(id);
    if (moved) await updateDevice(id, withoutVoid);
    return { ...finding, target };
  }
  await updateDevice(id, (saved) => withFinding(withoutVoid(saved), target, finding));
  remember(id, finding, seen);
  return { kind: 'refreshed' };
}
