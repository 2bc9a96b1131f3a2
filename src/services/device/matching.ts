import type { Finding } from '@/discovery/inspect';
import type { Endpoint } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import { compareIdentities, type Likeness } from '@/session/compare';
import { NO_IDENTITY } from '@/sunspec/identity';
import type { Device, Listing } from '@/types/device.types';

/** Whether what answered at a saved device's address is that device. */
export function likenessOf({ identity, listing }: Device, finding: Finding): Likeness {
  // An inverter that is waking up answers zeros or an exception for its "SunS" marker.
  if (finding.kind === 'modbus') return listing.kind === 'modbus' ? 'same' : 'unknown';
  // A device that was too busy to answer when it was saved has not been called generic.
  if (listing.kind === 'modbus') return listing.partial ? 'same' : 'other';
  return compareIdentities(identity, finding.identity ?? NO_IDENTITY);
}

export interface MatchHints {
  /** The unit or port was not the user's choice, so a serial number saved on that host counts. */
  anyUnit?: boolean;
  /** A generic device whose SunSpec unit this is. */
  upgrades?: Device;
}

export type Match =
  | { kind: 'new' }
  | { kind: 'same'; saved: Device }
  /** `saved` is at this address, and another identity or none answered. */
  | { kind: 'other' | 'unknown'; saved: Device }
  /** `saved` has this identity, on another host. */
  | { kind: 'moved'; saved: Device };

export function isOnPort({ connection }: Device, { host, port }: Endpoint): boolean {
  return connection.host === host && connection.port === port;
}

export function isSavedAt(device: Device, target: Target): boolean {
  return isOnPort(device, target) && device.connection.unitId === target.unitId;
}

export function matchDevice(
  devices: Device[],
  target: Target,
  finding: Finding,
  hints: MatchHints = {}
): Match {
  const here = devices.filter((device) => isSavedAt(device, target));
  const namesakes = devices.filter(
    (device) =>
      finding.kind === 'sunspec' &&
      device.identity.serial !== null &&
      likenessOf(device, finding) === 'same'
  );
  const isOnHost = ({ connection }: Device): boolean => connection.host === target.host;
  const same =
    here.find((device) => namesakes.includes(device)) ??
    // Only on request, since some gateways give every unit behind them their own serial number.
    (hints.anyUnit ? namesakes.find(isOnHost) : undefined) ??
    here.find((device) => likenessOf(device, finding) === 'same') ??
    hints.upgrades;
  if (same) return { kind: 'same', saved: same };

  const moved = namesakes.find((device) => !isOnHost(device));
  if (moved) return { kind: 'moved', saved: moved };
  const unknown = here.find((device) => likenessOf(device, finding) === 'unknown');
  if (unknown) return { kind: 'unknown', saved: unknown };
  return here[0] ? { kind: 'other', saved: here[0] } : { kind: 'new' };
}

type SunSpecFinding = Extract<Finding, { kind: 'sunspec' }>;

/** A list that may have been cut short gives way to a fuller stored one that begins the same. */
function keepsStoredList(stored: Listing, found: SunSpecFinding): boolean {
  const agrees = found.models.every(({ id, address, length }, index) => {
    const model = stored.models[index];
    return model?.id === id && model.address === address && model.length === length;
  });
  if (stored.base !== found.base || !agrees) return false;
  const isLonger = stored.models.length > found.models.length;
  if (!found.partial) return isLonger && found.endsInZeros === true;
  return isLonger || stored.partial === null || found.partial.kind === 'not-listed';
}

type Facts = Pick<Device, 'identity' | 'listing'>;

/** What a finding says of a device, beside what was stored of the same device. */
export function factsFrom(finding: Finding, saved?: Facts): Facts {
  if (finding.kind === 'modbus') {
    const isSettled = saved?.listing.kind === 'modbus' && saved.listing.partial === null;
    if (isSettled) return { identity: saved.identity, listing: saved.listing };
    const partial = finding.isCertain ? null : ({ kind: 'not-listed' } as const);
    return { identity: NO_IDENTITY, listing: { kind: 'modbus', base: null, models: [], partial } };
  }
  const { kind, base, models, partial } = finding;
  const keepsList = saved !== undefined && keepsStoredList(saved.listing, finding);
  return {
    identity: finding.identity ?? saved?.identity ?? NO_IDENTITY,
    listing: keepsList ? saved.listing : { kind, base, models, partial },
  };
}
