import type { Identity } from '@/sunspec/identity';
import type { KnownDevice } from '@/types/device.types';

/** `unknown` where the device gave too little to tell. */
export type Likeness = 'same' | 'other' | 'unknown';

// Serial numbers can be blank or placeholders, so make and model count too.
const NAMING_FIELDS = ['manufacturer', 'modelName', 'serial'] as const;

export function compareIdentities(saved: Identity, found: Identity): Likeness {
  const known = NAMING_FIELDS.filter((field) => saved[field] !== null);
  if (known.some((field) => found[field] !== null && found[field] !== saved[field])) return 'other';
  // An inverter that is waking up answers zeros for its serial number.
  if (known.some((field) => found[field] === null)) return 'unknown';
  const gainsSerial = known.length > 0 && saved.serial === null && found.serial !== null;
  return gainsSerial ? 'other' : 'same';
}

/** Changes when earlier readings may be those of another device: with the address or the identity. */
export function deviceKeyOf({ connection, identity, listing }: KnownDevice): string {
  const { host, port, unitId } = connection;
  const names = NAMING_FIELDS.map((field) => identity[field]);
  return JSON.stringify([host, port, unitId, listing.kind, ...names]);
}
