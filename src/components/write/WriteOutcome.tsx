import type { ReactNode } from 'react';
import type { WriteForm } from '@/hooks/device/useWrite';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeReadBack, describeWrite, describeWriteResult } from '@/i18n/describe-writes';
import { moveToUnit, newUnitAfter, otherFunctionAfter } from '@/services/write/write-offers';
import { OtherDevice } from '@/session/errors';
import { toast } from '@/stores/overlays.store';
import type { WriteReport } from '@/types/write.types';
import { Notice } from '../Notice';
import { OtherDeviceNotice } from '../OtherDeviceNotice';
import { Text } from '../Text';

function NewUnitOffer({ deviceId, unitId }: { deviceId: string; unitId: number }): ReactNode {
  const { run } = useTask();
  const goBack = useGoBack();
  const words = t.write.newUnit;
  const take = (): void =>
    run(async (signal) => {
      if (!(await moveToUnit(deviceId, unitId, signal)))
        return toast('error', words.notThere(unitId));
      toast('success', words.taken(unitId));
      goBack();
    });
  return (
    <Notice
      tone="primary"
      text={words.hint(unitId)}
      action={{ label: words.action(unitId), onPress: take }}
    />
  );
}

interface Props {
  deviceId: string;
  report: WriteReport;
  form: WriteForm;
}

/** What became of a write, and what can be done next. */
export function WriteOutcome({ deviceId, report, form }: Props): ReactNode {
  const { submit, reopen } = form;
  const otherDevice = <OtherDeviceNotice deviceId={deviceId} onStay={() => submit()} />;
  if (report.kind === 'failed') {
    if (report.error instanceof OtherDevice) return otherDevice;
    return <Notice tone="error" text={t.write.notSent(describeError(report.error))} />;
  }
  const { entry } = report;
  if (entry.outcome === 'not-sent' && entry.stop === 'other-device') return otherDevice;
  const otherFunction = otherFunctionAfter(report);
  const newUnit = newUnitAfter(report);
  const readBack = describeReadBack(entry);
  const mayRetry = entry.result !== 'ok' && entry.outcome !== 'not-sent';
  return (
    <>
      <Notice
        tone={entry.result === 'ok' ? 'success' : 'error'}
        title={describeWriteResult(entry)}
        text={describeWrite(entry)}
        action={mayRetry ? { label: t.common.tryAgain, onPress: reopen } : undefined}
      >
        {readBack !== null && <Text variant="headline">{readBack}</Text>}
      </Notice>
      {otherFunction && (
        <Notice
          tone="primary"
          text={t.write.otherFunction.hint(otherFunction)}
          action={{
            label: t.write.otherFunction.action(otherFunction),
            onPress: () => submit(otherFunction),
          }}
        />
      )}
      {newUnit !== null && <NewUnitOffer deviceId={deviceId} unitId={newUnit} />}
    </>
  );
}
