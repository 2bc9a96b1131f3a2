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
import { stopScan } from '../scan/scan.service';
import { loadSite } from '../site/sites.service';
import { loadLimits } from '../write/stored-limits.service';
import { loadPreferences } from './settings.service';
import { openStorage } from './storage.service';

export async function loadStoredData(): Promise<void> {
  await openStorage();
  await Promise.all([loadSite(), loadPreferences(), loadCustomModels(), loadMaps(), loadLimits()]);
}

function breakOff(reason: 'background' | 'network', change: Partial<Environment>): void {
  beginEpoch(change);
  stopScan(reason);
  // Not after the jobs: one may be waiting on a timer, and Android stops those in the background.
  void pool.closeAllNow();
}

function followAppState(status: AppStateStatus): void {
  // Android reports its permission prompt as the background, even one that it closes unseen.
  // Taken as such, each return would start the work again, and with it the prompt.
  const { isAsking, isForeground } = useEnvironment.getState();
  if (status !== 'background' || isAsking) {
    setVisibility({
      isForeground: isForeground || status !== 'background',
      isCovered: status === 'inactive' || status === 'background',
    });
    return;
  }
  // A question that was left open must not be answered at another site.
  answerDialog(null);
  breakOff('background', { isForeground: false, isCovered: false });
}

/** Follows the phone's network and the app's place on screen. Returns the way to stop. */
export function watchEnvironment(): () => void {
  const stopWatching = watchNetwork(({ online, wifi }) => {
    if (useEnvironment.getState().isNetworkKnown) breakOff('network', { online, wifi });
    else setFirstNetwork({ online, wifi });
  });
  let status: AppStateStatus = 'active';
  const subscription = AppState.addEventListener('change', (next) => {
    status = next;
    followAppState(status);
  });
  const unsubscribe = useEnvironment.subscribe((now, before) => {
    // A prompt's answer comes after the app's return, so an app that is still away has really left.
    const hasLeft = before.isAsking && !now.isAsking && status === 'background' && now.isForeground;
    if (hasLeft) followAppState(status);
  });
  return () => {
    stopWatching();
    subscription.remove();
    unsubscribe();
  };
}
