import type { Finding } from '@/discovery/identify/inspect';
import type { Endpoint } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import { compareIdentities, type Likeness } from '@/session/compare';
import { NO_IDENTITY, type Identity } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';

/** Who a finding says that the device is. */
export function identityIn(finding: Finding): Identity | null {
  return finding.kind === 'sunspec' ? finding.identity : (finding.recognised?.identity ?? null);
}

function likenessOfRecognised(saved: Identity, finding: Finding): Likeness {
  // A probe that finds no SunSpec says nothing against a map. The session checks before any read.
  if (finding.kind === 'modbus' && finding.recognised === undefined) return 'same';
  const found = identityIn(finding) ?? NO_IDENTITY;
  // SunSpec has been switched on, and it spells the make and model in its own way.
  const keepsSerial = saved.serial !== null && found.serial === saved.serial;
  return finding.kind === 'sunspec' && keepsSerial ? 'same' : compareIdentities(saved, found);
}

/** Whether what answered at a saved device's address is that device. */
export function likenessOf({ identity, listing }: Device, finding: Finding): Likeness {
  if (listing.map) return likenessOfRecognised(identity, finding);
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
  /** `saved` has this identity, at another address. */
  | { kind: 'moved'; saved: Device };

export function isOnPort(
  { connection }: Pick<Device, 'connection'>,
  { host, port }: Endpoint
): boolean {
  return connection.host === host && connection.port === port;
}

export function isSavedAt(device: Pick<Device, 'connection'>, target: Target): boolean {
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
      identityIn(finding) !== null &&
      device.identity.serial !== null &&
      likenessOf(device, finding) === 'same'
  );
  const isOnHost = ({ connection }: Device): boolean => connection.host === target.host;
  const isOnUnit = ({ connection }: Device): boolean => connection.unitId === target.unitId;
  const same =
    here.find((device) => namesakes.includes(device)) ??
    (hints.anyUnit ? namesakes.filter(isOnHost).find(isOnUnit) : undefined) ??
    here.find((device) => likenessOf(device, finding) === 'same') ??
    hints.upgrades;
  if (same) return { kind: 'same', saved: same };

  // Some gateways give every unit behind them their own serial number, so the unit tells them apart.
  const elsewhere = namesakes.filter((device) => hints.anyUnit || !isOnHost(device));
  const moved = elsewhere.find(isOnUnit) ?? (namesakes.length === 1 ? elsewhere[0] : undefined);
  if (moved) return { kind: 'moved', saved: moved };
  const unknown = here.find((device) => likenessOf(device, finding) === 'unknown');
  if (unknown) return { kind: 'unknown', saved: unknown };
  return here[0] ? { kind: 'other', saved: here[0] } : { kind: 'new' };
}

export { factsFrom } from '@/session/facts';
