import type { ReadWords } from '@/modbus/tables';
import type { Identity } from '@/sunspec/identity';
import { FAMILIES } from './families';
import { textIn, unlessRefused, type Family } from './family';
import { sizeOfType } from './map-row';
import { withRests } from './map-source';

export interface Recognition {
  family: Family;
  identity: Identity;
}

/** Sends each request once, though two families of one maker make it. */
function remembering(read: ReadWords): ReadWords {
  const replies = new Map<string, Promise<number[]>>();
  return (...request) => {
    const reply = replies.get(String(request)) ?? read(...request);
    replies.set(String(request), reply);
    return reply;
  };
}

async function readFirmware(family: Family, read: ReadWords): Promise<string | null> {
  const row = family.nameplate.find(({ name }) => name === 'Firmware');
  if (!row) return null;
  const words = await unlessRefused(read(row.address, sizeOfType(row.type), row.table));
  return words && textIn(words, 0, words.length);
}

/** Tries each built-in map. A device that none fits costs one request for each maker. */
export async function recognise(read: ReadWords): Promise<Recognition | null> {
  const readOnce = remembering(read);
  for (const family of FAMILIES) {
    const found = await unlessRefused(family.recognise(readOnce));
    if (!found) continue;
    const firmware = found.firmware ?? (await readFirmware(family, withRests(read, family.restMs)));
    return { family, identity: { ...found, firmware } };
  }
  return null;
}

/** Who answers now, in one request. Null when the reply is not of this family. */
export function readMapIdentity(
  family: Family,
  read: ReadWords,
  saved: Identity
): Promise<Identity | null> {
  const rested = withRests(read, family.restMs);
  return family.recheck?.(rested, saved) ?? family.recognise(rested);
}
