import { LIMITS } from '@/discovery/input';
import { EXCEPTION, isException } from '@/modbus/errors';
import { ownCommonModel } from '@/sunspec/model-sets';
import type { WriteFunction } from '@/types/device.types';
import type { LoggedPlan } from '@/types/write.types';
import { inspectFromPhone } from '../device/connect.service';
import { updateDevice } from '../device/devices.service';
import { likenessOf } from '../device/matching';
import { requireDevice } from '../device/session.service';

/** EPC Power answers function 6 with exception 01, and APsystems does not answer it at all. */
export function otherFunctionAfter({ entry, step, tried }: LoggedPlan): WriteFunction | null {
  const { fault, result, outcome } = entry;
  const { functionCode, wanted } = step;
  if (!fault || result === 'ok' || outcome === 'not-sent') return null;
  if (functionCode === 5 || wanted.words.length > 1 || tried.length > 1) return null;
  if (isException(fault, EXCEPTION.illegalFunction)) return functionCode === 6 ? 16 : 6;
  return fault.kind === 'timeout' && functionCode === 6 ? 16 : null;
}

/** The unit ID that a write to the device's own `DA` has set. */
export function newUnitAfter({ plan: { device }, step, entry }: LoggedPlan): number | null {
  const { model, wanted } = step;
  const common = ownCommonModel(device.listing.models);
  if (!model || model.address !== common?.address || wanted.slot.path !== 'DA') return null;
  const [unitId = 0] = wanted.words;
  const mayHaveChanged = entry.outcome !== 'not-sent' && entry.outcome !== 'refused';
  const isAnother = unitId !== device.connection.unitId && unitId <= LIMITS.unitId.max;
  return mayHaveChanged && isAnother ? unitId : null;
}

/** False, with nothing changed, unless the same device answers on that unit. */
export async function moveToUnit(
  id: string,
  unitId: number,
  signal: AbortSignal
): Promise<boolean> {
  const connection = { ...requireDevice(id).connection, unitId };
  const found = await inspectFromPhone(connection, { signal });
  if (found.kind === 'failed' || likenessOf(requireDevice(id), found) !== 'same') return false;
  await updateDevice(id, () => ({ connection }));
  return true;
}
