import { isRecent } from '@/overview/freshness';
import type { Overview } from '@/overview/reader';
import { afterRound, findingsOf } from '@/overview/site/findings';
import { allMonitors } from '../device/monitors.service';
import { seedOverview } from '../device/overview.service';
import { glanceAt, type Round } from './glance';
import { siteStore } from './runtime';

export const useLastRound = siteStore<Round>(() => ({ findings: [], at: 0 }));

function roundAt(at: number): Round {
  return { findings: findingsOf(allMonitors().map((monitor) => glanceAt(monitor, at))), at };
}

/** The site has been read once, and what that shows holds at once, unless it is being watched. */
export function noteRound(round: Round): void {
  useLastRound.current().setState((last) => (last.isWatched ? last : round), true);
}

export function noteWatchedRound(): void {
  const { findings, at } = roundAt(Date.now());
  useLastRound.current().setState((before) => ({
    ...afterRound(isRecent(before.at, at) ? before : { findings: [] }, findings),
    at,
    isWatched: true,
  }));
}

export function endWatchedRounds(): void {
  useLastRound.current().setState({ isWatched: false });
}

/** Takes over what a survey read of the devices that have just been saved. Nothing is sent. */
export function adoptRound(readings: readonly { id: string; overview: Overview }[]): void {
  for (const { id, overview } of readings) seedOverview(id, overview);
  if (readings.length > 1)
    noteRound(roundAt(Math.max(...readings.map(({ overview }) => overview.readAt ?? 0))));
}
