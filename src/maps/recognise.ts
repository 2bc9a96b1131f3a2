import { readAs, type ReadWords } from '@/modbus/tables';
import type { Identity } from '@/sunspec/identity';
import { familyOf } from './families';
import { textIn, unlessRefused } from './family';
import { sizeOfType } from './map-row';

export interface Recognition {
  /** The family's id. */
  map: string;
  identity: Identity;
}

/** The firmware's version takes a request of its own, and a device may refuse it. */
export async function withFirmware(found: Recognition, read: ReadWords): Promise<Recognition> {
  const family = familyOf(found.map);
  const row = family?.nameplate.find(({ name }) => name === 'Firmware');
  if (!family || !row) return found;
  const rested = readAs(read, { restMs: family.restMs });
  const words = await unlessRefused(rested(row.address, sizeOfType(row.type), row.table));
  const firmware =
    words && (family.firmwareIn ? family.firmwareIn(words) : textIn(words, 0, words.length));
  return { ...found, identity: { ...found.identity, firmware } };
}

/** Who answers now, in one request. Null when the reply is not of the saved family. */
export async function readMapIdentity(
  read: ReadWords,
  saved: Recognition
): Promise<Identity | null> {
  const family = familyOf(saved.map);
  if (!family) return null;
  const rested = readAs(read, { restMs: family.restMs });
  return family.recheck?.(rested, saved.identity) ?? family.recognise(rested);
}
