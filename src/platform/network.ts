import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Subnet } from '@/discovery/subnet';

import type { NetworkState } from './network.types';

// The system announces changes of the default route only. Joining an inverter's hotspot while
// mobile data is on, or moving from one Wi-Fi network to another, can pass without an event.
const REFRESH_INTERVAL_MS = 3000;

const OVERRIDES_WIFI = ['vpn', 'ethernet'];

NetInfo.configure({
  // Left on, netinfo requests a Google address every minute.
  reachabilityShouldRun: () => false,
  // Android's answer differs by interface, so each Wi-Fi query would count as a change.
  useNativeReachability: false,
});

let latestWifi: Subnet | null = null;

/** The Wi-Fi subnet as `watchNetwork` last saw it. */
export function currentWifi(): Subnet | null {
  return latestWifi;
}

/** Reports the current state soon after the call, then each change. Returns the way to stop. */
export function watchNetwork(listener: (state: NetworkState) => void): () => void {
  let watching = true;
  let newestQuery = 0;
  let reportedFingerprint: string | undefined;

  const unsubscribe = NetInfo.addEventListener(async (defaultRoute) => {
    const query = ++newestQuery;
    const wifiInterface = await NetInfo.fetch('wifi');
    if (!watching || query !== newestQuery) return;

    const state = toNetworkState(defaultRoute, wifiInterface);
    latestWifi = state.wifi;
    if (state.fingerprint === reportedFingerprint) return;
    reportedFingerprint = state.fingerprint;
    listener(state);
  });

  const refresh = (): void => void NetInfo.refresh();
  const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active') refresh();
  });

  return () => {
    watching = false;
    unsubscribe();
    clearInterval(timer);
    appState.remove();
  };
}

function toNetworkState(defaultRoute: NetInfoState, wifiInterface: NetInfoState): NetworkState {
  // The interface's own `isConnected` describes the default route, so only its address counts.
  const details = wifiInterface.type === 'wifi' ? wifiInterface.details : null;
  const wifi =
    isAssigned(details?.ipAddress) && isAssigned(details.subnet)
      ? { address: details.ipAddress, netmask: details.subnet }
      : null;
  // The native halves call a state that they do not know yet disconnected.
  const hasRoute = defaultRoute.type === 'unknown' || defaultRoute.isConnected !== false;
  const online = hasRoute || wifi !== null;
  const accessPoint = wifi && [details?.ssid, details?.bssid];
  // Beside a Wi-Fi without internet, Android's default route comes and goes with mobile data, and
  // the same devices stay in reach. A VPN or a cable can put others at the same addresses.
  const route = wifi && !OVERRIDES_WIFI.includes(defaultRoute.type) ? 'wifi' : defaultRoute.type;
  const fingerprint = JSON.stringify([route, online, wifi, accessPoint]);
  return { online, wifi, fingerprint };
}

function isAssigned(address: string | null | undefined): address is string {
  return Boolean(address) && address !== '0.0.0.0';
}
