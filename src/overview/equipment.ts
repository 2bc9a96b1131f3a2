import type { Device } from '@/types/device.types';
import { MODEL_KINDS } from './model-facts';
import type { PartRole } from './part';

export type Equipment = PartRole | 'weather' | 'combiner' | 'other';

/** What a device is, going by its models, before anything has been read. */
export function equipmentOf({ listing: { models } }: Pick<Device, 'listing'>): Equipment {
  const has = (matches: (id: number) => boolean): boolean => models.some(({ id }) => matches(id));
  const kind = MODEL_KINDS.find(({ ids, use }) => use === 'main' && has((id) => ids.includes(id)));
  if (kind) return kind.role;
  if (has((id) => id >= 401 && id <= 404)) return 'combiner';
  return has((id) => id >= 302 && id <= 308) ? 'weather' : 'other';
}
