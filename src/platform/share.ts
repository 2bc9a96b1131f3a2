import { Platform, Share } from 'react-native';

import { cachedCopyOf } from './cachedFile';
import type { OutgoingFile } from './outgoingFile';

/**
 * Opens the system's share sheet, which on Android takes no file. It is not waited for: iOS never
 * answers when the user picks an app and then cancels there.
 */
export async function openShareSheet(
  content: string | OutgoingFile,
  onFailure: (error: unknown) => void
): Promise<'opened' | 'unavailable'> {
  const isText = typeof content === 'string';
  if (!isText && Platform.OS !== 'ios') return 'unavailable';
  Share.share(isText ? { message: content } : { url: await cachedCopyOf(content) }).catch(
    onFailure
  );
  return 'opened';
}
