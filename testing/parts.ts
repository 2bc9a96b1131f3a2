import type { Part } from '@/overview/part';
import type { SiteDevice } from '@/overview/site/site-device';

/** A producing inverter with these figures, unless `more` says otherwise. */
export function partWith(figures: Record<string, number | string>, more: Partial<Part> = {}): Part {
  return {
    key: more.role ?? 'inverter',
    role: 'inverter',
    title: null,
    state: 'producing',
    alarms: [],
    notes: [],
    values: Object.fromEntries(
      Object.entries(figures).map(([role, value]) => [role, { exact: String(value) }])
    ),
    inputNames: {},
    isSinglePhase: false,
    isOld: false,
    ...more,
  };
}

/** Inverters of one make and model, whose IDs count from "1". */
export function plantOf(powers: (number | string)[], figures = {}): SiteDevice[] {
  return powers.map((power, index) => ({
    id: String(index + 1),
    identity: { manufacturer: 'Acme', modelName: 'Field 50' },
    parts: [partWith({ power, ...figures })],
  }));
}
