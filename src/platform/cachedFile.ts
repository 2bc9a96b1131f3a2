import { File, Paths } from 'expo-file-system';

import { safeFileName, type OutgoingFile } from './outgoingFile';

/** The URI of a copy for another app. That app may read it much later, so the system clears it. */
export async function cachedCopyOf({ name, text }: OutgoingFile): Promise<string> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  await file.write(text);
  return file.uri;
}
