import { compare } from '@/discovery/identify/compare';
import { isFound, namedBy, type Fingerprint } from '@/discovery/identify/fingerprint';
import { identify } from '@/discovery/identify/identify';
import type { UnitLink } from '@/discovery/identify/link';
import { mayBeTheAddress } from '@/discovery/identify/probe';
import { faultOf, isOwnException } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { ReadLimit } from '@/points/read-limit';
import { ownCommonModel } from '@/sunspec/model-sets';
import type { KnownDevice } from '@/types/device.types';
import { NotReady, OtherDevice } from './errors';

export interface CheckContext {
  limit: ReadLimit;
  /** How a generic device turned down each address. Asking there again would cost a timeout. */
  silences: Map<number, unknown>;
  /** Whether the unit has just answered, so that silence now is no outage. */
  followsReply: boolean;
  /** Another device that was seen at this address, which a generic one's own check cannot see. */
  stranger?: Fingerprint;
}

/** Carries a failure past `identify`, which would go on to the next base. */
class Unanswered extends Error {
  constructor(readonly reason?: unknown) {
    super('unanswered');
  }
}

function sparingTimeouts(read: ReadWords, { silences, followsReply }: CheckContext): ReadWords {
  let isThere = followsReply;
  return async (address, ...rest) => {
    if (silences.has(address)) throw silences.get(address);
    try {
      const words = await read(address, ...rest);
      isThere = true;
      return words;
    } catch (error) {
      isThere ||= isOwnException(error);
      if (isOwnException(error)) throw error;
      const fault = faultOf(error);
      if (!mayBeTheAddress(fault) && fault.kind !== 'dropped') throw new Unanswered(error);
      if (!isThere) throw new Unanswered();
      silences.set(address, error);
      throw error;
    }
  };
}

/**
 * Throws `OtherDevice` or `NotReady` unless `device` is what answers. Null when a generic device
 * was silent, which says nothing until it has answered something else.
 */
export async function checkIdentity(
  { fingerprint, listing }: KnownDevice,
  link: UnitLink,
  context: CheckContext
): Promise<Fingerprint | null> {
  const { limit, stranger } = context;
  const isGeneric = !isFound(fingerprint.sunspec) && !isFound(fingerprint.map);
  const read = isGeneric ? sparingTimeouts(link.read, context) : link.read;
  const common = ownCommonModel(listing.models);
  if (isGeneric && stranger && namedBy(stranger)) {
    const found = await identify(link, { depth: 'confirm', known: stranger }).catch(
      (error: unknown) => void faultOf(error)
    );
    if (found && compare(stranger, found) === 'same') throw new OtherDevice();
  }
  try {
    const options = { depth: 'confirm', known: fingerprint, common, limit } as const;
    const found = await identify({ ...link, read }, options);
    // An undecided device becomes a SunSpec one by being listed, not by being read.
    const likeness = compare({ ...fingerprint, gaveData: true }, found);
    if (likeness === 'same') return found;
    throw likeness === 'other' ? new OtherDevice() : new NotReady();
  } catch (error) {
    if (!(error instanceof Unanswered)) throw error;
    if (error.reason) throw error.reason;
    return null;
  }
}
