import type { RegisterMap } from '@/maps/family';
import type { ReadWords } from '@/modbus/tables';
import { readingOf, type PointReading } from '@/points/decode';
import type { PointTypeName } from '@/points/point-types';
import type { RoleReading } from '@/points/roles';
import type { PointSource } from '@/points/source';
import type { WriteFunction } from '@/types/device.types';
import type { DcInput } from '../feed';

/**
 * How a DC input stands for the battery. It carries one direction, `either` without a sign, or is
 * `unmeasured`. The last two are ordinary inputs where no battery is fitted.
 */
export type BatteryInput = 'charging' | 'discharging' | 'either' | 'unmeasured';

/** Another unit at a hybrid's address, which holds some of its flow. */
export interface OtherUnit {
  name: string;
  unitIdBeside(ownUnitId: number): number;
  /** What to read there. Null where something else answers. */
  find(read: ReadWords): Promise<PointSource | null>;
  /** What its readings mean. */
  map: RegisterMap;
}

/** How a make's SunSpec controls differ from the standard. */
export interface ControlHabits {
  /** Any Modbus request restarts a revert timer. */
  pollingProlongsTimer?: boolean;
  /** A power limit under this percentage may send the inverter to standby. */
  standbyBelow?: number;
  /** The only function that the power limit is known to take. */
  writeFunction?: WriteFunction;
  /** The limit's switch is a setting in flash, so it is written only where it is not on. */
  sparesSwitch?: boolean;
  /** What the limit's percentage reads as on models where it is write-only. */
  blankPercent?: number;
}

/** What a make's SunSpec models mean beyond the standard. A new one is a file here, and a line in the index. */
export interface Make extends Pick<RoleReading, 'positiveBattery'> {
  /** Matches the device's make and model. */
  title: RegExp;
  /** The reading that the device meant. Model View keeps the one that the standard gives. */
  correct?(reading: PointReading): PointReading;
  /** `number` counts from 1. */
  batteryInputOf?(input: DcInput, number: number): BatteryInput | null;
  /** The inverter's total DC power is solar power plus the battery's discharge. */
  hasBatteryOnDcSide?: boolean;
  /** Without a battery, model 713 gives a charge of 0 and nothing else. */
  listsAbsentBattery?: boolean;
  /** It lists a single-phase model, whatever its phases. */
  listsOnePhase?: boolean;
  /** The meter at the grid has `option` in its Common model, or else has counted both ways. */
  gridMeter?: { positive: RoleReading['positiveGrid']; option?: RegExp };
  /** Asked only where the device lists a storage model. */
  otherUnits?: OtherUnit[];
  controls?: ControlHabits;
}

/** The same words, read as another type of the same size. */
export function retyped(
  { slot, words, sf }: PointReading,
  type: PointTypeName,
  multiplier = '1'
): PointReading {
  return readingOf({ ...slot, point: { ...slot.point, type }, multiplier }, words, sf);
}
