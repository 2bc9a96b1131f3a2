import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSameLandmark, USUAL_MARKER } from '@/discovery/units/landmarks';
import { useSweepForm } from '@/hooks/sweep/useSweepForm';
import { t } from '@/i18n';
import { useEnvironment } from '@/stores/environment.store';
import type { SweepJob } from '@/stores/sweep.store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field, FieldError } from '../Field';
import { ProgressBar } from '../ProgressBar';
import { RangeFields } from '../registers/RangeFields';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const ICONS = { start: 'search', resume: 'play-arrow', stop: 'stop' } as const;

/** How far the sweep has come, the units that it asks, and its one button. */
export function SweepCard({ job, isEmpty }: { job: SweepJob; isEmpty: boolean }): ReactNode {
  const form = useSweepForm(job);
  const { text, setText, problem, action, act, switchFraming } = form;
  const { landmark } = job.scope;
  const place = t.registers.place(landmark.table, landmark.address);
  const online = useEnvironment((environment) => environment.online);
  const { asked, total } = job.progress;
  const isFinishing = job.status.state === 'running' && asked === total;
  const error = problem && t.sweep.listProblem(problem);
  return (
    <Card>
      <Column gap="sm">
        <Row wrap spread>
          <Text variant="headline">
            {isFinishing ? t.sweep.finishing : t.sweep.states[job.status.state]}
          </Text>
          <Text variant="value">{`${asked}/${total}`}</Text>
        </Row>
        <ProgressBar label={t.sweep.progress} done={asked} total={total} />
      </Column>
      {form.showsRegister && (
        <>
          <Text variant="small">{t.sweep.register.why}</Text>
          <RangeFields text={form.register} onChange={form.typeRegister} />
        </>
      )}
      <Column gap="xs">
        <Text variant="small" tone="muted">
          {t.sweep.list}
        </Text>
        <Row wrap gap="md">
          <Column style={styles.field}>
            <Field
              isBare
              isNarrow
              label={t.sweep.list}
              placeholder=""
              value={text}
              error={error}
              onChangeText={setText}
              keyboardType="numbers-and-punctuation"
              returnKeyType="search"
              onSubmitEditing={action === 'stop' ? undefined : act}
            />
          </Column>
          <Button
            grows
            kind="secondary"
            icon={ICONS[action]}
            label={t.sweep[action]}
            disabled={!online}
            onPress={act}
          />
        </Row>
        {error !== undefined && <FieldError text={error} />}
        {!form.showsRegister && (
          <Button
            kind="plain"
            label={
              isSameLandmark(landmark, USUAL_MARKER)
                ? t.sweep.register.open
                : t.sweep.register.change(place)
            }
            onPress={form.showRegister}
          />
        )}
        {isEmpty && (
          <Button
            kind="plain"
            label={t.sweep.otherFraming[job.target.framing]}
            disabled={!online}
            onPress={switchFraming}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 100, flexBasis: 110 },
});
