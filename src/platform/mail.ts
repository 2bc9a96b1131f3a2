import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

/** Opens a draft in the phone's mail app. On a phone it resolves when the user comes back. */
export async function composeMail(draft: {
  recipient: string | null;
  subject: string;
  body: string;
}): Promise<'opened' | 'no-account'> {
  if (!(await isAvailableAsync())) return 'no-account';
  await composeAsync({
    recipients: draft.recipient === null ? [] : [draft.recipient],
    subject: draft.subject,
    body: draft.body,
    // As HTML, the body would lose its line breaks and anything in angle brackets.
    isHtml: false,
  });
  return 'opened';
}
