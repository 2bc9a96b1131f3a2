import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';

import { cachedCopyOf } from './cachedFile';
import type { OutgoingFile } from './outgoingFile';

export interface MailDraft {
  recipient: string | null;
  subject: string;
  body: string;
  attachments?: OutgoingFile[];
}

/** After `linked`, some app has taken a `mailto:` link, but it may have had no account to use. */
export type MailOutcome = 'opened' | 'linked' | 'no-account' | 'cannot-attach';

/** Opens a draft in the phone's mail app. `opened` comes when the user is back. */
export async function composeMail(draft: MailDraft): Promise<MailOutcome> {
  const { recipient, subject, body, attachments = [] } = draft;
  // On iOS the composer knows only Apple Mail, and in a browser it drops attachments unsaid.
  if (Platform.OS === 'web' || !(await isAvailableAsync())) {
    if (attachments.length > 0) return 'cannot-attach';
    return Linking.openURL(mailtoLink(draft)).then(
      () => 'linked',
      () => 'no-account'
    );
  }
  await composeAsync({
    recipients: recipient === null ? [] : [recipient],
    subject,
    body,
    // As HTML, the body would lose its line breaks and anything in angle brackets.
    isHtml: false,
    ...(attachments.length > 0 && {
      attachments: await Promise.all(attachments.map(cachedCopyOf)),
    }),
  });
  return 'opened';
}

/** RFC 6068. */
function mailtoLink({ recipient, subject, body }: MailDraft): string {
  const to = encodeURIComponent(recipient ?? '').replace('%40', '@');
  const lines = body.replace(/\r?\n/g, '\r\n');
  return `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`;
}
