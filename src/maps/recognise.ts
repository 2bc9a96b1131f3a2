import { faultOf, type Fault } from '@/modbus/errors';
import { readAs, type ReadWords } from '@/modbus/tables';
import { refusalOf } from '@/points/refusal';
import type { Identity } from '@/sunspec/identity';
import { FAMILIES, familyOf } from './families';
import { textIn, unlessRefused, type Family } from './family';
import { sizeOfType } from './map-row';

export interface Recognition {
  /** The family's id. */
  map: string;
  identity: Identity;
}

/** Silence, a busy device or a gateway's complaint, none of which says that there is no such register. */
const mayBeLost = (fault: Fault): boolean =>
  fault.kind === 'timeout' || (fault.kind === 'exception' && refusalOf(fault) !== 'stated');

/** Sends each request once, though two families of one maker make it. */
class Replies {
  private readonly replies = new Map<string, Promise<number[]>>();
  private readonly lost = new Set<string>();

  constructor(private readonly ask: ReadWords) {}

  readonly read: ReadWords = (...request) => {
    const key = String(request);
    const reply =
      this.replies.get(key) ??
      this.ask(...request).catch((error: unknown) => {
        if (mayBeLost(faultOf(error))) this.lost.add(key);
        throw error;
      });
    this.replies.set(key, reply);
    return reply;
  };

  /** Lets what went unanswered be asked again, where the device has answered anything else. */
  forgetLost(): boolean {
    if (this.lost.size === 0 || this.lost.size === this.replies.size) return false;
    this.lost.forEach((key) => this.replies.delete(key));
    this.lost.clear();
    return true;
  }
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

/** Tries each built-in map. A device that none fits costs one request for each maker. */
export async function recognise(read: ReadWords): Promise<Recognition | null> {
  const replies = new Replies(read);
  const tryEach = async (): Promise<Recognition | null> => {
    for (const family of FAMILIES) {
      const test = (): Promise<Identity | null> => unlessRefused(family.recognise(replies.read));
      let found = await test();
      // A lost reply must not cost a device its serial number, or let an SDM120 pass for an SDM630.
      if (found && replies.forgetLost()) found = await test();
      if (found) return withFirmware({ map: family.id, identity: found }, read);
    }
    return null;
  };
  return (await tryEach()) ?? (replies.forgetLost() ? tryEach() : null);
}
