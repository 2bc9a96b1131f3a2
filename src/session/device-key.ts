import { NAMING_FIELDS } from '@/discovery/identify/compare';
import type { KnownDevice } from '@/types/device.types';

/** Changes when earlier readings may be those of another device: with the address or the identity. */
export function deviceKeyOf({ connection, identity, listing }: KnownDevice): string {
  const { host, port, unitId } = connection;
  const names = NAMING_FIELDS.map((field) => identity[field]);
  return JSON.stringify([host, port, unitId, listing.kind, ...names]);
}
