import { NO_IDENTITY, type Identity } from '@/sunspec/identity';
import { identityBy, isFound, isUndecided, namedBy, type Fingerprint } from './fingerprint';

/** `unknown` where the device gave too little to tell. */
export type Likeness = 'same' | 'other' | 'unknown';

// Serial numbers can be blank or placeholders, so make and model count too.
export const NAMING_FIELDS = ['manufacturer', 'modelName', 'serial'] as const;

function compareIdentities(saved: Identity, found: Identity): Likeness {
  const known = NAMING_FIELDS.filter((field) => saved[field] !== null);
  if (known.some((field) => found[field] !== null && found[field] !== saved[field])) return 'other';
  // An inverter that is waking up answers zeros for its serial number.
  if (known.some((field) => found[field] === null)) return 'unknown';
  const gainsSerial = known.length > 0 && saved.serial === null && found.serial !== null;
  return gainsSerial ? 'other' : 'same';
}

/** The evidence that named the saved device decides, and is compared only with its own kind. */
export function compare(saved: Fingerprint, found: Fingerprint): Likeness {
  const kind = namedBy(saved);
  const gains = (each: 'sunspec' | 'map'): boolean =>
    isFound<unknown>(found[each]) && !isFound<unknown>(saved[each]);
  // A nameless device may gain a map, since an inverter gives zeros for its nameplate at night.
  if (!kind) return gains('sunspec') && !isUndecided(saved) ? 'other' : 'same';

  const hasNewName = namedBy(found) !== kind && (gains('sunspec') || gains('map'));
  if (!isFound<unknown>(found[kind])) return hasNewName ? 'other' : 'unknown';
  const identity = identityBy(saved) ?? NO_IDENTITY;
  // Only a serial number vouches for a device that has had SunSpec switched on.
  if (hasNewName && identity.serial === null) return 'other';
  return compareIdentities(identity, identityBy(found, kind) ?? NO_IDENTITY);
}
