import { t } from '@/i18n';
import { appInfo } from '@/platform/appInfo';
import { composeMail, type MailDraft, type MailOutcome } from '@/platform/mail';
import { useDevices } from '@/stores/devices.store';
import type { Feedback } from '@/stores/drafts.store';
import type { Device } from '@/types/device.types';
import { copyText } from './clipboard.service';

/** Numbers only: a name or any text from a device could hold an address. */
function deviceLine(device: Device, withAddress: boolean): string {
  const models =
    device.listing.kind === 'sunspec'
      ? t.feedback.modelIds(device.listing.models.map(({ id }) => id))
      : t.device.generic;
  return `- ${models}${withAddress ? ` (${t.common.address(device.connection)})` : ''}`;
}

function draftOf({ category, message, withDevices, withAddresses }: Feedback): MailDraft {
  const devices = withDevices ? useDevices.getState().devices : [];
  const paragraphs = [
    message.trim(),
    devices.map((device) => deviceLine(device, withAddresses)).join('\n'),
    `${t.common.appName} ${appInfo.version}, ${appInfo.platform}`,
  ];
  return {
    recipient: appInfo.feedbackRecipient,
    subject: `${t.common.appName}: ${t.feedback.categories[category]}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export function draftFeedback(feedback: Feedback): Promise<MailOutcome> {
  return composeMail(draftOf(feedback));
}

export function copyFeedback(feedback: Feedback): Promise<void> {
  const { subject, body } = draftOf(feedback);
  return copyText(`${subject}\n\n${body}`);
}
