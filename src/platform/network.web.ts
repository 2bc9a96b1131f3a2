import type { Subnet } from '@/discovery/subnet';

import type { NetworkState } from './network.types';
import { SITE_SUBNET } from './preview.web';

/** The simulated site's subnet, while the browser is online. */
export function currentWifi(): Subnet | null {
  return navigator.onLine ? SITE_SUBNET : null;
}

/** Reports the current state soon after the call, then each change. Returns the way to stop. */
export function watchNetwork(listener: (state: NetworkState) => void): () => void {
  const report = (): void => {
    const online = navigator.onLine;
    listener({ online, wifi: currentWifi(), fingerprint: online ? 'site' : 'offline' });
  };
  const firstReport = setTimeout(report, 0);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);

  return () => {
    clearTimeout(firstReport);
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
