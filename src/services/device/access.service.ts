import { identify, type Inspection } from '@/discovery/inspect';
import { unitReader, probe } from '@/discovery/probe';
import type { ModbusClient } from '@/modbus/client';
import { ModbusError } from '@/modbus/errors';
import { findDevice } from '@/stores/devices.store';
import { COMMON_MODEL_ID } from '@/sunspec/definition';
import type { ReadWords } from '@/modbus/tables';
import { ModelMoved } from '@/sunspec/header';
import { readIdentity } from '@/sunspec/identity';
import { ModelUnsettled } from '@/sunspec/model-reader';
import { OtherDevice, type Device } from '@/types/device.types';
import { Cancelled } from '@/utils/async';
import { updateDevice } from './devices.service';
import { identityOf, mayBeSame } from './matching';
import { onLocalNetwork, pool } from '../app/network.service';
import { currentEpoch, noteDisplaced, noteSilence, presenceOf } from './presence';

/** Polling would otherwise write to storage twice a second. */
const LAST_SEEN_STEP_MS = 30000;

export interface DeviceLink {
  device: Device;
  client: ModbusClient;
  read: ReadWords;
}

async function whoAnswers({ device, read }: DeviceLink): Promise<Inspection> {
  const common = device.listing.models.find(({ id }) => id === COMMON_MODEL_ID);
  if (common && device.listing.base !== null) {
    try {
      const identity = await readIdentity(read, common, presenceOf(device.id).limit);
      return { kind: 'sunspec', base: device.listing.base, identity, models: [], partial: null };
    } catch (error) {
      if (!(error instanceof ModelMoved)) throw error;
    }
  }
  return identify(read, await probe(read));
}

async function confirmIdentity(link: DeviceLink): Promise<void> {
  const { device } = link;
  const epoch = currentEpoch();
  const found = await whoAnswers(link);
  if (found.kind === 'failed') throw new ModbusError(found.fault);
  const isStillGeneric = device.listing.kind === 'modbus' && found.kind === 'modbus';
  if (!identityOf(found) && !isStillGeneric) {
    const reason = found.kind === 'sunspec' ? found.partial : null;
    throw reason?.kind === 'read-failed' ? new ModbusError(reason.fault) : new ModelUnsettled();
  }
  if (!mayBeSame(device, found)) {
    noteDisplaced(device.id);
    throw new OtherDevice();
  }
  Object.assign(presenceOf(device.id), { confirmedIn: epoch, isDisplaced: false });
}

/** Throws `OtherDevice` if another has taken the address since this one was last confirmed. */
export async function confirmIfDue(link: DeviceLink): Promise<void> {
  if (presenceOf(link.device.id).confirmedIn !== currentEpoch()) await confirmIdentity(link);
}

function checkBefore(purpose: 'read' | 'write', link: DeviceLink): Promise<void> | undefined {
  const { id } = link.device;
  const { kind } = link.device.listing;
  if (kind === 'sunspec') return purpose === 'write' ? confirmIdentity(link) : confirmIfDue(link);
  // A generic device takes a whole probe to check, which a read is spared until another is seen.
  if (purpose === 'write' || presenceOf(id).isDisplaced) return confirmIfDue(link);
}

/**
 * Runs `job` on a saved device, with no other request in between. The serial number is checked
 * first after the background, a network change or a silence, and always before a write.
 */
export async function withDevice<T>(
  id: string,
  { signal, purpose = 'read' }: { signal?: AbortSignal; purpose?: 'read' | 'write' },
  job: (link: DeviceLink) => Promise<T>
): Promise<T> {
  const device = findDevice(id);
  if (!device) throw new Cancelled();
  const attempt = (): Promise<T> =>
    pool.run(device.connection, { signal }, async (client) => {
      const link = { device, client, read: unitReader(client, device.connection.unitId) };
      await checkBefore(purpose, link);
      return job(link);
    });
  const result = await onLocalNetwork(attempt, signal).catch((error: unknown) => {
    if (error instanceof ModbusError && error.fault.kind !== 'exception') noteSilence(id);
    throw error;
  });
  if (Date.now() - device.lastSeen > LAST_SEEN_STEP_MS) {
    // A full disk must not turn a good reading, or a sent write, into a failure.
    await updateDevice(id, () => ({ lastSeen: Date.now() })).catch(() => {});
  }
  return result;
}
