import type { ReactNode } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { useWrite, type WriteForm } from '@/hooks/device/useWrite';
import { t } from '@/i18n';
import { describeValue, describeWrite } from '@/i18n/describe';
import { nameOf } from '@/services/device/devices.service';
import { findDevice, useDevices } from '@/stores/devices.store';
import { useDrafts } from '@/stores/drafts.store';
import { useEnvironment } from '@/stores/environment.store';
import type { PointDefinition } from '@/points/point';
import { isNumeric, POINT_TYPES } from '@/points/point-types';
import { unitOf } from '@/points/units';
import type { Device } from '@/types/device.types';
import type { WriteReport, WriteSubject } from '@/types/write.types';
import { Button } from '../Button';
import { Card } from '../Card';
import { Choices } from '../Choices';
import { Fact } from '../Fact';
import { Field } from '../Field';
import { GoneScreen } from '../GoneScreen';
import { NetworkNotice } from '../NetworkNotice';
import { Notice } from '../Notice';
import { goBack, Screen } from '../Screen';
import { Text } from '../Text';

// The decimal keypad has no minus sign on iOS.
const SIGNED_KEYPAD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function ValueInput({ point, form }: { point: PointDefinition; form: WriteForm }): ReactNode {
  const { family } = POINT_TYPES[point.type];
  const { symbols } = point;
  const label = t.write.newValue(unitOf(point));
  if (family === 'enum' && symbols) {
    return (
      <>
        <Choices
          label={label}
          options={Object.keys(symbols)}
          labelOf={(value) => symbols[value] ?? value}
          chosen={form.typed}
          onChoose={form.setTyped}
        />
        {form.error !== undefined && <Notice tone="error" text={form.error} />}
      </>
    );
  }
  const isHex = point.type === 'raw16';
  const flags = family === 'bitfield' ? Object.entries(symbols ?? {}) : [];
  return (
    <>
      <Field
        label={label}
        keyboardType={isNumeric(point.type) && !isHex ? SIGNED_KEYPAD : 'default'}
        placeholder={isHex ? t.write.hexExample : undefined}
        editable={!form.isSending}
        value={form.typed}
        onChangeText={form.setTyped}
        onSubmitEditing={form.submit}
        error={form.error}
      />
      {flags.length > 0 && (
        <Text variant="caption" tone="muted">
          {t.write.flagsHint(flags.map(([bit, name]) => `${name} = ${2 ** Number(bit)}`))}
        </Text>
      )}
    </>
  );
}

function Outcome({ report }: { report: WriteReport }): ReactNode {
  const { isStored, text } = describeWrite(report);
  const entry = report.kind === 'logged' ? report.entry : null;
  return (
    <Notice
      tone={isStored ? 'success' : 'error'}
      title={entry ? t.write.results[entry.result] : undefined}
      text={text}
    >
      {entry?.readBack != null && (
        <Text variant="headline">{t.write.readBack(entry.readBack)}</Text>
      )}
    </Notice>
  );
}

function WriteDialog({ subject, device }: { subject: WriteSubject; device: Device }): ReactNode {
  const form = useWrite(subject);
  const online = useEnvironment((environment) => environment.online);
  const { slot } = subject.reading;
  const { result } = form;
  // Once a write has gone out, or the device has changed, the value above is no longer current.
  const isOver = result !== null && result.kind !== 'failed';
  return (
    <Screen title={t.write.title}>
      <NetworkNotice />
      <Card title={subject.model ? (slot.point.label ?? slot.path) : t.write.target[subject.table]}>
        <Fact variant="strong" label={t.write.device} value={nameOf(device)} />
        {subject.model && <Fact variant="strong" label={t.write.point} value={slot.path} />}
        <Fact variant="strong" label={t.model.details.address} value={String(slot.start)} />
        <Fact
          label={isOver ? t.write.before : t.write.current}
          value={describeValue(subject.reading)}
        />
        {!isOver && <ValueInput point={slot.point} form={form} />}
      </Card>
      {result && <Outcome report={result} />}
      {isOver ? (
        <Button label={t.write.done} onPress={goBack} />
      ) : (
        <Button
          label={form.isSending ? t.write.writing : t.write.write}
          isBusy={form.isSending}
          disabled={!online}
          onPress={form.submit}
        />
      )}
    </Screen>
  );
}

export function WriteScreen(): ReactNode {
  const subject = useDrafts((drafts) => drafts.write);
  const device = useDevices((state) => findDevice(subject?.deviceId ?? '', state));
  return subject && device ? <WriteDialog subject={subject} device={device} /> : <GoneScreen />;
}
