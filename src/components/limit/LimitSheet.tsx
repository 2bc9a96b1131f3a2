import { useEffect, type ReactNode } from 'react';
import { closeLimitForm } from '@/hooks/write/limitActions';
import { useLimitForm, type LimitForm } from '@/hooks/write/useLimitForm';
import { t } from '@/i18n';
import { describePercent } from '@/i18n/describe-limit';
import {
  describeEnding,
  describeLimitNow,
  describeSteps,
  describeWarnings,
} from '@/i18n/describe-limit-plan';
import { describeDoubts, describeQuestion } from '@/i18n/describe-writes';
import type { LimitUnit } from '@/limit/input';
import { canTime } from '@/limit/plans';
import { NO_LIMIT } from '@/limit/state';
import { nameOf } from '@/services/device/devices.service';
import { useEnvironment } from '@/stores/environment.store';
import { useLiveLimit, type LimitDraft } from '@/stores/limits.store';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { Field, FieldError, FieldRow } from '../Field';
import { NetworkNotice } from '../NetworkNotice';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Covered } from '../shell/DialogHost';
import { Column } from '../Stack';
import { Text } from '../Text';

/** In seconds; 0 is until it is removed. */
const LIFETIMES = ['0', '900', '3600'];

function Amount({ form }: { form: LimitForm }): ReactNode {
  const units: LimitUnit[] = form.setup?.fullWatts === null ? ['%'] : ['%', 'kW'];
  return (
    <Column gap="xs">
      <FieldRow minWidths={[100, 100]} gap="sm">
        {units.map((unit) => (
          <Field
            key={unit}
            isInset
            isNarrow
            label={t.limit.fields[unit]}
            keyboardType="decimal-pad"
            returnKeyType="done"
            value={form.textIn(unit)}
            onChangeText={(text) => form.change({ text, unit })}
            error={form.error}
          />
        ))}
      </FieldRow>
      {form.error !== undefined && <FieldError text={form.error} />}
    </Column>
  );
}

function Confirmation({ form: { setup, proposal, found } }: { form: LimitForm }): ReactNode {
  if (!setup || !proposal) return null;
  const { state } = setup;
  const { percent, target, plan } = proposal;
  const warnings = [
    ...describeWarnings({ ...state, values: found ?? state.values }, percent),
    ...describeDoubts(plan),
  ];
  return (
    <>
      {warnings.length > 0 && <Notice text={warnings.join(' ')} />}
      <Column gap="xs">
        {percent < NO_LIMIT && <Text variant="small">{describeEnding(state, target)}</Text>}
        <Text variant="strong">{describeQuestion(plan)}</Text>
        <Text variant="small" tone="muted">
          {describeSteps(plan)}
        </Text>
      </Column>
    </>
  );
}

function labelOf({ setup, proposal, problem }: LimitForm): string {
  if (!proposal) return !setup && problem !== null ? t.common.tryAgain : t.limit.set;
  return proposal.percent === NO_LIMIT
    ? t.limit.lift
    : t.limit.confirm(describePercent(proposal.percent));
}

function LimitSheet({ device, draft }: { device: Device; draft: LimitDraft }): ReactNode {
  const form = useLimitForm(device, draft);
  const online = useEnvironment((environment) => environment.online);
  const { setup, problem, proposal, isBusy } = form;
  const close = (): void => closeLimitForm(device.id);
  const name = t.device.withSerial(nameOf(device), device.identity.serial);
  const buttons = (
    <>
      <Button grows kind="secondary" label={t.common.cancel} onPress={close} />
      <Button
        grows
        label={labelOf(form)}
        isBusy={isBusy}
        disabled={!online || (setup !== null && !proposal)}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={t.limit.title}
      subtitle={setup ? `${name}\n${describeLimitNow(setup.state)}` : name}
      onDismiss={close}
      buttons={buttons}
    >
      <NetworkNotice />
      <Amount form={form} />
      {setup && canTime(setup.state, form.found) && (
        <Choices
          label={t.limit.endsAfter}
          options={LIFETIMES}
          labelOf={(seconds) => t.limit.span(Number(seconds))}
          chosen={String(form.seconds)}
          onChoose={(seconds) => form.change({ seconds: Number(seconds) })}
        />
      )}
      {problem !== null && <Notice tone="error" text={problem} />}
      <Confirmation form={form} />
    </Sheet>
  );
}

/** Draws the limit's form, which is also its confirmation, over a device's screen. */
export function LimitSheetHost({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactNode {
  const { id } = device;
  const draft = useLiveLimit(id).form;
  useEffect(() => () => closeLimitForm(id), [id]);
  return (
    <>
      <Covered isCovered={draft !== undefined}>{children}</Covered>
      {draft && <LimitSheet device={device} draft={draft} />}
    </>
  );
}
