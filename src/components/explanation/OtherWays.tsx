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
  onSaveAnyway?(): void;
}

/** What is left to do when no check finds the device. */
export function OtherWays({ target, deviceId, onFindUnits, onSaveAnyway }: Props): ReactNode {
  return (
    <Menu>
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
      {onSaveAnyway && !deviceId && (
        <MenuRow
          leading="bookmark-border"
          title={t.explanation.saveAnyway}
          hint={t.explanation.saveAnywayHint}
          onPress={onSaveAnyway}
        />
      )}
      <TrafficRow target={target} />
    </Menu>
  );
}
