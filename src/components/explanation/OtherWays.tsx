import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { Menu, MenuRow } from '../Menu';
import { TrafficRow } from '../traffic/TrafficRow';

interface Props {
  target: Target;
  /** The saved device that did not answer. */
  deviceId?: string;
  /** Each is left out where it cannot help. */
  onFindUnits?(): void;
  onLookFor?(): void;
}

/** What is left to do when no check finds the device. */
export function OtherWays({ target, deviceId, onFindUnits, onLookFor }: Props): ReactNode {
  return (
    <Menu>
      {onLookFor && (
        <MenuRow
          leading="radar"
          title={t.explanation.lookForIt}
          hint={t.explanation.lookForItHint}
          onPress={onLookFor}
        />
      )}
      {onFindUnits && (
        <MenuRow
          leading="account-tree"
          title={t.sweep.open}
          hint={t.sweep.openHint}
          onPress={onFindUnits}
        />
      )}
      {deviceId && (
        <MenuRow
          leading="settings-ethernet"
          title={t.connection.edit}
          hint={t.connection.editHint}
          // What is explained here no longer holds once the connection has changed.
          onPress={() => router.replace(`/device/${deviceId}/connection`)}
        />
      )}
      <TrafficRow target={target} />
    </Menu>
  );
}
