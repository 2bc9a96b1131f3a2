import { openSettings } from 'expo-linking';

/** Where the user allows the local network. Only iOS asks, and a refusal shows as a `denied` connect. */
export function openSystemSettings(): Promise<void> {
  return openSettings();
}
