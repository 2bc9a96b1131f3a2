import type { ReactNode } from 'react';
import { useOtherDeviceReview } from '@/hooks/device/useOtherDeviceReview';
import { t } from '@/i18n';
import { Notice } from './Notice';

interface Props {
  deviceId: string;
  /** Reads again, after the user has said that it is the same device, or it has come back. */
  onStay(): void;
  asksAtOnce?: boolean;
}

export function OtherDeviceNotice({ deviceId, onStay, asksAtOnce }: Props): ReactNode {
  const review = useOtherDeviceReview(deviceId, onStay, asksAtOnce);
  return (
    <Notice
      tone="error"
      text={t.device.otherDevice}
      action={{ label: t.device.resolve, onPress: review }}
    />
  );
}
