import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_17_API_LEVEL = 37;

let pendingAnswer: Promise<boolean> | null = null;

/**
 * Whether the app may use the local network. iOS asks by itself on the first connect and has no
 * call that reads the answer, so a refusal there shows as a `denied` connect.
 */
export function requestLocalNetwork(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) {
    return Promise.resolve(true);
  }
  pendingAnswer ??= askAndroid().finally(() => (pendingAnswer = null));
  return pendingAnswer;
}

export function openSystemSettings(): Promise<void> {
  return openSettings();
}

async function askAndroid(): Promise<boolean> {
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  if (await PermissionsAndroid.check(permission)) return true;
  return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
}
