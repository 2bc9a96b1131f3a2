import { File } from 'expo-file-system';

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
