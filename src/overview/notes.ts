import type { Figures } from '@/points/roles';
import { inputNumbersOf, numberOf, type Note } from './part';

const OPPOSED_WATTS = 100;
/** An input with nothing connected floats at a few volts. */
const UNUSED_VOLTS = 10;
const IDLE_AMPS = 0.05;
const WORKING_AMPS = 1;

/** One phase of three that flows against the other two. */
export function opposedPhase(values: Figures): Note[] {
  const watts = [1, 2, 3].map((phase) => numberOf(values[`l${phase}-watts`]) ?? 0);
  if (watts.some((each) => Math.abs(each) <= OPPOSED_WATTS)) return [];
  const signs = watts.map(Math.sign);
  const index = signs.findIndex((sign) => signs.filter((other) => other === sign).length === 1);
  return index < 0 ? [] : [{ id: 'phase-opposed', phase: index + 1 }];
}

/** Inputs with voltage and no current, while another one works. */
export function idleInputs(values: Figures): Note[] {
  const all = inputNumbersOf(values).map((input) => ({
    input,
    volts: numberOf(values[`dc${input}-volts`]) ?? 0,
    amps: numberOf(values[`dc${input}-amps`]),
  }));
  const inputs = all
    .filter(
      ({ volts, amps }) => volts >= UNUSED_VOLTS && amps !== null && Math.abs(amps) < IDLE_AMPS
    )
    .map(({ input }) => input);
  const anotherWorks = all.some(({ amps }) => Math.abs(amps ?? 0) > WORKING_AMPS);
  return inputs.length > 0 && anotherWorks ? [{ id: 'input-idle', inputs }] : [];
}
