import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DeviceRefresh } from '@/hooks/device/useDeviceRefresh';
import { useNow } from '@/hooks/useNow';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { copyText } from '@/services/app/clipboard.service';
import { nameOf, updateDevice } from '@/services/device/devices.service';
import { space } from '@/theme';
import type { Device } from '@/types/device.types';
import { roughTimeAgo } from '@/utils/time';
import { Badge } from '../Badge';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Field } from '../Field';
import { BusyDots } from '../Pulse';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const MAX_NAME_LENGTH = 80;

function RenameForm({ device, onDone }: { device: Device; onDone(): void }): ReactNode {
  const [name, setName] = useState(device.name ?? '');
  const save = (): void =>
    void updateDevice(device.id, () => ({ name: name.trim() || null })).then(onDone, reportError);
  return (
    <>
      <Field
        autoFocus
        label={t.device.name}
        placeholder={nameOf({ ...device, name: null })}
        autoCapitalize="sentences"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <Row wrap gap="md">
        <Button grows kind="secondary" label={t.common.cancel} onPress={onDone} />
        <Button grows label={t.common.save} onPress={save} />
      </Row>
    </>
  );
}

export function IdentityCard({
  device,
  refresh,
}: {
  device: Device;
  refresh: DeviceRefresh;
}): ReactNode {
  const [isRenaming, setRenaming] = useState(false);
  const now = useNow(30000);
  const { kind, map, partial } = device.listing;
  const isGeneric = kind === 'modbus' && !map;
  const hasIdentity = !isGeneric || Object.values(device.identity).some(Boolean);
  const { serial } = device.identity;
  return (
    <Card>
      <Row gap="none" style={styles.head}>
        <Row fill wrap style={styles.kind}>
          <Badge isQuiet text={isGeneric ? t.device.generic : t.device.kinds[kind]} />
          <Text variant="caption" tone="muted">
            {t.device.seen(roughTimeAgo(device.lastSeen, now))}
          </Text>
          {refresh.isRefreshing && <BusyDots />}
        </Row>
        <IconButton
          icon="drive-file-rename-outline"
          label={t.device.rename}
          onPress={() => setRenaming(true)}
        />
        <IconButton icon="refresh" label={t.device.refresh} onPress={refresh.refresh} />
      </Row>
      {isRenaming && <RenameForm device={device} onDone={() => setRenaming(false)} />}
      {hasIdentity && (
        <Column gap="sm">
          <Fact label={t.device.manufacturer} value={device.identity.manufacturer} />
          <Fact label={t.device.modelName} value={device.identity.modelName} />
          <Fact label={t.device.firmware} value={device.identity.firmware} />
          {!isGeneric && (
            <Fact label={t.device.serial} value={serial}>
              {serial !== null && (
                <IconButton
                  icon="content-copy"
                  label={t.device.copySerial}
                  onPress={() => void copyText(serial).catch(reportError)}
                />
              )}
            </Fact>
          )}
        </Column>
      )}
      {isGeneric && (
        <Text variant="small" tone="muted">
          {partial ? t.device.undecided : t.device.genericHint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Its buttons bring their own room.
  head: { marginTop: -space.md, marginBottom: -space.sm },
  kind: { paddingVertical: space.sm },
});
