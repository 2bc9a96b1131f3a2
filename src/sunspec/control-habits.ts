import type { WriteFunction } from '@/types/device.types';
import type { Identity } from './identity';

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

const HABITS: readonly [make: RegExp, ControlHabits][] = [
  [/^fronius\b/i, { pollingProlongsTimer: true, standbyBelow: 10 }],
  // A Sunny Boy reads 0% and enabled while it gives its full power.
  [/^sma\b/i, { writeFunction: 16, sparesSwitch: true, blankPercent: 0 }],
];

export const controlHabitsOf = ({ manufacturer }: Identity): ControlHabits =>
  HABITS.find(([make]) => make.test(manufacturer ?? ''))?.[1] ?? {};
