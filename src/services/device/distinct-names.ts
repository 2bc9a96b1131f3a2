import { t } from '@/i18n';
import type { Device } from '@/types/device.types';
import { groupBy } from '@/utils/group';
import { nameOf } from './devices.service';

const known = new WeakMap<readonly Device[], Map<string, string>>();

/** By device. Those that go by one name have as much of their address added as tells them apart. */
export function distinctNamesOf(devices: readonly Device[]): Map<string, string> {
  const kept = known.get(devices);
  if (kept) return kept;
  const names = new Map<string, string>();
  for (const [name, group] of groupBy(devices, nameOf)) {
    const choices = [
      group.map(() => name),
      group.map(({ connection }) => `${name} · ${connection.host}`),
      group.map(({ connection }) => `${name} · ${t.report.unit(connection.unitId)}`),
    ];
    const chosen =
      choices.find((each) => new Set(each).size === group.length) ??
      group.map(({ connection }) => `${name} · ${t.common.address(connection)}`);
    group.forEach(({ id }, index) => names.set(id, chosen[index] ?? name));
  }
  known.set(devices, names);
  return names;
}
