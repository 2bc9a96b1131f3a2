import { Platform } from 'react-native';

const ANDROID_11 = 30;

/** Whether the folder picker refuses Download itself, and the root of the storage. */
export const hidesDownloadFolder = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_11;
