// The native half of @react-native-community/netinfo, as its Objective-C and Java behave.
// Import this before the package, which looks for its native half as it loads.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export interface NativeNetwork {
  /** The kind of network that carries the default route. */
  route: 'wifi' | 'cellular' | 'vpn' | 'none' | 'unknown';
  hasInternet?: boolean;
  isConnected?: null;
  wifi?: { ipAddress?: string | null; subnet?: string | null; bssid?: string; strength?: number };
}

let network: NativeNetwork = { route: 'none' };

function describeInterface(type: string = network.route): object {
  const hasRoute = network.route !== 'none' && network.route !== 'unknown';
  const isDefault = type === network.route;
  const details = type === 'wifi' ? { ...network.wifi } : {};
  if (network.isConnected === null) return { type, details, isConnected: null };
  if (Platform.OS === 'ios') return { type, details, isConnected: hasRoute && isDefault };
  const isInternetReachable = isDefault && network.hasInternet === true;
  return { type, details, isConnected: hasRoute, isInternetReachable };
}

// jest-expo has already put a read-only stub in this place.
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async (type?: string) => describeInterface(type),
});

/** Changes the network with no event, as happens when the default route stays as it was. */
export function setNetwork(next: NativeNetwork): void {
  network = next;
}

export function announceNetwork(next: NativeNetwork): void {
  network = next;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', describeInterface());
}
