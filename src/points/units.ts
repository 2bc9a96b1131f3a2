import type { PointDefinition } from './point';

// `S` is left alone: in model 702, its only use, it is siemens.
const SPELLINGS = new Map<string, string>(
  Object.entries({
    s: ['Secs', 'Sec', 'Tms'],
    ms: ['mSecs'],
    h: ['Tmh'],
    d: ['Tmd'],
    '%': ['Pct'],
    '% VNom': ['VNomPct'],
    '% WMax': ['WMaxPct'],
    '% var': ['VarPct'],
    '% WHRtg': ['%WHRtg'],
    '% WMax/s': ['% WMax/sec'],
    '% WChaMax/s': ['% WChaMax/sec'],
    '% Max/s': ['%Max/Sec'],
    var: ['Var'],
    varh: ['Varh'],
    Wh: ['WH'],
    Ah: ['AH'],
    kAh: ['kAH'],
    '°C': ['C'],
    '°': ['Degrees', 'deg'],
    'W/m²': ['W/m2', 'W/m^2'],
    'm/s': ['mps'],
    hPa: ['HPa'],
    m: ['meters'],
    'V/m': ['Vm'],
    kΩ: ['kO'],
    Ω: ['ohms'],
    '': ['PF', 'cos()', 'SF', 'DeptRef', 'text', 'YYYYMMDD', 'hhmmss', 'hhmmss.sssZ'],
  }).flatMap(([unit, spellings]) => spellings.map((spelling) => [spelling, unit] as const))
);

/** The unit as people write it, or an empty string. */
export function unitOf({ name, units }: PointDefinition): string {
  // Makers disagree on whether a power factor in `Pct` is a fraction or a percentage.
  if (units === null || (units === 'Pct' && name.startsWith('PF'))) return '';
  return SPELLINGS.get(units) ?? units;
}
