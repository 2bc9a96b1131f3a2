/** A measurement as people read it: `7.58` and `kW`. */
export interface Quantity {
  number: string;
  unit: string;
}

const PREFIXES = ['', 'k', 'M', 'G', 'T'];
const PREFIXED_UNIT = /^([kMG]?)(Wh?|VAh?|varh?)$/;
const DECIMALS: Record<string, number> = { V: 1, A: 2, Hz: 2, '°C': 1, '%': 1 };
/** Beyond these a number is easier to read with an exponent. */
const [TINY, HUGE] = [1e-4, 1e12];

function fixed(value: number, decimals: number): string {
  const size = Math.abs(value);
  const digits =
    size >= HUGE ? size.toExponential(2).replace('+', '') : size.toFixed(Math.min(decimals, 20));
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Four significant digits, for a unit whose usual size is unknown. */
function plain(value: number): string {
  const size = Math.abs(value);
  if (size > 0 && size < TINY) return value.toExponential(2).replace(/^-/, '−');
  const rounded = String(Number(size.toPrecision(4)));
  return fixed(value, rounded.split('.')[1]?.length ?? 0);
}

/**
 * Formats values with one prefix and the same decimals, as a column or a range needs.
 * `resolution` is the decimals that the device gives: 244 V must not become 244.0 V.
 */
export function formatAlike(
  values: readonly number[],
  unit: string,
  resolution = Infinity
): { numbers: string[]; unit: string } {
  const [, prefix, base] = PREFIXED_UNIT.exec(unit) ?? [];
  if (prefix === undefined) {
    const decimals = DECIMALS[unit];
    const format = (value: number): string =>
      decimals === undefined ? plain(value) : fixed(value, Math.min(decimals, resolution));
    return { numbers: values.map(format), unit };
  }

  const inBase = values.map((value) => value * 1000 ** PREFIXES.indexOf(prefix));
  let largest = Math.max(0, ...inBase.map(Math.abs));
  let step = 0;
  // The bounds are where rounding carries over: 999.6 W is 1.00 kW.
  while (largest >= (step === 0 ? 999.5 : 999.95) && step < PREFIXES.length - 1) {
    largest /= 1000;
    step++;
  }
  const hasTenths = largest < 10 && !inBase.every(Number.isInteger);
  const decimals = step === 0 ? Number(hasTenths) : largest < 99.995 ? 2 : 1;
  return {
    numbers: inBase.map((value) => fixed(value / 1000 ** step, decimals)),
    unit: `${PREFIXES[step]}${base}`,
  };
}

export function formatQuantity(value: number, unit: string, resolution?: number): Quantity {
  const formatted = formatAlike([value], unit, resolution);
  return { number: formatted.numbers[0] ?? '', unit: formatted.unit };
}

/** `7.58 kW`, with a space that does not break, or `67%`. */
export function quantityText({ number, unit }: Quantity): string {
  return unit === '' || unit === '%' ? `${number}${unit}` : `${number}\u00a0${unit}`;
}

/** The decimals of a number as it is written. */
export const decimalsOf = (shown: string): number => shown.split('.')[1]?.length ?? 0;
