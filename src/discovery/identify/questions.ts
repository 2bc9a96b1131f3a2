// The three ways of asking a unit who it is.
import { FAMILIES, familiesBeside } from '@/maps/families';
import { unlessRefused, type Family } from '@/maps/family';
import { readMapIdentity, withFirmware, type Recognition } from '@/maps/recognise';
import { EXCEPTION, faultOf, isException, isOwnException } from '@/modbus/errors';
import { AS_PROBE, type Manner } from '@/modbus/manner';
import { readAs } from '@/modbus/tables';
import { NO_IDENTITY, type Identity } from '@/sunspec/identity';
import { isSameLandmark, landmarkOfFamily, type Landmark } from '../units/landmarks';
import { isFound, type Evidence, type Fingerprint } from './fingerprint';
import { TO_IDENTIFY, type Interview, type Test } from './interview';
import type { UnitLink } from './link';
import { BASES, isMarker, SUNS, USUAL_BASE } from './probe';

const markerAt =
  (base: number): Test<number> =>
  async (read) =>
    isMarker(await read(base, SUNS.length)) ? base : null;

/** Asks once at each of `bases`. */
export function glanceForMarker(interview: Interview, bases = BASES): Promise<Evidence<number>> {
  return interview.search(bases.map(markerAt), false);
}

/**
 * The base that has the marker. `likeliest` goes first: behind a slow gateway, a base that the
 * device ignores makes the next request time out.
 */
export async function findMarker(
  interview: Interview,
  likeliest = USUAL_BASE,
  beforeEach?: () => void
): Promise<Evidence<number>> {
  const tests = [...new Set([likeliest, ...BASES])].map((base): Test<number> => (read) => {
    beforeEach?.();
    // A first try is a guess. A repeat that fails too, and leaves the device undecided, is a failure.
    const counts = interview.timesAskedAt(base) > 0 && !interview.gaveData;
    return markerAt(base)(counts ? readAs(read, TO_IDENTIFY) : read);
  });
  const marker = await interview.search(tests);
  if (isFound(marker) || interview.timesAskedAt(USUAL_BASE) > 1 || !interview.hasAnswered) {
    return marker;
  }
  // An inverter that is waking up can answer zeros or 02 for its marker.
  const again = await glanceForMarker(interview, [USUAL_BASE]);
  return isFound(again) ? again : marker;
}

/** The built-in maps that are worth a request. Beside SunSpec, those are its maker's alone. */
export function familiesFor({ sunspec }: Fingerprint, landmark?: Landmark): readonly Family[] {
  if (isFound(sunspec)) return familiesBeside(sunspec.found.identity ?? NO_IDENTITY);
  // A device that answers only `landmark` costs a timeout for each map before its own.
  const hasLandmark = (family: Family): number => {
    const own = landmarkOfFamily(family);
    return Number(!!own && !!landmark && isSameLandmark(own, landmark));
  };
  return [...FAMILIES].sort((a, b) => hasLandmark(b) - hasLandmark(a));
}

/** A device that no map fits costs one request for each maker. */
export async function findMap(
  interview: Interview,
  families: readonly Family[]
): Promise<Evidence<Recognition>> {
  if (families.length === 0) return 'unasked';
  const map = await interview.search(
    families.map((family): Test<Recognition> => async (read) => {
      const identity = await family.recognise(read);
      return identity && { map: family.id, identity };
    })
  );
  return isFound(map) ? { found: await withFirmware(map.found, interview.probe) } : map;
}

/** The `expected` device with today's firmware, if it is what answers. */
export async function findMapAgain(
  interview: Interview,
  expected: Recognition
): Promise<Evidence<Recognition>> {
  const identity = await unlessRefused(readMapIdentity(interview.read, expected));
  if (!identity || identity.serial !== expected.identity.serial) return 'unasked';
  return { found: await withFirmware({ ...expected, identity }, interview.probe) };
}

export async function readFc43(link: UnitLink, manner?: Manner): Promise<Identity> {
  const { vendor, product, revision } = await link.readIdentification(manner);
  return {
    manufacturer: vendor || null,
    modelName: product || null,
    serial: null,
    firmware: revision || null,
  };
}

/** Asked only once, since some devices hang up on it. */
export async function findFc43(link: UnitLink): Promise<Evidence<Identity>> {
  try {
    return { found: await readFc43(link, AS_PROBE) };
  } catch (error) {
    const fault = faultOf(error);
    const isPassing = isException(fault, EXCEPTION.busy, EXCEPTION.gatewayPath);
    if (isPassing || fault.kind === 'connect') return 'unasked';
    return isOwnException(error) ? 'absent' : 'silent';
  }
}
