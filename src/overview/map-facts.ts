import type { Figures, Role, RoleReading } from '@/points/roles';
import type { DcInput, PartFacts } from './feed';
import { inputNumbersOf, mainRoleOf, type PartRole } from './part';

function ownerOf(role: Role | 'alarm', kind: RoleReading['kind']): PartRole {
  if (role === 'grid-power' || (kind === 'system' && /^l\d/.test(role))) return 'meter';
  return role === 'charge' || role.startsWith('battery-') ? 'battery' : kind;
}

/** A temperature or an energy alone could be anything's. */
const provesPart = (role: string): boolean => /(power|watts|charge)$/.test(role);

function inputsIn(values: Figures): DcInput[] {
  return Array.from({ length: inputNumbersOf(values).at(-1) ?? 0 }, (_, index) => ({
    volts: values[`dc${index + 1}-volts`],
    amps: values[`dc${index + 1}-amps`],
    watts: values[`dc${index + 1}-watts`],
  }));
}

/** A hybrid inverter's map also holds its grid meter and its battery. */
export function mapFacts(
  reading: RoleReading,
  isBuiltIn: boolean
): Omit<PartFacts, 'key' | 'title'>[] {
  const { kind, state, batteryState, alarms, positiveGrid, positiveBattery } = reading;
  return [...new Set<PartRole>([kind, 'meter', 'battery'])].map((role) => {
    const own = Object.entries(reading.values).filter(
      ([each]) => ownerOf(each as Role, kind) === role
    );
    const values: Figures = Object.fromEntries(own.filter(([each]) => !/^dc\d/.test(each)));
    const unread = reading.unread.filter((each) => ownerOf(each, kind) === role);
    const isMain = role === kind;
    const isKnown =
      (isBuiltIn && role !== 'battery') || unread.includes(mainRoleOf({ role, values }));
    return {
      role,
      provesPart:
        own.some(([each]) => isBuiltIn || provesPart(each)) ||
        (isMain && (isKnown || alarms.length > 0)),
      values,
      unread,
      ...(isMain && { state, alarms, inputs: inputsIn(reading.values), runsAllNight: isBuiltIn }),
      ...(role === 'meter' && { positiveGrid, isAtGrid: !!values['grid-power'] }),
      // SunSpec's storage model is the inverter's view of all its batteries as one.
      ...(role === 'battery' && { state: batteryState, positiveBattery, comesFirst: isBuiltIn }),
    };
  });
}
