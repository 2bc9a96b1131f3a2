import type { ReactNode } from 'react';
import { openLimitForm } from '@/hooks/write/limitActions';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { describeName, describeWrite } from '@/i18n/describe-writes';
import { otherFunctionAfter } from '@/services/write/write-offers';
import { showLiveLimit, type Setback } from '@/stores/limits.store';
import { space } from '@/theme';
import type { WriteFunction } from '@/types/device.types';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Stack';

interface Props extends Setback {
  deviceId: string;
  onRemove(writeFunction?: WriteFunction): void;
}

/** Where and why the latest change of a limit stopped. */
export function LimitSetback({ result, draft, deviceId, onRemove }: Props): ReactNode {
  const isLogged = result.kind === 'logged';
  const otherFunction = isLogged && otherFunctionAfter(result);
  const retry = (writeFunction?: WriteFunction): void =>
    draft ? openLimitForm(deviceId, { ...draft, writeFunction }) : onRemove(writeFunction);
  return (
    <Notice
      tone="error"
      title={
        isLogged
          ? t.limit.stopped(
              result.tried.length,
              result.plan.steps.length,
              describeName(result.step.wanted.slot)
            )
          : undefined
      }
      text={isLogged ? describeWrite(result.entry) : t.write.notSent(describeError(result.error))}
    >
      <Row wrap gap="none" style={{ columnGap: space.lg }}>
        <Button kind="plain" label={t.limit.retry} onPress={() => retry()} />
        {otherFunction && (
          <Button
            kind="plain"
            label={t.write.otherFunction.action(otherFunction)}
            onPress={() => retry(otherFunction)}
          />
        )}
        <Button
          kind="plain"
          label={t.damage.dismiss}
          onPress={() => showLiveLimit(deviceId, { setback: undefined })}
        />
      </Row>
    </Notice>
  );
}
