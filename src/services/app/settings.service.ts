import * as z from 'zod';
import {
  changePreference,
  preferenceOf,
  restorePreference,
  type PreferenceId,
  type Preferences,
} from '@/stores/settings.store';
import {
  APPEARANCES,
  type Entitlement,
  type ModelViewChoices,
  type Settings,
} from '@/types/settings.types';
import { JobQueue } from '@/utils/queue';
import { instant, jsonCell, optionalText, withinLimits } from './cells';
import { readRows } from './rows.service';
import { putRow } from './storage.service';

const SCHEMAS = {
  settings: z.object({
    port: withinLimits('port'),
    unitId: withinLimits('unitId'),
    timeoutMs: withinLimits('timeoutMs'),
    concurrency: withinLimits('concurrency'),
    pollIntervalMs: withinLimits('pollIntervalMs'),
    appearance: z.enum(APPEARANCES),
  }),
  modelView: z.object({
    isPolling: z.boolean(),
    hidesUnimplemented: z.boolean(),
    searches: z.record(z.string(), z.string()),
  }),
  entitlement: z.object({
    plus: z.boolean(),
    purchaseId: optionalText,
    unlockToken: optionalText,
    verifiedAt: instant.nullable(),
  }),
} satisfies { [Id in PreferenceId]: z.ZodType<Preferences[Id]> };

const changes = new JobQueue();

async function load(id: PreferenceId): Promise<void> {
  // A setting that is newer than the row keeps its default.
  const value = jsonCell<Partial<Preferences[PreferenceId]>>(SCHEMAS[id].partial());
  const [row] = await readRows('preferences', z.object({ value }), {
    clause: 'WHERE id = ?',
    params: [id],
  });
  restorePreference(id, row?.value ?? {});
}

function save<Id extends PreferenceId>(id: Id, change: Partial<Preferences[Id]>): Promise<void> {
  return changes.run(async () => {
    await putRow('preferences', { id, value: JSON.stringify({ ...preferenceOf(id), ...change }) });
    changePreference(id, change);
  });
}

export async function loadPreferences(): Promise<void> {
  await Promise.all([load('settings'), load('entitlement'), load('modelView')]);
}

export function saveSettings(change: Partial<Settings>): Promise<void> {
  return save('settings', change);
}

export function saveModelView(change: Partial<ModelViewChoices>): Promise<void> {
  return save('modelView', change);
}

export function saveEntitlement(entitlement: Entitlement): Promise<void> {
  return save('entitlement', entitlement);
}
