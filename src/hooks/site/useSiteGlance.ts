import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useMonitors } from '@/services/device/monitors.service';
import { glanceAtSite, type SiteGlance } from '@/services/site/glance';
import { useLastRound } from '@/services/site/rounds';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { useLimits } from '@/stores/limits.store';

/** A watch of 250 devices brings a hundred readings in a second. */
const REDRAW_STEP_MS = 500;
/** Figures grow old while nothing happens. */
const AGEING_STEP_MS = 10000;

const glanceNow = (): SiteGlance => glanceAtSite(useLastRound.current().getState(), Date.now());

/** The site as it stands, while the screen is on top. */
export function useSiteGlance(): SiteGlance {
  const [glance, setGlance] = useState(glanceNow);
  const monitors = useMonitors((all) => all);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return;
    let resting: ReturnType<typeof setTimeout> | undefined;
    let hasNews = false;
    const show = (): void => setGlance(glanceNow());
    const showSoon = (): void => {
      hasNews = resting !== undefined;
      if (hasNews) return;
      show();
      resting = setTimeout(() => {
        resting = undefined;
        if (hasNews) showSoon();
      }, REDRAW_STEP_MS);
    };
    show();
    const ageing = setInterval(showSoon, AGEING_STEP_MS);
    const stores = [...monitors.values()].map(({ store }) => store);
    const stops = [useDevices, useEnvironment, useLimits, useLastRound.current(), ...stores].map(
      (store) => store.subscribe(showSoon)
    );
    return () => {
      clearTimeout(resting);
      clearInterval(ageing);
      for (const stop of stops) stop();
    };
  }, [monitors, isFocused]);
  return glance;
}
