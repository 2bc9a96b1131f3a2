import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSaveAll } from '@/hooks/scan/useSaveAll';
import { t } from '@/i18n';
import { isSurveying, useSurvey } from '@/stores/survey.store';
import type { SurveyedDevice } from '@/survey/report';
import { Button } from '../Button';
import { Dock } from '../Screen';

interface Props {
  devices: readonly SurveyedDevice[];
  isTab?: boolean;
  onSaved?(): void;
}

export function SaveAll({ devices, isTab, onSaved }: Props): ReactNode {
  const { unsaved, isSaving, save } = useSaveAll(devices, onSaved);
  if (unsaved === 0) return null;
  const label = (unsaved === devices.length ? t.scan.saveAll : t.scan.saveMore)(unsaved);
  return (
    <Dock isTab={isTab}>
      <Button label={label} isBusy={isSaving} onPress={save} />
    </Dock>
  );
}

/** Ends on Home, unless there may be more to come here. */
export function SaveSurvey(): ReactNode {
  const devices = useSurvey((survey) => survey.devices);
  const isRunning = useSurvey(isSurveying);
  // On a small phone it would cover the range's Start.
  if (useSurvey((survey) => survey.isRangeOpen)) return null;
  return (
    <SaveAll isTab devices={devices} onSaved={isRunning ? undefined : () => router.navigate('/')} />
  );
}
