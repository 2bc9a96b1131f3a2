import type { RegisterMap } from '../../stand-in/registers';
import type { RawValues } from '../../stand-in/sunspec-image';

/** One unit's registers, and how they move. */
export interface Equipment {
  registers: RegisterMap;
  /** Brings the registers to the time `seconds`, which is `elapsed` after the previous call. */
  advance(seconds: number, elapsed: number): void;
}

export const PHASES = ['A', 'B', 'C'] as const;

/** Wanders between -1 and 1, on a slow swell with a quicker ripple. */
export function drift(seconds: number, period: number): number {
  const angle = (2 * Math.PI * seconds) / period;
  return 0.8 * Math.sin(angle) + 0.2 * Math.sin(angle * 7.3);
}

export function gridAt(seconds: number): { volts: number[]; hertz: number } {
  return {
    volts: [231.2, 229.8, 230.6].map((volts, phase) => volts + drift(seconds, 47 + 9 * phase)),
    hertz: 50 + 0.03 * drift(seconds, 31),
  };
}

export function rounded(values: Record<string, number>): RawValues {
  return Object.fromEntries(
    Object.entries(values).map(([path, value]) => [path, Math.round(value)])
  );
}

/** An acc32 counter, which rolls over as a real one does. */
export function addEnergy(wattHours: number, watts: number, seconds: number): number {
  return (wattHours + (watts * seconds) / 3600) % 0xffffffff;
}
