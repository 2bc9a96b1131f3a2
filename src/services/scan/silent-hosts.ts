import type { FailedAttempt } from '@/discovery/checks/causes';
import { useDevices } from '@/stores/devices.store';
import { useSurvey } from '@/stores/survey.store';
import { surveyRowsOf } from './survey-rows';

/** The nearest attempt at each host that was checked in full, gave no Modbus and has no saved device. */
export function silentHosts(): FailedAttempt[] {
  const saved = new Set(useDevices.getState().devices.map(({ connection }) => connection.host));
  const { silent, closed } = surveyRowsOf(useSurvey.current().getState(), []);
  return [...silent, ...closed]
    .filter(({ host, state }) => state === 'done' && !saved.has(host))
    .flatMap(({ failure }) => failure ?? []);
}
