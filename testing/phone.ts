// Stands in for everything native. Import this before the app, whose adapters it replaces.
import './leanReact';
import { setMaxListeners } from 'node:events';
import { AccessibilityInfo, AppState, Linking, Share, type AppStateStatus } from 'react-native';
import type { PickedFile } from '@/platform/files';
import type { OutgoingFile } from '@/platform/outgoingFile';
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
  databasesAside: [] as SqliteFile[],
  network: new StandInNetwork(),
  clipboard: '',
  /** What the picker returns; null is a user who backs out. */
  file: null as PickedFile | null,
  /** False is a user who backs out of the folder picker. */
  picksFolder: true,
  savedFiles: [] as OutgoingFile[],
  sharedTexts: [] as string[],
  sharedFiles: [] as string[],
  hasMailAccount: true,
  /** As the composer got them, but with each attachment as its name and text. */
  mailDrafts: [],
  takesMailLinks: false,
  openedLinks: [] as string[],
  awakeLocks: new Set<string>(),
  /** What a screen reader has been asked to say. */
  spoken: [] as string[],
  /** The colour of Android's navigation buttons. */
  navigationButtons: null as string | null,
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

// Node warns above ten listeners on a signal, and a scan has one for each of its sockets.
setMaxListeners(0);

const speak = (text: string) => void mockPhone.spoken.push(text);
AccessibilityInfo.announceForAccessibility = speak;
AccessibilityInfo.announceForAccessibilityWithOptions = speak;

Share.share = async ({ message, url }) => {
  if (url) mockPhone.sharedFiles.push(url);
  else mockPhone.sharedTexts.push(message);
  return { action: Share.sharedAction };
};
Linking.openURL = async (link) => {
  if (!mockPhone.takesMailLinks) throw new Error(`Unable to open URL: ${link}`);
  mockPhone.openedLinks.push(link);
};

jest.mock('expo-keep-awake/ExpoKeepAwake', () => ({
  activate: async (tag) => mockPhone.awakeLocks.add(tag),
  deactivate: async (tag) => mockPhone.awakeLocks.delete(tag),
}));
jest.mock('../node_modules/expo-navigation-bar/build/ExpoNavigationBar', () => ({
  setStyle: async (style) => (mockPhone.navigationButtons = style),
  setHidden: async () => {},
}));
jest.mock('@/platform/socket', () => ({
  openSocket: (...request) => mockPhone.network.openSocket(...request),
}));
jest.mock('@/platform/database', () => ({
  openDatabase: async () => mockPhone.database.open(),
  setDatabaseAside: async () => {
    mockPhone.databasesAside.push(mockPhone.database);
    mockPhone.database = await jest.requireActual('./sqlite').SqliteFile.create();
  },
}));
jest.mock('@/platform/files', () => ({
  pickFile: async () => mockPhone.file,
  saveFile: async (file) => {
    if (!mockPhone.picksFolder) return 'cancelled';
    mockPhone.savedFiles.push(file);
    return 'saved';
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => Boolean((mockPhone.clipboard = text)),
}));
jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: async () => mockPhone.hasMailAccount,
  composeAsync: async (draft) => {
    const { File } = jest.requireActual('expo-file-system');
    const files = draft.attachments?.map((uri) => new File(uri));
    const attachments = files?.map((file) => ({ name: file.name, text: file.textSync() }));
    mockPhone.mailDrafts.push({ ...draft, attachments });
  },
}));
jest.mock('@/platform/permission', () => ({
  ...jest.requireActual('@/platform/permission'),
  openSystemSettings: async () => mockPhone.settingsOpened++,
}));
// Nothing moves here, and the library's own mock loads all of the library.
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  default: { View: jest.requireActual('react-native').View, createAnimatedComponent: (it) => it },
  css: { create: (styles) => styles, keyframes: (frames) => frames },
  useAnimatedStyle: (style) => style(),
  useReducedMotion: () => false,
  withSpring: (value) => value,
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
