import { faultOf } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { Identity } from '@/sunspec/identity';
import { sleep } from '@/utils/async';
import { FAMILIES, familyOf } from './families';
import { textIn, unlessRefused, type Family } from './family';
import { sizeOfType } from './map-row';
import { withRests } from './map-source';

export interface Recognition {
  /** The family's id. */
  map: string;
  identity: Identity;
}

/** Sends each request once, though two families of one maker make it. */
class Replies {
  private readonly replies = new Map<string, Promise<number[]>>();
  private readonly timedOut = new Set<string>();

  constructor(private readonly ask: ReadWords) {}

  readonly read: ReadWords = (...request) => {
    const key = String(request);
    const reply =
      this.replies.get(key) ??
      this.ask(...request).catch((error: unknown) => {
        if (faultOf(error).kind === 'timeout') this.timedOut.add(key);
        throw error;
      });
    this.replies.set(key, reply);
    return reply;
  };

  /** Silence from a device that answers other requests may be a packet that the Wi-Fi lost. */
  forgetLost(): boolean {
    if (this.timedOut.size === 0 || this.timedOut.size === this.replies.size) return false;
    this.timedOut.forEach((key) => this.replies.delete(key));
    return true;
  }
}

/** Adds the firmware's version, where that takes a request of its own. */
async function withFirmware(
  family: Family,
  identity: Identity,
  read: ReadWords
): Promise<Recognition> {
  const row = family.nameplate.find(({ name }) => name === 'Firmware');
  if (!row || identity.firmware !== null) return { map: family.id, identity };
  await sleep(family.restMs ?? 0);
  const rested = withRests(read, family.restMs);
  const words = await unlessRefused(rested(row.address, sizeOfType(row.type), row.table));
  const firmware = words && textIn(words, 0, words.length);
  return { map: family.id, identity: { ...identity, firmware } };
}

/** Who answers now, in one request. Null when the reply is not of the saved family. */
export async function readMapIdentity(
  read: ReadWords,
  saved: Recognition
): Promise<Identity | null> {
  const family = familyOf(saved.map);
  if (!family) return null;
  const rested = withRests(read, family.restMs);
  return family.recheck?.(rested, saved.identity) ?? family.recognise(rested);
}

/**
 * Tries each built-in map, that of the `expected` device first. A device that none fits costs one
 * request for each maker.
 */
export async function recognise(
  read: ReadWords,
  expected?: Recognition
): Promise<Recognition | null> {
  const replies = new Replies(read);
  const tryEach = async (): Promise<Recognition | null> => {
    const usual = familyOf(expected?.map);
    if (usual && expected) {
      const found = await unlessRefused(readMapIdentity(replies.read, expected));
      if (found?.serial === expected.identity.serial) return withFirmware(usual, found, read);
    }
    for (const family of FAMILIES) {
      const found = await unlessRefused(family.recognise(replies.read));
      if (found) return withFirmware(family, found, read);
    }
    return null;
  };
  return (await tryEach()) ?? (replies.forgetLost() ? tryEach() : null);
}
