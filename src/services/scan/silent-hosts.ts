import type { FailedAttempt } from '@/discovery/checks/causes';
import { useDevices } from '@/stores/devices.store';
import { useSurvey } from '@/stores/survey.store';
import { reachedSince, surveyRowsOf } from './survey-rows';

/** The nearest attempt at each host that the open site's survey checked in full, and got no Modbus from. */
export function silentHosts(): FailedAttempt[] {
  const survey = useSurvey.current().getState();
  const reached = reachedSince(survey, useDevices.getState().devices);
  const { silent, closed } = surveyRowsOf(survey, []);
  return [...silent, ...closed]
    .filter(
      ({ host, state }) =>
        state === 'done' && !reached.some(({ connection }) => connection.host === host)
    )
    .flatMap(({ failure }) => failure ?? []);
}
