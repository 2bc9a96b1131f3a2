import { isGateway, speaksModbus, type ScanResult } from '@/discovery/scan/scan-result';
import { SUNSPEC_UNITS } from '@/discovery/usual';
import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { useDevices } from '@/stores/devices.store';
import { addressOrder, updateScanJob, useScanJob } from '@/stores/scan.store';
import type { DatedResult, ScanJob } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';
import type { Device } from '@/types/device.types';
import { isOnPort, isSavedAt, matchDevice, type MatchHints } from '../device/matching';

export interface ResultRow extends ScanResult {
  /** Stays the same while the row follows what is learnt. */
  key: string;
  /** The saved device that the row is. */
  saved?: Device;
  /** How many devices are saved behind a gateway. */
  savedBehind: number;
}

export interface ScanRows {
  found: ResultRow[];
  mute: ResultRow[];
  /** Hosts of which nothing is known but that they refused. */
  refused: Target[];
}

export const keyOf = ({ host, port }: Target): string => `${host}:${port}`;

/** A device that was saved as generic on the scanned unit is the one that has SunSpec on another. */
function hintsFor(devices: Device[], target: Target, scannedUnit: number): MatchHints {
  const isUpgraded = (device: Device): boolean =>
    device.listing.kind === 'modbus' && isSavedAt(device, { ...target, unitId: scannedUnit });
  const upgrades = target.unitId === scannedUnit ? undefined : devices.find(isUpgraded);
  return { anyUnit: true, upgrades };
}

function savedDeviceOf(
  devices: Device[],
  { target, inspection }: ScanResult,
  scannedUnit: number
): Device | undefined {
  if (inspection.kind === 'failed') return;
  const match = matchDevice(devices, target, inspection, hintsFor(devices, target, scannedUnit));
  if (match.kind === 'same') return match.saved;
  if (inspection.kind !== 'modbus' || inspection.recognised || match.kind !== 'new') return;
  // A generic row may be a device that is saved on another unit, and until the scan has asked a
  // host's SunSpec units it may yet turn out to be one of those.
  const mayBeIt = ({ listing, connection }: Device): boolean =>
    listing.kind === 'modbus' ||
    (!inspection.isCertain && SUNSPEC_UNITS.includes(connection.unitId));
  return devices.find((device) => isOnPort(device, target) && mayBeIt(device));
}

function rowOfDevice(key: string, device: Device, latencyMs: number | null): ResultRow {
  const { connection, identity, listing } = device;
  const { base, models, partial } = listing;
  const inspection: ScanResult['inspection'] =
    base === null
      ? { kind: 'modbus', isCertain: partial === null }
      : { kind: 'sunspec', base, models, partial, identity };
  return { key, target: connection, inspection, latencyMs, saved: device, savedBehind: 0 };
}

/** A device that has answered since the scan asked knows better than the scan. */
function rowOfResult(result: DatedResult, onHost: Device[], scannedUnit: number): ResultRow {
  const { target, inspection, latencyMs, at } = result;
  const key = keyOf(target);
  if (isGateway(result)) {
    return { key, ...result, savedBehind: onHost.filter((each) => isOnPort(each, target)).length };
  }
  const saved = savedDeviceOf(onHost, result, scannedUnit);
  const seenSince = onHost.filter(({ lastSeen }) => lastSeen > at);
  const newer =
    seenSince.find((device) => device === saved) ??
    seenSince.find((device) => isSavedAt(device, target)) ??
    (inspection.kind === 'failed' ? seenSince[0] : undefined);
  if (!newer) return { key, ...result, saved, savedBehind: 0 };
  return rowOfDevice(key, newer, inspection.kind === 'failed' ? null : latencyMs);
}

/** A scan's findings, brought up to date with what has been saved since. */
export function scanRowsOf(
  job: Pick<ScanJob, 'results' | 'refused' | 'startedAt'>,
  scannedUnit: number,
  devices: Device[]
): ScanRows {
  const byHost = new Map<string, Device[]>();
  for (const device of devices) {
    const { host } = device.connection;
    byHost.set(host, [...(byHost.get(host) ?? []), device]);
  }
  const listed = new Set(job.results.map(({ target }) => keyOf(target)));
  // A device on another port of the host belongs to that port's row, if it has one.
  const onHost = (target: Target): Device[] =>
    (byHost.get(target.host) ?? []).filter(
      (device) => isOnPort(device, target) || !listed.has(keyOf(device.connection))
    );
  const rows = job.results.map((result) => rowOfResult(result, onHost(result.target), scannedUnit));

  const listedHosts = new Set(job.results.map(({ target }) => target.host));
  const refused: Target[] = [];
  for (const target of job.refused.filter(({ host }) => !listedHosts.has(host))) {
    const device = onHost(target).find(({ lastSeen }) => lastSeen > job.startedAt);
    if (device) rows.push(rowOfDevice(keyOf(target), device, null));
    else refused.push(target);
  }
  rows.sort((a, b) => addressOrder(a.target) - addressOrder(b.target));
  return {
    found: rows.filter(speaksModbus),
    mute: rows.filter((row) => !speaksModbus(row)),
    refused,
  };
}

/** What to hand to `connect` for a row. */
export function connectionFor({ target, inspection, saved }: ResultRow): [Target, MatchHints] {
  // Moving a generic device to the scanned unit would send its writes elsewhere.
  if (saved && inspection.kind === 'modbus') return [saved.connection, {}];
  // A scan's short timeout was chosen for absent hosts, not for this device.
  const timeoutMs = Math.max(target.timeoutMs, useSettings.getState().timeoutMs);
  const scannedUnit = useScanJob.getState().settings?.unitId ?? target.unitId;
  return [{ ...target, timeoutMs }, hintsFor(useDevices.getState().devices, target, scannedUnit)];
}

/** A listed device no longer answered when it was tapped. */
export function noteFailure({ target, fault }: { target: Target; fault: Fault }): void {
  const inspection = { kind: 'failed', fault } as const;
  updateScanJob({ results: [{ target, inspection, latencyMs: null, at: Date.now() }] });
}
