import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openDevice } from '@/hooks/routes';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import { earlierEntryOf, moveEntry } from '@/services/device/recognition.service';
import { useDevices } from '@/stores/devices.store';
import { confirm } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Notice } from '../Notice';

async function moveAfterAsking(earlier: Device, later: Device): Promise<void> {
  const { moved } = t.conflict;
  if (!(await confirm(moved.title(nameOf(earlier)), t.maps.twin.body, moved.move))) return;
  router.dismissAll();
  await moveEntry(earlier, later);
  openDevice(earlier.id);
}

/** A device is recognised after it is saved, so one that has a new address is saved twice. */
export function TwinNotice({ device }: { device: Device }): ReactNode {
  const earlier = useDevices(({ devices }) => earlierEntryOf(device, devices));
  if (!earlier) return null;
  return (
    <Notice
      text={t.maps.twin.text(nameOf(earlier), t.common.address(earlier.connection))}
      action={{
        label: t.conflict.moved.move,
        onPress: () => void moveAfterAsking(earlier, device).catch(reportError),
      }}
    />
  );
}
