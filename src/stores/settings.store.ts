import { create, type StoreApi } from 'zustand';
import { DEFAULTS } from '@/discovery/input';
import type { Entitlement, ModelViewChoices, Settings } from '@/types/settings.types';

export const useSettings = create<Settings>(() => ({ ...DEFAULTS, appearance: 'system' }));

export const useModelViewChoices = create<ModelViewChoices>(() => ({
  isPolling: false,
  hidesUnimplemented: false,
  searches: {},
}));

export const useEntitlement = create<Entitlement>(() => ({
  plus: false,
  purchaseId: null,
  unlockToken: null,
  verifiedAt: null,
}));

/** By the ID of the row that stores each. */
export interface Preferences {
  settings: Settings;
  modelView: ModelViewChoices;
  entitlement: Entitlement;
}
export type PreferenceId = keyof Preferences;

const STORES: { [Id in PreferenceId]: StoreApi<Preferences[Id]> } = {
  settings: useSettings,
  modelView: useModelViewChoices,
  entitlement: useEntitlement,
};

export function preferenceOf<Id extends PreferenceId>(id: Id): Preferences[Id] {
  return STORES[id].getState();
}

export function changePreference<Id extends PreferenceId>(
  id: Id,
  change: Partial<Preferences[Id]>
): void {
  STORES[id].setState(change);
}

/** What `stored` lacks goes back to its default. */
export function restorePreference<Id extends PreferenceId>(
  id: Id,
  stored: Partial<Preferences[Id]>
): void {
  STORES[id].setState({ ...STORES[id].getInitialState(), ...stored });
}
