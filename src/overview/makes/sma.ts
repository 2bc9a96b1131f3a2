import { blocksIn, rowsIn, type RegisterMap, type ValueOf } from '@/maps/family';
import { mapSource } from '@/maps/map-source';
import type { Make } from './make';

/** SMA serves SunSpec this far above the unit of its own registers, which is 3 or more. */
const SUNSPEC_UNIT_OFFSET = 123;
const LOWEST_UNIT = 3;

const difference = (valueOf: ValueOf, more: string, less: string): number =>
  (valueOf(more) ?? NaN) - (valueOf(less) ?? NaN);

const OWN_MAP: RegisterMap = {
  kind: 'inverter',
  positiveGrid: 'import',
  positiveBattery: 'discharging',
  blocks: blocksIn('holding', [30865, 30868], [31393, 31396]),
  rows: rowsIn('holding', 'high-first', [
    [30865, 'Import', 'int32', 1, 'W'],
    [30867, 'Export', 'int32', 1, 'W'],
    [31393, 'Charging', 'uint32', 1, 'W'],
    [31395, 'Discharging', 'uint32', 1, 'W'],
  ]),
  derive: (valueOf) => ({
    'grid-power': difference(valueOf, 'Import', 'Export'),
    'battery-power': difference(valueOf, 'Discharging', 'Charging'),
  }),
};

export const sma: Make = {
  title: /^SMA\b/i,
  // A Sunny Boy's limit reads 0% and enabled while it gives its full power.
  controls: { writeFunction: 16, sparesSwitch: true, blankPercent: 0 },
};

/** Such as the STP10.0-3SE-40 and the SBSE5.0-50. */
export const smaSmartEnergy: Make = {
  ...sma,
  title: /^SMA.* (S(TP|B)[ \d.-]*SE|.*Smart Energy)/i,
  otherUnits: [
    {
      name: 'sma',
      unitIdBeside: (own) =>
        own - SUNSPEC_UNIT_OFFSET >= LOWEST_UNIT ? own - SUNSPEC_UNIT_OFFSET : own,
      find: (read) => read(31393, 4).then(() => mapSource(OWN_MAP)),
      map: OWN_MAP,
    },
  ],
};
