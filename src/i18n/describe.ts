import { identityIn } from '@/discovery/identify/inspect';
import type { ScanResult } from '@/discovery/scan/scan-result';
import { isGatewayRefusal, ModbusError } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import { ModelMoved } from '@/sunspec/header';
import { NO_IDENTITY, titleOf } from '@/sunspec/identity';
import { RAW_WORD } from '@/points/slot';
import { ReadUnsettled } from '@/points/fetcher';
import { hexWord } from '@/points/point-types';
import { unitOf } from '@/points/units';
import { symbolsOf } from '@/points/values';
import { NotReady, OtherDevice } from '@/session/errors';
import type { Device } from '@/types/device.types';
import { t } from '.';

export function describeWords(words: readonly number[]): string {
  return words.map((word) => `0x${hexWord(word).toUpperCase()}`).join(' ');
}

/** A value as it stands on screen, with its unit. */
export function describeValue({ slot: { point }, value, words }: PointReading): string {
  if (value.kind === 'not-implemented') return t.common.none;
  if (value.kind !== 'present') return t.model[value.kind];
  if (point === RAW_WORD && words) return describeWords(words);
  const symbols = symbolsOf(point, value.exact);
  if (!symbols) return `${value.shown} ${unitOf(point)}`.trimEnd();
  const names = symbols.map((symbol) =>
    typeof symbol === 'number' ? t.model.bit(symbol) : symbol
  );
  return names.join(', ') || t.model.noFlags;
}

export function describeError(error: unknown): string {
  if (error instanceof ModbusError) return t.problems.fault(error.fault);
  if (error instanceof ModelMoved) return t.model.moved;
  if (error instanceof ReadUnsettled) return t.model.unsettled;
  if (error instanceof OtherDevice) return t.device.otherDevice;
  if (error instanceof NotReady) return t.device.notReady;
  return error instanceof Error ? error.message : String(error);
}

export function describeScanResult(
  { target, inspection }: ScanResult,
  scannedUnit: number,
  saved?: Device
): { kind: string; detail: string } {
  if (inspection.kind === 'failed') {
    const { fault } = inspection;
    if (isGatewayRefusal(fault))
      return { kind: t.device.kinds.modbus, detail: t.scan.noUnit(target.unitId) };
    return { kind: t.explanation.brief(fault), detail: t.problems.fault(fault) };
  }
  if (inspection.kind === 'modbus') {
    const identity = identityIn(inspection) ?? saved?.identity ?? NO_IDENTITY;
    const title = saved?.listing.kind === 'sunspec' ? '' : titleOf(identity);
    return { kind: t.device.kinds.modbus, detail: title || t.device.generic };
  }
  return {
    kind: target.unitId === scannedUnit ? t.device.kinds.sunspec : t.scan.sunspecOn(target.unitId),
    detail: inspection.identity ? titleOf(inspection.identity) : '',
  };
}
