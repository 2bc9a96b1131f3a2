import {
  canReachOut,
  setDenied,
  useEnvironment,
  type Environment,
} from '@/stores/environment.store';
import { useSettings } from '@/stores/settings.store';
import { ignoreCancelled, withController } from '@/utils/async';
import { repeat } from '@/utils/loops';
import { until, withinEpoch } from '../app/network.service';
import { Patrol } from './patrol';
import { siteRuntime, siteStore } from './runtime';

export interface Watch {
  since: number;
  /** The phone is away from the network on which the watch began. */
  isWaiting: boolean;
  stop(): void;
}

export const useWatch = siteStore<Watch | null>(() => null);

export const useIsWatching = (): boolean => useWatch((watch) => watch !== null);

/** Resolves when the user has chosen another interval. */
function patrolSite(parent: AbortSignal): Promise<unknown> {
  const everyMs = useSettings.getState().pollIntervalMs;
  return withController(parent, (controller) => {
    const { signal } = controller;
    const patrol = new Patrol(everyMs, signal);
    const turn = async (): Promise<true | void> =>
      useSettings.getState().pollIntervalMs !== everyMs || patrol.visitIdleHosts();
    return repeat(turn, { everyMs, signal }).finally(() => {
      controller.abort();
      patrol.end();
    });
  });
}

/** Keeps every device of the site live until it is stopped, or the site is left. */
export function watchSite(): Promise<void> {
  const store = useWatch.current();
  const wifi = JSON.stringify(useEnvironment.getState().wifi);
  // On another network every device would be silent, and that would go on record as an outage.
  const isOnSite = (now: Environment): boolean =>
    canReachOut(now) && JSON.stringify(now.wifi) === wifi;

  return withController(siteRuntime().signal, async (controller) => {
    if (store.getState()) return;
    const { signal } = controller;
    const watch = { since: Date.now(), stop: () => controller.abort() };
    setDenied(false);
    // A refused permission lasts until the user has been to the phone's settings.
    const unsubscribe = useEnvironment.subscribe(({ isDenied }) => isDenied && watch.stop());
    try {
      while (!signal.aborted) {
        store.setState({ ...watch, isWaiting: !isOnSite(useEnvironment.getState()) }, true);
        await until(isOnSite, signal).catch(ignoreCancelled);
        store.setState({ ...watch, isWaiting: false }, true);
        await withinEpoch(signal, patrolSite).catch(ignoreCancelled);
      }
    } finally {
      unsubscribe();
      store.setState(null, true);
    }
  });
}
