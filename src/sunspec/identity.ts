import { builtInDefinition } from './catalog';
import { COMMON_MODEL_ID, type ModelRef } from './definition';
import type { ReadWords } from '@/modbus/tables';
import { ModelReader } from './model-reader';
import type { ReadLimit } from '@/points/read-limit';

export interface Identity {
  manufacturer: string | null;
  modelName: string | null;
  serial: string | null;
  firmware: string | null;
}

export const NO_IDENTITY: Identity = {
  manufacturer: null,
  modelName: null,
  serial: null,
  firmware: null,
};

/** Such as "SMA STP 5.0"; empty when the device names neither. */
export function titleOf({ manufacturer, modelName }: Identity): string {
  if (manufacturer && modelName?.startsWith(manufacturer)) return modelName;
  return [manufacturer, modelName].filter(Boolean).join(' ');
}

/** Always by the official definition, so that an import cannot change who a device is. */
export async function readIdentity(
  read: ReadWords,
  common: ModelRef,
  limit: ReadLimit
): Promise<Identity> {
  const names = ['Mn', 'Md', 'Vr', 'SN'];
  const reader = new ModelReader(common, builtInDefinition(COMMON_MODEL_ID), limit, names);
  const readings = await reader.read(read);
  const text = (path: string): string | null => {
    const value = readings.find(({ slot }) => slot.path === path)?.value;
    return value?.kind === 'present' ? value.exact : null;
  };
  return {
    manufacturer: text('Mn'),
    modelName: text('Md'),
    serial: text('SN'),
    firmware: text('Vr'),
  };
}
