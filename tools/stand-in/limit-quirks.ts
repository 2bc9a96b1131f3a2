// How inverters take a power limit.
import type { Quirk } from './device';
import type { RegisterMap } from './registers';
import { dataFrame } from './wire';

/** Addresses are of holding registers, and a timer's is that of its low word. */
export interface LimitWiring {
  percent: number;
  /** The raw number that means 100%. */
  full: number;
  switch?: { address: number; on: number; off: number };
  timer?: number;
  /** What replaces the percentage and the switch when the timer runs out, as in model 704. */
  fallback?: { percent: number; switch: number };
  /** As on a Fronius, a new percentage counts only once the switch is written. */
  waitsForSwitch?: boolean;
}

/** Calls `produce` with the share of its full power that the inverter may give. */
export function obeysLimit(
  registers: RegisterMap,
  wiring: LimitWiring,
  produce: (share: number) => void
): Quirk {
  const { percent, full, switch: onOff, timer, fallback, waitsForSwitch } = wiring;
  const word = (address: number): number => registers.get('holding', address)?.[0] ?? 0;
  const isOn = (): boolean => !onOff || word(onOff.address) === onOff.on;
  const obey = (): void => produce(isOn() ? word(percent) / full : 1);
  let expiresAt = Infinity;

  const expire = (): void => {
    expiresAt = Infinity;
    if (fallback) registers.set('holding', percent, [word(fallback.percent)]);
    if (onOff)
      registers.set('holding', onOff.address, [fallback ? word(fallback.switch) : onOff.off]);
    obey();
  };
  const startTimer = (): void => {
    const seconds = timer !== undefined && isOn() ? word(timer) : 0;
    expiresAt = seconds > 0 ? Date.now() + seconds * 1000 : Infinity;
  };

  obey();
  return {
    answer: ({ request: { address, values } }, next) => {
      if (Date.now() >= expiresAt) expire();
      if (!waitsForSwitch) obey();
      const reply = next();
      if (values && [onOff?.address, timer].includes(address)) startTimer();
      if (values && (!waitsForSwitch || address === onOff?.address)) obey();
      return reply;
    },
  };
}

/** Gives these words, by address, whatever was written there, as a Sunny Boy does for its limit. */
export const readsAs = (blanks: Record<number, number>): Quirk => ({
  answer: ({ request, device }, next) => {
    const { functionCode, unitId, address, count } = request;
    const words = functionCode === 3 && device.units[unitId]?.get('holding', address, count);
    if (!words) return next();
    return dataFrame(
      request,
      words.map((word, offset) => blanks[address + offset] ?? word)
    );
  },
});
