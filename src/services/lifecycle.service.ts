import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { useEnvironment } from '@/stores/environment.store';
import { answerDialog } from '@/stores/overlays.store';
import { loadDevices } from './devices.service';
import { loadCustomModels } from './models.service';
import { pool } from './network.service';
import { interruptScan } from './scan.service';
import { loadPreferences } from './settings.service';
import { openStorage } from './storage.service';

export async function loadStoredData(): Promise<void> {
  await openStorage();
  await Promise.all([loadDevices(), loadPreferences(), loadCustomModels()]);
}

function breakOff(reason: 'background' | 'network'): void {
  // The user may be back from the system's settings by the time that it matters again.
  useEnvironment.setState(({ epoch }) => ({ epoch: epoch + 1, isDenied: false }));
  interruptScan(reason);
  void pool.releaseAll();
}

/** Follows the phone's network and the app's place on screen. Returns the way to stop. */
export function watchEnvironment(): () => void {
  const stopWatching = watchNetwork(({ online, wifi }) => {
    const isChange = useEnvironment.getState().isNetworkKnown;
    useEnvironment.setState({ online, wifi, isNetworkKnown: true });
    if (isChange) breakOff('network');
  });
  const subscription = AppState.addEventListener('change', (status) => {
    useEnvironment.setState({
      isForeground: status !== 'background',
      isCovered: status === 'inactive',
    });
    if (status !== 'background') return;
    // A question that was left open must not be answered at another site.
    answerDialog(null);
    breakOff('background');
  });
  return () => {
    stopWatching();
    subscription.remove();
  };
}
