import { inputNumbersOf, numberOf, type Part } from '@/overview/part';
import { isLowBeside } from '@/overview/site/peers';
import { t } from '.';
import { describeTables, type FigureText } from './describe-overview';

/** One inverter's side of a comparison. */
export interface InputSide {
  /** Its power, or its current where it gives none. */
  figure: string;
  rest: string;
  /** From 0 to 1, of the strongest input of both inverters. */
  share: number;
  isOld: boolean;
}

export interface InputPair {
  name: string;
  own: InputSide;
  typical: InputSide;
  isLow: boolean;
}

interface Input {
  name: string;
  /** Volts, amps and watts, as far as they are given. */
  cells: FigureText[];
}

function inputOf(part: Part | undefined, number: number): Input | undefined {
  return (part ? describeTables(part) : [])
    .flatMap(({ rows }) => rows)
    .map(({ name, cells }) => ({ name, cells: cells.flatMap((cell) => cell ?? []) }))
    .find(({ cells }) => cells[0]?.role.startsWith(`dc${number}-`));
}

const leadOf = (input: Input | undefined): FigureText | undefined => input?.cells.at(-1);
const sizeOf = (input: Input | undefined): number => numberOf(leadOf(input)?.figure) ?? 0;

/** An inverter's DC inputs, each beside the same input of a peer. */
export function describeInputPairs(own: Part, typical: Part | undefined): InputPair[] {
  const numbers = inputNumbersOf({ ...typical?.values, ...own.values });
  const pairs = numbers.map((number) => [inputOf(own, number), inputOf(typical, number)]);
  const strongest = Math.max(0, ...pairs.flat().map(sizeOf));
  const sideOf = (input: Input | undefined): InputSide => ({
    figure: leadOf(input)?.text ?? t.common.none,
    rest: (input?.cells ?? [])
      .slice(0, -1)
      .map(({ text }) => text)
      .join(' · '),
    share: strongest > 0 ? Math.max(0, sizeOf(input) / strongest) : 0,
    isOld: leadOf(input)?.figure.isOld ?? false,
  });
  return pairs.map(([mine, theirs]) => {
    const sides = { own: sideOf(mine), typical: sideOf(theirs) };
    const areAlike = leadOf(mine)?.role === leadOf(theirs)?.role;
    const areFresh = !sides.own.isOld && !sides.typical.isOld;
    return {
      ...sides,
      name: (mine ?? theirs)?.name ?? '',
      isLow: areAlike && areFresh && isLowBeside(sizeOf(mine), sizeOf(theirs)),
    };
  });
}
