import { Share } from 'react-native';

/** Opens the system's share sheet. Android does not say whether the user went on to send. */
export async function shareText(text: string): Promise<'opened' | 'unavailable'> {
  await Share.share({ message: text });
  return 'opened';
}
