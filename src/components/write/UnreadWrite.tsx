import type { ReactNode } from 'react';
import type { RegisterBrowser } from '@/hooks/device/useRegisterBrowser';
import { openWrite } from '@/hooks/routes';
import { t } from '@/i18n';
import { unreadPoint } from '@/points/range-source';
import { witnessesOf } from '@/services/device/landmark';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';

/** The way to write a register that has no row and no pencil, since the device does not give it. */
export function UnreadWrite({
  device,
  browser,
}: {
  device: Device;
  browser: RegisterBrowser;
}): ReactNode {
  const { range, request, isWithheld } = browser;
  const point =
    isWithheld &&
    range.ok &&
    unreadPoint(range.value, request.format, request.wordOrder, witnessesOf(device));
  if (!point) return null;
  return (
    <Button
      kind="plain"
      icon="edit"
      label={t.write.unread(point.reading.slot.start)}
      onPress={() => openWrite({ ...point, deviceId: device.id, model: null })}
    />
  );
}
