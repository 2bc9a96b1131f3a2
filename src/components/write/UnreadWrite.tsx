import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { RegisterBrowser } from '@/hooks/device/useRegisterBrowser';
import { openWrite } from '@/hooks/routes';
import { t } from '@/i18n';
import { isOwnException } from '@/modbus/errors';
import { unreadPoint } from '@/points/range-source';
import { Button } from '../Button';

/** The way to write a register that has no row and no pencil, since the device refuses to give it. */
export function UnreadWrite({
  deviceId,
  browser,
}: {
  deviceId: string;
  browser: RegisterBrowser;
}): ReactNode {
  const { poll, range, request } = browser;
  const wasRefused = useStore(poll.store, ({ lastError }) => isOwnException(lastError));
  const point =
    wasRefused && range.ok && unreadPoint(range.value, request.format, request.wordOrder);
  if (!point) return null;
  return (
    <Button
      kind="plain"
      icon="edit"
      label={t.write.unread(point.reading.slot.start)}
      onPress={() => openWrite({ ...point, deviceId, model: null })}
    />
  );
}
