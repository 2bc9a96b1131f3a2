import { identify } from '@/discovery/identify/inspect';
import { askBase, BASES, mayBeTheAddress, probe, USUAL_BASE } from '@/discovery/identify/probe';
import { readMapIdentity, recognise, type Recognition } from '@/maps/recognise';
import { isOwnException, ModbusError } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { ReadLimit } from '@/points/read-limit';
import { ownCommonModel } from '@/sunspec/model-sets';
import { ModelMoved } from '@/sunspec/header';
import { readIdentity, type Identity } from '@/sunspec/identity';
import type { KnownDevice, Listing } from '@/types/device.types';
import { compareIdentities } from './compare';
import { NotReady, OtherDevice } from './errors';
import { recognitionOf } from './recognition';

export interface CheckContext {
  limit: ReadLimit;
  /** Bases at which a generic device gives no answer. Asking there again would cost a timeout. */
  silentBases: Set<number>;
  /** Whether the unit has just answered, so that silence now is no outage. */
  followsReply: boolean;
  isForWrite: boolean;
}

/** One request while the Common model is where it was. Null when the device does not say. */
async function readSunSpecIdentity(
  { models }: Listing,
  read: ReadWords,
  limit: ReadLimit
): Promise<Identity | null> {
  const common = ownCommonModel(models);
  try {
    if (common) return await readIdentity(read, common, limit);
  } catch (error) {
    if (!(error instanceof ModelMoved)) throw error;
  }
  const found = await identify(read, await probe(read));
  if (found.kind === 'failed') throw new ModbusError(found.fault);
  return found.kind === 'sunspec' ? found.identity : null;
}

/** One request while the device is of its family. Null when nothing says who it is. */
async function readRecognisedIdentity(
  saved: Recognition,
  read: ReadWords
): Promise<Identity | null> {
  try {
    const identity = await readMapIdentity(read, saved);
    if (identity) return identity;
  } catch (error) {
    if (!isOwnException(error)) throw error;
  }
  const other = await recognise(read);
  if (other) return other.identity;
  const found = await identify(read, await probe(read));
  return found.kind === 'sunspec' ? found.identity : null;
}

/** A generic device has no identity. All that can be seen is that no SunSpec device took its place. */
async function checkStillGeneric(read: ReadWords, context: CheckContext): Promise<boolean> {
  const { silentBases, followsReply, isForWrite } = context;
  for (const base of isForWrite ? BASES : [USUAL_BASE]) {
    if (silentBases.has(base)) continue;
    const verdict = await askBase(read, base);
    if (verdict.kind === 'sunspec') throw new OtherDevice();
    if (verdict.kind === 'modbus') continue;
    const { fault } = verdict;
    if (!mayBeTheAddress(fault) && fault.kind !== 'dropped') throw new ModbusError(fault);
    if (!followsReply) return false;
    silentBases.add(base);
  }
  return true;
}

/**
 * Throws `OtherDevice` or `NotReady` unless `device` is what answers. False when a generic device
 * was silent, which says nothing until it has answered something else.
 */
export async function checkIdentity(
  device: KnownDevice,
  read: ReadWords,
  context: CheckContext
): Promise<boolean> {
  const recognised = recognitionOf(device);
  if (device.listing.kind === 'modbus' && !recognised) return checkStillGeneric(read, context);
  const found = recognised
    ? await readRecognisedIdentity(recognised, read)
    : await readSunSpecIdentity(device.listing, read, context.limit);
  const likeness = found ? compareIdentities(device.identity, found) : 'unknown';
  if (likeness === 'other') throw new OtherDevice();
  if (likeness === 'unknown') throw new NotReady();
  return true;
}
