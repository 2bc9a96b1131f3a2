import { Directory, File, Paths } from 'expo-file-system';

import { LIST_LIMITS } from '@/maps/lists/list';
import { safeFileName, type OutgoingFile } from './outgoingFile';

/** No import takes a larger file, so its name does not matter. */
const MAX_COPIED_BYTES = LIST_LIMITS.bytes;

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

const hasCode = (error: unknown, ...codes: string[]): boolean => codes.includes(Object(error).code);

function nullIfCancelled(error: unknown): null {
  if (hasCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) return null;
  throw error;
}

/** An Android document's address ends in an ID, such as "msf:1234". A copy gets the real name. */
async function nameOf(file: File): Promise<string> {
  if (!file.uri.startsWith('content:') || file.size > MAX_COPIED_BYTES) return file.name;
  const folder = new Directory(Paths.cache, 'picked');
  folder.create({ overwrite: true });
  try {
    await file.copy(folder);
    return folder.list()[0]?.name ?? file.name;
  } finally {
    folder.delete();
  }
}

/** Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type: Android's providers often label JSON as text or binary, and a filter would hide it.
  // The native side takes a list, which this overload hands on although it is typed as one text.
  const anyType = ['*/*'] as unknown as string;
  // The newer overload, with options, reports every failure as a cancellation.
  const [file] = [await File.pickFileAsync(undefined, anyType).catch(nullIfCancelled)].flat();
  return file ? { name: await nameOf(file), size: file.size, bytes: () => file.bytes() } : null;
}

/** Saves in a folder that the user picks, and never over another file. */
export async function saveFile(outgoing: OutgoingFile): Promise<'saved' | 'cancelled'> {
  const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
  if (!folder) return 'cancelled';
  const file = createIn(folder, outgoing);
  try {
    await file.write(outgoing.text, { encoding: outgoing.encoding ?? 'utf8' });
  } catch (error) {
    file.delete();
    throw error;
  }
  return 'saved';
}

/** Android numbers a name that is taken, and iOS refuses it. */
function createIn(folder: Directory, { name, mimeType }: OutgoingFile): File {
  for (let copy = 1; ; copy++) {
    try {
      return folder.createFile(safeFileName(name, copy), mimeType);
    } catch (error) {
      if (!hasCode(error, 'ERR_FILE_ALREADY_EXISTS')) throw error;
    }
  }
}
