import { identify, type Inspection } from '@/discovery/inspect';
import { holdingReader, probe } from '@/discovery/probe';
import type { ModbusClient } from '@/modbus/client';
import { ModbusError } from '@/modbus/errors';
import { findDevice } from '@/stores/devices.store';
import { COMMON_MODEL_ID, type ReadWords } from '@/sunspec/definition';
import { ModelMoved } from '@/sunspec/header';
import { readIdentity } from '@/sunspec/identity';
import { ModelUnsettled } from '@/sunspec/model-reader';
import { OtherDevice, type Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { targetOf, updateDevice } from './devices.service';
import { identityOf, mayBeSame } from './matching';
import { onLocalNetwork, pool } from './network.service';
import { currentEpoch, presenceOf } from './presence';

/** Polling would otherwise write to storage twice a second. */
const LAST_SEEN_STEP_MS = 30000;

export interface DeviceLink {
  device: Device;
  client: ModbusClient;
  read: ReadWords;
}

async function whoAnswers({ device, read }: DeviceLink): Promise<Inspection> {
  const common = device.models.find(({ id }) => id === COMMON_MODEL_ID);
  if (common && device.sunspecBase !== null) {
    try {
      const identity = await readIdentity(read, common, presenceOf(device.id).limit);
      return { kind: 'sunspec', base: device.sunspecBase, identity, models: [], partial: null };
    } catch (error) {
      if (!(error instanceof ModelMoved)) throw error;
    }
  }
  return identify(read, await probe(read));
}

async function confirmIdentity(link: DeviceLink): Promise<void> {
  const presence = presenceOf(link.device.id);
  const epoch = currentEpoch();
  const found = await whoAnswers(link);
  if (found.kind === 'failed') throw new ModbusError(found.fault);
  if (!identityOf(found)) {
    const reason = found.kind === 'sunspec' ? found.partial : null;
    throw reason?.kind === 'read-failed' ? new ModbusError(reason.fault) : new ModelUnsettled();
  }
  const isSame = mayBeSame(link.device, found);
  presence.confirmedIn = isSame ? epoch : null;
  presence.displacedIn = isSame ? null : epoch;
  if (!isSame) throw new OtherDevice();
}

/**
 * Runs `job` on a saved device, with no other request in between. The serial number is checked
 * first after the background or a network change, and always with `recheck`.
 */
export async function withDevice<T>(
  id: string,
  { signal, recheck }: { signal?: AbortSignal; recheck?: boolean },
  job: (link: DeviceLink) => Promise<T>
): Promise<T> {
  const device = findDevice(id);
  if (!device) throw new Cancelled();
  const presence = presenceOf(id);
  const attempt = (): Promise<T> =>
    pool.run(targetOf(device), { signal }, async (client) => {
      const link = { device, client, read: holdingReader(client, device.unitId) };
      // A generic device has no serial number, and is checked only once another has been seen.
      const isCheckable = device.kind === 'sunspec' || presence.displacedIn !== null;
      if (isCheckable && (recheck || presence.confirmedIn !== currentEpoch()))
        await confirmIdentity(link);
      return job(link);
    });
  const result = await onLocalNetwork(attempt, signal);
  if (Date.now() - device.lastSeen > LAST_SEEN_STEP_MS) {
    // A full disk must not turn a good reading, or a sent write, into a failure.
    await updateDevice(id, () => ({ lastSeen: Date.now() })).catch(() => {});
  }
  return result;
}
