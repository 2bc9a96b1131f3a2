import { AppState, type AppStateStatus } from 'react-native';
import { watchNetwork } from '@/platform/network';
import {
  beginEpoch,
  setFirstNetwork,
  setVisibility,
  useEnvironment,
  type Environment,
} from '@/stores/environment.store';
import { answerDialog } from '@/stores/overlays.store';
import { loadMaps } from '../library/maps.service';
import { loadCustomModels } from '../library/models.service';
import { pool } from './network.service';
import { loadSite } from '../site/sites.service';
import { loadLimits } from '../write/stored-limits.service';
import { loadPreferences } from './settings.service';
import { openStorage } from './storage.service';

export async function loadStoredData(): Promise<void> {
  await openStorage();
  await Promise.all([loadSite(), loadPreferences(), loadCustomModels(), loadMaps(), loadLimits()]);
}

function breakOff(change: Partial<Environment>): void {
  beginEpoch(change);
  // Not after the jobs: one may be waiting on a timer, and Android stops those in the background.
  void pool.closeAllNow();
}

function followAppState(status: AppStateStatus): void {
  if (status !== 'background')
    return setVisibility({ isForeground: true, isCovered: status === 'inactive' });
  // A question that was left open must not be answered at another site.
  answerDialog(null);
  breakOff({ isForeground: false, isCovered: false });
}

/** Follows the phone's network and the app's place on screen. Returns the way to stop. */
export function watchEnvironment(): () => void {
  const stopWatching = watchNetwork(({ online, wifi }) => {
    if (useEnvironment.getState().isNetworkKnown) breakOff({ online, wifi });
    else setFirstNetwork({ online, wifi });
  });
  const subscription = AppState.addEventListener('change', followAppState);
  return () => {
    stopWatching();
    subscription.remove();
  };
}
