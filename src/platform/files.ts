import { Directory, File } from 'expo-file-system';

import { safeFileName, type OutgoingFile } from './outgoingFile';

export interface PickedFile {
  /** On Android this is the end of the document's address, which can be an opaque id. */
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type: Android's providers often label JSON as text or binary, and a filter would hide it.
  const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  return result;
}

const hasCode = (error: unknown, ...codes: string[]): boolean => codes.includes(Object(error).code);

/** Saves in a folder that the user picks, and never over another file. */
export async function saveFile(outgoing: OutgoingFile): Promise<'saved' | 'cancelled'> {
  let folder: Directory;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) return 'cancelled';
    throw error;
  }
  const file = createIn(folder, outgoing);
  try {
    await file.write(outgoing.text);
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
