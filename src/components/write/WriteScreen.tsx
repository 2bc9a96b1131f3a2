import type { ReactNode } from 'react';
import { useWrite } from '@/hooks/device/useWrite';
import { t } from '@/i18n';
import { describeValue } from '@/i18n/describe';
import { describeSlot } from '@/i18n/describe-points';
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
import { goBack, Screen } from '../Screen';
import { ValueInput } from './ValueInput';
import { WriteOutcome } from './WriteOutcome';

function WriteDialog({ subject, device }: { subject: WriteSubject; device: Device }): ReactNode {
  const form = useWrite(device, subject);
  const online = useEnvironment((environment) => environment.online);
  const { current, report, stage, submit } = form;
  const { slot } = current;
  // Once a write has gone out, the value above is no longer current.
  const isOver = report?.kind === 'logged' && report.entry.outcome !== 'not-sent';
  const isBusy = stage === 'checking' || stage === 'writing';
  const rawTitle = t.write.target[slot.table === 'coil' ? 'coil' : 'holding'];
  return (
    <Screen title={t.write.title}>
      <NetworkNotice />
      <Card title={slot.point.label ?? (slot.point.name || rawTitle)}>
        <Fact variant="strong" label={t.write.device} value={nameOf(device)} />
        {subject.model && (
          <Fact variant="strong" label={t.write.point} value={describeSlot(slot)} />
        )}
        <Fact variant="strong" label={t.model.details.address} value={String(slot.start)} />
        <Fact label={isOver ? t.write.before : t.write.current} value={describeValue(current)} />
        {!isOver && <ValueInput point={slot.point} form={form} />}
      </Card>
      {report && <WriteOutcome subject={subject} report={report} submit={submit} />}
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
    </Screen>
  );
}

export function WriteScreen(): ReactNode {
  const subject = useDrafts((drafts) => drafts.write);
  const device = useDevices((state) => findDevice(subject?.deviceId ?? '', state));
  return subject && device ? <WriteDialog subject={subject} device={device} /> : <GoneScreen />;
}
