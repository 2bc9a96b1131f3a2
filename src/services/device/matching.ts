import type { FoundDevice } from '@/discovery/checks/checks';
import { compare, type Likeness } from '@/discovery/identify/compare';
import { isFound, namedBy } from '@/discovery/identify/fingerprint';
import { identityIn, type Finding } from '@/discovery/identify/inspect';
import type { Endpoint } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import { namedValuesOf } from '@/stores/maps.store';
import { titleOf } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';

/** Whether what answered is a saved device. */
export function likenessOf(device: Device, finding: Finding): Likeness {
  const saved = device.fingerprint;
  const found = { ...finding.fingerprint, ...(device.isMapOff && { map: saved.map }) };
  // Once the user has named a nameless device or worked with its registers, only the user may say who it is.
  const isInUse =
    device.name !== null || device.lastRequest !== null || namedValuesOf(device.id).length > 0;
  if (!isInUse || namedBy(saved)) return compare(saved, found);
  if (saved.map !== 'unasked' && isFound(found.map)) return 'other';
  return compare({ ...saved, gaveData: true }, found);
}

export interface MatchHints {
  /** What a survey has found at the address. */
  listed?: Finding;
  /** The saved device that the user is looking for on other ports and units of its host. */
  cures?: string;
}

export type Match =
  | { kind: 'new'; saved?: undefined }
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

const isNamed = ({ identity }: Device): boolean =>
  identity.serial !== null || titleOf(identity) !== '';

/** Of the devices saved at one address, the one seen last is asked about unless a name decides. */
function matchByAddress(saved: Device | undefined, finding: Finding): Match {
  if (!saved) return { kind: 'new' };
  const kind = likenessOf(saved, finding);
  const naming = namedBy(saved.fingerprint);
  // A row that has not been asked for its name yet says nothing against it.
  const isUnasked = naming !== undefined && finding.fingerprint[naming] === 'unasked';
  return { kind: kind === 'unknown' && isUnasked ? 'same' : kind, saved };
}

/** What each finding is to `devices`, which has the last seen first. No two are the same saved one. */
export function matchAll(devices: readonly Device[], found: readonly FoundDevice[]): Match[] {
  const serials = found.map(({ finding }) => identityIn(finding)?.serial);
  const matches: (Match | undefined)[] = [];
  let unmatched = devices;
  const matchByName = (
    kind: 'same' | 'moved',
    mayBe: (saved: Device, target: Target, serial?: string | null) => boolean
  ): void =>
    found.forEach(({ target, finding }, index) => {
      const isIt = (saved: Device): boolean =>
        mayBe(saved, target, serials[index]) &&
        isNamed(saved) &&
        likenessOf(saved, finding) === 'same';
      const saved = matches[index] ? undefined : unmatched.find(isIt);
      if (!saved) return;
      matches[index] = { kind, saved };
      unmatched = unmatched.filter((each) => each !== saved);
    });
  // Some gateways give every unit behind them their own serial number, so the unit tells them apart.
  const isUnique = (serial: string): boolean =>
    serials.filter((each) => each === serial).length === 1 &&
    devices.filter(({ identity }) => identity.serial === serial).length === 1;

  matchByName('same', isSavedAt);
  matchByName('moved', ({ connection }, { unitId }) => connection.unitId === unitId);
  matchByName(
    'moved',
    ({ identity }, _, serial) => !!serial && identity.serial === serial && isUnique(serial)
  );
  return found.map(
    ({ target, finding }, index) =>
      matches[index] ??
      matchByAddress(
        unmatched.find((saved) => isSavedAt(saved, target)),
        finding
      )
  );
}

/** The saved device that each finding is, at that address or an earlier one. */
export function savedAs(
  devices: readonly Device[],
  found: readonly FoundDevice[]
): (Device | undefined)[] {
  return matchAll(devices, found).map(({ kind, saved }) =>
    kind === 'same' || kind === 'moved' ? saved : undefined
  );
}

/** As `likenessOf`, but a nameless device does not take the name of one of `others`. */
export function likenessAmong(
  others: readonly Device[],
  device: Device,
  finding: Finding
): Likeness {
  const [owner = device] = savedAs([device, ...others], [{ target: device.connection, finding }]);
  return owner === device ? likenessOf(device, finding) : 'other';
}

/** The other units of a host that has a new address, where nothing is saved in their new place. */
export function neighboursOf(devices: readonly Device[], from: Target, to: Target): Device[] {
  if (isOnPort({ connection: from }, to) || from.unitId !== to.unitId) return [];
  const isFree = (unitId: number): boolean =>
    unitId !== to.unitId && !devices.some((device) => isSavedAt(device, { ...to, unitId }));
  return devices.filter((device) => isOnPort(device, from) && isFree(device.connection.unitId));
}
