import { useState, type ReactNode } from 'react';
import { useWrite } from '@/hooks/device/useWrite';
import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/i18n';
import { wordingOfValue } from '@/i18n/describe-readings';
import { describePoint, describeSlot } from '@/i18n/describe-points';
import { describeWatts } from '@/i18n/describe-writes';
import { nameOf } from '@/services/device/devices.service';
import { findDevice, useDevices } from '@/stores/devices.store';
import { useDrafts } from '@/stores/drafts.store';
import { useEnvironment } from '@/stores/environment.store';
import type { Device } from '@/types/device.types';
import type { WriteSubject } from '@/types/write.types';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { GoneScreen } from '../GoneScreen';
import { NetworkNotice } from '../NetworkNotice';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { SetpointNeeds } from './SetpointNeeds';
import { ValueInput } from './ValueInput';
import { WriteOutcome } from './WriteOutcome';

function WriteDialog({ subject, device }: { subject: WriteSubject; device: Device }): ReactNode {
  const form = useWrite(device, subject);
  const online = useEnvironment((environment) => environment.online);
  const { current, report, stage, setpoint, submit } = form;
  const goBack = useGoBack();
  const watts = describeWatts(current, setpoint?.ratingWatts ?? null);
  const { slot } = current;
  // Once a write has gone out, the value above is no longer current.
  const isOver = report?.kind === 'logged' && report.entry.outcome !== 'not-sent';
  const isBusy = stage === 'checking' || stage === 'writing';
  const rawTitle = t.write.target[slot.table === 'coil' ? 'coil' : 'holding'];
  return (
    <Screen title={t.write.title}>
      <NetworkNotice />
      <Card title={describePoint(slot.point) || rawTitle}>
        <Fact variant="strong" label={t.write.device} value={nameOf(device)} />
        {subject.model && (
          <Fact variant="strong" label={t.write.point} value={describeSlot(slot)} />
        )}
        <Fact variant="strong" label={t.model.details.address} value={String(slot.start)} />
        <Fact
          label={isOver ? t.write.before : t.write.current}
          value={wordingOfValue(current).plain}
        />
        {watts !== null && !isOver && (
          <Text variant="caption" tone="muted" style={{ textAlign: 'right' }}>
            {watts}
          </Text>
        )}
        {!isOver && <ValueInput point={slot.point} form={form} />}
      </Card>
      {report && <WriteOutcome deviceId={device.id} report={report} form={form} />}
      {setpoint && isOver && (
        <SetpointNeeds device={device} subject={subject} setpoint={setpoint} />
      )}
      {isOver && !isBusy ? (
        <Button label={t.write.done} onPress={goBack} />
      ) : (
        <Button
          label={t.write[isBusy ? stage : 'write']}
          isBusy={isBusy}
          disabled={!online}
          onPress={() => submit()}
        />
      )}
      {setpoint && !isOver && !isBusy && (
        <SetpointNeeds device={device} subject={subject} setpoint={setpoint} />
      )}
    </Screen>
  );
}

export function WriteScreen(): ReactNode {
  // A form keeps its point when another is opened over it.
  const [subject] = useState(() => useDrafts.getState().write);
  const device = useDevices((state) => findDevice(subject?.deviceId ?? '', state));
  return subject && device ? <WriteDialog subject={subject} device={device} /> : <GoneScreen />;
}
