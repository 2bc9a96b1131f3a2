import { rowsIn, type FamilyRow } from './family';

/** Where a family without SunSpec keeps its power limit. */
export interface MapLimit {
  /** The percentage, and then its switch if it has one, whose first state is off and second on. */
  rows: readonly FamilyRow[];
  /** The watts that 100% stands for. */
  fullPower: readonly FamilyRow[];
}

export const MAP_LIMITS: Partial<Record<string, MapLimit>> = {
  'huawei-sun2000': {
    rows: rowsIn('holding', 'high-first', [[40125, 'Power limit', 'int16', 0.1, '%']]),
    fullPower: rowsIn('holding', 'high-first', [[30075, 'Maximum power', 'uint32', 1, 'W']]),
  },
  'sungrow-sg': {
    rows: rowsIn('holding', 'low-first', [
      [5007, 'Power limit', 'uint16', 0.1, '%'],
      [
        5006,
        'Power limit on/off',
        'uint16',
        1,
        '',
        null,
        {
          states: [
            { codes: [0x55], label: 'Disabled' },
            { codes: [0xaa], label: 'Enabled' },
          ],
        },
      ],
    ]),
    fullPower: rowsIn('input', 'low-first', [[5000, 'Rated power', 'uint16', 100, 'W']]),
  },
};
