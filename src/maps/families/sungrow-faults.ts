import { alarmWithCode, rowsIn, type FamilyRow } from '../family';

type Run = [first: number, last: number, words: string];

/** String inverters and hybrids share their codes. The first run that holds a code names it. */
const FAULTS: Run[] = [
  [2, 3, 'Grid voltage too high'],
  [4, 5, 'Grid voltage too low'],
  [7, 7, 'AC current too high'],
  [8, 8, 'Frequency too high'],
  [9, 9, 'Frequency too low'],
  [10, 10, 'Grid lost'],
  [12, 12, 'Leakage current too high'],
  [13, 13, 'Grid fault'],
  [14, 15, 'Grid voltage too high'],
  [16, 16, 'Overloaded'],
  [17, 17, 'Uneven grid voltages'],
  [23, 23, 'Strings wrongly connected'],
  [36, 37, 'Too hot'],
  [39, 39, 'Poor insulation'],
  [43, 43, 'Too cold'],
  [47, 47, 'Inputs wrongly set up'],
  [70, 70, 'Fan fault'],
  [71, 72, 'Surge protector fault'],
  [78, 81, 'DC input fault'],
  [87, 87, 'Arc detector fault'],
  [88, 88, 'Arc detected'],
  [106, 106, 'Grounding fault'],
  [220, 227, 'DC input fault'],
  [448, 471, 'String reversed'],
  [514, 514, 'Meter link lost'],
  [532, 547, 'String reversed'],
  [548, 563, 'String fault'],
  [564, 571, 'String reversed'],
  [580, 587, 'String fault'],
  [714, 714, 'Battery link lost'],
  [1500, 1531, 'DC voltage too high'],
];

/** A hybrid's fault words. A bit's code is the base of its half, plus its place in that half. */
const WORDS: [name: string, words: string, lowBase: number, highBase: number][] = [
  ['Alarm word', 'Inverter warning', 70, 500],
  ['Grid faults', 'Grid fault', 2, 100],
  ['System faults 1', 'System fault', 300, 316],
  ['System faults 2', 'System fault', 36, 52],
  ['DC faults', 'Fault on the DC side', 19, 200],
  ['Permanent faults', 'Permanent fault', 401, 417],
  ['Battery converter faults', 'Battery converter fault', 600, 616],
  ['Permanent battery converter faults', 'Permanent battery converter fault', 800, 816],
  ['Battery faults', 'Battery fault', 700, 716],
  ['Battery alarms', 'Battery warning', 900, 916],
  ['BMS alarms 1', 'Battery management warning', 932, 948],
  ['BMS protection', 'Battery protection tripped', 732, 748],
  ['BMS faults 1', 'Battery management fault', 832, 848],
  ['BMS faults 2', 'Battery management fault', 864, 880],
  ['BMS alarms 2', 'Battery management warning', 964, 980],
];

const RUNS = [
  ...FAULTS,
  ...WORDS.flatMap(([, words, ...bases]) => bases.map((base): Run => [base, base + 15, words])),
];

export function sungrowFault(code: number): string {
  const run = RUNS.find(([first, last]) => code >= first && code <= last);
  return alarmWithCode(run?.[2] ?? 'Fault', code);
}

export const SH_FAULT_WORDS: FamilyRow[] = WORDS.flatMap(([name, , lowBase, highBase], index) => {
  const alarmOfBit = (bit: number): string =>
    sungrowFault(bit < 16 ? lowBase + bit : highBase + bit - 16);
  return rowsIn('input', 'low-first', [
    [13049 + 2 * index, name, 'uint32', 1, '', 'alarm', { alarmOfBit }],
  ]);
});
