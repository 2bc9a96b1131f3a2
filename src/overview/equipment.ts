import { familyOf } from '@/maps/families';
import type { Device } from '@/types/device.types';
import { MODEL_KINDS } from './model-kinds';
import type { PartRole } from './part';

export type Equipment = PartRole | 'weather' | 'other';

/** What a device is, going by its models or its map, before anything has been read. */
export function equipmentOf({ listing: { models, map } }: Pick<Device, 'listing'>): Equipment {
  const has = (matches: (id: number) => boolean): boolean => models.some(({ id }) => matches(id));
  const kind = MODEL_KINDS.find(({ ids, use }) => use === 'main' && has((id) => ids.includes(id)));
  const role = kind?.role ?? familyOf(map)?.kind;
  if (role) return role;
  return has((id) => id >= 302 && id <= 308) ? 'weather' : 'other';
}
