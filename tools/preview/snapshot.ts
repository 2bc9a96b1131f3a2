import { z } from 'zod';
import { SUNS } from '@/discovery/identify/probe';
import { familyOf } from '@/maps/families';
import { writeMapFile } from '@/maps/map-file';
import { bytesToWords } from '@/modbus/requests';
import { TABLES } from '@/modbus/tables';
import { storedRow } from '@/services/library/stored-map';
import { SNAPSHOT_VERSION } from '@/snapshot/snapshot';
import { StandInDevice } from '../stand-in/device';
import { wordsOf } from '../stand-in/image-files';
import { refuseWhen } from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';

export const SNAPSHOT_ENDPOINT = { host: '192.0.2.200', port: 502 };

const END_MARKER = [0xffff, 0];
/** GoodWe's and Sungrow's maps fit only a device whose serial number has the maker's form. */
const STAND_IN_SERIAL = bytesToWords(Buffer.from('00000ETU00000000'));

const word = z.int().min(0).max(0xffff);
const block = z.object({
  start: word,
  words: z.string().regex(/^[\da-f]{1,4}( [\da-f]{1,4})*$/i, 'Expected hex words'),
});
const servable = z.object({
  snapshotVersion: z.literal(SNAPSHOT_VERSION, 'Another release wrote this file').optional(),
  unitId: z.int().min(0).max(0xff),
  base: word.nullish(),
  partial: z.unknown().optional(),
  models: z.array(z.object({ id: word, address: word, length: word })).default([]),
  isAnonymous: z.boolean().default(false),
  map: z.object({ id: z.string() }).nullish(),
  namedValues: z.object({ rows: z.array(storedRow) }).nullish(),
  blocks: z.array(block),
  otherBlocks: z.array(block.extend({ table: z.enum(TABLES) })).default([]),
});

/** Throws an error that names the first thing that is wrong with the text. */
function parseSnapshot(text: string): z.infer<typeof servable> {
  const parsed = servable.safeParse(JSON.parse(text.replace(/^\ufeff/, '')));
  if (parsed.success) return parsed.data;
  throw new Error(z.prettifyError({ issues: parsed.error.issues.slice(0, 1) }));
}

export interface ServedSnapshot {
  device: StandInDevice;
  unitId: number;
  /** The named values as a map to import, since they belong to the phone and not to the device. */
  mapFile: string | null;
}

/** A device that holds a snapshot's words, and refuses writes and what the phone could not read. */
export function deviceFromSnapshot(text: string): ServedSnapshot {
  const { unitId, blocks, otherBlocks, models, base, partial, isAnonymous, map, namedValues } =
    parseSnapshot(text);
  const registers = new RegisterMap();
  // The frame comes from the list, so that one unread model does not hide those after it.
  if (typeof base === 'number') registers.set('holding', base, SUNS);
  for (const { id, address, length } of models) registers.set('holding', address, [id, length]);
  const last = models.at(-1);
  if (last && !partial) registers.set('holding', last.address + 2 + last.length, END_MARKER);

  for (const { start, words } of blocks) registers.set('holding', start, wordsOf(words));
  for (const { table, start, words } of otherBlocks) registers.set(table, start, wordsOf(words));
  const serial = familyOf(map?.id)?.nameplate.find(({ name }) => name === 'Serial number');
  if (isAnonymous && serial?.type.startsWith('string')) {
    registers.set(serial.table, serial.address, STAND_IN_SERIAL);
  }

  const refusesWrites = refuseWhen(({ request }) => request.values !== null, 1);
  return {
    device: new StandInDevice({ [unitId]: registers }, [refusesWrites]),
    unitId,
    mapFile: namedValues ? writeMapFile(namedValues.rows) : null,
  };
}
