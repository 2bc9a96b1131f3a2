import { memo, type ReactNode } from 'react';
import { openDevice } from '@/hooks/routes';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import type { Device } from '@/types/device.types';
import { roughTimeAgo } from '@/utils/time';
import { HostCard, KIND_ICONS, KIND_TONES } from '../HostCard';

export const SavedDeviceCard = memo(function SavedDeviceCard({
  device,
  now,
}: {
  device: Device;
  now: number;
}): ReactNode {
  return (
    <HostCard
      icon={KIND_ICONS[device.listing.kind]}
      tone={KIND_TONES[device.listing.kind]}
      title={nameOf(device)}
      subtitle={t.common.address(device.connection)}
      badge={t.device.kinds[device.listing.kind]}
      note={t.device.seen(roughTimeAgo(device.lastSeen, now))}
      onPress={() => openDevice(device.id)}
    />
  );
});
