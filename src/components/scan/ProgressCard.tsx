import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScanForm } from '@/hooks/scan/useScanForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { t } from '@/i18n';
import { stopSurvey } from '@/services/scan/survey.service';
import { isSurveying, useSurvey, type SurveyState } from '@/stores/survey.store';
import { isBusy } from '@/survey/report';
import { space, TOUCH_SIZE } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { BusyDots } from '../Pulse';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** Only a survey that has ended says that there are no devices. */
function headlineOf({ state, devices }: SurveyState): string {
  if (state === 'done') return t.scan.found(devices.length);
  if (devices.length > 0) return t.scan.soFar(devices.length);
  return state === 'running' ? t.scan.scanning : t.scan.notFinished;
}

/** What is going on, or afterwards what has been left undone. */
function remarkOn(survey: SurveyState): string | false {
  const { addresses, hosts } = survey;
  if (!isSurveying(survey)) {
    const unfinished = hosts.filter(({ state }) => state === 'unfinished');
    return survey.state === 'done' && unfinished.length > 0 && t.scan.unfinished(unfinished.length);
  }
  if (addresses.repeat) return t.scan.repeating[addresses.repeat.reason];
  const busy = hosts.filter(isBusy);
  return busy.length > 0 && t.scan.lookingCloserAt(busy.length);
}

/** It keeps its height from Start to Done, so that the rows below it stay where they are. */
export function ProgressCard({ form }: { form: ScanForm }): ReactNode {
  const survey = useSurvey((all) => all);
  const { state, interruption } = survey;
  const { total, reached, probed } = survey.addresses;
  const isRunning = isSurveying(survey);
  const headline = headlineOf(survey);
  const ending = (state === 'done' || state === 'cancelled') && t.scan.states[state];
  const remark = remarkOn(survey);
  useKeepAwakeWhile(isRunning);
  useAnnouncement(ending ? `${ending}. ${headline}` : null);
  if (state === 'idle') return null;
  return (
    <Card isTight>
      <Row style={styles.head}>
        <Text variant="headline" role="heading" style={styles.headline}>
          {headline}
        </Text>
        {isRunning && <BusyDots />}
        {isRunning && <Button kind="plain" label={t.scan.stop} onPress={stopSurvey} />}
        {!isRunning && !form.isOpen && (
          <Button
            kind="plain"
            label={t.scan.begin}
            disabled={!form.canStart}
            onPress={form.start}
          />
        )}
      </Row>
      <Column gap="sm" style={styles.body}>
        <ProgressBar label={t.scan.progress} done={probed} begun={reached} total={total} />
        <Text variant="caption" tone="muted">
          {ending && <Text variant="status">{ending}</Text>}
          {ending && ' · '}
          <Text variant="caption" tone="muted">{`${probed}/${total}`}</Text>
          {` ${t.scan.ofHosts}`}
          {remark && ` · ${remark}`}
        </Text>
        {interruption && <Notice text={t.scan.interrupted[interruption]} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH_SIZE },
  headline: { flex: 1 },
  body: { paddingBottom: space.md },
});
