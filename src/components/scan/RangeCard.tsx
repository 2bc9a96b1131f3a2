import type { ReactNode } from 'react';
import type { ScanForm } from '@/hooks/scan/useScanForm';
import { t } from '@/i18n';
import { useSurvey } from '@/stores/survey.store';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldRow, NumberField } from '../Field';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { TargetFields } from '../TargetFields';
import { Text } from '../Text';

export function RangeButton(): ReactNode {
  const hasStarted = useSurvey(({ state }) => state !== 'idle');
  const toggle = (): void =>
    useSurvey.current().setState(({ isRangeOpen }) => ({ isRangeOpen: !isRangeOpen }));
  return hasStarted && <Button kind="plain" icon="tune" label={t.scan.range} onPress={toggle} />;
}

export function RangeCard({ form }: { form: ScanForm }): ReactNode {
  const { bind, hostCount, hint } = form;
  return (
    <>
      {hint === 'no-wifi' && <Notice text={t.network.noWifi} />}
      <Card>
        <FieldRow minWidths={[150, 150]} gap="sm">
          <NumberField isInset label={t.scan.start} keyboardType="decimal-pad" {...bind('start')} />
          <NumberField isInset label={t.scan.end} keyboardType="decimal-pad" {...bind('end')} />
        </FieldRow>
        <TargetFields isInset bind={bind} />
        {hint === 'narrowed' && <Notice tone="primary" text={t.scan.narrowed} />}
        <Column gap="sm">
          <Row wrap gap="lg">
            {hostCount !== null && <Text variant="strong">{t.scan.hosts(hostCount)}</Text>}
            <Button
              grows
              icon="radar"
              label={t.scan.begin}
              disabled={!form.canStart}
              onPress={form.start}
            />
          </Row>
          <Text variant="caption" tone="muted">
            {t.scan.readOnly}
          </Text>
        </Column>
      </Card>
    </>
  );
}
