import { useMemo } from 'react';
import type { ScanResult } from '@/discovery/scan';
import { SUNSPEC_UNITS } from '@/discovery/usual';
import { isGatewayRefusal } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { isSavedAt, matchDevice, type MatchHints } from '@/services/device/matching';
import { saveFinding } from '@/services/device/saving.service';
import { useDevices } from '@/stores/devices.store';
import { useScanJob } from '@/stores/scan.store';
import type { Device } from '@/types/device.types';
import { settled } from '../connect/askAboutConflict';
import { openDevice, openExplanation, openOutcome } from '../routes';

export type ScanRow = { key: string } & (
  | { type: 'found' | 'mute' | 'refusals'; count: number }
  | { type: 'result'; result: ScanResult }
  | { type: 'refused'; target: Target }
);

const keyOf = ({ host, port }: Target): string => `${host}:${port}`;
const speaksModbus = ({ inspection }: ScanResult): boolean =>
  inspection.kind !== 'failed' || isGatewayRefusal(inspection.fault);

export function useScanRows(showsRefused: boolean): { rows: ScanRow[]; foundCount: number } {
  const results = useScanJob((job) => job.results);
  const refused = useScanJob((job) => job.refused);
  return useMemo(() => {
    const asRow = (result: ScanResult): ScanRow => ({
      type: 'result',
      key: keyOf(result.target),
      result,
    });
    const section = (
      type: 'found' | 'mute' | 'refusals',
      count: number,
      rows: ScanRow[]
    ): ScanRow[] => (count > 0 ? [{ type, key: type, count }, ...rows] : []);
    const found = results.filter(speaksModbus).map(asRow);
    const mute = results.filter((result) => !speaksModbus(result)).map(asRow);
    const listed = showsRefused ? refused : [];
    return {
      foundCount: found.length,
      rows: [
        ...section('found', found.length, found),
        ...section('mute', mute.length, mute),
        ...section(
          'refusals',
          refused.length,
          listed.map((target) => ({ type: 'refused', key: keyOf(target), target }))
        ),
      ],
    };
  }, [results, refused, showsRefused]);
}

/** A device that was saved as generic on the scanned unit is the one that has SunSpec on another. */
function hintsFor(devices: Device[], { host, port, unitId }: Target): MatchHints {
  const scannedUnit = useScanJob.getState().settings?.unitId;
  const isUpgraded = (device: Device): boolean =>
    device.listing.kind === 'modbus' &&
    device.connection.host === host &&
    device.connection.port === port &&
    device.connection.unitId === scannedUnit;
  return { anyUnit: true, upgrades: unitId === scannedUnit ? undefined : devices.find(isUpgraded) };
}

/**
 * The saved device that a generic row may be, on another unit of its host and port. That one is
 * opened as it is: changing its unit would send its writes elsewhere.
 */
function savedOnOtherUnit(
  devices: Device[],
  { target, inspection }: ScanResult
): Device | undefined {
  if (inspection.kind !== 'modbus' || devices.some((saved) => isSavedAt(saved, target))) return;
  // Until the scan has asked a host's SunSpec units, it may yet turn out to be one of those.
  const mayBeIt = ({ listing: { kind }, connection: { unitId } }: Device): boolean =>
    kind === 'modbus' || (!inspection.isCertain && SUNSPEC_UNITS.includes(unitId));
  return devices.find(
    (saved) => isSavedAt(saved, { ...target, unitId: saved.connection.unitId }) && mayBeIt(saved)
  );
}

export function useIsSaved(result: ScanResult): boolean {
  const { target, inspection } = result;
  return useDevices(({ devices }) => {
    if (inspection.kind === 'failed') return false;
    const match = matchDevice(devices, target, inspection, hintsFor(devices, target));
    return match.kind === 'same' || savedOnOtherUnit(devices, result) !== undefined;
  });
}

export async function openScanResult(result: ScanResult): Promise<void> {
  const { target, inspection } = result;
  if (inspection.kind === 'failed') return openExplanation({ target, fault: inspection.fault });
  const { devices } = useDevices.getState();
  const saved = savedOnOtherUnit(devices, result);
  if (saved) return openDevice(saved.id);
  openOutcome(await settled(await saveFinding(target, inspection, hintsFor(devices, target))));
}
