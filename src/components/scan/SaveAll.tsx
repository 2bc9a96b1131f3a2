import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSaveAll } from '@/hooks/scan/useSaveAll';
import { t } from '@/i18n';
import { isSurveying, useSurvey } from '@/stores/survey.store';
import type { SurveyedDevice } from '@/survey/report';
import { Button } from '../Button';

interface Props {
  devices: readonly SurveyedDevice[];
  onSaved?(): void;
}

export function SaveAll({ devices, onSaved }: Props): ReactNode {
  const { unsaved, isSaving, save } = useSaveAll(devices, onSaved);
  if (unsaved === 0) return null;
  const label = (unsaved === devices.length ? t.scan.saveAll : t.scan.saveMore)(unsaved);
  return <Button label={label} isBusy={isSaving} onPress={save} />;
}

/** Ends on Home, unless there may be more to come here. */
export function SaveSurvey(): ReactNode {
  const devices = useSurvey((survey) => survey.devices);
  const isRunning = useSurvey(isSurveying);
  return <SaveAll devices={devices} onSaved={isRunning ? undefined : () => router.navigate('/')} />;
}
