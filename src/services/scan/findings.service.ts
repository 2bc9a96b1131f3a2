import type { StoreApi } from 'zustand';
import { findingOf } from '@/discovery/identify/inspect';
import { useDevices } from '@/stores/devices.store';
import { useSurvey, type SurveyState } from '@/stores/survey.store';
import { keyOf, type SurveyedDevice } from '@/survey/report';
import type { Device } from '@/types/device.types';
import { liveStateOf } from '../device/monitors.service';
import { saveAll } from '../device/saving.service';
import { byAddress } from '../device/site-order';
import { adoptRound } from '../site/rounds';
import { perSite } from '../site/runtime';
import { isSavedHere, listDevices, reachedSince } from './survey-rows';

/** The ids of devices that the user saved before they had been read. */
const savedUnread = perSite(() => new Set<string>());

function savedAndListed(): { id: string; found: SurveyedDevice }[] {
  return listDevices(useSurvey.current().getState().devices, useDevices.getState().devices)
    .filter(isSavedHere)
    .flatMap(({ saved, found }) => (saved ? { id: saved.id, found } : []));
}

function handOverFigures(): void {
  adoptRound(
    savedAndListed().flatMap(({ id, found: { overview } }) => (overview ? { id, overview } : []))
  );
}

/** Fills Home with no request. Devices not read yet get their names, models and figures as they come. */
export function noteSaved(devices: readonly Device[]): void {
  for (const { id, found } of savedAndListed()) {
    if (found.state !== 'read' && devices.some((each) => each.id === id)) savedUnread().add(id);
  }
  handOverFigures();
}

async function passToSaved(news: readonly SurveyedDevice[]): Promise<void> {
  const read = news.filter(({ state }) => state === 'read');
  const saved = read.length > 0 ? savedAndListed().filter(({ found }) => read.includes(found)) : [];
  const awaited = saved.filter(({ id }) => savedUnread().delete(id)).map(({ found }) => found);
  if (awaited.length > 0) await saveAll(awaited, new Map());
  if (saved.length > 0) handOverFigures();
}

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
    devices:
      news.length > 0 ? [...byKey.values()].sort((a, b) => byAddress(a.target, b.target)) : known,
  });
  // A device whose update cannot be stored is listed anew when it is opened.
  if (store === useSurvey.current()) passToSaved(news).catch(() => {});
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
