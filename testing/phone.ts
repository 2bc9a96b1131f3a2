// Stands in for everything native. Import this before the app, whose adapters it replaces.
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import type { PickedFile } from '@/platform/files';
import { StandInNetwork } from '@tools/stand-in/network';
import { announceNetwork, type NativeNetwork } from './nativeNetInfo';
import { SqliteFile } from './sqlite';

export const wifiAt = (ipAddress: string, subnet = '255.255.255.0'): NativeNetwork => ({
  route: 'wifi',
  wifi: { ipAddress, subnet },
});
export const SITE_WIFI = wifiAt('10.0.0.77');
export const OTHER_SITE_WIFI = wifiAt('10.0.0.99');
export const MOBILE_DATA: NativeNetwork = { route: 'cellular', hasInternet: true };
export const OFFLINE: NativeNetwork = { route: 'none' };

const freshPhone = (database: SqliteFile) => ({
  database,
  network: new StandInNetwork(),
  clipboard: '',
  /** What the picker returns; null is a user who backs out. */
  file: null as PickedFile | null,
  hasMailAccount: true,
  mailDrafts: [],
  awakeLocks: new Set<string>(),
  /** What a screen reader has been asked to say. */
  spoken: [] as string[],
  settingsOpened: 0,
});

const mockPhone = {} as ReturnType<typeof freshPhone>;
export { mockPhone as phone };

export async function resetPhone(): Promise<void> {
  mockPhone.database?.close();
  Object.assign(mockPhone, freshPhone(await SqliteFile.create()));
  announceNetwork(SITE_WIFI);
}

export const appStateListeners = new Set<(status: AppStateStatus) => void>();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function announceAppState(status: AppStateStatus): void {
  [...appStateListeners].forEach((listener) => listener(status));
}

const speak = (text: string) => void mockPhone.spoken.push(text);
AccessibilityInfo.announceForAccessibility = speak;
AccessibilityInfo.announceForAccessibilityWithOptions = speak;

jest.mock('expo-keep-awake/ExpoKeepAwake', () => ({
  activate: async (tag) => mockPhone.awakeLocks.add(tag),
  deactivate: async (tag) => mockPhone.awakeLocks.delete(tag),
}));
jest.mock('@/platform/socket', () => ({
  openSocket: (...request) => mockPhone.network.openSocket(...request),
}));
jest.mock('@/platform/database', () => ({ openDatabase: async () => mockPhone.database.open() }));
jest.mock('@/platform/files', () => ({ pickFile: async () => mockPhone.file }));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => Boolean((mockPhone.clipboard = text)),
}));
jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: async () => mockPhone.hasMailAccount,
  composeAsync: async (draft) => mockPhone.mailDrafts.push(draft),
}));
jest.mock('@/platform/permission', () => ({
  ...jest.requireActual('@/platform/permission'),
  openSystemSettings: async () => mockPhone.settingsOpened++,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

// Nothing is laid out here, so lists are told of a window that holds some fifty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(10000),
    measureFirstChildLayout: sized(10000),
    measureItemLayout: sized(200),
  };
});
