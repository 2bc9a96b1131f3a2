import type { StoreApi } from 'zustand';
import { useEntitlement, useModelViewChoices, useSettings } from '@/stores/settings.store';
import type { Entitlement, ModelViewChoices, Settings } from '@/types/settings.types';
import { JobQueue } from '@/utils/queue';
import { putRow, storage } from './storage.service';

const changes = new JobQueue();

async function load<State>(id: string, store: StoreApi<State>): Promise<void> {
  const [row] = await storage().getAllAsync<{ value: string }>(
    'SELECT value FROM preferences WHERE id = ?',
    [id]
  );
  store.setState({ ...store.getInitialState(), ...(row && (JSON.parse(row.value) as State)) });
}

function save<State>(id: string, store: StoreApi<State>, change: Partial<State>): Promise<void> {
  return changes.run(async () => {
    await putRow('preferences', { id, value: JSON.stringify({ ...store.getState(), ...change }) });
    store.setState(change);
  });
}

export async function loadPreferences(): Promise<void> {
  await Promise.all([
    load('settings', useSettings),
    load('entitlement', useEntitlement),
    load('modelView', useModelViewChoices),
  ]);
}

export function saveSettings(change: Partial<Settings>): Promise<void> {
  return save('settings', useSettings, change);
}

export function saveModelView(change: Partial<ModelViewChoices>): Promise<void> {
  return save('modelView', useModelViewChoices, change);
}

export function saveEntitlement(entitlement: Entitlement): Promise<void> {
  return save('entitlement', useEntitlement, entitlement);
}
