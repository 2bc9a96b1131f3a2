import type { Finding } from '@/discovery/inspect';
import type { Target } from '@/modbus/target';
import { NO_IDENTITY, titleOf, type Identity } from '@/sunspec/identity';
import type { Device, Listing } from '@/types/device.types';

/** Null while a finding does not tell who answered. */
export function identityOf(finding: Finding): Identity | null {
  if (finding.kind === 'sunspec') return finding.identity;
  return finding.isCertain ? NO_IDENTITY : null;
}

/** Whether nothing in a finding says that it comes from another device than `saved`. */
export function mayBeSame(saved: Device, finding: Finding): boolean {
  const identity = identityOf(finding);
  if (!identity) return true;
  if (saved.identity.serial) return saved.identity.serial === identity.serial;
  const wasNeverIdentified = saved.listing.partial !== null && titleOf(saved.identity) === '';
  return (
    wasNeverIdentified ||
    (saved.listing.kind === finding.kind &&
      !identity.serial &&
      titleOf(saved.identity) === titleOf(identity))
  );
}

export interface MatchHints {
  /** The unit or port was not the user's choice, so a serial number saved on that host counts. */
  anyUnit?: boolean;
  /** A generic device whose SunSpec unit this is. */
  upgrades?: Device;
}

export interface Match {
  same?: Device;
  /** The device that is saved at this address, when another one answers there. */
  rival?: Device;
}

export function isSavedAt({ connection }: Device, target: Target): boolean {
  const { host, port, unitId } = connection;
  return host === target.host && port === target.port && unitId === target.unitId;
}

export function matchDevice(
  devices: Device[],
  target: Target,
  finding: Finding,
  hints: MatchHints = {}
): Match {
  const onHost = devices.filter(({ connection }) => connection.host === target.host);
  const here = onHost.filter((device) => isSavedAt(device, target));
  const identity = identityOf(finding);
  const hasSerial = ({ identity: { serial } }: Device): boolean =>
    serial !== null && serial === identity?.serial;
  // Some gateways give every unit behind them their own serial number.
  const isThisOne = (device: Device): boolean =>
    hasSerial(device) && device.identity.modelName === identity?.modelName;
  const same =
    here.find(hasSerial) ??
    (hints.anyUnit ? onHost.find(isThisOne) : undefined) ??
    here.find((device) => mayBeSame(device, finding)) ??
    hints.upgrades;
  return same ? { same } : { rival: here[0] };
}

/** A partial list gives way to a fuller stored one, unless it shows that one to be out of date. */
function betterListing(stored: Listing, found: Listing): Listing {
  const agrees = found.models.every(({ id, address, length }, index) => {
    const model = stored.models[index];
    return model?.id === id && model.address === address && model.length === length;
  });
  const isFuller = stored.partial === null || stored.models.length > found.models.length;
  const saysMore = found.partial?.kind === 'not-listed' && stored.models.length > 0;
  return found.partial && agrees && (isFuller || saysMore) ? stored : found;
}

/** What a finding says of a device, beside what was stored of the same device. */
export function factsFrom(finding: Finding, saved?: Device): Pick<Device, 'identity' | 'listing'> {
  const identity = identityOf(finding);
  if (saved && !identity && (saved.listing.kind === 'sunspec' || finding.kind === 'modbus'))
    return saved;
  if (finding.kind === 'modbus') {
    const partial = identity ? null : ({ kind: 'not-listed' } as const);
    return { identity: NO_IDENTITY, listing: { kind: 'modbus', base: null, models: [], partial } };
  }
  const { kind, base, models, partial } = finding;
  const found = { kind, base, models, partial };
  return {
    identity: identity ?? NO_IDENTITY,
    listing: saved?.listing.base === base ? betterListing(saved.listing, found) : found,
  };
}
