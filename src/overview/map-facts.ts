import type { Figures, Role, RoleReading } from '@/points/roles';
import type { PartFacts } from './feed';
import { PART_ROLES, type PartRole } from './part';

function ownerOf(role: Role, kind: RoleReading['kind']): PartRole {
  if (role === 'grid-power') return 'meter';
  return role === 'charge' || role.startsWith('battery-') ? 'battery' : kind;
}

/** A hybrid inverter's map also holds its grid meter and its battery. `name` tells maps apart. */
export function mapFacts(name: string, reading: RoleReading): PartFacts[] {
  const { kind, state, batteryState, alarms, hasPairedInputs } = reading;
  const { positiveGrid, positiveBattery } = reading;
  return PART_ROLES.map((role) => {
    const values: Figures = Object.fromEntries(
      Object.entries(reading.values).filter(([each]) => ownerOf(each as Role, kind) === role)
    );
    const isMain = role === kind;
    const saysMore = isMain && (state !== null || alarms.length > 0);
    return {
      key: `${role} ${name}`,
      role,
      title: null,
      provesPart: saysMore || Object.keys(values).length > 0,
      values,
      ...(isMain && { state, alarms, hasPairedInputs, unread: reading.unread }),
      ...(role === 'meter' && { positiveGrid }),
      ...(role === 'battery' && { state: batteryState, positiveBattery }),
    };
  });
}
