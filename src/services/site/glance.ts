import { equipmentOf } from '@/overview/equipment';
import { isRecent } from '@/overview/freshness';
import type { ReadFailure, Summary } from '@/overview/health';
import type { Part } from '@/overview/part';
import { byUrgency, findingsOf, type SiteFinding } from '@/overview/site/findings';
import type { SiteDevice } from '@/overview/site/site-device';
import type { Device } from '@/types/device.types';
import type { DeviceMonitor } from '../device/monitor';

/** A saved device as it stands at one moment. */
export interface DeviceGlance extends SiteDevice {
  device: Device;
  summary: Summary | null;
  failure: ReadFailure | null;
}

/** After a restart only the summary is left, and its alarms must not be forgotten. */
function partsFrom(summary: Summary | null): Part[] {
  if (!summary) return [];
  const { role, state } = summary;
  const alarms = summary.alarms.map((id) => ({ id }));
  const blank = { title: null, notes: [], values: {}, inputNames: {}, isSinglePhase: false };
  return [{ ...blank, key: role, role, state, alarms, isOld: true }];
}

export function glanceAt({ device, store, failure }: DeviceMonitor, now: number): DeviceGlance {
  const { summary, reading } = store.getState();
  return {
    id: device.id,
    identity: device.identity,
    device,
    summary,
    failure,
    parts: reading?.parts ?? partsFrom(summary),
    isOld: !reading || !isRecent(reading.at, now),
    isInverter: equipmentOf(device) === 'inverter',
  };
}

/** Each device's own trouble as it stands, and else what the last round found beside its peers. */
export function findingsWith(
  devices: readonly SiteDevice[],
  round: readonly SiteFinding[]
): SiteFinding[] {
  const isLow = ({ id }: SiteFinding): boolean => id === 'below-peers';
  const all = [...round.filter(isLow), ...findingsOf(devices).filter((each) => !isLow(each))];
  const byDevice = new Map(all.map((each) => [each.deviceId, each]));
  return devices.flatMap(({ id }) => byDevice.get(id) ?? []).sort(byUrgency);
}
