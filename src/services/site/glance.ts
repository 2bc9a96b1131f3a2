import { openLimitIn, type PowerLimit } from '@/limit/record';
import { equipmentOf } from '@/overview/equipment';
import { isRecent } from '@/overview/freshness';
import type { ReadFailure, Summary } from '@/overview/health';
import { freshPartsOf, type Part } from '@/overview/part';
import {
  byUrgency,
  findingsOf,
  type SiteFinding,
  type SteadyFindings,
} from '@/overview/site/findings';
import { isLowBeside } from '@/overview/site/peers';
import { inverterSum, type SiteDevice } from '@/overview/site/site-device';
import { totalsOf, type SiteTotals } from '@/overview/site/totals';
import { limitsOf } from '@/stores/limits.store';
import { useReach } from '@/stores/reach.store';
import type { Device } from '@/types/device.types';
import type { DeviceMonitor } from '../device/monitor';
import { allMonitors, liveStateOf } from '../device/monitors.service';

/** A saved device as it stands at one moment. */
export interface DeviceGlance extends SiteDevice {
  device: Device;
  summary: Summary | null;
  failure: ReadFailure | null;
  limit: PowerLimit | null;
}

export interface SiteGlance {
  at: number;
  /** By address and unit. */
  devices: DeviceGlance[];
  totals: SiteTotals;
  /** When the oldest figure in the total was read. */
  totalAt: number;
  findings: SiteFinding[];
  /** When the inverters were last compared. */
  roundAt: number;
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
  const { cutOffAt } = useReach.current().getState();
  const limit = openLimitIn(limitsOf(device.id));
  return {
    id: device.id,
    identity: device.identity,
    device,
    summary,
    failure,
    limit,
    isLimited: limit !== null,
    parts: reading?.parts ?? partsFrom(summary),
    isOld: !reading || !isRecent(reading.at, now) || reading.at <= cutOffAt,
    isInverter: equipmentOf(device) === 'inverter',
  };
}

/** Inverters are compared only when they were read together: by a survey, a report or a watch. */
export interface Round extends SteadyFindings {
  at: number;
  /** More rounds follow, and they alone decide who is low. */
  isWatched?: boolean;
}

/** What the round found low, but for an inverter that has been read since and has caught up. */
function lowsOf(round: Round, now: number): SiteFinding[] {
  return round.findings.flatMap((finding) => {
    if (finding.id !== 'below-peers') return [];
    const { reading } = liveStateOf(finding.deviceId);
    const power = reading && inverterSum(freshPartsOf(reading.parts), 'power');
    const hasCaughtUp = !round.isWatched && !!power && !isLowBeside(Number(power), finding.median);
    return !reading || hasCaughtUp ? [] : { ...finding, isOld: !isRecent(round.at, now) };
  });
}

/** By device. Its own trouble among `findings` takes the place of being low in `round`. */
export function withLowsOf(
  round: Round,
  findings: SiteFinding[],
  now: number
): Map<string, SiteFinding> {
  const all = [...lowsOf(round, now), ...findings.filter(({ id }) => id !== 'below-peers')];
  return new Map(all.map((each) => [each.deviceId, each]));
}

export function glanceAtSite(round: Round, at: number): SiteGlance {
  const devices = allMonitors().map((monitor) => glanceAt(monitor, at));
  const byDevice = withLowsOf(round, findingsOf(devices), at);
  const totals = totalsOf(devices);
  const counted = totals.bars.filter(({ power }) => power !== null);
  return {
    at,
    devices,
    totals,
    totalAt: Math.min(
      at,
      ...counted.map(({ deviceId }) => liveStateOf(deviceId).reading?.at ?? at)
    ),
    findings: devices.flatMap(({ id }) => byDevice.get(id) ?? []).sort(byUrgency),
    roundAt: round.at,
  };
}
