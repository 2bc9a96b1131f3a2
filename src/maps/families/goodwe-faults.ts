import type { FamilyRow } from '../family';

type Wording = Pick<FamilyRow, 'alarmOfBit'>;

/** GoodWe has no codes. Its documents go by the bit. */
function byBit(kind: string, words: Record<number, string>, firstBit = 0): Wording {
  return {
    alarmOfBit(place) {
      const bit = firstBit + place;
      return words[bit]
        ? `${words[bit]} (${kind.toLowerCase()} bit ${bit})`
        : `${kind} (bit ${bit})`;
    },
  };
}

/** For 32 bits in two registers that lie apart. */
const inHalves = (
  kind: string,
  words: Record<number, string>
): Record<'low' | 'high', Wording> => ({
  low: byBit(kind, words),
  high: byBit(kind, words, 16),
});

export const INVERTER_FAULTS = byBit('Fault', {
  0: 'Leakage sensor failed its test',
  1: 'Current sensor failed its test',
  6: 'Leakage sensor fault',
  7: 'Relay fault',
  8: 'Current sensor fault',
  9: 'Grid lost',
  10: 'Leakage current too high',
  11: 'DC bus voltage too high',
  12: 'Inner fan fault',
  13: 'Too hot',
  14: 'Grid phase fault',
  15: 'String voltage too high',
  16: 'Outer fan fault',
  17: 'Grid voltage out of range',
  18: 'Poor insulation',
  19: 'Too much DC in the output',
  20: 'Backup output overloaded',
  25: 'Relay failed its test',
  27: 'Phase angle fault',
  28: 'Internal link fault',
  29: 'Frequency out of range',
  30: 'Memory fault',
  31: 'Internal link fault',
});

const BATTERY_LIMITS = {
  0: 'Voltage too high',
  1: 'Voltage too low',
  2: 'Cells too hot',
  3: 'Cells too cold',
  4: 'Charging current too high',
  5: 'Discharging current too high',
};

export const BATTERY_FAULTS = inHalves('Battery fault', {
  ...BATTERY_LIMITS,
  6: 'Precharge failed',
  7: 'DC bus failed',
  8: 'Circuit open',
  9: 'Locked',
  10: 'Discharge circuit failed',
  11: 'Charge circuit failed',
  12: 'Link lost',
  13: 'Cells too hot',
  14: 'Voltage too low',
  15: 'Voltage too high',
});

export const BATTERY_WARNINGS = inHalves('Battery warning', {
  ...BATTERY_LIMITS,
  6: 'Link lost',
  7: 'Restarted',
  8: 'Uneven cells',
  9: 'Too cold',
  10: 'Too cold',
  11: 'Too hot',
});
