import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { askWhoMovesAlong } from '@/hooks/connect/conflictQuestions';
import { openDevice } from '@/hooks/routes';
import { reportError } from '@/hooks/useTask';
import { withLimitWarning } from '@/hooks/write/limitActions';
import { t } from '@/i18n';
import { changeConnection } from '@/services/device/connection.service';
import { deleteDevice, nameOf } from '@/services/device/devices.service';
import { earlierEntryOf } from '@/services/device/recognition.service';
import { useDevices } from '@/stores/devices.store';
import { confirm } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Notice } from '../Notice';

async function moveAfterAsking(earlier: Device, later: Device): Promise<void> {
  const { moved } = t.conflict;
  const body = withLimitWarning(t.maps.twin.body, [later]);
  if (!(await confirm(moved.title(nameOf(earlier)), body, moved.move))) return;
  const neighbours = await askWhoMovesAlong(earlier.connection, later.connection);
  router.dismissAll();
  await changeConnection(earlier.id, later.connection, neighbours);
  await deleteDevice(later.id);
  openDevice(earlier.id);
}

/** An inverter that was asleep when it was saved at its new address is recognised only later. */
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
