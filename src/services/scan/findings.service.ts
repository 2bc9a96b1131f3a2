import type { StoreApi } from 'zustand';
import { findingOf } from '@/discovery/identify/inspect';
import { addressToNumber } from '@/discovery/subnet';
import { useDevices } from '@/stores/devices.store';
import { useSurvey, type SurveyState } from '@/stores/survey.store';
import { keyOf, type SurveyedDevice } from '@/survey/report';
import { liveStateOf } from '../device/monitors.service';
import { saveFinding } from '../device/saving.service';
import { adoptRound } from '../site/rounds';
import { isSavedHere, listDevices, reachedSince } from './survey-rows';

/** Gives the listed devices that are saved their figures, so that Home is filled with no request. */
export function handOverFigures(): void {
  const listed = listDevices(useSurvey.current().getState().devices, useDevices.getState().devices);
  adoptRound(
    listed
      .filter(isSavedHere)
      .flatMap(({ saved, found: { overview } }) =>
        saved && overview ? { id: saved.id, overview } : []
      )
  );
}

/** A device that was saved before it had been read gets its name, models and figures as they come. */
async function completeSaved(news: readonly SurveyedDevice[]): Promise<void> {
  const { startedAt, devices } = useSurvey.current().getState();
  const savedSince = useDevices
    .getState()
    .devices.filter(({ createdAt }) => createdAt >= startedAt);
  const read = news.filter(({ state }) => state === 'read');
  const early = listDevices(read, savedSince).filter(isSavedHere);
  if (early.length === 0) return;
  await Promise.all(early.map(({ found }) => saveFinding(found.target, found.finding, devices)));
  handOverFigures();
}

const byAddress = ({ target: a }: SurveyedDevice, { target: b }: SurveyedDevice): number =>
  addressToNumber(a.host) - addressToNumber(b.host) || a.port - b.port || a.unitId - b.unitId;

/** Each of `news` takes the place of what was known at its address. `change` goes along with it. */
export function addFindings(
  store: StoreApi<SurveyState>,
  news: readonly SurveyedDevice[],
  change: Partial<SurveyState> = {}
): void {
  const known = change.devices ?? store.getState().devices;
  const byKey = new Map([...known, ...news].map((each) => [each.key, each]));
  store.setState({
    ...change,
    devices: news.length > 0 ? [...byKey.values()].sort(byAddress) : known,
  });
  // A device whose update cannot be stored is listed anew when it is opened.
  if (store === useSurvey.current()) completeSaved(news).catch(() => {});
}

/** Lists the devices that have been connected to on hosts where the survey got no answer. */
export function addReached(): void {
  const store = useSurvey.current();
  const news = reachedSince(store.getState(), useDevices.getState().devices).map(
    ({ id, connection: target, fingerprint, lastSeen: seenAt }): SurveyedDevice => {
      const { overview, reading } = liveStateOf(id);
      const seen = {
        key: keyOf(target),
        target,
        finding: findingOf(fingerprint),
        latencyMs: null,
        seenAt,
      };
      return {
        ...seen,
        state: reading ? 'read' : 'unread',
        overview: reading && { ...overview, parts: reading.parts },
      };
    }
  );
  if (news.length > 0) addFindings(store, news);
}
