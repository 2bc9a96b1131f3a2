// At the edge of its range, Wi-Fi drops every packet while the phone still counts as connected.
import { isConnectFailure, ModbusError } from '@/modbus/errors';
import { endCutOff, isCutOff, useReach } from '@/stores/reach.store';
import { throwIfCancelled } from '@/utils/async';
import { pool } from '../app/network.service';
import { noteLookingEnded } from '../history/history.service';
import { perSite } from '../site/runtime';
import { isOnPort } from './matching';
import type { DeviceMonitor } from './monitor';
import { allMonitors } from './monitors.service';
import { pingDevice } from './refresh.service';

const MOST_WITNESSES = 3;
/** A trip can come and go in this time. */
const LONGEST_STALL_MS = 5000;

/** By host, those under way. Hosts that fall silent together share them. */
const attempts = perSite(() => new Map<string, Promise<void>>());

const readAt = ({ store }: DeviceMonitor): number => store.getState().reading?.at ?? 0;

/** A refusal has come over the network, and so shows that it works. */
export function isSilence(error: unknown): boolean {
  if (!(error instanceof ModbusError)) return false;
  const { fault } = error;
  return fault.kind === 'connect'
    ? fault.reason !== 'refused' && fault.reason !== 'denied'
    : fault.kind === 'timeout' || fault.kind === 'dropped';
}

/** The devices that answered last, each on a host of its own. */
function witnessesFor({ device }: DeviceMonitor): DeviceMonitor[] {
  const hosts = new Set([device.connection.host]);
  return allMonitors()
    .filter(({ failure }) => failure !== 'no-answer')
    .sort((a, b) => readAt(b) - readAt(a))
    .filter(
      ({ device: { connection } }) => !hosts.has(connection.host) && hosts.add(connection.host)
    )
    .slice(0, MOST_WITNESSES);
}

/** Rejects only with silence. An unanswered request has closed the connection, so this opens one. */
async function connectTo({ device }: DeviceMonitor, signal: AbortSignal): Promise<void> {
  await pool
    .run(device.connection, { signal, isBackground: true }, async () => {})
    .catch((error: unknown) => isSilence(error) && Promise.reject(error));
}

/** The witness may have died too, while its host still takes a connection. */
async function ask(witness: DeviceMonitor, signal: AbortSignal): Promise<void> {
  try {
    await pingDevice(witness.device.id, signal);
  } catch (error) {
    if (!isSilence(error)) return;
    if (isConnectFailure(error)) throw error;
    await connectTo(witness, signal);
  }
}

function reach(monitor: DeviceMonitor, way: typeof ask, signal: AbortSignal): Promise<void> {
  const [running, { host }] = [attempts(), monitor.device.connection];
  const attempt = running.get(host) ?? way(monitor, signal).finally(() => running.delete(host));
  running.set(host, attempt);
  return attempt;
}

/**
 * Whether a device's silence is the network's doing, going by the site's other hosts. If so, the
 * site is cut off, and every recording has a gap. A site of one living host cannot tell.
 */
export async function isNetworkSilent(
  silent: DeviceMonitor,
  signal: AbortSignal
): Promise<boolean> {
  const [askedAt, witnesses] = [Date.now(), witnessesFor(silent)];
  const isSilent =
    witnesses.length > 0 &&
    (await Promise.any([
      reach(silent, connectTo, signal),
      ...witnesses.map((witness) => reach(witness, ask, signal)),
    ]).then(
      () => false,
      () => allMonitors().every((monitor) => readAt(monitor) <= askedAt)
    ));
  throwIfCancelled(signal);
  if (!isSilent) endCutOff();
  else if (!isCutOff()) {
    useReach.current().setState({ isCutOff: true, cutOffAt: askedAt });
    for (const monitor of allMonitors()) monitor.endLooking();
  }
  return isSilent;
}

/** A device has answered when asked again. A long wait for that is a gap, for its whole bus. */
export function noteStall({ device }: DeviceMonitor, waitedMs: number): void {
  if (waitedMs <= LONGEST_STALL_MS) return;
  for (const monitor of allMonitors())
    if (isOnPort(monitor.device, device.connection)) noteLookingEnded(monitor.device.id);
}
